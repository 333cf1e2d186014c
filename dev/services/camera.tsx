import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '@/services/camera';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {drawSampleReceipt, writeSampleReceipt} from '../sampleReceipt';
import {showSystemDialog} from './systemDialog';
import {loadTextReader} from './textReader';

const PERMISSION_KEY = 'preview.cameraPermission';

/** A camera that always points at the sample receipt. */
export function createCamera(fileSystem: FakeFileSystem): Camera {
  function capturePhoto(): Promise<string> {
    return writeSampleReceipt(fileSystem);
  }

  function CameraView({ref, isTorchOn, onReady}: CameraViewProps): ReactNode {
    const [uri] = useState(() => drawSampleReceipt().toDataURL());
    const reportReady = useEffectEvent(() => onReady({hasTorch: true}));

    useImperativeHandle(ref, () => ({capturePhoto}), []);
    useEffect(() => {
      void loadTextReader();
      reportReady();
    }, []);

    return (
      <View aria-hidden style={styles.background}>
        <Image
          source={{uri}}
          resizeMode="contain"
          style={[styles.receipt, !isTorchOn && styles.dimmed]}
        />
      </View>
    );
  }

  return {getPermission, requestPermission, View: CameraView};
}

/** Asks even when the permission is already granted or denied. */
export async function promptForCameraPermission(): Promise<void> {
  const isGranted = await showSystemDialog({
    message: 'Allow Okatte to use the camera?',
    confirmLabel: 'Allow',
    cancelLabel: 'Deny',
  });
  localStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
}

async function getPermission(): Promise<CameraPermission> {
  const value = localStorage.getItem(PERMISSION_KEY);
  return value === 'granted' || value === 'denied' ? value : 'undetermined';
}

async function requestPermission(): Promise<CameraPermission> {
  const permission = await getPermission();
  if (permission === 'undetermined') await promptForCameraPermission();
  return getPermission();
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#292524',
  },
  receipt: {width: '64%', height: '64%', transform: [{rotate: '-2deg'}]},
  dimmed: {opacity: 0.85},
});
