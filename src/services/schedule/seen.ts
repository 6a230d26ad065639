import { ofStudent } from '../../storage/collections';
import { transact } from '../../storage/current';
import type { Saved } from '../../types/store';
import { readSeenChanges } from './read';

/** Records a student's OK on a change card. Only today's are kept, since no other day shows a card. */
export async function acknowledgeChange(studentId: string, changeId: string): Promise<Saved> {
    return transact((db) => {
        const { date } = db.now;
        const changeIds = [...new Set([...readSeenChanges(db, studentId, date), changeId])];
        db.put(ofStudent('seenChanges', studentId), { id: 'latest', date, changeIds });
    });
}
