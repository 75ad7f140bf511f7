import type { AnnotationKind } from "../annotations.ts";

import { pollClosingKind, voteKind } from "./poll.ts";
import { reactionKind } from "./reaction.ts";

export * from "./clear.ts";
export * from "./draft.ts";
export * from "./edit.ts";
export * from "./file.ts";
export * from "./poll.ts";
export * from "./reaction.ts";
export * from "./retraction.ts";
export * from "./timer.ts";

export const ANNOTATION_KINDS: AnnotationKind<object>[] = [
    pollClosingKind,
    voteKind,
    reactionKind,
];
