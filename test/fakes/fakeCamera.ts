import {useEffect, useEffectEvent, useImperativeHandle} from 'react';

import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '@/services/camera';

import {EMPTY_JPEG_BYTES} from './emptyJpeg';
import type {FakeFileSystem} from './fakeFileSystem';

export interface FakeCamera extends Camera {
  permission: CameraPermission;
  /** The user's answer to the system dialog, which shows while `permission` is undetermined. */
  permissionResponse: CameraPermission;
  isAvailable: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  /** While set, `capturePhoto` rejects with it. */
  captureError: Error | null;
}

export function createFakeCamera(fileSystem: FakeFileSystem): FakeCamera {
  async function capturePhoto(): Promise<string> {
    if (camera.captureError) throw camera.captureError;
    return fileSystem.writeTemporaryFile('captured.jpg', EMPTY_JPEG_BYTES);
  }

  function FakeCameraView({
    ref,
    isTorchOn,
    onReady,
    onUnavailable,
  }: CameraViewProps): null {
    const reportAvailability = useEffectEvent(() => {
      if (camera.isAvailable) onReady({hasTorch: camera.hasTorch});
      else onUnavailable();
    });

    useImperativeHandle(ref, () => ({capturePhoto}), []);
    useEffect(() => reportAvailability(), []);
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
    }, [isTorchOn]);

    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    permissionResponse: 'granted',
    isAvailable: true,
    hasTorch: true,
    isTorchOn: false,
    captureError: null,
    View: FakeCameraView,

    async getPermission(): Promise<CameraPermission> {
      return camera.permission;
    },

    async requestPermission(): Promise<CameraPermission> {
      if (camera.permission === 'undetermined') {
        camera.permission = camera.permissionResponse;
      }
      return camera.permission;
    },
  };
  return camera;
}
