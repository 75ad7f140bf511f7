import { dataLength, Interface } from "ethers";

import { orNull } from "@ecmw/crypto";

/** The calls that move tokens or let someone else move them: ERC-20, ERC-677, ERC-721, ERC-1155, ERC-1363 and Permit2. */
export const TOKEN_CALLS = new Interface([
    "function transfer(address to, uint256 amount)",
    "function transferAndCall(address to, uint256 amount)",
    "function transferAndCall(address to, uint256 amount, bytes data)",
    "function transferFrom(address from, address to, uint256 amount)",
    "function approve(address spender, uint256 amount)",
    "function approve(address token, address spender, uint160 amount, uint48 expiration)",
    "function approveAndCall(address spender, uint256 amount)",
    "function approveAndCall(address spender, uint256 amount, bytes data)",
    "function increaseAllowance(address spender, uint256 amount)",
    "function increaseApproval(address spender, uint256 amount)",
    "function setApprovalForAll(address spender, bool approved)",
    "function safeTransferFrom(address from, address to, uint256 id)",
    "function safeTransferFrom(address from, address to, uint256 id, bytes data)",
    "function safeTransferFrom(address from, address to, uint256 id, uint256 amount, bytes data)",
]);

export type TokenAction =
    /** ERC-721's `approve` has the same bytes, with the NFT's number as the amount. */
    | {
          type: "approve";
          asset: string;
          spender: string;
          amount: string;
          /** The amount is added to the allowance, and does not replace it. */
          isIncrease?: true;
          /** The allowance is kept by this contract, not by the token, until this second. */
          permit2?: { contract: string; expiration: number };
      }
    /** Every NFT of one collection. */
    | {
          type: "approve-all";
          collection: string;
          spender: string;
          isApproved: boolean;
      }
    /** A payment from this wallet. */
    | {
          type: "transfer";
          asset: string;
          to: string;
          amount: string;
          /** It is a `transferFrom`, which ERC-721 has too, with the NFT's number as the amount. */
          mayBeNft?: true;
          /** Text that goes along with ETH. */
          memo?: string;
      }
    /** Moves an NFT, or tokens that somebody else holds. */
    | {
          type: "transfer-from";
          asset: string;
          from: string;
          to: string;
          amount: null | string;
          id: null | string;
      };

type Arguments = Partial<Record<string, string>>;

/** Contracts ignore bytes after the arguments. The arguments themselves must be encoded the one proper way. */
function argumentsOf(selector: string, data: string): Arguments | null {
    return orNull(() => {
        const args = TOKEN_CALLS.decodeFunctionData(selector, data);
        if (!data.startsWith(TOKEN_CALLS.encodeFunctionData(selector, args)))
            return null;
        return Object.fromEntries(
            Object.entries(args.toObject()).map(([name, value]) => [
                name,
                String(value).toLowerCase(),
            ]),
        );
    });
}

function approvalOf(
    contract: string,
    name: string,
    spender: string,
    { amount, approved, expiration, token }: Arguments,
): TokenAction {
    if (amount === undefined)
        return {
            type: "approve-all",
            collection: contract,
            spender,
            isApproved: approved === "true",
        };
    return {
        type: "approve",
        asset: token ?? contract,
        spender,
        amount,
        ...(name.startsWith("increase") && { isIncrease: true }),
        ...(token !== undefined && {
            permit2: { contract, expiration: Number(expiration) },
        }),
    };
}

function transferOf(
    asset: string,
    owner: string,
    { amount, from, id, to = "" }: Arguments,
): TokenAction {
    if (id === undefined && amount !== undefined && (from ?? owner) === owner)
        return {
            type: "transfer",
            asset,
            to,
            amount,
            ...(from !== undefined && { mayBeNft: true }),
        };
    return {
        type: "transfer-from",
        asset,
        from: from ?? owner,
        to,
        amount: amount ?? null,
        id: id ?? null,
    };
}

/** Null if the data is not a token call. Gives the function's name alone if its arguments are malformed. */
export function decodeTokenCall(
    contract: string,
    data: string,
    owner: string,
): null | TokenAction | { malformed: string } {
    const fragment =
        dataLength(data) >= 4 && TOKEN_CALLS.getFunction(data.slice(0, 10));
    if (!fragment) return null;
    const args = argumentsOf(fragment.selector, data);
    if (!args) return { malformed: fragment.name };
    return args["spender"] === undefined
        ? transferOf(contract, owner, args)
        : approvalOf(contract, fragment.name, args["spender"], args);
}
