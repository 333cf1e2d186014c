import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ControlledTextField, SheetActions} from '@/components/form';
import {Sheet, Text} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {formatYen} from '@/utils/money';

import {
  useBusinessShareForm,
  type BusinessShareFormOptions,
} from '../../hooks/useBusinessShareForm';
import {FigureTiles} from '../FigureTiles';

export function BusinessShareSheet({
  year,
  share,
  onClose,
}: BusinessShareFormOptions): ReactNode {
  const {t} = useTranslation();
  const form = useBusinessShareForm({year, share, onClose});

  return (
    <Sheet
      title={getCategoryName(share.category, t)}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}>
      <ControlledTextField
        control={form.control}
        name="percentage"
        label={t('businessShares.percentage')}
        hint={t('businessShares.appliesTo', {year})}
        inputMode="numeric"
        selectTextOnFocus
        trailing={<Text color="muted">%</Text>}
      />
      <FigureTiles
        figures={[
          {
            label: t('businessShares.livingSpending'),
            value: formatYen(share.livingSpending),
          },
          {
            label: t('businessShares.shareAmount'),
            value: formatYen(form.shareAmount),
            color: 'business',
          },
        ]}
      />
      <SheetActions
        deleteLabel={t('businessShares.remove')}
        onSave={form.submitForm}
        onDelete={share.percentage === null ? undefined : form.removeShare}
      />
    </Sheet>
  );
}
