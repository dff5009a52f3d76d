import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatGearName } from '../../domain/format/format-number';
import { useAppState, useSettings } from '../../state/app-state-context';
import { isCarMoving } from '../../state/connection/connection-state';
import type { JustDriveSession } from '../../state/learning/just-drive-session';
import { useActiveEffect } from '../../state/use-active-effect';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/layout/notice';
import { SPACING } from '../../ui/tokens';
import { formatExampleSpeed } from '../shared/learning/ratio-text';

/** Asks for one gear's number at a time, since one answer often settles the rest. */
export function AmbiguousGears({ justDrive }: { justDrive: JustDriveSession }): ReactElement {
  const { connection } = useAppState();
  const { speedUnit } = useSettings();
  const { result, assignedRatios } = useSnapshot(justDrive.state);
  const isMoving = useSelector(connection.state, isCarMoving);
  useActiveEffect(connection.requestPolling);

  const [ratio, ...tallerRatios] = result.ambiguousRatios;
  const undoButton = assignedRatios.length > 0 && (
    <Button
      label="Undo my choice"
      variant="secondary"
      isDisabled={isMoving}
      onPress={justDrive.clearAssignedGears}
    />
  );

  if (!ratio) {
    return (
      <Notice
        icon={CircleCheck}
        iconColour="green"
        title="Settled"
        message="Every gear from this drive now has its number."
      >
        {undoButton}
      </Notice>
    );
  }
  const { rpmPerKmh, possibleGears } = ratio;
  const subject = tallerRatios.length > 0 ? 'The lowest gear without a number' : 'It';
  const clue = `${subject} does ${formatExampleSpeed(rpmPerKmh, speedUnit)}.`;
  return (
    <Notice
      icon={CircleQuestionMark}
      title={isMoving ? 'Stop the car to choose' : 'Which gear is this?'}
      message={clue}
    >
      <View style={styles.choices}>
        {possibleGears.map((gear) => (
          <Button
            key={gear}
            label={formatGearName(gear)}
            variant="secondary"
            isDisabled={isMoving}
            onPress={() => justDrive.assignGear({ gear, rpmPerKmh })}
            style={styles.choice}
          />
        ))}
      </View>
      {undoButton}
    </Notice>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  choice: { flexGrow: 1, flexBasis: 56 },
});
