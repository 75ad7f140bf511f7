import { Transaction } from "ethers";
import { z } from "zod";

import { dropTransactions, type Send, toHex } from "./send.ts";
import { simulate } from "./simulate.ts";

/** How many blocks `anvil_reorg` can replace. */
const REORG_DEPTH = 16;
const PLAIN_TRANSFER_GAS = 21_000;

/** Lets Hardhat take the calls that anvil takes, so that a test is written once for both. */
export class AnvilDialect {
    readonly #send: Send;
    /** By block number, the chain as it was before the next block. */
    readonly #snapshots = new Map<number, unknown>();
    #interval: NodeJS.Timeout | undefined;
    #last: Promise<unknown> = Promise.resolve();

    constructor(send: Send) {
        this.#send = send;
    }

    /** One at a time, so that nobody sees a simulation's blocks before they are undone. */
    request(method: string, params: unknown[]): Promise<unknown> {
        const result = this.#last.then(() => this.#run(method, params));
        this.#last = result.catch(() => undefined);
        return result;
    }

    async #baseFees(): Promise<{ latest: number; next: number }> {
        const [latest, next] = z
            .object({
                baseFeePerGas: z.tuple([z.coerce.number(), z.coerce.number()]),
            })
            .parse(
                await this.#send("eth_feeHistory", "0x1", "latest", []),
            ).baseFeePerGas;
        return { latest, next };
    }

    async #head(): Promise<number> {
        return Number(await this.#send("eth_blockNumber"));
    }

    async #mine(count: number, seconds = 0): Promise<void> {
        const atOnce = seconds > 0 ? count : Math.max(0, count - REORG_DEPTH);
        if (atOnce > 0)
            await this.#send("hardhat_mine", toHex(atOnce), toHex(seconds));
        for (let mined = atOnce; mined < count; mined++)
            await this.#mineOne([]);
    }

    async #mineOne(params: unknown[]): Promise<void> {
        this.#snapshots.set(
            await this.#head(),
            await this.#send("evm_snapshot"),
        );
        await this.#send("evm_mine", ...params);
        // Anvil evicts what a block could not take.
        await dropTransactions(this.#send, (await this.#baseFees()).latest);
    }

    /** Replaces the newest blocks with empty ones. */
    async #reorg(depth: number): Promise<void> {
        const snapshot = this.#snapshots.get((await this.#head()) - depth);
        if (!snapshot || !(await this.#send("evm_revert", snapshot)))
            throw new Error(
                `Hardhat replaces only the last ${REORG_DEPTH} blocks, and none from automine.`,
            );
        await dropTransactions(this.#send);
        await this.#mine(depth);
    }

    async #run(method: string, params: unknown[]): Promise<unknown> {
        const [first, second] = params;
        switch (method) {
            case "anvil_dropAllTransactions":
                return dropTransactions(this.#send);
            case "anvil_mine":
                return this.#mine(Number(first ?? 1), Number(second ?? 0));
            case "anvil_reorg":
                return this.#reorg(Number(first));
            case "eth_estimateGas": {
                // Hardhat's search ends one above the answer, which matters only where the answer is fixed.
                const gas = Number(await this.#send(method, ...params));
                return toHex(
                    gas === PLAIN_TRANSFER_GAS + 1 ? PLAIN_TRANSFER_GAS : gas,
                );
            }
            case "eth_sendRawTransaction": {
                const { gasPrice, maxFeePerGas } = Transaction.from(
                    String(first),
                );
                if (
                    Number(maxFeePerGas ?? gasPrice) <
                    (await this.#baseFees()).next
                )
                    throw Object.assign(
                        new Error("max fee per gas less than block base fee"),
                        { code: -32003 },
                    );
                return this.#send(method, first);
            }
            case "eth_simulateV1":
                return simulate(this.#send, first);
            case "evm_mine":
                await this.#mineOne(params);
                return "0x0";
            case "evm_setIntervalMining":
                clearInterval(this.#interval);
                if (Number(first) > 0)
                    this.#interval = setInterval(
                        () => void this.request("evm_mine", []),
                        Number(first) * 1000,
                    );
                return null;
            default:
                return this.#send(
                    method.replace(/^anvil_/, "hardhat_"),
                    ...params,
                );
        }
    }
}
