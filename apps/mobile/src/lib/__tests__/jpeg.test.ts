import { jpegUri, withoutMetadata } from "../jpeg";

const bytes = (...parts) => Uint8Array.from(Buffer.from(parts.join(""), "hex"));

test("Exif, IPTC and comments leave a JPEG, and the picture stays", () => {
    const [start, tables, picture] = [
        "ffd8ffe00004aaaa",
        "ffdb0003bb",
        "ffda0002ffe1ffd9",
    ];
    const tagged = bytes(
        start,
        "ffe10005010203",
        "ffed000304",
        tables,
        "fffe00040506",
        picture,
    );
    expect(withoutMetadata(tagged)).toEqual(bytes(start, tables, picture));
});

test("a picture in another format is not handed to a decoder", () => {
    expect(() => jpegUri(new TextEncoder().encode("<svg onload=x>"))).toThrow(
        "not a photo",
    );
});
