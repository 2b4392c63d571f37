import { boolean, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { choiceField, emailField, idField, lineField, phoneField } from '@/domain/core/fields';
import { MAX_DISPLAY_NAME_LENGTH, ROLES } from '@/domain/workspaces/types';

import type { ReceivedInvite } from './types';

export const inviteSchema = object({
  email: emailField().required('Enter their email address'),
  role: choiceField(ROLES).default('member'),
});

/** What the Owner sets for a member. */
export const memberSchema = object({
  role: choiceField(ROLES),
  phone: phoneField().test(
    'rings',
    'Someone on duty needs a forwarding phone',
    (phone, { parent }) => phone !== null || !parent.onDuty,
  ),
  onDuty: boolean().required(),
});

/** What members set for themselves. The app writes it without the server. */
export const profileSchema = object({
  displayName: lineField(MAX_DISPLAY_NAME_LENGTH).required('Enter your name'),
  replyAlerts: boolean().required(),
});

const aboutMember = { memberId: idField('Choose a member') };
const answerSchema = object({ workspaceId: idField() });

export const teamCallables = {
  inviteMember: {
    access: 'owner',
    input: inviteSchema,
    output: returns<{ wasEmailed: boolean }>(),
  },
  cancelInvite: { access: 'owner', input: object({ inviteId: idField() }), output: returns() },
  listMyInvites: { access: 'signedIn', input: object(), output: returns<ReceivedInvite[]>() },
  acceptInvite: { access: 'signedIn', input: answerSchema, output: returns() },
  declineInvite: { access: 'signedIn', input: answerSchema, output: returns() },
  setMemberRole: {
    access: 'owner',
    input: memberSchema.pick(['role']).shape(aboutMember),
    output: returns(),
  },
  setForwardingPhone: {
    access: 'owner',
    input: memberSchema.pick(['phone']).shape(aboutMember),
    output: returns(),
  },
  setOnDuty: {
    access: 'owner',
    input: memberSchema.pick(['onDuty']).shape(aboutMember),
    output: returns(),
  },
  removeMember: { access: 'owner', input: object(aboutMember), output: returns() },
  deleteAccount: { access: 'signedIn', input: object(), output: returns() },
} as const satisfies CallableList;
