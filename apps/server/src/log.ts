/** Writes where a fault happened and its type. Its message could quote a user's data, so that is left out. */
export function logFault(place: string, error: unknown): void {
    const fault: Error & { code?: unknown } =
        error instanceof Error ? error : new Error();
    const frames = (fault.stack ?? "")
        .replace(fault.message, "")
        .split("\n")
        .filter((line) => /^ {4}at /.test(line));
    const code = typeof fault.code === "string" ? ` ${fault.code}` : "";
    console.error([`${place}: ${fault.name}${code}`, ...frames].join("\n"));
}
