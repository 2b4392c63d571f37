import type { InferType } from 'yup';

import { calendarCallables } from './calendar/callables';
import { callCallables } from './calls/callables';
import { contactCallables } from './contacts/callables';
import type { Output } from './core/callable';
import { draftCallables } from './drafts/callables';
import { eventCallables } from './events/callables';
import { messageCallables } from './messages/callables';
import { pageCallables } from './pages/callables';
import { paymentCallables } from './payments/callables';
import { reviewCallables } from './reviews/callables';
import { sequenceCallables } from './sequences/callables';
import { socialCallables } from './social/callables';
import { taskCallables } from './tasks/callables';
import { teamCallables } from './team/callables';
import { templateCallables } from './templates/callables';
import { workspaceCallables } from './workspaces/callables';

/** Everything that the app can ask of the server: who may ask, with what, and the answer. */
export const callables = {
  ...calendarCallables,
  ...callCallables,
  ...contactCallables,
  ...draftCallables,
  ...eventCallables,
  ...messageCallables,
  ...pageCallables,
  ...paymentCallables,
  ...reviewCallables,
  ...sequenceCallables,
  ...socialCallables,
  ...taskCallables,
  ...teamCallables,
  ...templateCallables,
  ...workspaceCallables,
};

export type Callables = typeof callables;
export type CallableName = keyof Callables;
export type InputOf<Name extends CallableName> = InferType<Callables[Name]['input']>;
export type OutputOf<Name extends CallableName> =
  Callables[Name]['output'] extends Output<infer Value> ? Value : never;

/** What travels to the one callable function, `api`. */
export interface CallableRequest<Name extends CallableName = CallableName> {
  name: Name;
  workspaceId: string | null;
  input: InputOf<Name>;
}
