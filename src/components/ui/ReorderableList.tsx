import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '@/providers/ServicesContext';
import type {Mutation} from '@/providers/useAppMutation';
import type {EmojiName} from '@/theme/emoji';

import {Card} from './Card';
import {ReorderableRow} from './ReorderableRow';
import {SectionHeader} from './SectionHeader';
import {ROW_HEIGHT} from './useRowDrag';

interface ReorderableListProps {
  /** In the saved order. Change the `key` to show another set of items. */
  items: readonly {id: string; name: string; icon: EmojiName}[];
  onReorder: Mutation<[orderedIds: string[]], void>;
}

/** Rows that move by dragging or with arrow buttons. Each move is saved at once. */
export function ReorderableList({
  items,
  onReorder,
}: ReorderableListProps): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const savedIds = items.map(item => item.id);
  const [orderedIds, setOrderedIds] = useState(savedIds);

  function moveItem(itemId: string, index: number): string[] {
    const nextIds = orderedIds.filter(id => id !== itemId);
    nextIds.splice(index, 0, itemId);
    setOrderedIds(nextIds);
    return nextIds;
  }

  function dragItem(itemId: string, index: number): void {
    device.playHaptic('selection');
    moveItem(itemId, index);
  }

  async function dropItem(itemId: string, index: number): Promise<void> {
    const nextIds = moveItem(itemId, index);
    if (savedIds[index] === itemId) return;
    const result = await onReorder(nextIds);
    if (!result.isSuccess) setOrderedIds(savedIds);
  }

  return (
    <>
      <SectionHeader title={t('recordEditor.reorderHint')} />
      <Card>
        <View style={{height: items.length * ROW_HEIGHT}}>
          {items.map(({id, name, icon}) => (
            <ReorderableRow
              key={id}
              name={name}
              icon={icon}
              index={orderedIds.indexOf(id)}
              rowCount={items.length}
              onDrag={index => dragItem(id, index)}
              onDrop={index => dropItem(id, index)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
