import type { Database } from "../core/database/index.ts";
import type { TransportPlatform } from "../core/platform.ts";

import { Tasks } from "../core/tasks/index.ts";
import { Http } from "../core/transport/index.ts";
import { DeletionNotices, Directory, type Self } from "../identity/index.ts";
import { AccountDeletion } from "../privacy/index.ts";

/** Makes the few services that a deletion needs, without an `Account`. */
export function wireDeletion(
    platform: TransportPlatform,
    serverUrl: string,
    db: Database,
    self: Self,
): AccountDeletion {
    const { clock, primitives } = platform;
    const { accountSecret, chatKey: ownKey } = self;
    // Its errors go to the screen, as the deletion's problem.
    const tasks = new Tasks(clock, primitives, () => undefined);
    const http = new Http(platform, serverUrl, self.chat);
    tasks.onStop(() => http.forgetIdentity());
    return new AccountDeletion({
        db,
        directory: new Directory({ clock, db, http, ownKey, primitives }),
        http,
        notices: new DeletionNotices({ accountSecret, http, primitives }),
        primitives,
        self,
        tasks,
    });
}
