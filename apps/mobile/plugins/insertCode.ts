import { CodeGenerator } from "expo/config-plugins";

interface Insertion {
    /** The line that the code goes above. If no line matches, the prebuild fails. */
    above: RegExp;
    code: string;
    /** Marks the code, so that a second prebuild replaces it. */
    tag: string;
}

/** Adds Kotlin or Swift to a file of the generated project. */
export function insertCode<Mod extends { modResults: { contents: string } }>(
    mod: Mod,
    { above, code, tag }: Insertion,
): Mod {
    mod.modResults.contents = CodeGenerator.mergeContents({
        anchor: above,
        comment: "    //",
        newSrc: code,
        offset: 0,
        src: mod.modResults.contents,
        tag,
    }).contents;
    return mod;
}
