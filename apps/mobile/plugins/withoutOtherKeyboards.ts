import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

import { insertCode } from "./insertCode.ts";

const REFUSE_KEYBOARDS = `  @objc(application:shouldAllowExtensionPointIdentifier:)
  func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier extensionPointIdentifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    return extensionPointIdentifier != .keyboard
  }`;

/** Another maker's keyboard would see the recovery phrase and every message. iOS can refuse them only for a whole app. */
const withoutOtherKeyboards: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) =>
        insertCode(mod, {
            above: /var window: UIWindow\?/,
            code: REFUSE_KEYBOARDS,
            tag: "without-other-keyboards",
        }),
    );

export default withoutOtherKeyboards;
