export type WalletProblem =
    | "address"
    | "amount"
    | "card"
    | "changed"
    | "insufficient-funds"
    | "link"
    | "token"
    | "unacknowledged"
    | "unavailable"
    | "would-fail";

/** A reason, in words for the screen, why nothing was signed. */
export class WalletError extends Error {
    override readonly name = "WalletError";
    readonly problem: WalletProblem;

    constructor(problem: WalletProblem, message: string) {
        super(message);
        this.problem = problem;
    }
}
