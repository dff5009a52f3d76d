import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format/format-number';
import { selectAdvice } from '../../domain/practice/review/advice';
import { summariseGearPairs } from '../../domain/practice/review/gear-pairs';
import { getMatchedPct } from '../../domain/practice/review/practice-drive';
import type { DriveReview } from '../../state/practice/practice-history';
import { AppText } from '../../ui/app-text';
import { LinkButton } from '../../ui/controls/link-button';
import { Touchable } from '../../ui/controls/touchable';
import { Card } from '../../ui/layout/card';
import { Footnote } from '../../ui/layout/footnote';
import { ListGroup } from '../../ui/layout/list-group';
import { SectionHeader } from '../../ui/layout/section-header';
import { AdviceCard } from './advice-card';
import { GearPairRow } from './gear-pair-row';
import { ShiftErrorChart } from './shift-error-chart';

/** The review of a drive with at least one measured shift. */
export function ReviewSummary({ review }: { review: DriveReview }): ReactElement {
  const { drive, shifts, previousDrive } = review;
  const matchedPct = getMatchedPct(drive) ?? 0;
  const changePoints = matchedPct - (getMatchedPct(previousDrive ?? drive) ?? 0);
  const unmeasuredCount = drive.shiftCount - drive.measuredCount;
  const advice = selectAdvice(shifts);
  const shiftsUrl = `/shift?driveId=${drive.id}`;

  return (
    <>
      <View accessible style={styles.headline}>
        <AppText variant="hero" unit="%">
          {matchedPct}
        </AppText>
        <AppText variant="lead" colour="muted">
          {`${drive.matchedCount} of ${formatCount(drive.measuredCount, 'downshift')} matched`}
          {changePoints !== 0 && ' · '}
          {changePoints < 0 && `down ${formatCount(-changePoints, 'point')}`}
          {changePoints > 0 && (
            <AppText
              variant="lead"
              weight="semibold"
              colour="green"
            >{`up ${formatCount(changePoints, 'point')}`}</AppText>
          )}
        </AppText>
      </View>
      <Touchable label="Each downshift" onPress={() => router.navigate(shiftsUrl)}>
        <Card>
          <View style={styles.chartHeader}>
            <AppText variant="overline" colour="muted">
              Each downshift
            </AppText>
            <AppText variant="caption" colour="muted">
              rpm from target
            </AppText>
          </View>
          <ShiftErrorChart shifts={shifts} />
        </Card>
      </Touchable>
      {unmeasuredCount > 0 && (
        <Footnote>{`${formatCount(unmeasuredCount, 'downshift')} had too few readings to measure.`}</Footnote>
      )}
      {advice && <AdviceCard advice={advice} />}
      <SectionHeader
        title="By shift"
        action={<LinkButton label="See all" onPress={() => router.navigate(shiftsUrl)} />}
      />
      <ListGroup>
        {summariseGearPairs(shifts).map((pair) => {
          const pairUrl = `${shiftsUrl}&fromGear=${pair.fromGear}&toGear=${pair.toGear}`;
          return <GearPairRow key={pairUrl} pair={pair} onPress={() => router.navigate(pairUrl)} />;
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: 4 },
  chartHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
