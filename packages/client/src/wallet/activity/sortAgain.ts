/** Sorts `items`, most of which are in `before` in the right order already. Hermes's own sort gains nothing from that. */
export function sortAgain<Item>(
    before: Item[],
    items: Item[],
    compare: (a: Item, b: Item) => number,
): Item[] {
    const added = new Set(items);
    const sorted = before.filter((item) => added.delete(item));
    for (const item of [...added].sort(compare)) {
        let low = 0;
        let high = sorted.length;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (compare(sorted[middle] as Item, item) < 0) low = middle + 1;
            else high = middle;
        }
        sorted.splice(low, 0, item);
    }
    return sorted;
}
