import Store from 'lucide-react-native/icons/store';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledAmountField, ControlledTextField} from '@/components/form';
import {Entrance} from '@/components/ui';

import type {ReviewControl} from '../hooks/useReviewForm';

export function StoreAndTotalFields({
  control,
}: {
  control: ReviewControl;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Entrance offsetY={-8}>
      <View className="flex-row gap-2">
        <ControlledTextField
          control={control}
          name="storeName"
          label={t('receiptReview.store')}
          icon={Store}
          returnKeyType="done"
          className="flex-[4]"
        />
        <ControlledAmountField
          control={control}
          name="total"
          label={t('receiptReview.total')}
          returnKeyType="done"
          selectTextOnFocus
          className="flex-[3]"
        />
      </View>
    </Entrance>
  );
}
