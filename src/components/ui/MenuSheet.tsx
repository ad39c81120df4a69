import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { groupBy } from '@/utils/collections';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { getRowPosition, ListRow } from './ListRow';
import { Sheet } from './Sheet/Sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Actions of the same group share a card. */
  group?: string;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function MenuSheet({ title, actions, onClose, children }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {[...groupBy(actions, ({ group }) => group ?? '')].map(([group, groupActions]) => (
        <View key={group}>
          {groupActions.map(({ icon, label, isDestructive, onPress }, index) => (
            <ListRow
              key={label}
              isCompact
              title={label}
              leading={
                <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={36} />
              }
              onPress={() => {
                onClose();
                onPress();
              }}
              {...getRowPosition(index, groupActions.length)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
