import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";
import { gather } from "@ecmw/testkit/communities";
import { DAY } from "@ecmw/wire";

import {
    detailOf,
    namesIn,
    refusal,
} from "../../communities/__tests__/support.ts";
import { DeletionNotices } from "../../identity/index.ts";

let world, ana, ben, joined, owned;
beforeEach(async () => {
    world = await World.start();
    ana = await world.newPerson({ name: "Ana" });
    ben = await world.newPerson({ name: "Ben" });
    owned = (await gather(ana, [ben])).id;
    joined = (await gather(ben, [ana])).id;
});
afterEach(() => world.close());

const isLastRequest = ({ method, url }) =>
    method === "DELETE" && url.endsWith("/identity");

const isRegistered = async (chatKey) =>
    (await ben.account.directory.read(chatKey)) !== null;

async function expectAllGone(chatKey) {
    await until(() => ana.client.status === "empty");
    expect(ana.keystore.has("vault")).toBe(false);
    expect(await isRegistered(chatKey)).toBe(false);
    await until(() => detailOf(ben, owned).status === "deleted");
    expect(await namesIn(ben, joined)).toEqual(["Ben"]);
}

test("the app is closed after each request in turn, whose reply is lost, and the deletion still finishes", async () => {
    const { chatKey } = ana;
    let [allowed, seen] = [0, 0];
    const writes = [];
    ana.link.intercept = async (request, forward) => {
        if (seen > allowed) return "unreachable";
        const reply = await forward(request);
        if (request.method !== "GET") writes.push(request.url);
        return seen++ < allowed ? reply : "unreachable";
    };
    await ana.client.deleteAccount(PASSCODE);
    while (ana.client.status !== "empty") {
        await ana.relaunch();
        expect(ana.client.status).toBe("deleting");
        expect(ana.client.deletion).toBeNull();
        [allowed, seen] = [allowed + 1, 0];
        await ana.client.unlock(PASSCODE);
        expect(ana.client.account).toBeNull();
        await until(() => ana.client.deletion?.problem !== null);
    }
    expect(allowed).toBeGreaterThan(3);
    expect(new Set(writes).size).toBe(3);
    await expectAllGone(chatKey);
});

test("without a network at the last request it says what is done, and carries on by itself, lock or no lock", async () => {
    const { chatKey } = ana;
    ana.link.intercept = (request, forward) => {
        if (!isLastRequest(request)) return forward(request);
        ana.link.intercept = null;
        ana.setOnline(false);
        return Promise.resolve("unreachable");
    };
    await Promise.all([
        ana.client.deleteAccount(PASSCODE),
        ana.client.deleteAccount(PASSCODE),
    ]);
    expect(ana.client.deletion).toEqual({
        isAccountDeleted: false,
        joined: { done: 1, total: 1 },
        owned: { done: 1, total: 1 },
        problem: "You're offline.",
    });
    await ana.client.lock();
    expect(ana.client.status).toBe("deleting");
    ana.link.setOnline(true);
    await expectAllGone(chatKey);
});

test("a refusal in one community holds up no other step, and is shown", async () => {
    const { chatKey } = ana;
    ana.link.intercept = (request, forward) =>
        request.url.includes(owned)
            ? Promise.resolve(refusal(403, "no", "Not today."))
            : forward(request);
    await ana.client.deleteAccount(PASSCODE);
    expect(ana.client.deletion).toEqual({
        isAccountDeleted: true,
        joined: { done: 1, total: 1 },
        owned: { done: 0, total: 1 },
        problem: "Not today.",
    });
    ana.link.intercept = null;
    await expectAllGone(chatKey);
});

test("with the server gone for good, the phrase can be exported and the device erased", async () => {
    ana.link.intercept = () => Promise.resolve("unreachable");
    await ana.client.deleteAccount(PASSCODE);
    expect(ana.client.deletion.problem).toBe("The server can't be reached.");
    const { phrase } = await ana.client.vault.revealPhrase(PASSCODE);
    expect(phrase).toBe(ana.phrase);
    await ana.client.erase();
    await ana.relaunch();
    expect(ana.client.status).toBe("empty");
});

