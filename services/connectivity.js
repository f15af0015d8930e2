import NetInfo from "@react-native-community/netinfo";

export function watchConnection(listener) {
  // By default the library polls a third party's address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
