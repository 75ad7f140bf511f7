import { toHex } from "@ecmw/crypto";
import { MINUTE, SECOND } from "@ecmw/wire";

import type { Census } from "./census.ts";
import type { Community } from "./community.ts";
import type { Listing, RosterCursor } from "./records.ts";
import type { Steward } from "./steward.ts";

import { timers } from "../conversations/index.ts";
import { type Charter, conversationIdOf, isBanned } from "./charter.ts";
import { needsNewKey } from "./plans.ts";

const FIRST_PAUSE = SECOND / 2;
const LONGEST_PAUSE = 10 * MINUTE;

/** What the owner's device does unasked while it is online. */
export class Upkeep {
    readonly wake: () => void;
    readonly #census: Census;
    readonly #community: Community;
    #isResting = false;
    /** Doubles with each new key, so that a stream of leaves shares a few. */
    #pause = FIRST_PAUSE;
    #reviewed: RosterCursor | undefined;
    readonly #steward: Steward;

    constructor(community: Community, census: Census, steward: Steward) {
        this.#census = census;
        this.#community = community;
        this.#steward = steward;
        this.wake = community.job(() => this.#run()).wake;
    }

    async #countUses({ invites }: Charter): Promise<void> {
        if (invites.length === 0) return;
        const community = this.#community;
        const [counts] = await community.follower.ask("uses", () => ({}));
        const uses = counts.map(
            (each) => [toHex(each.key), each.uses] as const,
        );
        if (
            uses.some(
                ([key, count]) =>
                    count !== (community.seat.inviteUses[key] ?? 0),
            )
        )
            await community.update({ inviteUses: Object.fromEntries(uses) });
        // A reply carries the server's time, so a phone whose date is wrong closes no invite early.
        if (invites.some((invite) => community.isSpent(invite)))
            await community.account.sync.now();
    }

    /** The signal that set a timer expires like any post, so the charter keeps it for those who join later. */
    async #recordTimers({ channels, id: community }: Charter): Promise<void> {
        const { db } = this.#community.account;
        for (const { id, timer } of channels) {
            const set = db.peek(timers, conversationIdOf(community, id));
            if (set && set.clock > (timer?.[1] ?? 0))
                await this.#steward.carryOut({
                    type: "editChannel",
                    id,
                    timer: [set.seconds, set.clock],
                });
        }
    }

    /** The server cannot know a banned identity under a new member key, and no member list would show it. */
    async #removeReturned(strays: Listing[]): Promise<void> {
        const { people } = this.#community;
        const keys = strays.map(({ key }) => key);
        await people.load();
        await people.check(keys);
        for (const person of keys.map((key) => people.get(key))) {
            const { charter } = this.#community;
            if (person && charter && isBanned(charter, person, charter.epoch))
                await this.#steward.carryOut({ ...person, type: "remove" });
        }
    }

    async #run(): Promise<void> {
        const community = this.#community;
        const census = this.#census;
        const { account, follower, roster } = community;
        if (!community.isMember) return;
        const step = await follower.inStep();
        await this.#recordTimers(step.charter);
        await this.#countUses(step.charter);
        // The member list on screen fetches too, so a current copy may not have been looked at here.
        const isReviewed = roster.isCurrent && this.#reviewed === roster.cursor;
        if (!isReviewed || !census.isCertain) {
            await census.update();
            const { cursor } = roster;
            const { kept, strays } = await census.divide(step.charter);
            if (await census.putBack(kept)) follower.refresh();
            await this.#removeReturned(strays);
            this.#reviewed = cursor;
        }
        const isDue = needsNewKey(community, await follower.inStep());
        if (this.#isResting) return;
        if (!isDue) this.#pause = FIRST_PAUSE;
        if (!isDue || !census.isCertain) return;
        await this.#steward.carryOut({ type: "renew" });
        this.#isResting = true;
        account.tasks.after(this.#pause, () => {
            this.#isResting = false;
            this.wake();
        });
        this.#pause = Math.min(LONGEST_PAUSE, 2 * this.#pause);
    }
}
