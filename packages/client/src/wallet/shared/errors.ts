type WalletProblem =
    | "address"
    | "amount"
    | "card"
    | "changed"
    | "insufficient-funds"
    | "link"
    | "refused"
    | "token"
    | "unacknowledged"
    | "unavailable"
    | "would-fail";

/** Why the wallet refused. Its message is written for the screen. */
export class WalletError extends Error {
    override readonly name = "WalletError";
    readonly problem: WalletProblem;

    constructor(problem: WalletProblem, message: string) {
        super(message);
        this.problem = problem;
    }

    /** Signing the same review again cannot help. */
    get needsNewReview(): boolean {
        return ["changed", "refused", "would-fail"].includes(this.problem);
    }
}
