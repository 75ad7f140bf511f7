type WalletProblem =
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

/** Why the wallet refused. Its message is written for the screen. */
export class WalletError extends Error {
    override readonly name = "WalletError";
    readonly problem: WalletProblem;

    constructor(problem: WalletProblem, message: string) {
        super(message);
        this.problem = problem;
    }
}
