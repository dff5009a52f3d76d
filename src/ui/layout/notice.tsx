import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { SPACING, type ColourName } from '../tokens';
import { Card } from './card';

interface NoticeProps {
  icon: LucideIcon;
  iconColour?: ColourName;
  title: string;
  message: string;
  /** Actions below the message. */
  children?: ReactNode;
}

/** A card with advice, a warning or an outcome. */
export function Notice({
  icon,
  iconColour = 'amber',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card>
      <View accessible aria-live="polite" style={styles.row}>
        <Icon source={icon} colour={iconColour} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText colour="muted">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
