import {launchImageLibrary} from 'react-native-image-picker';

import type {ImagePicker, ImagePickResult} from '../imagePicker';
import {moveToTemporaryDirectory} from './fileSystem';
import {toFilePath} from './paths';

export const imagePicker: ImagePicker = {
  async pickImage(): Promise<ImagePickResult> {
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary({mediaType: 'photo', selectionLimit: 1});
    if (didCancel) return {status: 'cancelled'};
    if (errorCode === 'permission') return {status: 'denied'};

    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `launchImageLibrary returned no image: errorCode ${errorCode}, errorMessage ${errorMessage}`,
      );
    }
    return {
      status: 'picked',
      path: await moveToTemporaryDirectory(toFilePath(uri)),
    };
  },
};
