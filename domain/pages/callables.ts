import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { choiceField, idField } from '@/domain/core/fields';

import { brandSchema } from './brand';
import type { LivePage } from './types';

const aboutPage = object({ pageId: idField('Choose a page') });

export const pageCallables = {
  publishPage: { access: 'member', input: aboutPage, output: returns<LivePage>() },
  unpublishPage: { access: 'member', input: aboutPage, output: returns() },
  deletePage: { access: 'member', input: aboutPage, output: returns() },
  /** Answers with the text of a CSV file. */
  exportSubmissions: { access: 'member', input: aboutPage, output: returns<string>() },
  acceptSubmittedAddress: {
    access: 'member',
    input: object({ submissionId: idField(), field: choiceField(['phone', 'email']) }),
    output: returns(),
  },
  updateBrand: { access: 'owner', input: brandSchema, output: returns() },
} as const satisfies CallableList;
