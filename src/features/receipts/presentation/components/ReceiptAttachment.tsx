import Camera from 'lucide-react-native/icons/camera';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui';
import {useRequestConfirmation} from '@/providers/OverlayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {findReceiptImageFileName} from '../../data/receiptRepository';
import {AttachPhotoSheet} from './AttachPhotoSheet';
import {ReceiptThumbnail} from './ReceiptThumbnail';

interface AttachedReceiptProps {
  receiptId: string;
  onRemove(): void;
}

function AttachedReceipt({
  receiptId,
  onRemove,
}: AttachedReceiptProps): ReactNode {
  const {t} = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  const {data: imageFileName = null, isPending} = useDatabaseQuery(
    ['receiptImageFileName', receiptId],
    database => findReceiptImageFileName(database, receiptId),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('receiptAttachment.removeTitle'),
      message: t('receiptAttachment.removeMessage'),
      confirmLabel: t('receiptAttachment.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  if (isPending)
    return <View className="h-11 w-11 rounded-control bg-neutral-fill" />;
  return (
    <ReceiptThumbnail
      imageFileName={imageFileName}
      size="small"
      onRemove={confirmRemoval}
    />
  );
}

interface ReceiptAttachmentProps {
  receiptId: string | null;
  onChange(receiptId: string | null): void;
}

/** A 44-point form control: a button that attaches a photo, or the attached photo's thumbnail. */
export function ReceiptAttachment({
  receiptId,
  onChange,
}: ReceiptAttachmentProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (receiptId !== null) {
    return (
      <AttachedReceipt receiptId={receiptId} onRemove={() => onChange(null)} />
    );
  }
  return (
    <>
      <IconButton
        icon={Camera}
        label={t('receiptAttachment.attach')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AttachPhotoSheet
          onAttach={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
