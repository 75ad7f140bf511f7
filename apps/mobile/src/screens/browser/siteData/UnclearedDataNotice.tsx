/** A phone clears every site. */
export function UnclearedDataNotice(): null {
    return null;
}
