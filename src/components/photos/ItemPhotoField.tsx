import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { filePicker } from '@/platform/filePicker/filePicker';
import { SPACING } from '@/styles/tokens/layout';

import { PhotoTile } from './PhotoTile';
import { UploadProgress } from './UploadProgress';

interface ItemPhotoFieldProps {
  photoId: string | null;
  /** Receives the id of a photo that the server has stored, or null when it is removed. */
  onChange: (photoId: string | null) => void;
  onUploadingChange: (isUploading: boolean) => void;
}

export function ItemPhotoField({
  photoId,
  onChange,
  onUploadingChange,
}: ItemPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, addPhoto } = usePhotoUpload(onChange, onUploadingChange);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actionTitle = t(photoId ? 'photos.replaceTitle' : 'photos.add');
  const settingsAction = { label: t('photos.openSettings'), onPress: () => Linking.openSettings() };

  return (
    <Field label={t('photos.label')} hint={isOnline ? undefined : t('photos.offline')}>
      <View style={styles.row}>
        <PhotoTile
          photoId={photoId}
          icon="image-outline"
          size={64}
          label={t('photos.description')}
        />
        {state.status === 'uploading' ? (
          <UploadProgress fraction={state.fraction} onCancel={state.cancel} />
        ) : (
          <View style={styles.actions}>
            <Button
              variant="tonal"
              size="small"
              icon={filePicker.canTakePhoto ? 'camera-outline' : 'cloud-upload-outline'}
              label={t(photoId ? 'photos.replace' : 'photos.add')}
              aria-label={actionTitle}
              disabled={!isOnline}
              onPress={() => (filePicker.canTakePhoto ? setIsMenuOpen(true) : addPhoto('library'))}
            />
            {photoId !== null && (
              <IconButton
                icon="trash-outline"
                label={t('photos.remove')}
                onPress={() => onChange(null)}
              />
            )}
          </View>
        )}
      </View>
      {state.status === 'failed' && (
        <Banner
          tone="danger"
          message={state.message}
          action={state.isCameraDenied ? settingsAction : undefined}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={actionTitle}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { icon: 'camera-outline', label: t('photos.take'), onPress: () => addPhoto('camera') },
            {
              icon: 'images-outline',
              label: t('photos.choose'),
              onPress: () => addPhoto('library'),
            },
          ]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
