import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { saveContact } from '@/src/services/contacts/edit';
import { openClassroom } from '@/testing/classroom';

import ContactList from './ContactList';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function callTheNurse() {
    openClassroom();
    await saveContact({ name: 'Ms. Ortiz', relation: 'Nurse', phone: '(555) 010-0199' });
    render(
        <SafeAreaProvider>
            <ContactList />
        </SafeAreaProvider>,
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Call Ms. Ortiz' }, { timeout: 30_000 }));
}

test('Call opens the dialler with the number', async () => {
    jest.mocked(openURL).mockResolvedValue(true);
    await callTheNurse();
    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:5550100199'));
    expect(screen.queryByText(/cannot make calls/)).toBeNull();
});

test('a tablet with no dialler shows the number instead', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No app can open tel:'));
    await callTheNurse();
    expect(await screen.findByText(/cannot make calls/)).toBeTruthy();
    expect(screen.getByText('(555) 010-0199')).toBeTruthy();
});
