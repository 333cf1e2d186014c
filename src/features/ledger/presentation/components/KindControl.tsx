import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '@/components/ui';
import type {EntryKind} from '@/database/enums';

const SEGMENT_KINDS = ['expense', 'income', 'businessIncome'] as const;

interface KindControlProps {
  value: EntryKind;
  onChange(kind: EntryKind): void;
}

/** A refund shows as an expense, because a separate switch selects it. */
export function KindControl({value, onChange}: KindControlProps): ReactNode {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('fields.kind')}
      options={SEGMENT_KINDS.map(kind => ({
        value: kind,
        label: t(`entryKinds.${kind}`),
      }))}
      value={value === 'refund' ? 'expense' : value}
      onChange={onChange}
    />
  );
}
