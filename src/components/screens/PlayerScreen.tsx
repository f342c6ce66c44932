import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function PlayerScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Player" />
    </Screen>
  );
}
