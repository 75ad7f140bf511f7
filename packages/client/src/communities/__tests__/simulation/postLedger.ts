import { expect } from "vitest";

import { communityRefusal } from "@ecmw/wire/communities";

const reason = (code) => communityRefusal(code).message;
export const DROPPED =
    "The server no longer counts you as a member. Join again with an invite.";
const NO_CHANNELS = "The phone shows no channel.";

/** The only reasons for which a post may be refused, and what must have been going on for each. */
const CAUSES = {
    [NO_CHANNELS]: ({ wasOut }) => wasOut("absence"),
    // They left on their other device, and this one has yet to hear of it.
    [DROPPED]: ({ wasOut }) => wasOut("absence"),
    "You were removed from this community.": ({ wasOut }) => wasOut("removal"),
    [reason("no_channel")]: ({ channel, hadBegun }) =>
        hadBegun("channelDeletion", channel),
    [reason("not_member")]: ({ wasOut }) =>
        wasOut("absence") || wasOut("removal"),
    [reason("suspended")]: ({ wasOut }) => wasOut("suspension"),
    [reason("owner_only")]: ({ channel, hadBegun, isOwner }) =>
        !isOwner && hadBegun("channelClosing", channel),
    // A post that waits behind a join or a removal fails with it.
    [reason("banned")]: ({ wasBehind, wasOut }) =>
        wasBehind("join") && wasOut("removal"),
    [reason("invite_expired")]: ({ hadBegun, wasBehind }) =>
        wasBehind("join") && hadBegun("jump"),
    [reason("invite_revoked")]: ({ hadBegun, wasBehind }) =>
        wasBehind("join") && hadBegun("removal"),
    [reason("owner_stays")]: ({ isOwner, wasBehind }) =>
        isOwner && wasBehind("removal"),
};

/**
 * Accounts for every attempt to post. Its model is only what the simulation asked for, and when.
 * An event may take effect at any moment from `begunAt`, and certainly has by `doneAt`.
 */
export class PostLedger {
    attempts = [];
    #events = [];
    #moment = 0;
    #ownerKey;

    constructor(ownerKey) {
        this.#ownerKey = ownerKey;
    }

