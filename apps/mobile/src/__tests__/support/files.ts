// The file system and the pickers, as their Kotlin and Swift behave.
import { Platform } from "react-native";

import { phone } from "./phone";

const APP = "file:///app";
const storeOf = (uri) =>
    uri.startsWith(APP) ? phone.cachedFiles : phone.documents;

/** A native module's copy, in its folder of the app's container. */
export function writeCopy(folder, content) {
    const uri = `${APP}/${folder}/${crypto.randomUUID()}`;
    phone.cachedFiles.set(uri, content);
    return uri;
}

class Entry {
    constructor(...parts) {
        this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get name() {
        return this.uri.split("/").at(-1);
    }
    get parentDirectory() {
        return new Directory(this.uri.replace(/\/[^/]*$/, ""));
    }
}

class File extends Entry {
    get size() {
        return storeOf(this.uri).get(this.uri).length;
    }
    async bytes() {
        return storeOf(this.uri).get(this.uri).slice();
    }
    delete() {
        if (!storeOf(this.uri).delete(this.uri))
            throw new Error(`uri '${this.uri}' does not exist`);
    }
    async write(bytes) {
        if (phone.isDiskFull) throw new Error("No space left on device");
        storeOf(this.uri).set(this.uri, bytes.slice());
    }
    open() {
        const handle = {
            offset: 0,
            size: this.size,
            close() {},
            readBytes: async (length) =>
                (await this.bytes()).slice(
                    handle.offset,
                    (handle.offset += length),
                ),
            writeBytes: async (bytes) =>
                this.write(
                    Uint8Array.from([...(await this.bytes()), ...bytes]),
                ),
        };
        return handle;
    }
}

function createEmpty(uri) {
    phone.documents.set(uri, new Uint8Array());
    return new File(uri);
}

class Directory extends Entry {
    static async pickDirectoryAsync() {
        const folder = await choice();
        if (!folder)
            throw new Error("The file picker was cancelled by the user");
        if (Platform.OS === "android" && folder === "Download")
            throw new Error("Can't use this folder");
        return new Directory("file:///phone", folder);
    }
    get exists() {
        return this.list().length > 0;
    }
    list() {
        return [...storeOf(this.uri).keys()]
            .filter((uri) => uri.startsWith(`${this.uri}/`))
            .map((uri) => new File(uri));
    }
    createFile(name) {
        return createEmpty(`${this.uri}/${name}`);
    }
    delete() {
        if (!this.exists) throw new Error(`uri '${this.uri}' does not exist`);
        for (const file of this.list()) file.delete();
    }
}

export const fileSystem = {
    Directory,
    File,
    FileMode: { ReadOnly: "r", WriteOnly: "w" },
    Paths: {
        cache: new Directory(APP, "cache"),
        document: new Directory(APP, "Documents"),
    },
};

/** A picker stays open until the test calls `choose`. */
function choice() {
    return new Promise((resolve) => (phone.picker = resolve));
}

const CANCELLED = { assets: null, canceled: true };

/** Takes a photo, as `{ width, height }`, and copies it whole. */
export const imagePicker = {
    async launchImageLibraryAsync() {
        const photo = await choice();
        if (!photo) return CANCELLED;
        return {
            assets: [{ ...photo, uri: writeCopy("cache/ImagePicker", photo) }],
        };
    },
};

/** Takes the URI of one of the person's documents. iOS copies it whatever it is asked. */
export const documentPicker = {
    async getDocumentAsync() {
        const chosen = await choice();
        if (!chosen) return CANCELLED;
        const bytes = phone.documents.get(chosen);
        const uri =
            Platform.OS === "ios"
                ? writeCopy("tmp/org.ecmw.app-Inbox", bytes)
                : chosen;
        return {
            assets: [{ name: new File(chosen).name, size: bytes.length, uri }],
        };
    },
};

/** Takes a folder's name. */
export const saveAs = {
    async createDocument(name) {
        const folder = await choice();
        return folder
            ? createEmpty(`content://phone/${folder}/${name}`).uri
            : null;
    },
};

/** A JPEG with the Exif segment that the system's encoder adds. */
const ENCODED = Buffer.from("ffd8ffe1000645786966ffda0002ffd9", "hex").toString(
    "base64",
);

function scaled({ height, width }, scale) {
    return {
        height: Math.round(height * scale),
        width: Math.round(width * scale),
    };
}

export const imageManipulator = {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: {
        manipulate(uri, { maxHeight = Infinity, maxWidth = Infinity } = {}) {
            const photo = phone.cachedFiles.get(uri);
            let size = scaled(
                photo,
                Math.min(1, maxWidth / photo.width, maxHeight / photo.height),
            );
            phone.decodedSizes.push(size);
            const editing = {
                release() {},
                crop: ({ height, width }) => (
                    (size = { height, width }),
                    editing
                ),
                resize: ({ width }) => (
                    (size = scaled(size, width / size.width)),
                    editing
                ),
                renderAsync: async () => ({
                    ...size,
                    release() {},
                    saveAsync: async () => ({
                        ...size,
                        base64: ENCODED,
                        uri: writeCopy("cache/ImageManipulator", size),
                    }),
                }),
            };
            return editing;
        },
    },
};
