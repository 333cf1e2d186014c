import type {ReactNode} from 'react';

export function ReminderSettingRows(): ReactNode {
  return null;
}
