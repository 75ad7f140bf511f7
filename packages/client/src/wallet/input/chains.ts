/** The prefix is the chain's short name in EIP-3770, as in `eth:0x…`. */
const CHAINS = [
    { id: 1, name: "Ethereum mainnet", prefix: "eth" },
    { id: 10, name: "OP Mainnet", prefix: "oeth" },
    { id: 56, name: "BNB Smart Chain", prefix: "bnb" },
    { id: 100, name: "Gnosis", prefix: "gno" },
    { id: 137, name: "Polygon", prefix: "matic" },
    { id: 137, name: "Polygon", prefix: "pol" },
    { id: 8453, name: "Base", prefix: "base" },
    { id: 42161, name: "Arbitrum One", prefix: "arb1" },
    { id: 43114, name: "Avalanche", prefix: "avax" },
    { id: 11155111, name: "Sepolia", prefix: "sep" },
];

export function nameOfChain(chainId: bigint | number): string {
    return (
        CHAINS.find(({ id }) => String(id) === String(chainId))?.name ??
        `chain ${String(chainId)}`
    );
}

/** Reads an EIP-3770 short name, or CAIP-10's `eip155:1`. */
export function chainIdOfPrefix(prefix: string): number | undefined {
    const lower = prefix.toLowerCase();
    const [, id] = /^eip155:(\d{1,15})$/.exec(lower) ?? [];
    return id ? Number(id) : CHAINS.find((chain) => chain.prefix === lower)?.id;
}
