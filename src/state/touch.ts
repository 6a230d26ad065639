import { create } from 'zustand';

import type { Moment } from '../types/time';

/** The time at which a student's finger came down, for as long as it stays down. */
export const useTouch = create<{ since?: Moment }>(() => ({}));

export function setTouch(since: Moment | undefined): void {
    useTouch.setState({ since });
}
