import type {ReactNode} from 'react';

export function LedgerScreen(_props: {notice: ReactNode}): ReactNode {
  return null;
}
