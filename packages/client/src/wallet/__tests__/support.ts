import { Contract, hexlify, parseEther, toQuantity } from "ethers";
import { afterAll, beforeAll, onTestFinished } from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { createNodeGateway } from "@ecmw/server/chain";
import { chainClock, PASSCODE, randomBytes, World } from "@ecmw/testkit";

export { CONTRACTS };
export const CONSENT = { passcode: PASSCODE };
export const eth = parseEther;
export const newAddress = () => hexlify(randomBytes(20));

const ABI = [
    "function mint(address, uint256)",
    "function freeze(address)",
    "function transfer(address, uint256)",
    "function pay(address, uint256)",
    "function set(int256, uint256)",
    "function balanceOf(address) view returns (uint256)",
    "function allowance(address, address) view returns (uint256)",
];

/** A real chain for the file's tests, which makes a block only when told to. */
export function useChain() {
    let devnet, stranger;
    beforeAll(async () => {
        devnet = await startDevnet({ blockSeconds: 0 });
        stranger = await devnet.node.getSigner(0);
    });
    afterAll(() => devnet.stop());

    const chain = {
        get node() {
            return devnet.node;
        },
        /** Somebody else, with plenty of ETH. */
        get stranger() {
            return stranger;
        },
        contract: (name) => new Contract(CONTRACTS[name], ABI, stranger),
        mine: (count = 1) => devnet.node.send("anvil_mine", [count, 0]),

        /** `alter(honest)` returns the gateway methods to replace. */
        async world({
            alter = () => ({}),
            processor = "local",
            ...options
        } = {}) {
            const gateway = createNodeGateway({
                ...devnet.chain,
                clock: chainClock,
            });
            // The tip is fixed, or on this nearly empty chain one test's speed-up would raise the next test's fee.
            const honest = {
                ...gateway,
                fee: async () => ({
                    ...(await gateway.fee()),
                    tip: "1000000000",
                }),
            };
            const world = await World.start({
                chain: {
                    faucetKey: devnet.chain.faucetKey,
                    gateway: { ...honest, ...alter(honest) },
                    network: { ...devnet.network, blockSeconds: 0.05 },
                    onRamp: { ...devnet.chain.onRamp, processor },
                },
                ...options,
            });
            onTestFinished(() => world.close());
            return world;
        },

        /** Tokens are by contract name, in raw units. They are minted and added to the wallet. */
        async holder(world, { ether = "1", tokens = {}, ...options } = {}) {
            const phone = await world.newPerson(options);
            const address = phone.account.self.address.toLowerCase();
            await devnet.node.send("anvil_setBalance", [
                address,
                toQuantity(eth(ether)),
            ]);
            for (const [name, amount] of Object.entries(tokens))
                await chain.contract(name).mint(address, amount);
            await chain.mine();
            const holder = holderOf(phone);
            for (const name of Object.keys(tokens)) await holder.addToken(name);
            return holder;
        },
    };
    return chain;
}

export function holderOf(phone) {
    const holder = {
        phone,
        address: phone.account.self.address.toLowerCase(),
        get wallet() {
            return phone.account.wallet;
        },
        get chatPayments() {
            return phone.account.chatPayments;
        },
        prepare: (to, amount, asset = "ETH") =>
            holder.wallet.builder.transfer(asset, to, amount),
        send: async (...transfer) =>
            holder.wallet.send(await holder.prepare(...transfer), CONSENT),
        async addToken(name) {
            const { tokens } = holder.wallet;
            await tokens.add((await tokens.inspect(CONTRACTS[name])).token);
        },
        async view() {
            await holder.wallet.refresh();
            return holder.wallet.view;
        },
        async claims() {
            await holder.wallet.refresh();
            return holder.chatPayments.view.claims;
        },
        row: async (hash) =>
            (await holder.view()).activity.find((row) => row.hash === hash),
    };
    return holder;
}

export const kindsOf = ({ warnings }) => warnings.map(({ kind }) => kind);
