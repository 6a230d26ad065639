import { defaultSupports } from '../../src/data/supports';
import { formOfActivity } from '../../src/domain/plan/forms';
import { saveRotation } from '../../src/services/calendar/edit';
import { saveContact } from '../../src/services/contacts/edit';
import { findActivity } from '../../src/services/plan/activities';
import { applyStarterDay } from '../../src/services/plan/copy';
import { readTemplate } from '../../src/services/plan/read';
import { saveTask } from '../../src/services/plan/tasks';
import { saveWeekdayTask } from '../../src/services/plan/weekdays';
import { saveReward } from '../../src/services/rewards/edit';
import { newStudentForm, saveStudent } from '../../src/services/students/edit';
import { saveCard } from '../../src/services/talk/cards';
import { query } from '../../src/storage/current';
import type { Mood } from '../../src/types/mood';
import type { Activity } from '../../src/types/plan';
import type { Student } from '../../src/types/students';
import type { LocalDate } from '../../src/types/time';
import { people, rewards, sentences, specials } from './content';
import type { Dice } from './dice';

/** A student with the habits that make their records differ from their classmates'. */
export type Pupil = {
    student: Student;
    doneRate: number;
    helpRate: number;
    /** The chance of talking during any one task. */
    talkRate: number;
    /** False for a student who taps cards and never presses Speak. */
    pressesSpeak: boolean;
    sentences: string[][];
    moods: Mood[];
    /** An activity that this student seldom finishes. */
    hardActivity?: string;
};

export async function activityNamed(title: string): Promise<Activity> {
    const activity = await query((db) => findActivity(db, title));
    if (!activity) throw new Error(`There is no starter activity named ${title}.`);
    return activity;
}

async function planDays(studentId: string, halfDays: boolean, today: LocalDate): Promise<void> {
    await applyStarterDay({ studentId, dayNumber: null }, halfDays ? 'half' : 'full');
    if (halfDays) return;
    for (const [index, title] of specials.entries()) {
        const target = { studentId, dayNumber: index + 2 };
        await applyStarterDay(target, 'full');
        const tasks = await query((db) => readTemplate(db, studentId, target.dayNumber, today));
        const music = tasks.find((task) => task.title === 'Music');
        if (!music) throw new Error('The full starter day has no Music to replace.');
        const special = formOfActivity(await activityNamed(title), music.startTime);
        await saveTask(target, { ...special, endTime: music.endTime, points: 2 }, music.id);
    }
}

async function addPupil(index: number, dice: Dice, today: LocalDate): Promise<Pupil> {
    const [name, avatar] = people[index % people.length] as (typeof people)[number];
    const round = Math.floor(index / people.length);
    const { value: student } = await saveStudent({
        ...newStudentForm,
        name: round ? `${name} ${round + 1}` : name,
        avatarUri: `emoji:${avatar}`,
        supports: {
            ...defaultSupports,
            view: index % 5 === 3 ? 'firstThen' : 'wholeDay',
            timer: index % 3 === 1,
        },
    });
    const studentId = student.id;
    await planDays(studentId, index % 6 === 5, today);
    if (index % 2 === 0) {
        const speech = formOfActivity(await activityNamed('Speech therapy'), '13:00');
        await saveWeekdayTask({ ...speech, studentIds: [studentId], weekdays: [dice.between(1, 5)] });
    }
    const phone = `555-01${dice.between(10, 99)}`;
    await saveContact({ studentId, name: `${name}'s family`, relation: 'Parent', phone });
    return {
        student,
        doneRate: dice.between(65, 95) / 100,
        helpRate: dice.between(10, 50) / 100,
        talkRate: dice.between(20, 70) / 100,
        pressesSpeak: index % 7 !== 4,
        sentences: index ? sentences.slice(0, dice.between(5, sentences.length)) : sentences,
        moods: [
            'happy',
            'happy',
            'okay',
            'okay',
            'sad',
            'angry',
            'tired',
            dice.pick<Mood>(['happy', 'tired']),
        ],
        hardActivity: index % 3 === 0 ? dice.pick(['Writing', 'Math', 'Circle time']) : undefined,
    };
}

/** The first morning: a rotation, students with their schedules, rewards, contacts and a class card. */
export async function setUpClass(size: number, dice: Dice, today: LocalDate): Promise<Pupil[]> {
    await saveRotation({ dayCount: specials.length + 1, startDate: today });
    for (const reward of rewards) await saveReward(reward);
    await saveContact({ name: 'Health office', relation: 'School nurse', phone: '555-0100' });
    await saveCard({
        label: 'Nibbles',
        speakText: 'Nibbles the hamster',
        imageUri: 'emoji:1F439',
        categoryId: 'people',
    });
    const pupils: Pupil[] = [];
    for (let index = 0; index < size; index++) pupils.push(await addPupil(index, dice, today));
    return pupils;
}
