import { toHex } from "@ecmw/crypto";
import { dayOf, HOUR } from "@ecmw/wire";
import {
    catchUpFrame,
    confirmFrame,
    copyFrame,
    listenFrame,
    sendFrame,
} from "@ecmw/wire/relay";

import { preferIndexes } from "../database/settling/views.ts";
import { defineDomain } from "../domain.ts";
import { Listeners } from "./listeners.ts";
import { deleteExpired, mailboxesWithExpiredMail } from "./mailboxes.ts";
import { Relay } from "./relay.ts";
import { RelayStatements } from "./statements.ts";
import {
    relayDeclarations,
    relayMigrations,
    type RelayTables,
} from "./tables.ts";

export const relay = defineDomain<RelayTables>({
    name: "relay",
    migrations: relayMigrations,
    tables: relayDeclarations,
    start({
        capacity,
        clock,
        cluster,
        db,
        engine,
        now,
        onClose,
        randomBytes,
        repeat,
        sockets,
    }) {
        const statements = new RelayStatements();
        const listeners = new Listeners(db, now);
        const mail = new Relay(
            { capacity, clock, cluster, db, listeners, now, randomBytes },
            statements,
        );
        sockets.devices.on("open", (connection) => mail.attach(connection));
        sockets.devices.on("close", (connection) => mail.detach(connection));
        sockets.devices.on("drain", (connection) => mail.resume(connection));
        sockets.onFrame(sendFrame, (connection, frame) =>
            mail.send(connection, frame),
        );
        sockets.onFrame(copyFrame, (connection, frame) =>
            mail.send(connection, { ...frame, type: "send" }),
        );
        sockets.onFrame(confirmFrame, (connection, { ids }) =>
            mail.confirm(connection, ids),
        );
        sockets.onFrame(catchUpFrame, (connection) =>
            mail.readAgain(connection),
        );

        sockets.onAnySocket(listenFrame, async (connection, frame) => {
            const device = await sockets.devices.identify(
                connection,
                frame,
                frame,
            );
            if (device) listeners.add(connection, device.mailbox, frame.after);
        });
        sockets.on("close", (connection) => listeners.remove(connection));
        sockets.on("drain", (connection) => listeners.resume(connection));
        repeat(HOUR, async () => {
            const today = dayOf(now());
            for (const mailbox of await mailboxesWithExpiredMail(db, today))
                await cluster.transact(toHex(mailbox), async (tx) => {
                    await preferIndexes(tx, engine);
                    await deleteExpired(tx, statements, mailbox, today);
                });
        });
        onClose(() => mail.close());
    },
});
