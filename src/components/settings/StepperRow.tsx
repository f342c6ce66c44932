import type { ComponentProps, ReactElement } from 'react';

import { Stepper } from '../ui/Stepper';
import { SettingsRow } from './SettingsRow';

export function StepperRow(stepperProps: ComponentProps<typeof Stepper>): ReactElement {
  return (
    <SettingsRow label={stepperProps.name}>
      <Stepper {...stepperProps} />
    </SettingsRow>
  );
}
