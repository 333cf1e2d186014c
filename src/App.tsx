import './theme/global.css';

import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import type {Services} from '@/services/services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactNode {
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={services.device.hideLaunchScreen}>
      <Text className="text-title">Okatte</Text>
    </View>
  );
}
