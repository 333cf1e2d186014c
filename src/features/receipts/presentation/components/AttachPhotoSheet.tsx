import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Sheet} from '@/components/ui';
import {useDatabase} from '@/providers/DatabaseContext';
import {useAppMutation} from '@/providers/useAppMutation';

import {createImageOnlyReceipt} from '../../data/receiptRepository';
import {PhotoCapture} from './PhotoCapture';

const WINDOW_HEIGHT_RATIO = 0.72;

interface AttachPhotoSheetProps {
  onAttach(receiptId: string): void;
  onClose(): void;
}

/** Creates a receipt from a photo. Unless an entry is saved with it, the next launch deletes it. */
export function AttachPhotoSheet({
  onAttach,
  onClose,
}: AttachPhotoSheetProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const database = useDatabase();
  const createReceipt = useAppMutation((imageFileName: string) =>
    createImageOnlyReceipt(database, imageFileName),
  );

  async function attachImage(imageFileName: string): Promise<void> {
    const result = await createReceipt(imageFileName);
    if (!result.isSuccess) return;
    onClose();
    onAttach(result.value);
  }

  return (
    <Sheet title={t('receiptAttachment.attach')} onClose={onClose}>
      <View style={{height: height * WINDOW_HEIGHT_RATIO}}>
        <PhotoCapture purpose="attach" onStored={attachImage} />
      </View>
    </Sheet>
  );
}
