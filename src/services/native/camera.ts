import {type PermissionStatus, VisionCamera} from 'react-native-vision-camera';

import type {Camera, CameraPermission} from '../camera';
import {CameraView} from './CameraView';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const camera: Camera = {
  async getPermission(): Promise<CameraPermission> {
    return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
  },

  /** After a first refusal Android can ask again, so the result is then `undetermined`. */
  async requestPermission(): Promise<CameraPermission> {
    await VisionCamera.requestCameraPermission();
    return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
  },

  View: CameraView,
};
