import { type ConfigPlugin, withMainActivity } from "expo/config-plugins";

import { insertCode } from "./insertCode.ts";

const DROP_OLD_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/** A link that restarts a killed app arrives here, before JavaScript can listen. */
const KEEP_NEW_LINK = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * Android gives a recreated activity its first intent again, so a payment link would open Send a second time.
 * JavaScript cannot tell that from a second tap on the same link.
 */
const withoutOldLinks: ConfigPlugin = (config) =>
    withMainActivity(config, (mod) => {
        insertCode(mod, {
            above: /super\.onCreate\(null\)/,
            code: DROP_OLD_LINK,
            tag: "without-old-links",
        });
        return insertCode(mod, {
            above: /override fun onCreate\(/,
            code: KEEP_NEW_LINK,
            tag: "with-new-links",
        });
    });

export default withoutOldLinks;
