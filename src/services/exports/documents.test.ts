import { openClassroom } from '../../../testing/classroom';
import { weekOf } from '../../domain/time/dates';
import { markAbsent } from '../day/changes';
import { postPoints } from '../points/ledger';
import { saveWeekNote } from '../reports/notes';
import { readCsv, readPdf } from './documents';

const MONDAY = '2027-01-04';

async function classroom() {
    const room = openClassroom(MONDAY);
    const { id } = await room.addStudent('Ari');
    await room.addStudent('Bo Chen');
    const pdf = (kind) =>
        room.repository.query((db) => readPdf(db, kind, id, MONDAY, room.now()).body(() => ''));
    return { room, id, pdf };
}

test('a classmate’s name in what staff typed stays out of one student’s exports', async () => {
    const { room, id, pdf } = await classroom();
    await room.repository.transact((db) =>
        postPoints(db, id, { delta: 2, reason: 'manual', label: 'Carried BO’s book', date: MONDAY }),
    );
    await saveWeekNote(id, MONDAY, { staffNote: 'Ari sat with Bo.' });
    const csv = await room.repository.query((db) => readCsv(db, 'records', id, weekOf(MONDAY), room.now()));
    expect(csv.content).toContain('Carried [classmate]’s book');
    expect(await pdf('teacher')).toContain('Ari sat with [classmate].');
    expect(await pdf('teacher')).not.toMatch(/\bbo\b/i);
});

test('a planned absence shows in the family’s next week', async () => {
    const { id, pdf } = await classroom();
    await markAbsent([id], { from: '2027-01-12', to: '2027-01-12' });
    expect((await pdf('family')).replace(/<[^>]+>/g, ' ')).toMatch(
        /Next week\s+Mon\s+School\s+Tue\s+Away\s+Wed/,
    );
});
