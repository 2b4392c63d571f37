import { FunctionsError, httpsCallable, type HttpsCallableOptions } from 'firebase/functions';

import type { CallableName, CallableRequest, OutputOf } from '@/domain/callables';
import { Refusal, type RefusalCode, type RefusalDetails } from '@/domain/core/refusal';

import type { Backend } from './backend';

function refusalIn(error: unknown): Refusal | null {
  if (!(error instanceof FunctionsError)) return null;
  const { refusal, ...details } = (error.details ?? {}) as RefusalDetails & { refusal?: string };
  const code = error.code.replace('functions/', '') as RefusalCode;
  return refusal ? new Refusal(code, refusal, details) : null;
}

/** Throws a `Refusal` if the server said no. After any other error the call may be repeated. */
export async function callServer<Name extends CallableName>(
  { functions }: Backend,
  request: CallableRequest<Name>,
  options?: HttpsCallableOptions,
): Promise<OutputOf<Name>> {
  try {
    const api = httpsCallable<typeof request, OutputOf<Name>>(functions, 'api', options);
    return (await api(request)).data;
  } catch (error) {
    throw refusalIn(error) ?? error;
  }
}
