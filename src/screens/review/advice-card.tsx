import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { formatGearName, formatInteger, roundToStep } from '../../domain/format/format-number';
import type { Advice } from '../../domain/practice/review/advice';
import { Notice } from '../../ui/layout/notice';

const FAULT_TEXTS: Record<Advice['fault'], { remedy: string; finding: string }> = {
  'too-low': { remedy: 'Blip a little more', finding: 'were too low, typically by' },
  'too-high': { remedy: 'Blip a little less', finding: 'were too high, typically by' },
  late: {
    remedy: 'Let the clutch up sooner',
    finding: 'were late, with the revs typically short by',
  },
  'no-blip': {
    remedy: 'Add a blip',
    finding: 'had none, so the clutch typically dragged the engine up by',
  },
};

export function AdviceCard({ advice }: { advice: Advice }): ReactElement {
  const { remedy, finding } = FAULT_TEXTS[advice.fault];
  const gear = advice.toGear === null ? '' : ` into ${formatGearName(advice.toGear)}`;
  const errorRpm = formatInteger(roundToStep(advice.typicalErrorRpm, 10));
  return (
    <Notice
      icon={Lightbulb}
      title={`${remedy}${gear}`}
      message={`${advice.faultCount} of your ${advice.shiftCount} shifts${gear} ${finding} ${errorRpm} rpm.`}
    />
  );
}
