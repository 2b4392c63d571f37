import { error as logError } from 'firebase-functions/logger';

import { Refusal } from '@/domain/core/refusal';

import { ProviderError } from '../providers/providerError';

// Firestore's errors name their document, and some documents are named by a token.
const TOKEN = /[0-9a-f]{24,}/g;

/** Our own wording and Firestore's are safe. Any other may quote its input, as parsers do. */
function describe(error: Error) {
  const code = 'code' in error ? error.code : undefined;
  const isSafe =
    error instanceof Refusal || error instanceof ProviderError || typeof code === 'number';
  return {
    kind: error.name,
    code,
    reason: isSafe ? error.message.replace(TOKEN, '…') : undefined,
    stack: error.stack?.replace(`: ${error.message}`, '').match(/(?<=^ {4})at .*/gm),
  };
}

/** Logs what failed and where, and never a token or a message's body. */
export function logFailure(what: string, error: unknown) {
  logError(what, error instanceof Error ? describe(error) : { kind: typeof error });
}
