import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import {
    AppState,
    Linking,
    NativeModules,
    Platform,
    Share,
} from "react-native";

import { resetOs, wakeups } from "./backgroundModules";
import { saveAs } from "./files";
import { moveKeyboard } from "./keyboard";
import { fetchModule, OfflineWebSocket } from "./network";
import { phone, resetPhone } from "./phone";

jest.mock(
    "@notifee/react-native",
    () => require("./backgroundModules").notifee,
);
jest.mock(
    "expo-background-task",
    () => require("./backgroundModules").backgroundTask,
);
jest.mock(
    "expo-task-manager",
    () => require("./backgroundModules").taskManager,
);
globalThis.expo.modules.Wakeups = wakeups;
// A glyph would otherwise count as part of its control's name.
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("expo-camera", () => require("./nativeModules").camera);
jest.mock("expo-clipboard", () => require("./nativeModules").clipboard);
jest.mock("expo-constants", () => ({
    expoConfig: { ios: { bundleIdentifier: "org.ecmw.app" } },
}));
jest.mock("expo-document-picker", () => require("./files").documentPicker);
jest.mock("expo-file-system", () => require("./files").fileSystem);
jest.mock("expo-image-picker", () => require("./files").imagePicker);
jest.mock("expo-image-manipulator", () => require("./files").imageManipulator);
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
            blockSeconds: 12,
            chainId: 31337,
            isTest: true,
            name: "Test network",
            tokens: [],
        },
        serverUrl: "https://built-in.test",
    }),
}));

Object.assign(globalThis.expo.modules, {
    ExpoFetchModule: fetchModule,
    ...(Platform.OS === "android" && { SaveAs: saveAs }),
});
globalThis.WebSocket = OfflineWebSocket;

jest.mock("react-native/Libraries/Modal/Modal", () => ({
    default: require("./keyboard").modal(
        jest.requireActual("@react-native/jest-preset/jest/mocks/Modal")
            .default,
    ),
}));
jest.mock("react-native/Libraries/Components/TextInput/TextInput", () => ({
    default: require("./keyboard").textInput(
        jest.requireActual("@react-native/jest-preset/jest/mocks/TextInput")
            .default,
    ),
}));

// The WebView's own JavaScript runs. Only its native view and module are stand-ins.
jest.mock(
    "react-native-webview/lib/RNCWebViewNativeComponent",
    () => require("./webView").view,
);
NativeModules.RNCWebViewModule = require("./webView").nativeModule;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
    // The client changes the state at times of its own, which no act() can cover.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    moveKeyboard(false);
    resetPhone();
    Linking.getInitialURL = async () => phone.launchLink;
    Share.share = async ({ message }) => void phone.shared.push(message);
    await AsyncStorage.clear();
    resetOs();
    AppState.currentState = "active";
    AppState.addEventListener = (_, listener) => {
        phone.appStateListeners.add(listener);
        return { remove: () => phone.appStateListeners.delete(listener) };
    };
});
