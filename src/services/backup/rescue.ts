import { isDamage } from '../../storage/backend';
import { repository } from '../../storage/current';

/** `open` means that the PIN itself is lost, so that there is nothing to ask staff for. */
export type Rescue = 'none' | 'behindPin' | 'open';

async function isDamaged(collection: 'auth' | 'students'): Promise<boolean> {
    try {
        await repository().list(collection);
        return false;
    } catch (error) {
        return isDamage(error);
    }
}

/** Whether damage keeps the app from starting, and so keeps staff from the backup in Settings. */
export async function findRescue(): Promise<Rescue> {
    if (await isDamaged('auth')) return 'open';
    return (await isDamaged('students')) ? 'behindPin' : 'none';
}
