import type {FileSystem} from '@/services/fileSystem';
import type {ShareResult, Sharing} from '@/services/sharing';

import {readNamedFile, type NamedFile} from './namedFile';

export interface FakeSharing extends Sharing {
  /** A `cancelled` share is not recorded. */
  result: ShareResult;
  sharedFiles: NamedFile[];
  sharedTexts: string[];
}

export function createFakeSharing(fileSystem: FileSystem): FakeSharing {
  const sharing: FakeSharing = {
    result: 'shared',
    sharedFiles: [],
    sharedTexts: [],

    async shareFile(path: string): Promise<ShareResult> {
      if (!path.startsWith(`${fileSystem.temporaryDirectory}/`)) {
        throw new Error(
          `path must be in ${fileSystem.temporaryDirectory}, received ${path}`,
        );
      }
      const file = await readNamedFile(fileSystem, path);
      if (sharing.result !== 'cancelled') sharing.sharedFiles.push(file);
      return sharing.result;
    },

    async shareText(text: string): Promise<ShareResult> {
      if (sharing.result !== 'cancelled') sharing.sharedTexts.push(text);
      return sharing.result;
    },
  };
  return sharing;
}
