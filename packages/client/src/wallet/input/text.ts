/** Zero-width and direction marks, which come along when text is copied from a page or a chat. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function withoutInvisibles(text: string): string {
    return text.replace(INVISIBLE, "").trim();
}
