export type RefusalCode =
  | 'invalid-argument'
  | 'failed-precondition'
  | 'already-exists'
  | 'not-found'
  | 'permission-denied'
  | 'unauthenticated'
  | 'out-of-range'
  | 'resource-exhausted';

export interface RefusalDetails {
  /** The input that the message belongs under, as a form path such as `steps.1.body`. */
  field?: string;
  /** The record that stands in the way, such as the contact who already has this phone. */
  relatedId?: string;
}

/** A "no" that a person can act on. Its message is shown to them exactly as written. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
