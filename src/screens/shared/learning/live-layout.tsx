import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prompt } from '../../../domain/learning/prompt';
import type { LearningSession } from '../../../state/learning/learning-session';
import { AppText } from '../../../ui/app-text';
import { useIsCompact } from '../../../ui/layout/use-is-compact';
import { useIsLandscape } from '../../../ui/layout/use-is-landscape';
import { SPACING } from '../../../ui/tokens';
import { LiveReadouts } from './live-readouts';

const MIN_DIAL_SIZE = 140;
const MAX_DIAL_SIZE = 480;
const DIAL_SHARE = 0.92;
/** Room for two lines each, so that the dial stays in place when the texts change. */
const TITLE_HEIGHT = 92;
const CAPTION_HEIGHT = 52;
const MAX_TITLE_WIDTH = 290;

type PromptText = Omit<Prompt, 'speech'>;

export interface LiveLayoutProps {
  session: LearningSession;
  prompt: PromptText;
  /** Replaces the prompt's detail. */
  warning: PromptText | null;
  renderDial: (size: number) => ReactNode;
  gearPattern?: ReactNode;
}

export function LiveLayout({
  session,
  prompt,
  warning,
  renderDial,
  gearPattern,
}: LiveLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isCompact = useIsCompact();
  const instructions = <Instructions prompt={prompt} warning={warning} />;
  const dial = <DialArea renderDial={renderDial} />;
  const readouts = <LiveReadouts session={session} />;

  if (isLandscape) {
    return (
      <View style={styles.row}>
        <View style={styles.landscapeText}>
          {instructions}
          {readouts}
        </View>
        {dial}
        {gearPattern}
      </View>
    );
  }
  return (
    <>
      {instructions}
      <View style={styles.row}>
        {dial}
        {isCompact && gearPattern}
      </View>
      {readouts}
      {!isCompact && gearPattern}
    </>
  );
}

function Instructions({
  prompt,
  warning,
}: Pick<LiveLayoutProps, 'prompt' | 'warning'>): ReactElement {
  return (
    <View style={styles.instructions}>
      <View style={styles.title}>
        <AppText role="heading" variant="prompt" align="center">
          {prompt.title}
        </AppText>
      </View>
      <View style={styles.caption}>
        {warning && (
          <AppText variant="title" colour="amber" align="center">
            {warning.title}
          </AppText>
        )}
        <AppText variant="lead" colour="muted" align="center">
          {(warning ?? prompt).detail}
        </AppText>
      </View>
    </View>
  );
}

/** Fills the remaining space, and draws the dial at the largest size that fits. */
function DialArea({ renderDial }: Pick<LiveLayoutProps, 'renderDial'>): ReactElement {
  const [size, setSize] = useState(MIN_DIAL_SIZE);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(
          Math.max(
            MIN_DIAL_SIZE,
            Math.min(layout.width, layout.height, MAX_DIAL_SIZE) * DIAL_SHARE,
          ),
        )
      }
      style={styles.dialArea}
    >
      <View style={styles.dial}>{renderDial(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.gap },
  landscapeText: { flex: 1.4, justifyContent: 'center', gap: SPACING.tight },
  instructions: { alignItems: 'center', gap: 4 },
  title: { minHeight: TITLE_HEIGHT, maxWidth: MAX_TITLE_WIDTH, justifyContent: 'flex-end' },
  caption: { minHeight: CAPTION_HEIGHT },
  dialArea: {
    flex: 1,
    minWidth: MIN_DIAL_SIZE,
    minHeight: MIN_DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the dial's size cannot feed back into the measured area.
  dial: { position: 'absolute' },
});
