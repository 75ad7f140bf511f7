import { Contract, Wallet } from "ethers";
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    it,
    onTestFinished,
} from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { chainClock, World } from "@ecmw/testkit";

import { createNodeGateway } from "../node/index.ts";
import { NODES } from "./nodeHabits.ts";
import { startStandIn, TallChain } from "./standIns.ts";
import { startStrictNode } from "./strictNode.ts";

const PHRASE =
    "legal winner thank year wave sausage worth useful legal winner thank yellow";
const ABI = [
    "function mint(address, uint256)",
    "function pay(address, uint256)",
];
const GAS_MONEY = 10n ** 18n;

let chain, devnet, forkInStory, head;
/** What happened to the wallet, oldest first: the block, and the change of each asset less the fee. */
const story = [];

beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0, evm: "hardhat" });
    await devnet.node.send("evm_setAutomine", [true]);
    chain = new TallChain(devnet);
    const stranger = await devnet.node.getSigner(0);
    const holder = Wallet.fromPhrase(PHRASE, devnet.node);
    const [dollar, safe] = [CONTRACTS.dollar, CONTRACTS.safe].map(
        (address) => new Contract(address, ABI, stranger),
    );
    const tell = async (kind, sending, change, blocksAfter) => {
        story.push({
            kind,
            hash: (await sending).hash,
            block: await chain.head(),
            change,
        });
        await chain.skip(blocksAfter);
    };
    const pay = (value) => stranger.sendTransaction({ to: holder, value });

    await stranger.sendTransaction({ to: safe, value: 1000 });
    await chain.skip(21_000_000);
    await tell("direct", pay(GAS_MONEY), { ETH: GAS_MONEY }, 3_000_000);
    await tell(
        "token",
        dollar.mint(holder, 1),
        { [CONTRACTS.dollar]: 1n },
        200_000,
    );
    await tell("silent", holder.sendTransaction({ to: stranger }), {}, 4000);
    await tell("contract", safe.pay(holder, 2), { ETH: 2n }, 800);
    await tell("direct", pay(3), { ETH: 3n }, 150);
    await tell(
        "direct",
        holder.sendTransaction({ to: stranger, value: 4 }),
        { ETH: -4n },
        0,
    );
    await tell("contract", safe.pay(holder, 5), { ETH: 5n }, 0);
    forkInStory = (await chain.head()) + 1;
    await tell("contract", safe.pay(holder, 6), { ETH: 6n }, 10);
    await tell("silent", holder.sendTransaction({ to: stranger }), {}, 10);
    await tell("token", dollar.mint(holder, 7), { [CONTRACTS.dollar]: 7n }, 10);
    await tell("direct", pay(8), { ETH: 8n }, 20);
    chain.freeze();
    head = await chain.head();
});
afterAll(() => devnet.stop());

/** Restores the wallet through the node, and notes the node's calls for each page of history. */
async function restoreThrough(habits, forkBlock) {
    const node = await startStandIn(chain, habits, forkBlock);
    const gateway = createNodeGateway({
        ...devnet.chain,
        clock: chainClock,
        rpcUrl: node.rpcUrl,
        scanDepth: 300,
    });
    await gateway.prepare();
    const pages = [];
    const history = async (query) => {
        const before = node.batches.length;
        const page = await gateway.history(query);
        pages.push({ ...page, methods: node.batches.slice(before).flat() });
        return page;
    };
    const world = await World.start({
        chain: { gateway: { ...gateway, history }, network: devnet.network },
    });
    onTestFinished(async () => {
        await world.close();
        node.stop();
    });
    const { wallet } = (await world.newPerson({ phrase: PHRASE })).account;
    await world.idle();
    await wallet.refresh();
    return { pages, wallet };
}

function changesIn({ address, state }) {
    return new Map(
        state.records.map(({ hash, mined }) => {
            const change = {};
            for (const { amount, asset, to } of mined.transfers)
                change[asset] =
                    (change[asset] ?? 0n) +
                    (to === address ? 1n : -1n) * BigInt(amount);
            return [hash, change];
        }),
    );
}

