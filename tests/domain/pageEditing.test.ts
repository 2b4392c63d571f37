import fc from 'fast-check';

import { formPage } from '@/dev/server/pages';
import { freeSlug } from '@/domain/pages/address';
import { MAX_BLOCKS, newBlock } from '@/domain/pages/blocks';
import { insertBlock, moveBlock, renamePage } from '@/domain/pages/editing';
import { applyFormat } from '@/domain/pages/formatting';
import { NO_HISTORY, remember, stepBack, stepForward, type History } from '@/domain/pages/history';

test('a block moves to the place asked for', () => {
  expect(moveBlock(formPage(), 'form', 0).blocks.map(({ id }) => id)).toEqual(['form', 'heading']);
});

test('a full page takes no more blocks', () => {
  const blocks = Array.from({ length: MAX_BLOCKS }, (_, id) => newBlock('text', { id: `${id}` }));
  const full = { ...formPage(), blocks };

  expect(insertBlock(full, 0, newBlock('heading'))).toBe(full);
});

test("a new page's address follows its name", () => {
  expect(renamePage(formPage(), 'Café week', false).slug).toBe('cafe-week');
});

test('an address that has been public stays when the page is renamed', () => {
  expect(renamePage(formPage(), 'Café week', true).slug).toBe('spring-offer');
});

test('a taken slug gets the first free number, within the length limit', () => {
  const longest = 'a'.repeat(60);

  expect(freeSlug('offer', ['offer', 'offer-2'])).toBe('offer-3');
  expect(freeSlug(longest, [longest])).toBe(`${'a'.repeat(56)}-2`);
});

test('redo after undo returns to where things were', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 1 }), fc.nat(), (past, present) => {
      const history: History<number> = { past, future: [], typing: null };
      const undone = stepBack(history, present);

      expect(undone && stepForward(undone.history, undone.value)).toEqual({
        value: present,
        history,
      });
    }),
    { seed: 1 },
  );
});

test('a run of typing in one field is one step, and a pause starts another', () => {
  const first = remember(NO_HISTORY, '', { field: 'title', at: 0 });
  const second = remember(first, 'H', { field: 'title', at: 200 });
  const afterPause = remember(second, 'Hi', { field: 'title', at: 5000 });

  expect(afterPause.past).toEqual(['', 'Hi']);
});

test('a new edit leaves nothing to redo', () => {
  expect(remember({ past: [], future: ['b'], typing: null }, 'a', null).future).toEqual([]);
});

test.each([
  ['bold', 'Free quote', 0, 5, '**Free** quote'],
  ['bold', '**Free** quote', 2, 6, 'Free quote'],
  ['italic', '**Free** quote', 2, 6, '***Free*** quote'],
  ['italic', 'Free quote', 7, 7, 'Free *quote*'],
  ['bold', '', 9, 9, '**bold text**'],
  ['link', 'See prices', 4, 10, 'See [prices](https://)'],
  ['list', 'Intro\nOne\nTwo', 7, 12, 'Intro\n- One\n- Two'],
  ['list', '- One\n- Two', 0, 11, 'One\nTwo'],
  ['list', 'One', 9, 9, '- One'],
] as const)('%s on %j from %i to %i gives %j', (format, text, start, end, expected) => {
  expect(applyFormat(text, { start, end }, format).text).toBe(expected);
});
