import { truncate } from '@/domain/core/text';

/**
 * - `temporary`: it did not happen, or is safe to ask for again.
 * - `permanent`: asking again would get the same answer.
 * - `unknown`: it may have happened, and asking again could do it twice.
 */
export type Fault = 'temporary' | 'permanent' | 'unknown';

const MAX_REASON_LENGTH = 300;

/** An outside service did not do what we asked. The message is fit to show to a member. */
export class ProviderError extends Error {
  readonly fault: Fault;

  constructor(fault: Fault, message: string) {
    super(truncate(message, MAX_REASON_LENGTH));
    this.name = 'ProviderError';
    this.fault = fault;
  }
}

/** The provider, or a clear refusal when this deployment has none. */
export function connected<Provider>(provider: Provider | null, name: string): Provider {
  if (!provider) throw new ProviderError('permanent', `${name} is not connected`);
  return provider;
}
