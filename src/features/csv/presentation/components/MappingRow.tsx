import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, EmojiCircle, Icon, Text, Touchable} from '@/components/ui';

import type {PlannedMapping} from '../../domain/importPlan';
import type {MappingTarget} from '../../domain/mappingTargets';
import {MappingSheet} from './MappingSheet';

interface MappingRowProps {
  mapping: PlannedMapping;
  targets: MappingTarget[];
  onSelect(targetId: string | null): void;
}

export function MappingRow({
  mapping,
  targets,
  onSelect,
}: MappingRowProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = targets.find(({id}) => id === mapping.targetId);
  if (!target) return null;

  const sourceName = mapping.sourceName || t('csvImport.blankName');
  const countText = t('csv.entryCount', {count: mapping.entryCount});
  const isNew = target.id === null;
  const label = [
    t('csvImport.mappingLabel', {source: sourceName, target: target.name}),
    isNew && t('csvImport.newBadge'),
    countText,
  ]
    .filter(Boolean)
    .join(', ');

  function selectTarget(targetId: string | null): void {
    setIsSheetOpen(false);
    if (targetId !== mapping.targetId) onSelect(targetId);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        className="min-h-14 flex-row items-center gap-2 px-3.5 py-2"
        onPress={() => setIsSheetOpen(true)}>
        <View className="w-[36%]">
          <Text variant="label" numberOfLines={2}>
            {sourceName}
          </Text>
          <Text variant="caption" color="muted">
            {countText}
          </Text>
        </View>
        <Icon icon={ArrowRight} color="muted" size={16} />
        <EmojiCircle name={target.icon} color={target.color} size={36} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {target.name}
          </Text>
          {isNew && (
            <Badge
              label={t('csvImport.newBadge')}
              color="primary"
              className="self-start"
            />
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <MappingSheet
          sourceName={sourceName}
          targets={targets}
          selectedId={target.id}
          onSelect={selectTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
