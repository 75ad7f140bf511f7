import { ZeroAddress } from "ethers";
import { EventEmitter } from "eventemitter3";
import { z } from "zod";

import { isRefusal } from "@ecmw/wire";
import { type Network, readBalances } from "@ecmw/wire/chain";

import type { Link } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Http } from "../core/transport/index.ts";
import type { Vault } from "../core/vault/index.ts";

import { type Database, ONLY } from "../core/database/index.ts";
import { InputError, OfflineError } from "../core/errors.ts";
import { cleanServerUrl } from "../core/serverUrl.ts";
import { nameOfChain } from "./input/chains.ts";
import {
    ChainScopedStore,
    defineChainScoped,
} from "./shared/chainScopedStore.ts";
import {
    GatewayClient,
    type GatewayOrigin,
    type GatewayServers,
} from "./shared/gatewayClient.ts";

const choiceSchema = z.object({ origin: z.string().nullable() });
/** It follows the account, since one device that kept to the chat server would show it the wallet. */
const walletServers = defineChainScoped("walletServers", choiceSchema);

export interface WalletServerView {
    /** This new device cannot tell yet whether another server was chosen, so the wallet calls none. */
    isAwaitingSync: boolean;
    /** It is not the server that the chats use. */
    isSeparate: boolean;
    url: string;
}

interface Deps {
    chatHttp: Http;
    chatServerUrl: string;
    db: Database;
    link: Pick<Link, "hasNetwork">;
    network: Network;
    newHttp: (origin: string) => Http;
    sync: Sync;
    vault: Pick<Vault, "verifyPasscode">;
}

/** The setting that says which server the wallet and the browser's chain calls use. */
export class WalletServer
    extends EventEmitter<{ change: [] }>
    implements GatewayServers
{
    readonly #choices: ChainScopedStore<z.infer<typeof choiceSchema>>;
    readonly #deps: Deps;
    readonly #https = new Map<string, Http>();
    /** The servers that have replied to the wallet since the unlock. */
    readonly #replied = new Set<GatewayOrigin>();
    #isAwaitingSync = false;
    #syncing: Promise<void> | undefined;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { db, network, sync } = deps;
        this.#choices = new ChainScopedStore(
            db,
            network.chainId,
            walletServers,
        );
        sync.register(walletServers);
        this.#choices.watch(() => this.emit("change"));
        sync.on("change", () => this.#showAwaitingSync(false));
    }

    get view(): WalletServerView {
        const origin = this.#origin();
        return {
            isAwaitingSync: this.#isAwaitingSync && !this.#isKnown(),
            isSeparate: origin !== null,
            url: origin ?? this.#deps.chatServerUrl,
        };
    }

    /** Returns the address as it would be saved, if a server of this kind answers there for the wallet's chain. */
    async check(typed: string): Promise<string> {
        const { chatServerUrl, link, network } = this.#deps;
        const url = cleanServerUrl(typed);
        const { host, protocol } = new URL(url);
        if (protocol !== "https:" && !network.isTest && url !== chatServerUrl)
            throw new InputError(
                `A wallet server for ${network.name} needs https://. Anyone on the way can change what plain http says of your money.`,
            );
        // A server that is only being tried is not told the wallet's address.
        const { chainId } = await new GatewayClient(this)
            .at(this.#originOf(url))
            .call(readBalances, { address: ZeroAddress, tokens: [] })
            .catch((error: unknown) => {
                throw link.hasNetwork() ? explain(error, host) : error;
            });
        if (chainId !== network.chainId)
            throw new InputError(
                `${host} is on ${nameOfChain(chainId)}, and this wallet is on ${network.name}.`,
            );
        return url;
    }

    /** It takes the passcode, since balances and quotes are that server's word. */
    async choose(typed: string, passcode: string): Promise<void> {
        await this.#deps.vault.verifyPasscode(passcode);
        const origin = this.#originOf(await this.check(typed));
        await this.#choices.put(ONLY, { origin });
    }

    /** Before the chat server is told anything, this device looks for a choice that another one has made. */
    async currentOrigin(): Promise<GatewayOrigin> {
        const { link, sync } = this.#deps;
        if (
            this.#origin() === null &&
            !sync.isCaughtUp &&
            !this.#replied.has(null)
        )
            await (this.#syncing ??= sync
                .now()
                // The sync's own job reports what went wrong.
                .catch(() => undefined)
                .finally(() => (this.#syncing = undefined)));
        if (this.#isKnown()) return this.#origin();
        this.#showAwaitingSync(link.hasNetwork());
        throw new OfflineError(link.hasNetwork());
    }

    httpOf(origin: GatewayOrigin): Pick<Http, "call"> {
        return {
            call: async (route, options) => {
                const reply = await this.#http(origin).call(route, options);
                this.#replied.add(origin);
                return reply;
            },
        };
    }

    /** Until the wallet has had a reason to call its server, the chat server's time is the best that there is. */
    serverNow(): number {
        const origin = this.#origin();
        return this.#http(
            this.#replied.has(origin) ? origin : null,
        ).serverNow();
    }

    #http(origin: GatewayOrigin): Http {
        if (origin === null) return this.#deps.chatHttp;
        const http = this.#https.get(origin) ?? this.#deps.newHttp(origin);
        this.#https.set(origin, http);
        return http;
    }

    #isKnown(): boolean {
        return this.#deps.sync.hasEverRead || !!this.#choices.get(ONLY);
    }

    #origin(): GatewayOrigin {
        const origin = this.#choices.get(ONLY)?.origin ?? null;
        return origin === null ? null : this.#originOf(origin);
    }

    #originOf(url: string): GatewayOrigin {
        return url === this.#deps.chatServerUrl ? null : url;
    }

    #showAwaitingSync(isAwaiting: boolean): void {
        if (isAwaiting === this.#isAwaitingSync) return;
        this.#isAwaitingSync = isAwaiting;
        this.emit("change");
    }
}

function explain(error: unknown, host: string): unknown {
    if (error instanceof OfflineError)
        return new InputError(
            error.isTooOld
                ? `${host} needs a newer app. Update the app first.`
                : `${host} can't be reached. Check the address.`,
        );
    if (isRefusal(error, "unavailable"))
        return new InputError(
            `${host} cannot reach the Ethereum network, so it cannot serve a wallet now.`,
        );
    if (
        ["bad_reply", "malformed", "no_route"].some((code) =>
            isRefusal(error, code),
        )
    )
        return new InputError(
            `${host} is not a server for this app. An Ethereum node's own address does not work here.`,
        );
    return error;
}
