import type { Target } from "@ecmw/store/chats";
import type { AllowanceKey } from "@ecmw/store/wallet";

export interface ChatsParams {
    Blocked: undefined;
    ChatDetails: { conversationId: string };
    /** `at` opens it on that message. */
    Conversation: { conversationId: string; at?: Target };
    MyChatKey: undefined;
    NewChat: undefined | { chatKey?: string };
    SafetyNumber: { chatKey: string };
    SearchMessages: undefined | { conversationId: string };
}

export interface CommunitiesParams {
    Banned: { communityId: string };
    CreateCommunity: undefined;
    EditCommunity: { communityId: string };
    Invite: { communityId: string };
    JoinCommunity: undefined | { link: string };
    JoinRequests: { communityId: string };
    Members: { communityId: string };
    ModerationLog: { communityId: string };
    Reports: { communityId: string };
}

export interface GroupsParams {
    AddPeople: { communityId: string };
    GroupRequest: { groupId: string; inviter: string };
    NewGroup: undefined;
}

export interface WalletParams {
    Accounts: undefined;
    AddToken: undefined | { contract: string };
    Allowances: undefined;
    Buy: undefined;
    History: undefined;
    Order: { id: string };
    Receive: undefined;
    Replace: { hash: string; way: "cancel" | "speed-up" };
    RequestPayment: { contactKey: string };
    Revoke: { address: string; allowance: AllowanceKey };
    SavedAddresses: undefined;
    Sell: undefined;
    Send:
        | undefined
        | {
              /** An address or an EIP-681 request. */
              recipient?: string;
              asset?: string;
              /** The payment then shows in this contact's chat. */
              contactKey?: string;
              /** A request from that chat, which fixes the asset and the amount. */
              request?: { id: string; asset: string; amount: string };
          };
    /** What is left of a site that has just been disconnected. */
    SiteAllowances: { origin: string };
    Swap: undefined;
    Transaction: { hash: string };
    WalletServer: undefined;
}

export interface BrowserParams {
    ConnectedSites: undefined;
}

export interface DevicesParams {
    Devices: undefined;
    PairNewDevice: undefined;
}

export interface PrivacyParams {
    DeleteAccount: undefined;
    EraseDevice: undefined;
    Privacy: undefined;
    ServerData: undefined;
    ServerTable: { name: string };
}

export interface SettingsParams {
    Backup: undefined;
    ChangePasscode: undefined;
    ExportPhrase: undefined;
    Server: undefined;
}
