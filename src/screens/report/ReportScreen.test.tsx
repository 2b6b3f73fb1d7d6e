import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAccount, createUsage } from '../../../dev/fixtures/account';
import { createNoteSide, createScan } from '../../../dev/fixtures/notes';
import { pressButton } from '../../../jest/render';
import {
  createAuthenticity,
  createCatalogType,
  renderNoteScreen,
} from '../../../jest/reports';
import { api } from '../../store/api';
import { ReportScreen } from './ReportScreen';

test('names the note and says that it can be spent', async () => {
  renderNoteScreen(ReportScreen);

  expect(
    await screen.findByRole('heading', { name: '20 Dollars' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Can still be spent')).toBeOnTheScreen();
});

test('never says that a replica can be spent', async () => {
  renderNoteScreen(ReportScreen, {
    authenticity: createAuthenticity({ verdict: 'replica', score: 5 }),
  });

  expect(await screen.findByText(/Not real money/)).toBeOnTheScreen();
  expect(screen.queryByText('Can still be spent')).toBeNull();
});

test('qualifies the tender status of a likely match', async () => {
  renderNoteScreen(ReportScreen, { matchLevel: 'likely' });

  expect(
    await screen.findByText('Can still be spent, if the match is right'),
  ).toBeOnTheScreen();
});

test('explains the printer and the material', async () => {
  renderNoteScreen(ReportScreen);

  expect(await screen.findByText(/government’s printer/)).toBeOnTheScreen();
  expect(screen.getByText('75% cotton and 25% linen.')).toBeOnTheScreen();
});

test('leaves out a fact that is not known', async () => {
  renderNoteScreen(ReportScreen, { printer: null, signatures: [] });
  await screen.findByText('Material');

  expect(screen.queryByText('Printer')).toBeNull();
  expect(screen.queryByText('Signatures')).toBeNull();
});

test('explains a security feature on tap', async () => {
  renderNoteScreen(ReportScreen);

  await pressButton('Watermark');

  expect(screen.getByText('A faint portrait in the paper.')).toBeOnTheScreen();
});

test('explains a trait on tap', async () => {
  renderNoteScreen(ReportScreen, { fancySerials: ['radar'] });

  await pressButton('Radar serial');

  expect(screen.getByText(/read the same both ways/)).toBeOnTheScreen();
});

test('copies the serial without spaces, with a toast and a haptic', async () => {
  const { services } = renderNoteScreen(ReportScreen);

  await pressButton(/Copy serial number/);

  expect(await screen.findByText('Serial number copied')).toBeOnTheScreen();
  expect(services.clipboard.setText).toHaveBeenCalledWith('NB12345678A');
  expect(services.haptics.trigger).toHaveBeenCalledWith('success');
});

test('highlights each copy of the serial on the photo', async () => {
  const box = { x: 0.1, y: 0.2, w: 0.2, h: 0.1 };
  renderNoteScreen(ReportScreen, {
    sides: [{ ...createNoteSide('front'), serialBoxes: [box, box] }],
  });

  expect(await screen.findAllByTestId('serial-highlight')).toHaveLength(2);
});

test('opens the camera for the missing back', async () => {
  const { onNavigate } = renderNoteScreen(ReportScreen);

  await pressButton('Add back');

  expect(onNavigate).toHaveBeenCalledWith('Scan', {
    noteId: 'note-1',
    missingSide: 'back',
  });
});

test.each([
  [false, 'Scan'],
  [true, 'Paywall'],
])(
  'at the daily limit, Add back with analysisUsesScan %s opens %s',
  async (analysisUsesScan, expectedRoute) => {
    const { onNavigate } = renderNoteScreen(
      ReportScreen,
      { analysisUsesScan },
      server =>
        server
          .onGet('/account')
          .reply(200, createAccount({ usage: createUsage(3) })),
    );

    await pressButton('Add back');

    expect(onNavigate.mock.lastCall[0]).toBe(expectedRoute);
  },
);

test('says what would improve a likely match', async () => {
  renderNoteScreen(ReportScreen, {
    matchLevel: 'likely',
    alternatives: [createCatalogType()],
  });

  expect(
    await screen.findByText(/probably your note.*photo of the back would help/),
  ).toBeOnTheScreen();
});

test('sends a partial match to the catalog', async () => {
  const { onNavigate } = renderNoteScreen(ReportScreen, {
    matchLevel: 'partial',
  });

  await pressButton('Find it in the catalog');

  expect(onNavigate).toHaveBeenCalledWith('CatalogSearch', {
    noteId: 'note-1',
  });
});

test('warns when the sides show different notes', async () => {
  renderNoteScreen(ReportScreen, { sidesAgree: false });

  expect(await screen.findByText(/show different notes/)).toBeOnTheScreen();
});

test('opens the other note with the same serial', async () => {
  const { onNavigate } = renderNoteScreen(ReportScreen, {
    duplicateNoteIds: ['note-2'],
  });

  await pressButton('View');

  expect(onNavigate).toHaveBeenCalledWith('Report', { noteId: 'note-2' });
});

test('opens the Paywall from the locked Pick number', async () => {
  const { onNavigate } = renderNoteScreen(ReportScreen, {
    lockedSections: ['pickNumber'],
  });

  await pressButton('Unlock Pick number');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('moves the note to another category', async () => {
  renderNoteScreen(ReportScreen);
  await pressButton(/Category: US Currency/);

  await userEvent.press(screen.getByRole('radio', { name: 'Commemorative' }));

  expect(
    await screen.findByRole('button', { name: /Category: Commemorative/ }),
  ).toBeOnTheScreen();
});

test('deletes the note after a confirmation and closes', async () => {
  const { notes, isClosed } = renderNoteScreen(ReportScreen);
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete note');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(notes).toEqual([]);
});

test.each([
  ['done', 'Report updated'],
  ['failed', /Your report is unchanged/],
] as const)(
  'announces a new analysis that ends as %s',
  async (status, message) => {
    const { notes, store } = renderNoteScreen(ReportScreen, {
      scan: createScan({ status: 'analyzing' }),
    });
    await screen.findByText('Analyzing your photos again…');
    notes[0] = { ...notes[0], scan: createScan({ status }) };

    await act(async () => store.dispatch(api.util.invalidateTags(['Note'])));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('says so when the note was deleted elsewhere', async () => {
  renderNoteScreen(ReportScreen, {}, server =>
    server.onGet('/notes/note-1').reply(404),
  );

  expect(await screen.findByText('This note is gone')).toBeOnTheScreen();
});

test('loads the report on Retry after an error', async () => {
  renderNoteScreen(ReportScreen, {}, server =>
    server.onGet('/notes/note-1').replyOnce(500),
  );

  await pressButton('Retry');

  expect(await screen.findByText('20 Dollars')).toBeOnTheScreen();
});
