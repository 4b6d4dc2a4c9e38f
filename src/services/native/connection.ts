import NetInfo from '@react-native-community/netinfo';
import type { Connection } from '..';

// Its own test of reachability would call a third party every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection: Connection = {
  subscribe: listener =>
    // While the phone does not know, a request is worth trying.
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected ?? true),
    ),
};
