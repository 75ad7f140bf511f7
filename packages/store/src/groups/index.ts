export { selectGroup } from "./selectors.ts";
export type { GroupRequestRow } from "./slice.ts";
export {
    type InviteeView,
    MAX_GROUP_SIZE,
    parseGroupName,
} from "@ecmw/client/groups";
