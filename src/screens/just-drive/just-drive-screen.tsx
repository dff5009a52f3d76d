import { useState, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { formatCount } from '../../domain/format/format-number';
import { describeProgress } from '../../domain/learning/just-drive/just-drive-prompts';
import { createJustDriveSession } from '../../state/learning/just-drive-session';
import { Button } from '../../ui/controls/button';
import { LearningRoute, type LearningDriveProps } from '../shared/learning/learning-route';
import { LearningSummary } from '../shared/learning/learning-summary';
import { LiveScreen } from '../shared/learning/live-screen';
import { useLeaveConfirmation } from '../shared/use-leave-confirmation';
import { AmbiguousGears } from './ambiguous-gears';
import { GearDial } from './gear-dial';

const DISCARD_CONFIRMATION = {
  title: 'Leave gears without a number?',
  message: 'A gear is saved only once it has its number.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function JustDriveScreen(): ReactElement {
  return <LearningRoute title="Just drive" Drive={JustDrive} />;
}

function JustDrive({ title, session, storedRatios }: LearningDriveProps): ReactElement {
  const [justDrive] = useState(() => createJustDriveSession(session, storedRatios));
  const { result, idleRpm, assignedRatios, isFinished } = useSnapshot(justDrive.state);
  const ratios = result.rpmPerKmh;
  const ambiguousCount = result.ambiguousRatios.length;
  useLeaveConfirmation(ambiguousCount > 0, DISCARD_CONFIRMATION);

  if (isFinished) {
    return (
      <LearningSummary
        title={title}
        session={session}
        values={{ ratios, idleRpm }}
        samples={justDrive.getChartSamples()}
        secondaryAction={
          ratios.includes(null) && (
            <Button
              label="Keep driving"
              variant="secondary"
              onPress={() => justDrive.setFinished(false)}
            />
          )
        }
      >
        {ambiguousCount + assignedRatios.length > 0 && <AmbiguousGears justDrive={justDrive} />}
      </LearningSummary>
    );
  }

  const ambiguityWarning = {
    title: `${formatCount(ambiguousCount, 'gear')} without a number`,
    detail: 'Use the others, or finish and choose.',
  };
  return (
    <LiveScreen
      title={title}
      session={session}
      start={justDrive.start}
      prompt={describeProgress(ratios)}
      warning={ambiguousCount > 0 ? ambiguityWarning : null}
      renderDial={(size) => <GearDial ratios={ratios} size={size} />}
      footer={
        <Button label="Finish" variant="secondary" onPress={() => justDrive.setFinished(true)} />
      }
    />
  );
}
