import Sqlite from "better-sqlite3";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { z } from "zod";

import { NO_CHAIN, PASSCODE, Phone, TEST_TIME, until } from "@ecmw/testkit";
import { DAY, decode, encode, SECOND } from "@ecmw/wire";

const WRONG = "000000";
const OTHER_PHRASE = `${"abandon ".repeat(11)}about`;

let phone;
beforeEach(async () => {
    phone = new Phone(
        { network: NO_CHAIN, serverUrl: "http://127.0.0.1" },
        { timing: TEST_TIME },
    );
    phone.link.setOnline(false);
    await phone.client.open();
    await phone.setUp();
});
afterEach(() => phone.close());

const vault = () => phone.client.vault;
const secondsLeft = () =>
    Math.round(vault().lockout.remainingMs / (10 * SECOND)) * 10;
const emptyDatabase = () => new Sqlite(":memory:").serialize();

test("locking drops the account, and only the passcode brings it back", async () => {
    const { account, chatKey } = phone;
    await phone.client.lock();
    expect([phone.client.status, phone.client.account]).toEqual([
        "locked",
        null,
    ]);
    await expect(account.settings.update({ currency: "EUR" })).rejects.toThrow(
        "locked",
    );
    await expect(phone.client.unlock(WRONG)).rejects.toThrow("Wrong passcode");
    await phone.client.unlock(PASSCODE);
    expect(phone.chatKey).toBe(chatKey);
});

test("a changed passcode replaces the old one, and biometric unlock survives it", async () => {
    await vault().enableBiometricUnlock(PASSCODE);
    await expect(vault().changePasscode(PASSCODE, "12345")).rejects.toThrow(
        "6 digits",
    );
    await vault().changePasscode(PASSCODE, "246802");
    await phone.relaunch();
    await expect(phone.client.unlock(PASSCODE)).rejects.toThrow(
        "Wrong passcode",
    );
    expect((await vault().revealPhrase("246802")).phrase).toBe(phone.phrase);
    await phone.client.unlockWithBiometrics();
    expect(phone.client.status).toBe("unlocked");
});

test("changed biometrics turn biometric unlock off and leave the passcode", async () => {
    await vault().enableBiometricUnlock(PASSCODE);
    await phone.relaunch();
    phone.biometricSecret = null;
    await expect(phone.client.unlockWithBiometrics()).rejects.toThrow(
        "biometrics have changed",
    );
    expect(vault().hasBiometricUnlock).toBe(false);
    await phone.client.unlock(PASSCODE);
});

test("the keystore's entry fits its 2 kB, and no file holds the wallet key in the clear", async () => {
    await vault().enableBiometricUnlock(PASSCODE);
    const walletKey = await vault().withSeed(PASSCODE, (seed) =>
        Buffer.from(seed.walletRoot),
    );
    const { database, keystore } = phone.copyFiles();
    expect(keystore.get("vault").length).toBeLessThan(2048);
    expect(
        Buffer.concat([
            database,
            Buffer.from(keystore.get("vault"), "base64"),
        ]).includes(walletKey),
    ).toBe(false);
});

describe("the lockout", () => {
    test("counts every prompt, and outlasts a changed date and a restart", async () => {
        await vault().enableBiometricUnlock(PASSCODE);
        for (const prompt of [
            () => vault().withSeed(WRONG, () => 1),
            () => vault().revealPhrase(WRONG),
        ]) {
            await expect(prompt()).rejects.toThrow("Wrong passcode");
            await expect(prompt()).rejects.toThrow("Wrong passcode");
        }
        await phone.client.lock();
        await expect(phone.client.unlock(WRONG)).rejects.toThrow(
            "Try again in 60 s",
        );
        phone.clock.wrongBy = DAY;
        await phone.relaunch();
        expect(secondsLeft()).toBe(60);
        await expect(phone.client.unlock(PASSCODE)).rejects.toThrow("Too many");
        await expect(phone.client.unlockWithBiometrics()).rejects.toThrow(
            "Too many",
        );
    });

    test("doubles with each further failure, and the right passcode clears it", async () => {
        await Promise.allSettled(
            Array.from({ length: 20 }, () => vault().revealPhrase(WRONG)),
        );
        for (const seconds of [60, 120, 240]) {
            expect(secondsLeft()).toBe(seconds);
            await phone.clock.advance(seconds * SECOND);
            await expect(vault().revealPhrase(WRONG)).rejects.toThrow(
                "Too many",
            );
        }
        await phone.clock.advance(480 * SECOND);
        await vault().revealPhrase(PASSCODE);
        await expect(vault().revealPhrase(WRONG)).rejects.toThrow(
            "Wrong passcode",
        );
    });

    test("keeps the time that was served across a restart", async () => {
        await Promise.allSettled(
            Array.from({ length: 5 }, () => vault().revealPhrase(WRONG)),
        );
        await phone.clock.advance(40 * SECOND);
        await until(
            () =>
                JSON.parse(phone.keystore.get("lockout")).remainingMs <
                30 * SECOND,
        );
        await phone.relaunch();
        expect(secondsLeft()).toBe(20);
    });
});

