import { object } from 'yup';

import { choiceField, lineField, paragraphField } from '@/domain/core/fields';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/domain/messages/types';

import { COPY_KINDS } from './types';

const wordsUpTo = (maxLength: number) => paragraphField(maxLength).required('Write the text');

export const templateSchema = object({
  kind: choiceField(COPY_KINDS),
  name: lineField(MAX_TITLE_LENGTH).required('Name the template'),
  subject: lineField(MAX_SUBJECT_LENGTH),
  body: wordsUpTo(MAX_BODY_LENGTH.email).when('kind', ([kind], field) =>
    kind === 'sms' ? wordsUpTo(MAX_BODY_LENGTH.sms) : field,
  ),
});
