import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '../camera';
import {moveToTemporaryDirectory} from './fileSystem';
import {lifecycle} from './lifecycle';

/** The library's `useCameraDevice` returns undefined both while loading and without a camera. */
function useBackCameraDevice(
  onUnavailable: () => void,
): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    let isMounted = true;

    async function loadDevice(): Promise<void> {
      const backDevice = await getDefaultCameraDevice('back').catch(
        () => undefined,
      );
      if (!isMounted) return;
      if (backDevice === undefined) reportUnavailable();
      else setDevice(backDevice);
    }

    void loadDevice();
    return (): void => {
      isMounted = false;
    };
  }, []);

  return device;
}

export function CameraView({
  ref,
  isTorchOn,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const device = useBackCameraDevice(onUnavailable);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const lifecycleState = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.getState,
  );

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<string> {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return moveToTemporaryDirectory(filePath);
    },
  }));

  // Android rejects a torch change while the camera is stopped, without a torch, and when a newer
  // change supersedes it. The `torchMode` prop would send those to `onError` as camera failures.
  useEffect(() => {
    if (!isRunning) return;
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(() => undefined);
  }, [isRunning, isTorchOn]);

  if (device === undefined) return null;

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      orientationSource="interface"
      // On Android the library would keep the camera open in the background.
      isActive={lifecycleState !== 'background'}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onStarted={() => {
        setIsRunning(true);
        onReady({hasTorch: device.hasTorch});
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
