import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  Card,
  EmojiCircle,
  ProgressOverlay,
  QueryContent,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';

import {BackUpFirstNotice} from '../components/BackUpFirstNotice';
import {RecordCountTable} from '../components/RecordCountTable';
import {useDeleteAll} from '../hooks/useDeleteAll';
import {useRecordCounts} from '../hooks/useRecordCounts';

export function DeleteAllScreen(): ReactNode {
  const {t} = useTranslation();
  const countsQuery = useRecordCounts();
  const {progress, requestDeletion} = useDeleteAll();

  return (
    <ProgressOverlay progress={progress}>
      <Screen
        header={<ScreenHeader title={t('deleteAll.title')} />}
        footer={
          <Button
            variant="destructive"
            icon={Trash2}
            label={t('deleteAll.action')}
            onPress={requestDeletion}
          />
        }>
        <Card className="flex-row items-center gap-4 p-4">
          <EmojiCircle name="broom" color="red" size={64} />
          <View className="flex-1">
            <Text variant="heading">{t('deleteAll.introTitle')}</Text>
            <Text variant="label" color="muted">
              {t('deleteAll.introMessage')}
            </Text>
          </View>
        </Card>
        <QueryContent query={countsQuery} className="mt-3">
          {storedCounts => (
            <>
              <BackUpFirstNotice storedCounts={storedCounts} />
              <SectionHeader title={t('deleteAll.contents')} />
              <RecordCountTable storedCounts={storedCounts} />
              <Text variant="caption" color="muted" className="px-1 pt-2">
                {t('deleteAll.note')}
              </Text>
            </>
          )}
        </QueryContent>
      </Screen>
    </ProgressOverlay>
  );
}
