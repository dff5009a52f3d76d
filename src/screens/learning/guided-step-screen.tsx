import { useRef, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { describeNotice, describeStep } from '../../domain/learning/guided/guided-prompts';
import { getCurrentGear } from '../../domain/learning/guided/guided-state';
import { useSettings } from '../../state/app-state-context';
import type { GuidedSession } from '../../state/learning/guided-session';
import type { LearningSession } from '../../state/learning/learning-session';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { useIsCompact } from '../../ui/layout/use-is-compact';
import { HPattern, type GearMark } from '../../ui/motifs/h-pattern';
import { LiveScreen } from '../shared/learning/live-screen';
import { CountdownDial } from './countdown-dial';

const DOUBLE_TAP_MS = 400;

interface GuidedStepScreenProps {
  title: string;
  session: LearningSession;
  guided: GuidedSession;
}

export function GuidedStepScreen({ title, session, guided }: GuidedStepScreenProps): ReactElement {
  const { speedUnit } = useSettings();
  const { step, notice, ratios } = useSnapshot(guided.state);
  const currentGear = getCurrentGear({ step });
  const compactDiscSize = ratios.length > 6 ? 23 : 28;
  const discSize = useIsCompact() ? compactDiscSize : 36;

  function getMark(gear: number): GearMark {
    if (gear === currentGear) return 'current';
    return ratios[gear - 1] === null ? 'unknown' : 'learned';
  }

  return (
    <LiveScreen
      title={title}
      session={session}
      start={guided.start}
      prompt={describeStep(step)}
      warning={notice && describeNotice(notice, speedUnit)}
      renderDial={(size) => <CountdownDial guided={guided} size={size} />}
      gearPattern={<HPattern gearCount={ratios.length} getMark={getMark} discSize={discSize} />}
      footer={<GearActions guided={guided} currentGear={currentGear} />}
    />
  );
}

function GearActions({
  guided,
  currentGear,
}: {
  guided: GuidedSession;
  currentGear: number | null;
}): ReactElement {
  const previousGear = (currentGear ?? 1) - 1;
  const lastPressMs = useRef(-Infinity);

  /** Each press relabels the buttons, so the second half of a double tap would hit another gear. */
  function runUnlessRepeated(action: () => void): void {
    if (performance.now() - lastPressMs.current < DOUBLE_TAP_MS) return;
    lastPressMs.current = performance.now();
    action();
  }

  return (
    <Columns>
      <Button
        label={previousGear > 0 ? `Redo gear ${previousGear}` : 'Redo'}
        variant="secondary"
        isDisabled={previousGear === 0}
        onPress={() => runUnlessRepeated(() => guided.redoGear(previousGear))}
      />
      <Button
        label={currentGear === null ? 'Skip' : `Skip gear ${currentGear}`}
        variant="secondary"
        isDisabled={currentGear === null}
        onPress={() => runUnlessRepeated(guided.skipGear)}
      />
    </Columns>
  );
}
