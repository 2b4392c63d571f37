import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { choiceField, idField } from '@/domain/core/fields';

import { DRAFT_COLLECTIONS } from './types';

export const draftCallables = {
  /** A draft's owner hands it to a teammate, or the workspace Owner takes it over. */
  transferDraft: {
    access: 'member',
    input: object({
      collection: choiceField(DRAFT_COLLECTIONS),
      draftId: idField(),
      memberId: idField('Choose a member'),
    }),
    output: returns(),
  },
} as const satisfies CallableList;
