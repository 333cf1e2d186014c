import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile, ListRow} from '@/components/ui';

export function DeleteAllRow(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={Trash2} color="red" />}
      title={t('deleteAll.title')}
      hasChevron
      onPress={() => navigate('DeleteAll')}
    />
  );
}
