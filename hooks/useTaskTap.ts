import { picturesOf } from '@/src/domain/schedule/changes';
import type { ShownTask } from '@/src/domain/schedule/view';

import { useNav } from './useNav';
import { useSpeech } from './useSpeech';

/** Says a task's name, or its change. */
export function useSayTask(): (shown: ShownTask) => void {
    const speak = useSpeech();
    return ({ task, change, spoken }) => speak(spoken, change ? picturesOf(change) : [task.imageUri]);
}

/** The current task opens in Task Focus, which says its name. Any other task just speaks. */
export function useTaskTap(): (shown: ShownTask) => void {
    const nav = useNav();
    const say = useSayTask();
    return (shown) => (shown.current ? nav.navigate('TaskFocus', { taskId: shown.task.id }) : say(shown));
}
