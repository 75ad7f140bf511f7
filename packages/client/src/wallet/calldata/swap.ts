import { Interface, type Result, solidityPacked } from "ethers";

import { orNull } from "@ecmw/crypto";
import {
    type Call,
    NATIVE_ASSET,
    type Network,
    type SwapRoute,
} from "@ecmw/wire/chain";

export type SwapContracts = NonNullable<Network["swap"]>;

export interface SwapAction {
    type: "swap";
    asset: string;
    amount: string;
    assetOut: string;
    minimumOut: string;
    /** Milliseconds since 1970. */
    deadline: number;
    router: string;
}

/** These variants check the minimum against what really arrives, so a token's transfer fee cannot bypass it. */
const V2_FUNCTIONS = {
    fromEth: "swapExactETHForTokensSupportingFeeOnTransferTokens",
    toEth: "swapExactTokensForETHSupportingFeeOnTransferTokens",
    betweenTokens: "swapExactTokensForTokensSupportingFeeOnTransferTokens",
};

const v2Router = new Interface([
    `function ${V2_FUNCTIONS.fromEth}(uint256 minimumOut, address[] path, address to, uint256 deadline)`,
    `function ${V2_FUNCTIONS.toEth}(uint256 amount, uint256 minimumOut, address[] path, address to, uint256 deadline)`,
    `function ${V2_FUNCTIONS.betweenTokens}(uint256 amount, uint256 minimumOut, address[] path, address to, uint256 deadline)`,
]);

const v3Router = new Interface([
    "function multicall(bytes[] calls)",
    "function exactInput((bytes path, address to, uint256 deadline, uint256 amount, uint256 minimumOut) swap)",
    "function refundETH()",
    "function unwrapWETH9(uint256 minimum, address to)",
]);

/** A v3 path is a token, then a pool's fee in three bytes and the next token, once or twice. */
const V3_PATH = /^0x(\w{40})(\w{6})(?:\w{40}(\w{6}))?(\w{40})$/;

/** The token that stands for an asset in a pool. */
export function poolTokenOf(
    asset: string,
    { wrappedEth }: SwapContracts,
): string {
    return asset === NATIVE_ASSET ? wrappedEth : asset;
}

export function routerOf(
    exchange: SwapRoute["exchange"],
    { router, v3 }: SwapContracts,
): string | undefined {
    return exchange === "v2" ? router : v3?.router;
}

export function isSwapRouter(
    address: null | string,
    { swap }: Network,
): boolean {
    return address === swap?.router || address === swap?.v3?.router;
}

function pathOf(
    { asset, assetOut }: SwapAction,
    fees: number[],
    contracts: SwapContracts,
): string[] {
    return [asset, ...(fees.length > 1 ? [NATIVE_ASSET] : []), assetOut].map(
        (id) => poolTokenOf(id, contracts),
    );
}

function v2Data(swap: SwapAction, path: string[], owner: string): string {
    const rest = [swap.minimumOut, path, owner, swap.deadline / 1000];
    if (swap.asset === NATIVE_ASSET)
        return v2Router.encodeFunctionData(V2_FUNCTIONS.fromEth, rest);
    return v2Router.encodeFunctionData(
        swap.assetOut === NATIVE_ASSET
            ? V2_FUNCTIONS.toEth
            : V2_FUNCTIONS.betweenTokens,
        [swap.amount, ...rest],
    );
}

