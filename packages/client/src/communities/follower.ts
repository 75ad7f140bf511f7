import { equalBytes } from "@ecmw/crypto";
import {
    epochKeyOf,
    greetOwner,
    statements,
    unwrapEpochKey,
} from "@ecmw/crypto/communities";
import { isRefusal, tryDecode } from "@ecmw/wire";
import {
    type Answer,
    type Ask,
    communityRefusal,
    controlRecordSchema,
    type Cursor,
    LOG_START,
    type QueryName,
    type SignedRecord,
    type Standing,
} from "@ecmw/wire/communities";

import type { Community } from "./community.ts";

import { mutex, pacer } from "../core/tasks/index.ts";
import { adopt, mayReplace } from "./adoption.ts";
import { type Charter, rulesOf } from "./charter.ts";
import { Extension, isSamePlace } from "./controlLog.ts";
import { feeds, seats } from "./records.ts";
import { Restorer } from "./restorer.ts";
import { trouble, Trouble } from "./troubles.ts";

const RACES = 5;

/** A moment at which this device and the server agreed on the owner's records. */
export interface Step extends Pick<Standing, "damaged" | "lastPost"> {
    charter: Charter;
    /** The newest post that this device had before it asked, which the server must still have. */
    postsBefore: Cursor;
}

/** Keeps the charter in step with the owner's records. Nothing else is asked of the server until it is. */
export class Follower {
    /** Why the server's word cannot be used at present. */
    trouble: null | string = null;
    readonly #community: Community;
    readonly #mutex = mutex();
    readonly #restorer: Restorer;
    #step: null | Promise<Step> = null;

    constructor(community: Community) {
        this.#community = community;
        this.#restorer = new Restorer(community);
    }

