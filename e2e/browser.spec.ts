import { createRequire } from "node:module";
import path from "node:path";
import {
    parseEther,
    recoverMessageAddress,
    recoverTypedDataAddress,
} from "viem";

import { readSiteFiles } from "../scripts/testSite/serveSite.ts";
import {
    approve,
    bundleSite,
    html,
    inSite,
    openSite,
    SIGNING,
    siteOf,
    STRANGER,
    test,
    WALLET,
} from "./browser/fixtures.ts";
import { expect } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const SIGNATURE = /^0x[\da-f]{130}$/;
const pressInSite = (user, name) =>
    siteOf(user).getByRole("button", { exact: true, name }).click();
const shownOrigin = (user) => user.page.getByTestId("request-origin");

test("check 9: an approved site is listed, and once revoked it has to ask again", async ({
    stack,
    user,
}) => {
    const site = siteOf(user);
    await inspect(user, "start");
    await user.press(/^Test site/);
    await pressInSite(user, "Connect wallet");
    await expect(shownOrigin(user)).toHaveText(stack.testSiteUrl);
    await inspect(user, "connect");
    await user.press("Reject");
    await expect(site.locator("#result")).toContainText("4001");
    await expect(site.locator("#account")).toHaveText("Not connected");

    await pressInSite(user, "Connect wallet");
    await approve(user, "Connect wallet");
    await expect(site.locator("#account")).toHaveText(WALLET);
    await inspect(user, "site");

    await pressInSite(user, "Unlimited permit");
    await expect(user.text("Unlimited")).toBeVisible();
    await expect(user.text(STRANGER)).toBeVisible();
    await inspect(user, "permit");
    await user.press("Reject");
    await pressInSite(user, "Sign in elsewhere");
    await expect(user.text(/signs you in to bank\.example/)).toBeVisible();
    await inspect(user, "sign-in");
    await expect(user.button("Approve")).toBeDisabled();
    await user.press("Reject");
    await pressInSite(user, "Swap 0.01 ETH");
    await expect(user.text(/−0\.01 ETH\s+\+[\d.]+ TUSD/)).toBeVisible();
    await inspect(user, "call");
    await user.press("Reject");

    await user.tab("Settings");
    await user.press(/^Connected sites/);
    await expect(user.text(stack.testSiteUrl)).toBeVisible();
    await inspect(user, "connected-sites");
    await user.press(`Revoke ${stack.testSiteUrl}`);
    await expect(user.text("No connected sites")).toBeVisible();

    await user.tab("Browser");
    await expect(site.locator("#account")).toHaveText("Not connected");
    await pressInSite(user, "Sign a message");
    await expect(user.text("Connect wallet")).toBeVisible();
    await expect(shownOrigin(user)).toHaveText(stack.testSiteUrl);
});

test("MetaMask's test dapp connects, signs and sends", async ({
    serve,
    stack,
    user,
}) => {
    const manifest = createRequire(import.meta.url).resolve(
        "@metamask/test-dapp/package.json",
    );
    const site = siteOf(user);
    // The dapp dials WalletConnect's relay as it loads. This answers in its place.
    await user.context.routeWebSocket(/walletconnect/, () => undefined);
    await openSite(
        user,
        await serve(readSiteFiles(path.join(path.dirname(manifest), "dist"))),
    );
    await expect(site.locator("#activeProviderName")).toHaveText(
        "ECMW",
        SIGNING,
    );
    await expect(site.locator("#chainId")).toHaveText("0x7a69");
    await site.locator("#connectButton").click();
    await approve(user, "Connect wallet");
    await expect(site.locator("#accounts")).toHaveText(WALLET);

    await site.locator("#personalSign").click();
    await approve(user, "Sign message");
    await expect(site.locator("#personalSignResult")).toHaveText(SIGNATURE);
    const signature = await site.locator("#personalSignResult").innerText();
    expect(
        await recoverMessageAddress({
            message: "Example `personal_sign` message",
            signature,
        }),
    ).toBe(WALLET);

    // The dapp checks this one itself, with @metamask/eth-sig-util.
    await site.locator("#signTypedDataV4").click();
    await approve(user, "Sign data");
    await site.locator("#signTypedDataV4Verify").click();
    await expect(site.locator("#signTypedDataV4VerifyResult")).toHaveText(
        WALLET.toLowerCase(),
    );

    await site.locator("#sendEIP1559Button").click();
    await approve(user, "Send ETH");
    await expect.poll(() => stack.node.getTransactionCount(WALLET)).toBe(1);
});

test("a wagmi client connects, signs, sends and disconnects", async ({
    serve,
    stack,
    user,
}) => {
    await openSite(user, await serve(await bundleSite("wagmiSite.js")));
    const call = (name, argument?) =>
        inSite(user, (_, [name, argument]) => window.dapp[name](argument), [
            name,
            argument,
        ]);
    const approved = async (title, name, argument?) =>
        (await Promise.all([call(name, argument), approve(user, title)]))[0];

    await expect
        .poll(() => inSite(user, () => window.dapp?.wallets()))
        .toEqual([{ id: "org.ecmw.app", name: "ECMW" }]);
    expect(await approved("Connect wallet", "connect")).toEqual({
        accounts: [WALLET],
        chainId: 31337,
    });

    const signature = await approved("Sign message", "signMessage", "Grüße");
    expect(await recoverMessageAddress({ message: "Grüße", signature })).toBe(
        WALLET,
    );

    const vote = {
        domain: { name: "Ballot", chainId: 31337 },
        types: { Vote: [{ name: "choices", type: "uint8[]" }] },
        primaryType: "Vote",
        message: { choices: [3, 1] },
    };
    expect(
        await recoverTypedDataAddress({
            ...vote,
            signature: await approved("Sign data", "signTypedData", vote),
        }),
    ).toBe(WALLET);

    const value = parseEther("0.001");
    expect(await approved("Send ETH", "send", { to: STRANGER, value })).toBe(
        "success",
    );
    expect(await stack.node.getBalance(STRANGER)).toBe(value);

    await expect(call("switchChain", 1)).rejects.toThrow(/Local test network/);
    await call("disconnect");
    await expect
        .poll(() =>
            inSite(user, () =>
                window.ethereum.request({ method: "eth_accounts" }),
            ),
        )
        .toEqual([]);
});

