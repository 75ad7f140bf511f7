import { Phone } from "@ecmw/testkit";

import { expect, test } from "./support/index.ts";

const COUNT = 5000;
const STALL_MS = 15_000;

/** Runs in the page. Scrolls by less than a screen at a time, and returns the numbers in the order in which they came into view. */
async function scrollUntil({ direction, last, stallMs }) {
    const list = [...document.querySelectorAll('[data-testid="messages"]')].at(
        -1,
    );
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
    let idleSince = Date.now();
    function fail(problem) {
        throw new Error(
            `${problem} on the way to line ${last}, at ${list.scrollTop} of ${list.scrollHeight} px. In view: ${inView().join()}.`,
        );
    }
    async function move(distance) {
        if (Date.now() - idleSince > stallMs) fail("No new row came");
        // Without a person's input, a slow run would end in auto-lock.
        list.dispatchEvent(new WheelEvent("wheel", { bubbles: true }));
        list.scrollTop += direction * distance;
        await frame();
    }
    for (;;) {
        const now = inView();
        const fresh = now.filter((number) => !before.includes(number));
        if (fresh.some((number) => seen.includes(number)))
            fail("A row came twice");
        if (fresh.length > 0) idleSince = Date.now();
        seen.push(...fresh);
        before = now;
        if (now.includes(last)) return seen;
        await move(0.7 * list.clientHeight);
        // A jump can outrun the rows that the list has drawn ahead. A finger would keep moving until they show.
        while (!isDrawn()) await move(1);
    }
}

/** A frozen page cannot report its own stall, so it is watched from outside. Closing it fails the pending call. */
function closeIfFrozen(page) {
    const reason = `The page drew no frame for ${STALL_MS} ms.`;
    return setInterval(() => {
        page.waitForFunction(() => new Promise(requestAnimationFrame), null, {
            timeout: STALL_MS,
        }).catch(() => page.close({ reason }));
    }, 5000);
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
    closing.adopt(closeIfFrozen(ana.page), clearInterval);
    // Chromium's compositor can stop for good after a minute of painting so fast. The rows' boxes are all that is read, so nothing is painted.
    await ana.page.addStyleTag({ content: "html { opacity: 0 }" });
    const scroll = (direction, last) =>
        ana.page.evaluate(scrollUntil, { direction, last, stallMs: STALL_MS });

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
