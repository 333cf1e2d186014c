import type {ReactNode} from 'react';

import {Text} from '@/components/ui';

import {getCategoryKind, type Entry} from '../../domain/entry';
import {formatEntryAmount} from '../../domain/entryLabels';

export function EntryAmount({
  kind,
  amount,
}: Pick<Entry, 'kind' | 'amount'>): ReactNode {
  return (
    <Text
      variant="bodyStrong"
      color={getCategoryKind(kind) === 'income' ? 'income' : 'text'}>
      {formatEntryAmount({kind, amount})}
    </Text>
  );
}
