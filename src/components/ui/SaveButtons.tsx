import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { DESKTOP_ACTION_WIDTH } from '@/styles/tokens/layout';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface SaveButtonsProps {
  onSave: () => void;
  /** Omitted when the form edits an existing record. */
  onSaveAndAddAnother?: () => void;
  disabled?: boolean;
}

export function SaveButtons({
  onSave,
  onSaveAndAddAnother,
  disabled,
}: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <ButtonRow>
      {onSaveAndAddAnother && (
        <Button
          variant="outline"
          label={t('common.saveAndAddAnother')}
          disabled={disabled}
          onPress={onSaveAndAddAnother}
        />
      )}
      <Button
        label={t('common.save')}
        disabled={disabled}
        onPress={onSave}
        style={isWide && styles.wideSave}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  wideSave: { minWidth: DESKTOP_ACTION_WIDTH },
});
