import { AbiCoder, decodeBytes32String } from "ethers";

import { orNull } from "@ecmw/crypto";
import {
    type Asset,
    assetOf,
    listedAssets,
    MAX_TOKENS,
    type Network,
    readChain,
    type Token,
    tokenSchema,
} from "@ecmw/wire/chain";

import type { GatewayClient } from "../shared/gatewayClient.ts";

import { erc20 } from "../calldata/abi.ts";
import {
    type ChainScopedStore,
    defineChainScoped,
} from "../shared/chainScopedStore.ts";
import { WalletError } from "../shared/errors.ts";

/** By contract. Their details stay, so that the history keeps their amounts. */
export const hiddenTokens = defineChainScoped(
    "walletHiddenTokens",
    tokenSchema,
);

interface TokenDetails {
    token: Token;
    balance: string;
    /** It is in the app's configuration, so its details do not come from the server. */
    isListed: boolean;
    /** Another of the wallet's assets with the same symbol. */
    sameSymbolAs: Asset | undefined;
}

/** The bytes that a token's getter returns, or null if it reverts or returns under 32 bytes. */
async function readGetter(
    gateway: GatewayClient,
    contract: string,
    name: string,
    args: unknown[] = [],
): Promise<null | string> {
    const reply = await gateway.call(readChain, {
        method: "eth_call",
        params: [
            { to: contract, data: erc20.encodeFunctionData(name, args) },
            "latest",
        ],
    });
    return "result" in reply &&
        typeof reply.result === "string" &&
        /^0x[0-9a-f]{64,}$/i.test(reply.result)
        ? reply.result
        : null;
}

export async function readNumber(
    gateway: GatewayClient,
    contract: string,
    name: string,
    args: unknown[] = [],
): Promise<bigint | null> {
    const bytes = await readGetter(gateway, contract, name, args);
    return bytes === null ? null : BigInt(bytes.slice(0, 66));
}

/** Old tokens return bytes32. Only ASCII is kept, so that "ЕТН" in Cyrillic cannot pass for ETH. */
function textOf(bytes: null | string, limit: number): string {
    if (bytes === null) return "";
    const text = orNull(() =>
        bytes.length === 66
            ? decodeBytes32String(bytes)
            : String(AbiCoder.defaultAbiCoder().decode(["string"], bytes)[0]),
    );
    return (text ?? "")
        .trim()
        .replace(/[^ -~]/gu, "?")
        .slice(0, limit);
}

function sharesSymbol(one: Asset, other: Asset): boolean {
    const bare = ({ symbol }: Asset): string =>
        symbol.toUpperCase().replace(/[^A-Z0-9]/g, "");
    return one.id !== other.id && bare(one) === bare(other);
}

/** A token that shares a symbol gets the last four characters of its contract as a suffix. */
function toldApart(assets: Asset[], others: Asset[]): Asset[] {
    return assets.map((asset) =>
        [...others, ...assets].some((other) => sharesSymbol(asset, other))
            ? { ...asset, symbol: `${asset.symbol}·${asset.id.slice(-4)}` }
            : asset,
    );
}

function byId(assets: Asset[]): Map<string, Asset> {
    return new Map(assets.map((asset) => [asset.id, asset]));
}

interface Deps {
    added: ChainScopedStore<Token>;
    address: string;
    gateway: GatewayClient;
    hidden: ChainScopedStore<Token>;
    network: Network;
}

/** The assets that the wallet follows: those of the configuration, then the user's own. */
export class Tokens {
    /** By id. The map is replaced rather than changed, so that it can be a cache key. */
    assets = new Map<string, Asset>();
    /** `assets`, and the tokens that were hidden. */
    known = new Map<string, Asset>();
    contracts: string[] = [];
    readonly #deps: Deps;
    readonly #listed: Asset[];

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#listed = listedAssets(deps.network);
        this.reload();
    }

    isListed(id: string): boolean {
        return this.#listed.some((asset) => asset.id === id);
    }

    isAdded(id: string): boolean {
        return this.#deps.added.get(id) !== undefined;
    }

    reload(): void {
        const [added = [], hidden = []] = [
            this.#deps.added,
            this.#deps.hidden,
        ].map((store) =>
            store
                .values()
                .map(assetOf)
                .filter(({ id }) => !this.isListed(id)),
        );
        const followed = [
            ...this.#listed,
            ...toldApart(added, this.#listed),
        ].slice(0, 1 + MAX_TOKENS);
        this.assets = byId(followed);
        this.known = byId([
            ...followed,
            ...toldApart(
                hidden.filter(({ id }) => !this.assets.has(id)),
                [...this.#listed, ...added],
            ),
        ]);
        this.contracts = followed.slice(1).map(({ id }) => id);
    }

    /** Reads a token from its contract. A listed or already added token keeps its details, whatever the server says now. */
    async inspect(
        contract: string,
        holder: string = this.#deps.address,
    ): Promise<TokenDetails> {
        const { gateway, network } = this.#deps;
        const [balance, decimals, name, symbol] = await Promise.all([
            readNumber(gateway, contract, "balanceOf", [holder]),
            readNumber(gateway, contract, "decimals"),
            readGetter(gateway, contract, "name"),
            readGetter(gateway, contract, "symbol"),
        ]);
        const token =
            this.#pinned(contract) ??
            tokenSchema.safeParse({
                contract,
                decimals: decimals === null ? null : Number(decimals),
                name: textOf(name, 48),
                symbol: textOf(symbol, 16) || "TOKEN",
            }).data;
        if (!token || balance === null)
            throw new WalletError(
                "token",
                `There is no ERC-20 token at this address on ${network.name}.`,
            );
        const sameSymbolAs = [...this.assets.values()].find((other) =>
            sharesSymbol(assetOf(token), other),
        );
        return {
            token,
            balance: String(balance),
            isListed: this.isListed(contract),
            sameSymbolAs,
        };
    }

    async add(token: Token): Promise<void> {
        if (
            !this.assets.has(token.contract) &&
            this.contracts.length >= MAX_TOKENS
        ) {
            throw new WalletError(
                "token",
                `The wallet follows ${MAX_TOKENS} tokens at most. Hide one first.`,
            );
        }
        await this.#deps.added.put(
            token.contract,
            this.#pinned(token.contract) ?? tokenSchema.parse(token),
        );
    }

    async remove(contract: string): Promise<void> {
        const { added, hidden } = this.#deps;
        const token = added.get(contract);
        if (token) await hidden.put(contract, token);
        await added.remove(contract);
    }

    #pinned(contract: string): Token | undefined {
        return [
            ...this.#deps.network.tokens,
            ...this.#deps.added.values(),
        ].find((token) => token.contract === contract);
    }
}
