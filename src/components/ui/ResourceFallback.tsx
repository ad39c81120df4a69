import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/types/resource';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { SkeletonRows } from './SkeletonRows';

/**
 * A screen's body while it has nothing to show. A `ready` resource is shown as not found: the
 * event has loaded, and it lacks the record that the screen is about.
 */
export function ResourceFallback({ resource }: { resource: Resource<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {resource.status === 'loading' && <SkeletonRows />}
      {resource.status === 'error' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.loadFailure.title')}
          message={t('common.loadFailure.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={resource.retry} />
        </EmptyState>
      )}
      {(resource.status === 'not_found' || resource.status === 'ready') && (
        <EmptyState
          icon="help-circle-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button
            label={t('common.notFound.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('Events'))}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
