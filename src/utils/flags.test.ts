import { getFlagCode } from './flags';

test('a present-day state keeps its flag', () => {
  expect(getFlagCode('Austria', 'AT')).toBe('AT');
});

test("a former state does not take its successor's flag", () => {
  expect(getFlagCode('Austria-Hungary', 'AT')).toBeNull();
});
