import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { getPhotoPath, type ScanPhoto } from '../../services/scans/scanPhoto';
import { useServices } from '../../services/ServicesContext';

const WHOLE_PHOTO = { x: 0, y: 0, w: 1, h: 1 };

/** The aspect ratio of the part of `photo` that ScanPhotoView shows. */
export function getVisibleAspectRatio(photo: ScanPhoto): number {
  const { w, h } = photo.guideFrame ?? WHOLE_PHOTO;
  return (w * photo.width) / (h * photo.height);
}

/** Fills its parent with the guide frame's part of `photo`, or with a library photo as a whole. */
export function ScanPhotoView({ photo }: { photo: ScanPhoto }) {
  const { files, crashReports } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const path = getPhotoPath(photo);

  useEffect(() => {
    files.getUri(path).then(setUri, crashReports.reportError);
  }, [files, crashReports, path]);

  const { x, y, w, h } = photo.guideFrame ?? WHOLE_PHOTO;
  const cropStyle = {
    position: 'absolute',
    left: `${(-100 * x) / w}%`,
    top: `${(-100 * y) / h}%`,
    width: `${100 / w}%`,
    height: `${100 / h}%`,
  } as const;
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      {uri !== null && (
        <Image
          source={{ uri }}
          resizeMode={photo.guideFrame ? 'cover' : 'contain'}
          fadeDuration={0}
          style={cropStyle}
        />
      )}
    </View>
  );
}
