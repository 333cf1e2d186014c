import type {Database} from '@/database/database';
import type {Services} from '@/services/services';
import type {IsoDate} from '@/utils/dates';

export interface SampleContext {
  transaction: Database;
  services: Services;
  today: IsoDate;
  /** The first day of the sample's history. */
  startDate: IsoDate;
  /** Selects the text for the browser's language. */
  localize(english: string, japanese: string): string;
}
