/** Names can hold spaces, so a mention runs from its @ to the caret. An e-mail address starts none. */
const OPEN_MENTION = /(?<![\w.+-])@(?!\s)([^@\n]{0,40})$/u;

/** What has been typed of a mention that ends at the caret. */
export function mentionAt(text: string, caret: number): string | undefined {
    return OPEN_MENTION.exec(text.slice(0, caret))?.[1];
}

export function completeMention(
    text: string,
    caret: number,
    name: string,
): string {
    const before = text
        .slice(0, caret)
        .replace(OPEN_MENTION, () => `@${name} `);
    return before + text.slice(caret).replace(/^ /, "");
}
