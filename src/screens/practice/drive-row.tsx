import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/format/format-number';
import { getMatchedPct, type PracticeDrive } from '../../domain/practice/review/practice-drive';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { formatDriveDate } from '../shared/drive-date';

export function DriveRow({ drive }: { drive: PracticeDrive }): ReactElement {
  const matchedPct = getMatchedPct(drive);
  return (
    <ListGroup>
      <ListRow
        label={formatDriveDate(drive.startedAt)}
        description={describeDrive(drive)}
        onPress={() => router.navigate(`/review?driveId=${drive.id}`)}
        accessory={
          <>
            {matchedPct !== null && (
              <AppText variant="title" unit="%">
                {matchedPct}
              </AppText>
            )}
            <Icon source={ChevronRight} size={18} colour="muted" />
          </>
        }
      />
    </ListGroup>
  );
}

function describeDrive({ shiftCount, measuredCount, matchedCount }: PracticeDrive): string {
  if (shiftCount === 0) return 'No downshifts';
  if (measuredCount === 0) return `${formatCount(shiftCount, 'downshift')}, not measured`;
  return `${matchedCount} of ${formatCount(measuredCount, 'downshift')} matched`;
}
