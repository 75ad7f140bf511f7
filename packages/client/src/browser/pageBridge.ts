import { toQuantity } from "ethers";

import type { Account } from "../account.ts";
import type { Page } from "./approvals.ts";

import { openableOrigin } from "./address.ts";
import { answerRequest } from "./methods/index.ts";
import { type PageMessage, readPageMessage } from "./pageMessage.ts";
import { ProviderError, toProviderError } from "./providerError.ts";

const MAX_OPEN_REQUESTS = 100;

/** A message as the platform reports it. Only `data` is the page's to choose. */
export interface FrameMessage {
    data: unknown;
    /** The sending frame's URL or origin. */
    url: string;
    isTopFrame: boolean;
}

/** Hands a message to the top frame, but only if that still has this origin. */
export type Deliver = (origin: string, message: string) => void;

interface OpenPage extends Page {
    token: string;
    openRequests: number;
}

/** Joins one WebView, or the web build's frame, to the wallet. */
export class PageBridge {
    readonly #account: Account;
    readonly #deliver: Deliver;
    #isClosed = false;
    #page: OpenPage | undefined;
    readonly #stopWatching: () => void;

    constructor(account: Account, deliver: Deliver) {
        this.#account = account;
        this.#deliver = deliver;
        this.#stopWatching = account.browser.connections.watch((origin) => {
            const page = this.#page;
            if (page?.origin !== origin) return;
            if (!account.browser.connections.find(origin))
                account.browser.approvals.cancel(
                    page,
                    new ProviderError(
                        "unauthorized",
                        "The site was disconnected.",
                    ),
                );
            this.#sendState(page);
        });
    }

    close(): void {
        this.#isClosed = true;
        this.#stopWatching();
        this.leavePage();
    }

    /** Whatever the page asked for dies with it, and no answer is sent. */
    leavePage(): void {
        const page = this.#page;
        this.#page = undefined;
        if (page)
            this.#account.browser.approvals.cancel(
                page,
                new ProviderError("rejected", "The page was left."),
            );
    }

    /** The top frame now shows this URL. A new document of the same origin shows itself by its token. */
    navigated(url: string): void {
        if (this.originOf(url) !== this.#page?.origin) this.leavePage();
    }

    /** Undefined for a URL that the browser must not open. */
    originOf(url: string): string | undefined {
        return openableOrigin(url, this.#account.config.network);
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
        if (message.type === "request") void this.#answer(page, message);
    }

    async #answer(
        page: OpenPage,
        { id, method, params }: PageMessage & { type: "request" },
    ): Promise<void> {
        try {
            if (++page.openRequests > MAX_OPEN_REQUESTS)
                throw new ProviderError(
                    "limitExceeded",
                    "Too many requests at once.",
                );
            const result = await answerRequest(method, {
                account: this.#account,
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
        this.#deliver(
            page.origin,
            JSON.stringify({ ecmw: 1, page: page.token, ...message }),
        );
    }

    #sendState(page: OpenPage): void {
        const { browser, config } = this.#account;
        this.#send(page, {
            type: "state",
            accounts: browser.connections.accountsOf(page.origin),
            chainId: toQuantity(config.network.chainId),
        });
    }
}
