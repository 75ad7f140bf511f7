import { recoverMessageAddress, recoverTypedDataAddress } from "viem";
import {
    afterAll,
    beforeAll,
    beforeEach,
    describe,
    expect,
    test,
} from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";

import {
    alarmsOf,
    DOLLAR,
    MAX,
    permit,
    PHRASE,
    rowsOf,
    signIn,
    STRANGER,
    WALLET,
} from "./samples.ts";
import { Tab } from "./tab.ts";

const ACCOUNTS = [{ eth_accounts: {} }];
let world, phone, tab;

beforeAll(async () => {
    world = await World.start();
    phone = await world.newPerson({ phrase: PHRASE });
    await phone.account.wallet.tokens.add({
        contract: DOLLAR.toLowerCase(),
        decimals: 6,
        name: "",
        symbol: "TUSD",
    });
});
beforeEach(async () => {
    if (!phone.client.account) await phone.client.unlock(PASSCODE);
    await phone.account.browser.connections.revoke("https://a.test");
    tab = new Tab(phone);
});
afterAll(() => world.close());

const codeOf = async (method, params) =>
    (await tab.ask(method, params)).error?.code;
/** Waits until the requests already sent have been handled. */
const drain = () => tab.ask("eth_chainId");

describe("connecting", () => {
    test("a site learns no address until the user approves, and never the chat key", async () => {
        expect(await tab.ask("eth_accounts")).toEqual({ result: [] });
        expect(await tab.ask("eth_coinbase")).toEqual({ result: null });
        expect(await tab.ask("wallet_getPermissions")).toEqual({ result: [] });
        const rejected = tab.ask("eth_requestAccounts");
        tab.browser.approvals.reject((await tab.sheet()).id);
        expect((await rejected).error.code).toBe(4001);
        expect(JSON.stringify(tab.delivered)).not.toMatch(/9858ef/i);

        const { result } = await tab.askAndApprove(
            "wallet_requestPermissions",
            ACCOUNTS,
        );
        expect(result).toMatchObject([
            {
                parentCapability: "eth_accounts",
                caveats: [{ value: [WALLET] }],
            },
        ]);
        expect(await tab.ask("eth_requestAccounts")).toEqual({
            result: [WALLET],
        });
        expect(JSON.stringify(tab.delivered)).not.toContain(
            phone.chatKey.slice(4, 24),
        );
    });

    test("a right and a wrong guess at the address get the same answer", async () => {
        const guess = (address) =>
            Promise.all([
                tab.ask("personal_sign", ["Hi", address]),
                tab.ask("eth_signTypedData_v4", [address, "{"]),
                tab.ask("eth_sendTransaction", [{ from: address }]),
            ]);
        const right = await guess(WALLET);
        expect(right.map(({ error }) => error.code)).toEqual([
            4100, 4100, 4100,
        ]);
        expect(await guess(STRANGER)).toEqual(right);
        expect(tab.waiting).toEqual([]);
    });

    test("a connection is for one exact origin, and outlives a restart", async () => {
        await tab.connect();
        await phone.restart();
        tab = new Tab(phone, "https://a.test/another/page");
        expect(await tab.ask("eth_accounts")).toEqual({ result: [WALLET] });
        for (const other of ["https://a.test:8443", "https://www.a.test"]) {
            tab.open(other);
            expect(await tab.ask("eth_accounts")).toEqual({ result: [] });
        }
    });

    test.each([
        ["the user", () => tab.browser.connections.revoke("https://a.test")],
        ["the site", () => tab.ask("wallet_revokePermissions", ACCOUNTS)],
    ])(
        "once %s revokes, the site is told, its requests are cancelled, and it must ask again",
        async (_, revoke) => {
            await tab.connect();
            const signing = tab.ask("personal_sign", ["Hi", WALLET]);
            await tab.sheet();
            await revoke();
            expect((await signing).error.code).toBe(4100);
            expect(
                tab.delivered.findLast(({ type }) => type === "state").accounts,
            ).toEqual([]);
            tab.send("eth_requestAccounts");
            expect(await tab.sheet()).toMatchObject({ kind: "connect" });
        },
    );

    test("one request waits for each origin and type", async () => {
        await tab.connect();
        tab.send("personal_sign", ["First", WALLET]);
        tab.send("eth_signTypedData_v4", [WALLET, permit(1n)]);
        expect(await codeOf("personal_sign", ["Second", WALLET])).toBe(-32002);
        expect(tab.waiting.map(({ kind }) => kind)).toEqual([
            "message",
            "typedData",
        ]);
        expect(rowsOf(tab.waiting[0].summary)).toEqual({ Message: "First" });
    });
});

