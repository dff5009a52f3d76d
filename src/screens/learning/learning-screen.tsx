import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useSettings } from '../../state/app-state-context';
import { createGuidedSession } from '../../state/learning/guided-session';
import { IconButton } from '../../ui/controls/icon-button';
import { LearningRoute, type LearningDriveProps } from '../shared/learning/learning-route';
import { LearningSummary } from '../shared/learning/learning-summary';
import { GuidedStepScreen } from './guided-step-screen';

export function LearningScreen(): ReactElement {
  return <LearningRoute title="Learning drive" Drive={GuidedDrive} />;
}

function GuidedDrive({ title, session, storedRatios }: LearningDriveProps): ReactElement {
  const { speedUnit } = useSettings();
  const [guided] = useState(() => createGuidedSession(session, storedRatios, speedUnit));
  const { step, ratios, idleRpm } = useSnapshot(guided.state);

  if (step.kind !== 'summary') {
    return <GuidedStepScreen title={title} session={session} guided={guided} />;
  }
  return (
    <LearningSummary
      title={title}
      session={session}
      values={{ ratios, idleRpm }}
      renderGearAction={(gear) => (
        <IconButton
          label={`Redo gear ${gear}`}
          icon={RotateCcw}
          iconSize={20}
          onPress={() => guided.redoGear(gear)}
        />
      )}
    />
  );
}
