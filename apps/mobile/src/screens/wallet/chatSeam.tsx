import {
    addressRequestKind,
    paymentKind,
    paymentRequestKind,
} from "@ecmw/store/wallet";

import type { MessageBodies } from "../chats/seams";

import { AddressRequestBody } from "./chat/AddressRequestBody";
import { PaymentBody } from "./chat/PaymentBody";
import { PaymentRequestBody } from "./chat/PaymentRequestBody";

export { SendAssetButton } from "./chat/SendAssetButton";

export const walletMessageBodies: MessageBodies = {
    [addressRequestKind.name]: AddressRequestBody,
    [paymentKind.name]: PaymentBody,
    [paymentRequestKind.name]: PaymentRequestBody,
};
