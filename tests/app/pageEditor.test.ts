import { screen, waitFor } from '@testing-library/react-native';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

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
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///garden.heic' }] }),
}));

// A photo of 4,000 by 3,000, which as a JPEG is too large to store at a quality above 0.6.
jest.mock('expo-image-manipulator', () => {
  const imageOf = ({ width, height }) => ({
    resize: imageOf,
    crop: imageOf,
    renderAsync: async () => ({
      width,
      height,
      async saveAsync({ format, compress }) {
        const isTooLarge = format === 'jpeg' && compress > 0.6;
        return { width, height, base64: isTooLarge ? 'A'.repeat(1_000_000) : btoa(format) };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => imageOf({ width: 4000, height: 3000 }) },
  };
});

async function openEditor(headings) {
  const business = await createBusiness({ hasNumber: false });
  const blocks = headings.map((title, index) => newBlock('heading', { id: `${index}`, title }));
  const page = await business.owner.saveDraft('pages', pageOf('Spring offer', 'fresh', blocks));
  await openApp(business.owner, { size: TABLET });
  await openSection('Pages');
  await tap(/^Spring offer/);
  await tap('Edit page');
  return { business, saved: () => business.get('pages', page.id) };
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
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openEditor([]);
  await tap('Add a block');
  await tap(/A photo from your library/);

  await tap('Choose a photo');

  await expectText(/^Allow photo access to add an image/);
});

test('a picked photo is shrunk until it can be stored, and goes into the page', async () => {
  const { business, saved } = await openEditor([]);
  await tap('Add a block');
  await tap(/A photo from your library/);

  await tap('Choose a photo');

  await expectText('Replace photo');
  const [{ id }] = await business.list('images');
  const picture = { id, width: 1440, height: 1080 };
  await waitFor(async () => expect((await saved()).content.blocks).toMatchObject([{ picture }]));
});

test('a logo is saved with the brand as a PNG, and the preview shows it', async () => {
  const { business } = await openEditor(['First']);
  await tap('Page');
  await tap(/Your logo, color and privacy link/);

  await tap('Choose a photo');
  await expectText('Replace photo');
  await tap('Save brand');

  await expectText('Page name');
  const [{ id, png }] = await business.list('images');
  expect(atob(png.toBase64())).toBe('png');
  await waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain(`${id}.png`));
});
