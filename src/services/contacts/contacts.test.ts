import { openClassroom } from '../../../testing/classroom';
import { query } from '../../storage/current';
import { saveContact } from './edit';
import { readContacts } from './read';

const nurse = { name: 'Ms. Ortiz', relation: 'Nurse', phone: '555-0100' };

test("a student's contacts stay apart from the class's", async () => {
    const ari = await openClassroom().addStudent('Ari');
    await saveContact(nurse);
    await saveContact({ ...nurse, name: ' Dana  Lee ', studentId: ari.id });
    expect(await query((db) => readContacts(db))).toMatchObject([{ name: 'Ms. Ortiz' }]);
    expect(await query((db) => readContacts(db, ari.id))).toMatchObject([{ name: 'Dana Lee' }]);
});

test.each(['911', '(555) 010-0199', '+44 20 7946 0000', '555.010.0199 ext. 12'])(
    'takes %s',
    async (phone) => {
        openClassroom();
        expect((await saveContact({ ...nurse, phone })).value.phone).toBe(phone);
    },
);

test.each(['call mom', '12', '555-0100?x=1', '*#06#'])('refuses %s', async (phone) => {
    openClassroom();
    await expect(saveContact({ ...nurse, phone })).rejects.toThrow('Phone must be a number');
});
