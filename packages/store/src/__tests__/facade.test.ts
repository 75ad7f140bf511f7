import { afterEach, beforeEach, expect, test } from "vitest";

import { LockedError } from "@ecmw/client";
import { PASSCODE, World } from "@ecmw/testkit";

import { getChat, saveDraft } from "../chats/index.ts";
import { leavePairing } from "../devices/index.ts";
import { createStore } from "../index.ts";
import { rootReducer } from "../reducer.ts";
import { lock } from "../session/index.ts";

let actions, ana, store, world;
beforeEach(async () => {
    world = await World.start();
    ana = await world.newPerson({ name: "Ana" });
    actions = [];
    store = createStore(ana.client, (state, action) => {
        actions.push(action);
        return rootReducer(state, action);
    });
});
afterEach(() => world.close());

/** Every method of a facade, as `[path, method]`. */
function methodsOf(facade, path = []) {
    return Object.entries(facade).flatMap(([name, member]) =>
        typeof member === "function"
            ? [[[...path, name], member]]
            : methodsOf(member, [...path, name]),
    );
}

function expectLocked(facade) {
    const methods = methodsOf(facade);
    expect(methods).not.toEqual([]);
    for (const [path, method] of methods)
        expect(method, path.join(".")).toThrow(LockedError);
}

test("a method is bound to its service, and its effect reaches the state", async () => {
    const { update } = store.facades.getAccount().settings;
    await update({ displayName: "Anna" });
    expect(store.getState().settings.displayName).toBe("Anna");
    expect(store.facades.getAccount().settings.update).toBe(update);
});

test("the database, the keys, the transport and the seed are out of reach", () => {
    const { client, getAccount } = store.facades;
    for (const name of ["db", "http", "self", "socket", "vault"])
        expect(getAccount()).not.toHaveProperty(name);
    expect(getAccount().wallet).not.toHaveProperty("signer");
    expect(client).not.toHaveProperty("account");
    expect(client.vault).not.toHaveProperty("withSeed");
});

test("every method throws while the app is locked", async () => {
    const kept = store.facades.getAccount();
    await store.dispatch(lock("idle"));
    expectLocked(kept);
    expectLocked(store.facades.getAccount());
});

test("a facade from before an unlock never reaches the account that it opens", async () => {
    const { client, getAccount } = store.facades;
    const beforeLock = getAccount();
    await store.dispatch(lock("idle"));
    const whileLocked = getAccount();
    await client.unlock(PASSCODE);
    expectLocked(beforeLock);
    expectLocked(whileLocked);

    const replaced = getAccount();
    await client.setUp({
        passcode: PASSCODE,
        phrase: client.generatePhrase(),
        replace: true,
    });
    expectLocked(replaced);
    await getAccount().settings.update({ displayName: "Bo" });
    expect(store.getState().settings.displayName).toBe("Bo");
});

test("what a screen does as it unmounts does nothing after the lock", async () => {
    const { chatKey } = await world.newPerson();
    await store.dispatch(lock("idle"));
    store.dispatch(saveDraft(chatKey, "Too late", { share: true }));
    store.dispatch(leavePairing());
    await store.facades.client.unlock(PASSCODE);
    expect(store.dispatch(getChat(chatKey)).draft).toBe("");
});

test("a call puts no argument into an action", async () => {
    const { client, getAccount } = store.facades;
    await store.dispatch(lock("idle"));
    await client.unlock(PASSCODE);
    await client.vault.verifyPasscode(PASSCODE);
    await expect(
        getAccount().communities.join("ecmw://join/secret"),
    ).rejects.toThrow(/damaged or cut short/);
    expect(JSON.stringify(actions)).not.toContain("secret");
    expect(JSON.stringify(actions)).not.toContain(`"${PASSCODE}"`);
});
