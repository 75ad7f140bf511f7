import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { AppState, NativeModules } from "react-native";

import { phone, resetPhone } from "./phone";

jest.mock("@notifee/react-native", () => require("./nativeModules").notifee);
// A glyph would otherwise count as part of its control's name.
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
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
    NetworkStateType: { ETHERNET: "ETHERNET", WIFI: "WIFI" },
    getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock("expo-secure-store", () => require("./nativeModules").secureStore);
jest.mock("expo-sqlite", () => require("./nativeModules").sqlite);
jest.mock("../../lib/base64", () => require("../../lib/base64.web"));
jest.mock("react-native-nitro-image", () => require("./nitroImage"));
jest.mock("react-native-quick-crypto", () => require("node:crypto"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("../../lib/platform/config", () => ({
    canChangeServer: true,
    readConfig: () => ({
        network: {
            chainId: 31337,
            isTest: true,
            name: "Test network",
            tokens: [],
        },
        serverUrl: "https://built-in.test",
    }),
}));
jest.mock("../../lib/platform", () => ({
    platform: {
        ...jest.requireActual("../../lib/platform").platform,
        link: require("./nativeModules").offlineLink,
    },
}));

// The WebView's own JavaScript runs. Only its native view and module are stand-ins.
jest.mock(
    "react-native-webview/lib/RNCWebViewNativeComponent",
    () => require("./webView").view,
);
NativeModules.RNCWebViewModule = require("./webView").nativeModule;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
    resetPhone();
    await AsyncStorage.clear();
    AppState.currentState = "active";
    AppState.addEventListener = (_, listener) => {
        phone.appStateListeners.add(listener);
        return { remove: () => phone.appStateListeners.delete(listener) };
    };
});
