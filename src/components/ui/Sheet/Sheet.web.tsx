import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { SheetBackdropContext } from '@/contexts/SheetBackdropContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS, SHADOWS, SPACING, TOAST_CLEARANCE } from '@/styles/tokens/layout';

import { IconButton } from '../IconButton';
import { SHEET_MAX_WIDTH, SheetBody } from './SheetBody';
import type { SheetProps } from './types';
import { useFocusReturn } from './useFocusReturn';

/** A dialog that traps focus and closes on Escape. A narrow window docks it at the bottom. */
export function Sheet<Row>({ onClose, ...bodyProps }: SheetProps<Row>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const backdropColor = useTheme().colors[useContext(SheetBackdropContext)];
  const { isWide } = useLayout();
  useFocusReturn();
  if (!useIsScreenVisible()) return null;

  return (
    <Modal transparent aria-label={bodyProps.title} onRequestClose={onClose}>
      <View style={[styles.container, isWide && styles.centered]}>
        <div
          onClick={() => onClose()}
          style={{ position: 'absolute', inset: 0, background: backdropColor }}
        />
        {/* Takes the initial focus, so that the Enter of a keyboard scanner presses no button. */}
        <View tabIndex={-1} style={[styles.panel, isWide && styles.centeredPanel]}>
          <SheetBody
            {...bodyProps}
            closeButton={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          />
        </View>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingTop: TOAST_CLEARANCE,
    },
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
