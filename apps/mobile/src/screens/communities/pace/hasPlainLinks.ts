import type { MemberView } from "@ecmw/store/communities";

/** Whether the links in this author's posts are plain text. They are until the author is known, too. */
export function hasPlainLinks(author: MemberView | undefined): boolean {
    return (
        !author ||
        author.isNew ||
        author.status === "banned" ||
        author.status === "suspended"
    );
}
