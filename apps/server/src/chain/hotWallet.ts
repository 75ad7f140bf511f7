import { type Transaction, Wallet } from "ethers";

import {
    gasLimitFor,
    gasTermsFor,
    outbid,
    transferCall,
} from "@ecmw/wire/chain";

import type { ChainGateway } from "./gateway.ts";

/** Runs tasks one at a time, across all of the server's processes. Signing holds it, so that no nonce is used twice. */

/** A key that the server itself holds: the faucet's or the on-ramp's. */
export class HotWallet {
    readonly address: string;
    readonly #chainId: number;
    readonly #gateway: ChainGateway;
    readonly #signer: Wallet;

    constructor(key: string, chainId: number, gateway: ChainGateway) {
        this.#signer = new Wallet(key);
        this.address = this.#signer.address.toLowerCase();
        this.#chainId = chainId;
        this.#gateway = gateway;
    }

    /** Null if the transfer would fail. `takenNonces` are already signed, though the node may not know them. */
    async signTransfer(
        asset: string,
        to: string,
        amount: bigint,
        takenNonces: number[] = [],
    ): Promise<null | string> {
        const call = transferCall(asset, to, amount);
        const [fee, { nextNonce, outcome }] = await Promise.all([
            this.#gateway.fee(),
            this.#gateway.simulate({
                ...call,
                from: this.address,
                recipient: to,
            }),
        ]);
        if (!outcome.succeeds) return null;
        let nonce = nextNonce;
        while (takenNonces.includes(nonce)) nonce += 1;
        return this.#signer.signTransaction({
            ...call,
            ...gasTermsFor(gasLimitFor(call, outcome, fee), fee),
            chainId: this.#chainId,
            nonce,
            type: 2,
        });
    }

    /** An empty transaction that uses up the nonce of `stuck`. */
    async signCancellation(stuck: Transaction): Promise<string> {
        const terms = outbid(
            gasTermsFor(stuck.gasLimit, await this.#gateway.fee()),
            stuck,
        );
        return this.#signer.signTransaction({
            ...terms,
            to: this.address,
            chainId: this.#chainId,
            nonce: stuck.nonce,
            type: 2,
        });
    }
}
