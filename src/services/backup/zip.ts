import { Inflate, strFromU8 } from 'fflate';

type ZipFile = { start: number; packedBytes: number; method: number };

export type Zip = {
    paths: string[];
    /** Undefined if the file is missing, broken or longer than `maxBytes`. */
    read(path: string, maxBytes: number): Uint8Array | undefined;
};

const END_OF_DIRECTORY = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const STORED = 0;
const DEFLATED = 8;

/** Deflate expands at most 1,032 times, so one step can overshoot a limit by only a few megabytes. */
const STEP_BYTES = 4096;

export const looksLikeZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

function inflateWithin(packed: Uint8Array, maxBytes: number): Uint8Array {
    const out = new Uint8Array(maxBytes);
    let length = 0;
    const inflate = new Inflate((chunk) => {
        // This throws as soon as there is more than fits.
        out.set(chunk, length);
        length += chunk.length;
    });
    for (let at = 0; at < packed.length; at += STEP_BYTES) {
        inflate.push(packed.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= packed.length);
    }
    return out.subarray(0, length);
}

function readDirectory(bytes: Uint8Array, view: DataView): Map<string, ZipFile> {
    const short = (at: number): number => view.getUint16(at, true);
    const long = (at: number): number => view.getUint32(at, true);
    let end = bytes.length - 22;
    const earliest = end - 0xffff;
    while (long(end) !== END_OF_DIRECTORY) {
        if (--end < earliest) throw new RangeError('No directory.');
    }
    const files = new Map<string, ZipFile>();
    let at = long(end + 16);
    for (let left = short(end + 10); left > 0; left--) {
        if (long(at) !== DIRECTORY_ENTRY) throw new RangeError('A broken directory.');
        const nameEnd = at + 46 + short(at + 28);
        // Some Windows tools write backslashes.
        const path = strFromU8(bytes.subarray(at + 46, nameEnd), true).replaceAll('\\', '/');
        files.set(path, { method: short(at + 10), packedBytes: long(at + 20), start: long(at + 42) });
        at = nameEnd + short(at + 30) + short(at + 32);
    }
    return files;
}

/**
 * Opens an archive to read one file at a time. fflate's own unzip trusts the sizes that an archive declares
 * and unpacks all of it at once. Undefined if the archive has no readable directory.
 */
export function openZip(bytes: Uint8Array): Zip | undefined {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const files = unlessBroken(() => readDirectory(bytes, view));
    if (!files) return undefined;

    function unpack({ start, packedBytes, method }: ZipFile, maxBytes: number): Uint8Array | undefined {
        if (packedBytes > maxBytes * 2 + 1024) return undefined;
        const from = start + 30 + view.getUint16(start + 26, true) + view.getUint16(start + 28, true);
        const packed = bytes.subarray(from, from + packedBytes);
        if (method === DEFLATED) return inflateWithin(packed, maxBytes);
        return method === STORED && packed.length <= maxBytes ? new Uint8Array(packed) : undefined;
    }

    return {
        paths: [...files.keys()],
        read(path, maxBytes) {
            const file = files.get(path);
            return file && unlessBroken(() => unpack(file, maxBytes));
        },
    };
}

export function unlessBroken<T>(read: () => T): T | undefined {
    try {
        return read();
    } catch {
        return undefined;
    }
}
