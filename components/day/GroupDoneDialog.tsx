import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Dialog from '@/components/layout/Dialog';
import WhoField from '@/components/students/WhoField';
import { isOpen } from '@/src/domain/day/current';
import { findTarget } from '@/src/domain/day/slots';
import { commonTarget } from '@/src/domain/day/targets';
import { counted } from '@/src/domain/text/words';
import { refOf, type Standing } from '@/src/services/day/classroom';
import { markTasks, type Mark } from '@/src/services/day/marks';
import { perform } from '@/src/state/notice';
import type { HelpLevel } from '@/src/types/day';

import HelpField from './HelpField';
import TargetField from './TargetField';

type Props = { standings: readonly Standing[]; onClose: () => void };

/** Marks one activity done for everyone who has it open, less the exceptions. */
export default function GroupDoneDialog({ standings, onClose }: Props): ReactElement {
    const [target, setTarget] = useState(() => commonTarget(standings));
    const [chosen, setChosen] = useState<string[]>();
    const [help, setHelp] = useState<HelpLevel>();
    const due = standings.flatMap(({ student, day }) => {
        const task = target && findTarget(day.tasks, target);
        return task && isOpen(task) ? [{ student, ref: refOf(day, task) }] : [];
    });
    const refs = due.map(({ ref }) => ref).filter(({ studentId }) => !chosen || chosen.includes(studentId));
    const whom = counted(refs.length, 'student');
    async function save(): Promise<void> {
        const marks = refs.map((ref): Mark => ({ ...ref, state: 'done', by: 'staff', help }));
        if (await perform(markTasks(marks), `${target?.title} done for ${whom}`)) onClose();
    }
    return (
        <Dialog
            title="Group Done"
            onClose={onClose}
            footer={
                <Button title={`Mark done for ${whom}`} disabled={!refs.length} onPress={() => void save()} />
            }
        >
            <TargetField
                label="Which task"
                days={standings.map(({ day }) => day)}
                value={target}
                onChange={(next) => {
                    setTarget(next);
                    setChosen(undefined);
                }}
            />
            <WhoField
                students={due.map(({ student }) => student)}
                value={refs.map(({ studentId }) => studentId)}
                onChange={setChosen}
            />
            <HelpField value={help} onChange={setHelp} />
        </Dialog>
    );
}
