import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Checkbox} from '@/components/form';
import {Badge, Emoji, Text, Touchable} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatYen} from '@/utils/money';

import type {ClassifiedLine} from '../../domain/review/classifyLines';

interface LineRowProps {
  line: ClassifiedLine;
  shouldAddToFridge: boolean;
  onPress(): void;
  onChangeFood(isFood: boolean): void;
}

export function LineRow({
  line,
  shouldAddToFridge,
  onPress,
  onChangeFood,
}: LineRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const details = [
    line.isChecked && shouldAddToFridge
      ? t('receiptLines.bestBeforeDate', {date: formatDate(line.bestBefore)})
      : t('receiptLines.notAdded'),
    line.discount > 0 &&
      t('receiptLines.discountAmount', {amount: formatYen(line.discount)}),
  ];

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        className="min-h-14 flex-1 justify-center py-2 pl-3.5"
        onPress={onPress}>
        <View className="flex-row items-center gap-2.5">
          <Emoji name={line.estimate.icon} size={28} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {line.name}
              {line.quantity !== 1 && (
                <Text
                  variant="label"
                  color="muted">{` ×${line.quantity}`}</Text>
              )}
            </Text>
            <Text variant="caption" color="muted">
              {details.filter(Boolean).join(t('common.separator'))}
            </Text>
          </View>
          {line.amount !== null && (
            <Text variant="bodyStrong">{formatYen(line.amount)}</Text>
          )}
        </View>
        {line.isAlreadyInFridge && (
          <Badge
            label={t('receiptLines.alreadyInFridge')}
            color="amber"
            className="ml-[38px] mt-0.5 self-start"
          />
        )}
      </Touchable>
      {/* The padding offsets the badge, so that the checkbox stays level with the price. */}
      <View className={line.isAlreadyInFridge ? 'pb-6' : 'pb-0'}>
        <Checkbox
          label={t('common.labelWithValue', {
            label: t('receiptLines.food'),
            value: line.name,
          })}
          value={line.isChecked}
          onChange={onChangeFood}
        />
      </View>
    </View>
  );
}
