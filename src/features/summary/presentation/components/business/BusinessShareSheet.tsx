import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledTextField} from '@/components/form';
import {Button, Sheet, Text} from '@/components/ui';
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
            text: formatYen(share.livingSpending),
          },
          {
            label: t('businessShares.shareAmount'),
            text: formatYen(form.shareAmount),
            color: 'business',
          },
        ]}
      />
      <View className="flex-row gap-2">
        {share.percentage !== null && (
          <Button
            variant="destructive"
            label={t('businessShares.remove')}
            className="flex-1"
            onPress={form.removeShare}
          />
        )}
        <Button
          label={t('common.save')}
          className="flex-1"
          onPress={form.submitForm}
        />
      </View>
    </Sheet>
  );
}
