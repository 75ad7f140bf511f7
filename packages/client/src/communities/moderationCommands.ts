import type { WriteOutcome } from "./api/views.ts";
import type { CommunityRegistry } from "./registry.ts";

import { submitCommand } from "./commands.ts";
import { NAMELESS } from "./members/names.ts";

type Outcome = Promise<WriteOutcome>;

/** What the owner and the moderators do to keep order. */
export class Moderation {
    readonly #registry: CommunityRegistry;

    constructor(registry: CommunityRegistry) {
        this.#registry = registry;
    }

    async appoint(id: string, key: string): Outcome {
        const community = this.#registry.require(id);
        const name = community.members.get(key)?.name || NAMELESS;
        return submitCommand(community, `Make ${name} a moderator`, {
            type: "appoint",
            key,
        });
    }

    async dismiss(id: string, key: string): Outcome {
        const community = this.#registry.require(id);
        const name = community.members.get(key)?.name || NAMELESS;
        return submitCommand(community, `Unmake ${name} as a moderator`, {
            type: "dismiss",
            key,
        });
    }
}
