import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, Sheet} from '@/components/ui';

import type {MappingTarget} from '../../domain/mappingTargets';

interface MappingSheetProps {
  sourceName: string;
  targets: MappingTarget[];
  selectedId: string | null;
  onSelect(targetId: string | null): void;
  onClose(): void;
}

export function MappingSheet({
  sourceName,
  targets,
  selectedId,
  onSelect,
  onClose,
}: MappingSheetProps): ReactNode {
  const {t} = useTranslation();
  const title = t('csvImport.mappingTitle', {name: sourceName});
  return (
    <Sheet title={title} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap gap-2">
        {targets.map(({id, name, icon}) => {
          const content =
            id === null
              ? {icon: Plus, label: t('csvImport.createRecord', {name})}
              : {emoji: icon, label: name};
          return (
            <Chip
              key={String(id)}
              {...content}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
