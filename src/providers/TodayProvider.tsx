import {endOfDay} from 'date-fns/endOfDay';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {toIsoDate, type IsoDate} from '@/utils/dates';
import {useRequiredContext} from '@/utils/useRequiredContext';

import {useServices} from './ServicesContext';
import {useForegroundEffect} from './useForegroundEffect';

const TodayContext = createContext<IsoDate | null>(null);

export function TodayProvider({children}: PropsWithChildren): ReactNode {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  // Timers stop in the background, where the time zone can also change.
  useForegroundEffect(() => setNow(clock.getNow()));

  useEffect(() => {
    const msUntilMidnight = endOfDay(now).getTime() - now.getTime() + 1;
    const timer = setTimeout(() => setNow(clock.getNow()), msUntilMidnight);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <TodayContext value={toIsoDate(now)}>{children}</TodayContext>;
}

/** The local date. It updates at midnight and on foreground. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
