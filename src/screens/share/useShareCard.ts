import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { USER_CACHE_DIRECTORY, type FilePath } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { encodeCard } from './drawCard';

export const CARD_PATH: FilePath = `${USER_CACHE_DIRECTORY}/share/rosette-card.png`;

/** Shares a card through the system sheet, and removes its file when the caller unmounts. */
export function useShareCard(title: string) {
  const { files, shareSheet, crashReports } = useServices();

  // On Android the receiving app reads the file after the sheet has closed.
  useEffect(
    () => () => {
      files.remove(CARD_PATH).catch(crashReports.reportError);
    },
    [files, crashReports],
  );

  return useAsyncAction(async (picture: SkPicture) => {
    await files.writeBase64(CARD_PATH, encodeCard(picture));
    await shareSheet.shareFile({
      path: CARD_PATH,
      mimeType: 'image/png',
      title,
    });
  });
}
