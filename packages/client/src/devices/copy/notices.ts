import { z } from "zod";

import { type Primitives, toHex } from "@ecmw/crypto";
import { copyKeys } from "@ecmw/crypto/pairing";
import { hexOf } from "@ecmw/wire";
import { deviceIdSchema } from "@ecmw/wire/identity";

import type { Chats } from "../../conversations/index.ts";
import type { Transaction } from "../../core/database/index.ts";

import { defineKind } from "../../conversations/index.ts";
import { type CopyRecord, historyCopies } from "./records.ts";

const noticeSchema = z.object({
    deviceId: deviceIdSchema,
    event: z.enum(["ready", "finished", "stopped"]),
    /** Every own device gets the notice, but only the copy's two can make or recognise this. */
    proof: hexOf(32),
});
export type CopyNotice = Omit<z.infer<typeof noticeSchema>, "proof">;

const copyKind = defineKind("history copy", noticeSchema);

interface Deps {
    chats: Chats;
    deviceId: string;
    ownKey: string;
    primitives: Primitives;
}

/** Tells a copy's other device of its start and end. These go as mail, which waits for a device that is locked. */
export class CopyNotices {
    readonly #deps: Deps;

    constructor(
        deps: Deps,
        handle: (tx: Transaction, copy: CopyRecord, notice: CopyNotice) => void,
    ) {
        this.#deps = deps;
        deps.chats.onControlMessage(copyKind, (tx, notice, { senderKey }) => {
            if (senderKey !== deps.ownKey || notice.deviceId === deps.deviceId)
                return;
            const copy = tx
                .all(historyCopies)
                .find(
                    ({ secret }) =>
                        secret && this.#prove(secret, notice) === notice.proof,
                );
            if (copy) handle(tx, copy, notice);
        });
    }

    async send(
        tx: Transaction,
        { secret }: CopyRecord,
        event: CopyNotice["event"],
    ): Promise<void> {
        const { chats, deviceId, ownKey } = this.#deps;
        if (!secret) return;
        const proof = this.#prove(secret, { deviceId, event });
        await chats.sendControlMessage(tx, ownKey, copyKind, {
            deviceId,
            event,
            proof,
        });
    }

    #prove(secret: Uint8Array, { deviceId, event }: CopyNotice): string {
        return toHex(
            copyKeys(this.#deps.primitives, secret).prove(event, deviceId),
        );
    }
}
