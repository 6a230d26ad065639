import { create } from 'zustand';

import { messageOf } from '../domain/text/words';

type Notice = { text: string; failed?: boolean; undo?: () => Promise<void> };

export const useNotice = create<{ notice?: Notice; dialogs: number }>(() => ({ dialogs: 0 }));

export function showNotice(text: string, undo?: Notice['undo']): void {
    useNotice.setState({ notice: { text, undo } });
}

export function showError(error: unknown): void {
    useNotice.setState({ notice: { text: messageOf(error), failed: true } });
}

export function clearNotice(): void {
    useNotice.setState({ notice: undefined });
}

function clearError(): void {
    if (useNotice.getState().notice?.failed) clearNotice();
}

/** Counts a dialog as open until the returned function is called. */
export function holdErrorsInDialog(): () => void {
    const count = (by: number): void => {
        clearError();
        useNotice.setState(({ dialogs }) => ({ dialogs: dialogs + by }));
    };
    count(1);
    return () => count(-1);
}

function undoOf(result: unknown): Notice['undo'] {
    return (result as Pick<Notice, 'undo'> | null | undefined)?.undo;
}

/**
 * Runs an action and resolves to whether it worked. A failure is always shown. With `done`, success is
 * shown too, with Undo if the action's result has one.
 */
export async function perform<T>(
    action: Promise<T> | (() => Promise<T>),
    done?: string | ((result: T) => string),
): Promise<boolean> {
    try {
        const result = await (typeof action === 'function' ? action() : action);
        if (done) showNotice(typeof done === 'string' ? done : done(result), undoOf(result));
        else clearError();
        return true;
    } catch (error) {
        showError(error);
        return false;
    }
}
