import assert from "node:assert/strict";

import { PASSCODE } from "@ecmw/testkit";

import type { Scene } from "./scene.ts";

import { findSecrets, hexSecret, secret } from "../search.ts";

/** The account is made after the change, so any trace of it at the chat server is a leak. */
export async function moveWallet(scene: Scene): Promise<void> {
    const { ben, cast, connections, mark, walletServer } = scene;
    await ben.account.walletServer.choose(walletServer.url, PASSCODE);
    const address = await ben.account.wallets.add(
        mark("a private account's name"),
        PASSCODE,
    );
    cast.recognise("wallet", "Ben's wallet", address);
    await ben.account.sync.now();
    await ben.restart();
    await ben.account.wallets.select(address);
    await ben.account.wallet.refresh();
    await ben.account.wallet.readChain({
        method: "eth_getBalance",
        params: [address, "latest"],
    });
    await ben.online();

    const atChatServer = connections.flatMap(({ places }) => places);
    const atWalletServer = walletServer.connections.flatMap(
        ({ places }) => places,
    );
    const moved = hexSecret("Ben's private account", address);
    const choice = secret(
        "Ben's wallet server",
        new URL(walletServer.url).host,
    );
    assert.deepEqual(findSecrets([moved, choice], atChatServer), []);
    assert.notDeepEqual(findSecrets([moved], atWalletServer), []);
    assert.deepEqual(
        findSecrets(
            [
                ...cast.markers.all,
                ...cast.keys,
                ...cast.subjects.filter(({ kind }) => kind !== "wallet"),
            ],
            atWalletServer,
        ),
        [],
    );
}
