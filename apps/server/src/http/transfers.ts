import { Refusal } from "@ecmw/wire";

const MIB = 1024 * 1024;
export const TRANSFER_BYTES_PER_ADDRESS = 32 * MIB;
const TRANSFER_BYTES_PER_PROCESS = 256 * MIB;
/** Up to this size a transfer passes a full process, so that other people's files hold up no message. */
export const SMALL_TRANSFER_BYTES = 64 * 1024;

/** The share of an address's room beyond which the largest reply no longer fits. */
const NEARLY_FULL = 7 / 8;

const tooManyTransfers = (): Refusal =>
    new Refusal(
        429,
        "too_fast",
        "Your network has too many transfers under way. Try again in a moment.",
    );

/** Bounds the memory that bodies and replies take while a slow peer sends or reads them. */
export class Transfers {
    readonly #byAddress = new Map<string, number>();

    readonly #perAddress: number;
    #total = 0;

    constructor(rateScale: number) {
        this.#perAddress = TRANSFER_BYTES_PER_ADDRESS * rateScale;
    }

    /** Refuses a read whose reply, if large, would be read from the database only to be refused. */
    requireRoom(address: string): void {
        if (
            (this.#byAddress.get(address) ?? 0) >
            this.#perAddress * NEARLY_FULL
        )
            throw tooManyTransfers();
    }

    /** Counts the bytes until the result is called, which must be once. */
    hold(address: string, bytes: number): () => void {
        if ((this.#byAddress.get(address) ?? 0) + bytes > this.#perAddress)
            throw tooManyTransfers();
        if (
            bytes > SMALL_TRANSFER_BYTES &&
            this.#total + bytes > TRANSFER_BYTES_PER_PROCESS
        )
            throw new Refusal(
                503,
                "busy",
                "The server has too many transfers under way. Try again in a moment.",
            );

        this.#count(address, bytes);
        return () => this.#count(address, -bytes);
    }

    #count(address: string, bytes: number): void {
        const held = (this.#byAddress.get(address) ?? 0) + bytes;
        if (held > 0) this.#byAddress.set(address, held);
        else this.#byAddress.delete(address);
        this.#total += bytes;
    }
}
