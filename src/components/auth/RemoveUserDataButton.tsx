import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeviceCleanup } from '@/hooks/useDeviceCleanup';

/** For a user who cannot sign in to sign out, as when another device has deleted the account. */
export function RemoveUserDataButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const removeUserFromDevice = useDeviceCleanup();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('auth.expired.removeLink')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('auth.expired.removeTitle')}
          message={t('auth.expired.removeMessage')}
          confirmLabel={t('auth.expired.removeConfirm')}
          onConfirm={() => removeUserFromDevice(userId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
