import { Contract, Wallet } from "ethers";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { chainClock, World } from "@ecmw/testkit";
import { FIRST_PAGE_CALLS } from "@ecmw/wire/chain";

import { createNodeGateway } from "../node/index.ts";
import { NODES } from "./nodeHabits.ts";
import { startStandIn, TallChain } from "./standIns.ts";

const PHRASE = `${"abandon ".repeat(11)}about`;
const ABI = ["function approve(address, uint256)"];

let chain, devnet;
/** Oldest first: the block of each approval, whose amount is its place in this list plus one. */
const blocks = [];

beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0, evm: "hardhat" });
    await devnet.node.send("evm_setAutomine", [true]);
    chain = new TallChain(devnet);
    const holder = Wallet.fromPhrase(PHRASE, devnet.node);
    const stranger = await devnet.node.getSigner(0);
    await chain.skip(21_000_000);
    await stranger.sendTransaction({ to: holder, value: 10n ** 18n });
    for (const [token, blocksAfter] of [
        [CONTRACTS.legacyToken, 3_000_000],
        [CONTRACTS.wholeToken, 50_000],
        [CONTRACTS.dollar, 300],
    ]) {
        await new Contract(token, ABI, holder).approve(
            stranger,
            blocks.length + 1,
        );
        blocks.push(await chain.head());
        await chain.skip(blocksAfter);
    }
    chain.freeze();
});
afterAll(() => devnet.stop());

it.each(Object.entries(NODES))(
    "lists a restored wallet's allowances as far back as it says, and names its approval, on %s",
    async (_, habits) => {
        const node = await startStandIn(chain, habits, Infinity);
        const gateway = createNodeGateway({
            ...devnet.chain,
            clock: chainClock,
            rpcUrl: node.rpcUrl,
            scanDepth: 0,
        });
        await gateway.prepare();
        const calls = [];
        const approvals = async (query) => {
            const before = node.batches.length;
            const page = await gateway.approvals(query);
            calls.push(node.batches.slice(before).flat().length);
            return page;
        };
        const world = await World.start({
            chain: {
                gateway: { ...gateway, approvals },
                network: devnet.network,
            },
        });
        onTestFinished(async () => {
            await world.close();
            node.stop();
        });
        const { wallet } = (await world.newPerson({ phrase: PHRASE })).account;
        await world.idle();
        function expectAllThatIsCovered() {
            const { coverage, open } = wallet.view.allowances;
            const covered = blocks.flatMap((block, index) =>
                chain.secondsAt(block) * 1000 >= (coverage.completeSince ?? 0)
                    ? String(index + 1)
                    : [],
            );
            expect(open.map(({ limit }) => limit.amount).sort()).toEqual(
                covered,
            );
            return covered;
        }

        await wallet.allowances.refresh();
        expect(calls).toHaveLength(1);
        expect(calls[0]).toBeLessThanOrEqual(FIRST_PAGE_CALLS);
        expect(expectAllThatIsCovered()).toContain("3");
        await wallet.allowances.loadOlder();
        expect(expectAllThatIsCovered()).toContain("2");

        await wallet.refresh();
        expect(wallet.view.activity[0]).toMatchObject({
            kind: "approve",
            approval: { amount: "3", asset: { symbol: "TUSD" } },
        });
    },
);
