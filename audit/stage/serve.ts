// The audited server's own process. Its argument is its options, and how far its date is ahead.
import { type ServerOptions, startServer } from "@ecmw/server";
import { systemClock } from "@ecmw/wire";

const { aheadMs, ...options } = JSON.parse(
    process.argv[2] ?? "",
) as ServerOptions & { aheadMs: number };

await startServer({
    ...options,
    clock: { ...systemClock, now: () => Date.now() + aheadMs },
});
process.on("disconnect", () => process.exit());
process.send?.("listening");
