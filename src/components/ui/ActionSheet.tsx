import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

export type SheetAction = ComponentProps<typeof OptionRow>;

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A sheet of actions or choices. It calls `onClose` before the pressed action's `onPress`. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <SheetHeader title={title} subtitle={subtitle} />
      <View>
        {actions.map((action) => (
          <OptionRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
