import { z } from "zod";

export const refusalSchema = z.object({
    code: z.string().max(64),
    message: z.string().max(500),
});

/** The code for a write that the server has no room for. It comes with status 507, and nothing of it was stored. */
export const SERVER_FULL = "server_full";

/** The server's "no": an HTTP status, a code for programs and a reason for people. */
export class Refusal extends Error {
    readonly code: string;
    override readonly name = "Refusal";
    readonly status: number;

    constructor(status: number, code: string, message: string) {
        super(message);
        this.code = code;
        this.status = status;
    }
}

export function isRefusal(error: unknown, code: string): error is Refusal {
    return error instanceof Refusal && error.code === code;
}
