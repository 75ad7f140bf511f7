import type { Database } from "../core/database/index.ts";
import type { TransportPlatform } from "../core/platform.ts";

import { Tasks } from "../core/tasks/index.ts";
import { AccountSocket, AnonymousSocket } from "../core/transport/index.ts";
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
    const server = { url: serverUrl };
    const anonymous = new AnonymousSocket(platform, server);
    const socket = new AccountSocket(platform, server, { chat: self.chat });
    for (const each of [anonymous, socket]) tasks.onStop(() => each.stop());
    return new AccountDeletion({
        anonymous,
        clock,
        db,
        directory: new Directory({
            anonymous,
            clock,
            db,
            socket,
            ownKey,
            primitives,
        }),
        socket,
        notices: new DeletionNotices({ accountSecret, socket, primitives }),
        primitives,
        self,
        tasks,
    });
}
