import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function EditScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Edit" />
    </Screen>
  );
}
