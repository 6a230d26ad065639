import type { Paper } from '../../types/device';

/** In points, 72 to the inch. */
export const paperSizes: Record<Paper, { width: number; height: number }> = {
    letter: { width: 612, height: 792 },
    a4: { width: 595, height: 842 },
};

/** Half an inch on every side, in points. */
export const pageMargin = 36;
