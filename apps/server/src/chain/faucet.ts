import { keccak256, WeiPerEther } from "ethers";

import type { Mutex } from "@ecmw/wire";

import { Refusal } from "@ecmw/wire";
import { NATIVE_ASSET } from "@ecmw/wire/chain";

import type { ChainGateway } from "./gateway.ts";
import type { HotWallet } from "./hotWallet.ts";

/** Sends 1 ETH and returns the transaction's hash. Requests run one at a time, so each gets its own nonce. */
export function createFaucet(
    wallet: HotWallet,
    gateway: ChainGateway,
    mutex: Mutex,
): (address: string) => Promise<string> {
    return (address) =>
        mutex(async () => {
            const signed = await wallet.signTransfer(
                NATIVE_ASSET,
                address,
                WeiPerEther,
            );
            if (signed === null || (await gateway.broadcast(signed))) {
                throw new Refusal(
                    409,
                    "faucet_empty",
                    "The test network could not give out funds.",
                );
            }
            return keccak256(signed);
        });
}
