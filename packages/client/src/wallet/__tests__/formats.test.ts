import { expect, it } from "vitest";

import { upgrade } from "../../core/database/index.ts";
import * as kinds from "../chat/kinds.ts";
import * as chatRecords from "../chat/records.ts";
import * as records from "../records.ts";
import released from "./formats.v1.json" with { type: "json" };

it.each(Object.values({ ...records, ...chatRecords }))(
    "opens the first release's $name",
    (collection) => {
        const stored = released.records[collection.name];
        expect(stored.length).toBeGreaterThan(0);
        expect(stored.map((record) => upgrade(collection, 1, record))).toEqual(
            stored,
        );
    },
);

it.each([
    kinds.addressRequestKind,
    kinds.paymentKind,
    kinds.paymentRequestKind,
])("reads the first release's $name message", (kind) => {
    const data = released.messages[kind.name];
    expect(kind.read({ kind: kind.name, data })).toEqual(JSON.parse(data));
});
