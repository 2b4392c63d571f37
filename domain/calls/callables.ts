import { object, string } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { idField, phoneField } from '@/domain/core/fields';

const MAX_OFFER_LENGTH = 20_000;

const aboutCall = object({ callId: idField() });
const newCallSchema = aboutCall.shape({ to: phoneField().required('Enter a number to call') });

export const callCallables = {
  /** Takes the app's WebRTC offer to the gateway, and brings back its answer. */
  callFromApp: {
    access: 'member',
    input: newCallSchema.shape({ offer: string().required().max(MAX_OFFER_LENGTH) }),
    output: returns<{ answer: string }>(),
  },
  callThroughPhone: { access: 'member', input: newCallSchema, output: returns() },
  hangUpCall: { access: 'member', input: aboutCall, output: returns() },
  getRecordingLink: { access: 'member', input: aboutCall, output: returns<{ url: string }>() },
} as const satisfies CallableList;
