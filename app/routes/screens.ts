import type { ComponentType } from 'react';

import type { Routes } from '@/src/types/routes';

/** Each screen is named by a function, as in `Talk: () => Talk`, so that its code runs only when it opens. */
export type Screens = Partial<Record<keyof Routes, () => ComponentType>>;
