/** Shortens a key, address or hash to its two ends: 0x9858…da94. */
export function shorten(hex: string): string {
    return `${hex.slice(0, 6)}…${hex.slice(-4)}`;
}
