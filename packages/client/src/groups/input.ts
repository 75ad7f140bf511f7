import { MAX_COMMUNITY_NAME } from "../communities/index.ts";
import { InputError } from "../core/errors.ts";
import { parseName } from "../core/names.ts";

export function parseGroupName(text: string): string {
    const name = parseName(text, MAX_COMMUNITY_NAME);
    if (name === "") throw new InputError("Give the group a name.");
    return name;
}
