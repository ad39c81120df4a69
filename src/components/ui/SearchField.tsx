import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the accessible name. Large text shows only "Search", which fits. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => inputProps.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={inputProps.placeholder}
      icon="search-outline"
      accessory={inputProps.value ? clearButton : null}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      placeholder={hasLargeText ? t('common.search') : inputProps.placeholder}
    />
  );
}
