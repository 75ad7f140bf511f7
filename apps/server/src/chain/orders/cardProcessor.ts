import { Refusal } from "@ecmw/wire";
import { type Card, TEST_CARDS } from "@ecmw/wire/chain";

export interface CardPayment {
    /** The idempotency key: a second call for one order must return the first result and move no money. */
    orderId: string;
    cardToken: string;
    fiatMinor: number;
    fiatCurrency: string;
}

/** A method rejects if the outcome is unknown, and is then called again. False means definitely declined. */
export interface CardProcessor {
    /** Swaps a card for a token, which is all that the server stores. */
    tokenize: (
        card: Card,
    ) => Promise<{ cardToken: string; takesPayouts: boolean }>;
    charge: (payment: CardPayment) => Promise<boolean>;
    refund: (payment: CardPayment) => Promise<void>;
    payOut: (payment: CardPayment) => Promise<boolean>;
}

const isAccepted = ({ cardToken }: CardPayment): Promise<boolean> =>
    Promise.resolve(cardToken === "accepted");

/** Moves no money. It knows one card that works and one that is declined. */
export const localCardProcessor: CardProcessor = {
    tokenize({ number }) {
        const cardToken = Object.entries(TEST_CARDS).find(
            ([, known]) => known === number,
        )?.[0];
        if (cardToken === undefined) {
            return Promise.reject(
                new Refusal(
                    400,
                    "not_a_test_card",
                    "This network takes test cards only.",
                ),
            );
        }
        return Promise.resolve({
            cardToken,
            takesPayouts: cardToken === "accepted",
        });
    },
    charge: isAccepted,
    refund: () => Promise.resolve(),
    payOut: isAccepted,
};
