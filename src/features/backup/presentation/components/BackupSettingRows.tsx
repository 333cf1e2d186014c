import type {ReactNode} from 'react';

export function BackupSettingRows(): ReactNode {
  return null;
}