test("the wallet stays on its chain, and refuses what it does not offer", async () => {
    await tab.connect();
    expect(await tab.ask("eth_chainId")).toEqual({ result: "0x7a69" });
    expect(await tab.ask("net_version")).toEqual({ result: "31337" });
    expect(
        await tab.ask("wallet_switchEthereumChain", [{ chainId: "0x7A69" }]),
    ).toEqual({ result: null });
    expect(
        await codeOf("wallet_switchEthereumChain", [{ chainId: "0x1" }]),
    ).toBe(4902);
    expect(
        await codeOf("wallet_addEthereumChain", [
            { chainId: "0x89", rpcUrls: ["https://b.test"] },
        ]),
    ).toBe(4902);
    expect(await codeOf("wallet_switchEthereumChain", [])).toBe(-32602);
    for (const method of [
        "eth_sign",
        "eth_signTransaction",
        "eth_sendRawTransaction",
        "anvil_setBalance",
        "constructor",
    ])
        expect(await codeOf(method, [WALLET, "0x00"])).toBe(4200);
    expect(tab.waiting).toEqual([]);
});

describe("signing", () => {
    beforeEach(() => tab.connect());

    test("Grüße as text and as hex show the same words and give the same signature", async () => {
        const text = await tab.askAndApprove("personal_sign", [
            "Grüße",
            WALLET,
        ]);
        expect(rowsOf(text.summary)).toEqual({ Message: "Grüße" });
        expect(
            await recoverMessageAddress({
                message: "Grüße",
                signature: text.result,
            }),
        ).toBe(WALLET);
        expect(
            await tab.askAndApprove("personal_sign", [
                "0x4772c3bcc39f65",
                WALLET.toLowerCase(),
                "",
            ]),
        ).toEqual(text);
        expect(
            await tab.askAndApprove("personal_sign", [WALLET, "Grüße"]),
        ).toEqual(text);
    });

    test("a permit for 2^256 − 1 is Unlimited, with its token and spender", async () => {
        const { result, summary } = await tab.askAndApprove(
            "eth_signTypedData_v4",
            [WALLET, JSON.stringify(permit(MAX))],
        );
        expect(rowsOf(summary)).toMatchObject({
            "Spending limit": "Unlimited",
            Token: DOLLAR,
            Spender: STRANGER,
        });
        expect(alarmsOf(summary)).toEqual([
            expect.stringContaining("all your TUSD"),
        ]);
        expect(
            await recoverTypedDataAddress({
                ...permit(MAX),
                signature: result,
            }),
        ).toBe(WALLET);
    });

    test("a sign-in for another domain is refused, and the sheet says why", async () => {
        const reply = tab.ask("personal_sign", [signIn("b.test"), WALLET]);
        const { id, state, summary } = await tab.sheet();
        expect(state).toBe("blocked");
        expect(alarmsOf(summary)).toEqual([
            expect.stringContaining("to b.test, but a.test is asking"),
        ]);
        await expect(tab.approve({ despiteWarnings: true })).rejects.toThrow();
        tab.browser.approvals.reject(id);
        expect(await reply).toMatchObject({ error: { code: -32602 } });
    });

    test("typed data for another chain, or another account, is refused without a sheet", async () => {
        const { error } = await tab.ask("eth_signTypedData_v4", [
            WALLET,
            permit(1n, { chainId: 1 }),
        ]);
        expect(error).toEqual({
            code: -32602,
            message:
                "This signature is for chain 1, but the wallet is on chain 31337.",
        });
        expect(
            await codeOf("eth_signTypedData_v4", [STRANGER, permit(1n)]),
        ).toBe(4100);
        expect(tab.waiting).toEqual([]);
    });

    test("a wrong passcode signs nothing, tells the site nothing and leaves the request waiting", async () => {
        const id = tab.send("personal_sign", ["Hi", WALLET]);
        await expect(tab.approve({ passcode: "000000" })).rejects.toThrow(
            /passcode/i,
        );
        await drain();
        expect(tab.replyTo(id)).toBeUndefined();
        await tab.approve();
        expect((await until(() => tab.replyTo(id))).result).toMatch(
            /^0x[\da-f]{130}$/,
        );
    });
});

