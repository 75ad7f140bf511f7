import { Refusal, SECOND } from "@ecmw/wire";
import {
    type Answer,
    type AnswerFrame,
    answerFrame,
    type Ask,
    type AskFrame,
    communityQueries,
    type QueryName,
} from "@ecmw/wire/communities";

import type { Tasks } from "../../core/tasks/index.ts";
import type { Socket } from "../../core/transport/index.ts";

import { LockedError } from "../../core/errors.ts";
import { ServerProblem } from "./refusals.ts";

const ANSWER_WITHIN = 30 * SECOND;

/** Sends community queries on the device's socket, and matches each answer to its query. */
export class QueryClient {
    #lastId = 0;
    readonly #socket: Socket;
    readonly #tasks: Tasks;
    readonly #waiting = new Map<number, (reply: AnswerFrame | Error) => void>();

    constructor(socket: Socket, tasks: Tasks) {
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
            this.#socket.send<AskFrame>({
                type: "community.ask",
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

    #rejectAll(error: Error): void {
        for (const settle of this.#waiting.values()) settle(error);
    }
}
