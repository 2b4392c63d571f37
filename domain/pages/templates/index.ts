import { newBlock } from '../blocks';
import type { PageContent } from '../types';
import { consultation } from './consultation';
import { guide } from './guide';
import { offer } from './offer';
import { pageOf } from './parts';
import { quote } from './quote';
import { waitingList } from './waitingList';
import { webinar } from './webinar';

/** What a business must supply is written [like this], and blocks publishing until it is filled. */
export const PAGE_TEMPLATES = { consultation, quote, guide, offer, waitingList, webinar };

export const BLANK_PAGE = pageOf('New page', 'fresh', []);

export function eventPageContent(title: string, slug: string): PageContent {
  const form = newBlock('form', {
    title: 'Save your seat',
    buttonLabel: 'Register',
    thanks: 'Your confirmation is on its way, with your ticket and a calendar invite.',
  });
  return { ...pageOf(title, 'fresh', [newBlock('event'), form]), slug };
}
