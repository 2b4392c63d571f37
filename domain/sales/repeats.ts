import { Refusal } from '@/domain/core/refusal';

export const ALREADY_SENT =
  'Your first try was sent, without these changes. Send again to send this one too';

/**
 * A form whose answer was lost is sent again under the same id. If it was edited in between, what
 * the first try made must not pass for what is asked now.
 */
export function refuseUnlessSame<Made>(made: Made, asked: Partial<Made>, message: string) {
  for (const field in asked) {
    if (made[field] !== asked[field]) throw new Refusal('already-exists', message);
  }
}
