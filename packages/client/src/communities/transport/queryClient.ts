import { Refusal, SECOND } from "@ecmw/wire";
import {
    type Answer,
    type AnswerFrame,
    answerFrame,
    type Ask,
    askFrame,
    communityQueries,
    type QueryName,
} from "@ecmw/wire/communities";

import type { Tasks } from "../../core/tasks/index.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";

import { LockedError } from "../../core/errors.ts";
import { ServerProblem } from "./refusals.ts";

const ANSWER_WITHIN = 30 * SECOND;

/** Sends community queries on the anonymous socket, and matches each answer to its query. */
export class QueryClient {
    #lastId = 0;
    readonly #socket: AnonymousSocket;
    readonly #tasks: Tasks;
    readonly #waiting = new Map<number, (reply: AnswerFrame | Error) => void>();

    constructor(socket: AnonymousSocket, tasks: Tasks) {
        this.#socket = socket;
        this.#tasks = tasks;
        socket.onFrame(answerFrame, (frame) =>
            this.#waiting.get(frame.id)?.(frame),
        );
        socket.on("close", () => this.#rejectAll(socket.outage()));
        tasks.onStop(() => this.#rejectAll(new LockedError()));
    }

    async ask<Name extends QueryName>(
        community: string,
        query: Name,
        body: Ask<Name>,
    ): Promise<Answer<Name>> {
        if (!this.#socket.isReady) throw this.#socket.outage();
        const id = ++this.#lastId;
        const cancel = this.#tasks.after(ANSWER_WITHIN, () =>
            this.#waiting.get(id)?.(this.#socket.outage()),
        );
        const reply = await new Promise<AnswerFrame | Error>((resolve) => {
            this.#waiting.set(id, resolve);
            this.#socket.send(askFrame, {
                id,
                community,
                query,
                body,
            });
        });
        cancel();
        this.#waiting.delete(id);
        if (reply instanceof Error) throw reply;
        if (reply.refusal) {
            const { code, message, status } = reply.refusal;
            throw new Refusal(status, code, message);
        }
        const answer = communityQueries[query].answer.safeParse(reply.body);
        if (!answer.success) throw new ServerProblem("unreadable");
        return answer.data as Answer<Name>;
    }

    /** Subscribes the socket to a community. The signature is over its challenge, so it counts on no other. */
    async watch(
        community: string,
        since: number,
        sign: (
            challenge: Uint8Array,
        ) => Pick<Ask<"watch">, "key" | "signature">,
    ): Promise<Answer<"watch">> {
        const { challenge, origin } = this.#socket;
        if (!challenge) throw this.#socket.outage();
        return this.ask(community, "watch", {
            ...sign(challenge),
            origin,
            since,
        });
    }

    #rejectAll(error: Error): void {
        for (const settle of this.#waiting.values()) settle(error);
    }
}
