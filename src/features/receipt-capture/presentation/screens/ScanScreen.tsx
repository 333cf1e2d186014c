import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Screen, ScreenHeader} from '@/components/ui';
import {PhotoCapture} from '@/features/receipts/presentation/components/PhotoCapture';

export function ScanScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  function openReview(imageFileName: string | null): void {
    navigation.navigate('ReceiptReview', {imageFileName});
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader variant="tab" title={t('receiptCamera.title')} />}>
      <View className="flex-1 px-5 pb-8">
        {/* Unmounting stops the camera, and drops a photo that is still being stored. */}
        {isFocused && (
          <PhotoCapture
            purpose="scan"
            onStored={openReview}
            secondaryAction={
              <Button
                label={t('receiptCamera.enterManually')}
                variant="outline"
                className="shrink grow"
                onPress={() => openReview(null)}
              />
            }
          />
        )}
      </View>
    </Screen>
  );
}
