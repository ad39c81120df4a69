import type { ReactElement } from 'react';

import { ConflictPromptProvider } from '@/components/sync/ConflictPrompt';
import { PausedWhileHidden } from '@/components/ui/PausedWhileHidden';
import { ResourceFallback } from '@/components/ui/ResourceFallback';
import { Screen } from '@/components/ui/Screen';
import type { EventView } from '@/domain/eventView';
import { useEventView } from '@/hooks/useEventView';

interface EventLoaderProps {
  eventId: string;
  /** The screen's title while it is loading, has failed or is not found. */
  title: string;
  /** Returns nothing when the event lacks the record that the screen is about. */
  children: (view: EventView) => ReactElement | null | undefined;
}

export function EventLoader({ eventId, title, children }: EventLoaderProps): ReactElement {
  const resource = useEventView(eventId);
  const view = resource.data;
  const content = view && children(view);
  return (
    <PausedWhileHidden>
      {content ? (
        <ConflictPromptProvider view={view}>{content}</ConflictPromptProvider>
      ) : (
        <Screen title={title} contentWidth="wide">
          <ResourceFallback resource={resource} />
        </Screen>
      )}
    </PausedWhileHidden>
  );
}
