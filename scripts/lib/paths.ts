import path from "node:path";

export const ROOT = path.join(import.meta.dirname, "..", "..");
export const MOBILE = path.join(ROOT, "apps", "mobile");

/** Resolves a path that someone typed: npm moves to the root first, and records where they were. */
export function fromCaller(typed: string): string {
    return path.resolve(process.env["INIT_CWD"] ?? ".", typed);
}
