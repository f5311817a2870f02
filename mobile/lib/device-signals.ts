import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { useConnectionStore } from '@/store/connection.store';

function noteNetwork({ isConnected }: NetworkState): void {
  // An unknown state counts as online: the socket finds out soon enough.
  const hasNetwork = isConnected !== false;
  useConnectionStore.setState({ hasNetwork });
  onlineManager.setOnline(hasNetwork);
}

/** Follows the network and the app's return to the foreground, until the result is called. */
export function watchDevice(): () => void {
  void getNetworkStateAsync().then(noteNetwork);
  const subscriptions = [
    addNetworkStateListener(noteNetwork),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
