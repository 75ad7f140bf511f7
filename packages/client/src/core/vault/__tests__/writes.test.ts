import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { PASSCODE, World } from "@ecmw/testkit";

import { formatRecord, parseRecord } from "../record.ts";

const NEW = "246802";

let ann, world;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
});
afterEach(() => world.close());

const storedVault = () => parseRecord(ann.keystore.get("vault"));

describe("a change of passcode that is overtaken", () => {
    /** Runs `interruption` once the old passcode has opened the vault, and before the new one is saved. */
    function changePasscodeDuring(interruption) {
        const { primitives } = ann;
        const { scrypt } = primitives;
        let calls = 0;
        primitives.scrypt = async (...input) => {
            if (++calls === 2) await interruption();
            return scrypt(...input);
        };
        return ann.client.vault
            .changePasscode(PASSCODE, NEW)
            .finally(() => (primitives.scrypt = scrypt));
    }

    test("by the device's removal does not bring the database key back", async () => {
        await ann.client.lock();
        await changePasscodeDuring(() => ann.client.vault.keepOnlySeed());
        await ann.relaunch();
        expect(ann.client.status).toBe("removed");
        const { phrase } = await ann.client.vault.revealPhrase(NEW);
        expect(phrase).toBe(ann.phrase);
    });

    test("by a restore does not overwrite the new seed", async () => {
        const phrase = ann.client.generatePhrase();
        await expect(
            changePasscodeDuring(() =>
                ann.client.setUp({ passcode: PASSCODE, phrase, replace: true }),
            ),
        ).rejects.toThrow("changed meanwhile");
        await ann.restart();
        expect(await ann.client.vault.revealPhrase(PASSCODE)).toMatchObject({
            phrase,
        });
    });
});

test("two writes at once both hold", async () => {
    const { vault } = ann.client;
    await ann.client.lock();
    await Promise.all([vault.keepOnlySeed(), vault.disableBiometricUnlock()]);
    expect(storedVault().databaseKey).toBeNull();
});

describe("a forgotten passcode, where only biometrics can open the history,", () => {
    const restore = () =>
        ann.client.setUp({ passcode: NEW, phrase: ann.phrase, replace: true });

    let deviceId;
    beforeEach(async () => {
        deviceId = ann.account.self.device.id;
        await ann.client.vault.enableBiometricUnlock(PASSCODE);
        ann.keystore.set(
            "vault",
            formatRecord({ ...storedVault(), recoveryDatabaseKey: null }),
        );
        await ann.relaunch();
    });

    test("keeps it", async () => {
        await restore();
        expect(ann.account.self.device.id).toBe(deviceId);
    });

    test("erases nothing unannounced when they have changed", async () => {
        ann.biometricSecret = null;
        await expect(restore()).rejects.toThrow("erases the direct messages");
        expect(ann.client.status).toBe("locked");
        expect(storedVault().deviceId).toBe(deviceId);
        expect(ann.client.vault.isRecoverable).toBe(false);

        await restore();
        expect(ann.account.self.device.id).not.toBe(deviceId);
    });
});
