import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { SheetBackdropContext } from '@/contexts/SheetBackdropContext';
import { SheetHiddenContext } from '@/contexts/SheetHiddenContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SHADOWS, SPACING, TOAST_CLEARANCE } from '@/styles/tokens/layout';

import { IconButton } from '../IconButton';
import { DialogFocus } from './DialogFocus';
import { SHEET_MAX_WIDTH, SheetBody } from './SheetBody';
import type { SheetProps } from './types';

/** A dialog that traps focus and closes on Escape. A narrow window docks it at the bottom. */
export function Sheet<Row>({ onClose, ...bodyProps }: SheetProps<Row>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const backdropColor = useTheme().colors[useContext(SheetBackdropContext)];
  const isHidden = useContext(SheetHiddenContext);
  const { isWide } = useLayout();
  const panelRef = useRef<View & HTMLElement>(null);
  const closeSheet = useLatestCallback(() => onClose());

  // The browser lays out hidden content only when it is measured.
  useEffect(() => {
    panelRef.current?.getBoundingClientRect();
  }, []);

  if (!useIsScreenVisible()) return null;

  return createPortal(
    <View
      role="dialog"
      aria-modal={!isHidden}
      aria-hidden={isHidden}
      aria-label={bodyProps.title}
      style={[styles.container, isWide && styles.centered, isHidden && styles.hidden]}
    >
      <div
        onClick={closeSheet}
        style={{ position: 'absolute', inset: 0, background: backdropColor }}
      />
      <View ref={panelRef} tabIndex={-1} style={[styles.panel, isWide && styles.centeredPanel]}>
        <SheetBody
          {...bodyProps}
          closeButton={<IconButton icon="close" label={t('common.close')} onPress={closeSheet} />}
        />
      </View>
      {!isHidden && <DialogFocus panelRef={panelRef} onEscape={closeSheet} />}
    </View>,
    document.body,
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingTop: TOAST_CLEARANCE,
    },
    // Unlike `visibility` and `display`, it restyles no descendant and keeps their layout.
    hidden: { contentVisibility: 'hidden', transform: 'translateY(-100%)' } as ViewStyle,
    centered: { justifyContent: 'center', paddingTop: 0 },
    panel: {
      width: '100%',
      maxWidth: SHEET_MAX_WIDTH,
      maxHeight: '100%',
      paddingTop: SPACING.lg,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.floating,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    centeredPanel: {
      maxHeight: '85%',
      paddingHorizontal: SPACING.sm,
      paddingBottom: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.sheet,
    },
  });
