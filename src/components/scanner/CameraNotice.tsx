import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import { cameraDevice } from '@/platform/camera/cameraDevice';

interface CameraNoticeProps {
  camera: CameraAccess;
  /** Makes the notice compact and adds a code entry button, for a screen with no code field. */
  onTypeCode?: () => void;
}

/** Explains why the camera cannot be used and offers the remedy; null if there is no problem. */
export function CameraNotice({ camera, onTypeCode }: CameraNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { problem, requestAccess } = camera;
  if (!problem) return null;

  const openSettings = problem === 'denied' ? cameraDevice.openSettings : null;
  const textKey = problem === 'denied' && !openSettings ? 'deniedInBrowser' : problem;
  const title = t(`scanner.access.${textKey}.title`);
  const message = t(`scanner.access.${textKey}.message`);
  const action = {
    label: t(`scanner.access.${textKey}.action`),
    onPress: openSettings ?? requestAccess,
  };

  if (!onTypeCode) {
    return (
      <EmptyState icon="camera-outline" title={title} message={message}>
        <Button size="large" {...action} />
      </EmptyState>
    );
  }
  return (
    <Card>
      <Text variant="detail" color="textSecondary">
        <Text variant="label">{title}</Text>
        {`\n${message}`}
      </Text>
      <ButtonRow>
        <Button variant="tonal" size="small" {...action} />
        <Button
          variant="tonal"
          size="small"
          label={t('scanner.codeEntry.title')}
          onPress={onTypeCode}
        />
      </ButtonRow>
    </Card>
  );
}
