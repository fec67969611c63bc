import NetInfo from '@react-native-community/netinfo';

export const onNetworkChange = (healthUrl, listener) => {
  // Before any listener, or NetInfo asks a host of Google's whether the internet is there.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
