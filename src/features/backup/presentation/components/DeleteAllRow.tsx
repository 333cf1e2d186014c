import type {ReactNode} from 'react';

export function DeleteAllRow(): ReactNode {
  return null;
}
