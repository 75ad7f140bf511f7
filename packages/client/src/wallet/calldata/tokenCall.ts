import { dataLength, Interface } from "ethers";

import { orNull } from "@ecmw/crypto";

/** The calls that move tokens or let someone else move them: ERC-20, ERC-721, ERC-1155 and Permit2. */
const TOKEN_CALLS = new Interface([
    "function transfer(address to, uint256 amount)",
    "function transferFrom(address from, address to, uint256 amount)",
    "function approve(address spender, uint256 amount)",
    "function approve(address token, address spender, uint160 amount, uint48 expiration)",
    "function increaseAllowance(address spender, uint256 amount)",
    "function increaseApproval(address spender, uint256 amount)",
    "function setApprovalForAll(address spender, bool approved)",
    "function safeTransferFrom(address from, address to, uint256 id)",
    "function safeTransferFrom(address from, address to, uint256 id, bytes data)",
    "function safeTransferFrom(address from, address to, uint256 id, uint256 amount, bytes data)",
]);

type TokenCallArguments = Record<"from" | "spender" | "to" | "token", string> &
    Record<"amount" | "expiration" | "id", bigint> & { approved: boolean };

interface TokenCall {
    name: string;
    /** Null if they are malformed. */
    args: null | Partial<TokenCallArguments>;
}

/** Undefined if the data is not one of the known token calls. */
export function decodeTokenCall(data: string): TokenCall | undefined {
    if (dataLength(data) < 4) return undefined;
    const fragment = TOKEN_CALLS.getFunction(data.slice(0, 10));
    if (!fragment) return undefined;
    return {
        name: fragment.name,
        args: orNull(() =>
            TOKEN_CALLS.decodeFunctionData(fragment, data).toObject(),
        ),
    };
}
