import {useEffect, useRef, useState} from 'react';

import {useServices} from '@/providers/ServicesContext';
import type {CameraHandle} from '@/services/camera';

import {storeReceiptImage} from '../../data/receiptImages';

type PhotoFailure = 'captureFailed' | 'photoAccessDenied' | 'imageUnreadable';

interface ReceiptPhoto {
  isBusy: boolean;
  /** Why the last attempt gave no image. A cancelled picker is not a failure. */
  failure: PhotoFailure | null;
  takePhoto(camera: CameraHandle): Promise<void>;
  pickPhoto(): Promise<void>;
}

/** Takes or picks a photo, stores it, and passes its file name to `onStored` if still mounted. */
export function useReceiptPhoto(
  onStored: (imageFileName: string) => unknown,
): ReceiptPhoto {
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function storeImage(temporaryPath: string): Promise<void> {
    const fileName = await storeReceiptImage(services, temporaryPath).catch(
      () => null,
    );
    if (fileName === null) setFailure('imageUnreadable');
    else if (isMountedRef.current) await onStored(fileName);
  }

  async function takePhoto(camera: CameraHandle): Promise<void> {
    const path = await camera.capturePhoto().catch(() => null);
    if (path === null) setFailure('captureFailed');
    else await storeImage(path);
  }

  async function pickPhoto(): Promise<void> {
    const result = await services.imagePicker.pickImage().catch(() => null);
    if (result === null) setFailure('imageUnreadable');
    else if (result.status === 'denied') setFailure('photoAccessDenied');
    else if (result.status === 'picked') await storeImage(result.path);
  }

  function runAttempt(attempt: () => Promise<void>): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    return attempt().finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    failure,
    takePhoto: camera => runAttempt(() => takePhoto(camera)),
    pickPhoto: () => runAttempt(pickPhoto),
  };
}
