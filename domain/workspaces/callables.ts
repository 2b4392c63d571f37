import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  countryField,
  currencyField,
  lineField,
  paragraphField,
  phoneField,
  timeZoneField,
} from '@/domain/core/fields';

import type { ChannelStates } from './types';

export const newWorkspaceSchema = object({
  name: lineField(80).required('Enter your business name'),
  timezone: timeZoneField(),
  currency: currencyField(),
  country: countryField(),
});

export const businessSchema = newWorkspaceSchema.shape({ postalAddress: paragraphField(300) });

export const emailSenderSchema = object({ senderName: lineField(80) });

export const workspaceDeletionSchema = object({
  name: lineField(80).required('Type the business name to confirm'),
});

export const workspaceCallables = {
  createWorkspace: {
    access: 'signedIn',
    input: newWorkspaceSchema,
    output: returns<{ workspaceId: string }>(),
  },
  updateBusiness: { access: 'owner', input: businessSchema, output: returns() },
  getChannelStates: { access: 'member', input: object(), output: returns<ChannelStates>() },
  setEmailSender: { access: 'owner', input: emailSenderSchema, output: returns() },
  listFreeNumbers: { access: 'owner', input: object(), output: returns<string[]>() },
  chooseBusinessNumber: {
    access: 'owner',
    input: object({ number: phoneField().required('Choose a number') }),
    output: returns(),
  },
  deleteWorkspace: { access: 'owner', input: workspaceDeletionSchema, output: returns() },
} as const satisfies CallableList;
