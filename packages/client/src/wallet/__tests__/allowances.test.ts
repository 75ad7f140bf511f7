import { Contract, MaxUint256, Wallet as Signer } from "ethers";
import { describe, expect, it } from "vitest";

import { deployGrantor } from "@ecmw/devnet/grantors";
import { deployTrap } from "@ecmw/devnet/trap";
import { PASSCODE } from "@ecmw/testkit";
import { PERMIT2_ADDRESS } from "@ecmw/wire/chain";

import { Tab } from "../../browser/__tests__/tab.ts";
import { erc20 } from "../calldata/abi.ts";
import { describeLimit } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    holderOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();
const ABI = [
    "function approve(address, uint256)",
    "function transferFrom(address, address, uint256)",
];

/** The same account in another wallet app. */
const elsewhere = ({ phone }) => Signer.fromPhrase(phone.phrase, chain.node);

async function mined(sending) {
    const sent = await sending;
    await chain.mine();
    return sent;
}

const approve = (holder, name, spender, amount) =>
    mined(
        new Contract(CONTRACTS[name], ABI, elsewhere(holder)).approve(
            spender,
            amount,
        ),
    );

async function openOf({ wallet }) {
    await wallet.allowances.refresh();
    return wallet.view.allowances.open;
}
const limitsOf = async (holder) =>
    (await openOf(holder))
        .map(({ limit }) => describeLimit(limit).replace(/0x.*/, "0x"))
        .sort();

async function revoke({ wallet }, { key }) {
    return wallet.send(await wallet.allowances.prepareRevocation(key), CONSENT);
}

