import { useEffect, useState } from 'react';

import { getLocationPath } from '@/platform/location/location';

/** The path of an event's page that was opened while signed out, until the next session ends. */
export function useLinkedPath(isSignedIn: boolean): string | null {
  const [linkedPath, setLinkedPath] = useState(() => (isSignedIn ? null : getLocationPath()));
  useEffect(() => (isSignedIn ? () => setLinkedPath(null) : undefined), [isSignedIn]);
  return linkedPath?.startsWith('/events/') ? linkedPath : null;
}
