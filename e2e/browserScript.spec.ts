// The provider script as a phone runs it: at the start of every frame of a site that knows nothing
// of it, with a bridge that reports the sending frame. Chromium stands in for the WebView.
import { once } from "node:events";
import { createServer } from "node:http";
import { recoverMessageAddress } from "viem";

import { deliveryScript, PROVIDER_SCRIPT } from "@ecmw/client/browser";
import { PASSCODE, REAL_TIME, until, World } from "@ecmw/testkit";

import { html } from "./browser/fixtures.ts";
import { test as base, expect } from "./support/index.ts";

const POST = "{ postMessage: (data) => void toApp(data) }";
/** What react-native-webview gives a frame. On iOS its own object is in the top frame alone. */
const BRIDGES = {
    android: `window.ReactNativeWebView = ${POST};`,
    ios: `window.webkit = { messageHandlers: { ReactNativeWebView: ${POST} } };
        if (window === top) window.ReactNativeWebView = ${POST};`,
};

const test = base.extend({
    system: "android",

    /** One server under two names. `pages` is by path, and `referrers` gets each request's header. */

    async web({}, use) {
        const pages = {};
        const referrers = {};
        const server = createServer(({ headers, url }, response) => {
            referrers[url] = headers.referer ?? null;
            response
                .setHeader("content-type", "text/html")
                .setHeader("referrer-policy", "unsafe-url");
            response.end(pages[url] ?? html(""));
        });
        await once(server.listen(0, "127.0.0.1"), "listening");
        const { port } = server.address();
        await use({
            a: `http://127.0.0.1:${port}`,
            b: `http://localhost:${port}`,
            pages,
            referrers,
        });
        server.close().closeAllConnections();
    },

    account: [
        async ({ page, system }, use) => {
            const world = await World.start({ timing: REAL_TIME });
            const { account } = await world.newPerson();
            const bridge = account.browser.attach((origin, message) =>
                page
                    .evaluate(deliveryScript(origin, message))
                    .catch(() => undefined),
            );
            await page.exposeBinding("toApp", ({ frame }, data) =>
                bridge.receive({
                    data,
                    url: frame.url(),
                    isTopFrame: frame === page.mainFrame(),
                }),
            );
            await page.addInitScript(BRIDGES[system] + PROVIDER_SCRIPT);
            await use(account);
            await world.close();
        },
        { auto: true },
    ],
});

test("an injected provider is there before the site's first script, and signs", async ({
    account,
    page,
    web,
}) => {
    web.pages["/"] = html(
        `<iframe src="${web.b}/inner"></iframe>`,
        `<script>events = []; for (const name of ["connect", "accountsChanged"]) ethereum.on(name, (value) => events.push([name, value]))</script>`,
    );
    await page.goto(web.a);
    const { approvals, connections } = account.browser;
    const { address } = account.self;
    async function approved(method, params) {
        const result = page.evaluate((call) => window.ethereum.request(call), {
            method,
            params,
        });
        await approvals.approve(
            await until(() =>
                approvals.waiting.find(({ state }) => state === "ready"),
            ),
            { passcode: PASSCODE },
        );
        return result;
    }

    await approved("eth_requestAccounts");
    const message = "</script>\u2028\"'`${alert(1)}";
    expect(
        await recoverMessageAddress({
            message,
            signature: await approved("personal_sign", [message, address]),
        }),
    ).toBe(address);
    await connections.revoke(web.a);
    await expect
        .poll(() => page.evaluate("events"))
        .toEqual([
            ["connect", { chainId: "0x7a69" }],
            ["accountsChanged", [address]],
            ["accountsChanged", []],
        ]);
    expect(await page.frames()[1].evaluate("typeof ethereum")).toBe(
        "undefined",
    );

    const codeOf = (call) =>
        page.evaluate(
            `ethereum.request(${call}).catch((error) => error instanceof Error && error.code)`,
        );
    expect(await codeOf("{ method: 'eth_sign' }")).toBe(4200);
    expect(await codeOf("")).toBe(-32600);
    expect(
        await codeOf("{ method: 'eth_call', params: ['0'.repeat(1e6)] }"),
    ).toBe(-32005);
});

test.describe("on iOS", () => {
    test.use({ system: "ios" });

    test("a frame gets no wallet, and tells its parent nothing", async ({
        page,
        web,
    }) => {
        web.pages["/"] = html(
            `<iframe src="${web.b}/inner#access_token=secret"></iframe>`,
            `<script>heard = []; addEventListener("message", ({ data }) => heard.push(data))</script>`,
        );
        await page.goto(web.a);
        const [, frame] = page.frames();
        // Messages keep their order, so this one comes after any from the script.
        await frame.evaluate(`parent.postMessage("last", "*")`);
        await expect.poll(() => page.evaluate("heard")).toEqual(["last"]);
        expect(await frame.evaluate("typeof ethereum")).toBe("undefined");
        expect(
            await page.evaluate("ethereum.request({ method: 'eth_chainId' })"),
        ).toBe("0x7a69");
    });
});

test("only a site whose switch is on sees MetaMask's user agent, from its first script", async ({
    account,
    page,
    web,
}) => {
    web.pages["/"] = html(
        "<script>document.write(`<h1>${navigator.userAgent}</h1>`)</script>",
    );
    const { metaMaskSites } = account.browser;
    const seen = page.locator("h1");
    await metaMaskSites.set(web.a, true);
    await page.goto(web.a, { waitUntil: "commit" });
    await expect(seen).toHaveText(/ MetaMaskMobile$/);
    await page.goto(web.b);
    await expect(seen).toHaveText(/Safari\/[\d.]+$/);
    await page.goto(web.a);
    await metaMaskSites.set(web.a, false);
    await expect(seen).toHaveText(/Safari\/[\d.]+$/);
});

test("a reply that is run in another site's page shows it nothing", async ({
    page,
    web,
}) => {
    await page.goto(web.b);
    await page.evaluate(
        "heard = []; dispatchEvent = (event) => heard.push(event.data)",
    );
    await page.evaluate(deliveryScript(web.a, "for a"));
    await page.evaluate(deliveryScript(web.b, "for b"));
    expect(await page.evaluate("heard")).toEqual(["for b"]);
});

// Files named in a page's first HTML are left out: the engine fetches them before any script can run.
test("no link, frame or scripted request carries a referrer, even where the site asks for one", async ({
    page,
    web,
}) => {
    const { a, b, pages, referrers } = web;
    const fetching = (url) =>
        `<script>fetch("${url}", { mode: "no-cors" })</script>`;
    pages["/"] = html(
        `<iframe src="${b}/frame"></iframe>${fetching(`${b}/fetch`)}
         <script>new Image().src = "${b}/image"</script>
         <a referrerpolicy="unsafe-url" href="${b}/link">Leave</a>`,
    );
    pages["/frame"] = html(fetching(`${a}/framed-fetch`));
    pages["/link"] = html(
        `<script>setTimeout(() => location.assign("${a}/redirect"))</script>`,
        '<meta name="referrer" content="unsafe-url">',
    );
    await page.goto(a);
    await until(() => "/fetch" in referrers && "/framed-fetch" in referrers);
    await page.getByRole("link").click();
    await page.waitForURL(`${a}/redirect`);
    const paths = [
        "/image",
        "/frame",
        "/framed-fetch",
        "/fetch",
        "/link",
        "/redirect",
    ];
    expect(referrers).toMatchObject(
        Object.fromEntries(paths.map((path) => [path, null])),
    );
});
