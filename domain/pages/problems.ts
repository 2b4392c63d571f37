import { ValidationError, type AnyObjectSchema } from 'yup';

import { Refusal } from '@/domain/core/refusal';

import { BLOCK_LABELS, formOf } from './blocks';
import { BLANK_TEST, BLOCK_SCHEMAS, pageSettingsSchema, type BlockContext } from './schema';
import type { Block, PageContent } from './types';

/** Something that keeps a page from being published. */
export interface Problem {
  /** Null for the page as a whole. */
  block: Block | null;
  /** Its path in the block or the page, such as `items[0].title`. */
  field: string;
  message: string;
  /** The name of the schema's test that failed. */
  test?: string;
}

function check(schema: AnyObjectSchema, value: object, context?: BlockContext) {
  try {
    schema.validateSync(value, { abortEarly: false, context });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path = '', message, type }) => ({
      field: path,
      message,
      test: type,
    }));
  }
}

export function problemsOfBlock(block: Block, context: BlockContext): Problem[] {
  return check(BLOCK_SCHEMAS[block.type], block, context).map((found) => ({ ...found, block }));
}

export function problemsOfSettings(content: PageContent): Problem[] {
  return check(pageSettingsSchema, content).map((found) => ({ ...found, block: null }));
}

function problemsOfLayout(blocks: Block[]): Problem[] {
  if (blocks.length === 0) {
    return [{ block: null, field: 'blocks', message: 'Add at least one block' }];
  }
  const extraForms = blocks.filter(({ type }) => type === 'form').slice(1);
  return extraForms.map((block) => ({
    block,
    field: '',
    message: 'A page can have only one form',
  }));
}

/** The editor lists these, and the server refuses to publish with the first. */
export function problemsOf(content: PageContent, country: string): Problem[] {
  const context = { country, hasForm: formOf(content) !== null };
  return [
    ...problemsOfLayout(content.blocks),
    ...problemsOfSettings(content),
    ...content.blocks.flatMap((block) => problemsOfBlock(block, context)),
  ];
}

/** The first problem of each block and setting, leaving out the fields that still hold a blank. */
export function problemsBeyondBlanks(content: PageContent, country: string): Problem[] {
  const all = problemsOf(content, country);
  const holdsBlank = ({ block, field }: Problem) =>
    all.some((each) => each.test === BLANK_TEST && each.block === block && each.field === field);
  const placeOf = ({ block, field }: Problem) => block ?? field;
  const rest = all.filter((problem) => !holdsBlank(problem));
  return rest.filter(
    (problem) => problem === rest.find((each) => placeOf(each) === placeOf(problem)),
  );
}

// The rules check only a draft's outline, so its blocks can be anything.
function hasKnownBlocks({ blocks }: PageContent): boolean {
  const isKnown = (block: Block | null) =>
    typeof block?.id === 'string' && Object.keys(BLOCK_SCHEMAS).includes(block.type);
  return Array.isArray(blocks) && blocks.every(isKnown);
}

/** A draft's content, tidied for publishing. Refuses with the first problem and where it is. */
export function readyToPublish(content: PageContent, country: string): PageContent {
  if (!hasKnownBlocks(content)) {
    throw new Refusal('invalid-argument', "This page has a block that Tendril doesn't know");
  }
  const [problem] = problemsOf(content, country);
  if (problem) {
    const { block, field, message } = problem;
    if (!block) throw new Refusal('invalid-argument', message, { field });
    const place = `Block ${content.blocks.indexOf(block) + 1}, ${BLOCK_LABELS[block.type]}`;
    throw new Refusal('invalid-argument', `${place}: ${message}`);
  }
  return {
    ...pageSettingsSchema.cast(content, { stripUnknown: true }),
    blocks: content.blocks.map((block) => BLOCK_SCHEMAS[block.type].cast(block)),
  };
}
