import { getContrast } from 'color2k';
import fc from 'fast-check';

import { filledIn } from '@/dev/server/pages';
import { blanksOf, fillBlanks } from '@/domain/pages/blanks';
import { newBlock } from '@/domain/pages/blocks';
import { parseColor } from '@/domain/pages/brand';
import { buttonLinkOf } from '@/domain/pages/links';
import { fitPhoto } from '@/domain/pages/photos';
import { problemsBeyondBlanks, problemsOf } from '@/domain/pages/problems';
import { chartDays, formatConversion, trafficSourceOf } from '@/domain/pages/results';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import { BLANK_EXAMPLES } from '@/domain/pages/templates/examples';
import { pageOf, question } from '@/domain/pages/templates/parts';
import { LOOKS, type Block } from '@/domain/pages/types';
import { playerUrlOf } from '@/domain/pages/video';
import { LOOK_STYLES } from '@/site/pages/looks';

const YOUTUBE = 'https://www.youtube-nocookie.com/embed/dQw4w9WgXcQ?autoplay=1';
const VIMEO = 'https://player.vimeo.com/video/76979871?autoplay=1&dnt=1';
const PHOTO = { id: 'photo', width: 4, height: 3 };

const messagesFor = (...blocks: Block[]) =>
  problemsOf(pageOf('Offer', 'fresh', blocks), 'US').map(({ message }) => message);

describe.each(Object.values(PAGE_TEMPLATES))('the template $name', ({ content }) => {
  test('cannot go live as it comes', () => {
    expect(problemsOf(content, 'US')).not.toEqual([]);
  });

  test('is ready once its blanks and its sample are replaced', () => {
    expect(problemsOf(filledIn(content), 'US')).toEqual([]);
  });
});

test.each([
  [newBlock('image'), 'Choose a photo'],
  [newBlock('image', { picture: PHOTO }), "Describe the photo for people who can't see it"],
  [newBlock('heading', { title: '  ' }), 'Write the heading'],
  [newBlock('button', { target: 'javascript:alert(1)' }), 'Enter a web address like example.com'],
  [newBlock('button', { action: 'form' }), 'Add a form for this button to jump to'],
  [newBlock('video', { url: 'example.com' }), 'Paste the address of a YouTube or Vimeo video'],
  [
    newBlock('text', { text: '[Prices](https://)' }),
    'Give each link a web address like example.com',
  ],
  [newBlock('text', { text: 'Hi {{name}}' }), 'Replace {{name}} with your own words'],
  [
    newBlock('form', { fields: { name: 'required', email: 'off', phone: 'off' } }),
    'Ask for an email or a phone, so that you can answer',
  ],
  [
    newBlock('form', { questions: [question('choice', 'Size?', ['Small', ' Small '])] }),
    'Give at least two options, one a line',
  ],
])('a broken block says what it needs (%#)', (block, message) => {
  expect(messagesFor(block)).toEqual([message]);
});

test('a page can have only one form', () => {
  const forms = [newBlock('form'), newBlock('form', { id: 'second' })];
  expect(messagesFor(...forms)).toEqual(['A page can have only one form']);
});

test('one answer fills a blank everywhere, exactly as typed', () => {
  const filled = fillBlanks(PAGE_TEMPLATES.quote.content, { '[your town]': '$& "Town"' });

  expect(blanksOf(filled)).toEqual([]);
  expect(filled.blocks[0]).toMatchObject({ eyebrow: 'Serving $& "Town" and nearby' });
});

test('a link whose address is a blank counts as that blank alone', () => {
  const page = pageOf('Guide', 'fresh', [newBlock('text', { text: '[Open it]([your link])' })]);

  expect(blanksOf(page)).toEqual(['[your link]']);
  expect(problemsBeyondBlanks(page, 'US')).toEqual([]);
});

test.each([
  ['https://www.youtube.com/watch?v=dQw4w9WgXcQ&list=PL1', YOUTUBE],
  [' youtu.be/dQw4w9WgXcQ?si=abc ', YOUTUBE],
  ['https://m.youtube.com/shorts/dQw4w9WgXcQ', YOUTUBE],
  ['https://youtu.be/dQw4w9WgXcQ?t=1m30s', `${YOUTUBE}&start=90`],
  ['<iframe width="560" src="https://www.youtube.com/embed/dQw4w9WgXcQ"></iframe>', YOUTUBE],
  ['vimeo.com/76979871?share=copy', VIMEO],
  ['https://vimeo.com/channels/staffpicks/76979871', VIMEO],
  ['https://vimeo.com/76979871/8272103f6e', `${VIMEO}&h=8272103f6e`],
  ['https://www.youtube.com/@channel', null],
  ['https://youtube.com.example.com/watch?v=dQw4w9WgXcQ', null],
])('the video address %s plays at %s', (pasted, player) => {
  expect(playerUrlOf(pasted)).toBe(player);
});

