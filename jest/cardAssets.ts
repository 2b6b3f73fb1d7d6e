import { Skia, type SkImage } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CardAssets } from '../src/screens/share/drawCard';
import { fonts } from '../src/theme';

function readData(path: string) {
  return Skia.Data.fromBytes(readFileSync(join(__dirname, '..', path)));
}

export function decodePng(base64: string): SkImage {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
}

/** Loads the app's fonts and a sample note from disk, since Skia's hooks are mocked in Jest. */
export function loadCardAssets(): CardAssets {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const family of Object.values(fonts)) {
    const data = readData(`src/assets/fonts/${family}.ttf`);
    fontProvider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(data)!,
      family,
    );
  }
  const photoData = readData('dev/sampleNotes/star-dollar-front.jpg');
  return { fontProvider, photo: Skia.Image.MakeImageFromEncoded(photoData)! };
}
