import { XMLParser } from "fast-xml-parser";
import { unzipSync } from "fflate";
import path from "node:path";
import { z } from "zod";

import type { Inventory } from "./inventory.ts";

import {
    expoModules,
    reactNativeModules,
    readAll,
    textOf,
} from "./prebuild.ts";

interface Element {
    attributes: Record<string, string>;
    children: Element[];
    tag: string;
}

interface Module {
    libraries: string[];
    manifest: Element[];
    name: string;
}

const COMPONENTS = [
    "activity",
    "activity-alias",
    "provider",
    "receiver",
    "service",
];
/** What the config plugins set in code, for want of an entry in the manifest. */
const CODE_FLAGS =
    /followRedirects\(\w+\)|removeHeader\("\w+"\)|val isFromRecents = .*|if \(.*\) intent\.data = null|setIntent\(intent\)/g;
const LOOKS = ["icon", "label", "roundIcon", "supportsRtl", "theme"];
const NOT_IN_A_RELEASE =
    /^\s*(\/\/|androidTest|annotationProcessor|bundleCommand|classpath|compileOnly|debug|kapt|ksp|resolutionStrategy|test)/;
const COORDINATES =
    /["']([a-z][\w.-]+)(?::|["'], *name: *["'])([a-z][\w.-]+)["':]/i;
/** Gradle is not run, so every other conditional library counts as linked. */
const SWITCHES = {
    barcodeDependencyConfiguration: "expo.camera.barcode-scanner-enabled",
    documentScannerDependencyConfiguration:
        "expo.camera.document-scanner-enabled",
};

const linkedSchema = z.object({
    configuration: z
        .object({ buildFromSource: z.array(z.string()) })
        .default({ buildFromSource: [] }),
    modules: z.array(
        z.object({
            packageName: z.string(),
            projects: z.array(
                z.object({
                    name: z.string(),
                    publication: z
                        .object({ repository: z.string() })
                        .optional(),
                    sourceDir: z.string(),
                }),
            ),
        }),
    ),
});

const parser = new XMLParser({
    attributeNamePrefix: "",
    ignoreAttributes: false,
    preserveOrder: true,
    removeNSPrefix: true,
});

function treeOf(nodes: unknown): Element[] {
    if (!Array.isArray(nodes)) return [];
    return (nodes as { ":@"?: Element["attributes"] }[]).flatMap(
        ({ ":@": attributes = {}, ...node }) =>
            Object.entries(node).map(([tag, inside]) => ({
                attributes,
                children: treeOf(inside),
                tag,
            })),
    );
}

const flatten = (element: Element): Element[] => [
    element,
    ...element.children.flatMap(flatten),
];

const elementsOf = (xml: Uint8Array): Element[] =>
    treeOf(parser.parse(Buffer.from(xml))).flatMap(flatten);

/** A library archive is a zip file that holds its manifest as text. */
function archivedManifests(folder: string): Element[] {
    return readAll(folder, "**/*.aar")
        .flatMap((archive) =>
            Object.values(
                unzipSync(archive, {
                    filter: ({ name }) => name === "AndroidManifest.xml",
                }),
            ),
        )
        .flatMap(elementsOf);
}

/** Its libraries were fixed when it was published, whatever the app's Gradle properties say. */
function precompiled(name: string, repository: string): Module {
    const dependencies = textOf(repository, "**/*.pom").matchAll(
        /<dependency>\s*<groupId>(.+)<\/groupId>\s*<artifactId>(.+)<\//g,
    );
    return {
        name,
        libraries: [...dependencies].map((match) => match.slice(1).join(":")),
        manifest: archivedManifests(repository),
    };
}

function fromSource(name: string, folder: string, properties: string): Module {
    const isSwitchedOff = (line: string): boolean =>
        Object.entries(SWITCHES).some(
            ([variable, property]) =>
                line.includes(variable) &&
                properties.split("\n").includes(`${property}=false`),
        );
    return {
        name,
        libraries: textOf(folder, "build.gradle*")
            .split("\n")
            .filter(
                (line) => !NOT_IN_A_RELEASE.test(line) && !isSwitchedOff(line),
            )
            .flatMap(
                (line) => COORDINATES.exec(line)?.slice(1).join(":") ?? [],
            ),
        manifest: [
            ...readAll(
                folder,
                "src/{main,release}/AndroidManifest*.xml",
            ).flatMap(elementsOf),
            ...archivedManifests(path.join(folder, "libs")),
        ],
    };
}

async function linkedModules(
    app: string,
    properties: string,
): Promise<Module[]> {
    const { configuration, modules } = await expoModules(
        app,
        "android",
        linkedSchema,
    );
    return [
        ...modules.flatMap(({ packageName, projects }) =>
            projects.map(({ name, publication, sourceDir }) =>
                publication && !configuration.buildFromSource.includes(name)
                    ? precompiled(
                          packageName,
                          path.join(sourceDir, "..", publication.repository),
                      )
                    : fromSource(packageName, sourceDir, properties),
            ),
        ),
        ...(await reactNativeModules(app, "android")).map(([name, folder]) =>
            fromSource(name, folder, properties),
        ),
    ];
}

/** As Android's manifest merger does: everything, apart from what the app's own manifest removes. */
function merge(own: Module, modules: Module[]): Element[] {
    const idOf = ({ attributes, tag }: Element): string =>
        [tag, attributes["name"]].join();
    const removed = own.manifest
        .filter(({ attributes }) => attributes["node"] === "remove")
        .map(idOf);
    const all = [own, ...modules].flatMap(({ manifest }) => manifest);
    const gone = new Set(
        all
            .filter((element) => removed.includes(idOf(element)))
            .flatMap(flatten),
    );
    return all.filter((element) => !gone.has(element));
}

function flagsOf({ attributes, children, tag }: Element): string[] {
    const { name, value } = attributes;
    if (tag === "application")
        return Object.entries(attributes)
            .filter(([attribute]) => !LOOKS.includes(attribute))
            .map((entry) => entry.join("="));
    if (tag === "meta-data" && value !== undefined)
        return [[name, value].join("=")];
    return children
        .filter((child) => /^(ex|in)clude$/.test(child.tag))
        .map((rule) =>
            [tag, rule.tag, ...Object.values(rule.attributes)].join(" "),
        );
}

/** What a release build of the prebuilt project would hold. */
export async function androidInventory(app: string): Promise<Inventory> {
    const folder = path.join(app, "android", "app");
    const properties = textOf(app, "android/gradle.properties");
    const own = fromSource("app", folder, properties);
    const modules = await linkedModules(app, properties);
    const manifest = merge(own, modules);
    const rules = readAll(folder, "src/main/res/xml/*.xml").flatMap(elementsOf);
    const namesOf = (isWanted: (tag: string) => boolean): string[] =>
        manifest
            .filter(({ tag }) => isWanted(tag))
            .flatMap(({ attributes }) => attributes["name"] ?? []);
    return {
        permission: namesOf((tag) => tag.startsWith("uses-permission")),
        flag: [
            ...[...manifest, ...rules].flatMap(flagsOf),
            ...(textOf(folder, "src/main/java/**/*.kt").match(CODE_FLAGS) ??
                []),
        ],
        component: namesOf((tag) => COMPONENTS.includes(tag)),
        module: modules.map(({ name }) => name),
        library: [own, ...modules].flatMap(({ libraries }) => libraries),
    };
}
