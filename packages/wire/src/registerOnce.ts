/** Adds to a table of names. A second entry of one name is a bug, which would silently replace the first. */
export function registerOnce<Name extends string, Value>(
    table: Map<Name, Value>,
    name: Name,
    value: Value,
): void {
    if (table.has(name)) throw new Error(`"${name}" is registered twice.`);
    table.set(name, value);
}
