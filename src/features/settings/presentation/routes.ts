import {AboutScreen} from './screens/AboutScreen';

export const SETTINGS_ROUTES = {About: AboutScreen};
