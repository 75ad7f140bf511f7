import * as fc from "fast-check";
import { expect, test } from "vitest";

import { sortAgain } from "../sortAgain.ts";

const ascending = (a, b) => a - b;
const numbers = fc.uniqueArray(fc.nat(30));

test("gives the order of a full sort, whatever was added or removed", () =>
    fc.assert(
        fc.property(numbers, numbers, (before, items) => {
            expect(
                sortAgain(before.toSorted(ascending), items, ascending),
            ).toEqual(items.toSorted(ascending));
        }),
    ));
