import { slugify } from '@/domain/core/text';
import { MINUTE } from '@/domain/core/time';
import { formOf } from '@/domain/pages/blocks';
import { inputNameOf } from '@/domain/pages/entry';
import type { PageContent } from '@/domain/pages/types';
import { atomically } from '@/functions/src/core/changes';
import { stageTallies } from '@/functions/src/pages/tallies';

import { publishPage, savePage } from '../server/pages';
import type { Demo } from './core/demo';
import { GUIDE_PAGE, OFFER_DRAFT, QUOTE_PAGE, WELCOME_PAGE } from './pagesContent';

export const WELCOME_PAGE_ID = 'welcome-page';

const FIRST_DAY = -29;
const REDESIGN_DAY = -16;
/** How busy each day is, against a usual one. */
const RHYTHM = [0.8, 1.1, 0.5, 0.9, 1.7, 1.3, 0.6, 1, 0.4, 1.2, 2.1];

/** Each page with its views on a usual day, by source. */
const PAGES = [
  { id: 'guide-page', content: GUIDE_PAGE, views: { 'pinterest.com': 0.9, newsletter: 0.5 } },
  { id: 'quote-page', content: QUOTE_PAGE, views: { 'google.com': 1.2, qr: 0.6 } },
  {
    id: WELCOME_PAGE_ID,
    content: { ...WELCOME_PAGE, look: 'fresh' as const },
    views: { 'instagram.com': 2, 'google.com': 1.4, '': 0.8, 'facebook / winter plans': 0.5 },
  },
];

type Visitor = [day: number, page: PageContent, name: string, source: string, answer?: string];

const VISITORS: Visitor[] = [
  [-27, WELCOME_PAGE, 'Nadia Brooks', 'instagram.com', 'A north-facing yard, mostly concrete.'],
  [-25, GUIDE_PAGE, 'Felix Andersen', 'pinterest.com'],
  [-23, QUOTE_PAGE, 'Carmen Ortiz', 'google.com', 'Relay a sunken brick patio, about 12 by 15.'],
  [-20, WELCOME_PAGE, 'Theo Lindqvist', 'google.com', 'A windy roof with a great view.'],
  [-18, GUIDE_PAGE, 'Imani Clarke', 'newsletter'],
  [-14, WELCOME_PAGE, 'Josie Tran', 'instagram.com', 'Two balconies. Everything I plant dies.'],
  [-14, WELCOME_PAGE, 'Walter Greene', ''],
  [-11, QUOTE_PAGE, 'Dmitri Volkov', 'qr', 'A cedar fence and three raised beds.'],
  [-9, GUIDE_PAGE, 'Bea Santos', 'pinterest.com'],
  [-8, WELCOME_PAGE, 'Anika Rao', 'facebook / winter plans', 'Long and narrow, with two kids.'],
  [-8, WELCOME_PAGE, 'Colin Mercer', 'instagram.com', 'A brownstone front garden.'],
  [-6, GUIDE_PAGE, 'Yusuf Demir', 'pinterest.com'],
  [-4, QUOTE_PAGE, 'Lena Hoffmann', 'google.com', 'Swap the lawn for gravel and native plants.'],
  [-3, WELCOME_PAGE, 'Rosa Delgado', 'google.com', 'A shared courtyard that nobody uses.'],
];

/** Counted in bulk, since hundreds of real requests would slow every start. */
async function countViews(demo: Demo, day: number) {
  const tenant = await demo.tenant();
  const pace = RHYTHM[(day - FIRST_DAY) % RHYTHM.length] ?? 1;
  await atomically(tenant, (changes) => {
    for (const { id: pageId, views } of PAGES) {
      for (const [source, usual] of Object.entries(views)) {
        const counts = { views: Math.round(usual * pace) };
        stageTallies(tenant, changes, { pageId, source: source || null }, counts);
      }
    }
  });
}

async function signUp(demo: Demo, visitor: Visitor) {
  const [, page, name, source, answer = ''] = visitor;
  const [question] = formOf(page)?.questions ?? [];
  const index = VISITORS.indexOf(visitor);
  demo.clock.advance(index * 7 * MINUTE);
  const response = await demo.postForm(`/${demo.slug}/${page.slug}`, {
    name,
    source,
    email: `${slugify(name).replace('-', '.')}@example.com`,
    phone: `(332) 555-01${60 + index}`,
    smsConsent: index % 3 === 0 ? '' : 'on',
    ...(question && { [inputNameOf(question)]: answer }),
  });
  if (response.status !== 303) throw new Error(`${name} could not sign up: ${response.status}`);
}

export async function seedPages(demo: Demo) {
  const { brand } = (await demo.tenant()).workspace;
  await demo.owner.call('updateBrand', { ...brand, privacyUrl: 'example.com/privacy' });
  await savePage(demo, OFFER_DRAFT);
  for (const [index, { id, content }] of PAGES.entries()) {
    demo.clock.set(demo.day(FIRST_DAY - 1, `1${index + 1}:00`));
    await publishPage(demo, content, id);
  }

  for (let day = FIRST_DAY; day <= 0; day += 1) {
    demo.clock.set(Math.min(demo.day(day, `1${-day % 9}:${20 - day}`), demo.today));
    if (day === REDESIGN_DAY) await publishPage(demo, WELCOME_PAGE, WELCOME_PAGE_ID);
    await countViews(demo, day);
    for (const visitor of VISITORS.filter(([on]) => on === day)) await signUp(demo, visitor);
  }
}
