import {useEffect, useState} from 'react';

import {useServices} from '@/providers/ServicesContext';
import {useForegroundEffect} from '@/providers/useForegroundEffect';
import type {CameraPermission} from '@/services/camera';

interface CameraPermissionState {
  /** Null until the first check resolves. */
  permission: CameraPermission | null;
  requestPermission(): Promise<void>;
}

/** Checks again on foreground, because the user can change the permission in system settings. */
export function useCameraPermission(): CameraPermissionState {
  const {camera} = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera.getPermission().then(setPermission);
  }, [camera]);
  useForegroundEffect(() => camera.getPermission().then(setPermission));

  return {
    permission,
    requestPermission: () => camera.requestPermission().then(setPermission),
  };
}
