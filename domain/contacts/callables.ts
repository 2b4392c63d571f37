import { boolean, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  choiceField,
  emailField,
  idField,
  lineField,
  optionalIdField,
  phoneField,
  tagsField,
} from '@/domain/core/fields';

import { MAX_NAME_LENGTH, STAGES, TEXT_CONSENTS } from './types';

/** Someone who writes on Messenger can be reached with neither a phone nor an email. */
export const messengerContactSchema = object({
  name: lineField(MAX_NAME_LENGTH).required('Add a name'),
  phone: phoneField(),
  email: emailField(),
  tags: tagsField(),
  source: lineField(200),
});

export const contactSchema = messengerContactSchema.shape({
  phone: phoneField().test(
    'reachable',
    'Add phone or email',
    (phone, { parent }) => Boolean(phone) || Boolean(parent.email),
  ),
});

const aboutContact = { contactId: idField('Choose a contact') };

const phoneOrEmail = choiceField(['sms', 'email']);

export const contactCallables = {
  /** Creates the contact or edits it. The app picks the id, so a double tap makes one. */
  saveContact: {
    access: 'member',
    input: messengerContactSchema.shape(aboutContact),
    output: returns(),
  },
  setContactStage: {
    access: 'member',
    input: object({ ...aboutContact, stage: choiceField(STAGES) }),
    output: returns(),
  },
  setMemberInCharge: {
    access: 'member',
    input: object({ ...aboutContact, memberId: optionalIdField() }),
    output: returns(),
  },
  setTextConsent: {
    access: 'member',
    input: object({ ...aboutContact, consent: choiceField(TEXT_CONSENTS) }),
    output: returns(),
  },
  setOptOut: {
    access: 'member',
    input: object({ ...aboutContact, channel: phoneOrEmail, isOut: boolean().required() }),
    output: returns(),
  },
  removeOtherAddress: {
    access: 'member',
    input: object({ ...aboutContact, channel: phoneOrEmail, value: lineField(254).required() }),
    output: returns(),
  },
  /** Folds the contact into the survivor. */
  mergeContacts: {
    access: 'member',
    input: object({ ...aboutContact, survivorId: idField('Choose a contact') }),
    output: returns(),
  },
  /** The same for a contact as it was typed into the form, whether or not it exists yet. */
  mergeTypedContact: {
    access: 'member',
    input: contactSchema.shape({ ...aboutContact, survivorId: idField('Choose a contact') }),
    output: returns(),
  },
  dismissDuplicate: {
    access: 'member',
    input: object({ ...aboutContact, otherId: idField('Choose a contact') }),
    output: returns(),
  },
  deleteContact: { access: 'member', input: object(aboutContact), output: returns() },
  restoreContact: { access: 'member', input: object(aboutContact), output: returns() },
} as const satisfies CallableList;
