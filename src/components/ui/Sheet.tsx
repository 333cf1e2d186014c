import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useOverlayState} from '@/providers/OverlayProvider';
import {useTheme} from '@/providers/ThemeProvider';
import {RADII, SCREEN_PADDING} from '@/theme/tokens';

import {IconButton} from './IconButton';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';
import {useConfirmDiscard} from './useConfirmDiscard';

export const IsInSheetContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  title: string;
  /** When true, closing asks first. */
  hasUnsavedChanges?: boolean;
  /** When true, the user cannot close the sheet. */
  isBusy?: boolean;
  /** Set it to false when the content handles vertical drags itself. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  onClose(): void;
}

function SheetHandle(): ReactNode {
  return (
    <View className="-mb-1.5 h-6 items-center rounded-t-summary border-t border-border pt-2.5">
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}

/**
 * A bottom sheet that is open while mounted. Its children render in `OverlayHost`, outside the
 * screen's own context providers, and are spaced 16 points apart.
 */
export function Sheet({
  title,
  hasUnsavedChanges = false,
  isBusy = false,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const registerSheet = useOverlayState(state => state.registerSheet);
  const sheetId = useId();
  const isBelowAnotherSheet = useOverlayState(state =>
    state.openSheetIds.slice(0, -1).includes(sheetId),
  );
  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  async function requestClose(): Promise<void> {
    if (isBusy) return;
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Portal>
      <ModalLayer
        // PortalHost adds no keys, so one sheet would inherit the state of another.
        key={sheetId}
        label={title}
        isInactive={isBelowAnotherSheet}
        onDismiss={requestClose}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + SCREEN_PADDING}
          enablePanDownToClose={!hasUnsavedChanges && !isBusy}
          enableContentPanningGesture={isContentDraggable}
          keyboardBlurBehavior="restore"
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={{
            backgroundColor: colors.background,
            borderTopLeftRadius: RADII.summary,
            borderTopRightRadius: RADII.summary,
          }}
          onClose={onClose}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-4 px-5"
              style={{paddingBottom: insets.bottom + SCREEN_PADDING}}>
              <View className="-mb-1 flex-row items-center gap-3">
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  className="my-1.5 flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  disabled={isBusy}
                  onPress={requestClose}
                />
              </View>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </ModalLayer>
    </Portal>
  );
}
