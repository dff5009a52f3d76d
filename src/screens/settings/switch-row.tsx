import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useSettings } from '../../state/app-state-context';
import { ListRow } from '../../ui/layout/list-row';
import { COLOURS } from '../../ui/tokens';
import { useUpdateSettings } from './use-update-settings';

interface SwitchRowProps {
  label: string;
  setting: 'revMatchEnabled' | 'shiftTonesEnabled';
}

export function SwitchRow({ label, setting }: SwitchRowProps): ReactElement {
  const isOn = useSettings()[setting];
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      label={label}
      accessory={
        <Switch
          aria-label={label}
          value={isOn}
          onValueChange={(value) => void updateSettings({ [setting]: value })}
          trackColor={{ false: COLOURS.line, true: COLOURS.green }}
          thumbColor={COLOURS.text}
          ios_backgroundColor={COLOURS.line}
          // On iOS, Switch aligns itself to the start of its row by default.
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
