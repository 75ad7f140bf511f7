import { expect, test } from "vitest";

import { upgrade } from "../../core/database/collection.ts";
import { bookmarks, sitePermissions, testSiteChoice } from "../records.ts";
import { WALLET } from "./samples.ts";

test.each([
    [
        bookmarks,
        {
            id: "5f0c1e7a9d3b42c6a8e1f04b7c2d9e63",
            url: "https://a.test/swap",
            title: "Swap",
        },
    ],
    [
        sitePermissions,
        {
            origin: "https://a.test",
            address: WALLET,
            grantedAt: 1_799_000_000_000,
        },
    ],
    [testSiteChoice, { isRemoved: true }],
])("a record stored at version 1 still opens (%#)", (collection, stored) => {
    expect(upgrade(collection, 1, stored)).toEqual(stored);
});
