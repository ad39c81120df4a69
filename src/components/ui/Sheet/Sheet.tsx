import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS } from '@/styles/tokens/layout';

import { InputComponentContext } from '../Input';
import { SHEET_MAX_WIDTH, SheetBody } from './SheetBody';
import { SheetTextInput } from './SheetTextInput';
import type { SheetProps } from './types';

/** The handle, and the strip of backdrop that stays tappable above a full-height sheet. */
const TOP_CLEARANCE = 56;
const ANIMATION_CONFIG = { duration: 180 };

/** A bottom sheet that is open while it is mounted and no other screen covers its own. */
export function Sheet<Row>(sheetProps: SheetProps<Row>): ReactElement | null {
  return useIsScreenVisible() ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet<Row>({ onClose, ...bodyProps }: SheetProps<Row>): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // The sheet tracks the keyboard only for its own inputs, so it would open behind another's.
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // BottomSheetModal is not used because it stays on screen when unmounted while it is opening.
  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          enableBlurKeyboardOnGesture
          enableContentPanningGesture={false}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetView
            style={{
              maxHeight: height - insets.top - TOP_CLEARANCE - keyboardHeight,
              paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
            }}
          >
            <InputComponentContext value={SheetTextInput}>
              <SheetBody {...bodyProps} />
            </InputComponentContext>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: { borderRadius: RADIUS.sheet, backgroundColor: colors.card },
    handle: { width: 36, backgroundColor: colors.inputBorder },
  });