    /** Gives each attempt its outcome, and fails on the first that has none. `shown` has the ids that every member sees. */
    async balance(shown, channels) {
        await this.observe();
        const known = this.attempts.map(({ message }) => message?.id);
        expect(shown.filter((id) => !known.includes(id))).toEqual([]);
        return this.attempts.map((attempt) => {
            const outcome = this.#outcomeOf(attempt, {
                hasChannel: channels.includes(attempt.channel),
                isShown: shown.includes(attempt.message?.id),
            });
            return `${attempt.text}: ${outcome}`;
        });
    }

    /** Those that were not refused. Without a subject, those of any. */
    eventsOf(type, subject) {
        return this.#events.filter(
            (event) =>
                event.type === type &&
                event.subject === (subject ?? event.subject) &&
                !event.refusedAt,
        );
    }

    /** Whether a leave and a join of this account were under way together, so that the server could take either last. */
    leftWhileJoining(chatKey) {
        return this.eventsOf("absence", chatKey).some((leave) =>
            this.eventsOf("join", chatKey).some(
                (join) =>
                    leave.begunAt < join.doneAt && join.begunAt < leave.doneAt,
            ),
        );
    }

    /** Notes what has become of each waiting post on its author's phone. */
    async observe() {
        for (const attempt of this.attempts) {
            if (attempt.state !== "queued") continue;
            const { failure, state = "vanished" } =
                (await attempt.phone.account.history.get(attempt.message)) ??
                {};
            if (state !== "queued") this.#end(attempt, state, failure);
        }
    }

    async post(phone, channel, text) {
        const attempt = this.#begin(phone, channel, text);
        if (!channel) return this.#end(attempt, "failed", NO_CHANNELS);
        try {
            attempt.message = await phone.account.chats.send(channel, text);
            attempt.state = "queued";
        } catch (error) {
            this.#end(attempt, "failed", error.message);
        }
    }

    /** A post that a changed app sends by itself. Unless the server says that it stored it, it may or may not have arrived. */
    async postUnqueued(phone, channel, { body: text, id }, publish) {
        const attempt = this.#begin(phone, channel, text);
        Object.assign(attempt, { message: { id }, state: "unconfirmed" });
        const [slowdown] = await publish();
        if (!slowdown?.early.length) this.#end(attempt, "sent");
    }

    /** Runs an action that bears on posts. `subject` is a chat key, a channel or a post's id. */
    async record(type, subject, act) {
        const event = {
            begunAt: ++this.#moment,
            doneAt: Infinity,
            subject,
            type,
        };
        this.#events.push(event);
        try {
            const outcome = await act();
            if (outcome === "done") event.doneAt = ++this.#moment;
            return outcome;
        } catch (error) {
            event.refusedAt = ++this.#moment;
            throw error;
        }
    }

    #begin(phone, channel, text) {
        const attempt = {
            author: phone.chatKey,
            begunAt: ++this.#moment,
            channel,
            phone,
            text,
        };
        this.attempts.push(attempt);
        return attempt;
    }

    #end(attempt, state, failure) {
        Object.assign(attempt, { endedAt: ++this.#moment, failure, state });
    }

    /** What the model knows of the time between an attempt's start and its end. */
    #circumstancesOf({ author, begunAt, channel, endedAt, phone }) {
        const begun = (type, subject) =>
            this.eventsOf(type, subject).filter(
                (event) => event.begunAt < endedAt,
            );
        const postedSince = ({ doneAt }) =>
            this.attempts.some(
                (other) =>
                    other.phone === phone &&
                    other.state === "sent" &&
                    other.begunAt > doneAt &&
                    other.endedAt < begunAt,
            );
        return {
            channel,
            hadBegun: (type, subject) => begun(type, subject).length > 0,
            isOwner: author === this.#ownerKey,
            wasBehind: (type) =>
                this.#events.some(
                    (event) =>
                        event.type === type &&
                        event.subject === author &&
                        event.begunAt < endedAt &&
                        (event.refusedAt ?? event.doneAt) > begunAt,
                ),
            // A later post that went through shows that they were back in.
            wasOut: (type) => !begun(type, author).every(postedSince),
        };
    }

    /** Whether the server had to refuse the attempt. */
    #wasBarred({ author, begunAt, channel }) {
        const before = ({ doneAt }) => doneAt < begunAt;
        const isBanned =
            this.eventsOf("removal", author).some(before) &&
            this.eventsOf("unban", author).length === 0;
        const isClosed = this.eventsOf("channelClosing", channel).some(before);
        return isBanned || (isClosed && author !== this.#ownerKey);
    }

    #outcomeOf(attempt, { hasChannel, isShown }) {
        const {
            author,
            begunAt,
            channel,
            endedAt,
            failure,
            message,
            state,
            text,
        } = attempt;
        const insist = (holds, fault) => {
            if (!holds) expect.fail(`"${text}" ${fault}`);
        };
        const circumstances = this.#circumstancesOf(attempt);
        const deletions = message
            ? this.eventsOf("postDeletion", message.id)
            : [];
        const purges = this.eventsOf("purge", author);

        insist(state !== "queued", "is still waiting to be sent");
        if (state === "failed") {
            const isExpected = CAUSES[failure]?.(circumstances);
            insist(isExpected, `was refused without cause: ${failure}`);
        }
        if (isShown || state === "sent")
            insist(!this.#wasBarred(attempt), "should have been refused");
        // An author who missed the acknowledgement, and was then shut out, may not know that it arrived.
        if (isShown) {
            const isDeleted = deletions.some(({ doneAt }) => doneAt < Infinity);
            insist(!isDeleted, "is shown although it was deleted");
            const isPurged = purges.some(
                (purge) =>
                    state === "sent" &&
                    endedAt < purge.begunAt &&
                    purge.doneAt < Infinity,
            );
            insist(
                !isPurged,
                "is shown although all its author's were deleted",
            );
            return "shown";
        }
        if (deletions.length > 0) return "deleted";
        if (state === "failed") return `refused: ${failure}`;
        if (state === "unconfirmed") return state;
        if (purges.some(({ doneAt }) => begunAt < doneAt))
            return "deleted with all its author's";
        if (!hasChannel && this.eventsOf("channelDeletion", channel).length > 0)
            return "deleted with its channel";
        insist(state === "vanished", "was sent, and is not shown");
        insist(circumstances.wasOut("absence"), "vanished before it was sent");
        return "deleted unsent when its author left";
    }
}
