import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type {DocumentPicker, PickedFile} from '../documentPicker';
import {moveToTemporaryDirectory} from './fileSystem';
import {getBaseName, getParentDirectory, toFilePath, toFileUri} from './paths';

/** A document provider's own name may be missing or contain a slash. */
const LOCAL_FILE_NAME = 'document';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function copyDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // Each keepLocalCopy call creates a directory with a unique name.
  const directory = await moveToTemporaryDirectory(
    getParentDirectory(toFilePath(copy.localUri)),
  );
  return {
    name: name ?? LOCAL_FILE_NAME,
    path: `${directory}/${LOCAL_FILE_NAME}`,
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles(options: {allowMultiple: boolean}): Promise<PickedFile[]> {
    try {
      const documents = await pick({
        allowMultiSelection: options.allowMultiple,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isCancellation(error)) return [];
      throw error;
    }
  },

  async saveFile(
    path: string,
    mimeType: string,
  ): Promise<'saved' | 'cancelled'> {
    try {
      const [result] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: getBaseName(path),
        mimeType,
        copy: true,
      });
      if (result.error) {
        throw new Error(`saveDocuments failed for ${path}: ${result.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
