import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import type { ColourName } from '../tokens';

interface StatisticProps {
  value: string;
  unit: string;
  label: string;
  colour?: ColourName;
}

/** A large figure with its unit, above its label. */
export function Statistic({ value, unit, label, colour }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value} ${unit}`}>
      <AppText variant="display" weight="semibold" colour={colour} unit={unit}>
        {value}
      </AppText>
      <AppText variant="caption" colour="muted">
        {label}
      </AppText>
    </View>
  );
}
