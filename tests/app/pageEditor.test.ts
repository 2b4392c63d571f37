import { screen, waitFor } from '@testing-library/react-native';

import { newBlock } from '@/domain/pages/blocks';
import { pageOf } from '@/domain/pages/templates/parts';

import {
  expectText,
  openApp,
  openSection,
  readStored,
  restartApp,
  setAirplaneMode,
  TABLET,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

async function openEditor(headings) {
  const business = await createBusiness({ hasNumber: false });
  const blocks = headings.map((title, index) => newBlock('heading', { id: `${index}`, title }));
  const page = await business.owner.saveDraft('pages', pageOf('Spring offer', 'fresh', blocks));
  await openApp(business.owner, { size: TABLET });
  await openSection('Pages');
  await tap(/^Spring offer/);
  await tap('Edit page');
  return { saved: () => business.get('pages', page.id) };
}

function expectPreviewToShow(headings) {
  return waitFor(() => {
    const { html } = screen.getByTestId('html-view').props;
    expect([...html.matchAll(/<h\d>(.*?)</g)].map(([, text]) => text)).toEqual(headings);
  });
}

test('a block is added, typed into and moved, and the preview follows', async () => {
  await openEditor(['First']);

  await tap('Add a block');
  await tap(/A title for what follows/);
  await typeInto('Heading', 'Second');
  await tap('Move up');

  await expectPreviewToShow(['Second', 'First']);
});

test('deleting a block can be undone and redone', async () => {
  await openEditor(['First', 'Second']);
  await tap(/First/);
  await tap('Delete');

  await tap('Undo');
  await expectPreviewToShow(['First', 'Second']);

  await tap('Redo');
  await expectPreviewToShow(['Second']);
});

test('typing in a page of fifty blocks redraws no other block', async () => {
  const headings = Array.from({ length: 50 }, (_, index) => `Part ${index + 1}.`);
  await openEditor(headings);
  await tap(/Part 1\./);
  const otherRow = () => screen.getByText('Part 2.', { includeHiddenElements: true });
  const propsBefore = otherRow().props;

  await typeInto('Heading', 'Changed');

  await expectPreviewToShow(['Changed', ...headings.slice(1)]);
  // Drawing an element again gives it new props.
  expect(otherRow().props).toBe(propsBefore);
});

test('what is typed offline survives a restart and is saved on reconnecting', async () => {
  const { saved } = await openEditor(['First']);
  await tap(/First/);
  await setAirplaneMode(true);

  await typeInto('Heading', 'Typed in a tunnel');
  await expectText('Saved on this device');
  expect(screen.getByLabelText('Publish')).toBeDisabled();
  await waitFor(async () => expect(await readStored('outbox')).toContain('Typed in a tunnel'));
  await restartApp();
  await setAirplaneMode(false);

  await waitFor(async () =>
    expect((await saved()).content.blocks).toMatchObject([{ title: 'Typed in a tunnel' }]),
  );
});

test('a refused photo permission is explained', async () => {
  await openEditor([]);
  await tap('Add a block');
  await tap(/A photo from your library/);

  await tap('Choose a photo');

  await expectText(/^Allow photo access to add an image/);
});
