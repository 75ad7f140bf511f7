import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import { type CopyKeys, copyKeys } from "@ecmw/crypto/pairing";
import { countSchema, encode, SECOND, tryDecode } from "@ecmw/wire";
import { deviceIdSchema } from "@ecmw/wire/identity";
import {
    type CopyPart,
    pairingRefusal,
    readCopy,
    writeCopy,
} from "@ecmw/wire/pairing";

import type { AccountSocket } from "../../core/transport/index.ts";

import { exportCursorSchema, historyRecordSchema } from "../historyRecords.ts";

const TRANSFER_TIMEOUT = 30 * SECOND;

const SCHEMAS = {
    /** From the new device: everything before this is saved. */
    request: z.object({ from: exportCursorSchema.nullable() }),
    /** From the old device. It names the request that it answers, so a late or replayed one does no harm. */
    page: z.object({
        deviceId: deviceIdSchema,
        from: exportCursorSchema.nullable(),
        next: exportCursorSchema.nullable(),
        records: z.array(historyRecordSchema),
        total: countSchema,
    }),
};
export type CopyMessage<Part extends CopyPart> = z.infer<
    (typeof SCHEMAS)[Part]
>;

/** A place on the server that holds a copy's latest request or page. It has no turns, so either device can come and go. */
export class CopyChannel {
    readonly #socket: AccountSocket;
    readonly #keys: CopyKeys;

    constructor(
        socket: AccountSocket,
        primitives: Primitives,
        secret: Uint8Array,
    ) {
        this.#socket = socket;
        this.#keys = copyKeys(primitives, secret);
    }

    /** "other" while it holds the other part, and "empty" if it holds nothing. */
    async read<Part extends CopyPart>(
        part: Part,
    ): Promise<"empty" | "other" | CopyMessage<Part>> {
        const { holds, message } = await this.#socket.call(readCopy, {
            params: { channel: this.#keys.channel, part },
            timeoutMs: TRANSFER_TIMEOUT,
        });
        if (!message) return holds ? "other" : "empty";
        const bytes = this.#keys.open(part, message);
        if (!bytes) throw pairingRefusal("mismatch");
        const value = tryDecode(SCHEMAS[part], bytes);
        if (!value) throw pairingRefusal("versions");
        return value as CopyMessage<Part>;
    }

    write<Part extends CopyPart>(
        part: Part,
        value: CopyMessage<Part>,
    ): Promise<void> {
        return this.#socket.call(writeCopy, {
            body: { part, message: this.#keys.seal(part, encode(value)) },
            params: { channel: this.#keys.channel },
            timeoutMs: TRANSFER_TIMEOUT,
        });
    }
}
