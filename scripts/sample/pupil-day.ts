import { builtInCards } from '../../src/data/board';
import { usedCard } from '../../src/domain/talk/message';
import { shiftTime } from '../../src/domain/time/dates';
import { markTask, unmarkTask } from '../../src/services/day/marks';
import { readDay } from '../../src/services/day/read';
import { giveMoodReason, recordMood } from '../../src/services/mood/check-in';
import { awardPoints } from '../../src/services/rewards/edit';
import { readOffers } from '../../src/services/rewards/read';
import { approveRequest, askForReward, declineRequest } from '../../src/services/rewards/requests';
import { recordMessage, recordTaps } from '../../src/services/talk/record';
import { query } from '../../src/storage/current';
import type { DayTask, HelpLevel } from '../../src/types/day';
import type { Card } from '../../src/types/talk';
import type { LocalDate, LocalTime } from '../../src/types/time';
import { moodReasons, praise } from './content';
import type { Dice } from './dice';
import type { Pupil } from './set-up';

export type Today = { date: LocalDate; dice: Dice; setTime(time: LocalTime): void };

const cardsByLabel = new Map(builtInCards.map((card) => [card.label, card]));

function cardNamed(label: string): Card {
    const card = cardsByLabel.get(label);
    if (!card) throw new Error(`There is no built-in card named ${label}.`);
    return card;
}

async function work(pupil: Pupil, task: DayTask, { date, dice }: Today): Promise<void> {
    const ref = { studentId: pupil.student.id, date, taskId: task.id };
    if (dice.chance(0.02)) {
        await markTask({ ...ref, state: 'skipped', by: 'staff', reason: 'With the nurse' });
    } else if (!dice.chance(task.title === pupil.hardActivity ? 0.15 : pupil.doneRate)) {
        await markTask({ ...ref, state: 'missed', by: 'staff' });
    } else if (dice.chance(pupil.helpRate)) {
        const help = dice.pick<HelpLevel>(['independent', 'prompted', 'prompted', 'full']);
        await markTask({ ...ref, state: 'done', by: 'staff', help });
    } else {
        await markTask({ ...ref, state: 'done', by: 'student' });
        if (!dice.chance(0.01)) return;
        await unmarkTask(ref);
        await markTask({ ...ref, state: 'missed', by: 'staff' });
    }
}

async function talk(pupil: Pupil, { date, dice }: Today): Promise<void> {
    const cards = dice.pick(pupil.sentences).map(cardNamed);
    await recordTaps(
        pupil.student.id,
        cards.map((card) => ({ card: usedCard(card), date })),
    );
    if (pupil.pressesSpeak && dice.chance(0.8)) await recordMessage(pupil.student.id, cards);
}

async function checkIn({ student, moods }: Pupil, { dice }: Today): Promise<void> {
    const { value: entry } = await recordMood(student.id, dice.pick(moods));
    if (dice.chance(0.35))
        await giveMoodReason(student.id, entry, cardNamed(dice.pick(moodReasons[entry.mood])));
}

async function spend(studentId: string, { dice }: Today): Promise<void> {
    const offer = dice.pick(await query((db) => readOffers(db, studentId)));
    if (offer.state !== 'affordable') return;
    const { value: request } = await askForReward(studentId, offer.reward.id);
    await (dice.chance(0.9) ? approveRequest : declineRequest)(request.id);
}

/** One student's open tasks in turn, with the talk, feelings and points that come between them. */
export async function liveDay(pupil: Pupil, today: Today): Promise<void> {
    const { id } = pupil.student;
    const { date, dice, setTime } = today;
    const { tasks } = await query((db) => readDay(db, id, date));
    const open = tasks.filter((task) => task.state === 'open');
    for (const [index, task] of open.entries()) {
        setTime(shiftTime(task.startTime, dice.between(1, 4)));
        if (dice.chance(index ? 0.08 : 0.8)) await checkIn(pupil, today);
        if (dice.chance(pupil.talkRate)) await talk(pupil, today);
        if (dice.chance(0.03))
            await awardPoints(id, { points: dice.between(1, 3), reason: dice.pick(praise) });
        setTime(task.endTime ?? shiftTime(task.startTime, 10));
        await work(pupil, task, today);
    }
    if (open.length && dice.chance(0.6)) await spend(id, today);
}
