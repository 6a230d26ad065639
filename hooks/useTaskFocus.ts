import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { celebrateByTouch } from '@/src/device/haptics';
import type { ShownTask } from '@/src/domain/schedule/view';
import { markTask } from '@/src/services/day/marks';
import { perform } from '@/src/state/notice';
import type { Pictured } from '@/src/types/plan';

import type { StudentToday } from './useShownDay';
import { useSpeech } from './useSpeech';
import { useSayTask } from './useTaskTap';

type TaskFocus = { chosen?: Pictured; choose(choice: Pictured): void; finish(): Promise<void> };

/** Speaks a task as it opens, holds the student's choice, and finishes it once. */
export function useTaskFocus({ student, day }: StudentToday, shown: ShownTask): TaskFocus {
    const { task } = shown;
    const speak = useSpeech();
    const sayTask = useSayTask();
    const [chosen, setChosen] = useState<Pictured>();
    const saving = useRef(false);
    const { spokenLabels } = student.supports;

    const announce = useEffectEvent(() => {
        if (spokenLabels) sayTask(shown);
    });
    useEffect(() => announce(), []);

    function choose(choice: Pictured): void {
        setChosen(choice);
        speak(choice.title, [choice.imageUri]);
    }

    async function finish(): Promise<void> {
        if (saving.current) return;
        saving.current = true;
        const ref = { studentId: student.id, date: day.date, taskId: task.id };
        const saved = await perform(markTask({ ...ref, state: 'done', by: 'student', chosen }));
        saving.current = saved;
        if (saved) celebrateByTouch();
    }

    return { chosen, choose, finish };
}
