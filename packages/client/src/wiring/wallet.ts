import type { Network } from "@ecmw/wire/chain";

import type { Contacts } from "../contacts/index.ts";
import type { Annotations, Chats, History } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { TransportPlatform } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Vault } from "../core/vault/index.ts";
import type { Self } from "../identity/index.ts";
import type { Settings } from "../settings/index.ts";

import { type AccountSocket, Http } from "../core/transport/index.ts";
import {
    AddressBook,
    AddressRequests,
    ChatPayments,
    GatewayClient,
    Wallets,
    WalletServer,
} from "../wallet/index.ts";

interface Deps extends TransportPlatform {
    annotations: Annotations;
    chats: Chats;
    contacts: Contacts;
    db: Database;
    history: History;
    http: Http;
    network: Network;
    self: Self;
    serverUrl: string;
    settings: Settings;
    socket: AccountSocket;
    sync: Sync;
    tasks: Tasks;
    vault: Vault;
}

interface WalletServices {
    addressBook: AddressBook;
    addressRequests: AddressRequests;
    chatPayments: ChatPayments;
    wallets: Wallets;
    walletServer: WalletServer;
}

/** Makes the account's wallets, and connects them to its settings, connection and chats. */
export function wireWallet(deps: Deps): WalletServices {
    const { clock, http, link, primitives, self, serverUrl, settings, socket } =
        deps;
    const walletServer = new WalletServer({
        ...deps,
        chatHttp: http,
        chatServerUrl: serverUrl,
        newHttp: (url) => new Http({ clock, link, primitives }, { url }),
    });
    const wallets = new Wallets({
        ...deps,
        chatKey: self.chat.publicKey,
        firstAccount: { address: self.address, proof: self.addressProof },
        gateway: new GatewayClient(walletServer),
    });
    wallets.onEach((wallet) => {
        wallet.setCurrency(settings.values.currency);
        settings.watch(({ currency }) => wallet.setCurrency(currency));
    });
    const pollWallets = (): void =>
        wallets.all.forEach((wallet) => wallet.pollNow());
    // The socket says nothing of a separate server, and calls in step with it would tie the two together.
    const followSocket = (): void => {
        if (!walletServer.view.isSeparate) pollWallets();
    };
    socket.on("ready", followSocket).on("close", followSocket);
    walletServer.on("change", pollWallets);
    const chatPayments = new ChatPayments({
        ...deps,
        ownKey: self.chatKey,
        serverNow: () => walletServer.serverNow(),
        wallets,
    });
    // After the contacts' names, so that the person's own name for an address wins.
    const addressBook = new AddressBook({ ...deps, wallets });
    const addressRequests = new AddressRequests({
        ...deps,
        ownKey: self.chatKey,
    });
    return {
        addressBook,
        addressRequests,
        chatPayments,
        wallets,
        walletServer,
    };
}
