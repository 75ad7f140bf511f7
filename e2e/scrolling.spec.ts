import { Phone } from "@ecmw/testkit";

import { expect, test } from "./support/index.ts";

const COUNT = 5000;

/** Runs in the page. Scrolls by less than a screen at a time, and returns the numbers in the order in which they came into view. */
async function scrollUntil({ direction, last }) {
    const list = [...document.querySelectorAll('[data-testid="messages"]')].at(
        -1,
    );
    const STALL_MS = 15_000;
    // Leaves room for a date or a gap between rows.
    const MARGIN = 60;
    const frame = () => new Promise(requestAnimationFrame);
    function inView() {
        const { bottom, top } = list.getBoundingClientRect();
        return [...list.querySelectorAll('[data-testid="message"]')]
            .map((row) => ({
                box: row.getBoundingClientRect(),
                text: row.textContent,
            }))
            .filter(({ box }) => box.bottom > top && box.top < bottom)
            .sort((a, b) => direction * (a.box.top - b.box.top))
            .map(({ text }) => Number(/Line (\d+)\./.exec(text)?.[1]))
            .filter((number) => !Number.isNaN(number));
    }
    function isDrawn() {
        const { bottom, top } = list.getBoundingClientRect();
        const boxes = [...list.querySelectorAll('[data-testid="message"]')].map(
            (row) => row.getBoundingClientRect(),
        );
        const edge = direction > 0 ? bottom - MARGIN : top + MARGIN;
        const numbers = inView();
        // After a turn, a recycled row can still lie at the edge while those before it are not drawn.
        const hasNoHole = numbers.every(
            (number, index) => number === numbers[0] + direction * index,
        );
        return (
            hasNoHole &&
            boxes.some(
                (box) => box.top - MARGIN < edge && box.bottom + MARGIN > edge,
            )
        );
    }
    const seen = [];
    let before = [];
    for (let idleSince = Date.now(); Date.now() - idleSince < STALL_MS;) {
        const now = inView();
        const fresh = now.filter((number) => !before.includes(number));
        if (fresh.length > 0) idleSince = Date.now();
        seen.push(...fresh);
        before = now;
        if (now.includes(last)) break;
        list.scrollTop += direction * 0.7 * list.clientHeight;
        await frame();
        // A jump can outrun the rows that the list has drawn ahead. A finger would keep moving until they show.
        while (!isDrawn() && Date.now() - idleSince < STALL_MS) {
            list.scrollTop += direction;
            await frame();
        }
    }
    return seen;
}

const range = (from, to) =>
    Array.from(
        { length: Math.abs(to - from) + 1 },
        (_, step) => from + step * Math.sign(to - from),
    );

test("scrolling through 5,000 messages shows each once, both ways", async ({
    newUser,
    stack,
}) => {
    test.slow();
    const ana = await newUser("Ana");
    const ben = new Phone({ network: stack.network, serverUrl: stack.url });
    await using closing = new AsyncDisposableStack();
    closing.defer(() => ben.close());
    await ben.client.open();
    await ben.setUp();
    await ben.online();
    const anaKey = await ana.chatKey();
    await ben.account.contacts.add(anaKey, { shareAddress: false });
    await ana.startChat(ben.chatKey);
    await ana.send("Go on");
    await expect(ana.message("Go on")).toContainText("Delivered");
    await Promise.all(
        range(1, COUNT).map((number) =>
            ben.account.chats.send(anaKey, `Line ${number}.`),
        ),
    );
    await expect(ana.message(`Line ${COUNT}.`)).toBeInViewport({
        timeout: 120_000,
    });
    const scroll = (direction, last) =>
        ana.page.evaluate(scrollUntil, { direction, last });

    expect(await scroll(-1, 1)).toEqual(range(COUNT, 1));
    expect(await scroll(1, COUNT)).toEqual(range(1, COUNT));

    await test.step("from a search hit, the list moves only when it is moved", async () => {
        await ana.tab("Chats");
        await ana.press("Search");
        await ana.field("Search for").fill("Line 1200.");
        await ana.page.getByTestId("search-hit").click();
        await expect(ana.message("Line 1200.")).toBeInViewport();
        const seen = await scroll(1, 1800);
        expect(seen).toEqual(range(seen[0], seen.at(-1)));
        expect(seen[0]).toBeLessThanOrEqual(1200);
        await ana.field("Message").fill("Still here");
        await expect(ana.message(`Line ${seen.at(-1)}.`)).toBeInViewport();
    });
});
