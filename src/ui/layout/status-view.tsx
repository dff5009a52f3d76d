import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { COLOURS, SPACING, type ColourName } from '../tokens';
import { useIsCompact } from './use-is-compact';

interface StatusViewProps {
  /** `IconRings` or one of the motifs. */
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The pattern of every empty, denied and failed state. It fills the space and centres itself. */
export function StatusView({
  illustration,
  title,
  message,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.status}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="lead" colour="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function IconRings({
  icon,
  colour,
}: {
  icon: LucideIcon;
  colour?: ColourName;
}): ReactElement {
  const padding = useIsCompact() ? 6 : 22;
  return (
    <View style={[styles.ring, { padding, borderColor: COLOURS.raised }]}>
      <View style={[styles.ring, { padding, borderColor: COLOURS.border }]}>
        <View style={styles.disc}>
          <Icon source={icon} size={38} colour={colour} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tight },
  title: { marginTop: SPACING.gap },
  message: { maxWidth: 330 },
  ring: { borderRadius: 999, borderWidth: 1 },
  disc: { padding: 23, borderRadius: 999, backgroundColor: COLOURS.raised },
});
