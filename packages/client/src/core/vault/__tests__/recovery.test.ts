import Sqlite from "better-sqlite3";
import { HDNodeWallet } from "ethers";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { phraseOf } from "@ecmw/crypto/identity";
import { PASSCODE, until, World } from "@ecmw/testkit";
import { DAY, MINUTE, SECOND } from "@ecmw/wire";

const WRONG = "000000";
const NEW = "246802";

let ann, world;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
});
afterEach(() => world.close());

async function chatWithBob() {
    const bob = await world.newPerson();
    await world.befriend(ann, bob);
    await bob.account.chats.send(ann.chatKey, "Before");
    await world.settle();
    return bob;
}

describe("the same phrase over a forgotten passcode", () => {
    test("keeps the history, the device and its sessions, also after a change of passcode", async () => {
        const bob = await chatWithBob();
        const { chatKey } = ann;
        const { id } = ann.account.self.device;
        await ann.client.vault.changePasscode(PASSCODE, "112233");
        await ann.relaunch();
        await bob.account.chats.send(chatKey, "While locked");

        await ann.client.setUp({
            passcode: NEW,
            phrase: ann.phrase,
            replace: true,
        });
        await world.settle();
        expect(await ann.texts(bob)).toEqual(["Before", "While locked"]);
        expect(ann.account.self.device.id).toBe(id);
        await ann.relaunch();
        await expect(ann.client.unlock("112233")).rejects.toThrow(
            "Wrong passcode",
        );
        await ann.client.unlock(NEW);
    });

    test("opens nothing with another passphrase", async () => {
        const bob = await chatWithBob();
        await ann.client.lock();
        const other = { passphrase: "x", phrase: ann.phrase };
        expect(await ann.client.previewRestore(other)).toMatchObject({
            isSameIdentity: false,
        });
        await ann.client.setUp({ ...other, passcode: NEW, replace: true });
        expect(await ann.texts(bob)).toEqual([]);
    });

    test("opens nothing on a device that was removed", async () => {
        await ann.client.lock();
        expect(ann.client.vault.isRecoverable).toBe(true);
        await ann.client.vault.keepOnlySeed();
        expect(ann.client.vault.isRecoverable).toBe(false);
    });
});

test("with the keystore alone, the passcode brings back the identity, with its language and passphrase", async () => {
    const phrase = phraseOf({
        entropy: new Uint8Array(32).fill(9),
        language: "ko",
    });
    const passphrase = `\ufeff${"é".repeat(197)} `;
    const phone = await world.newPhone();
    await phone.client.setUp({ passcode: PASSCODE, passphrase, phrase });
    await phone.online();
    await phone.client.vault.enableBiometricUnlock(PASSCODE);
    expect(phone.keystore.get("vault").length).toBeLessThan(2048);
    const { address, chatKey } = phone.account.self;

    await phone.relaunch({
        ...phone.copyFiles(),
        database: new Sqlite(":memory:").serialize(),
    });
    expect([phone.client.status, phone.client.vault.state]).toEqual([
        "damaged",
        "whole",
    ]);
    await phone.client.rejoin(PASSCODE);
    await phone.online();
    expect(phone.account.self).toMatchObject({ address, chatKey });
    expect(phone.account.enrolment.devices).toHaveLength(1);
    expect(await phone.client.vault.revealPhrase(PASSCODE)).toEqual({
        passphrase,
        phrase,
    });
});

test("pairing carries the passphrase", async () => {
    const [old, fresh] = [await world.newPhone(), await world.newPhone()];
    await old.client.setUp({
        passcode: PASSCODE,
        passphrase: "TREZOR",
        phrase: ann.phrase,
    });
    await old.online();
    const host = old.account.devices.startPairing();
    const guest = fresh.client.pair(await until(() => host.state.code));
    await until(() => host.state.step === "compare");
    await host.approve(PASSCODE);
    await until(() => guest.state.step === "approved");
    await guest.setUp(PASSCODE);
    expect(fresh.account.self.address).toBe(
        HDNodeWallet.fromPhrase(ann.phrase, "TREZOR").address,
    );
});

test.each(["vault", "lockout"])(
    "a keystore that throws for the %s changes nothing, and can be tried again",
    async (failing) => {
        const { keystore } = ann;
        const { get } = keystore;
        keystore.get = (name) => {
            if (name === failing) throw new Error("The keystore is busy.");
            return get.call(keystore, name);
        };
        await ann.relaunch();
        expect([ann.client.status, ann.client.vault.state]).toEqual([
            "damaged",
            "unavailable",
        ]);
        delete keystore.get;
        await ann.client.open();
        await ann.client.unlock(PASSCODE);
        expect(ann.client.status).toBe("unlocked");
    },
);

test.each(["۱۳۵۷۹۰", "１３５７９０", "१३५ ७९०"])(
    "the passcode opens the app as %s",
    async (typed) => {
        await ann.client.lock();
        await ann.client.unlock(typed);
        expect(ann.client.status).toBe("unlocked");
    },
);

test("Change passcode refuses the same one", async () => {
    await expect(
        ann.client.vault.changePasscode(PASSCODE, PASSCODE),
    ).rejects.toThrow("the passcode that you use now");
});

describe("a lockout, while the app is closed,", () => {
    const secondsLeft = () =>
        Math.round(ann.client.vault.lockout.remainingMs / SECOND);

    async function closeFor(pass) {
        await ann.client.lock();
        await Promise.allSettled(
            Array.from({ length: 5 }, () => ann.client.unlock(WRONG)),
        );
        await world.idle();
        await ann.client.close();
        await pass();
        await ann.relaunch();
        await world.idle();
    }

    test("runs down by the time that the server vouches for", async () => {
        await closeFor(() => world.advance(40 * SECOND));
        expect(secondsLeft()).toBe(20);
        await ann.client.close();
        await world.advance(MINUTE);
        await ann.relaunch();
        await world.idle();
        await expect(ann.client.unlock(WRONG)).rejects.toThrow("in 120 s");
        await ann.relaunch();
        await world.idle();
        expect(secondsLeft()).toBe(120);
    });

    test("does not run down by the phone's date", async () => {
        await closeFor(() => (ann.clock.wrongBy = DAY));
        expect(secondsLeft()).toBe(60);
    });

    test("does not run down by the server's word alone", async () => {
        await closeFor(() => {
            ann.link.intercept = async (request, forward) => {
                const reply = await forward(request);
                return { ...reply, serverTime: reply.serverTime + DAY };
            };
        });
        expect(secondsLeft()).toBe(60);
    });
});
