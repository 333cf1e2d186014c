import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppLogo, Text} from '@/components/ui';

export function PrivacyCover({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute inset-0 bg-background px-5"
      style={{paddingBottom: insets.bottom}}>
      <View className="h-[42%] items-center justify-end gap-4">
        <AppLogo size={88} />
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
      </View>
      {children}
    </View>
  );
}
