import regularFont from '@expo-google-fonts/m-plus-rounded-1c/500Medium/MPLUSRounded1c_500Medium.ttf';
import strongFont from '@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf';
import {loadAsync} from 'expo-font';

import {FONT_FAMILIES} from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.strong]: strongFont,
  });
}
