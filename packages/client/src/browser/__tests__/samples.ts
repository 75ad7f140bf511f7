import { getAddress } from "viem";

import { DEVNET_NETWORK } from "@ecmw/devnet";

export const PHRASE = `${"abandon ".repeat(11)}about`;
export const WALLET = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";
export const STRANGER = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
export const DOLLAR = getAddress(DEVNET_NETWORK.tokens[0].contract);
export const MAX = 2n ** 256n - 1n;

export const CONTEXT = {
    address: WALLET.toLowerCase(),
    chainId: 31337,
    network: DEVNET_NETWORK,
    origin: "https://a.test",
    findToken: (contract) =>
        DEVNET_NETWORK.tokens.find((token) => token.contract === contract),
    worthOf: () => undefined,
};

/** "address owner,uint256 value" as EIP-712 fields. */
export function fields(list) {
    return list.split(",").map((field) => {
        const [type, name] = field.split(" ");
        return { name, type };
    });
}

export function typedData(primaryType, types, message, domain = {}) {
    return {
        types: Object.fromEntries(
            Object.entries(types).map(([name, list]) => [name, fields(list)]),
        ),
        primaryType,
        domain: {
            name: "Test Dollar",
            version: "1",
            chainId: 31337,
            verifyingContract: DOLLAR,
            ...domain,
        },
        message,
    };
}

export function permit(value, domain) {
    return typedData(
        "Permit",
        {
            Permit: "address owner,address spender,uint256 value,uint256 nonce,uint256 deadline",
        },
        {
            owner: WALLET,
            spender: STRANGER,
            value: String(value),
            nonce: 0,
            deadline: 1_900_000_000,
        },
        domain,
    );
}

export function signIn(domain, address = WALLET) {
    return `${domain} wants you to sign in with your Ethereum account:\n${address}\n\nURI: https://a.test\nVersion: 1\nChain ID: 31337\nNonce: 32891756\nIssued At: 2027-01-01T00:00:00Z`;
}

export const rowsOf = ({ rows }) =>
    Object.fromEntries(rows.map(({ label, value }) => [label, value]));
export const alarmsOf = ({ warnings }) =>
    warnings.filter(({ alarming }) => alarming).map(({ message }) => message);

export const PERMIT2 = "0x000000000022D473030F116dDEE9F6B43aC78BA3";
