import type { Page } from '@playwright/test';

import { writeBackup } from '../../src/services/backup/write';
import { backupTools } from '../../testing/backup-tools';
import { choosePin, expect, launch, saveStudent, tap } from './app';

/** Opens the app on the Picker, with the class that the test has built through the services. */
export async function launchWithClass(page: Page, at: string) {
    const { fileName, bytes } = await writeBackup(backupTools());
    await launch(page, at);
    await choosePin(page);
    await saveStudent(page, 'Ari');
    await tap(page, 'Settings');
    const chooser = page.waitForEvent('filechooser');
    await tap(page, 'Import backup');
    await (
        await chooser
    ).setFiles({ name: fileName, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
    await tap(page, 'Replace all data');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.reload();
}
