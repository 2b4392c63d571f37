import { slugify } from '@/domain/core/text';

import { newBlock } from '../blocks';
import type { Block, Item, Look, PageContent, Question, QuestionKind } from '../types';

interface PageTemplate {
  name: string;
  /** Whom it suits. */
  summary: string;
  content: PageContent;
}

export function pageOf(title: string, look: Look, blocks: Block[]): PageContent {
  const listing = { title: '', description: '', picture: null };
  return { title, slug: slugify(title), look, blocks, listing };
}

export function template(name: string, summary: string, look: Look, blocks: Block[]): PageTemplate {
  return { name, summary, content: pageOf(name, look, blocks) };
}

export function items(textsByTitle: Record<string, string>): Item[] {
  return Object.entries(textsByTitle).map(([title, text]) => ({ id: slugify(title), title, text }));
}

export function question(kind: QuestionKind, label: string, options: string[] = []): Question {
  return { id: slugify(label), kind, label, isRequired: false, options: options.join('\n') };
}

export function sampleTestimonial(text: string): Block {
  return newBlock('testimonial', { text, isSample: true });
}
