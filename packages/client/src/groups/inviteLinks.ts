import { digest, type Primitives, toHex } from "@ecmw/crypto";

import type { Community } from "../communities/index.ts";
import type { Invitee } from "./records.ts";

/**
 * - `unmade`: the control log does not have it.
 * - `lost`: a removal closed it, as it closes every link of a group.
 * - `spent`: it was used, revoked or has expired.
 */
type LinkState = "lost" | "open" | "spent" | "unmade";

export interface InviteeLink {
    key: string;
    number: number;
    salt: string;
    state: LinkState;
}

/** Reads from the control log what became of each invitee's one-use links. */
export class InviteeLinks {
    readonly #community: Pick<Community, "invites" | "store">;
    readonly #primitives: Primitives;

    constructor(
        primitives: Primitives,
        community: Pick<Community, "invites" | "store">,
    ) {
        this.#community = community;
        this.#primitives = primitives;
    }

    get({ seed }: Invitee, number: number): InviteeLink {
        const hash = digest(
            this.#primitives,
            "group invite",
            `${seed} ${number}`,
        );
        const salt = toHex(hash.slice(0, 16));
        const key = toHex(this.#community.invites.publicKeyOf(salt));
        return { key, number, salt, state: this.#stateOf(key) };
    }

    /** The first link, from the one last sent, that is open or can still be made. */
    next(invitee: Invitee): InviteeLink {
        for (let number = Math.max(1, invitee.linkNumber); ; number++) {
            const link = this.get(invitee, number);
            if (link.state === "open" || link.state === "unmade") return link;
        }
    }

    #stateOf(key: string): LinkState {
        const { invites, store } = this.#community;
        const {
            bans = [],
            epochs = [],
            invites: open = [],
        } = store.state ?? {};
        const invite = open.find((each) => each.key === key);
        if (invite) return invites.isSpent(invite) ? "spent" : "open";
        const lastOpenIn = epochs.findLastIndex((epoch) =>
            epoch.invites.includes(key),
        );
        if (lastOpenIn < 0) return "unmade";
        const isUnused = !store.membership.inviteUses[key];
        return isUnused && bans.some(({ epoch }) => epoch === lastOpenIn + 1)
            ? "lost"
            : "spent";
    }
}
