import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useForegroundEffect} from '@/providers/useForegroundEffect';

import {listFixedRules, postDueEntries} from '../../data/fixedRuleRepository';
import {listDueDates} from '../../domain/schedule';
import {describePostedEntries} from '../../domain/scheduleLabels';

/** Posts whenever a rule becomes due: at launch, on foreground, at midnight and after a restore. */
export function useFixedCostPosting(): void {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const runPosting = useDatabaseMutation(postDueEntries);
  const {data: rules = [], refetch} = useDatabaseQuery(
    ['fixedRules'],
    listFixedRules,
  );
  const hasDueRule = rules.some(rule => listDueDates(rule, today).length > 0);

  async function postEntries(): Promise<void> {
    const result = await runPosting(today);
    const message = result.isSuccess && describePostedEntries(result.value, t);
    if (message) showToast({message});
  }

  const handleDueRule = useEffectEvent(postEntries);
  useEffect(() => {
    if (hasDueRule) handleDueRule();
  }, [hasDueRule, today]);

  // Retries a failed write or a failed read.
  useForegroundEffect(() => (hasDueRule ? postEntries() : refetch()));
}
