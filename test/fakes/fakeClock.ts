import type {Clock} from '@/services/clock';

const DEFAULT_LOCAL_TIME = '2027-01-19T12:00:00';

export interface FakeClock extends Clock {
  setNow(date: Date): void;
}

/** The time changes only through `setNow`. */
export function createFakeClock(): FakeClock {
  let now = new Date(DEFAULT_LOCAL_TIME);
  return {
    getNow(): Date {
      return new Date(now);
    },

    setNow(date: Date): void {
      now = new Date(date);
    },
  };
}
