import { DAY, Refusal } from "@ecmw/wire";
import { BLOB_DAYS } from "@ecmw/wire/blobs";

import { Rations } from "../capacity/rations.ts";

export interface BlobOptions {
    /** For all files together. 10 GiB by default. */
    capacityBytes?: number;
}

/** A row costs room whatever it holds, so tiny blobs cannot slip under the ration. */
const SMALLEST_CHARGE = 32 * 1024;

const REASONS = {
    no_room:
        "The server has no room for more files until older ones expire. Messages still go through.",
    over_quota:
        "Your network has sent its share of files for now. Try again in a few hours, or on another network.",
};

/** The room for files. A ration of it comes back over the time that they are kept. */
export class FileRoom {
    readonly rations: Rations;
    storedBytes = 0;

    constructor(key: Uint8Array, options: BlobOptions = {}) {
        this.rations = new Rations({
            key,
            refillMs: BLOB_DAYS * DAY,
            roomBytes: options.capacityBytes ?? 10 * 1024 ** 3,
            takenBytes: () => this.storedBytes,
        });
    }

    charge(ip: string, size: number): void {
        const shortage = this.rations.take(ip, Math.max(size, SMALLEST_CHARGE));
        if (shortage) throw new Refusal(403, shortage, REASONS[shortage]);
    }
}
