/** A table's or column's own name, so that it can be found in the server's source. */
export function titleOf(name: string): string {
    return name.charAt(0).toUpperCase() + name.slice(1).replaceAll("_", " ");
}
