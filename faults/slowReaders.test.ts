import { expect, test } from "vitest";

import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import { MAX_SOCKET_MESSAGE_BYTES } from "@ecmw/wire";
import { MAX_CIPHERTEXT_BYTES } from "@ecmw/wire/relay";

import { MAX_TOTAL_BACKLOG_BYTES } from "../apps/server/src/socket/boundedSocket.ts";
import { note, sized, times } from "./support/run.ts";
import { Site } from "./support/site.ts";

const ENVELOPES = sized({ full: 1900, short: 1000 });
const LITTLE_MB = 16;
const BUDGET_MB = MAX_TOTAL_BACKLOG_BYTES / 2 ** 20 + 2 * LITTLE_MB;

test("whoever reads or writes slowly cannot grow the server's memory, and loses nothing", async () => {
    const site = await Site.start("SQLite");
    const [url] = site.urls;
    const [sender, reader] = await enrolBare(url, 2);
    let sockets = [];
    const open = () => {
        sockets.push(new BareSocket(url));
        return sockets.at(-1);
    };
    const signInAndStopReading = async (device) => {
        const socket = open();
        const auth = await socket.authFrame(device);
        socket.raw.pause();
        await socket.send(auth);
        return socket;
    };
    const before = await site.liveMegabytes();
    /** Also shows that the server still serves others meanwhile. */
    const expectGrowthUnder = async (limit, title) => {
        using bystander = await BareSocket.anonymous(url);
        await bystander.send(mailFor(sender, 100));
        expect(await bystander.take("ack")).toHaveLength(1);
        const grown = (await site.liveMegabytes()) - before;
        note(title, { "MB more": grown });
        expect.soft(grown, title).toBeLessThan(limit);
        for (const { raw } of sockets) raw.terminate();
        sockets = [];
    };

    await signInAndStopReading(reader);
    const sent = [];
    using writer = await BareSocket.anonymous(url);
    while (sent.length < ENVELOPES) {
        await writer.send(
            ...times(10, () => mailFor(reader, MAX_CIPHERTEXT_BYTES)),
        );
        const acks = await writer.take("ack", 10);
        expect(acks).toHaveLength(10);
        sent.push(...acks.map(({ id }) => id));
    }
    await expectGrowthUnder(LITTLE_MB, `${ENVELOPES} large envelopes unread`);

    for (let count = 0; count < 150; count++)
        await signInAndStopReading(reader);
    await expectGrowthUnder(BUDGET_MB, "That mailbox unread on 150 sockets");

    const part = new Uint8Array(MAX_SOCKET_MESSAGE_BYTES - 1);
    for (let count = 0; count < 500; count++) {
        const socket = open();
        await socket.take("challenge");
        await socket.write(part, { fin: false });
    }
    await expectGrowthUnder(BUDGET_MB, "500 unfinished messages");

    using awake = await BareSocket.signIn(url, reader);
    const received = [];
    while (received.length < sent.length && !awake.closeCode) {
        const ids = (await awake.take("message")).map(({ id }) => id);
        await awake.send({ type: "confirm", ids });
        received.push(...ids);
    }
    expect(received).toEqual(sent);
});
