import { newId } from '../../device/ids';
import { hashText } from '../../device/secret-hash';
import { requireValid } from '../../domain/forms/fields';
import { afterWrongTry, MAX_TRIES, secondsLocked } from '../../domain/gate/lock';
import { pinSchema, type PinForm } from '../../domain/gate/schema';
import { counted, nameKey, tidyText } from '../../domain/text/words';
import { query, transact } from '../../storage/current';
import { readAuth } from './read';

const hashSecret = (salt: string, secret: string): Promise<string> => hashText(`${salt}:${nameKey(secret)}`);

export async function setPin(form: PinForm): Promise<void> {
    requireValid(pinSchema, form);
    const salt = newId() + newId();
    const [pinHash, resetAnswerHash] = await Promise.all([
        hashSecret(salt, form.pin),
        hashSecret(salt, form.answer),
    ]);
    await transact((db) =>
        db.put('auth', {
            id: 'caregiver',
            salt,
            pinHash,
            pinLength: form.pin.length,
            resetQuestion: tidyText(form.question),
            resetAnswerHash,
            failedCount: 0,
        }),
    );
}

/** The PIN and the reset answer share one count of wrong tries. Resolves to a refusal, or to nothing. */
async function trySecret(
    field: 'pinHash' | 'resetAnswerHash',
    secret: string,
    wrong: string,
): Promise<string | undefined> {
    const hash = await hashSecret((await query(readAuth))?.salt ?? '', secret);
    const { value } = await transact((db) => {
        const auth = readAuth(db);
        if (!auth) throw new Error('No PIN has been set.');
        if (secondsLocked(auth, db.now.at)) return 'Too many wrong tries.';
        if (hash === auth[field]) return undefined;
        const tries = afterWrongTry(auth, db.now.at);
        db.put('auth', { ...auth, ...tries });
        return tries.lockedUntil
            ? wrong
            : `${wrong} ${counted(MAX_TRIES - tries.failedCount, 'try', 'tries')} left.`;
    });
    if (!value) await endLock();
    return value;
}

/** Forgets the wrong tries. Staff need Caregiver Mode to free a full disk, so failing to save this never keeps them out. */
export async function endLock(): Promise<void> {
    await transact((db) => {
        const auth = readAuth(db);
        if (auth?.failedCount || auth?.lockedUntil)
            db.put('auth', { ...auth, failedCount: 0, lockedUntil: undefined });
    }).catch(() => undefined);
}

export function tryPin(pin: string): Promise<string | undefined> {
    return trySecret('pinHash', pin, 'That PIN is not right.');
}

export function tryResetAnswer(answer: string): Promise<string | undefined> {
    return trySecret('resetAnswerHash', answer, 'That answer is not right.');
}
