import { expect, test, vi } from "vitest";

import { derive, labelled, openBox, pad, sealBox, unpad } from "@ecmw/crypto";
import { nodePrimitives as primitives } from "@ecmw/testkit";
import { encode } from "@ecmw/wire";

import { openBlob, sealBlob } from "../blob.ts";

const secret = new Uint8Array(32).fill(7);
const key = derive(primitives, secret, "sync");
const context = labelled("sync blob");

const entriesOf = (length) =>
    Array.from({ length }, (_, index) => ({
        collection: "contacts",
        key: `ключ ${index}`.repeat(12),
        life: 1,
        version: 1,
        fields: [["nickname", index, encode("Bob")]],
    }));
const open = (bytes) =>
    openBlob(
        primitives,
        secret,
        sealBox(primitives, key, pad(bytes), context),
        async () => undefined,
    );

test.each([0, 15, 16, 300])(
    "%i entries are packed and read one by one, with the bytes of the whole",
    async (count) => {
        const entries = entriesOf(count);
        const yieldToUi = vi.fn(async () => undefined);

        const blob = await sealBlob(primitives, secret, entries, yieldToUi);

        expect(unpad(openBox(primitives, key, blob, context))).toEqual(
            encode({ format: 1, entries }),
        );
        expect(await openBlob(primitives, secret, blob, yieldToUi)).toEqual(
            entries,
        );
        expect(yieldToUi).toHaveBeenCalledTimes(2 * count);
    },
);

test("a blob with a further field opens, and one that is cut short holds nothing", async () => {
    const entries = entriesOf(20);
    expect(await open(encode({ format: 1, entries, more: 1 }))).toEqual(
        entries,
    );
    expect(await open(encode({ format: 1, entries }).slice(0, -3))).toEqual([]);
});
