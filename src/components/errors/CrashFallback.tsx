import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PhoneHeader } from '@/components/ui/Header/PhoneHeader';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';

export function CrashFallback({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <PhoneHeader title={t('common.appName')} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button icon="refresh" label={t('crash.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    content: {
      flexGrow: 1,
      alignSelf: 'center',
      justifyContent: 'center',
      width: '100%',
      maxWidth: CONTENT_WIDTH.form,
      padding: SPACING.lg,
    },
  });