/** A v3 pool that runs dry takes only a part, and anyone may take what stays in the router. So the call ends by emptying it. */
function v3Data(
    swap: SwapAction,
    path: string[],
    fees: number[],
    owner: string,
): string {
    const getsEth = swap.assetOut === NATIVE_ASSET;
    const parts = path.flatMap((token, index) => [
        token,
        ...fees.slice(index, index + 1),
    ]);
    const packedPath = solidityPacked(
        parts.map((part) => (typeof part === "number" ? "uint24" : "address")),
        parts,
    );
    const calls = [
        v3Router.encodeFunctionData("exactInput", [
            [
                packedPath,
                getsEth ? swap.router : owner,
                swap.deadline / 1000,
                swap.amount,
                swap.minimumOut,
            ],
        ]),
    ];
    if (swap.asset === NATIVE_ASSET)
        calls.push(v3Router.encodeFunctionData("refundETH"));
    if (getsEth || fees.length > 1)
        calls.push(
            v3Router.encodeFunctionData("unwrapWETH9", [
                getsEth ? swap.minimumOut : 0,
                owner,
            ]),
        );
    return v3Router.encodeFunctionData("multicall", [calls]);
}

/** The call that makes this swap for `owner`, through one pool for each fee. Its deadline is a whole second. */
export function swapCall(
    swap: SwapAction,
    fees: number[],
    owner: string,
    contracts: SwapContracts,
): Call {
    const path = pathOf(swap, fees, contracts);
    return {
        to: swap.router,
        value: swap.asset === NATIVE_ASSET ? swap.amount : "0",
        data:
            swap.router === contracts.router
                ? v2Data(swap, path, owner)
                : v3Data(swap, path, fees, owner),
    };
}

function field(args: Result, name: string): string {
    return String(args.getValue(name)).toLowerCase();
}

function limitsOf(args: Result): Pick<SwapAction, "deadline" | "minimumOut"> {
    return {
        minimumOut: field(args, "minimumOut"),
        deadline: Number(field(args, "deadline")) * 1000,
    };
}

function decodeV2(
    { data, value }: Call,
    owner: string,
    router: string,
): null | SwapAction {
    const parsed = v2Router.parseTransaction({ data });
    if (!parsed) return null;
    const { args, fragment, name } = parsed;
    const paysEth = name === V2_FUNCTIONS.fromEth;
    if (
        v2Router.encodeFunctionData(fragment, args) !== data ||
        field(args, "to") !== owner ||
        (!paysEth && value !== "0")
    )
        return null;
    const path = field(args, "path").split(",");
    return {
        type: "swap",
        asset: paysEth ? NATIVE_ASSET : (path[0] ?? ""),
        amount: paysEth ? value : field(args, "amount"),
        assetOut:
            name === V2_FUNCTIONS.toEth ? NATIVE_ASSET : (path.at(-1) ?? ""),
        ...limitsOf(args),
        router,
    };
}

function decodeV3(
    { data, value }: Call,
    owner: string,
    router: string,
    contracts: SwapContracts,
): null | SwapAction {
    const [calls] = v3Router.decodeFunctionData("multicall", data);
    const args = v3Router
        .decodeFunctionData("exactInput", String((calls as Result)[0]))
        .getValue("swap") as Result;
    const [, tokenIn, firstFee, secondFee, tokenOut] =
        V3_PATH.exec(field(args, "path")) ?? [];
    if (!tokenIn || !tokenOut) return null;
    const swap: SwapAction = {
        type: "swap",
        asset: value === "0" ? `0x${tokenIn}` : NATIVE_ASSET,
        amount: field(args, "amount"),
        assetOut: field(args, "to") === router ? NATIVE_ASSET : `0x${tokenOut}`,
        ...limitsOf(args),
        router,
    };
    const fees = [firstFee, secondFee].flatMap((hex) =>
        hex === undefined ? [] : parseInt(hex, 16),
    );
    const again = swapCall(swap, fees, owner, contracts);
    return again.data === data && again.value === value ? swap : null;
}

/** Null unless it pays `owner`, and encoding what was read gives the very same bytes, so nothing can hide in them. */
export function decodeSwap(
    call: Call,
    owner: string,
    { swap }: Network,
): null | SwapAction {
    return orNull(() => {
        if (call.to === swap?.router) return decodeV2(call, owner, call.to);
        return swap?.v3 && call.to === swap.v3.router
            ? decodeV3(call, owner, call.to, swap)
            : null;
    });
}