test("a reinstall that keeps only the keystore finishes the deletion, and registers nothing", async () => {
    const { chatKey } = ana;
    await ana.account.sync.now();
    ana.link.intercept = () => Promise.resolve("unreachable");
    await ana.client.deleteAccount(PASSCODE);
    ana.sqlite.exec("delete from records; delete from meta");
    await ana.relaunch();
    expect(ana.client.status).toBe("deleting");
    ana.link.intercept = null;
    await ana.client.unlock(PASSCODE);
    await expectAllGone(chatKey);
});

test("an erasure that is cut between the database and the keystore finishes at the next start", async () => {
    let files;
    ana.keystore.delete = function (name) {
        if (name === "vault") files ??= ana.copyFiles();
        return Map.prototype.delete.call(this, name);
    };
    const { chatKey } = ana;
    await ana.client.deleteAccount(PASSCODE);
    await ana.relaunch(files);
    expect(ana.client.status).toBe("empty");
    await expectAllGone(chatKey);
});

test("after an export it ends with the phrase kept, and with no screen in between", async () => {
    const { chatKey } = ana;
    ana.link.intercept = () => Promise.resolve("unreachable");
    await ana.client.deleteAccount(PASSCODE);
    ana.client.keepSeedAfterDeletion();
    const shown = [];
    ana.client.on("status", () => shown.push(ana.client.status));
    ana.link.intercept = null;
    await until(() => ana.client.status !== "deleting");
    expect(shown).toEqual(["deleted"]);
    await ana.relaunch();
    const { phrase } = await ana.client.vault.revealPhrase(PASSCODE);
    expect(phrase).toBe(ana.phrase);
    await ana.client.erase();
    await expectAllGone(chatKey);
});

async function expectNewAccountSpared(meanwhile) {
    await ana.relaunch();
    const again = await world.newPerson({ phrase: ana.phrase });
    await gather(again, []);
    await again.account.sync.now();
    await meanwhile();

    ana.link.intercept = null;
    await ana.client.unlock(PASSCODE);
    await until(() => ana.client.status === "empty");
    expect(await isRegistered(again.chatKey)).toBe(true);
    await again.account.sync.now();
    await world.settle();
    expect(again.account.communities.list()).toMatchObject([
        { status: "member" },
    ]);
}

test.each([0, 1, 2])(
    "a deletion that is taken up after %i reinstalls spares the account that the phrase has started since",
    async (reinstalls) => {
        let isCut = false;
        ana.link.intercept = async (request, forward) => {
            const reply = isCut ? "unreachable" : await forward(request);
            isCut ||= isLastRequest(request);
            return isCut ? "unreachable" : reply;
        };
        await ana.client.deleteAccount(PASSCODE);
        await expectNewAccountSpared(async () => {
            for (let n = 0; n < reinstalls; n++) {
                if (n > 0) await ana.client.unlock(PASSCODE);
                ana.sqlite.exec("delete from records; delete from meta");
                await ana.relaunch();
            }
        });
    },
);

test("a deletion that waits for one community spares a new account, also once its notice has gone", async () => {
    const { self } = ana.account;
    const [accountSecret, { id }] = [self.accountSecret.slice(), self.device];
    ana.link.intercept = (request, forward) =>
        request.url.includes(owned)
            ? Promise.resolve(refusal(403, "no", "Not today."))
            : forward(request);
    await ana.client.deleteAccount(PASSCODE);
    await expectNewAccountSpared(async () => {
        const notices = new DeletionNotices({
            accountSecret,
            primitives: ben.primitives,
            socket: ben.account.socket,
        });
        expect(await notices.namesDevice(id)).toBe(true);
        await world.advance(2 * DAY);
        await until(() => ben.account.socket.isReady);
        expect(await notices.namesDevice(id)).toBe(false);
    });
});
