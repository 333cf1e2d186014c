import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import appIcon from '../../../assets/icon.svg';

export function AppLogo({size}: {size: number}): ReactNode {
  return (
    <View aria-hidden className="overflow-hidden rounded-summary">
      <Image source={appIcon} style={{width: size, height: size}} />
    </View>
  );
}
