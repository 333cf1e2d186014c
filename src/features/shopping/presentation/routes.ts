import {StaplesScreen} from './screens/StaplesScreen';

export const SHOPPING_ROUTES = {Staples: StaplesScreen};
