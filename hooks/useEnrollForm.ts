import { useState } from 'react';
import { boolean, object, string } from 'yup';

import { contactsQuery } from '@/domain/contacts/queries';
import { STAGES } from '@/domain/contacts/types';
import { choiceField, instantField } from '@/domain/core/fields';
import type { Trait } from '@/domain/sequences/types';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useCount } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

function requiredFor(who: string, message: string) {
  return string()
    .default('')
    .when('who', { is: who, then: (field) => field.required(message) });
}

const enrollFormSchema = object({
  who: choiceField(['contact', 'tag', 'stage']),
  contactId: requiredFor('contact', 'Choose a contact'),
  tag: requiredFor('tag', 'Choose a tag'),
  stage: choiceField(STAGES),
  isLater: boolean().required(),
  startsAt: instantField()
    .nullable()
    .when('isLater', { is: true, then: () => instantField() }),
});

export function useEnrollForm(sequenceId: string) {
  const call = useServer();
  const { back } = useNavigator();
  const [requestId] = useState(newId);
  const form = useSchemaForm(
    enrollFormSchema,
    { who: 'contact', contactId: '', tag: '', stage: 'lead', isLater: false, startsAt: null },
    async ({ who, contactId, tag, stage, isLater, startsAt }) => {
      const request = { requestId, sequenceId, startsAt: isLater ? startsAt : null };
      const group: Trait = who === 'tag' ? { kind: 'tag', tag } : { kind: 'stage', stage };
      if (who === 'contact') await call('enrollContact', { ...request, contactId });
      else await call('enrollGroup', { ...request, group });
      showDone(who === 'contact' ? 'Enrolled' : 'Enrolling them now');
      back();
    },
  );
  const { who, tag, stage } = form.values;
  const isGroupChosen = who === 'stage' || (who === 'tag' && tag !== '');
  const count = useCount(isGroupChosen ? contactsQuery(who === 'tag' ? { tag } : { stage }) : null);
  return { form, count };
}
