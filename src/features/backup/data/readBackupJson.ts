import Encoding from 'encoding-japanese';

import type {FileSystem} from '@/services/fileSystem';

import type {Backup} from '../domain/backup';
import {BackupError} from '../domain/backupError';
import {parseBackup} from '../domain/parseBackup';

const REPLACEMENT_CHARACTER = '\uFFFD';

export async function readBackupJson(
  fileSystem: FileSystem,
  jsonPath: string,
): Promise<Backup> {
  const text = await fileSystem.readText(jsonPath).catch(() => {
    // iOS rejects a file that it cannot decode as text.
    throw new BackupError('notBackup');
  });
  const backup = parseBackup(text);
  // A note may contain the character itself, so only the bytes prove a wrong encoding.
  if (text.includes(REPLACEMENT_CHARACTER)) {
    const bytes = await fileSystem.readBytes(jsonPath);
    if (!Encoding.detect(bytes, 'UTF8')) throw new BackupError('notUtf8');
  }
  return backup;
}
