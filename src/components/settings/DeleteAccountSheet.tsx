import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useAccountActions } from '@/hooks/useAccountActions';
import { showToast } from '@/platform/feedback';
import { normalizeForSearch } from '@/utils/text';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.deleteAccount' });
  const { deleteAccount } = useAccountActions();
  const { entitlement } = useEntitlement();
  const [typedText, setTypedText] = useState('');
  const confirmationWord = t('confirmationWord');

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast({ tone: 'success', title: t('deleted') });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      isConfirmDisabled={normalizeForSearch(typedText) !== normalizeForSearch(confirmationWord)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {entitlement.active && <Banner tone="warning" message={t('subscriptionWarning')} />}
      <TextField
        label={t('confirmationLabel', { word: confirmationWord })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
