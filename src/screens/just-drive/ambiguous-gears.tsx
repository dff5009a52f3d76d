import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatGearName } from '../../domain/format/format-number';
import type { AmbiguousRatio } from '../../domain/learning/just-drive/ratio-learner';
import { useAppState, useSettings } from '../../state/app-state-context';
import { isCarMoving } from '../../state/connection/connection-state';
import type { JustDriveSession } from '../../state/learning/just-drive-session';
import { useActiveEffect } from '../../state/use-active-effect';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/layout/notice';
import { SPACING } from '../../ui/tokens';
import { formatExampleSpeed } from '../shared/ratio-text';

/** Asks for one gear's number at a time, since one answer often settles the rest. */
export function AmbiguousGears({ justDrive }: { justDrive: JustDriveSession }): ReactElement {
  const { connection } = useAppState();
  const { result, assignedRatios } = useSnapshot(justDrive.state);
  const isMoving = useSelector(connection.state, isCarMoving);
  useActiveEffect(connection.requestPolling);

  if (isMoving) {
    return (
      <Notice
        icon={CircleQuestionMark}
        title="Stop the car to continue"
        message="This drive didn’t show the number of every gear it found."
      />
    );
  }
  const questions = [...assignedRatios, ...result.ambiguousRatios.slice(0, 1)];
  return (
    <>
      {questions.map((ratio) => (
        <GearQuestion
          key={ratio.rpmPerKmh}
          ratio={ratio}
          onAnswer={(gear) => justDrive.assignGear(ratio, gear)}
        />
      ))}
    </>
  );
}

interface GearQuestionProps {
  /** `gear` is the answer given so far. */
  ratio: AmbiguousRatio & { gear?: number };
  onAnswer: (gear: number | null) => void;
}

function GearQuestion({ ratio, onAnswer }: GearQuestionProps): ReactElement {
  const { speedUnit } = useSettings();
  const heading =
    ratio.gear === undefined
      ? { icon: CircleQuestionMark, title: 'Which gear is this?' }
      : {
          icon: CircleCheck,
          iconColour: 'green' as const,
          title: `This is ${formatGearName(ratio.gear)} gear`,
        };
  return (
    <Notice {...heading} message={`It does ${formatExampleSpeed(ratio.rpmPerKmh, speedUnit)}.`}>
      <View style={styles.choices}>
        {ratio.possibleGears.map((gear) => (
          <Button
            key={gear}
            label={formatGearName(gear)}
            variant={gear === ratio.gear ? 'primary' : 'secondary'}
            onPress={() => onAnswer(gear)}
            style={styles.choice}
          />
        ))}
      </View>
      {ratio.gear !== undefined && (
        <Button label="Undo my choice" variant="plain" onPress={() => onAnswer(null)} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  choice: { flexGrow: 1, minWidth: 56 },
});
