import encodeQr from "qr";

const [WIDTH, HEIGHT] = [480, 640];
const [INK, PAPER] = [60, 200];
const QUIET_ZONE = 3;

export interface Still {
    data: Uint8Array;
    height: number;
    width: number;
}

export interface Shot {
    /** The share of the still's width that the code takes. */
    fill?: number;
    /** In degrees. */
    turn?: number;
}

/** Each pass averages three neighbours. Two in each direction are close to a Gaussian of 1.15 pixels. */
function blurred(shades: Float32Array): Float32Array {
    return [1, 1, WIDTH, WIDTH].reduce(
        (sharp, step) =>
            sharp.map(
                (shade, at) =>
                    (shade +
                        (sharp[at - step] ?? shade) +
                        (sharp[at + step] ?? shade)) /
                    3,
            ),
        shades,
    );
}

/**
 * A code as a hand-held camera sees it on another phone, in RGBA: turned, in perspective, out of focus, unevenly lit
 * and noisy, on a cluttered ground. Null gives the ground alone. The same arguments give the same pixels.
 */
export function photographQrCode(
    text: null | string,
    { fill = 0.6, turn = 12 }: Shot = {},
): Still {
    const modules =
        text === null
            ? []
            : encodeQr(text, "raw", { border: QUIET_ZONE, ecc: "low" });
    const pitch = (fill * WIDTH) / (modules.length - 2 * QUIET_ZONE);
    const angle = (turn * Math.PI) / 180;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const shadeAt = (x: number, y: number): number => {
        const scale = pitch * (1 + (0.06 * x + 0.1 * y) / WIDTH);
        const cell = (offset: number): number =>
            Math.floor(offset / scale + modules.length / 2);
        const isDark =
            modules[cell(y * cos - x * sin)]?.[cell(x * cos + y * sin)];
        if (isDark !== undefined) return isDark ? INK : PAPER;
        return (
            110 + 70 * Math.sin(x / 7 + 3 * Math.sin(y / 23)) * Math.sin(y / 5)
        );
    };
    const shades = Float32Array.from({ length: WIDTH * HEIGHT }, (_, at) => {
        const x = (at % WIDTH) - WIDTH / 2;
        const y = Math.floor(at / WIDTH) - HEIGHT / 2;
        return shadeAt(x, y) * (0.85 + (0.3 * x) / WIDTH);
    });

    const data = new Uint8ClampedArray(4 * shades.length).fill(255);
    let noise = 1;
    for (const [at, shade] of blurred(shades).entries()) {
        noise = (noise * 48_271) % 2_147_483_647;
        data.fill(shade + (noise % 25) - 12, 4 * at, 4 * at + 3);
    }
    return { data: new Uint8Array(data.buffer), height: HEIGHT, width: WIDTH };
}
