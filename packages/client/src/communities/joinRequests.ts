import { JOIN_REQUESTS_PER_PAGE } from "@ecmw/wire/communities";

import type { JoinRequestView } from "./api/views.ts";
import type { CommunityRegistry } from "./registry.ts";

/** What the owner and the moderators do with those who wait to join. It all needs the server. */
export class JoinRequests {
    readonly #registry: CommunityRegistry;

    constructor(registry: CommunityRegistry) {
        this.#registry = registry;
    }

    /** `key` is the member key of a request that `list` returned. */
    async approve(id: string, key: string): Promise<void> {
        await this.#registry.require(id).joinQueue.approve(key);
    }

    async decline(id: string, key: string): Promise<void> {
        await this.#registry.require(id).joinQueue.decline(key);
    }

    /** Declines everyone who waits when the server gets it, listed or not. */
    async declineAll(id: string): Promise<void> {
        await this.#registry.require(id).joinQueue.declineAll();
    }

    /** The longest-waiting first. */
    async list(id: string, pages = 1): Promise<JoinRequestView[]> {
        return this.#registry
            .require(id)
            .joinQueue.list(pages * JOIN_REQUESTS_PER_PAGE);
    }
}
