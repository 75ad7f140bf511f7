import { startServer } from "@ecmw/server";

import { expect, PASSCODE, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { fund, shown } from "./wallet/steps.ts";

test("the wallet moves to a second server, and works while the chat server is down", async ({
    newPerson,
    stack,
}) => {
    await using cleanUp = new AsyncDisposableStack();
    const other = await startServer({
        chain: { network: stack.network, rpcUrl: stack.rpcUrl },
        database: ":memory:",
        host: "127.0.0.1",
        port: 0,
    });
    cleanUp.defer(other.close);
    const { host } = new URL(other.url);
    const ana = await newPerson();
    await ana.createIdentity();
    const askedOfChatServer = [];
    ana.page.on("request", (request) => {
        if (request.url().startsWith(`${stack.url}/chain/`))
            askedOfChatServer.push(request.url());
    });

    await ana.tab("Settings");
    await ana.press(/^Wallet server/);
    await ana.field("New wallet server").fill(`${host}/join`);
    await ana.press("Save");
    await expect(ana.text(/ends at its name or port/)).toBeVisible();
    await inspect(ana, "mistyped");
    await ana.field("New wallet server").fill(` ${host}/ `);
    await ana.press("Save");
    await expect(ana.text(/will be its word/)).toBeVisible();
    await ana.screenshot("passcode");
    await ana.field("Passcode").fill(PASSCODE);
    await expect(ana.text("On another server")).toBeVisible();
    await ana.screenshot("chosen");
    await ana.back();
    await ana.press("Privacy");
    await expect(ana.page.getByTestId("contacted-host")).toHaveText([
        /Your chat server/,
        new RegExp(`${host}Your wallet server`),
    ]);
    await ana.screenshot("hosts");
    await ana.back();

    await ana.tab("Wallet");
    await expect(ana.text(/Your wallet is empty/)).toBeVisible();
    await stack.stopServer();
    await fund(stack, await shown(ana, "wallet-address").innerText(), "0.5");
    await expect(shown(ana, "asset-ETH")).toContainText("0.5 ETH");
    expect(askedOfChatServer).toEqual([]);
    await other.close();
    await expect(ana.text("The wallet server can't be reached.")).toBeVisible();
    await ana.screenshot("outage");
});