describe("allowances", () => {
    it("are found from the chain, as they are now, and each account has its own", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world, { tokens: { dollar: 9e6 } });
        const spender = chain.stranger.address;
        const take = (amount) =>
            mined(
                new Contract(
                    CONTRACTS.dollar,
                    ABI,
                    chain.stranger,
                ).transferFrom(ana.address, spender, amount),
            );
        await approve(ana, "dollar", spender, 5e6);
        await approve(ana, "dollar", newAddress(), MaxUint256);
        await approve(ana, "wholeToken", spender, 7);
        await take(2e6);
        const forger = await mined(deployGrantor("TestForger", chain.stranger));
        await mined(forger.forge(ana.address, 1, 3, 0));

        const restored = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        expect(await limitsOf(restored)).toEqual([
            "3 TUSD",
            "7 units of 0x",
            "Unlimited TUSD",
        ]);
        expect(restored.wallet.view.allowances.coverage).toEqual({
            completeSince: null,
            hasOlder: false,
            isFlooded: false,
        });
        await take(3e6);
        expect(await limitsOf(restored)).toEqual([
            "7 units of 0x",
            "Unlimited TUSD",
        ]);

        const { wallets } = restored.phone.account;
        const second = wallets.find(await wallets.add("Savings", PASSCODE));
        expect(await openOf({ wallet: second })).toEqual([]);
    });

    it("stay open while a revocation is pending or cancelled, for a token with no return value", async () => {
        const ana = await chain.holder(await chain.world(), {
            tokens: { legacyToken: 1 },
        });
        const spender = newAddress();
        await approve(ana, "legacyToken", spender, 5);
        const [allowance] = await openOf(ana);

        const first = await revoke(ana, allowance);
        expect(await openOf(ana)).toEqual([
            { ...allowance, revocation: first },
        ]);
        await ana.wallet.send(
            await ana.wallet.builder.replacement(first, "cancel"),
            CONSENT,
        );
        await chain.mine();
        expect(await openOf(ana)).toEqual([allowance]);

        await revoke(ana, allowance);
        await chain.mine();
        expect(await openOf(ana)).toEqual([]);
        expect(
            await chain.contract("legacyToken").allowance(ana.address, spender),
        ).toBe(0n);
    });

    it("open again if the revocation's block is taken back", async () => {
        const ana = await chain.holder(await chain.world());
        const spender = newAddress();
        await approve(ana, "dollar", spender, 5e6);
        await chain.mine(20);
        expect(await limitsOf(ana)).toEqual(["5 TUSD"]);
        const before = await chain.node.send("evm_snapshot", []);
        await approve(ana, "dollar", spender, 0);
        expect(await limitsOf(ana)).toEqual([]);
        await chain.node.send("evm_revert", [before]);
        await chain.mine(2);
        expect(await limitsOf(ana)).toEqual(["5 TUSD"]);
    });

    it("include collections and Permit2's, unless expired or logged by another contract", async () => {
        const ana = await chain.holder(await chain.world());
        const grantor = (
            await mined(deployGrantor("TestGrantor", chain.stranger))
        ).connect(elsewhere(ana));
        await chain.node.send("anvil_setCode", [
            PERMIT2_ADDRESS,
            await grantor.getDeployedCode(),
        ]);
        const permit2 = grantor.attach(PERMIT2_ADDRESS);
        const never = 2n ** 48n - 1n;
        await mined(
            permit2.approve(CONTRACTS.dollar, newAddress(), 4e6, never),
        );
        await mined(permit2.approve(CONTRACTS.dollar, newAddress(), 5e6, 1000));
        await mined(
            grantor.approve(CONTRACTS.dollar, newAddress(), 6e6, never),
        );
        await mined(grantor.setApprovalForAll(newAddress(), true));
        expect(await limitsOf(ana)).toEqual(["4 TUSD", "Every NFT of 0x"]);

        for (const allowance of await openOf(ana)) await revoke(ana, allowance);
        await chain.mine();
        expect(await openOf(ana)).toEqual([]);
    });

    it("are bounded under a flood of claims, which is told and hides no known token", async () => {
        const ana = await chain.holder(await chain.world());
        await approve(ana, "dollar", newAddress(), 1e6);
        const forger = await mined(deployGrantor("TestForger", chain.stranger));
        for (const first of [1000, 2000, 3000])
            await mined(forger.forge(ana.address, first, 90, 1));
        expect(await openOf(ana)).toHaveLength(90);
        expect(ana.wallet.view.allowances.coverage).toMatchObject({
            completeSince: expect.any(Number),
            hasOlder: true,
        });

        await ana.wallet.allowances.loadOlder();
        const limits = await limitsOf(ana);
        expect([limits.length, limits.includes("1 TUSD")]).toEqual([201, true]);
        expect(ana.wallet.view.allowances.coverage).toEqual({
            completeSince: null,
            hasOlder: false,
            isFlooded: true,
        });
    });

    it("forget the site of one that was spent unseen, but not of one that is still pending", async () => {
        const ana = await chain.holder(await chain.world());
        const tab = await new Tab(ana.phone).connect();
        const spender = newAddress();
        const data = erc20.encodeFunctionData("approve", [spender, 1]);
        const give = () =>
            tab.askAndApprove("eth_sendTransaction", [
                { to: CONTRACTS.dollar, data },
            ]);
        await mined(give());
        await approve(ana, "dollar", spender, 0);
        await chain.mine(12);
        await ana.view();
        await openOf(ana);
        expect(ana.wallet.view.allowances.origins).toEqual([]);

        await give();
        await ana.phone.restart();
        await openOf(ana);
        await chain.mine();
        expect(await openOf(ana)).toMatchObject([{ origins: [tab.origin] }]);
    });

    it("remember their site on this device alone, until they are closed", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world);
        const [named, hidden, permitted, other] = [1, 2, 3, 4].map(newAddress);
        const trap = await mined(deployTrap(chain.stranger));
        await mined(trap.arm(hidden, 9));
        const tab = await new Tab(ana.phone).connect();
        for (const [to, data] of [
            [CONTRACTS.dollar, erc20.encodeFunctionData("approve", [named, 1])],
            [trap.target, trap.interface.encodeFunctionData("claim")],
        ])
            await mined(
                tab.askAndApprove("eth_sendTransaction", [{ to, data }]),
            );
        const fields = {
            owner: "address",
            spender: "address",
            value: "uint256",
            nonce: "uint256",
            deadline: "uint256",
        };
        await tab.askAndApprove("eth_signTypedData_v4", [
            ana.address,
            {
                types: {
                    Permit: Object.entries(fields).map(([name, type]) => ({
                        name,
                        type,
                    })),
                },
                primaryType: "Permit",
                domain: {
                    chainId: ana.wallet.network.chainId,
                    verifyingContract: CONTRACTS.dollar,
                },
                message: {
                    owner: ana.address,
                    spender: permitted,
                    value: 3,
                    nonce: 0,
                    deadline: 2 ** 40,
                },
            },
        ]);
        // The test token has no `permit`, so this stands in for the signature's use.
        await approve(ana, "dollar", permitted, 3);
        await approve(ana, "dollar", other, 4);
        await tab.browser.connections.revoke(tab.origin);

        const originsOf = async (holder) =>
            Object.fromEntries(
                (await openOf(holder)).map(({ key, origins }) => [
                    key.spender,
                    origins,
                ]),
            );
        expect(await originsOf(ana)).toEqual({
            [named]: [tab.origin],
            [hidden]: [tab.origin],
            [permitted]: [tab.origin],
            [other]: [],
        });
        await ana.phone.account.sync.now();
        const second = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        await second.phone.account.sync.now();
        expect(Object.values(await originsOf(second))).toEqual([
            [],
            [],
            [],
            [],
        ]);

        await mined(trap.arm(hidden, 0));
        await mined(trap.connect(elsewhere(ana)).claim());
        for (const spender of [named, permitted])
            await approve(ana, "dollar", spender, 0);
        await openOf(ana);
        await chain.mine(12);
        await openOf(ana);
        expect(ana.wallet.view.allowances.origins).toEqual([]);
    });
});
