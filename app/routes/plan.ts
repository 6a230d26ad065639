import EditEverywhere from '../caregiver/edit-everywhere';
import ScheduleBuilder from '../caregiver/schedule-builder';
import SchedulePreview from '../caregiver/schedule-preview';
import TaskEditor from '../caregiver/task-editor';
import WeekdayTaskEditor from '../caregiver/weekday-task-editor';
import type { Screens } from './screens';

export const planScreens: Screens = {
    ScheduleBuilder: () => ScheduleBuilder,
    TaskEditor: () => TaskEditor,
    WeekdayTaskEditor: () => WeekdayTaskEditor,
    EditEverywhere: () => EditEverywhere,
    SchedulePreview: () => SchedulePreview,
};
