import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../tokens';

/** Holds the function that plays a light haptic. */
export const HapticContext = createContext<() => void>(() => {});

interface TouchableProps extends Pick<
  PressableProps,
  'disabled' | 'aria-checked' | 'aria-busy' | 'aria-expanded' | 'aria-valuetext'
> {
  label: string;
  role?: 'button' | 'radio';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a pressed state and a haptic. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = useContext(HapticContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
