import { View } from "react-native";

import { phone } from "./phone";

function recorder(name, skipped = 0) {
    return async (...args) =>
        void phone.webViewCalls.push([name, ...args.slice(skipped)]);
}

export const view = {
    __esModule: true,
    default: (props) => <View {...props} testID="web-view" />,
    /** Each command takes the view as its first argument. */
    Commands: new Proxy({}, { get: (_, name) => recorder(name, 1) }),
};

export const nativeModule = {
    clearSiteData: recorder("clearSiteData"),
    shouldStartLoadWithLockIdentifier: recorder("shouldStart"),
};
