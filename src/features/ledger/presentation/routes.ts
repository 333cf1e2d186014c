import {CalendarScreen} from './screens/CalendarScreen';
import {EntriesScreen} from './screens/EntriesScreen';
import {EntryFormScreen} from './screens/EntryFormScreen';
import {PresetFormScreen} from './screens/PresetFormScreen';
import {PresetsScreen} from './screens/PresetsScreen';

export const LEDGER_ROUTES = {
  Calendar: CalendarScreen,
  Entries: EntriesScreen,
  EntryForm: EntryFormScreen,
  PresetForm: PresetFormScreen,
  Presets: PresetsScreen,
};
