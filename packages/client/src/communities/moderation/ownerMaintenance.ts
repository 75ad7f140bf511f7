import { toHex } from "@ecmw/crypto";
import { HOUR, MINUTE, SECOND } from "@ecmw/wire";

import type { Database } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { OpenInvites } from "../invites/openInvites.ts";
import type { RosterCursor, RosterRow } from "../members/records.ts";
import type { Roster } from "../members/roster.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";
import type { ControlLogWriter } from "./controlLogWriter.ts";
import type { RecordPlanner } from "./planner.ts";
import type { RekeyRecipients } from "./rekeyRecipients.ts";

import { timers } from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";

const FIRST_PAUSE = SECOND / 2;
const LONGEST_PAUSE = 10 * MINUTE;

interface Deps {
    controlLog: ControlLogSync;
    db: Database;
    invites: OpenInvites;
    jobs: CommunityJobs;
    members: VerifiedMembers;
    planner: RecordPlanner;
    /** Makes an HTTP request, whose reply corrects this device's idea of the server's time. */
    refreshServerTime: () => Promise<unknown>;
    rekeyRecipients: RekeyRecipients;
    roster: Roster;
    serverNow: () => number;
    store: CommunityStore;
    tasks: Tasks;
    writer: ControlLogWriter;
}

/** The owner's background job: it records timers, counts invite uses, verifies joins, and rotates the key when that is due. */
export class OwnerMaintenance {
    readonly wake: () => void;
    #cancelExpiryTimer = (): void => undefined;
    readonly #deps: Deps;
    #isPausing = false;
    /** Doubles with each rotation, so that many leaves in a row share a few. */
    #pause = FIRST_PAUSE;
    #reviewed: RosterCursor | undefined;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.wake = deps.jobs.add(() => this.#run());
    }

    async #countInviteUses(state: CommunityState): Promise<void> {
        if (state.invites.length === 0) return;
        const { controlLog, invites, refreshServerTime, store } = this.#deps;
        const [counts] = await controlLog.ask("uses", () => ({}));
        const uses = counts.map(
            (each) => [toHex(each.key), each.uses] as const,
        );
        const known = store.membership.inviteUses;
        if (uses.some(([key, count]) => count !== (known[key] ?? 0)))
            await store.updateMembership({
                inviteUses: Object.fromEntries(uses),
            });
        // Otherwise a phone whose date is wrong would close an invite early.
        if (state.invites.some((invite) => invites.isSpent(invite)))
            await refreshServerTime();
    }

    /** The control message that set a timer expires like any post, so the log records the timer for those who join later. */
    async #recordTimers({
        channels,
        id: community,
    }: CommunityState): Promise<void> {
        const { db, writer } = this.#deps;
        for (const { id, timer } of channels) {
            const set = db.peek(timers, conversationIdOf(community, id));
            if (set && set.clock > (timer?.[1] ?? 0))
                await writer.execute({
                    type: "editChannel",
                    id,
                    timer: [set.seconds, set.clock],
                });
        }
    }

    /** The server cannot recognise a banned chat key under a new member key, and member lists hide it, so it is removed here. */
    async #removeBanEvaders(strays: RosterRow[]): Promise<void> {
        const { members, writer } = this.#deps;
        const keys = strays.map(({ key }) => key);
        await members.load();
        await members.verify(keys);
        for (const member of keys.map((key) => members.get(key))) {
            if (member && members.viewOf(member).status === "banned")
                await writer.execute({ ...member, type: "remove" });
        }
    }

    async #reviewRoster(state: CommunityState): Promise<void> {
        const { controlLog, rekeyRecipients, roster } = this.#deps;
        // The members screen fetches the roster too, so it can be current without having been reviewed here.
        const isReviewed = roster.isCurrent && this.#reviewed === roster.cursor;
        if (isReviewed && rekeyRecipients.isConfirmed) return;
        await rekeyRecipients.update();
        const { cursor } = roster;
        const { recipients, strays } = await rekeyRecipients.partition(state);
        if (await rekeyRecipients.resendLost(recipients))
            controlLog.markStale();
        await this.#removeBanEvaders(strays);
        this.#reviewed = cursor;
    }

    async #rotateIfDue(): Promise<void> {
        const { controlLog, planner, rekeyRecipients, tasks, writer } =
            this.#deps;
        const isDue = planner.needsRotation(await controlLog.ensureSynced());
        if (this.#isPausing) return;
        if (!isDue) this.#pause = FIRST_PAUSE;
        if (!isDue || !rekeyRecipients.isConfirmed) return;
        await writer.execute({ type: "renew" });
        this.#isPausing = true;
        tasks.after(this.#pause, () => {
            this.#isPausing = false;
            this.wake();
        });
        this.#pause = Math.min(LONGEST_PAUSE, 2 * this.#pause);
    }

    async #run(): Promise<void> {
        const { controlLog, store } = this.#deps;
        if (!store.isMember) return;
        const { state } = await controlLog.ensureSynced();
        this.#wakeAtNextExpiry(state);
        await this.#recordTimers(state);
        await this.#countInviteUses(state);
        await this.#reviewRoster(state);
        await this.#rotateIfDue();
    }

    /** The hourly check comes in time for any later one. */
    #wakeAtNextExpiry({ invites }: CommunityState): void {
        const { serverNow, tasks } = this.#deps;
        const wait = Math.min(
            ...invites
                .map(({ expiresAt }) => (expiresAt ?? Infinity) - serverNow())
                .filter((left) => left > 0),
        );
        this.#cancelExpiryTimer();
        if (wait <= HOUR)
            this.#cancelExpiryTimer = tasks.after(wait, this.wake);
    }
}
