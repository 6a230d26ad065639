import Home from '../student/home';
import Schedule from '../student/schedule';
import TaskFocus from '../student/task-focus';
import type { Screens } from './screens';

export const studentScreens: Screens = {
    Home: () => Home,
    Schedule: () => Schedule,
    TaskFocus: () => TaskFocus,
};
