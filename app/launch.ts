import { loadAsync } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { keepAppOffline } from '@/src/device/offline';
import { readAuth } from '@/src/services/gate/read';
import { startBackgroundWork } from '@/src/services/start-up';
import { readStudents } from '@/src/services/students/read';
import { loadPreferences } from '@/src/state/preferences';
import { query } from '@/src/storage/current';
import { openStorage } from '@/src/storage/open';
import { colors, fonts } from '@/src/theme';

async function openClass(): Promise<void> {
    await openStorage();
    await query((db) => [readAuth(db), readStudents(db)]);
}

/** Everything that the first screen needs, and no history. */
export async function launch(): Promise<void> {
    await Promise.all([
        openClass(),
        loadPreferences(),
        setBackgroundColorAsync(colors.deepGround),
        loadAsync({
            [fonts.regular]: require('../assets/fonts/Lexend-Regular.ttf'),
            [fonts.bold]: require('../assets/fonts/Lexend-Bold.ttf'),
        }),
    ]);
    keepAppOffline();
    startBackgroundWork();
}
