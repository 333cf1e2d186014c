import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button, EmptyState, SCREEN_SCROLL_PROPS} from '@/components/ui';

export function EmptyFridge(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      <EmptyState
        emoji="carrot"
        title={t('fridge.emptyTitle')}
        message={t('fridge.emptyMessage')}>
        <Button
          label={t('fridge.scanReceipt')}
          icon={ScanLine}
          onPress={() => navigate('Tabs', {screen: 'Receipt'})}
        />
        <Button
          label={t('common.add')}
          icon={Plus}
          variant="plain"
          onPress={() => navigate('FridgeItemForm')}
        />
      </EmptyState>
    </ScrollView>
  );
}
