import allowList from "./allowList.json" with { type: "json" };

/** Names by their kind: permission, flag, component, module or library. */
export type Inventory = Record<string, string[]>;

/** Without a flag the platform's default applies, and without a usage string iOS ends the app. */
const REQUIRED = { android: ["flag"], ios: ["flag", "permission"] };

export function outsideAllowList(
    platform: keyof typeof allowList,
    inventory: Inventory,
): string[] {
    const allowed: Inventory = allowList[platform];
    const onlyIn = (
        one: Inventory,
        other: Inventory,
        kind: string,
    ): string[] => [
        ...new Set(one[kind]?.filter((name) => !other[kind]?.includes(name))),
    ];
    return [
        ...Object.keys(inventory).flatMap((kind) =>
            onlyIn(inventory, allowed, kind).map(
                (name) => `has the ${kind} ${name}`,
            ),
        ),
        ...REQUIRED[platform].flatMap((kind) =>
            onlyIn(allowed, inventory, kind).map(
                (name) => `lacks the ${kind} ${name}`,
            ),
        ),
    ];
}
