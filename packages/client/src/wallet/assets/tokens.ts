import { AbiCoder, decodeBytes32String } from "ethers";

import { orNull } from "@ecmw/crypto";
import {
    type Asset,
    assetOf,
    listedAssets,
    MAX_TOKENS,
    readChain,
    type Token,
    tokenSchema,
} from "@ecmw/wire/chain";

import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";

import { erc20 } from "../calldata/action.ts";
import { WalletError } from "../shared/errors.ts";

export interface TokenDetails {
    token: Token;
    balance: string;
    /** The app's configuration names it, so nothing about it is the server's word. */
    isListed: boolean;
    /** Another of the wallet's assets with the same symbol. */
    sameSymbolAs: Asset | undefined;
}

/** The bytes that a token's getter returns, or null if it reverts or gives less than a word. */
async function readGetter(
    { ask }: WalletContext,
    contract: string,
    name: string,
    args: unknown[] = [],
): Promise<null | string> {
    const answer = await ask(readChain, {
        method: "eth_call",
        params: [
            { to: contract, data: erc20.encodeFunctionData(name, args) },
            "latest",
        ],
    });
    return "result" in answer &&
        typeof answer.result === "string" &&
        /^0x[0-9a-f]{64,}$/i.test(answer.result)
        ? answer.result
        : null;
}

export async function readNumber(
    context: WalletContext,
    contract: string,
    name: string,
    args: unknown[] = [],
): Promise<bigint | null> {
    const bytes = await readGetter(context, contract, name, args);
    return bytes === null ? null : BigInt(bytes.slice(0, 66));
}

/** Old tokens answer in bytes32. Only ASCII is kept, so that "ЕТН" in Cyrillic cannot pass for ETH. */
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

/** The assets that the wallet follows: those of the configuration, then the user's own. */
export class Tokens {
    /** By id. It is replaced, never changed, when a token comes or goes. */
    assets = new Map<string, Asset>();
    contracts: string[] = [];
    readonly #added: Shelf<Token>;
    readonly #context: WalletContext;
    readonly #listed: Asset[];

    constructor(context: WalletContext, added: Shelf<Token>) {
        this.#context = context;
        this.#added = added;
        this.#listed = listedAssets(context.network);
        this.reload();
    }

    isListed(id: string): boolean {
        return this.#listed.some((asset) => asset.id === id);
    }

    isAdded(id: string): boolean {
        return this.#added.get(id) !== undefined;
    }

    /** An added token that shares a symbol carries the end of its contract wherever it is named. */
    reload(): void {
        const added = this.#added
            .values()
            .map(assetOf)
            .filter(({ id }) => !this.isListed(id));
        const named = added.map((asset) =>
            [...this.#listed, ...added].some((other) =>
                sharesSymbol(asset, other),
            )
                ? { ...asset, symbol: `${asset.symbol}·${asset.id.slice(-4)}` }
                : asset,
        );
        const followed = [...this.#listed, ...named].slice(0, 1 + MAX_TOKENS);
        this.assets = new Map(followed.map((asset) => [asset.id, asset]));
        this.contracts = followed.slice(1).map(({ id }) => id);
    }

    /** What is listed or was confirmed before stands, whatever the server says now. */
    async inspect(
        contract: string,
        holder: string = this.#context.address,
    ): Promise<TokenDetails> {
        const context = this.#context;
        const [balance, decimals, name, symbol] = await Promise.all([
            readNumber(context, contract, "balanceOf", [holder]),
            readNumber(context, contract, "decimals"),
            readGetter(context, contract, "name"),
            readGetter(context, contract, "symbol"),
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
                `There is no ERC-20 token at this address on ${context.network.name}.`,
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
        await this.#added.put(
            token.contract,
            this.#pinned(token.contract) ?? tokenSchema.parse(token),
        );
    }

    remove(contract: string): Promise<void> {
        return this.#added.remove(contract);
    }

    #pinned(contract: string): Token | undefined {
        return [...this.#context.network.tokens, ...this.#added.values()].find(
            (token) => token.contract === contract,
        );
    }
}
