import { equalBytes } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";

import type { ExportPage, HistoryExporter } from "../historyExport.ts";
import type { ExportCursor } from "../historyRecords.ts";
import type { CopyChannel, CopyMessage } from "./channel.ts";

import { exportCursorSchema } from "../historyRecords.ts";

/** With padding, this stays under the limit of a message, as a file's part does alone. */
const PAGE_BYTES = 384 * 1024;

/** One device's half of a copy. */
export interface CopySide {
    /** Looks at the channel once, and does what is due. Resolves to whether the other device had written. */
    step: (cursor: ExportCursor | null) => Promise<boolean>;
    /** The other device has gone quiet, or a step failed. */
    reset: () => void;
}

function isSameCursor(a: ExportCursor | null, b: ExportCursor | null): boolean {
    const bytesOf = (cursor: ExportCursor | null): Uint8Array =>
        encode(exportCursorSchema.nullable().parse(cursor));
    return equalBytes(bytesOf(a), bytesOf(b));
}

interface SenderDeps {
    channel: CopyChannel;
    deviceId: string;
    exporter: HistoryExporter;
    /** Runs before the first page. */
    prepare: () => Promise<void>;
    saveProgress: (cursor: ExportCursor | null, total: number) => Promise<void>;
}

/** The old device, which answers each request with the page that follows it. */
export function copySender({
    channel,
    deviceId,
    exporter,
    prepare,
    saveProgress,
}: SenderDeps): CopySide {
    let counted: number | undefined;
    // Kept between pages, or each part of a file would read its conversation again.
    let reading:
        | undefined
        | { at: ExportCursor; pages: AsyncGenerator<ExportPage, void> };
    return {
        async step() {
            const request = await channel.read("request");
            if (typeof request === "string") return false;
            const { from } = request;
            if (counted === undefined) await prepare();
            const total = (counted ??= await exporter.count());
            await saveProgress(from, total);
            const pages =
                reading && isSameCursor(reading.at, from)
                    ? reading.pages
                    : exporter.pages(PAGE_BYTES, from);
            const { value: page } = await pages.next();
            if (!page)
                throw new Error("The export ended before its last page.");
            reading = page.next ? { at: page.next, pages } : undefined;
            await channel.write("page", { ...page, deviceId, from, total });
            return true;
        },
        reset: () => void (reading = undefined),
    };
}

/** The new device, which asks for whatever follows its cursor. `save` moves the cursor. */
export function copyReceiver(
    channel: CopyChannel,
    save: (page: CopyMessage<"page">) => Promise<void>,
): CopySide {
    let hasAsked = false;
    return {
        async step(from) {
            const found = hasAsked ? await channel.read("page") : "empty";
            if (found === "other") return false;
            if (found !== "empty" && isSameCursor(found.from, from)) {
                await save(found);
                hasAsked = false;
                return true;
            }
            await channel.write("request", { from });
            hasAsked = true;
            return false;
        },
        reset: () => void (hasAsked = false),
    };
}
