import { splitAtLinks } from '@/domain/core/link';
import { tidyLine } from '@/domain/core/text';

import { fieldsIn, fillMergeFields, type MergeField, type MergeValues } from './mergeFields';
import type { Step } from './types';

export const LINK_TOKEN_LENGTH = 12;

/** All that a step says. A subject left over from when it was an email is not part of it. */
export function wordsOf({ channel, subject, body }: Step): string {
  return channel === 'email' ? `${subject}\n${body}` : body;
}

/** Whether the step has one of these fields with no fallback to stand in for it. */
export function dependsOn(step: Step, fields: readonly MergeField[]): boolean {
  return fieldsIn(wordsOf(step)).some(({ field, fallback }) => fields.includes(field) && !fallback);
}

export function linksToPage(step: Step): boolean {
  return fieldsIn(wordsOf(step)).some(({ field }) => field === 'page_link');
}

export function fillStep(step: Step, values: MergeValues): { subject: string; body: string } {
  return {
    subject: step.channel === 'email' ? tidyLine(fillMergeFields(step.subject, values)) : '',
    body: fillMergeFields(step.body, values).trim(),
  };
}

/**
 * The filled step with a short link in place of each address that the business wrote into it. An
 * address that took anything from the contact stays as it is, so that we never redirect to one.
 */
export function fillStepWithShortLinks(
  step: Step,
  values: MergeValues,
  { publicUrl, token }: { publicUrl: string; token: string },
) {
  const written = splitAtLinks(fillMergeFields(step.body, { page_link: values.page_link }));
  const urls = [...new Set(written.filter(({ isLink }) => isLink).map(({ text }) => text))];
  const { subject, body } = fillStep(step, values);
  const parts = splitAtLinks(body).map(({ text }) =>
    urls.includes(text) ? `${publicUrl}/l/${token}${urls.indexOf(text)}` : text,
  );
  return { subject, body: parts.join(''), urls };
}
