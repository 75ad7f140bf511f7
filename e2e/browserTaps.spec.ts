import { once } from "node:events";
import { createServer } from "node:http";

import {
    approve,
    html,
    inSite,
    openSite,
    siteOf,
    STRANGER,
    test,
    WALLET,
} from "./browser/fixtures.ts";
import { expect } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const MINUTE = 60_000;

/** Both taps are timed by the page, so a slow machine cannot pull them apart. */
async function doubleTap(control) {
    await control.click({ trial: true });
    await control.evaluate(async (element) => {
        const { height, left, top, width } = element.getBoundingClientRect();
        const tap = () =>
            document
                .elementFromPoint(left + width / 2, top + height / 2)
                .click();
        tap();
        await new Promise((resolve) => setTimeout(resolve, 250));
        tap();
    });
}

test("a sheet shows all that is signed, outlasts an outage, and takes a double tap as one", async ({
    serve,
    user,
}) => {
    const origin = await serve({
        "index.html": html("", "<title>Blank</title>"),
    });
    const request = (method, ...params) =>
        inSite(
            user,
            (_, call) =>
                void window.ethereum.request(call).catch(() => undefined),
            { method, params },
        );
    const heading = (name) =>
        user.page.getByRole("heading", { name, exact: true });
    await openSite(user, origin);
    await request("eth_requestAccounts");
    await approve(user, "Connect wallet");
    await expect(heading("Connect wallet")).toBeHidden();

    await request("personal_sign", `Hello${"\n".repeat(80)}I owe you`, WALLET);
    await expect(user.text(/\[80 line breaks\]\s+I owe you/)).toBeInViewport({
        ratio: 1,
    });
    await request("eth_sendTransaction", { to: STRANGER, value: "0x1" });
    await doubleTap(user.button("Reject"));
    await expect(heading("Send ETH")).toBeVisible();
    await doubleTap(user.button("Reject"));
    await expect(user.button("Close site")).toBeVisible();

    await request("personal_sign", `${"Hello\n".repeat(45)}I owe you`, WALLET);
    await expect(user.button("Read to the end")).toBeVisible();
    await inspect(user, "long-message");
    await expect(user.button("Approve")).toBeDisabled();
    await approve(user, "Sign message");

    await user.goOffline();
    await request("eth_sendTransaction", { to: STRANGER, value: "0x1" });
    const outage = user.page.getByRole("dialog").getByText("You're offline.");
    await expect(outage).toBeVisible();
    await user.goOnline();
    await expect(user.button("Approve")).toBeEnabled();
    await expect(outage).toBeHidden();
    await user.press("Reject");

    await openSite(user, "https://bank.test@evil.test");
    await expect(user.text(/hides where this address leads/)).toBeVisible();
    await expect(user.field("Address bar")).toHaveValue(`${origin}/`);
    await inSite(user, () => history.pushState(null, "", "/next"));
    await expect(user.text(/hides where this address leads/)).toBeHidden();

    await user.press("Add bookmark");
    await user.press("Close site");
    await doubleTap(user.button("Remove Blank"));
    await expect(user.button("Remove Blank")).toBeHidden();
    await user.button("Remove Test site").click({ trial: true });
});

test("Back passes over redirects, and a site that cannot be cleared says so", async ({
    serve,
    user,
}) => {
    const origin = await serve({
        "index.html": html(
            '<a href="now.html">Now</a> <a href="later.html">Later</a>',
        ),
        "now.html": html("<script>location.replace('end.html')</script>"),
        "later.html": html(
            "<script>onload = () => setTimeout(() => location.assign('end.html'), 100)</script>",
        ),
        "end.html": html("End"),
    });
    await using plain = createServer(({ url }, response) => {
        if (url === "/moved")
            response.writeHead(302, { location: `${origin}/end.html` }).end();
        else
            response
                .setHeader("content-type", "text/html")
                .end(
                    html(
                        "<script>document.write(`<h1>${localStorage.n = Number(localStorage.n ?? 0) + 1}</h1>`)</script>",
                    ),
                );
    });
    await once(plain.listen(0, "127.0.0.1"), "listening");
    const plainOrigin = `http://127.0.0.1:${plain.address().port}`;
    const follow = (name) => siteOf(user).getByRole("link", { name }).click();

    await openSite(user, origin);
    for (const redirect of [
        () => follow("Now"),
        () => follow("Later"),
        () => openSite(user, `${plainOrigin}/moved`),
    ]) {
        await redirect();
        await expect(user.field("Address bar")).toHaveValue(
            `${origin}/end.html`,
        );
        await user.press("Go back");
        await expect(siteOf(user).getByRole("link")).toHaveCount(2);
        await expect(user.button("Go back")).toBeDisabled();
    }

    await openSite(user, plainOrigin);
    await expect(user.text(/or clear its data on Close/)).toBeVisible();
    await user.press("Close site");
    await inspect(user, "uncleared");
    await user.press("Clear now");
    await user.unlock();
    await user.tab("Browser");
    await expect(user.button("Clear now")).toBeHidden();
    await openSite(user, plainOrigin);
    await expect(siteOf(user).locator("h1")).toHaveText("1");
    plain.closeAllConnections();
});

test("taps in a site hold off auto-lock, and a site's own events do not", async ({
    serve,
    user,
}) => {
    const busy = `<h1>Busy</h1><script>setInterval(() => {
        document.body.dispatchEvent(new PointerEvent("pointerdown", { bubbles: true }));
        document.body.click();
        focus();
    }, 100)</script>`;
    await openSite(user, await serve({ "index.html": html(busy) }));
    await expect(siteOf(user).locator("h1")).toBeVisible();

    // Playwright's own calls count as the person's gestures, so this part does without them.
    const devTools = await user.context.newCDPSession(user.page);
    const run = async (expression) =>
        (
            await devTools.send("Runtime.evaluate", {
                awaitPromise: true,
                expression,
            })
        ).result.value;
    const untilLeftAlone = () =>
        expect.poll(() => run("navigator.userActivation.isActive")).toBe(false);
    const isOpenAfter = (ms) =>
        run(`{ const now = Date.now; Date.now = () => now() + ${ms}; }
             new Promise((resolve) => setTimeout(() => resolve(!!document.querySelector('[title="Site"]')), 1500))`);

    await untilLeftAlone();
    expect(await isOpenAfter(4 * MINUTE)).toBe(true);
    await user.page.touchscreen.tap(195, 400);
    await expect
        .poll(() => run("navigator.userActivation.isActive"))
        .toBe(true);
    await untilLeftAlone();
    expect(await isOpenAfter(4 * MINUTE)).toBe(true);
    await isOpenAfter(1.1 * MINUTE);
    await expect(user.field("Passcode")).toBeVisible();
});
