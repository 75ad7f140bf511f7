import * as fc from "fast-check";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    onTestFinished,
    test,
} from "vitest";

import { networkLink } from "@ecmw/client/core/transport";
import { toHex } from "@ecmw/crypto";
import { PASSCODE, randomBytes } from "@ecmw/testkit";
import { mailFor } from "@ecmw/testkit/bare";
import { gather } from "@ecmw/testkit/communities";
import { readIdentity } from "@ecmw/wire/identity";
import { copyFrame } from "@ecmw/wire/relay";
import { readSync } from "@ecmw/wire/sync";

import { misdeclaredColumns } from "../checks/columns.ts";
import { tiesInTraffic } from "../checks/connections.ts";
import {
    exactTimes,
    leaksInTraffic,
    leaksOnDevices,
    leaksOnServer,
    otherHosts,
} from "../checks/leaks.ts";
import { belongings, memberCards, remains } from "../checks/remains.ts";
import { ties } from "../checks/ties.ts";
import { holds, place, secret } from "../search.ts";
import { PHONES_ADDRESS, startStage } from "../stage/stage.ts";

let ana, ben, stage;
beforeAll(async () => {
    stage = await startStage({
        execArgv: ["--import", path.join(import.meta.dirname, "requestLog.ts")],
    });
    ana = await stage.cast.newPerson("Ana");
    ben = await stage.cast.newPerson("Ben");
}, 180_000);
afterAll(() => stage[Symbol.asyncDispose]());

const accountOf = (phone) => toHex(phone.account.self.account);
const addressOf = (phone) => phone.account.self.address;

async function audit(check) {
    return check({
        ...(await stage.evidence()),
        moments: [await stage.witness()],
    });
}

async function plantTable(select, name = "planted") {
    await stage.database.query(`create table ${name} as select ${select}`);
    onTestFinished(() => stage.database.query(`drop table ${name}`));
}

function plantFile(name, content) {
    const file = path.join(stage.home, name);
    writeFileSync(file, content);
    onTestFinished(() => rmSync(file));
}

test("a value is found in any encoding, whatever surrounds it", () => {
    const encodings = fc.constantFrom("latin1", "hex", "base64", "base64url");
    const value = fc.uint8Array({ maxLength: 40, minLength: 9 });
    fc.assert(
        fc.property(
            fc.uint8Array(),
            value,
            fc.uint8Array(),
            encodings,
            (before, bytes, after, encoding) => {
                const encoded = Buffer.concat([before, bytes, after]).toString(
                    encoding,
                );
                return holds(
                    place("", Buffer.from(encoded, "latin1")),
                    secret("", bytes),
                );
            },
        ),
        { numRuns: 500, seed: 4 },
    );
});

describe("on the server, the audit finds", () => {
    test("an undeclared column", async () => {
        await stage.database.query("alter table blobs add uploader text");
        onTestFinished(() =>
            stage.database.query("alter table blobs drop uploader"),
        );
        expect(await misdeclaredColumns(stage.database)).toEqual([
            "blobs.uploader is not declared",
        ]);
    });

    test("a request log", async () => {
        expect(await audit(leaksOnServer)).toEqual([
            "an IP address shows in the server's output",
            "a user agent shows in the server's output",
        ]);
    });

    test.each(["utf8", "hex", "base64"])(
        "a name stored as %s",
        async (encoding) => {
            await plantTable(
                `'${Buffer.from(`{${stage.mark("Ana's name")}}`).toString(encoding)}' as profile`,
            );
            expect(await audit(leaksOnServer)).toContain(
                "Ana's name shows in a row of planted",
            );
        },
    );

    test("a wallet's bytes and an IP address in a hidden file", async () => {
        plantFile(
            ".seen",
            Buffer.concat([
                Buffer.from(addressOf(ana).slice(2), "hex"),
                Buffer.from(PHONES_ADDRESS),
            ]),
        );
        const found = await audit(leaksOnServer);
        expect(found).toContain(
            "Ana's wallet shows in the server's file .seen",
        );
        expect(found).toContain(
            "an IP address shows in the server's file .seen",
        );
    });

    test("an open order's address outside its order", async () => {
        stage.ordering.add("Ben's wallet");
        await plantTable(`'${addressOf(ben)}' as customer`);
        expect(await audit(leaksOnServer)).toContain(
            "Ben's wallet shows in a row of planted",
        );
    });

    test.each([
        ["milliseconds", (time) => time],
        ["seconds", (time) => time / 1000],
        ["words", (time) => `'${new Date(time).toISOString()}'`],
    ])("a last-seen time in %s", async (_, write) => {
        await plantTable(`${write(new Date().setUTCMinutes(7, 7, 0))} as seen`);
        expect(await audit(exactTimes)).toEqual(["planted.seen"]);
    });

    test("a row with a sender and a mailbox", async () => {
        await plantTable(
            `'${accountOf(ana)}' as sender, '${toHex(ben.account.self.mailbox)}' as mailbox`,
        );
        expect(await audit(ties)).toContain(
            "Ana's account is tied to Ben's account",
        );
    });

    test("two accounts' rows that share a random id", async () => {
        const id = toHex(randomBytes(16));
        await plantTable(
            `'${accountOf(ana)}' as sender, '${id}' as id`,
            "sent",
        );
        await plantTable(
            `'${accountOf(ben)}' as reader, '${id}' as id`,
            "received",
        );
        expect(await audit(ties)).toContain(
            "Ana's account is tied to Ben's account",
        );
    });

    test("an account beside its key in a community", async () => {
        const memberKey = toHex(randomBytes(32));
        stage.cast.recognise("community", "a community", memberKey);
        await plantTable(
            `'${ana.chatKey}' as person, '${memberKey}' as member`,
        );
        expect(await audit(ties)).toContain(
            "Ana's account is tied to a community",
        );
    });

    test("an account beside its wallet", async () => {
        await plantTable(
            `'${accountOf(ana)}' as person, '${addressOf(ana)}' as wallet`,
        );
        expect(await audit(ties)).toEqual([
            "Ana's account is tied to Ana's wallet",
        ]);
    });
});

