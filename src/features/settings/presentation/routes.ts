import {AboutScreen} from './screens/AboutScreen';
import {LicensesScreen} from './screens/LicensesScreen';

export const SETTINGS_ROUTES = {About: AboutScreen, Licenses: LicensesScreen};
