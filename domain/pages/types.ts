import type { AboutContact } from '@/domain/contacts/types';
import type { Day, Instant } from '@/domain/core/time';
import type { Draft } from '@/domain/drafts/types';

/** An uploaded image, with the size that lets a page keep its place before it loads. */
export interface Picture {
  id: string;
  width: number;
  height: number;
}

/** Photos are JPEG. A logo is PNG, which keeps its transparent background. */
export type ImageFormat = 'jpeg' | 'png';

export const FIELD_USES = ['required', 'optional', 'off'] as const;
type FieldUse = (typeof FIELD_USES)[number];

export const CONTACT_FIELDS = ['name', 'email', 'phone'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];
export const FIELD_LABELS: Record<ContactField, string> = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
};

export const QUESTION_KINDS = ['short', 'long', 'choice', 'checkbox'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export interface Question {
  id: string;
  kind: QuestionKind;
  label: string;
  isRequired: boolean;
  /** The options of a `choice`, one a line. */
  options: string;
}

export const BUTTON_ACTIONS = ['form', 'link', 'call', 'email'] as const;
export type ButtonAction = (typeof BUTTON_ACTIONS)[number];

/** One benefit, or one question with its answer. */
export interface Item {
  id: string;
  title: string;
  text: string;
}

interface BlockFields {
  /** Its button jumps to the form. */
  hero: {
    eyebrow: string;
    title: string;
    text: string;
    buttonLabel: string;
    picture: Picture | null;
    alt: string;
  };
  heading: { title: string };
  /** Markdown: bold, italics, lists and links. */
  text: { text: string };
  image: { picture: Picture | null; alt: string; caption: string };
  form: {
    title: string;
    text: string;
    fields: Record<ContactField, FieldUse>;
    questions: Question[];
    tags: string[];
    buttonLabel: string;
    ending: 'message' | 'redirect';
    /** Markdown, so that it can hold a download link. */
    thanks: string;
    redirectUrl: string;
  };
  button: { buttonLabel: string; action: ButtonAction; target: string };
  video: { url: string; title: string };
  benefits: { title: string; items: Item[] };
  /** A sample cannot be published. Writing over its quote makes it the business's own. */
  testimonial: { text: string; author: string; isSample: boolean };
  faq: { title: string; items: Item[] };
  /** Shows the event that shares the page's id, as it is at that moment. */
  event: object;
}

export type BlockType = keyof BlockFields;
export type BlockOf<Type extends BlockType> = { id: string; type: Type } & BlockFields[Type];
export type Block = { [Type in BlockType]: BlockOf<Type> }[BlockType];
export type FormBlock = BlockOf<'form'>;

export const LOOKS = ['fresh', 'editorial', 'bold'] as const;
export type Look = (typeof LOOKS)[number];

export interface PageContent {
  /** Names the page in the app, and is the source of the contacts that it brings. */
  title: string;
  slug: string;
  look: Look;
  blocks: Block[];
  /** For search and social previews. Whatever is left empty is taken from the page. */
  listing: { title: string; description: string; picture: Picture | null };
}

export interface LivePage {
  isPublished: boolean;
  slug: string;
  /** The number of the latest version, and the draft's revision that it was made from. */
  version: number;
  revision: number;
  publishedAt: Instant;
}

export type Page = Draft<PageContent, LivePage>;

/** A page as it was once published. It never changes. */
export interface PageVersion {
  id: string;
  pageId: string;
  number: number;
  content: PageContent;
  publishedAt: Instant;
  publishedBy: string;
}

/** Keyed by a slug that the page has or once had. */
export interface PublishedPage {
  id: string;
  pageId: string;
  /** Where the page is now. Any other slug redirects there. */
  slug: string;
  /** Null at an old slug, and while the page is unpublished. */
  version: PageVersion | null;
}

export interface Answer {
  question: string;
  answer: string;
}

/** What a visitor entered, cleaned. */
export interface Entry {
  name: string;
  email: string | null;
  phone: string | null;
  /** Null when the form does not ask for a phone. */
  textConsent: { isGiven: boolean; wording: string } | null;
  answers: Answer[];
}

export interface Submission extends Entry, AboutContact {
  id: string;
  pageId: string;
  pageTitle: string;
  version: number;
  trafficSource: string | null;
  createdAt: Instant;
}

export interface Tally {
  id: string;
  pageId: string;
  views: number;
  signUps: number;
}

/** An event as its page shows it, already in words. */
export interface EventView {
  title: string;
  /** Markdown. */
  description: string;
  cover: Picture | null;
  /** "Monday, March 15, 2027" and "5:00 – 6:00 PM PDT". */
  date: string;
  time: string;
  /** "Online", or the venue. Never the join link. */
  place: string;
  /** "3 seats left", once few are. */
  seats: string | null;
  /** Shown at the form: "Event full", "Sign-ups have closed". */
  notice: { title: string; text: string } | null;
  signUp: 'open' | 'waitlist' | 'closed';
}

export interface PageCollections {
  pages: Page;
  pageVersions: PageVersion;
  publishedPages: PublishedPage;
  submissions: Submission;
  /** Keyed by the page's id. */
  pageStats: Tally;
  pageDays: Tally & { day: Day };
  pageSources: Tally & { source: string | null };
}
