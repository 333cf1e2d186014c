import Eye from 'lucide-react-native/icons/eye';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, EmptyState, IconTile, ListRow} from '@/components/ui';

const TIPS = [
  {key: 'newPhone', icon: Smartphone},
  {key: 'fileTypes', icon: FileArchive},
  {key: 'preview', icon: Eye},
] as const;

interface RestoreIntroductionProps {
  /** Why the last file could not be opened or restored. */
  errorMessage: string | null;
  isChoosingFile: boolean;
  onChooseFile(): Promise<void>;
}

export function RestoreIntroduction({
  errorMessage,
  isChoosingFile,
  onChooseFile,
}: RestoreIntroductionProps): ReactNode {
  const {t} = useTranslation();
  const chooseButton = (
    <Button
      label={t('restore.chooseFile')}
      isBusy={isChoosingFile}
      onPress={onChooseFile}
    />
  );

  return (
    <>
      {errorMessage === null ? (
        <EmptyState
          emoji="package"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}>
          {chooseButton}
        </EmptyState>
      ) : (
        <View role="alert">
          <EmptyState
            emoji="warning"
            title={t('restore.errorTitle')}
            message={t('restore.errorMessage', {cause: errorMessage})}>
            {chooseButton}
          </EmptyState>
        </View>
      )}
      <Card className="mt-3 py-1">
        {TIPS.map(({key, icon}) => (
          <ListRow
            key={key}
            title={t(`restore.tips.${key}.title`)}
            subtitle={t(`restore.tips.${key}.description`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
    </>
  );
}
