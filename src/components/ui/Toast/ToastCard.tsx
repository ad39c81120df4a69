import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { ToastMessage } from '@/platform/feedback';
import type { Theme } from '@/styles/theme';
import { SHADOWS, SPACING } from '@/styles/tokens/layout';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { RowContent } from '../RowContent';
import { TONE_ICONS } from '../toneIcons';

interface ToastCardProps {
  message: ToastMessage;
  onClose: () => void;
}

export const ToastCard = memo(function ToastCard({
  message,
  onClose,
}: ToastCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { tone, title, detail, action } = message;

  function handleActionPress(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Card style={styles.card}>
      <RowContent
        title={title}
        subtitle={detail}
        leading={<Icon name={TONE_ICONS[tone]} size={28} color={tone} />}
        trailing={
          action && (
            <Button
              variant="link"
              size="large"
              label={action.label}
              onPress={handleActionPress}
              style={styles.action}
            />
          )
        }
      />
    </Card>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      justifyContent: 'center',
      minHeight: 66,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderColor: colors.toastBorder,
      backgroundColor: colors.toast,
      boxShadow: SHADOWS.floating,
    },
    action: { marginVertical: -SPACING.xs },
  });
