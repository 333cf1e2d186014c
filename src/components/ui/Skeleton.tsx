import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from './Card';

const TITLE_WIDTH_CLASSES = ['w-1/2', 'w-2/3', 'w-2/5'];

/** The outline of a list, shown while it loads. */
export function Skeleton(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {TITLE_WIDTH_CLASSES.map(widthClass => (
        <View
          key={widthClass}
          className="flex-row items-center gap-3 px-3.5 py-2.5">
          <View className="h-[42px] w-[42px] rounded-full bg-neutral-fill" />
          <View className="flex-1 gap-2">
            <View
              className={`h-3.5 rounded-full bg-neutral-fill ${widthClass}`}
            />
            <View className="h-2.5 w-1/4 rounded-full bg-neutral-fill" />
          </View>
        </View>
      ))}
    </Card>
  );
}
