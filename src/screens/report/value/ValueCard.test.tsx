import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createNote, createNoteValue } from '../../../../dev/fixtures/notes';
import { pressButton } from '../../../../jest/render';
import { renderNoteScreen } from '../../../../jest/reports';
import type { Schemas } from '../../../types';
import { ReportScreen } from '../ReportScreen';

function createListing(
  overrides: Partial<Schemas['SoldListing']> = {},
): Schemas['SoldListing'] {
  return {
    id: 'sale-1',
    title: '2017 $20, crisp',
    price: { amount: 31.5, currency: 'USD' },
    priceUsd: 31.5,
    soldDate: '2026-03-09',
    sourceName: 'Sample source',
    url: 'https://example.com/lot/1',
    isOwn: false,
    ...overrides,
  };
}

test('names the grade range in words', async () => {
  renderNoteScreen(ReportScreen);

  expect(
    await screen.findByText('Very Fine to Extremely Fine.'),
  ).toBeOnTheScreen();
});

test('says how many sales a value comes from', async () => {
  renderNoteScreen(ReportScreen, {
    value: { ...createNoteValue(30, 40), basis: 'sales', saleCount: 6 },
  });

  expect(await screen.findByText(/From 6 recorded sales/)).toBeOnTheScreen();
});

test.each([
  [250, 0],
  [251, 1],
])(
  'a range up to $%d has %d advice on professional grading',
  async (highUsd, expectedCount) => {
    renderNoteScreen(ReportScreen, { value: createNoteValue(100, highUsd) });
    await screen.findByText('Sold listings');

    expect(screen.queryAllByText(/could be valuable/)).toHaveLength(
      expectedCount,
    );
  },
);

test('locks only the rarity when the owner set the grade', async () => {
  renderNoteScreen(ReportScreen, { rarity: null, lockedSections: ['rarity'] });

  expect(
    await screen.findByRole('button', { name: 'Unlock Rarity' }),
  ).toBeOnTheScreen();
});

test('says so when no sale is on record', async () => {
  renderNoteScreen(ReportScreen);

  expect(await screen.findByText(/No sales of this note/)).toBeOnTheScreen();
});

test('says when there are too few sales for a trend', async () => {
  renderNoteScreen(ReportScreen, { soldListings: [createListing()] });

  expect(await screen.findByText(/too few sales/)).toBeOnTheScreen();
});

test('opens a listing with a web address', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  renderNoteScreen(ReportScreen, { soldListings: [createListing()] });

  await userEvent.press(await screen.findByRole('link', { name: /crisp/ }));

  expect(openURL).toHaveBeenCalledWith('https://example.com/lot/1');
});

test('does not link a listing with another scheme', async () => {
  renderNoteScreen(ReportScreen, {
    soldListings: [createListing({ url: 'tel:5550100' })],
  });
  await screen.findByText('2017 $20, crisp');

  expect(screen.queryByRole('link')).toBeNull();
});

test('removes the owner’s sale after a confirmation', async () => {
  const { services } = renderNoteScreen(
    ReportScreen,
    { soldListings: [createListing({ isOwn: true })] },
    server =>
      server.onDelete('/notes/note-1/sales/sale-1').reply(200, createNote()),
  );
  await pressButton('Remove 2017 $20, crisp');

  await pressButton('Remove sale');

  expect(await screen.findByText('Sale removed')).toBeOnTheScreen();
  expect(services.server.history.delete).toHaveLength(1);
});