test.each([
  ['link', 'example.com/prices', 'https://example.com/prices'],
  ['call', '(415) 555-0132', 'tel:+14155550132'],
  ['email', ' Hello@Example.com', 'mailto:hello@example.com'],
] as const)('a %s button to %s leads to %s', (action, target, link) => {
  expect(buttonLinkOf({ action, target }, 'US')).toBe(link);
});

test.each([
  [' 1D4ED8 ', '#1d4ed8'],
  ['#14d', '#1144dd'],
  ['red;}', null],
])('the colour "%s" is read as %s', (typed, color) => {
  expect(parseColor(typed)).toBe(color);
});

test.each(LOOKS)('text in the %s look is readable with any brand colour', (look) => {
  const brands = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(brands, (brand) => {
      const colors = LOOK_STYLES[look].colorsFor(brand);
      const inks = [colors.ink, colors.soft, colors.link, colors.error];
      const contrasts = [
        ...inks.flatMap((ink) => [getContrast(ink, colors.page), getContrast(ink, colors.card)]),
        getContrast(colors.onStage, colors.stage),
        getContrast(colors.softOnStage, colors.stage),
        getContrast(colors.onButton, colors.button),
      ];
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500, examples: [['#ffffff'], ['#000000'], ['#777777'], ['#ffff00']] },
  );
});

test.each(['#ff0000', '#3b82f6', '#808080'])(
  'a button in the mid-tone %s has white text',
  (brand) => {
    expect(LOOK_STYLES.fresh.colorsFor(brand).onButton).toBe('#ffffff');
  },
);

test.each(LOOKS)('a white or black brand still has a strong button in the %s look', (look) => {
  for (const brand of ['#ffffff', '#000000']) {
    const { button, page } = LOOK_STYLES[look].colorsFor(brand);
    expect(getContrast(button, page)).toBeGreaterThan(10);
  }
});

test('every blank of the templates has an example', () => {
  const blanks = Object.values(PAGE_TEMPLATES).flatMap(({ content }) => blanksOf(content));

  expect(new Set(blanks)).toEqual(new Set(Object.keys(BLANK_EXAMPLES)));
});

test('any photo is fitted within the size and the shapes asked for', () => {
  const side = fc.integer({ min: 200, max: 9000 });
  const fit = { maxEdge: 1440, shapes: { tallest: 0.8, widest: 1.91 } };
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (photo) => {
      const { width, height } = fitPhoto(photo, fit).crop;
      expect(Math.max(width, height)).toBeLessThanOrEqual(1440);
      expect(width / height).toBeGreaterThanOrEqual(0.8);
      expect(width / height).toBeLessThanOrEqual(1.91);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ utm_source: 'Facebook', utm_campaign: 'Spring' }, 'https://google.com/', 'facebook / spring'],
  [{}, 'https://l.instagram.com/?u=1', 'instagram.com'],
  [{}, 'https://pages.example.com/acme/other', null],
  [{}, '', null],
])('a visit with %j from "%s" has the source %s', (query, referrer, source) => {
  expect(trafficSourceOf({ query, referrer, publicUrl: 'https://pages.example.com' })).toBe(source);
});

test.each([
  [147, 7, '4.8%'],
  [0, 0, '–'],
  [1, 2, '100%'],
])('%i views with %i sign-ups convert at %s', (views, signUps, rate) => {
  expect(formatConversion({ views, signUps })).toBe(rate);
});

test('the chart has thirty days, with zeros where nobody came', () => {
  const tally = { id: 'a', pageId: 'p', day: '2027-03-01', views: 4, signUps: 1 };
  const days = chartDays([tally], '2027-03-02');

  expect(days).toHaveLength(30);
  expect(days.slice(-2)).toEqual([
    { day: '2027-03-01', views: 4, signUps: 1 },
    { day: '2027-03-02', views: 0, signUps: 0 },
  ]);
});