describe("on the network, the audit finds", () => {
    test("a preview in a frame", async () => {
        const preview = stage.mark("a preview");
        ana.link.outgoing = (frame) => [{ ...frame, preview }];
        onTestFinished(() => (ana.link.outgoing = null));
        await ana.account.contacts.add(ben.chatKey, { shareAddress: false });
        await ana.account.chats.send(ben.chatKey, preview);
        await stage.settle();
        expect(await audit(leaksInTraffic)).toEqual([
            "a preview shows in a frame from a device",
        ]);
    });

    test("a name and an account in a request", async () => {
        const headers = {
            "x-account": accountOf(ben),
            "x-name": stage.mark("Ben's name"),
        };
        expect(await audit(tiesInTraffic)).toEqual([]);
        await ben.link.request({
            headers,
            method: "GET",
            url: `${stage.url}/health`,
        });
        expect(await audit(leaksInTraffic)).toContain(
            "Ben's name shows in GET /health",
        );
        expect(await audit(tiesInTraffic)).toContain(
            "Ben's account shows on HTTP",
        );
    });

    test("a message that is sent on the account's socket", async () => {
        ana.account.socket.send(copyFrame, {
            ...mailFor(ben.account.self, 100),
            type: "copy",
        });
        await ana.account.sync.now();
        expect(await audit(tiesInTraffic)).toContain(
            "Ben's account shows on Ana's account's socket",
        );
    });

    test("a look-up of oneself on the anonymous socket", async () => {
        await ana.account.anonymous.call(readIdentity, {
            params: { account: accountOf(ana) },
        });
        expect(await audit(tiesInTraffic)).toContain(
            "Ana's account shows on Ana's anonymous socket",
        );
    });

    test("a member key and a wallet on the account's socket", async () => {
        const known = toHex(randomBytes(32));
        stage.cast.recognise("community", "a member key", known);
        await ben.account.socket.call(readSync, {
            params: { known, wallet: addressOf(ben) },
        });
        expect(await audit(tiesInTraffic)).toEqual(
            expect.arrayContaining([
                "a member key shows on Ben's account's socket",
                "Ben's wallet shows on Ben's account's socket",
            ]),
        );
    });

    test("a random id that is on both sockets", async () => {
        const id = toHex(randomBytes(32));
        const shared =
            "Ben's account's socket shares a value with Ben's anonymous socket";
        await ben.account.socket.call(readSync, { params: { known: id } });
        expect(await audit(tiesInTraffic)).not.toContain(shared);
        await ben.account.anonymous.call(readIdentity, {
            params: { account: id },
        });
        expect(await audit(tiesInTraffic)).toContain(shared);
    });

    test.each([
        ["the transport", (url) => networkLink.request({ method: "GET", url })],
        ["fetch", (url) => fetch(url)],
        ["a socket", (url) => once(new WebSocket(url), "error")],
    ])("another host asked through %s", async (_, ask) => {
        await using tracker = createServer((__, response) =>
            response.end(),
        ).listen(0, "127.0.0.1");
        await once(tracker, "listening");
        const host = `127.0.0.1:${tracker.address().port}`;
        await ask(`http://${host}/`);
        tracker.closeAllConnections();
        expect(otherHosts(await stage.evidence())).toContain(host);
    });
});

describe("on a device, the audit finds", () => {
    test("a contact's key in the database", async () => {
        ana.sqlite
            .prepare("insert into meta values ('open chat', ?)")
            .run(ben.chatKey);
        expect(await audit(leaksOnDevices)).toContainEqual(
            expect.stringMatching(
                /^Ben's chat key shows in the device file Ana's phone/,
            ),
        );
    });

    test("a phrase in the keystore", async () => {
        ana.keystore.set("phrase", ana.phrase);
        expect(await audit(leaksOnDevices)).toContain(
            "Ana's phrase shows in the keystore of Ana's phone",
        );
    });

    test("a name in a notification", async () => {
        ana.client.platform.notifier.show(`${stage.mark("Ben's name")} wrote`);
        expect(await audit(leaksOnDevices)).toContain(
            "Ben's name shows in the notifications of Ana's phone",
        );
    });
});

test(
    "the audit finds what is kept of a deleted account, even without its name",
    { timeout: 180_000 },
    async () => {
        const cleo = await stage.cast.newPerson("Cleo");
        const { id } = await gather(await stage.cast.newPerson("Olga"), [cleo]);
        await cleo.account.communities.leave(id);
        const hers = [
            ...(await belongings(stage, "Cleo", cleo)),
            ...memberCards(cleo, (await stage.witness()).rows),
        ];
        await plantTable("card from community_members", "cards");
        await plantTable("device_list from accounts");
        plantFile("mailboxes", cleo.account.self.mailbox);
        cleo.sqlite.exec("create table bin as select value from records");
        await cleo.client.deleteAccount(PASSCODE);
        await stage.linger();
        expect(remains(hers, await stage.witness(), "Cleo's phone")).toEqual(
            expect.arrayContaining([
                "accounts.device_list shows in a row of planted",
                "community_members.card shows in a row of cards",
                "Cleo's account shows in the server's file mailboxes",
                "a record of the phone's shows in the device file Cleo's phone.sqlite",
            ]),
        );
    },
);
