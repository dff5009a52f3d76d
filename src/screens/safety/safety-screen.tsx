import type { ReactElement } from 'react';

import { Screen } from '../../ui/layout/screen';
import { SafetyPoints } from './safety-points';

export function SafetyScreen(): ReactElement {
  return (
    <Screen title="Safety notice">
      <SafetyPoints />
    </Screen>
  );
}
