import { Refusal, SECOND } from "@ecmw/wire";
import {
    type Answer,
    answerFrame,
    type AnswerFrame,
    type Ask,
    type AskFrame,
    communityQueries,
    type QueryName,
} from "@ecmw/wire/communities";

import type { Account } from "../account.ts";

import { LockedError, OfflineError } from "../core/errors.ts";
import { trouble } from "./troubles.ts";

const ANSWER_WITHIN = 30 * SECOND;

/** Questions and answers on the device's socket. */
export class Line {
    readonly #account: Account;
    #asked = 0;
    readonly #waiting = new Map<number, (end: AnswerFrame | Error) => void>();

    constructor(account: Account) {
        this.#account = account;
        const { socket, tasks } = account;
        socket.onFrame(answerFrame, (frame) =>
            this.#waiting.get(frame.id)?.(frame),
        );
        socket.on("close", () => this.#abandon(new OfflineError()));
        tasks.onStop(() => this.#abandon(new LockedError()));
    }

    async ask<Name extends QueryName>(
        community: string,
        query: Name,
        body: Ask<Name>,
    ): Promise<Answer<Name>> {
        const { socket, tasks } = this.#account;
        if (!socket.isReady) throw new OfflineError();
        const id = ++this.#asked;
        const cancel = tasks.after(ANSWER_WITHIN, () =>
            this.#waiting.get(id)?.(new OfflineError()),
        );
        const end = await new Promise<AnswerFrame | Error>((resolve) => {
            this.#waiting.set(id, resolve);
            socket.send<AskFrame>({
                type: "community.ask",
                id,
                community,
                query,
                body,
            });
        });
        cancel();
        this.#waiting.delete(id);
        if (end instanceof Error) throw end;
        if (end.refusal) {
            const { code, message, status } = end.refusal;
            throw new Refusal(status, code, message);
        }
        const answer = communityQueries[query].answer.safeParse(end.body);
        if (!answer.success) throw trouble("unreadable");
        return answer.data as Answer<Name>;
    }

    #abandon(error: Error): void {
        for (const settle of this.#waiting.values()) settle(error);
    }
}
