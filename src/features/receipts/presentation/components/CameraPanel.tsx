import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {useServices} from '@/providers/ServicesContext';
import {useForegroundEffect} from '@/providers/useForegroundEffect';
import type {CameraHandle} from '@/services/camera';

import {useCameraPermission} from '../hooks/useCameraPermission';
import {useIsAppVisible} from '../hooks/useIsAppVisible';
import {CameraPrompt, type PhotoPurpose} from './CameraPrompt';
import {Viewfinder} from './Viewfinder';

interface CameraPanelProps {
  purpose: PhotoPurpose;
  isBusy: boolean;
  onCapture(camera: CameraHandle): Promise<void>;
}

/** The viewfinder, or the reason that there is none. The camera is mounted only while visible. */
export function CameraPanel({
  purpose,
  ...viewfinderProps
}: CameraPanelProps): ReactNode {
  const {device} = useServices();
  const {permission, requestPermission} = useCameraPermission();
  const isAppVisible = useIsAppVisible();
  const [isUnavailable, setIsUnavailable] = useState(false);

  // Another app may have released the camera.
  useForegroundEffect(() => setIsUnavailable(false));

  if (permission === 'undetermined') {
    return (
      <CameraPrompt
        purpose={purpose}
        reason="undetermined"
        onAction={requestPermission}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <CameraPrompt
        purpose={purpose}
        reason="denied"
        onAction={() => device.openSettings()}
      />
    );
  }
  if (isUnavailable) {
    return (
      <CameraPrompt
        purpose={purpose}
        reason="unavailable"
        onAction={() => setIsUnavailable(false)}
      />
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-summary bg-surface-inverse">
      {permission === 'granted' && isAppVisible && (
        <Viewfinder
          onUnavailable={() => setIsUnavailable(true)}
          {...viewfinderProps}
        />
      )}
    </View>
  );
}
