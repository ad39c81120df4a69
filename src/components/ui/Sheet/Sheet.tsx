import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  useContext,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { SheetBackdropContext } from '@/contexts/SheetBackdropContext';
import { SheetHiddenContext } from '@/contexts/SheetHiddenContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';
import { dispatchTap, isHandlingSecondTap } from '@/utils/doubleTap';

import { InputComponentContext } from '../Input';
import { SHEET_MAX_WIDTH, SheetBody } from './SheetBody';
import { SheetPortal } from './SheetPortal';
import { SheetTextInput } from './SheetTextInput';
import type { SheetProps } from './types';

/** The handle, and the strip of backdrop that stays tappable above a full-height sheet. */
const TOP_CLEARANCE = 56;
const ANIMATION_CONFIG = { duration: 180 };

/** A bottom sheet that is open while it is mounted and no other screen covers its own. */
export function Sheet<Row>(sheetProps: SheetProps<Row>): ReactElement | null {
  return useIsScreenVisible() ? <SheetOverlay {...sheetProps} /> : null;
}

function SheetOverlay<Row>(sheetProps: SheetProps<Row>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const backdropName = useContext(SheetBackdropContext);
  const isHidden = useContext(SheetHiddenContext);
  const { onClose } = sheetProps;

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (isHidden) return undefined;
    // This runs before the portal mounts the content, so an `autoFocus` input keeps its focus.
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isHidden]);

  function handleBackdropTap(): void {
    // The second tap of a double tap on the button that opened the sheet lands here.
    if (!isHandlingSecondTap()) onClose();
  }

  // BottomSheetModal is not used because it stays on screen when unmounted while it is opening.
  return (
    <SheetPortal>
      {/* A native View ignores `aria-modal`. */}
      <View
        accessibilityViewIsModal={!isHidden}
        aria-hidden={isHidden}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          disabled={isHidden}
          onPress={(event) => dispatchTap(event, handleBackdropTap)}
          style={styles[backdropName]}
        />
        <SheetPanel {...sheetProps} />
      </View>
    </SheetPortal>
  );
}

function moveScreenReaderFocus(heading: View | null): void {
  if (!heading || TextInput.State.currentlyFocusedInput()) return;
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

function SheetPanel<Row>({ onClose, ...bodyProps }: SheetProps<Row>): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const headingRef = useRef<View>(null);
  // The library avoids only a keyboard that opens after the sheet, and one sheet can replace
  // another while the user types. The content is padded instead, and the sheet sizes itself to it.
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom);

  const isHidden = useContext(SheetHiddenContext);
  const [isPrerendered] = useState(isHidden);

  useEffect(() => {
    if (isPrerendered && !isHidden) moveScreenReaderFocus(headingRef.current);
  }, [isPrerendered, isHidden]);

  // Some of the library's worklets keep the callbacks of the first render.
  const handleIndexChange = useLatestCallback((index: number) => {
    if (index >= 0 && !isHidden) moveScreenReaderFocus(headingRef.current);
  });
  const handleClose = useLatestCallback(() => {
    if (!isHidden) onClose();
  });

  // The portal mounts its content at default priority, also for a deferred render.
  const isFirstRender = useDeferredValue(false, isHidden);
  if (isHidden && isFirstRender) return null;

  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableContentPanningGesture={false}
      enablePanDownToClose
      topInset={insets.top}
      onChange={handleIndexChange}
      onClose={handleClose}
      style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
    >
      <BottomSheetView style={{ maxHeight: height - insets.top - TOP_CLEARANCE, paddingBottom }}>
        <InputComponentContext value={SheetTextInput}>
          <SheetBody {...bodyProps} headingRef={headingRef} />
        </InputComponentContext>
      </BottomSheetView>
    </BottomSheet>
  );
}

// Screen readers announce the library's own background and handle as sliders that do nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles(createStyles).handle} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // A prerendered sheet reaches its snap point while it is transparent.
    hidden: { opacity: 0, pointerEvents: 'none' },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    cameraBackdrop: { flex: 1, backgroundColor: colors.cameraBackdrop },
    background: { borderRadius: RADIUS.sheet, backgroundColor: colors.card },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.inputBorder,
    },
  });
