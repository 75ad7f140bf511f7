export const colors = {
    background: "#09090b",
    surface: "#111113",
    input: "#18181b",
    border: "#3f3f46",
    borderSubtle: "#27272a",
    bracket: "#71717a",
    grid: "rgba(255, 255, 255, 0.045)",
    scrim: "rgba(0, 0, 0, 0.72)",

    text: "#f5f5f5",
    secondary: "#e4e4e7",
    muted: "#a1a1aa",

    accent: "#e70000",
    accentPressed: "#8b0000",
    accentTint: "rgba(231, 0, 0, 0.1)",
    accentBorder: "rgba(231, 0, 0, 0.45)",
    onAccent: "#ffffff",
    /** The accent is too dark to read on the background, so red text uses this. */
    danger: "#ff6b6b",

    success: "#4ade80",
    pending: "#ffd60a",
    link: "#8ab4ff",
    owner: "#ffd76a",

    bubble: "#1c1c20",
    ownBubble: "#420d10",
    /** The background of quotes, code and files inside a bubble. */
    inset: "rgba(0, 0, 0, 0.32)",

    qrPaper: "#ffffff",
    qrInk: "#000000",
    transparent: "transparent",
} as const;

export type Color = keyof typeof colors;

/** The same key has the same colour on every phone, light enough to read on any surface. */
export function colorsForKey(key: string): { ink: string; fill: string } {
    let hue = 0;
    for (const character of key)
        hue = (hue * 31 + character.charCodeAt(0)) % 359;
    return { ink: `hsl(${hue}, 85%, 78%)`, fill: `hsl(${hue}, 42%, 17%)` };
}
