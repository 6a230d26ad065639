import { fireEvent, screen } from '@testing-library/react-native';

import { saveRotation } from '@/src/services/calendar/edit';
import { openClassroom } from '@/testing/classroom';
import { press, renderApp } from '@/testing/render';

test('a date picked in the month calendar becomes a day off', async () => {
    await openClassroom('2027-01-06').addStudent('Ari');
    await saveRotation({ dayCount: 3, startDate: '2027-01-04' });
    await renderApp({ unlocked: true });
    await press('Rotation');
    await screen.findByText('Today: Day 3');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Tuesday, January 5: Day 2' }));
    await press('No school');
    await screen.findByText('Is the next school day Day 2 or Day 3?');
    await screen.findByTestId('preview-2027-01-06');
    await press('Save');
    expect(await screen.findByText('Today: Day 2')).toBeTruthy();
}, 180_000);
