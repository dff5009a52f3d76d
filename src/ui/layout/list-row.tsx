import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { SPACING, type ColourName } from '../tokens';

interface ListRowProps {
  label: string;
  description?: string;
  descriptionColour?: ColourName;
  icon?: LucideIcon;
  value?: string;
  /** A control or indicator at the trailing edge, in place of the chevron. */
  accessory?: ReactNode;
  /** Set for a row that shows and hides the content below it. */
  isExpanded?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  descriptionColour = 'muted',
  icon,
  value,
  accessory,
  isExpanded,
  onPress,
}: ListRowProps): ReactElement {
  const chevron = (
    <Icon source={isExpanded ? ChevronDown : ChevronRight} size={18} colour="muted" />
  );
  const content = (
    <>
      {icon && <Icon source={icon} colour="muted" />}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" colour={descriptionColour}>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText colour="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? (onPress && chevron)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      aria-valuetext={[description, value].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 53 },
  text: { flex: 1, paddingVertical: SPACING.gap },
  value: { maxWidth: '45%' },
});
