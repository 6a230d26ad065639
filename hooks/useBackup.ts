import { useEffect, useState } from 'react';

import { messageOf } from '@/src/domain/text/words';
import { chooseBackup, exportBackup, importBackup } from '@/src/services/backup/on-device';
import type { Backup } from '@/src/services/backup/read';
import { loadBackupStatus, type BackupStatus } from '@/src/services/backup/status';
import { noteActivity } from '@/src/state/activity';
import { showError, showNotice } from '@/src/state/notice';
import { forgetFormerClass } from '@/src/state/start-over';

type Progress = { label: string; fraction: number };
type Job = (show: (fraction: number) => void) => Promise<void>;

type BackupFlow = {
    status?: BackupStatus;
    progress?: Progress;
    /** Stays until the next attempt, because its cause takes longer to read than a notice lasts. */
    problem?: string;
    /** Checked, and waiting for staff to confirm. */
    chosen?: Backup;
    startExport(): void;
    choose(): void;
    confirm(): void;
    cancel(): void;
};

export function useBackup(onImported?: () => void): BackupFlow {
    const [status, setStatus] = useState<BackupStatus>();
    const [progress, setProgress] = useState<Progress>();
    const [problem, setProblem] = useState<string>();
    const [chosen, setChosen] = useState<Backup>();
    const busy = progress !== undefined;

    useEffect(() => {
        if (!busy) loadBackupStatus().then(setStatus, showError);
    }, [busy]);

    function run(label: string, job: Job): void {
        setProblem(undefined);
        job((fraction) => {
            noteActivity();
            setProgress({ label, fraction });
        })
            .catch((error: unknown) => {
                setChosen(undefined);
                setProblem(messageOf(error));
            })
            .finally(() => setProgress(undefined));
    }

    const exporting: Job = async (show) => {
        show(0);
        const leftOut = await exportBackup(show);
        if (leftOut)
            setProblem(`The backup holds all that can be read. These records are damaged: ${leftOut}.`);
    };

    const importing: Job = async (show) => {
        if (!chosen) return;
        show(0);
        await importBackup(chosen, show);
        setChosen(undefined);
        await forgetFormerClass();
        showNotice('Backup imported');
        onImported?.();
    };

    return {
        status,
        progress,
        problem,
        chosen,
        startExport: () => run('Preparing the backup', exporting),
        choose: () => run('Checking the backup', async (show) => setChosen(await chooseBackup(show))),
        confirm: () => run('Importing', importing),
        cancel: () => (busy ? undefined : setChosen(undefined)),
    };
}
