import * as fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import { seedsToRun, withSeed } from "@ecmw/testkit/fuzz";

const TOKENS = ["1", "2", "3"].map((digit) => ({
    contract: `0x${digit.repeat(40)}`,
    decimals: 6,
    name: `Token ${digit}`,
    symbol: `T${digit}`,
}));
const SITES = ["a", "b", "c"].map((name) => `https://${name}.test/`);

async function accountOn(count) {
    const world = await World.start();
    onTestFinished(() => world.close());
    const devices = [await world.newPerson()];
    while (devices.length < count)
        devices.push(await world.newPerson({ phrase: devices[0].phrase }));
    return { devices, world };
}

function shared({ account }) {
    return {
        bookmarks: account.browser.bookmarks.all
            .map(({ title, url }) => `${url} ${title}`)
            .sort(),
        contacts: account.contacts
            .all()
            .sort((a, b) => a.publicKey.localeCompare(b.publicKey)),
        settings: account.settings.values,
        tokens: account.wallet.tokens.contracts.toSorted(),
    };
}

async function unbookmark({ account: { browser } }, url) {
    const found = browser.bookmarks.all.find((each) => each.url === url);
    if (found) await browser.bookmarks.remove(found.id);
}

test("tokens and bookmarks follow the account, and stay gone once removed", async () => {
    const {
        devices: [phone, tablet],
        world,
    } = await accountOn(2);
    for (const index of [0, 1]) {
        await phone.account.wallet.tokens.add(TOKENS[index]);
        await phone.account.browser.bookmarks.add(SITES[index], "Site");
    }
    await until(() => shared(tablet).bookmarks.length === 2);
    expect(shared(tablet).tokens).toHaveLength(2);

    await tablet.account.wallet.tokens.remove(TOKENS[0].contract);
    await unbookmark(tablet, SITES[0]);
    await until(() => shared(phone).bookmarks.length === 1);
    const restored = await world.newPerson({ phrase: phone.phrase });
    await until(() => restored.account.sync.lastSyncAt());
    for (const device of [phone, restored])
        expect(shared(device)).toMatchObject({
            bookmarks: [`${SITES[1]} Site`],
            tokens: [TOKENS[1].contract],
        });
});

test.each(seedsToRun(5))(
    "five devices that edit offline converge by themselves (seed %i)",
    (seed) =>
        withSeed(seed, async () => {
            const rolls = await fc.sample(fc.noBias(fc.nat(999)), {
                numRuns: 1500,
                seed,
            });
            const random = () => rolls.pop() / 1000;
            const pick = (choices) =>
                choices[Math.floor(random() * choices.length)];
            const { devices, world } = await accountOn(5);
            const people = [await world.newPerson(), await world.newPerson()];
            const keys = people.map(({ chatKey }) => chatKey);
            // Each of these is added once, so its fate does not depend on who wins a conflict.
            const [kept, deleted] = [new Set(), new Set()];

            const moves = [
                (device) => device.setOnline(random() < 0.3),
                async (device) => {
                    device.setOnline(true);
                    await device.account.sync.now();
                    device.setOnline(false);
                },
                (device) => random() < 0.2 && device.restart(),
                ({ account }, step) =>
                    account.contacts.setNickname(pick(keys), `Name ${step}`),
                ({ account }) =>
                    account.contacts.setBlocked(pick(keys), random() < 0.5),
                ({ account }) =>
                    account.settings.update({
                        currency: pick(["EUR", "GBP", "USD"]),
                    }),
                ({ account }) =>
                    account.settings.update({
                        autoLockMinutes: pick([1, 5, 15]),
                    }),
                ({ account }) => account.wallet.tokens.add(pick(TOKENS)),
                ({ account }) =>
                    account.wallet.tokens.remove(pick(TOKENS).contract),
                ({ account }, step) =>
                    account.browser.bookmarks.add(pick(SITES), `Title ${step}`),
                (device) => unbookmark(device, pick(SITES)),
                ({ account }, step) => {
                    const url = `https://once.test/${step}`;
                    kept.add(url);
                    return account.browser.bookmarks.add(url, "Once");
                },
                (device) => {
                    const { url } =
                        pick(device.account.browser.bookmarks.all) ?? {};
                    if (kept.delete(url)) deleted.add(url);
                    return unbookmark(device, url);
                },
            ];
            for (const device of devices) device.setOnline(false);
            for (let step = 0; step < 200; step++) {
                await pick(moves)(pick(devices), step);
                await passTime(pick([0, 1, 20]));
            }
            expect(Math.min(kept.size, deleted.size)).toBeGreaterThan(0);

            for (const device of devices) device.setOnline(true);
            await until(() => {
                const views = devices.map((each) =>
                    JSON.stringify(shared(each)),
                );
                return new Set(views).size === 1;
            });
            expect(
                shared(devices[0]).bookmarks.filter((line) =>
                    / Once$/.test(line),
                ),
            ).toEqual([...kept].map((url) => `${url} Once`).sort());
        }),
);
