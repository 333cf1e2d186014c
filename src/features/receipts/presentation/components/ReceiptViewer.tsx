import {Portal} from '@gorhom/portal';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useEffect, useId, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  EmojiCircle,
  Entrance,
  IconButton,
  ModalLayer,
  Text,
} from '@/components/ui';
import {useIsContentCovered} from '@/providers/ContentCoveredContext';
import {useOverlayState} from '@/providers/OverlayProvider';

import {ZoomableImage} from './ZoomableImage';

function MissingImage(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8 pb-16">
      <EmojiCircle name="receipt" size={96} />
      <Text
        role="heading"
        variant="heading"
        color="on-inverse"
        className="text-center">
        {t('receiptViewer.missingTitle')}
      </Text>
      <Text color="on-inverse-muted" className="text-center">
        {t('receiptViewer.missingMessage')}
      </Text>
    </View>
  );
}

interface ReceiptViewerProps {
  /** Null when the image is missing. */
  imageUri: string | null;
  onImageError(): void;
  /** Adds a button that removes the photo. */
  onRemove?(): unknown;
  onClose(): void;
}

/** Shows a receipt image full screen while mounted. */
export function ReceiptViewer({
  imageUri,
  onImageError,
  onRemove,
  onClose,
}: ReceiptViewerProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsContentCovered();

  // Registering as a sheet hides the screen below from screen readers.
  const registerSheet = useOverlayState(state => state.registerSheet);
  const sheetId = useId();
  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  return (
    <Portal>
      {!isCovered && <StatusBar barStyle="light-content" />}
      <ModalLayer label={t('receiptViewer.title')} onDismiss={onClose}>
        <Entrance style={{flex: 1}}>
          <View
            className="flex-1 bg-scrim"
            style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
            <View className="min-h-16 flex-row items-center gap-2 px-5 py-2">
              <IconButton
                icon={X}
                label={t('common.close')}
                variant="inverse"
                onPress={onClose}
              />
              <Text
                role="heading"
                variant="heading"
                color="on-inverse"
                className="flex-1">
                {t('receiptViewer.title')}
              </Text>
              {onRemove && (
                <IconButton
                  icon={Trash}
                  label={t('receiptViewer.remove')}
                  variant="inverse"
                  onPress={onRemove}
                />
              )}
            </View>
            {imageUri === null ? (
              <MissingImage />
            ) : (
              <>
                <ZoomableImage
                  uri={imageUri}
                  label={t('receiptViewer.image')}
                  onError={onImageError}
                />
                <Text
                  variant="caption"
                  color="on-inverse-muted"
                  className="px-5 py-3 text-center">
                  {t('receiptViewer.zoomHint')}
                </Text>
              </>
            )}
          </View>
        </Entrance>
      </ModalLayer>
    </Portal>
  );
}
