import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, EmojiCircle, Icon, ListRow} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {formatYen} from '@/utils/money';

import type {CategoryShare} from '../../../domain/businessShare';

interface BusinessShareRowProps {
  share: CategoryShare;
  onPress(): void;
}

export function BusinessShareRow({
  share: {category, livingSpending, percentage},
  onPress,
}: BusinessShareRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListRow
      title={getCategoryName(category, t)}
      subtitle={formatYen(livingSpending)}
      leading={<EmojiCircle name={category.icon} color={category.color} />}
      trailing={
        percentage === null ? (
          <Icon icon={Plus} color="primary" />
        ) : (
          <Badge color="business" label={`${percentage}%`} />
        )
      }
      onPress={onPress}
    />
  );
}
