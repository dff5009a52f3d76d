import Unplug from 'lucide-react-native/icons/unplug';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../../state/app-state-context';
import { useActiveEffect } from '../../../state/use-active-effect';
import { IconButton } from '../../../ui/controls/icon-button';
import { Icon } from '../../../ui/icon';
import { Screen } from '../../../ui/layout/screen';
import { useIsLandscape } from '../../../ui/layout/use-is-landscape';
import { ConnectionGate } from '../connection-gate';
import { LiveLayout, type LiveLayoutProps } from './live-layout';
import { ProgressRing } from './progress-ring';

const SAVE_WARNING = { title: 'Couldn’t save', detail: 'Carry on, and try again at the end.' };

interface LiveScreenProps extends LiveLayoutProps {
  title: string;
  /** Follows the car until the returned function is called; must be memoised. */
  start: () => () => void;
  footer: ReactNode;
}

/** A learning drive under way. It connects by itself and shows its content once connected. */
export function LiveScreen({ title, start, footer, ...layout }: LiveScreenProps): ReactElement {
  const { status } = useSnapshot(useAppState().connection.state);
  const { isMuted, hasSaveFailed } = useSnapshot(layout.session.state);
  const isLandscape = useIsLandscape();
  useActiveEffect(start);

  return (
    <ConnectionGate title={title}>
      <Screen
        title={title}
        backButton="close"
        isWide={isLandscape}
        headerAction={
          <IconButton
            label={isMuted ? 'Unmute prompts' : 'Mute prompts'}
            icon={isMuted ? VolumeX : Volume2}
            onPress={layout.session.toggleMute}
          />
        }
        footer={footer}
      >
        {status.phase === 'ready' ? (
          <LiveLayout
            {...layout}
            warning={layout.warning ?? (hasSaveFailed ? SAVE_WARNING : null)}
          />
        ) : (
          <LiveLayout
            {...layout}
            prompt={{ title: 'Connection lost', detail: '' }}
            warning={{ title: 'Reconnecting…', detail: 'The gears you have finished are kept.' }}
            renderDial={(size) => (
              <ProgressRing size={size} progress={0}>
                <Icon source={Unplug} size={size / 3} colour="amber" />
              </ProgressRing>
            )}
          />
        )}
      </Screen>
    </ConnectionGate>
  );
}
