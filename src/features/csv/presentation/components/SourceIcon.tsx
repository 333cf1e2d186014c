import type {ComponentProps, ReactNode} from 'react';

import {EmojiCircle} from '@/components/ui';

import type {CsvSource} from '../../domain/ledgerCsv';

const APPEARANCES: Record<CsvSource, ComponentProps<typeof EmojiCircle>> = {
  zaim: {name: 'purse', color: 'green'},
  moneyForward: {name: 'barChart', color: 'orange'},
  okatte: {name: 'ledger', color: 'teal'},
  spreadsheet: {name: 'pencil', color: 'indigo'},
};

interface SourceIconProps {
  source: CsvSource;
}

export function SourceIcon({source}: SourceIconProps): ReactNode {
  return <EmojiCircle {...APPEARANCES[source]} />;
}
