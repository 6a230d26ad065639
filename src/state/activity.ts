let lastActivity = Date.now();

export function noteActivity(): void {
    lastActivity = Date.now();
}

/** A clock that was set back counts as time away, so that it cannot hold Caregiver Mode open. */
export function idleMs(): number {
    return Math.abs(Date.now() - lastActivity);
}
