import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";

import { getChat } from "../chats/index.ts";
import { createStore, launch } from "../index.ts";
import { changeServer, lock } from "../session/index.ts";

/** What version 1 of the preferences stores. */
const savedV1 = (serverUrl) =>
    `{"preferences":"{\\"serverUrl\\":\\"${serverUrl}\\"}","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}`;

let world;
beforeEach(async () => void (world = await World.start()));
afterEach(() => world.close());

async function launchWith(saved) {
    const phone = await world.newPhone();
    const items = new Map(saved && [["persist:ecmw", saved]]);
    const relaunches = [];
    const app = await launch({
        config: world.config,
        platform: phone.client.platform,
        storage: {
            getItem: async (key) => items.get(key),
            removeItem: async (key) => void items.delete(key),
            setItem: async (key, value) => void items.set(key, value),
        },
        onFault: (error) => phone.faults.push(error),
        onServerChanged: () => relaunches.push("asked"),
    });
    const setUp = () =>
        app.store.facades.client.setUp({
            passcode: PASSCODE,
            phrase: phone.client.generatePhrase(),
        });
    return { ...app, items, relaunches, setUp };
}

test("locking blanks the state and refuses commands, and unlocking brings it back", async () => {
    const ana = await world.newPerson({ name: "Ana Lindqvist" });
    const { chatKey } = ana;
    const store = createStore(ana.client);
    expect(store.getState().settings).toMatchObject({
        chatKey,
        displayName: "Ana Lindqvist",
    });

    await store.dispatch(lock("by hand"));
    expect(JSON.stringify(store.getState())).not.toMatch(/Lindqvist|0x/);
    expect(() => store.dispatch(getChat(chatKey))).toThrow(
        "The app is locked.",
    );

    await store.facades.client.unlock(PASSCODE);
    await until(() => store.getState().session.online);
    expect(store.getState().settings.displayName).toBe("Ana Lindqvist");
});

test("only the chosen server is stored outside the vault, and choosing one asks for a new launch", async () => {
    const { close, items, relaunches, setUp, store } = await launchWith();
    await setUp();
    await store.facades
        .getAccount()
        .settings.update({ displayName: "Ana Lindqvist" });
    expect(relaunches).toEqual([]);

    store.dispatch(changeServer("https://chat.example.org"));
    await close();
    expect(relaunches).toEqual(["asked"]);
    expect([...items.keys()]).toEqual(["persist:ecmw"]);
    expect(JSON.parse(items.get("persist:ecmw"))).toEqual(
        JSON.parse(savedV1("https://chat.example.org")),
    );
});

test("a saved server is used, until the device is erased", async () => {
    const url = world.server.url.replace("127.0.0.1", "localhost");
    const { close, items, relaunches, setUp, store } = await launchWith(
        savedV1(url),
    );
    await setUp();
    expect(store.getState().session.serverUrl).toBe(url);
    expect(relaunches).toEqual([]);

    await store.facades.client.erase();
    await close();
    expect(items.get("persist:ecmw")).not.toContain("localhost");
});

test("the session says when the server refuses the app as too old, and when it no longer does", async () => {
    const ana = await world.newPerson();
    const store = createStore(ana.client);
    const session = () => store.getState().session;
    ana.link.protocol = 0;
    ana.link.cut();
    await until(() => session().isTooOld);
    expect(session().online).toBe(false);

    ana.link.protocol = null;
    ana.setOnline(true);
    await until(() => session().online);
    expect(session().isTooOld).toBe(false);
});