/** Everything since the date that History gives is there once, unless History says that it cannot see that kind. */
function expectTrueCoverage(wallet) {
    const { blindSpots, completeSince } = wallet.view.history;
    const excused = {
        contract: "eth-from-contracts",
        silent: "unlogged-sends",
    };
    const changes = changesIn(wallet);
    for (const { block, change, hash, kind } of story) {
        const isPromised =
            chain.secondsAt(block) * 1000 >= completeSince &&
            !blindSpots.includes(excused[kind]);
        if (isPromised || changes.has(hash))
            expect(
                changes.get(hash),
                `${kind} at ${head - block} below the head`,
            ).toEqual(change);
    }
    return story.filter(({ hash }) => changes.has(hash)).length;
}

// How many of the story's eleven transactions each node can show: before the fork, across it and after it.
describe.each([
    ["geth", [6, 7, 9]],
    ["reth", [7, 8, 11]],
    ["reth with ots and trace", [10, 10, 11]],
    ["Erigon", [7, 8, 10]],
    ["Erigon as an archive with ots and trace", [11, 11, 11]],
    ["Nethermind", [8, 8, 9]],
])("%s", (name, reach) => {
    it.each(["before", "across", "after"].map((when, index) => [when, index]))(
        "gives the newest history in 20 calls and the rest on request, %s the fork",
        async (_, index) => {
            const { pages, wallet } = await restoreThrough(
                NODES[name],
                [Infinity, forkInStory, 0][index],
            );
            const newest = pages.slice(0, 2);
            expect(
                newest.flatMap(({ methods }) => methods).length,
            ).toBeLessThanOrEqual(20);
            expect(
                newest.flatMap(({ transactions }) =>
                    transactions.map(({ hash }) => hash),
                ),
            ).toEqual(
                expect.arrayContaining(story.slice(-2).map(({ hash }) => hash)),
            );
            expect(wallet.view.history.isLoading).toBe(false);
            expectTrueCoverage(wallet);

            for (
                let presses = 0;
                presses < 3 && wallet.view.history.hasOlder;
                presses++
            ) {
                wallet.loadOlderHistory();
                await wallet.refresh();
                expectTrueCoverage(wallet);
            }
            expect(expectTrueCoverage(wallet)).toBe(reach[index]);
            expect(
                Math.max(...pages.map(({ methods }) => methods.length)),
            ).toBeLessThanOrEqual(120);
        },
    );

    it("has its refusals of a broadcast understood", async () => {
        const { refusals } = NODES[name];
        const node = await startStrictNode(
            "",
            (_, [signed]) => refusals[signed],
        );
        onTestFinished(() => node.stop());
        const gateway = createNodeGateway({
            ...devnet.chain,
            rpcUrl: node.rpcUrl,
        });
        expect(
            await Promise.all(
                ["known", "replacement", "nonce", "funds", "delegated"].map(
                    gateway.broadcast,
                ),
            ),
        ).toEqual([
            null,
            "fee-too-low",
            "nonce-used",
            "insufficient-funds",
            "one-at-a-time",
        ]);
    });
});

it.each([
    [
        "before the fork, where its scan of whole blocks ends",
        Infinity,
        299,
        "eth-from-contracts",
    ],
    ["after the fork, where its indexes end", 0, 2_350_000, "unlogged-sends"],
])("ends geth's history %s", async (_, forkBlock, depth, blindSpot) => {
    const { wallet } = await restoreThrough(NODES.geth, forkBlock);
    wallet.loadOlderHistory();
    await wallet.refresh();
    expect(wallet.view.history).toEqual({
        blindSpots: [blindSpot],
        completeSince: chain.secondsAt(head - depth) * 1000,
        hasOlder: false,
        isLoading: false,
    });
});

it("says so when a node finds a contract's payment but cannot trace it", async () => {
    const { wallet } = await restoreThrough(
        {
            ...NODES["Erigon as an archive with ots and trace"],
            stateDepth: 128,
        },
        Infinity,
    );
    wallet.loadOlderHistory();
    await wallet.refresh();
    expect(expectTrueCoverage(wallet)).toBe(9);
    expect(wallet.view.history.blindSpots).toEqual(["eth-from-contracts"]);
});
