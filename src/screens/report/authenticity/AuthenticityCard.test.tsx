import { screen, waitFor } from '@testing-library/react-native';

import { createNoteSide } from '../../../../dev/fixtures/notes';
import { pressButton } from '../../../../jest/render';
import {
  createAuthenticity,
  createChecklistItem,
  renderNoteScreen,
} from '../../../../jest/reports';
import type { Schemas } from '../../../types';
import { ReportScreen } from '../ReportScreen';

function withChecklist(item: Partial<Schemas['ChecklistItem']> = {}) {
  return {
    authenticity: createAuthenticity({
      checklist: [createChecklistItem(item)],
    }),
  };
}

function createRectifiedSide(side: 'front' | 'back') {
  const { original } = createNoteSide(`original-${side}`);
  return { ...createNoteSide(side, side), original };
}

test('shows the score on the gauge', async () => {
  renderNoteScreen(ReportScreen);

  expect(
    await screen.findByLabelText('Authenticity score'),
  ).toHaveAccessibilityValue({ now: 62 });
});

test('shows no gauge for a note without a score', async () => {
  renderNoteScreen(ReportScreen, {
    authenticity: createAuthenticity({ score: null, verdict: 'inconclusive' }),
  });
  await screen.findByText(/needs to know the exact design/);

  expect(screen.queryByLabelText('Authenticity score')).toBeNull();
});

test('shows a failed check to a free user', async () => {
  const photoChecks = [
    {
      id: 'serial',
      outcome: 'failed',
      summary: 'The serials differ.',
    } as const,
  ];
  renderNoteScreen(ReportScreen, {
    lockedSections: ['securityChecks'],
    authenticity: createAuthenticity({ photoChecks }),
  });

  expect(
    await screen.findByLabelText('Failed: The serials differ.'),
  ).toBeOnTheScreen();
});

test('says what to do about a suspicious note', async () => {
  renderNoteScreen(ReportScreen, {
    authenticity: createAuthenticity({ score: 35, verdict: 'suspicious' }),
  });

  expect(await screen.findByText(/Don’t spend or sell/)).toBeOnTheScreen();
});

test('saves an answer', async () => {
  const { listRequestBodies } = renderNoteScreen(ReportScreen, withChecklist());

  await pressButton('Not there: Watermark');

  expect(listRequestBodies('patch')).toEqual([
    { checklistAnswers: { watermark: false } },
  ]);
});

test('clears an answer that is pressed again', async () => {
  const { listRequestBodies } = renderNoteScreen(
    ReportScreen,
    withChecklist({ isSeen: true }),
  );

  await pressButton('I see it: Watermark');

  expect(listRequestBodies('patch')).toEqual([
    { checklistAnswers: { watermark: null } },
  ]);
});

test('shows an answer before the server responds', async () => {
  renderNoteScreen(ReportScreen, withChecklist(), server =>
    server.onPatch().reply(() => new Promise(() => {})),
  );

  await pressButton('I see it: Watermark');

  expect(
    screen.getByRole('button', { name: 'I see it: Watermark' }),
  ).toBeSelected();
});

test('takes back an answer that could not be saved', async () => {
  renderNoteScreen(ReportScreen, withChecklist(), server =>
    server.onPatch().networkError(),
  );

  await pressButton('I see it: Watermark');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'I see it: Watermark' }),
    ).not.toBeSelected(),
  );
});

test('pins a feature on its own side', async () => {
  renderNoteScreen(ReportScreen, {
    ...withChecklist({ side: 'back' }),
    sides: [createRectifiedSide('front'), createRectifiedSide('back')],
  });

  expect(await screen.findByTestId('pins-back')).toBeOnTheScreen();
  expect(screen.queryByTestId('pins-front')).toBeNull();
});

test('puts no pin on a photo that is not cropped to the note', async () => {
  renderNoteScreen(ReportScreen, withChecklist());
  await screen.findByText('Check by hand');

  expect(screen.queryByTestId('pins-front')).toBeNull();
});

const MIXED_CHECKS: Schemas['PhotoCheck'][] = [
  { id: 'wording', outcome: 'failed', summary: 'It says COPY.' },
  { id: 'colors', outcome: 'passed', summary: 'The colors match.' },
  { id: 'sides', outcome: 'not_checked', summary: 'No back.' },
];

test('counts only the checks that could be made', async () => {
  renderNoteScreen(ReportScreen, {
    authenticity: createAuthenticity({ photoChecks: MIXED_CHECKS }),
  });

  expect(await screen.findByText('1 of 2 passed')).toBeOnTheScreen();
});

test('lists no passed check for a replica', async () => {
  renderNoteScreen(ReportScreen, {
    authenticity: createAuthenticity({
      verdict: 'replica',
      photoChecks: MIXED_CHECKS,
    }),
  });
  await screen.findByText('It says COPY.');

  expect(screen.queryByText('The colors match.')).toBeNull();
});
