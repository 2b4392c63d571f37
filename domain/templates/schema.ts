import { object, type TestContext } from 'yup';

import { choiceField, lineField, paragraphField } from '@/domain/core/fields';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/domain/messages/types';
import { unknownFieldsIn } from '@/domain/sequences/mergeFields';

import { COPY_KINDS } from './types';

function hasKnownFields(text: string, { createError }: TestContext) {
  const [unknown] = unknownFieldsIn(text);
  return !unknown || createError({ message: () => `${unknown} is not a merge field` });
}

const wordsUpTo = (maxLength: number) =>
  paragraphField(maxLength).required('Write the text').test(hasKnownFields);

export const templateSchema = object({
  kind: choiceField(COPY_KINDS),
  name: lineField(MAX_TITLE_LENGTH).required('Name the template'),
  // The form hides the subject of any other kind, so what was typed there must not stop a save.
  subject: lineField(MAX_SUBJECT_LENGTH)
    .test(hasKnownFields)
    .when('kind', ([kind], field) => (kind === 'email' ? field : field.transform(() => ''))),
  body: wordsUpTo(MAX_BODY_LENGTH.email).when('kind', ([kind], field) =>
    kind === 'sms' ? wordsUpTo(MAX_BODY_LENGTH.sms) : field,
  ),
});
