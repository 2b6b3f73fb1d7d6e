import { useFonts, useImage } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';

import displayFont from '../../assets/fonts/Fraunces-SemiBold.ttf';
import monoFont from '../../assets/fonts/IBMPlexMono-SemiBold.ttf';
import mediumFont from '../../assets/fonts/Inter-Medium.ttf';
import regularFont from '../../assets/fonts/Inter-Regular.ttf';
import semiboldFont from '../../assets/fonts/Inter-SemiBold.ttf';
import { useCachedImage } from '../../hooks/useCachedImage';
import { fonts } from '../../theme';
import type { CardAssets } from './drawCard';

const FONT_SOURCES = {
  [fonts.display]: [displayFont],
  [fonts.mono]: [monoFont],
  [fonts.regular]: [regularFont],
  [fonts.medium]: [mediumFont],
  [fonts.semibold]: [semiboldFont],
};

/**
 * `assets` is null until the fonts and the photo have loaded. Remount the caller
 * when `imageKey` changes, since useImage keeps the previous photo meanwhile.
 */
export function useCardAssets(imageKey: string) {
  const fontProvider = useFonts(FONT_SOURCES);
  const file = useCachedImage(imageKey);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const photo = useImage(file.status === 'loaded' ? file.uri : null, () =>
    setIsUndecodable(true),
  );
  const assets = useMemo<CardAssets | null>(
    () => (photo && fontProvider ? { photo, fontProvider } : null),
    [photo, fontProvider],
  );
  return { assets, hasFailed: file.status === 'failed' || isUndecodable };
}
