import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { decodePng, loadCardAssets } from '../../../jest/cardAssets';
import { pressButton } from '../../../jest/render';
import { renderNoteScreen } from '../../../jest/reports';
import { ShareCardScreen } from './ShareCardScreen';
import { useCardAssets } from './useCardAssets';
import { CARD_PATH } from './useShareCard';

jest.mock('./useCardAssets');

const assets = loadCardAssets();

// CanvasKit rejects a gradient's color array, because Jest's Array is from another realm.
jest
  .spyOn(Skia.Shader, 'MakeLinearGradient')
  .mockImplementation((_start, _end, [color]) => Skia.Shader.MakeColor(color));

beforeEach(() => {
  jest.mocked(useCardAssets).mockReturnValue({ assets, hasFailed: false });
});

async function shareCard() {
  const rendered = renderNoteScreen(ShareCardScreen);
  await pressButton('Share');
  await waitFor(() =>
    expect(rendered.services.shareSheet.shareFile).toHaveBeenCalled(),
  );
  return rendered;
}

test('opens with the serial masked', async () => {
  renderNoteScreen(ShareCardScreen);

  expect(await screen.findByLabelText(/Serial •{9}8A/)).toBeOnTheScreen();
});

test('reveals the serial when Show serial is on', async () => {
  renderNoteScreen(ShareCardScreen);

  fireEvent(await screen.findByLabelText('Show serial'), 'valueChange', true);

  expect(screen.getByLabelText(/Serial NB12345678A/)).toBeOnTheScreen();
});

test('says why a whole photo is blurred', async () => {
  renderNoteScreen(ShareCardScreen);

  expect(await screen.findByText(/whole photo is blurred/)).toBeOnTheScreen();
});

test('shares a PNG of 1080 × 1350 px', async () => {
  const { services } = await shareCard();

  const image = decodePng(await services.files.readBase64(CARD_PATH));

  expect([image.width(), image.height()]).toEqual([1080, 1350]);
});

test('removes the shared file when the screen closes', async () => {
  const { services } = await shareCard();

  await pressButton('Back');

  await waitFor(async () =>
    expect(await services.files.exists(CARD_PATH)).toBe(false),
  );
});

test('says so when sharing fails', async () => {
  const { services } = renderNoteScreen(ShareCardScreen);
  services.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
});

test('disables Share when the photo did not load', async () => {
  jest.mocked(useCardAssets).mockReturnValue({ assets: null, hasFailed: true });
  renderNoteScreen(ShareCardScreen);

  await screen.findByText('The photo didn’t load');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
