import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { LABEL_STOCKS, type LabelStock } from '@/documents/labels/labelStocks';
import {
  getDefaultPrintPreferences,
  mergePrintPreferences,
  type PrintPreferences,
  printPreferencesSchema,
} from '@/documents/printPreferences';

const STORAGE_KEY = 'device/printPreferences';

export interface PrintPreferencesState {
  /** The locale's defaults while `isLoading`, and when nothing valid is stored. */
  preferences: PrintPreferences;
  stock: LabelStock;
  isLoading: boolean;
  updatePreferences: (changes: Partial<PrintPreferences>) => void;
}

export function usePrintPreferences(): PrintPreferencesState {
  const { storage, crashReporter } = useDependencies();
  const [isLoading, setIsLoading] = useState(true);
  const [preferences, setPreferences] = useState(() =>
    getDefaultPrintPreferences(getLocales()[0]?.regionCode),
  );

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then((json) => {
        if (json) setPreferences(printPreferencesSchema.parse(JSON.parse(json)));
      })
      .catch(crashReporter.reportError)
      .finally(() => setIsLoading(false));
  }, [storage, crashReporter]);

  function updatePreferences(changes: Partial<PrintPreferences>): void {
    const nextPreferences = mergePrintPreferences(preferences, changes);
    setPreferences(nextPreferences);
    storage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences)).catch(crashReporter.reportError);
  }

  const stock = LABEL_STOCKS[preferences.paper][preferences.labelSize];
  return { preferences, stock, isLoading, updatePreferences };
}
