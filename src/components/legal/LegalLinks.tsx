import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/styles/tokens/layout';

/** Links to Terms and Privacy, after any links in `children`. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
      <Button
        variant="link"
        label={t('legal.terms.link')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        variant="link"
        label={t('legal.privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
});
