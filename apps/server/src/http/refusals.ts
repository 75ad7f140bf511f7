import { Refusal } from "@ecmw/wire";

import { logFault } from "../log.ts";

export const malformed = (status = 400): Refusal =>
    new Refusal(status, "malformed", "The request is malformed.");
export const noRoute = (): Refusal =>
    new Refusal(404, "no_route", "The server has no such route.");
export const tooLarge = (): Refusal =>
    new Refusal(413, "too_large", "The request is too large.");

/** An error that is no refusal is logged, and the caller learns nothing of it. */
export function refusalFor(error: unknown, place: string): Refusal {
    if (error instanceof Refusal) return error;
    const { statusCode = 500 } = error as { statusCode?: number };
    if (statusCode === 413) return tooLarge();
    if (statusCode < 500) return malformed(statusCode);
    logFault(place, error);
    return new Refusal(
        500,
        "server_fault",
        "The server could not do that. Try again.",
    );
}
