import { screen } from '@testing-library/react-native';

import { createInsights } from '../../../dev/fixtures/album';
import { createNote, createNoteValue } from '../../../dev/fixtures/notes';
import { pressButton, renderScreen } from '../../../jest/render';
import { createTestServices } from '../../../jest/services';
import type { Insights } from '../../types';
import { InsightsScreen } from './InsightsScreen';

const INSIGHTS = createInsights([
  createNote({ value: createNoteValue(30, 30) }),
  createNote({
    id: 'note-2',
    category: 'world',
    country: 'Japan',
    year: 1984,
    value: createNoteValue(10, 10),
  }),
]);

function renderInsights(insights: Insights) {
  const services = createTestServices();
  services.server.onGet('/album/insights').reply(200, insights);
  return renderScreen(InsightsScreen, { services });
}

test('an empty album invites a scan', async () => {
  renderInsights(createInsights([]));

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

test('shows each category’s share of the value, largest first', async () => {
  renderInsights(INSIGHTS);

  const shares = await screen.findAllByText(/%$/);

  expect(shares.map(share => share.props.children)).toEqual(['75%', '25%']);
});

test('leaves out the value chart when no note has a value', async () => {
  renderInsights(createInsights([createNote({ value: null })]));

  await screen.findByText('Notes by country');

  expect(screen.queryByText('Value by category')).toBeNull();
});

test.each([
  ['1980s, 1 note', { decade: 1980 }],
  ['Japan, 1 note', { country: 'Japan' }],
])('the bar "%s" opens its notes', async (name, expectedParams) => {
  const { onNavigate } = renderInsights(INSIGHTS);

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith('NoteList', expectedParams);
});

test('shows a loss against the price paid', async () => {
  renderInsights({
    ...INSIGHTS,
    purchases: { noteCount: 1, paidUsd: 50, estimatedUsd: 30 },
  });

  expect(await screen.findByText('−$20')).toBeOnTheScreen();
});
