import type { AnnotationKind } from "../annotations.ts";

import { reactionKind } from "./reaction.ts";

export * from "./clear.ts";
export * from "./draft.ts";
export * from "./edit.ts";
export * from "./file.ts";
export * from "./reaction.ts";
export * from "./retraction.ts";
export * from "./timer.ts";

export const ANNOTATION_KINDS: AnnotationKind<object>[] = [reactionKind];
