import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseTypedLabelCode } from '@/domain/labelCodes';

interface CodeEntryFormProps {
  /** Focuses the field and fills the button, where the form is all that is shown. */
  isPrimary?: boolean;
  hint?: string;
  onSubmit: (labelCode: string) => void;
}

export function CodeEntryForm({
  isPrimary = false,
  hint,
  onSubmit,
}: CodeEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const labelCode = parseTypedLabelCode(text);
    setRejectedText(labelCode ? null : text);
    if (!labelCode) return;
    setText('');
    onSubmit(labelCode);
  }

  return (
    <>
      <TextField
        label={t('scanner.codeEntry.label')}
        hint={hint ?? t('scanner.codeEntry.hint')}
        error={text === rejectedText ? t('scanner.codeEntry.invalid') : undefined}
        icon="keypad-outline"
        size="large"
        isMonospace
        autoFocus={isPrimary}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button
        variant={isPrimary ? 'primary' : 'outline'}
        size="large"
        label={t('scanner.codeEntry.submit')}
        onPress={submitText}
      />
    </>
  );
}
