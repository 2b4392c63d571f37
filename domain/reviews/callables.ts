import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { idField, webLinkField } from '@/domain/core/fields';
import { linkMessageSchema } from '@/domain/sales/linkMessage';

export const reviewLinkSchema = object({ reviewUrl: webLinkField() });

export const reviewCallables = {
  setReviewLink: { access: 'owner', input: reviewLinkSchema, output: returns() },
  sendReviewRequest: {
    access: 'member',
    input: linkMessageSchema.shape({
      reviewRequestId: idField(),
      contactId: idField('Choose a contact'),
    }),
    output: returns(),
  },
} as const satisfies CallableList;
