import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLOURS, ICON_STROKE_WIDTH, type ColourName } from './tokens';

interface IconProps {
  source: LucideIcon;
  size?: number;
  colour?: ColourName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ source: Source, size = 22, colour = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Source size={size} color={COLOURS[colour]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
