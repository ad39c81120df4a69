import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

export function LegalDocument({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });
  return (
    <Screen title={t(`legal.${name}.title`)} contentWidth="form">
      <ScrollContent gap={SPACING.xl}>
        {/* The page has no control, and a keyboard can scroll it only from a focused element. */}
        <Card variant="highlighted" tabIndex={0}>
          <Text variant="bodyStrong">{t(`legal.${name}.summary`)}</Text>
        </Card>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="title">
              {heading}
            </Text>
            <Text color="textSecondary" selectable style={styles.body}>
              {body}
            </Text>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  body: { lineHeight: 24 },
});
