import { act, fireEvent, screen } from "@testing-library/react-native";

import {
    press,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";
import { phone } from "../../../__tests__/support/phone";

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

/** A community has no channel until a server has made it, so this one's is a stand-in. */
async function showCommunity(fields = {}, channelFields = {}) {
    await startApp();
    await restoreIdentity();
    const { communities, notificationLevels } = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    const detail = communities.detail.bind(communities);
    jest.spyOn(communities, "detail").mockImplementation((id) => {
        const conversationId = `${id}.${"b".repeat(16)}`;
        const channel = {
            conversationId,
            hasOwnLevel: notificationLevels.own(conversationId) !== null,
            id: "general",
            lacksPosts: true,
            level: notificationLevels.of(conversationId),
            mentionCount: 0,
            name: "general",
            pinned: [],
            unreadCount: 0,
            ...channelFields,
        };
        return { ...detail(id), channels: [channel], notice: null, ...fields };
    });
    await press("Communities", "tab");
    await press("Create");
    await type("Name", "Hikers");
    await press("Create");
    return screen.findByTestId("channel-row");
}

test("a channel whose posts are not fetched yet never says that it has none", async () => {
    await fireEvent.press(await showCommunity());
    expect(await screen.findByText(/^Posts will load once/)).toBeOnTheScreen();
    const { connectivity } = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    jest.spyOn(connectivity, "isReady", "get").mockReturnValue(true);
    await act(() => connectivity.emit("ready"));
    expect(await screen.findByText("Loading posts")).toBeOnTheScreen();
    expect(screen.queryByText(/^No messages yet/)).toBeNull();
});

test("a channel of a muted community reads None, until it gets a level of its own", async () => {
    await showCommunity();
    await press("Community options");
    await press(/Mute community/);
    await fireEvent.press(await screen.findByTestId("channel-row"));
    await press("Chat details");
    expect(
        await screen.findByText("The community is muted."),
    ).toBeOnTheScreen();
    await press(/Notifications.*None/);
    await press(/Mentions only/, "radio");
    expect(
        await screen.findByRole("button", {
            name: /Notifications.*Mentions only/,
        }),
    ).toBeOnTheScreen();
});

test.each([
    ["moderator", 1],
    ["member", 0],
])("a %s is offered @everyone %i times", async (role, times) => {
    await fireEvent.press(await showCommunity({ role }));
    const { communities } = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    const members = [{ chatKey: `0x04${"e".repeat(128)}`, mention: "@Eve" }];
    jest.spyOn(communities, "members").mockResolvedValue({ members });
    await type("Message", "@ev");
    await screen.findByText("Eve");
    expect(screen.queryAllByText("everyone")).toHaveLength(times);
});

test("a slowed channel says so, and a moderator changes its pace", async () => {
    await fireEvent.press(
        await showCommunity({ role: "moderator" }, { pace: 30 }),
    );
    expect(
        await screen.findByText(
            "Slow mode: one post every 30 seconds. You are not slowed.",
        ),
    ).toBeOnTheScreen();
    const { moderation } = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    const slow = jest.spyOn(moderation, "slow").mockResolvedValue("done");
    await press("Chat details");
    await press(/Slow mode.*30 seconds/);
    await press("5 minutes", "radio");
    expect(slow).toHaveBeenCalledWith(expect.stringMatching(/b{16}$/), 300);
});

test("the owner turns the first day off in Edit", async () => {
    await showCommunity({ status: "member" });
    const { communities } = mockStore.dispatch(
        (_dispatch, _getState, client) => client.account,
    );
    const edit = jest.spyOn(communities, "edit").mockResolvedValue("done");
    await press("Edit");
    await press(/Slow their first day/, "switch");
    await press("Save changes");
    expect(edit).toHaveBeenCalledWith(expect.any(String), {
        slowsFirstDay: false,
    });
});

test("Share hands the system the invite's link, and nothing else", async () => {
    const link = "ecmw://join/AbCd?server=built-in.test";
    await showCommunity({
        invites: [{ expiresAt: null, key: "a", link, maxUses: null, uses: 0 }],
    });
    await press("Invite");
    await press("Share");
    expect(phone.shared).toEqual([link]);
});
