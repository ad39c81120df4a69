// PLACEHOLDER: overwrite.
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Sidebar(_props: { currentEventId: string | undefined }): ReactElement {
  return <View style={{ width: 280, backgroundColor: '#1E2A78' }} />;
}
