import { useKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from '@/components/layout/ErrorBoundary';
import SpeechFallback from '@/components/talk/SpeechFallback';
import { noteActivity } from '@/src/state/activity';
import { usePreferences } from '@/src/state/preferences';
import { colors } from '@/src/theme';

import { launch } from './launch';
import Navigation from './navigation';
import RootTrouble from './root-trouble';

void preventAutoHideAsync();

function KeepAwake(): null {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

function noteTouch(): boolean {
    noteActivity();
    return false;
}

function Launched(): ReactElement | null {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    const keepAwake = usePreferences((preferences) => preferences.keepAwake);
    useEffect(() => {
        void launch()
            .then(
                () => setOutcome({}),
                (error: unknown) => setOutcome({ error }),
            )
            .then(hide);
    }, []);
    if (outcome?.error) throw outcome.error;
    if (!outcome) return null;
    return (
        <>
            <Navigation />
            {keepAwake && <KeepAwake />}
        </>
    );
}

export default function App(): ReactElement {
    return (
        <SafeAreaProvider>
            <View style={styles.app} onStartShouldSetResponderCapture={noteTouch} onFocus={noteActivity}>
                <ErrorBoundary
                    fallback={(message, retry) => <RootTrouble message={message} onRetry={retry} />}
                >
                    <Launched />
                </ErrorBoundary>
                <SpeechFallback />
            </View>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.deepGround } });
