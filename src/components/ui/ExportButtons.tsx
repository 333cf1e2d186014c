import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';

interface ExportButtonsProps {
  onShare(): Promise<unknown>;
  onSave(): Promise<unknown>;
}

export function ExportButtons({
  onShare,
  onSave,
}: ExportButtonsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="tonal"
        icon={Share}
        label={t('fileExport.share')}
        onPress={onShare}
      />
      <Button
        className="grow"
        icon={FolderDown}
        label={t('fileExport.save')}
        onPress={onSave}
      />
    </View>
  );
}