describe("who is asking", () => {
    test.each([
        ["moves to b.test", () => tab.open("https://b.test")],
        [
            "moves to a page without scripts",
            () => tab.bridge.navigated("https://b.test/paper.pdf"),
        ],
        ["reloads", () => tab.open("https://a.test")],
        ["unloads", () => tab.post({ type: "bye" })],
        ["is closed", () => tab.bridge.close()],
        ["is locked away", () => phone.client.lock()],
    ])(
        "when a.test asks and then %s, the request is cancelled and no reply goes out",
        async (_, leave) => {
            await tab.connect();
            const id = tab.send("personal_sign", ["Hi", WALLET]);
            const request = await tab.sheet();
            await leave();
            expect(tab.waiting).toEqual([]);
            await expect(
                tab.browser.approvals.approve(request, { passcode: PASSCODE }),
            ).rejects.toThrow(/no longer/);
            expect(tab.replyTo(id)).toBeUndefined();
            expect(
                JSON.stringify(
                    tab.delivered.filter(({ to }) => to !== "https://a.test"),
                ),
            ).not.toMatch(/9858ef/i);
        },
    );

    test("a page that moves while the passcode is being checked gets nothing signed", async () => {
        await tab.connect();
        const id = tab.send("personal_sign", ["Hi", WALLET]);
        const approval = tab.browser.approvals.approve(await tab.sheet(), {
            passcode: PASSCODE,
        });
        tab.open("https://b.test");
        await expect(approval).rejects.toThrow(/no longer/);
        await drain();
        expect(tab.replyTo(id)).toBeUndefined();
    });

    test("a change of path within the page keeps its request", async () => {
        tab.send("eth_requestAccounts");
        tab.bridge.navigated("https://a.test/swap#review");
        expect(await tab.sheet()).toMatchObject({ origin: "https://a.test" });
    });

    test("b.test inside connected a.test gets no accounts and raises no sheet", async () => {
        await tab.connect();
        const ids = ["https://b.test", "https://a.test"].flatMap((url) =>
            ["eth_accounts", "eth_requestAccounts", "personal_sign"].map(
                (method) =>
                    tab.send(method, ["Hi", WALLET], {
                        url,
                        isTopFrame: false,
                    }),
            ),
        );
        await drain();
        expect(ids.filter((id) => tab.replyTo(id))).toEqual([]);
        expect(tab.waiting).toEqual([]);
    });

    test("what a page says of its own origin counts for nothing", async () => {
        await tab.connect();
        tab.open("https://b.test");
        tab.post({ type: "hello", url: "https://a.test/", title: "a.test" });
        tab.post({
            type: "request",
            id: 99,
            method: "eth_requestAccounts",
            origin: "https://a.test",
            url: "https://a.test",
        });
        expect(await tab.sheet()).toMatchObject({ origin: "https://b.test" });
    });

    test("a page without a secure origin, and noise, are not heard", async () => {
        for (const url of [
            "http://a.test",
            "null",
            "about:blank",
            "file:///a.html",
        ])
            tab.send("eth_requestAccounts", [], { url });
        for (const data of [
            undefined,
            {},
            "",
            "{",
            "null",
            '{"ecmw":2}',
            "x".repeat(400_000),
        ])
            tab.post({}, { data });
        await drain();
        expect(tab.waiting).toEqual([]);
        expect(tab.delivered.map(({ type }) => type)).toEqual([
            "state",
            "reply",
        ]);
    });
});

describe("bookmarks", () => {
    test("are one for each page, with a tidy title, and reach the other device", async () => {
        const { bookmarks } = tab.browser;
        await bookmarks.add("https://a.test", "Old");
        await bookmarks.add("a.test/", "  A\n\u202e site ");
        await bookmarks.add("https://b.test/x", "");
        await tab.connect();
        expect(bookmarks.all).toMatchObject([
            { title: "A site", url: "https://a.test/" },
            { title: "b.test" },
        ]);
        await phone.account.sync.now();

        const { browser } = (await world.newPerson({ phrase: PHRASE })).account;
        await until(() => browser.bookmarks.all.length === 2);
        expect(browser.bookmarks.all).toEqual(bookmarks.all);
        expect(browser.connections.all).toEqual([]);
    });
});
