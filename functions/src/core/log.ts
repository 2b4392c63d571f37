import { error as logError } from 'firebase-functions/logger';

/** Logs only the stack, since an error's other fields can carry tokens and message bodies. */
export function logFailure(what: string, error: unknown) {
  logError(what, { stack: error instanceof Error ? error.stack : 'Not an Error' });
}
