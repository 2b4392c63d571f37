import { array, boolean, number, object, type AnyObjectSchema, type TestContext } from 'yup';

import { choiceField, idField, lineField, paragraphField, tagsField } from '@/domain/core/fields';
import { MAX_LINK_LENGTH, parseWebLink } from '@/domain/core/link';
import { MAX_SLUG_LENGTH, slugify } from '@/domain/core/text';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';

import { blanksIn } from './blanks';
import { optionsOfQuestion } from './entry';
import { buttonLinkOf, parseTextLink } from './links';
import {
  BUTTON_ACTIONS,
  FIELD_USES,
  LOOKS,
  QUESTION_KINDS,
  type BlockType,
  type ButtonAction,
} from './types';
import { playerUrlOf } from './video';

export const MAX_ITEMS = 12;
export const MAX_QUESTIONS = 12;
export const BLANK_TEST = 'blank';
export const SAMPLE_TEST = 'sample';

/** What a block's schema needs to know beyond the block. */
export interface BlockContext {
  country: string;
  hasForm: boolean;
}

const TARGET_PROBLEMS: Record<ButtonAction, string> = {
  form: 'Add a form for this button to jump to',
  link: 'Enter a web address like example.com',
  call: 'Enter a full phone number, with its area code',
  email: 'Enter an email address like name@example.com',
};

function hasNoBlank(text: string | undefined, { createError }: TestContext) {
  const [blank] = blanksIn(text ?? '');
  // As a function, or yup would read "${…}" in the blank as a parameter.
  return !blank || createError({ message: () => `Replace ${blank} with your own words` });
}

function hasSoundLinks(markdown: string | undefined): boolean {
  const links = [...(markdown ?? '').matchAll(/\]\(([^()]*)\)/g)];
  return links.every(([, link = '']) => !/\s/.test(link.trim()) && parseTextLink(link) !== null);
}

function hasTarget(target: string, { parent, options, createError }: TestContext) {
  const action: ButtonAction = parent.action;
  const { country, hasForm } = options.context as BlockContext;
  const leadsSomewhere = action === 'form' ? hasForm : buttonLinkOf({ action, target }, country);
  return Boolean(leadsSomewhere) || createError({ message: TARGET_PROBLEMS[action] });
}

const line = (maxLength: number) => lineField(maxLength).test(BLANK_TEST, hasNoBlank);
const prose = (maxLength: number) => paragraphField(maxLength).test(BLANK_TEST, hasNoBlank);
const markdown = (maxLength: number) =>
  prose(maxLength).test('links', 'Give each link a web address like example.com', hasSoundLinks);

export function pictureField() {
  const side = number().required().integer().min(1).max(10_000);
  return object({ id: idField(), width: side, height: side }).nullable().default(null);
}

const title = line(160);
const buttonLabel = line(60);
const alt = line(200).when('picture', ([picture], field) =>
  picture ? field.required("Describe the photo for people who can't see it") : field,
);

function itemsField(item: AnyObjectSchema) {
  return array(item.shape({ id: idField() }))
    .required()
    .min(1, 'Add at least one')
    .max(MAX_ITEMS, `Use at most ${MAX_ITEMS}`);
}

const questionSchema = object({
  id: idField(),
  kind: choiceField(QUESTION_KINDS),
  label: line(200).required('Write the question'),
  isRequired: boolean().default(false),
  options: prose(1500).test(
    'options',
    'Give at least two options, one a line',
    (options, { parent }) => parent.kind !== 'choice' || optionsOfQuestion({ options }).length > 1,
  ),
});

const formSchema = object({
  title,
  text: prose(500),
  fields: object({
    name: choiceField(FIELD_USES),
    email: choiceField(FIELD_USES),
    phone: choiceField(FIELD_USES).test(
      'reachable',
      'Ask for an email or a phone, so that you can answer',
      (phone, { parent }) => phone !== 'off' || parent.email !== 'off',
    ),
  }),
  questions: array(questionSchema).required().max(MAX_QUESTIONS, `Ask at most ${MAX_QUESTIONS}`),
  tags: tagsField(),
  buttonLabel: buttonLabel.required('Label the button'),
  ending: choiceField(['message', 'redirect']),
  thanks: paragraphField(2000).when('ending', ([ending], field) =>
    ending === 'message' ? markdown(2000).required('Write a thank-you message') : field,
  ),
  redirectUrl: lineField(MAX_LINK_LENGTH).test(
    'link',
    TARGET_PROBLEMS.link,
    (url, { parent }) => parent.ending !== 'redirect' || parseWebLink(url) !== null,
  ),
});

/** What each block must hold before it can go live. */
export const BLOCK_SCHEMAS: Record<BlockType, AnyObjectSchema> = {
  hero: object({
    eyebrow: line(80),
    title: title.required('Write a headline'),
    text: prose(500),
    buttonLabel,
    picture: pictureField(),
    alt,
  }),
  heading: object({ title: title.required('Write the heading') }),
  text: object({ text: markdown(5000).required('Write the text') }),
  image: object({
    picture: pictureField().required('Choose a photo'),
    alt,
    caption: line(200),
  }),
  form: formSchema,
  button: object({
    buttonLabel: buttonLabel.required('Label the button'),
    action: choiceField(BUTTON_ACTIONS),
    target: lineField(MAX_LINK_LENGTH).test('target', hasTarget),
  }),
  video: object({
    url: lineField(MAX_LINK_LENGTH).test(
      'video',
      'Paste the address of a YouTube or Vimeo video',
      (url) => playerUrlOf(url) !== null,
    ),
    title,
  }),
  benefits: object({
    title,
    items: itemsField(object({ title: title.required('Name the benefit'), text: prose(500) })),
  }),
  testimonial: object({
    text: prose(800)
      .required('Write what your customer said')
      .test(
        SAMPLE_TEST,
        "Replace this sample with a real customer's words",
        (_text, { parent }) => !parent.isSample,
      ),
    author: line(120),
    isSample: boolean().default(false),
  }),
  faq: object({
    title,
    items: itemsField(
      object({
        title: title.required('Write the question'),
        text: prose(1000).required('Write the answer'),
      }),
    ),
  }),
  event: object(),
};

/** Everything of a page but its blocks. */
export const pageSettingsSchema = object({
  title: line(MAX_TITLE_LENGTH).required('Name the page'),
  slug: lineField(MAX_SLUG_LENGTH)
    .transform((slug: unknown) => (typeof slug === 'string' ? slugify(slug) : slug))
    .required('Give the page an address, in letters or digits'),
  look: choiceField(LOOKS),
  listing: object({ title: line(120), description: line(300), picture: pictureField() }),
});
