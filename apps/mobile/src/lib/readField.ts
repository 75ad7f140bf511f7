import { describeError } from "./useCommand";

/** What a field holds, or why it cannot be read. An empty field has neither. */
export function readField<Value>(
    text: string,
    parse: (text: string) => Value,
): { value?: Value; error?: string } {
    if (text.trim() === "") return {};
    try {
        return { value: parse(text) };
    } catch (error) {
        return { error: describeError(error) };
    }
}
