import { describeError } from "./useAsyncCallback";

/** Returns a field's parsed value, or its error. An empty field has neither. */
export function parseField<Value>(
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
