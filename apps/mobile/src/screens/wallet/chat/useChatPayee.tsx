import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import { Notice, SwitchRow } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { formatMoment, SHARING_WARNING } from "../wording";
import { useMatchingRequest } from "./useMatchingRequest";

interface Transfer {
    from: string;
    to: string | undefined;
    assetId: string;
    amount: bigint | undefined;
    /** The contact whose chat opened the form, or who was chosen from the list. */
    chosenKey: string | undefined;
    /** The request whose Pay opened the form. */
    requestId: string | undefined;
}

interface ChatPayee {
    /** Set if the transfer is to show in a contact's chat. */
    payee:
        | undefined
        | { contactKey: string; from: string; requestId: string | undefined };
    /** For the form: the offer to settle a request, and what the contact will learn. */
    rows: ReactNode;
}

/** Works out whether a transfer is a payment in a chat, and which request it settles. */
export function useChatPayee({
    amount,
    assetId,
    chosenKey,
    from,
    requestId,
    to,
}: Transfer): ChatPayee {
    const { accounts, payees } = useAppSelector(selectWallet);
    const isChosen =
        chosenKey !== undefined &&
        (requestId !== undefined || payees[chosenKey]?.address === to);
    const contactKey = isChosen
        ? chosenKey
        : Object.keys(payees).find((key) => payees[key]?.address === to);
    const contact = contactKey === undefined ? undefined : payees[contactKey];
    const offered = useMatchingRequest(
        requestId === undefined ? contactKey : undefined,
        assetId,
        amount,
    );
    const [answer, setAnswer] = useState<{ id: string; settles: boolean }>();

    const isKnown = contact?.knowsMine === true && contact.account === from;
    // A pasted address never tells a contact unasked whose account paid.
    const settles =
        offered &&
        (answer?.id === offered.id ? answer.settles : isChosen || isKnown);
    const payee =
        contactKey !== undefined && (isChosen || settles)
            ? { contactKey, from, requestId: settles ? offered.id : requestId }
            : undefined;
    const account =
        accounts.length > 1
            ? accounts.find(({ address }) => address === from)?.name
            : undefined;

    return {
        payee,
        rows: contact && (
            <>
                {offered && (
                    <SwitchRow
                        icon="receipt-outline"
                        onChange={(value) =>
                            setAnswer({ id: offered.id, settles: value })
                        }
                        subtitle={`${bidiIsolate(contact.name)} asked for this amount (${formatMoment(offered.sentAt)}).`}
                        title="Settle their request"
                        value={settles === true}
                    />
                )}
                {payee && !isKnown && (
                    <Notice
                        message={`This payment shows ${bidiIsolate(contact.name)} ${account ? `the address of ${bidiIsolate(account)}` : "your wallet address"}. ${SHARING_WARNING}`}
                        tone={contact.account === from ? "info" : "warning"}
                    />
                )}
            </>
        ),
    };
}
