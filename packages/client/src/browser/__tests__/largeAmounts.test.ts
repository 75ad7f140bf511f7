import { encodeFunctionData, erc20Abi, toHex } from "viem";
import { expect, test } from "vitest";

import { describeCall } from "../decode/call.ts";
import { decodeTypedData } from "../decode/typedData.ts";
import {
    CONTEXT,
    DOLLAR,
    permit,
    STRANGER,
    typedData,
    WALLET,
} from "./samples.ts";

const signed = (data) => decodeTypedData(JSON.stringify(data), CONTEXT).summary;
const called = (functionName, amount) =>
    describeCall(
        {
            to: DOLLAR.toLowerCase(),
            value: "0",
            data: encodeFunctionData({
                abi: erc20Abi,
                functionName,
                args: [STRANGER, amount],
            }),
        },
        CONTEXT,
    );
const authorization = (value) =>
    typedData(
        "TransferWithAuthorization",
        {
            TransferWithAuthorization:
                "address from,address to,uint256 value,uint256 validAfter,uint256 validBefore,bytes32 nonce",
        },
        {
            from: WALLET,
            to: STRANGER,
            value: String(value),
            validAfter: 0,
            validBefore: 1,
            nonce: toHex(1, { size: 32 }),
        },
    );

test.each([
    ["approve", (units) => called("approve", units)],
    ["transfer", (units) => called("transfer", units)],
    ["a permit", (units) => signed(permit(units))],
    ["a signed transfer", (units) => signed(authorization(units))],
])("%s of an absurd amount is warned of", (_, summarize) => {
    const warningsAt = (zeros) =>
        summarize(10n ** (zeros + 6n)).warnings.filter(({ message }) =>
            message.includes("all your TUSD"),
        );
    expect(warningsAt(30n)).toMatchObject([{ alarming: true }]);
    expect(warningsAt(12n)).toMatchObject([{ alarming: false }]);
    expect(warningsAt(6n)).toEqual([]);
});
