import type { JsonRpcProvider } from "ethers";

import {
    AbiCoder,
    concat,
    Interface,
    MaxUint256,
    parseEther,
    parseUnits,
    toQuantity,
} from "ethers";
import { createRequire } from "node:module";
import { z } from "zod";

import type { ContractName } from "./layout.ts";

import bytecode from "../contracts/bytecode.json" with { type: "json" };
import {
    CONTRACT_NAMES,
    CONTRACTS,
    DEPLOYER,
    DOLLAR,
    FAUCET,
    ON_RAMP,
} from "./layout.ts";

const USD_PER_ETH = 2500n;
const POOL_ETH = 1000n;
const QUIRK = { none: 0, legacy: 1, returnsFalse: 2, takesFee: 3 };

const calls = new Interface([
    "function mint(address, uint256)",
    "function approve(address, uint256)",
    "function addLiquidityETH(address, uint256, uint256, uint256, address, uint256)",
]);

interface Step {
    to?: string;
    data: string;
    value?: string;
}

function creation(code: string, types: string[], values: unknown[]): string {
    return concat([code, AbiCoder.defaultAbiCoder().encode(types, values)]);
}

function uniswap(artifact: string, ...addresses: string[]): string {
    const built = z
        .object({ bytecode: z.string() })
        .parse(createRequire(import.meta.url)(`@uniswap/${artifact}.json`));
    return creation(
        `0x${built.bytecode}`,
        addresses.map(() => "address"),
        addresses,
    );
}

function token(
    name: string,
    symbol: string,
    decimals: number,
    quirk: number,
): string {
    return creation(
        bytecode.TestToken,
        ["string", "string", "uint8", "uint8"],
        [name, symbol, decimals, quirk],
    );
}

function feed(dollars: string): string {
    return creation(bytecode.TestFeed, ["int256"], [parseUnits(dollars, 8)]);
}

function creations(): Step[] {
    const code: Record<ContractName, string> = {
        wrappedEth: uniswap("v2-periphery/build/WETH9"),
        factory: uniswap("v2-core/build/UniswapV2Factory", DEPLOYER.address),
        router: uniswap(
            "v2-periphery/build/UniswapV2Router02",
            CONTRACTS.factory,
            CONTRACTS.wrappedEth,
        ),
        dollar: token(DOLLAR.name, DOLLAR.symbol, DOLLAR.decimals, QUIRK.none),
        legacyToken: token("Legacy Dollar", "OLD", 6, QUIRK.legacy),
        wholeToken: token("Ticket", "TIX", 0, QUIRK.none),
        falseToken: token("Quiet Token", "QUIET", 18, QUIRK.returnsFalse),
        feeToken: token("Toll Token", "TOLL", 18, QUIRK.takesFee),
        ethFeed: feed(String(USD_PER_ETH)),
        dollarFeed: feed("1"),
        eurFeed: feed("1.25"),
        gbpFeed: feed("1.35"),
        jpyFeed: feed("0.0064"),
        chfFeed: feed("1.28"),
        cadFeed: feed("0.72"),
        audFeed: feed("0.66"),
        safe: bytecode.TestSafe,
    };
    return CONTRACT_NAMES.map((name) => ({ data: code[name] }));
}

function mint(contract: string, holder: string, amount: bigint): Step {
    return {
        to: contract,
        data: calls.encodeFunctionData("mint", [holder, amount]),
    };
}

/** A pool in which one whole token costs one dollar. */
function pool(contract: string, decimals: number): Step[] {
    const amount = POOL_ETH * USD_PER_ETH * 10n ** BigInt(decimals);
    return [
        mint(contract, DEPLOYER.address, amount),
        {
            to: contract,
            data: calls.encodeFunctionData("approve", [
                CONTRACTS.router,
                amount,
            ]),
        },
        {
            to: CONTRACTS.router,
            data: calls.encodeFunctionData("addLiquidityETH", [
                contract,
                amount,
                0,
                0,
                DEPLOYER.address,
                MaxUint256,
            ]),
            value: toQuantity(parseEther(String(POOL_ETH))),
        },
    ];
}

/** Puts every contract into one block, so that a chain is either set up or empty. */
export async function deploy(node: JsonRpcProvider): Promise<void> {
    const steps = [
        ...creations(),
        ...pool(CONTRACTS.dollar, DOLLAR.decimals),
        ...pool(CONTRACTS.legacyToken, 6),
        ...pool(CONTRACTS.wholeToken, 0),
        ...pool(CONTRACTS.feeToken, 18),
        mint(
            CONTRACTS.dollar,
            ON_RAMP.address,
            parseUnits("1000000000", DOLLAR.decimals),
        ),
    ];
    await Promise.all([
        node.send("anvil_impersonateAccount", [DEPLOYER.address]),
        ...[DEPLOYER, FAUCET, ON_RAMP].map(({ address }) =>
            node.send("anvil_setBalance", [
                address,
                toQuantity(parseEther("1000000000")),
            ]),
        ),
    ]);
    const hashes = await Promise.all(
        steps.map((step, nonce) =>
            node.send("eth_sendTransaction", [
                {
                    ...step,
                    from: DEPLOYER.address,
                    nonce: toQuantity(nonce),
                    gas: toQuantity(60_000_000),
                },
            ]),
        ),
    );
    await node.send("evm_mine", []);
    const receipts = await Promise.all(
        hashes.map((hash) => node.send("eth_getTransactionReceipt", [hash])),
    );
    z.array(
        z.object({
            status: z.literal("0x1", "A devnet contract failed to deploy."),
        }),
    ).parse(receipts);
}
