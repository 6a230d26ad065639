const longestSide = 512;

/** The one side to resize by, so that the shape is kept. Undefined for a photo that is small enough. */
export function resizeOf(width: number, height: number): { width: number } | { height: number } | undefined {
    if (Math.max(width, height) <= longestSide) return undefined;
    return width >= height ? { width: longestSide } : { height: longestSide };
}
