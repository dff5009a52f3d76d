import { useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { useAdapterConnection } from '../../state/connection/use-adapter-connection';
import { ConnectionScreen } from './connection-screen';
import { KeepAwake } from './keep-awake';

interface ConnectionGateProps {
  title: string;
  children: ReactNode;
}

/**
 * Wraps a screen that is used while driving. It connects by itself, keeps the display on, defers
 * purchase updates, and shows `children` while the adapter is ready or reconnecting.
 */
export function ConnectionGate({ title, children }: ConnectionGateProps): ReactElement {
  const { connection, entitlement } = useAppState();
  const { phase } = useSnapshot(connection.state).status;
  const isConnected = phase === 'ready' || phase === 'reconnecting';
  useAdapterConnection();
  useFocusEffect(entitlement.deferUpdates);

  return (
    <>
      {phase !== 'idle' && phase !== 'failed' && <KeepAwake />}
      {isConnected ? children : <ConnectionScreen title={title} backButton="close" />}
    </>
  );
}
