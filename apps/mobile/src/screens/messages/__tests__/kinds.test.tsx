import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Pressable, Text } from "react-native";

import { reactionKind, tallyReactions } from "@ecmw/store/chats";
import {
    addressRequestKind,
    ETH,
    paymentKind,
    paymentRequestKind,
} from "@ecmw/store/wallet";

import {
    FRIEND_KEY,
    press,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";
import { KINDS } from "../kinds";

let mockStore;
jest.mock("@ecmw/store", () => {
    const actual = jest.requireActual("@ecmw/store");
    return {
        ...actual,
        async launch(options) {
            const app = await actual.launch(options);
            mockStore = app.store;
            return app;
        },
    };
});

// Each of these is all that the app needs for a new kind, beside its line in the table.
const pollView = {
    name: "test-poll",
    message: {
        Body: ({ message }) => (
            <Text>{JSON.parse(message.data).options.join(" or ")}</Text>
        ),
        menuActions: ({ actions, message }) => [
            {
                icon: "list",
                label: "Results",
                onPress: () => actions.showViewer(message),
            },
        ],
        preview: (body) => `Poll: ${body}`,
        searchText: (body) => `Asked: ${body}`,
        Viewer: () => <Text>No votes yet</Text>,
    },
    attach: [
        {
            icon: "list",
            label: "Survey",
            Form: ({ onClose, send }) => (
                <Pressable
                    onPress={() =>
                        send({
                            kind: "test-poll",
                            body: "Where?",
                            data: JSON.stringify({ options: ["Hut", "Tent"] }),
                        }).then(onClose)
                    }
                    role="button"
                >
                    <Text>Send poll</Text>
                </Pressable>
            ),
        },
    ],
};
/** It stores itself as a reaction, so that the client needs no new kind for this test. */
const pinView = {
    name: "test-pin",
    annotation: {
        Footer: ({ message }) =>
            tallyReactions(message).some(({ emoji }) => emoji === "📌") && (
                <Text>Pinned</Text>
            ),
        menuActions: ({ actions, mayRespond, message }) => [
            mayRespond && {
                icon: "pin",
                label: "Flag",
                onPress: () =>
                    actions.annotate(message, reactionKind, { emoji: "📌" }),
            },
        ],
    },
};
KINDS.push(pollView, pinView);

const SUM = { chainId: 31337, asset: ETH.id, amount: "250000000000000000" };
const ADDRESS = `0x${"1".repeat(40)}`;
const WALLET_MESSAGES = [
    { ...addressRequestKind.write({}), body: "Your address?" },
    { ...paymentRequestKind.write({ ...SUM, afterBlock: 0 }), body: "Pay me" },
    {
        ...paymentKind.write({
            ...SUM,
            from: ADDRESS,
            to: ADDRESS,
            nonce: 0,
            hash: `0x${"2".repeat(64)}`,
            requestId: null,
            proof: "3".repeat(130),
        }),
        body: "I paid you",
    },
];

let account, conversationId;

async function openChat() {
    await press("New chat");
    await type("Chat key", FRIEND_KEY);
    await press("Start chat");
    return FRIEND_KEY;
}

/** A community has no channel until a server has made it, so the channel and its driver are stand-ins. */
async function openChannel() {
    const { chats, communities } = account;
    const channelId = `${"a".repeat(64)}.${"b".repeat(32)}`;
    const channel = {
        conversationId: channelId,
        id: "general",
        name: "general",
        mentionCount: 0,
        pinned: [],
        unreadCount: 0,
    };
    const detail = communities.detail.bind(communities);
    jest.spyOn(communities, "detail").mockImplementation((id) => ({
        ...detail(id),
        channels: [channel],
    }));
    jest.spyOn(chats, "driverOf").mockReturnValue({
        cancel: () => undefined,
        isKnown: () => true,
        nameOf: () => "Bo",
        send: () => undefined,
        titleOf: () => "#general",
    });
    await press("Communities", "tab");
    await press("Create");
    await type("Name", "Hikers");
    await press("Create");
    await fireEvent.press(await screen.findByTestId("channel-row"));
    return channelId;
}

async function start(open) {
    await startApp();
    await restoreIdentity();
    account = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    conversationId = await open();
    await screen.findByLabelText("Message");
}

function receive(fields) {
    const content = {
        id: randomUUID(),
        clock: 1,
        sentAt: Date.now(),
        data: null,
        ...fields,
    };
    return act(() =>
        account.db.transact((tx) =>
            account.chats.receive(tx, {
                content,
                conversationId,
                senderKey: FRIEND_KEY,
            }),
        ),
    );
}

async function openMenu() {
    await fireEvent(await screen.findByTestId("bubble"), "longPress");
}

const ENTRIES = [
    "Reply",
    "Copy",
    "Edit",
    "Results",
    "Flag",
    "Delete for me",
    "Delete for everyone",
];
const menuEntries = () =>
    ENTRIES.filter((name) => screen.queryByRole("button", { name }));

describe.each([
    ["a direct chat", openChat, "chat-row"],
    ["a channel", openChannel, "channel-row"],
])("in %s", (_, open, rowId) => {
    beforeEach(() => start(open));

    test("a new kind gets its Attach entry, bubble, menu, quote, search text and preview from the table", async () => {
        await press("Attach");
        for (const name of ["Photo", "File"])
            expect(screen.getByRole("button", { name })).toBeOnTheScreen();
        await press("Survey");
        await press("Send poll");
        expect(await screen.findByTestId("bubble")).toHaveTextContent(
            /^Hut or TentWhere\?/,
        );
        expect(
            await screen.findByTestId(rowId, { includeHiddenElements: true }),
        ).toHaveTextContent(/Poll: Where\?/);

        await openMenu();
        expect(menuEntries()).toEqual([
            "Reply",
            "Results",
            "Flag",
            "Delete for me",
            "Delete for everyone",
        ]);
        await press("Results");
        expect(screen.getByText("No votes yet")).toBeOnTheScreen();

        await openMenu();
        await press("Reply");
        await type("Message", "The hut");
        await press("Send message");
        expect(
            await screen.findByLabelText("In reply to You: Poll: Where?"),
        ).toBeOnTheScreen();

        await press("Chat details");
        await press("Search this chat");
        await type("Search for", "where");
        expect(await screen.findByTestId("search-hit")).toHaveTextContent(
            /Asked: Where\?/,
        );
    });

    test("annotations show on a text, and a deletion leaves only a placeholder", async () => {
        await type("Message", "Hello");
        await press("Send message");
        await openMenu();
        expect(menuEntries()).toEqual([
            "Reply",
            "Copy",
            "Edit",
            "Flag",
            "Delete for me",
            "Delete for everyone",
        ]);
        await press("Flag");
        expect(await screen.findByText("Pinned")).toBeOnTheScreen();
        await openMenu();
        await press("React with 👍");
        expect(
            await screen.findByLabelText("👍 1, with yours"),
        ).toBeOnTheScreen();

        await openMenu();
        await press("Delete for everyone");
        await press("Delete");
        await within(screen.getByTestId("message")).findByText(
            "This message was deleted.",
        );
        expect(screen.getByTestId("message")).toHaveTextContent(
            /^This message was deleted\.\d\d:\d\d · Deletion queued$/,
        );
        await openMenu();
        expect(menuEntries()).toEqual(["Delete for me"]);
        expect(screen.queryByLabelText("React with 👍")).toBeNull();
    });

    test("an unknown kind shows its body and its attachment", async () => {
        await act(() =>
            account.files.send(
                conversationId,
                { bytes: Uint8Array.of(1), name: "note.m4a" },
                { kind: "constructor", body: "Voice note" },
            ),
        );
        expect(await screen.findByTestId("bubble")).toHaveTextContent(
            /^note\.m4a.*Voice note/,
        );
    });
});

test("in a direct chat, the wallet's kinds are cards that never show their author's words", async () => {
    await start(openChat);
    for (const message of WALLET_MESSAGES) await receive(message);
    for (const title of [
        "Asks for your wallet address.",
        "Payment request",
        "Payment to you",
    ])
        expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getAllByTestId("payment-status")).toHaveLength(2);
    for (const { body } of WALLET_MESSAGES)
        expect(screen.queryByText(body)).toBeNull();
});

test("in a channel, the wallet's kinds are only their author's words", async () => {
    await start(openChannel);
    for (const message of WALLET_MESSAGES) await receive(message);
    for (const { body } of WALLET_MESSAGES)
        expect(await screen.findByText(body)).toBeOnTheScreen();
    expect(screen.queryByTestId("payment-status")).toBeNull();
    expect(screen.queryByText(/ETH|Payment|wallet address/)).toBeNull();
});
