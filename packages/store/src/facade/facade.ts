import { type Account, type Client, LockedError } from "@ecmw/client";

import { type Allowlist, expose, type Exposed } from "./expose.ts";

/** What screens may call whether the app is locked or not. */
const CLIENT_METHODS = {
    checkForNews: true,
    deleteAccount: true,
    erase: true,
    eraseDevice: true,
    keepSeedAfterDeletion: true,
    generatePhrase: true,

    networkChanged: true,
    open: true,
    pair: true,
    previewRestore: true,
    rejoin: true,
    setForeground: true,
    setUp: true,
    unlock: true,
    vault: { changePasscode: true, revealPhrase: true, verifyPasscode: true },
} as const satisfies Allowlist<Client>;

/** What screens may call on the unlocked account. The database, the keys, the transport and the vault stay out. */
const ACCOUNT_METHODS = {
    addressBook: { remove: true, save: true },
    addressRequests: { ask: true, askOnce: true, decline: true, share: true },
    annotations: { set: true },
    backups: { cancel: true, dismiss: true, import: true, save: true },
    browser: {
        approvals: { approve: true, reject: true },
        attach: true,
        bookmarks: { add: true, remove: true },
        connections: { changeAccount: true, revoke: true },
        metaMaskSites: { set: true },
    },
    chatPayments: {
        closeRequest: true,
        openRequests: true,
        pay: true,
        requestPayment: true,
        setAccount: true,
    },
    chats: { deleteLocally: true, retry: true, retryAll: true, send: true },
    communities: {
        addChannel: true,
        author: true,
        create: true,
        createInvite: true,
        delete: true,
        deleteChannel: true,

        dismiss: true,
        edit: true,
        editChannel: true,
        join: true,
        leave: true,
        members: true,
        mentionsMe: true,
        preview: true,
        removeMember: true,
        revokeInvite: true,
        setMuted: true,
        unban: true,
    },
    communityPreferences: { markRulesRead: true, setOwnName: true },
    contacts: {
        add: true,
        safetyNumber: true,
        setBlocked: true,
        setNickname: true,
        setShareAddress: true,
    },
    conversationDeleter: { delete: true },
    copyOffers: { send: true },
    devices: { acknowledge: true, confirm: true },
    drafts: { attach: true, detach: true, readFile: true, send: true },
    edits: { save: true },
    enrolment: { remove: true, rename: true },
    files: { isDropped: true, read: true, send: true },
    groups: {
        accept: true,
        cancelInvite: true,
        create: true,
        decline: true,
        invite: true,
        rename: true,
    },
    historyCopies: { stop: true },
    joinRequests: {
        approve: true,
        decline: true,
        declineAll: true,
        list: true,
    },
    moderation: {
        appoint: true,
        deletePost: true,
        dismiss: true,
        log: true,
        pin: true,
        slow: true,
        suspend: true,
        unpin: true,
    },
    mutes: { set: true },
    notificationLevels: { set: true },
    notifications: { conversationOf: true },
    reports: { dismiss: true, list: true, mostActive: true, send: true },
    retractions: { deleteForEveryone: true },
    settings: { update: true },
    timers: { maySet: true, set: true },
    wallet: {
        builder: { replacement: true, transfer: true, transferAll: true },
        getTestFunds: true,
        loadOlderHistory: true,
        orders: {
            buy: true,
            isAvailable: true,
            maxSale: true,
            prepareSale: true,
            sell: true,
        },
        send: true,
        swaps: { maxAmount: true, plan: true },
        tokens: { add: true, inspect: true, remove: true },
    },
    wallets: {
        add: true,
        findUsed: true,
        rename: true,
        select: true,
        watch: true,
    },
    walletServer: { check: true, choose: true },
} as const satisfies Allowlist<Account>;

export type AccountFacade = Exposed<Account, typeof ACCOUNT_METHODS>;
export type ClientFacade = Exposed<Client, typeof CLIENT_METHODS>;

export interface Facades {
    client: ClientFacade;
    /** The same object until the app locks. From then on its methods throw LockedError, also after the next unlock. */
    getAccount: () => AccountFacade;
}

export function createFacades(client: Client): Facades {
    // Weak, so that a facade which a screen has kept does not keep the closed account's keys in memory.
    const facades = new WeakMap<Account, AccountFacade>();

    function newAccountFacade(): AccountFacade {
        const facade: AccountFacade = expose(() => {
            const { account } = client;
            if (!account || facades.get(account) !== facade)
                throw new LockedError();
            return account;
        }, ACCOUNT_METHODS);
        return facade;
    }
    // It belongs to no account, so every call throws.
    const locked = newAccountFacade();

    return {
        client: expose(() => client, CLIENT_METHODS),
        getAccount() {
            const { account } = client;
            if (!account) return locked;
            const facade = facades.get(account) ?? newAccountFacade();
            facades.set(account, facade);
            return facade;
        },
    };
}
