import type {ReactNode} from 'react';

export function FridgeScreen(): ReactNode {
  return null;
}
