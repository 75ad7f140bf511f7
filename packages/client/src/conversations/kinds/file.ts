import { z } from "zod";

import { defineKind } from "../kind.ts";

/** A photo or a file, with no fields beyond its attachment. Its body is the caption, or else the file's name. */
export const fileKind = defineKind("file", z.object({}));
