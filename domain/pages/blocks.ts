import { tidyLine } from '@/domain/core/text';

import type { Block, BlockOf, BlockType, FormBlock, PageContent } from './types';

export const MAX_BLOCKS = 100;

export const BLOCK_LABELS: Record<BlockType, string> = {
  hero: 'Hero',
  heading: 'Heading',
  text: 'Text',
  image: 'Image',
  form: 'Form',
  button: 'Button',
  video: 'Video link',
  benefits: 'Benefits',
  testimonial: 'Testimonial',
  faq: 'Questions and answers',
  event: 'Event',
};

const NEW_BLOCKS: { [Type in BlockType]: BlockOf<Type> } = {
  hero: {
    id: 'hero',
    type: 'hero',
    eyebrow: '',
    title: '',
    text: '',
    buttonLabel: 'Get started',
    picture: null,
    alt: '',
  },
  heading: { id: 'heading', type: 'heading', title: '' },
  text: { id: 'text', type: 'text', text: '' },
  image: { id: 'image', type: 'image', picture: null, alt: '', caption: '' },
  form: {
    id: 'form',
    type: 'form',
    title: 'Get in touch',
    text: '',
    fields: { name: 'required', email: 'required', phone: 'optional' },
    questions: [],
    tags: [],
    buttonLabel: 'Send',
    ending: 'message',
    thanks: "We've got your details and will be in touch soon.",
    redirectUrl: '',
  },
  button: { id: 'button', type: 'button', buttonLabel: 'Learn more', action: 'link', target: '' },
  video: { id: 'video', type: 'video', url: '', title: '' },
  benefits: {
    id: 'benefits',
    type: 'benefits',
    title: 'What you get',
    items: [{ id: 'first', title: '', text: '' }],
  },
  testimonial: { id: 'testimonial', type: 'testimonial', text: '', author: '', isSample: false },
  faq: {
    id: 'faq',
    type: 'faq',
    title: 'Good to know',
    items: [{ id: 'first', title: '', text: '' }],
  },
  event: { id: 'event', type: 'event' },
};

/** Its id is its type unless one is given, which will do for a template with one of each. */
export function newBlock<Type extends BlockType>(
  type: Type,
  fields: Partial<BlockOf<Type>> = {},
): (typeof NEW_BLOCKS)[Type] {
  return { ...NEW_BLOCKS[type], ...fields };
}

export function formOf({ blocks }: Pick<PageContent, 'blocks'>): FormBlock | null {
  return blocks.find((block) => block.type === 'form') ?? null;
}

export function showsEvent({ blocks }: Pick<PageContent, 'blocks'>): boolean {
  return blocks.some((block) => block.type === 'event');
}

/** Markdown as one line of plain words. */
export function plainTextOf(markdown: string): string {
  return tidyLine(markdown.replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1').replace(/\*|^- /gm, ''));
}

/** The words that tell a block from others of its type. */
export function gistOf(block: Block): string {
  switch (block.type) {
    case 'text':
    case 'testimonial':
      return plainTextOf(block.text);
    case 'image':
      return block.caption || block.alt;
    case 'button':
      return block.buttonLabel;
    case 'video':
      return block.title || block.url;
    case 'event':
      return 'Its current time, place and seats';
    default:
      return block.title;
  }
}
