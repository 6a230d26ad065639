import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** On iOS the silent switch would otherwise take a child's voice away. */
export async function speakInSilentMode(): Promise<void> {
    if (Platform.OS === 'ios') await setAudioModeAsync({ playsInSilentMode: true });
}
