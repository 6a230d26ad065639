import { useRef, useState } from 'react';

import { refOf, type Standing } from '@/src/services/day/classroom';
import { markTask, type TaskRef } from '@/src/services/day/marks';
import { perform } from '@/src/state/notice';
import type { DayTask } from '@/src/types/day';

const DOUBLE_TAP_MS = 600;

type StaffDone = { markDone(standing: Standing, task: DayTask): void; latest?: TaskRef };

/** Done in one tap. The next task takes the button's place, so a double tap is ignored. */
export function useStaffDone(): StaffDone {
    const [latest, setLatest] = useState<TaskRef>();
    const resting = useRef(new Set<string>());
    function markDone({ student, day }: Standing, task: DayTask): void {
        if (resting.current.has(student.id)) return;
        resting.current.add(student.id);
        setTimeout(() => resting.current.delete(student.id), DOUBLE_TAP_MS);
        const ref = refOf(day, task);
        setLatest(ref);
        void perform(
            markTask({ ...ref, state: 'done', by: 'staff' }),
            `${task.title} done for ${student.name}`,
        );
    }
    return { markDone, latest };
}
