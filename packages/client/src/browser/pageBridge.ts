import { toQuantity } from "ethers";

import type { Network } from "@ecmw/wire/chain";

import type { Approvals, SitePage } from "./approvals.ts";
import type { Connections } from "./connections.ts";
import type { MetaMaskSites } from "./metaMaskSites.ts";

import { openableOrigin } from "./address.ts";
import { handleRequest } from "./methods/index.ts";
import { type PageMessage, readPageMessage } from "./pageMessage.ts";
import { ProviderError, toProviderError } from "./providerError.ts";

const MAX_OPEN_REQUESTS = 100;

/** A message as the platform reports it. The page controls only `data`. */
interface FrameMessage {
    data: unknown;
    /** The sending frame's URL or origin. */
    url: string;
    isTopFrame: boolean;
}

/** Hands a message to the top frame, but only if that still has this origin. */
export type Deliver = (origin: string, message: string) => void;

interface OpenPage extends SitePage {
    token: string;
    openRequests: number;
    /** The address that the page was last told of. */
    account?: string | undefined;
}

interface Deps {
    approvals: Approvals;
    connections: Connections;
    deliver: Deliver;
    metaMaskSites: MetaMaskSites;
    network: Network;
}

/** Joins one WebView, or the web build's frame, to the wallet. */
export class PageBridge {
    readonly #deps: Deps;
    #isClosed = false;
    #page: OpenPage | undefined;
    readonly #unsubscribes: (() => void)[];

    constructor(deps: Deps) {
        const { approvals, connections, metaMaskSites } = deps;
        this.#deps = deps;
        const unwatchConnections = connections.watch((origin) => {
            const page = this.#page;
            if (page?.origin !== origin) return;
            const [account] = connections.accountsOf(origin);
            if (page.account && page.account !== account)
                approvals.cancel(
                    page,
                    new ProviderError(
                        "unauthorized",
                        account
                            ? "The account was changed."
                            : "The site was disconnected.",
                    ),
                );
            this.#sendState(page);
        });
        this.#unsubscribes = [
            unwatchConnections,
            metaMaskSites.watch(() => {
                if (this.#page) this.#sendState(this.#page);
            }),
        ];
    }

    close(): void {
        this.#isClosed = true;
        for (const unsubscribe of this.#unsubscribes) unsubscribe();
        this.leavePage();
    }

    /** Cancels the page's requests without replying to them. */
    leavePage(): void {
        const page = this.#page;
        this.#page = undefined;
        if (page)
            this.#deps.approvals.cancel(
                page,
                new ProviderError("rejected", "The page was left."),
            );
    }

    /** The top frame now shows this URL. A new document of the same origin is recognised by its token. */
    navigated(url: string): void {
        if (this.originOf(url) !== this.#page?.origin) this.leavePage();
    }

    /** Undefined for a URL that the browser must not open. */
    originOf(url: string): string | undefined {
        return openableOrigin(url, this.#deps.network);
    }

    receive({ data, url, isTopFrame }: FrameMessage): void {
        const origin = this.originOf(url);
        if (this.#isClosed || !isTopFrame || !origin) return;
        const message = readPageMessage(data);
        if (!message) return;

        let page = this.#page;
        if (page?.origin !== origin || page.token !== message.page) {
            if (message.type === "bye") return;
            this.leavePage();
            page = this.#page = {
                origin,
                token: message.page,
                openRequests: 0,
            };
            this.#sendState(page);
        }
        if (message.type === "bye") this.leavePage();
        if (message.type === "request") void this.#handle(page, message);
    }

    async #handle(
        page: OpenPage,
        { id, method, params }: PageMessage & { type: "request" },
    ): Promise<void> {
        try {
            if (++page.openRequests > MAX_OPEN_REQUESTS)
                throw new ProviderError(
                    "limitExceeded",
                    "Too many requests at once.",
                );
            const { approvals, connections } = this.#deps;
            const result = await handleRequest(method, {
                approvals,
                connections,
                wallet: connections.walletOf(page.origin),
                page,
                params,
            });
            this.#send(page, { type: "reply", id, result });
        } catch (error) {
            const { code, data, message } = toProviderError(error);
            this.#send(page, {
                type: "reply",
                id,
                error: { code, data, message },
            });
        } finally {
            page.openRequests--;
        }
    }

    #send(page: OpenPage, message: object): void {
        if (page !== this.#page) return;
        this.#deps.deliver(
            page.origin,
            JSON.stringify({ ecmw: 1, page: page.token, ...message }),
        );
    }

    #sendState(page: OpenPage): void {
        const { connections, metaMaskSites, network } = this.#deps;
        const accounts = connections.accountsOf(page.origin);
        [page.account] = accounts;
        this.#send(page, {
            type: "state",
            accounts,
            appearsAsMetaMask: metaMaskSites.has(page.origin),
            chainId: toQuantity(network.chainId),
        });
    }
}
