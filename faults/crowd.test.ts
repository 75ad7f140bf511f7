import { expect, test } from "vitest";

import { AccountSocket, networkLink } from "@ecmw/client/core/transport";
import { TestLink, until } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor, wiringOn } from "@ecmw/testkit/bare";
import { socketUrl } from "@ecmw/wire";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import { messageFrame } from "@ecmw/wire/relay";

import { ENGINES, note, PATIENCE_MS, sized, times } from "./support/run.ts";
import { Site } from "./support/site.ts";

const CLIENTS = sized({ full: 10_000, short: 500 });
const ACCOUNTS_AT_ONCE = 20;

/** Each has one envelope waiting. */
async function enrolCrowd(url) {
    const crowd = [];
    using postman = await BareSocket.anonymous(url);
    while (crowd.length < CLIENTS) {
        const accounts = await Promise.all(
            times(ACCOUNTS_AT_ONCE, () => enrolBare(url, MAX_DEVICES)),
        );
        const members = accounts
            .flat()
            .map((device) => ({ device, mail: mailFor(device, 300) }));
        await postman.send(...members.map(({ mail }) => mail));
        await postman.take("ack", members.length);
        crowd.push(...members);
    }
    return crowd;
}

test.each(ENGINES)(
    "on %s, a crowd that reconnects at once all gets back in, and gets its mail",
    async (engine) => {
        const site = await Site.start(engine);
        let attempts = 0;
        let isReachable = true;
        const outage = new TestLink();
        outage.setOnline(false);
        // Past the balancer, since it would triple this process's open files.
        const wiring = wiringOn({
            openSocket(_, events) {
                if (!isReachable) return outage.openSocket(site.url, events);
                const url = site.urls[attempts++ % site.urls.length];
                return networkLink.openSocket(
                    socketUrl(url, "account"),
                    events,
                );
            },
        });
        using open = new DisposableStack();
        const served = new Set();
        const sockets = (await enrolCrowd(site.url)).map(({ device, mail }) => {
            const socket = new AccountSocket(
                wiring,
                { url: site.url },
                { device },
            );
            open.defer(() => socket.stop());
            // Never confirmed, so it comes again on each new line.
            socket.onFrame(messageFrame, ({ id }) => {
                if (id === mail.id) served.add(socket);
            });
            return socket.on("close", () => served.delete(socket));
        });
        const allConnect = () => {
            for (const socket of sockets) socket.check();
            return until(() => served.size === CLIENTS, PATIENCE_MS);
        };
        await allConnect();

        isReachable = false;
        await site.killServers();
        await until(() => served.size === 0, PATIENCE_MS);
        await site.startServers();
        isReachable = true;
        const [start, before] = [performance.now(), attempts];
        await allConnect();

        note(`Crowd on ${engine}`, {
            clients: served.size,
            seconds: (performance.now() - start) / 1000,
            attempts: attempts - before,
            "MB live in the first server": await site.liveMegabytes(),
        });
        expect(sockets.filter(({ isReady }) => isReady)).toHaveLength(CLIENTS);
    },
);
