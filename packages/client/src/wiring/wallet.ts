import type { Primitives } from "@ecmw/crypto";
import type { Network } from "@ecmw/wire/chain";

import type { Contacts } from "../contacts/index.ts";
import type { Annotations, Chats, History } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Http, Socket } from "../core/transport/index.ts";
import type { Vault } from "../core/vault/index.ts";
import type { Self } from "../identity/index.ts";
import type { Settings } from "../settings/index.ts";

import {
    AddressBook,
    ChatPayments,
    GatewayClient,
    Wallets,
} from "../wallet/index.ts";

interface Deps {
    annotations: Annotations;
    chats: Chats;
    clock: Clock;
    contacts: Contacts;
    db: Database;
    history: History;
    http: Http;
    network: Network;
    primitives: Primitives;
    self: Self;
    settings: Settings;
    socket: Socket;
    sync: Sync;
    tasks: Tasks;
    vault: Vault;
}

interface WalletServices {
    addressBook: AddressBook;
    chatPayments: ChatPayments;
    wallets: Wallets;
}

/** Makes the account's wallets, and connects them to its settings, connection and chats. */
export function wireWallet(deps: Deps): WalletServices {
    const { http, self, settings, socket } = deps;
    const wallets = new Wallets({
        ...deps,
        chatKey: self.chat.publicKey,
        firstAccount: { address: self.address, proof: self.addressProof },
        gateway: new GatewayClient(http),
    });
    wallets.onEach((wallet) => {
        wallet.setCurrency(settings.values.currency);
        settings.watch(({ currency }) => wallet.setCurrency(currency));
    });
    const pollWallets = (): void =>
        wallets.all.forEach((wallet) => wallet.pollNow());
    socket.on("ready", pollWallets).on("close", pollWallets);
    const chatPayments = new ChatPayments({
        ...deps,
        ownKey: self.chatKey,
        serverNow: () => http.serverNow(),
        wallets,
    });
    // After the contacts' names, so that the person's own name for an address wins.
    const addressBook = new AddressBook({ ...deps, wallets });
    return { addressBook, chatPayments, wallets };
}
