import type {ReactNode} from 'react';

export function ShoppingScreen(): ReactNode {
  return null;
}
