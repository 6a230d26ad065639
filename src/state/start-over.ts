import { eraseDevice } from '../services/backup/on-device';
import { clearDrafts } from './drafts';
import { resetPreferences, setPreferences } from './preferences';
import { leaveCaregiverMode, useSession } from './session';

function forgetStudents(): void {
    useSession.setState({ activeStudentId: undefined, selectedStudentId: undefined });
    clearDrafts();
}

/** Deletes all data and returns to first launch. */
export async function startOver(): Promise<void> {
    await eraseDevice();
    forgetStudents();
    leaveCaregiverMode();
    await resetPreferences();
}

/** After an import, nothing may go on pointing at a student of the class that it replaced. */
export async function forgetFormerClass(): Promise<void> {
    forgetStudents();
    await setPreferences({ pinnedStudentId: undefined, handOver: undefined });
}
