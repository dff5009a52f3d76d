import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { findPeakHoldError, PEAK_HOLD_LIMITS_S } from '../../domain/settings/settings-limits';
import { useAppState } from '../../state/app-state-context';
import { useMotionAvailability } from '../../state/use-motion-availability';
import { Button } from '../../ui/controls/button';
import { ListGroup } from '../../ui/layout/list-group';
import { Notice } from '../../ui/layout/notice';
import { SectionHeader } from '../../ui/layout/section-header';
import { NumberSettingRow } from './number-setting-row';

const UNAVAILABLE_MESSAGES = {
  missing: 'This phone lacks the motion sensors that it needs.',
  denied: 'The app isn’t allowed to use your phone’s motion sensors.',
};

export function GBarSettings(): ReactElement {
  const { systemUi } = useAppState();
  const availability = useMotionAvailability();
  return (
    <>
      <SectionHeader title="G bar" />
      {availability !== 'available' && (
        <Notice
          icon={TriangleAlert}
          title="The G bar is hidden"
          message={UNAVAILABLE_MESSAGES[availability]}
        >
          {availability === 'denied' && (
            <Button
              label="Open settings"
              variant="secondary"
              onPress={() => systemUi.openSystemSettings('app')}
            />
          )}
        </Notice>
      )}
      <ListGroup>
        <NumberSettingRow
          label="Peak hold"
          setting="peakHoldS"
          step={PEAK_HOLD_LIMITS_S.step}
          formatValue={(seconds) => `${seconds.toFixed(1)} s`}
          findError={findPeakHoldError}
        />
      </ListGroup>
    </>
  );
}
