import { encode } from "./codec.ts";
import { type Frame, SOCKET_BATCH_BYTES } from "./socket.ts";

const ARRAY_16 = 0xdc;

/** Joins the frames written in one tick into as few socket messages as fit. */
export class FrameWriter {
    #bytes = 0;
    #frames: Uint8Array[] = [];
    readonly #write: (message: Uint8Array<ArrayBuffer>) => void;

    constructor(write: (message: Uint8Array<ArrayBuffer>) => void) {
        this.#write = write;
    }

    flush(): void {
        const count = this.#frames.length;
        if (count === 0) return;
        const message = new Uint8Array(3 + this.#bytes);
        message.set([ARRAY_16, count >> 8, count & 0xff]);
        let offset = 3;
        for (const frame of this.#frames) {
            message.set(frame, offset);
            offset += frame.length;
        }
        this.#frames = [];
        this.#bytes = 0;
        this.#write(message);
    }

    /** Takes encoded bytes too, so that one frame for many sockets is encoded once. */
    push(frame: Frame | Uint8Array): void {
        const bytes = frame instanceof Uint8Array ? frame : encode(frame);
        if (this.#frames.length === 0)
            void Promise.resolve().then(() => this.flush());
        this.#frames.push(bytes);
        this.#bytes += bytes.length;
        if (this.#bytes >= SOCKET_BATCH_BYTES || this.#frames.length >= 1024)
            this.flush();
    }
}
