import { catchUpFrame } from "@ecmw/wire/relay";

import type { Database } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket } from "../core/transport/index.ts";
import type { Enrolment, Prekeys } from "../identity/index.ts";
import type { Inbox } from "./inbox.ts";

import { prekeySecrets } from "../identity/index.ts";

interface Deps {
    db: Database;
    enrolment: Enrolment;
    inbox: Pick<Inbox, "afterMail" | "readAt">;
    prekeys: Pick<Prekeys, "deleteRetired" | "hasExpired">;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Deletes replaced prekeys once no waiting handshake can need them. Only then is a recorded handshake unreadable. */
export function expirePrekeys({
    db,
    enrolment,
    inbox,
    prekeys,
    socket,
    tasks,
}: Deps): void {
    // Until its prekeys are checked, the server may be one that was restored and serves a replaced set.
    let isChecked = false;
    socket.on("close", () => (isChecked = false));
    enrolment.on("prekeysChecked", () => {
        isChecked = socket.isReady;
        if (prekeys.hasExpired) socket.send(catchUpFrame, {});
    });
    inbox.afterMail((tx) => {
        if (isChecked) prekeys.deleteRetired(tx, inbox.readAt);
    });
    const scrub = tasks.job(() => db.scrub());
    db.watch(prekeySecrets, (changes) => {
        if (changes.some(({ after }) => !after)) scrub.wake();
    });
}
