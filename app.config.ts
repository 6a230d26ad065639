import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Visual Schedule AAC',
    slug: 'visual-schedule-aac',
    version: '1.0.0',
    orientation: 'default',
    userInterfaceStyle: 'light',
    backgroundColor: '#061B33',
    ios: { bundleIdentifier: 'org.visualscheduleaac.app', supportsTablet: true },
    android: {
        package: 'org.visualscheduleaac.app',
        allowBackup: false,
        blockedPermissions: [
            // A development build needs the network to reach Metro.
            ...(process.env.ALLOW_METRO ? [] : ['android.permission.INTERNET']),
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    web: { output: 'single' },
    plugins: [
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-image-picker', { microphonePermission: false }],
        [
            'expo-audio',
            { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
        ],
    ],
    experiments: { reactCompiler: true },
};

export default config;
