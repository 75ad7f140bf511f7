import { expect, test } from "vitest";
import { z } from "zod";

import {
    callTranscript,
    decode,
    encode,
    frameBatchSchema,
    FrameWriter,
    requestTranscript,
    SOCKET_BATCH_BYTES,
    tryDecode,
} from "../index.ts";

const hex = (bytes) => Buffer.from(bytes).toString("hex");

test("what a signature covers is fixed, over HTTP and on a socket", () => {
    const parts = {
        bodyHash: Uint8Array.of(1),

        method: "PUT",
        nonce: Uint8Array.of(3),
        origin: "https://a",

        time: 258,
        url: "/sync",
    };
    expect(hex(requestTranscript(parts))).toBe(
        [
            "96",
            "a968747470733a2f2f61",
            "a3505554",
            "a52f73796e63",
            "c40101",
            "cd0102",
            "c40103",
        ].join(""),
    );
    const call = {
        bodyHash: parts.bodyHash,
        challenge: Uint8Array.of(2),
        id: 7,
        params: { a: "b" },
        route: "PUT /sync",
    };
    expect(hex(callTranscript(call))).toBe(
        [
            "95",
            "c40102",
            "07",
            "a9505554202f73796e63",
            "81a161a162",
            "c40101",
        ].join(""),
    );
});

test("frames of one tick share a socket message, and a large batch is split", async () => {
    const written = [];
    const writer = new FrameWriter((message) => written.push(message));
    writer.push({ type: "ack", id: "01" });
    writer.push(encode({ type: "ping" }));
    await Promise.resolve();
    expect(written.map(hex)).toEqual([
        [
            "dc0002",
            "82a474797065a361636ba26964a23031",
            "81a474797065a470696e67",
        ].join(""),
    ]);

    for (let count = 0; count < 3; count++)
        writer.push({
            type: "send",
            ciphertext: new Uint8Array(SOCKET_BATCH_BYTES / 2),
        });
    await Promise.resolve();
    expect(
        written.map((message) => decode(frameBatchSchema, message).length),
    ).toEqual([2, 2, 1]);
});

test("decoded bytes are a copy, and malformed bytes are no value", () => {
    const bytes = encode({ key: Uint8Array.of(1, 2) });
    const { key } = decode(z.object({ key: z.instanceof(Uint8Array) }), bytes);
    bytes.fill(0xc1);
    expect(key).toEqual(Uint8Array.of(1, 2));
    expect(tryDecode(z.object({}), bytes)).toBeNull();
});
