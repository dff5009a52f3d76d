import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../ui/layout/notice';
import { IconRings, StatusView } from '../../../ui/layout/status-view';
import { useIsLandscape } from '../../../ui/layout/use-is-landscape';
import { COLOURS, RADII } from '../../../ui/tokens';
import type { ResultText } from './result-text';

/** A result above other content. The outline sets it apart from the cards below. */
export function ResultNotice(text: ResultText): ReactElement {
  return (
    <View style={[styles.outline, { borderColor: COLOURS[text.iconColour] }]}>
      <Notice {...text} />
    </View>
  );
}

/** A result as the subject of the screen. Landscape has no room for the illustration. */
export function ResultView(text: ResultText): ReactElement {
  if (useIsLandscape()) return <ResultNotice {...text} />;
  const illustration = <IconRings icon={text.icon} colour={text.iconColour} />;
  return <StatusView illustration={illustration} title={text.title} message={text.message} />;
}

const styles = StyleSheet.create({ outline: { borderWidth: 1, borderRadius: RADII.card + 1 } });
