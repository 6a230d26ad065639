import { screen, userEvent } from '@testing-library/react-native';

import { defaultSupports } from '@/src/data/supports';
import { setSpeaker } from '@/src/services/speech/current';
import { openClassroom } from '@/testing/classroom';
import { renderApp } from '@/testing/render';

// The first render compiles every student screen.
jest.setTimeout(180_000);

const find = (name: string) => screen.findByRole('button', { name }, { timeout: 30_000 });

test("with hold to select, only a held card is spoken, at the student's rate", async () => {
    const speak = jest.fn(async () => true);
    setSpeaker({ speak, voices: async () => [] });
    const supports = { ...defaultSupports, holdToSelect: true };
    const ari = await openClassroom().addStudent('Ari', { supports, speechRate: 0.75 });
    await renderApp({ studentId: ari.id });
    await userEvent.longPress(await find('Talk'), { duration: 800 });
    const [more, help] = [await find('more'), await find('help')];
    speak.mockClear();

    await userEvent.press(more);
    await userEvent.longPress(help, { duration: 800 });
    expect(speak.mock.calls).toEqual([['help', 0.75, undefined]]);
});
