import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { EventView } from '@/domain/eventView';
import { EVENT_LIMITS } from '@/domain/limits';
import { useImportPlan } from '@/hooks/useImportPlan';
import type { ImportSession } from '@/hooks/useImportPreview';
import { useLayout } from '@/hooks/useLayout';
import { showToast } from '@/platform/feedback';
import { SPACING } from '@/styles/tokens/layout';
import type { ImportPreview } from '@/types/imports';

import { ColumnSettings } from './ColumnSettings';
import { ImportBanners } from './ImportBanners';
import { ImportFileRow } from './ImportFileRow';
import { ImportRowList } from './ImportRowList';
import { type ImportSetting, ImportSettingSheet } from './ImportSettingSheet';

interface ImportPreviewStepProps {
  view: EventView;
  preview: ImportPreview;
  session: ImportSession;
}

/** The Import screen once a file has been read. */
export function ImportPreviewStep({
  view,
  preview,
  session,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const { kind } = preview;
  const { failure, isReading } = session;
  const [openSetting, setOpenSetting] = useState<ImportSetting | null>(null);
  const plan = useImportPlan(view, preview, (count) => {
    showToast({ tone: 'success', title: t(`common.added.${kind}`, { count }) });
    navigation.goBack();
  });
  const { additionCount, remainingCount } = plan;
  const isOverLimit = additionCount > remainingCount;
  const limitMessage = t(`imports.${kind}.overLimit`, {
    limit: EVENT_LIMITS[kind],
    remainingCount,
  });
  const errorMessage = failure?.message ?? (isOverLimit ? limitMessage : plan.errorMessage);

  const settings = (
    <View>
      <ImportFileRow session={session} />
      <ColumnSettings
        preview={preview}
        isDisabled={isReading}
        isCollapsible={!isDesktop}
        onChange={session.applyOptions}
        onSettingPress={setOpenSetting}
      />
    </View>
  );

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={view.event.name}
      exit="close"
      contentWidth={isDesktop ? 'wide' : 'regular'}
      banner={<ImportBanners view={view} />}
      actionError={{
        message: errorMessage,
        action: failure?.retry && { label: t('common.retry'), onPress: failure.retry },
      }}
      mainAction={{
        icon: kind === 'items' ? 'add' : 'person-add-outline',
        label: t(`imports.${kind}.confirm`, { count: additionCount }),
        disabled: additionCount === 0 || isOverLimit || view.event.status === 'closed',
        isLoading: plan.isSaving || isReading,
        onPress: plan.confirmImport,
      }}
    >
      <View style={styles.panes}>
        {isDesktop && (
          <View style={styles.settingsPane}>
            <ScrollContent>{settings}</ScrollContent>
          </View>
        )}
        <View style={styles.rowsPane}>
          <ImportRowList
            eventId={view.event.id}
            plan={plan}
            skippedRows={preview.skipped}
            header={isDesktop ? undefined : settings}
          />
        </View>
      </View>
      {openSetting && (
        <ImportSettingSheet
          setting={openSetting}
          preview={preview}
          onChange={session.applyOptions}
          onClose={() => setOpenSetting(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  // Each pane has its own gutters, and one is enough between them.
  settingsPane: { width: '45%', maxWidth: 480, marginRight: -SPACING.xxl, zIndex: 1 },
  rowsPane: { flex: 1 },
});
