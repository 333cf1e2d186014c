import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledSelectField, SwitchRow} from '@/components/form';
import {Card} from '@/components/ui';

import type {FixedRule} from '../../domain/fixedRule';
import {
  INTERVAL_MONTH_COUNTS,
  LAST_DAY_OF_MONTH,
} from '../../domain/fixedRuleDraft';
import {formatDayOfMonth, formatInterval} from '../../domain/scheduleLabels';
import type {FixedRuleControl} from '../hooks/useFixedRuleForm';
import {StartMonthField} from './StartMonthField';

const DAYS_OF_MONTH = Array.from(
  {length: LAST_DAY_OF_MONTH},
  (_, index) => index + 1,
);

interface ScheduleFieldsProps {
  control: FixedRuleControl;
  /** Null for a new rule. */
  rule: FixedRule | null;
}

export function ScheduleFields({
  control,
  rule,
}: ScheduleFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: isActive} = useController({control, name: 'isActive'});

  return (
    <>
      <View className="flex-row gap-2">
        <ControlledSelectField
          control={control}
          name="dayOfMonth"
          label={t('fixedCosts.day')}
          options={DAYS_OF_MONTH.map(value => ({
            value,
            label: formatDayOfMonth(value, t),
          }))}
          className="w-[43%]"
        />
        <ControlledSelectField
          control={control}
          name="intervalMonths"
          label={t('fixedCosts.interval')}
          options={INTERVAL_MONTH_COUNTS.map(value => ({
            value,
            label: formatInterval(value, t),
          }))}
          className="flex-1"
        />
      </View>
      <StartMonthField
        control={control}
        hint={rule?.lastPostedMonth ? t('fixedCosts.editHint') : undefined}
      />
      {rule && (
        <Card>
          <SwitchRow
            label={t('fixedCosts.pause')}
            description={t('fixedCosts.pauseHint')}
            value={!isActive.value}
            onChange={isPaused => isActive.onChange(!isPaused)}
          />
        </Card>
      )}
    </>
  );
}
