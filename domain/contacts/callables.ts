import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  choiceField,
  emailField,
  idField,
  lineField,
  phoneField,
  tagsField,
} from '@/domain/core/fields';

import { MAX_NAME_LENGTH, STAGES } from './types';

export const contactSchema = object({
  name: lineField(MAX_NAME_LENGTH).required('Add a name'),
  phone: phoneField().test(
    'reachable',
    'Add phone or email',
    (phone, { parent }) => Boolean(phone) || Boolean(parent.email),
  ),
  email: emailField(),
  tags: tagsField(),
  source: lineField(200),
});

const aboutContact = { contactId: idField('Choose a contact') };

export const contactCallables = {
  /** Creates the contact or edits it. The app picks the id, so a double tap makes one. */
  saveContact: { access: 'member', input: contactSchema.shape(aboutContact), output: returns() },
  setContactStage: {
    access: 'member',
    input: object({ ...aboutContact, stage: choiceField(STAGES) }),
    output: returns(),
  },
  deleteContact: { access: 'member', input: object(aboutContact), output: returns() },
  restoreContact: { access: 'member', input: object(aboutContact), output: returns() },
} as const satisfies CallableList;
