import {
  createAuthenticity,
  createChecklistItem,
} from '../../../../jest/reports';
import { getVerdict } from './verdict';

test('a score from the photo alone is blue', () => {
  expect(
    getVerdict(createAuthenticity({ score: 70, verdict: 'consistent' })).color,
  ).toBe('primary');
});

test('an inconclusive score with a missing feature is a discrepancy', () => {
  const checklist = [createChecklistItem({ isSeen: false })];

  expect(
    getVerdict(createAuthenticity({ verdict: 'inconclusive', checklist })).name,
  ).toBe('discrepancy');
});

test.each([
  [null, 'partly_checked'],
  [true, 'checked_by_hand'],
])('a raised score whose last answer is %s is %s', (isSeen, expectedName) => {
  const checklist = [
    createChecklistItem({ isSeen: true }),
    createChecklistItem({ isSeen }),
  ];

  expect(
    getVerdict(createAuthenticity({ verdict: 'checked_by_hand', checklist }))
      .name,
  ).toBe(expectedName);
});
