import {Image} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Touchable} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';

import {getReceiptImageUri} from '../../data/receiptImages';
import {ReceiptViewer} from './ReceiptViewer';

const SIZE_CLASSES = {
  small: 'h-11 w-11 border border-outline',
  large: 'h-24 w-[72px]',
};

interface ReceiptThumbnailProps {
  imageFileName: string | null;
  size: keyof typeof SIZE_CLASSES;
  /** Adds a remove button to the viewer. */
  onRemove?(): unknown;
}

/** Opens the image full screen on press. A missing image shows as an icon. */
export function ReceiptThumbnail({
  imageFileName,
  size,
  onRemove,
}: ReceiptThumbnailProps): ReactNode {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const isMissing = imageFileName === null || imageFileName === failedFileName;
  const imageUri = isMissing
    ? null
    : getReceiptImageUri(fileSystem, imageFileName);

  function markImageMissing(): void {
    setFailedFileName(imageFileName);
  }

  return (
    <>
      <Touchable
        aria-label={t('receiptViewer.open')}
        className={`items-center justify-center overflow-hidden rounded-control bg-surface ${SIZE_CLASSES[size]}`}
        onPress={() => setIsViewerOpen(true)}>
        {imageUri === null ? (
          <Icon icon={ImageOff} color="muted" />
        ) : (
          <View aria-hidden className="absolute inset-0">
            <Image
              source={{uri: imageUri}}
              contentPosition="top"
              cachePolicy="memory"
              style={{flex: 1}}
              onError={markImageMissing}
            />
          </View>
        )}
        {size === 'large' && (
          <View className="absolute bottom-1 right-1 rounded-full bg-scrim/70 p-1">
            <Icon icon={Maximize2} color="on-inverse" size={12} />
          </View>
        )}
      </Touchable>
      {isViewerOpen && (
        <ReceiptViewer
          imageUri={imageUri}
          onImageError={markImageMissing}
          onRemove={onRemove}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
