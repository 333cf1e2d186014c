import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  Entrance,
  Icon,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/ui';
import {createId} from '@/database/values';

import {createEmptyLine, type ReviewLine} from '../../domain/review/reviewLine';
import type {ReviewControl} from '../hooks/useReviewForm';
import type {ReviewLines} from '../hooks/useReviewLines';
import {LineRow} from './LineRow';
import {LineSheet} from './LineSheet';

function AddLineButton({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      className="min-h-12 flex-row items-center gap-2.5 px-3.5"
      onPress={onPress}>
      <View className="w-7 items-center">
        <Icon icon={Plus} color="primary" size={18} />
      </View>
      <Text variant="bodyStrong" color="primary">
        {t('receiptLines.add')}
      </Text>
    </Touchable>
  );
}

interface LineListProps extends ReviewLines {
  control: ReviewControl;
}

export function LineList({
  control,
  lines,
  classifyLine,
  addLine,
  updateLine,
  removeLine,
}: LineListProps): ReactNode {
  const {t} = useTranslation();
  const [purchaseDate, shouldAddToFridge] = useWatch({
    control,
    name: ['date', 'shouldAddToFridge'],
  });
  const [newLine, setNewLine] = useState<ReviewLine | null>(null);
  const [editedLine, setEditedLine] = useState<ReviewLine | null>(null);
  const isEmpty = lines.length === 0;

  return (
    <>
      <SectionHeader
        title={
          isEmpty
            ? t('receiptLines.title')
            : t('receiptLines.itemCount', {count: lines.length})
        }
        trailing={isEmpty ? undefined : t('receiptLines.food')}
      />
      <Card>
        {isEmpty && (
          <Text variant="label" color="muted" className="px-4 pt-3.5">
            {t('receiptLines.emptyHint')}
          </Text>
        )}
        {lines.map(line => (
          <Entrance key={line.id}>
            <LineRow
              line={line}
              shouldAddToFridge={shouldAddToFridge}
              onPress={() => setEditedLine(line)}
              onChangeFood={isFood =>
                updateLine(line.id, {isFoodOverride: isFood})
              }
            />
          </Entrance>
        ))}
        <AddLineButton
          onPress={() => setNewLine(createEmptyLine(createId()))}
        />
      </Card>
      {newLine && (
        <LineSheet
          line={newLine}
          purchaseDate={purchaseDate}
          classifyLine={classifyLine}
          onSubmit={changes => addLine({...newLine, ...changes})}
          onClose={() => setNewLine(null)}
        />
      )}
      {editedLine && (
        <LineSheet
          line={editedLine}
          purchaseDate={purchaseDate}
          classifyLine={classifyLine}
          onSubmit={changes => updateLine(editedLine.id, changes)}
          onRemove={() => {
            setEditedLine(null);
            removeLine(editedLine.id);
          }}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
