import { parsePairingCode } from "@ecmw/crypto/pairing";
import { PASSCODE, until } from "@ecmw/testkit";

import type { Scene } from "./scene.ts";

import { secret } from "../search.ts";

export async function pair({
    ana,
    ben,
    cast,
    mark,
    tablet,
    witness,
}: Scene): Promise<void> {
    const host = ana.account.devices.startPairing();
    const code = await until(() =>
        host.state.step === "code" ? host.state.code : null,
    );
    cast.keys.push(
        secret(
            "the pairing code",
            parsePairingCode(ana.primitives, code).secret,
        ),
    );
    const guest = tablet.client.pair(code);
    await until(
        () => host.state.step === "compare" && guest.state.step === "compare",
    );
    await host.approve(PASSCODE);
    await until(() => guest.state.step === "approved");
    await witness();
    await guest.setUp(PASSCODE);
    await cast.enrolled("Ana", tablet);
    await until(async () =>
        (await tablet.texts(ben)).includes(mark("a first message")),
    );
    await until(
        () =>
            host.state.step === "done" &&
            ana.account.enrolment.devices.length === 2,
    );
}

export async function browseAndSync({
    ana,
    ben,
    cleo,
    mark,
    tablet,
    witness,
}: Scene): Promise<void> {
    const title = mark("a bookmark's title");
    for (const { account } of [ana, cleo]) {
        await account.browser.bookmarks.add(
            `https://${mark("a bookmark")}.example/`,
            title,
        );
        await account.browser.connections.grant(
            `https://${mark("a connected site")}.example`,
        );
        await account.sync.now();
    }
    await tablet.account.sync.now();
    const { browser, contacts } = tablet.account;
    await until(() =>
        browser.bookmarks.all.some((bookmark) => bookmark.title === title),
    );
    await until(() => contacts.nameOf(ben.chatKey) === mark("a nickname"));
    await witness();
}
