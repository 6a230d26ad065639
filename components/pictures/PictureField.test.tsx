import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { photoFiles } from '@/src/device/photo-files';

import PictureField from './PictureField';

const mockDeleted: string[] = [];
const mockResize = jest.fn();
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@/src/device/photo-files', () => ({ photoFiles: { write: jest.fn() } }));
jest.mock('expo-file-system', () => ({
    File: function (uri: string) {
        return { exists: true, bytes: async () => `bytes of ${uri}`, delete: () => mockDeleted.push(uri) };
    },
}));
jest.mock('expo-image-manipulator', () => {
    const image = {
        width: 3024,
        height: 4032,
        release() {},
        saveAsync: async () => ({ uri: 'file:///small' }),
    };
    const context = {
        release() {},
        renderAsync: async () => image,
        resize: (size) => mockResize(size) ?? context,
    };
    return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate: () => context } };
});

const picker = jest.mocked(ImagePicker);
const patient = { timeout: 30_000 };

async function press(name: string) {
    const control = await screen.findByLabelText(name, {}, patient);
    await act(async () => fireEvent.press(control));
}

async function openPicker() {
    const onChange = jest.fn();
    render(<PictureField label="Picture" onChange={onChange} />);
    await press('Choose picture');
    fireEvent.changeText(screen.getByLabelText('Search pictures'), 'fox');
    await screen.findByLabelText('fox', {}, patient);
    return onChange;
}

beforeEach(() => jest.clearAllMocks());

test.each([true, false])(
    'Check 9: a denied camera is explained and symbols can still be picked (can ask again: %s)',
    async (canAskAgain) => {
        picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
        const onChange = await openPicker();
        await press('Camera');
        await screen.findByText(/^Camera access is denied/, {}, patient);
        expect(picker.launchCameraAsync).not.toHaveBeenCalled();

        const settings = screen.queryByLabelText('Open device settings');
        if (settings) fireEvent.press(settings);
        expect(openSettings).toHaveBeenCalledTimes(canAskAgain ? 0 : 1);

        fireEvent.changeText(screen.getByLabelText('Search pictures'), 'snack');
        await press('snack');
        expect(onChange.mock.calls).toEqual([['symbol:snack']]);
    },
);

test('a photo is stored at 512 px under a relative name, and its copies are deleted', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: 'file:///big', mimeType: 'image/jpeg' }],
    });
    const onChange = await openPicker();
    await press('Photo library');
    await waitFor(() => expect(onChange).toHaveBeenCalled(), patient);

    const [name, bytes] = jest.mocked(photoFiles.write).mock.calls[0];
    expect([name, bytes]).toEqual([expect.stringMatching(/^\w{16}\.jpg$/), 'bytes of file:///small']);
    expect(onChange).toHaveBeenCalledWith(`photo:${name}`);
    expect(mockResize).toHaveBeenCalledWith({ height: 512 });
    expect(mockDeleted).toEqual(['file:///big', 'file:///small']);
});

test('a photo that cannot be saved says why and changes nothing', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///big.png' }] });
    jest.mocked(photoFiles.write).mockRejectedValueOnce(new Error('The disk is full.'));
    const onChange = await openPicker();
    await press('Photo library');
    await screen.findByText('The photo was not saved. The disk is full.', {}, patient);
    expect(onChange).not.toHaveBeenCalled();
});
