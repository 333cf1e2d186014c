import {Image} from 'expo-image';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {Button, Screen, ScreenHeader, SummaryCard, Text} from '@/components/ui';
import {getReceiptImageUri} from '@/features/receipts/data/receiptImages';
import {useServices} from '@/providers/ServicesContext';

const SCAN_LINE_DURATION_MS = 1_400;
const SCAN_LINE_START_RATIO = 0.08;
const SCAN_LINE_END_RATIO = 0.92;

function ScanLine(): ReactNode {
  const progress = useSharedValue(SCAN_LINE_START_RATIO);
  const animatedStyle = useAnimatedStyle(() => ({
    height: `${progress.get() * 100}%` as const,
  }));

  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(SCAN_LINE_END_RATIO, {duration: SCAN_LINE_DURATION_MS}),
        -1,
        true,
      ),
    );
  }, [progress]);

  return (
    <Animated.View
      style={[
        {position: 'absolute', left: 0, right: 0, top: 0},
        animatedStyle,
      ]}>
      <View className="flex-1 border-b-2 border-on-inverse-primary bg-on-inverse-primary/15" />
    </Animated.View>
  );
}

interface ReadingProgressProps {
  imageFileName: string;
  onSkip(): void;
}

export function ReadingProgress({
  imageFileName,
  onSkip,
}: ReadingProgressProps): ReactNode {
  const {t} = useTranslation();
  const {fileSystem} = useServices();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('receiptReview.title')} />}
      footer={
        <Button
          label={t('receiptCamera.enterManually')}
          variant="outline"
          onPress={onSkip}
        />
      }>
      <SummaryCard aria-hidden className="mx-5 flex-1 overflow-hidden">
        <Image
          source={{uri: getReceiptImageUri(fileSystem, imageFileName)}}
          contentFit="contain"
          cachePolicy="memory"
          style={{flex: 1}}
        />
        <ScanLine />
      </SummaryCard>
      <View
        accessible
        role="progressbar"
        aria-label={t('receiptReview.readingTitle')}
        className="gap-1 p-5">
        <Text variant="heading" className="text-center">
          {t('receiptReview.readingTitle')}
        </Text>
        <Text color="muted" className="text-center">
          {t('receiptReview.readingMessage')}
        </Text>
      </View>
    </Screen>
  );
}
