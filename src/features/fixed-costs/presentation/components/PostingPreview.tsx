import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';

import type {FixedRule} from '../../domain/fixedRule';
import {previewSchedule} from '../../domain/schedule';
import type {FixedRuleControl} from '../hooks/useFixedRuleForm';

interface PostingPreviewProps {
  control: FixedRuleControl;
  /** Null for a new rule. */
  rule: FixedRule | null;
}

/** Says what saving the form posts, and the next date after that. */
export function PostingPreview({
  control,
  rule,
}: PostingPreviewProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatRange} = useDateFormatter();
  const today = useToday();
  const [dayOfMonth, intervalMonths, startMonth, isActive] = useWatch({
    control,
    name: ['dayOfMonth', 'intervalMonths', 'startMonth', 'isActive'],
  });
  const {dueDates, nextDate} = previewSchedule(
    rule,
    {dayOfMonth, intervalMonths, startMonth, isActive},
    today,
  );

  function describeDueDates(): string {
    const [start, ...laterDates] = dueDates;
    const end = laterDates.at(-1);
    if (!start) return t('fixedCosts.previewNone');
    if (!end) return t('fixedCosts.previewEntry', {date: formatDate(start)});
    return t('fixedCosts.previewEntries', {
      entryCount: dueDates.length,
      range: formatRange({start, end}),
    });
  }

  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-card bg-primary-container px-3.5 py-2">
      <Icon icon={nextDate ? CalendarCheck : Pause} color="primary" />
      <View className="flex-1">
        <Text variant="labelStrong">{describeDueDates()}</Text>
        <Text variant="caption" color="primary">
          {nextDate
            ? t('fixedCosts.previewNext', {date: formatDate(nextDate)})
            : t('fixedCosts.previewPaused')}
        </Text>
      </View>
    </View>
  );
}
