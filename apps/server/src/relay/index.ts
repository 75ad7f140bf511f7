import { HOUR } from "@ecmw/wire";
import { confirmFrame, sendFrame } from "@ecmw/wire/relay";

import { defineDomain } from "../domain.ts";
import { Relay } from "./relay.ts";
import {
    relayDeclarations,
    relayMigrations,
    type RelayTables,
} from "./tables.ts";

export const relay = defineDomain<RelayTables>({
    name: "relay",
    migrations: relayMigrations,
    tables: relayDeclarations,
    start({ db, now, onClose, repeat, sockets }) {
        const mail = new Relay(db, now);
        sockets.on("open", (connection) => mail.attach(connection));
        sockets.on("close", (connection) => mail.detach(connection));
        sockets.onFrame(sendFrame, (connection, frame) =>
            mail.send(connection, frame),
        );
        sockets.onFrame(confirmFrame, (connection, { ids }) =>
            mail.confirm(connection, ids),
        );
        repeat(HOUR, () => mail.sweep());
        onClose(() => mail.idle());
    },
});
