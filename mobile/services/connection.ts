import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send } from './api';

const PROBE_INTERVAL_MS = 4000;

// Its outcome is recorded by the transport, like that of any call.
const probe = () => void send('getHealth', {}).catch(() => undefined);

/** Online means that our server answers. While it does not, it is asked again and again. */
export function watchConnection(): () => void {
  // Left on, this check would call a third party from iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) probe();
  });
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) probe();
  }, PROBE_INTERVAL_MS);

  return () => {
    stopNetwork();
    foreground.remove();
    clearInterval(timer);
  };
}
