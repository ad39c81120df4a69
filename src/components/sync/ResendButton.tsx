import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSyncControls } from '@/hooks/useSyncControls';
import { SPACING } from '@/styles/tokens/layout';

interface ResendButtonProps {
  eventId: string;
  shouldReopen: boolean;
}

export function ResendButton({ eventId, shouldReopen }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { resendRefused } = useSyncControls();
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    resendRefused(eventId, { reopen: shouldReopen }),
  );
  return (
    <View style={styles.container}>
      <ErrorBanner message={errorMessage} />
      <Button
        icon="refresh"
        label={t(`syncStatus.${shouldReopen ? 'reopenAndResend' : 'resend'}`)}
        isLoading={isRunning}
        onPress={runAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.md },
});
