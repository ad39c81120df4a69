import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { GearCheckGroups } from '@/domain/gearCheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useStyles';
import { formatDateTime } from '@/i18n/formatDate';
import type { Theme } from '@/styles/theme';
import { SPACING } from '@/styles/tokens/layout';

interface GearCheckSummaryProps {
  groups: GearCheckGroups;
  startedAt: string | null;
  onFinish: () => void;
}

export function GearCheckSummary(summaryProps: GearCheckSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { groups, startedAt } = summaryProps;
  const accountedCount = groups.present.length + groups.loaned.length;
  const totalCount = accountedCount + groups.unseen.length;

  if (accountedCount === totalCount) return <CompletionCard {...summaryProps} />;
  return (
    <View style={styles.progress}>
      <View style={styles.progressTexts}>
        <Text variant="bodyStrong">{t('gearCheck.progress', { accountedCount, totalCount })}</Text>
        <Text variant="detail" color="textSecondary">
          {startedAt
            ? t('gearCheck.startedAt', { time: formatDateTime(startedAt) })
            : t('gearCheck.hint')}
        </Text>
      </View>
      <ProgressBar value={accountedCount} total={totalCount} />
    </View>
  );
}

function CompletionCard({ groups, startedAt, onFinish }: GearCheckSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const counts = { presentCount: groups.present.length, loanedCount: groups.loaned.length };
  useAnnouncement(t('gearCheck.complete.title'));

  return (
    <Card style={styles.completion}>
      <Icon name="checkmark-circle" size={64} color="success" />
      <Text role="heading" variant="heading" color="success" align="center">
        {t('gearCheck.complete.title')}
      </Text>
      <Text color="success" align="center">
        {t(
          counts.loanedCount > 0
            ? 'gearCheck.complete.someLoaned'
            : 'gearCheck.complete.allPresent',
          counts,
        )}
      </Text>
      {startedAt ? (
        <Text variant="detail" color="success" align="center">
          {t('gearCheck.startedAt', { time: formatDateTime(startedAt) })}
        </Text>
      ) : null}
      <Button
        size="large"
        label={t('gearCheck.complete.finish')}
        onPress={onFinish}
        style={styles.finishButton}
      />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    progress: { gap: SPACING.sm },
    progressTexts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
    completion: {
      alignItems: 'center',
      gap: SPACING.xs,
      borderColor: colors.successTint,
      backgroundColor: colors.successTint,
    },
    finishButton: { alignSelf: 'stretch', marginTop: SPACING.md },
  });
