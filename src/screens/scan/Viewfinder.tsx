import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { CameraCapabilities, CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { ANIMATION_DURATION_MS } from '../../theme';
import { clamp, type Point, type Rect, type Size } from '../../utils/geometry';
import type { Side } from '../../utils/sides';
import { CameraButton } from './CameraButton';
import { CameraGestures } from './CameraGestures';
import { CaptureControls } from './CaptureControls';
import { GuideFrame } from './GuideFrame';
import { layOutGuideFrame, type Framing } from './guideFrameGeometry';
import { ScanTopBar } from './ScanTopBar';
import { useFrameRotation } from './useFrameRotation';
import { useIsAppInForeground } from './useIsAppInForeground';

/** Digital zoom beyond this adds no detail that the analysis can read. */
const MAX_ZOOM = 4;
const CLOSE_UP_ZOOM = 2;

interface Props {
  side: Side;
  /** Stops the camera and hides the controls. Torch, zoom and rotation are kept. */
  isCovered: boolean;
  /** Stops the camera only. */
  isPaused: boolean;
  isBusy: boolean;
  topBarProps: ComponentProps<typeof ScanTopBar>;
  onCapture: (camera: CameraHandle, framing: Framing) => void;
  onPickPhotos: () => void;
  onError: (error: Error) => void;
}

/** The live preview with the guide frame and the camera's controls. */
export function Viewfinder({
  side,
  isCovered,
  isPaused,
  isBusy,
  topBarProps,
  onCapture,
  onPickPhotos,
  onError,
}: Props) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const { rotation, setDeviceRotation, toggleRotation } = useFrameRotation();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null,
  );
  const [isRunning, setIsRunning] = useState(false);
  const [previewSize, setPreviewSize] = useState<Size | null>(null);
  const [area, setArea] = useState<Rect | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const shutterOpacity = useSharedValue(0);
  const shutterStyle = useAnimatedStyle(() => ({
    opacity: shutterOpacity.value,
  }));

  const frame = area && layOutGuideFrame(area, rotation);
  const maxZoom = Math.min(capabilities?.maxZoom ?? 1, MAX_ZOOM);
  const zoomLabel = t('scan.zoomFactor', { factor: Number(zoom.toFixed(1)) });

  const handleStarted = useCallback((startedWith: CameraCapabilities) => {
    setCapabilities(startedWith);
    setIsRunning(true);
  }, []);
  const handleStopped = useCallback(() => setIsRunning(false), []);

  function capturePhoto() {
    if (cameraRef.current && frame && previewSize) {
      haptics.trigger('impact');
      shutterOpacity.value = 1;
      shutterOpacity.value = withTiming(0, { duration: ANIMATION_DURATION_MS });
      onCapture(cameraRef.current, { frame, previewSize, rotation });
    }
  }

  function focusAt({ x, y }: Point) {
    // The request is rejected when another tap supersedes it; autofocus continues either way.
    cameraRef.current
      ?.focusAt({ x: x + (area?.x ?? 0), y: y + (area?.y ?? 0) })
      .catch(() => {});
  }

  const torchButton = capabilities?.hasTorch && (
    <CameraButton
      accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      rotation={rotation}
      isHighlighted={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    >
      <Icon
        name={isTorchOn ? 'flash-on' : 'flash-off'}
        size={22}
        color={isTorchOn ? 'on-gold' : 'on-brand'}
      />
    </CameraButton>
  );

  return (
    <View
      testID="viewfinder"
      className="absolute inset-0"
      onLayout={event => setPreviewSize(event.nativeEvent.layout)}
    >
      <camera.Preview
        ref={cameraRef}
        isActive={isFocused && isAppInForeground && !isCovered && !isPaused}
        isTorchOn={isTorchOn}
        zoom={zoom}
        onStarted={handleStarted}
        onStopped={handleStopped}
        onRotationChange={setDeviceRotation}
        onError={onError}
      />
      <Animated.View style={[styles.shutter, shutterStyle]}>
        <View className="flex-1 bg-backdrop" />
      </Animated.View>
      {!isCovered && (
        <>
          {frame && (
            <GuideFrame
              frame={frame}
              rotation={rotation}
              instruction={t(`scan.sides.${side}.instruction`)}
              tip={t(rotation === 0 ? 'scan.uprightTip' : 'scan.sidewaysTip')}
            />
          )}
          <ScanTopBar
            {...topBarProps}
            rotation={rotation}
            trailing={torchButton}
          />
          <View
            testID="frame-area"
            className="flex-1"
            onLayout={event => setArea(event.nativeEvent.layout)}
          >
            <CameraGestures
              canFocus={capabilities?.canFocus ?? false}
              onFocus={focusAt}
              onPinch={scaleChange =>
                setZoom(current => clamp(current * scaleChange, 1, maxZoom))
              }
            />
            {maxZoom >= CLOSE_UP_ZOOM && (
              <View className="absolute bottom-1 right-4">
                <CameraButton
                  accessibilityLabel={t('scan.zoom', { zoom: zoomLabel })}
                  rotation={rotation}
                  onPress={() => setZoom(zoom === 1 ? CLOSE_UP_ZOOM : 1)}
                >
                  <Text
                    variant="label"
                    color={zoom === 1 ? 'on-brand' : 'gold'}
                    maxFontSizeMultiplier={1.2}
                    isNumeric
                  >
                    {zoomLabel}
                  </Text>
                </CameraButton>
              </View>
            )}
          </View>
          <CaptureControls
            side={side}
            rotation={rotation}
            isCameraReady={isRunning && frame !== null}
            isBusy={isBusy}
            onPickPhotos={onPickPhotos}
            onCapture={capturePhoto}
            onRotate={toggleRotation}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shutter: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
