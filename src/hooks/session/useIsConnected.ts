import { useCallback, useSyncExternalStore } from 'react';
import { useSessionServices } from './session-services';

/** Whether the socket is connected. An effect that depends on it emits its event again after a reconnect. */
export function useIsConnected(): boolean {
  const { connection } = useSessionServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeConnectListener = connection.addListener('connect', onChange);
      const removeDisconnectListener = connection.addListener('disconnect', onChange);
      return () => {
        removeConnectListener();
        removeDisconnectListener();
      };
    },
    [connection],
  );
  return useSyncExternalStore(subscribe, () => connection.isConnected());
}
