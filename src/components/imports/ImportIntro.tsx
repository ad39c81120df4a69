import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { filePicker } from '@/platform/filePicker/filePicker';
import type { ImportKind } from '@/types/imports';

const TIPS = [
  { key: 'columns', icon: 'grid-outline' },
  { key: 'preview', icon: 'eye-outline' },
  { key: 'duplicates', icon: 'copy-outline' },
] as const;

interface ImportIntroProps {
  kind: ImportKind;
  /** The button that opens the picker, where it is not in the screen's footer. */
  action?: ReactElement;
}

export function ImportIntro({ kind, action }: ImportIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        isFirstUse
        icon="document-text-outline"
        title={t(`imports.${kind}.introTitle`)}
        message={t(`imports.${kind}.introMessage`)}
      >
        {action && (
          <>
            {action}
            {filePicker.onFileDrop && (
              <Text variant="detail" color="textSecondary" align="center">
                {t('imports.dropHint')}
              </Text>
            )}
          </>
        )}
      </EmptyState>
      <View>
        {TIPS.map(({ key, icon }, index) => (
          <ListRow
            key={key}
            title={t(`imports.tips.${key}.title`)}
            subtitle={t(`imports.tips.${key}.detail`)}
            leading={<IconTile icon={icon} size={36} />}
            {...getRowPosition(index, TIPS.length)}
          />
        ))}
      </View>
    </>
  );
}
