import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ControlSize } from '@/styles/tokens/layout';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet/Sheet';
import type { SheetProps } from './Sheet/types';
import { Text } from './Text';

interface ConfirmSheetProps<Row> extends Pick<SheetProps<Row>, 'list'> {
  title: string;
  /** For a destructive action, says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  buttonSize?: ControlSize;
  /** A rejection is shown in the sheet, which stays open. On success the parent unmounts it. */
  onConfirm: () => void | Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet<Row>({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  buttonSize,
  onConfirm,
  onClose,
  list,
  children,
}: ConfirmSheetProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(onConfirm);

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        <Button
          variant="outline"
          size={buttonSize}
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          size={buttonSize}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          isLoading={isRunning}
          onPress={runAction}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={title} list={list} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
