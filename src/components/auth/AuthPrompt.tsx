import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface AuthPromptProps {
  question: string;
  linkLabel: string;
  onPress: () => void;
}

export function AuthPrompt({ question, linkLabel, onPress }: AuthPromptProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="detail" color="textSecondary">
        {question}
      </Text>
      <Button variant="link" label={linkLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
