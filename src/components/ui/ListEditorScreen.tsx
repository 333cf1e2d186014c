import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface ListEditorScreenProps {
  title: string;
  addLabel: string;
  onAdd(): void;
  children(isReordering: boolean): ReactNode;
}

/** A screen whose header adds a record or switches the list to reordering. */
export function ListEditorScreen({
  title,
  addLabel,
  onAdd,
  children,
}: ListEditorScreenProps): ReactNode {
  const {t} = useTranslation();
  const [isReordering, setIsReordering] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <IconButton
            icon={isReordering ? Check : ArrowUpDown}
            label={t(isReordering ? 'common.done' : 'recordEditor.reorder')}
            variant={isReordering ? 'primary' : 'outline'}
            onPress={() => setIsReordering(!isReordering)}
          />
          {!isReordering && (
            <IconButton icon={Plus} label={addLabel} onPress={onAdd} />
          )}
        </ScreenHeader>
      }>
      {children(isReordering)}
    </Screen>
  );
}
