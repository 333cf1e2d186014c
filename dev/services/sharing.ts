import type {FileSystem} from '@/services/fileSystem';
import type {ShareResult, Sharing} from '@/services/sharing';

import {downloadFile} from './fileTransfer';
import {showSystemDialog} from './systemDialog';

export function createSharing(fileSystem: FileSystem): Sharing {
  return {
    async shareFile(path: string): Promise<ShareResult> {
      downloadFile(fileSystem, path);
      // As on Android, the browser does not report what became of the file.
      return 'unknown';
    },

    async shareText(text: string): Promise<ShareResult> {
      const isShared = await showSystemDialog({
        message: text,
        confirmLabel: 'Share',
        cancelLabel: 'Cancel',
      });
      return isShared ? 'shared' : 'cancelled';
    },
  };
}
