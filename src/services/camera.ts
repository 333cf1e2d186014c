import type {ComponentType, Ref} from 'react';

/** `undetermined` means that the system dialog can still be shown. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves to the path of a JPEG in the temporary directory. Call it only after `onReady`. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(capabilities: {hasTorch: boolean}): void;
  /** The device has no camera, or the camera failed to start. */
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent and runs while it is mounted. */
  View: ComponentType<CameraViewProps>;
}
