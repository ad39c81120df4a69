import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

interface UploadProgressProps {
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.progress}>
        <Text variant="detail" color="textSecondary">
          {t('photos.uploading', { percentage: Math.round(fraction * 100) })}
        </Text>
        <ProgressBar value={fraction} total={1} />
      </View>
      <IconButton icon="close" label={t('photos.cancelUpload')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: SPACING.sm },
});