describe("half a vault", () => {
    test.each([
        [
            "the keystore alone",
            ({ keystore }) => ({ database: emptyDatabase(), keystore }),
        ],
        [
            "the app's data alone",
            ({ database }) => ({ database, keystore: new Map() }),
        ],
        [
            "an unreadable keystore entry",
            ({ database }) => ({
                database,
                keystore: new Map([["vault", "?"]]),
            }),
        ],
    ])(
        "%s is no wrong passcode, and is replaced only on request",
        async (_, halve) => {
            const { chatKey, phrase } = phone;
            await phone.relaunch(halve(phone.copyFiles()));
            expect(phone.client.status).toBe("damaged");
            await expect(phone.client.unlock(PASSCODE)).rejects.toThrow(
                "nothing to unlock",
            );
            expect(phone.keystore.has("lockout")).toBe(false);
            await expect(
                phone.client.setUp({ passcode: PASSCODE, phrase }),
            ).rejects.toThrow("already holds");
            await phone.client.setUp({
                passcode: PASSCODE,
                phrase,
                replace: true,
            });
            expect(phone.chatKey).toBe(chatKey);
        },
    );

    test("the keystore alone still gives up the phrase", async () => {
        await phone.relaunch({
            ...phone.copyFiles(),
            database: emptyDatabase(),
        });
        expect((await vault().revealPhrase(PASSCODE)).phrase).toBe(
            phone.phrase,
        );
    });
});

test("a forgotten passcode is replaced by restoring, and a bad phrase changes nothing", async () => {
    await phone.client.lock();
    await Promise.allSettled(
        Array.from({ length: 5 }, () => phone.client.unlock(WRONG)),
    );
    expect([
        await phone.client.previewRestore({ phrase: phone.phrase }),
        await phone.client.previewRestore({ phrase: OTHER_PHRASE }),
    ]).toMatchObject([{ isSameIdentity: true }, { isSameIdentity: false }]);
    const before = phone.copyFiles().database;
    await expect(
        phone.client.setUp({
            passcode: "246802",
            phrase: "abandon ".repeat(12),
            replace: true,
        }),
    ).rejects.toThrow("does not check out");
    expect(phone.copyFiles().database.equals(before)).toBe(true);

    await phone.client.setUp({
        passcode: "246802",
        phrase: phone.phrase,
        replace: true,
    });
    expect((await vault().revealPhrase("246802")).phrase).toBe(phone.phrase);
});

test.each([
    [
        "vault",
        () => {
            const record = decode(
                z.looseObject({}),
                Buffer.from(phone.keystore.get("vault"), "base64"),
            );
            phone.keystore.set(
                "vault",
                Buffer.from(encode({ ...record, format: 3 })).toString(
                    "base64",
                ),
            );
        },
    ],
    ["table layout", () => phone.sqlite.pragma("user_version = 2")],
    [
        "collection",
        () =>
            phone.sqlite.exec(
                `update meta set value = '{"messages":99}' where name = 'versions'`,
            ),
    ],
])(
    "a %s from a newer release is refused and left as it is",
    async (_, makeNewer) => {
        await phone.client.lock();
        makeNewer();
        const before = phone.copyFiles();
        await phone.relaunch();
        if (phone.client.status === "locked")
            await phone.client.unlock(PASSCODE);
        expect(phone.client.status).toBe("outdated");
        await expect(
            phone.client.setUp({
                passcode: PASSCODE,
                phrase: OTHER_PHRASE,
                replace: true,
            }),
        ).rejects.toThrow("newer version");
        expect(phone.copyFiles()).toEqual(before);
    },
);
