import allowList from "./allowList.json" with { type: "json" };

/** Names by their kind: permission, flag, component, module or library. */
export type Inventory = Record<string, string[]>;

/** A flag that is missing counts too, since the platform's default then applies. */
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
        ...onlyIn(allowed, inventory, "flag").map(
            (name) => `lacks the flag ${name}`,
        ),
    ];
}
