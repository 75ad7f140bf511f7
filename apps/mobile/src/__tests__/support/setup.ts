import "react-native-gesture-handler/jestSetup";

import { resetPhone } from "./phone";

jest.mock("@notifee/react-native", () => require("./nativeModules").notifee);
jest.mock("expo-camera", () => require("./nativeModules").camera);
jest.mock("expo-clipboard", () => require("./nativeModules").clipboard);
jest.mock("expo-file-system", () => require("./nativeModules").fileSystem);
jest.mock(
    "expo-image-manipulator",
    () => require("./nativeModules").imageManipulator,
);
jest.mock(
    "expo-local-authentication",
    () => require("./nativeModules").localAuthentication,
);
jest.mock(
    "expo-screen-capture",
    () => require("./nativeModules").screenCapture,
);
jest.mock("expo-network", () => ({
    addNetworkStateListener: () => ({ remove: () => undefined }),
}));
jest.mock("expo-secure-store", () => require("./nativeModules").secureStore);
jest.mock("expo-sqlite", () => require("./nativeModules").sqlite);
jest.mock("react-native-quick-crypto", () => require("node:crypto"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

beforeEach(resetPhone);
