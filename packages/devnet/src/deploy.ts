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
import { BLOCK_GAS_LIMIT } from "./evm.ts";
import {
    CONTRACTS,
    DEPLOYER,
    DOLLAR,
    FAUCET,
    FIRST_CONTRACTS,
    LATER_CONTRACTS,
    ON_RAMP,
} from "./layout.ts";
import { v3Pool } from "./v3Pool.ts";

const USD_PER_ETH = 2500n;
const POOL_ETH = 1000n;
const QUIRK = { none: 0, legacy: 1, returnsFalse: 2, takesFee: 3 };

const calls = new Interface([
    "function mint(address, uint256)",
    "function approve(address, uint256)",
    "function enableFeeAmount(uint24, int24)",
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
        built.bytecode.replace(/^(0x)?/, "0x"),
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

function creationCodes(): Record<ContractName, string> {
    const onV3 = [CONTRACTS.v3Factory, CONTRACTS.wrappedEth];
    return {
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
        v3Factory: uniswap(
            "v3-core/artifacts/contracts/UniswapV3Factory.sol/UniswapV3Factory",
        ),
        v3Router: uniswap(
            "v3-periphery/artifacts/contracts/SwapRouter.sol/SwapRouter",
            ...onV3,
        ),
        v3Quoter: uniswap(
            "v3-periphery/artifacts/contracts/lens/QuoterV2.sol/QuoterV2",
            ...onV3,
        ),
        v3Liquidity: creation(
            bytecode.TestLiquidity,
            ["address", "address"],
            onV3,
        ),
        secondDollar: token("Second Dollar", "DUO", 18, QUIRK.none),
    };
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

/** Pools of the lowest fee between dollar tokens, and one for ETH that is twice as deep as on v2. */
function v3Pools(): Step[] {
    const billion = (decimals: number): bigint =>
        parseUnits("1000000000", decimals);
    const againstDollar = (contract: string, decimals: number): Step =>
        v3Pool({
            reserves: [
                [CONTRACTS.dollar, billion(DOLLAR.decimals)],
                [contract, billion(decimals)],
            ],
            fee: 100,
            ticks: 50,
        });
    return [
        // Uniswap's governance added this tier after the factory was written.
        {
            to: CONTRACTS.v3Factory,
            data: calls.encodeFunctionData("enableFeeAmount", [100, 1]),
        },
        againstDollar(CONTRACTS.secondDollar, 18),
        againstDollar(CONTRACTS.legacyToken, 6),
        v3Pool({
            reserves: [
                [CONTRACTS.wrappedEth, parseEther(String(2n * POOL_ETH))],
                [
                    CONTRACTS.dollar,
                    parseUnits(
                        String(2n * POOL_ETH * USD_PER_ETH),
                        DOLLAR.decimals,
                    ),
                ],
            ],
            fee: 500,
            ticks: 7000,
        }),
    ];
}

/** The deployer's transactions, by nonce. Add only at the end: a chain from an earlier release has made the first ones. */
export function allSteps(): Step[] {
    const codes = creationCodes();
    const create = (name: ContractName): Step => ({ data: codes[name] });
    return [
        ...FIRST_CONTRACTS.map(create),
        ...pool(CONTRACTS.dollar, DOLLAR.decimals),
        ...pool(CONTRACTS.legacyToken, 6),
        ...pool(CONTRACTS.wholeToken, 0),
        ...pool(CONTRACTS.feeToken, 18),
        mint(
            CONTRACTS.dollar,
            ON_RAMP.address,
            parseUnits("1000000000", DOLLAR.decimals),
        ),
        ...LATER_CONTRACTS.map(create),
        ...v3Pools(),
    ];
}

/** Puts whatever the chain still lacks into one block, so that it is never half set up. */
export async function deploy(
    node: JsonRpcProvider,
    wanted: Step[] = allSteps(),
): Promise<void> {
    const done = await node.getTransactionCount(DEPLOYER.address);
    const steps = wanted.slice(done);
    if (steps.length === 0) return;
    const setBlockGasLimit = (gas: number): Promise<unknown> =>
        node.send("evm_setBlockGasLimit", [toQuantity(gas)]);
    await Promise.all([
        // After the fork, code costs so much gas that the contracts would not fit in an ordinary block.
        setBlockGasLimit(100 * BLOCK_GAS_LIMIT),
        node.send("anvil_impersonateAccount", [DEPLOYER.address]),
        ...[DEPLOYER, FAUCET, ON_RAMP].map(({ address }) =>
            node.send("anvil_setBalance", [
                address,
                toQuantity(parseEther("1000000000")),
            ]),
        ),
    ]);
    const hashes = await Promise.all(
        steps.map((step, index) =>
            node.send("eth_sendTransaction", [
                {
                    ...step,
                    from: DEPLOYER.address,
                    nonce: toQuantity(done + index),
                    gas: toQuantity(BLOCK_GAS_LIMIT),
                },
            ]),
        ),
    );
    await node.send("evm_mine", []);
    await Promise.all([
        setBlockGasLimit(BLOCK_GAS_LIMIT),
        // A v2 pool does extra work once, in its first swap of a later second. An estimate in this second would miss it.
        node.send("evm_increaseTime", [1]),
    ]);
    const receipts = await Promise.all(
        hashes.map((hash) => node.send("eth_getTransactionReceipt", [hash])),
    );
    z.array(
        z.object({
            status: z.literal("0x1", "A devnet contract failed to deploy."),
        }),
    ).parse(receipts);
}