test("a request dies when its page moves or the app locks, and an embedded site is not heard", async ({
    serve,
    user,
}) => {
    const listen =
        "<script>heard = []; addEventListener('message', ({ data }) => heard.push(data))</script>";
    const b = await serve({ "index.html": html(`<h1>B</h1>${listen}`) });
    const a = await serve({
        "index.html": html(`<iframe src="${b}"></iframe>`),
    });
    const request = (method, params = []) =>
        inSite(
            user,
            (_, call) =>
                void window.ethereum.request(call).catch(() => undefined),
            { method, params },
        );
    const accounts = () =>
        inSite(user, () => window.ethereum.request({ method: "eth_accounts" }));
    await openSite(user, a);
    await request("eth_requestAccounts");
    await approve(user, "Connect wallet");

    const embedded = siteOf(user).frameLocator("iframe").locator("h1");
    await embedded.evaluate(() => {
        for (const method of ["eth_accounts", "eth_requestAccounts"])
            top.postMessage(
                JSON.stringify({
                    ecmw: 1,
                    page: "b",
                    type: "request",
                    id: 1,
                    method,
                }),
                "*",
            );
    });
    await expect.poll(accounts).toEqual([WALLET]);
    expect(
        await embedded.evaluate(() => [window.ethereum, window.heard]),
    ).toEqual([undefined, []]);
    await expect(shownOrigin(user)).toBeHidden();

    await request("personal_sign", ["Hello", WALLET]);
    await expect(shownOrigin(user)).toHaveText(a);
    await inSite(
        user,
        (_, url) => void setTimeout(() => location.assign(url)),
        b,
    );
    await expect(user.field("Address bar")).toHaveValue(`${b}/`);
    await expect(shownOrigin(user)).toBeHidden();
    expect(await accounts()).toEqual([]);
    expect(await inSite(user, () => window.heard.join())).not.toMatch(
        /9858|error/i,
    );

    await user.tab("Settings");
    await request("eth_requestAccounts");
    await expect(user.page.getByRole("tablist")).toContainText("Browser1");
    await expect(shownOrigin(user)).toBeHidden();
    await user.press(/^Lock app/);
    await user.unlock();
    await user.tab("Browser");
    await expect(user.button(/^Test site/)).toBeVisible();
    await expect(shownOrigin(user)).toBeHidden();
});

test("addresses, history and bookmarks work, and only a bookmarked site keeps its data", async ({
    serve,
    stack,
    user,
}) => {
    const count =
        "<script>document.write(`<h1>${(localStorage.n = Number(localStorage.n ?? 0) + 1)}</h1>`)</script>";
    const origin = await serve({
        "index.html": html(
            `${count}<a href="next.html">Next</a>`,
            "<title>Counter</title>",
        ),
        "next.html": html("<h1>Next page</h1>"),
    });
    const { host } = new URL(origin);
    const heading = () => siteOf(user).locator("h1");
    const close = async () => {
        await user.press("Close site");
        await expect(user.button(/^Test site/)).toBeVisible();
        await expect(user.page.locator("iframe")).toHaveCount(0);
    };

    await openSite(user, "best swap rates");
    await expect(user.text(/no search engine/)).toBeVisible();
    await expect(user.field("Address bar")).toHaveValue("best swap rates");

    const firstRequest = user.page.waitForRequest(`${origin}/`);
    await openSite(user, ` ${host} `);
    expect((await (await firstRequest).allHeaders()).referer).toBeUndefined();
    await siteOf(user).getByRole("link").click();
    await expect(user.field("Address bar")).toHaveValue(`${origin}/next.html`);
    await user.press("Go back");
    await expect(heading()).toHaveText("2");
    await user.press("Reload");
    await expect(heading()).toHaveText("3");
    await user.press("Go forward");
    await expect(heading()).toHaveText("Next page");
    expect(await inSite(user, () => document.referrer)).toBe("");
    expect(
        await inSite(user, () =>
            ["camera", "microphone", "geolocation"].filter((name) =>
                document.featurePolicy.allowsFeature(name),
            ),
        ),
    ).toEqual([]);

    await close();
    await openSite(user, host);
    await expect(heading()).toHaveText("1");
    await user.press("Add bookmark");
    await close();
    await user.press(/^Counter/);
    await expect(heading()).toHaveText("2");
    await user.restart();
    await user.tab("Browser");
    await user.press(/^Counter/);
    await expect(heading()).toHaveText("3");

    await user.press("Remove bookmark");
    await close();
    await expect
        .poll(async () =>
            (await user.context.storageState()).origins.map(
                (each) => each.origin,
            ),
        )
        .toEqual([stack.url]);

    // Chromium resolves no name here, so this goes nowhere.
    await openSite(user, "http://аpple.test");
    await expect(user.text("xn--pple-43d.test")).toBeVisible();
    await expect(user.text(/can't add the wallet to this site/)).toBeVisible();
    await user.goOffline();
    await user.press("Reload");
    await expect(user.text("This page didn't open")).toBeVisible();
    await inspect(user, "error-page");
});