    /** For the owner's own record, which holds here whatever the server shows next. False if another took its place. */
    append(signed: SignedRecord): Promise<boolean> {
        return this.#mutex(async () => {
            const extension = this.#extend(this.#community.charter);
            const fits = await extension.add([signed]);
            if (fits) await this.#adopt(extension, null);
            this.refresh();
            return fits || this.#restorer.holds(signed);
        });
    }

    /** Asks at the newest record, and again if there has been a newer one meanwhile. */
    async ask<Name extends Exclude<QueryName, "watch">>(
        name: Name,
        bodyOf: (charter: Charter) => Omit<Ask<Name>, "head">,
    ): Promise<[Answer<Name>, Charter]> {
        const { id, line } = this.#community;
        for (let race = 0; race < RACES; race++) {
            const step = this.inStep();
            const { charter } = await step;
            const body = { ...bodyOf(charter), head: charter.head.seq };
            try {
                if (charter !== this.#community.charter) continue;
                return [await line.ask(id, name, body as Ask<Name>), charter];
            } catch (error) {
                const isStale =
                    isRefusal(error, "community_moved") ||
                    isRefusal(error, "not_member");
                if (!isStale) throw error;
                if (step === this.#step) this.refresh();
            }
        }
        throw communityRefusal("community_busy");
    }

    inStep(): Promise<Step> {
        if (this.#step) return this.#step;
        const step = this.#mutex(() => this.#catchUp());
        this.#step = step;
        step.then(
            () => this.#setTrouble(null),
            (error: unknown) => {
                if (this.#step === step) this.#step = null;
                if (error instanceof Trouble) this.#setTrouble(error.message);
            },
        );
        return step;
    }

    /** Call it when the server may know more than it last said. */
    refresh(): void {
        this.#step = null;
        this.#community.feed.wake();
    }

    watch(since: number): Promise<Answer<"watch">> {
        const { id, keys, line, primitives, self } = this.#community;
        const { publicKey: key, secret } = keys.signing;
        const signature = statements.watch.sign(
            primitives,
            secret,
            id,
            self.mailbox,
        );
        return line.ask(id, "watch", { key, signature, since });
    }

    async #adopt(
        extension: Extension,
        standing: null | Standing,
    ): Promise<void> {
        const community = this.#community;
        const opened = await extension.open(
            this.#newestKey(extension, standing?.wrap),
        );
        const before = community.charter;
        const isFork = before !== undefined && before !== extension.ground;
        if (
            isFork &&
            !(opened && mayReplace(community, before, opened.charter))
        )
            throw trouble("rolledBack");
        if (!opened) {
            if (extension.epoch > community.seat.epochSeen)
                await community.update({ epochSeen: extension.epoch });
            throw trouble(standing?.damaged ? "lost" : "unreadable");
        }
        await community.transact(async (tx, seat) => {
            if (standing?.proof)
                tx.put(seats, { ...seat, proof: standing.proof });
            await adopt(tx, community, opened);
        });
    }

    async #catchUp(): Promise<Step> {
        const community = this.#community;
        if (!community.isMember) throw this.#refusal();
        const postsBefore =
            community.account.db.peek(feeds, community.id)?.newest ?? LOG_START;
        const known = community.charter;
        const answer = await this.#restorer.watch();
        const standing =
            (await this.#follow(known, answer)) ??
            (known && (await this.#follow(undefined, await this.watch(0))));
        const { charter, seat } = community;
        if (!standing || !charter) throw trouble("unreadable");
        if (charter.epoch < seat.epochSeen) throw trouble("rolledBack");
        const { damaged, lastPost, roster } = standing;
        if (roster.size !== seat.size)
            await community.update({ size: roster.size });
        return { charter, damaged, lastPost, postsBefore };
    }

    #extend(ground: Charter | undefined): Extension {
        const community = this.#community;
        return new Extension(community, ground, pacer(community.account.clock));
    }

    /** Null if the server's records do not continue `ground`. */
    async #follow(
        ground: Charter | undefined,
        first: Answer<"watch">,
    ): Promise<null | Standing> {
        const extension = this.#extend(ground);
        for (
            let answer = first;
            ;
            answer = await this.watch(extension.head.seq)
        ) {
            if (answer.state !== "member") throw await this.#hearEnd(answer);
            this.#community.roster.hear(answer.roster);
            if (!(await extension.add(answer.records))) return null;
            if (isSamePlace(extension.head, answer.head)) {
                if (extension.records.length > 0)
                    await this.#adopt(extension, answer);
                return answer;
            }
            if (answer.records.length === 0) return null;
        }
    }

    /** A removal or a deletion counts only with the owner's signature. */
    async #hearEnd(answer: Exclude<Answer<"watch">, Standing>): Promise<Error> {
        const community = this.#community;
        const { id, primitives, seat } = community;
        if (answer.state === "unknown") return trouble("lost");
        if (answer.state === "left" || !seat.ownerKey)
            return trouble("dropped");
        const owner = [primitives, seat.ownerKey, id] as const;
        if (answer.state === "deleted") {
            if (!statements.closure.verify(...owner, null, answer.closure))
                return trouble("unreadable");
            await community.update(answer);
            return this.#refusal();
        }
        const { body, signature } = answer.record;
        const { action, seq = 0 } = tryDecode(controlRecordSchema, body) ?? {};
        const isGenuine =
            action?.type === "rotate" &&
            action.banned !== null &&
            equalBytes(action.banned, community.keys.signing.publicKey) &&
            seq > (community.charter?.head.seq ?? 0) &&
            statements.record.verify(...owner, body, signature);
        if (!isGenuine) return trouble("dropped");
        await community.update({ state: "removed" });
        return this.#refusal();
    }

    #newestKey(
        { ground, newKey }: Extension,
        wrap: null | Uint8Array | undefined,
    ): null | Uint8Array {
        const { id, isOwner, keys, primitives } = this.#community;
        if (!ground) return null;
        if (!newKey) return rulesOf(ground).epochKey;
        if (isOwner) return epochKeyOf(primitives, keys, newKey.keySalt);
        if (!wrap) return null;
        const { pairwiseKey } = greetOwner(primitives, id, keys, ground);
        return unwrapEpochKey(primitives, pairwiseKey, wrap, newKey.keyCheck);
    }

    #refusal(): Error {
        const isDeleted = this.#community.seat.state === "deleted";
        return communityRefusal(isDeleted ? "community_deleted" : "not_member");
    }

    #setTrouble(message: null | string): void {
        if (this.trouble === message) return;
        this.trouble = message;
        this.#community.announce("change");
        if (message === null) this.#community.wake();
    }
}
