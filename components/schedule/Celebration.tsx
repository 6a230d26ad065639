import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';

import type { Supports } from '@/src/types/students';

import Picture from '../pictures/Picture';

type Props = { kind: Supports['celebration'] };

const SIZE = 200;
const BURST = ['symbol:star', 'symbol:balloon', 'symbol:star', 'symbol:party'];
const SPARKS = [...BURST, ...BURST];

type SparkProps = { uri: string; turn: number; progress: SharedValue<number> };

function Spark({ uri, turn, progress }: SparkProps): ReactElement {
    const flight = useAnimatedStyle(() => ({
        opacity: Math.min(1, progress.get() * 2),
        transform: [
            { translateX: Math.cos(turn * 2 * Math.PI) * progress.get() * SIZE * 0.62 },
            { translateY: Math.sin(turn * 2 * Math.PI) * progress.get() * SIZE * 0.42 },
        ],
    }));
    return (
        <Animated.View style={[styles.spark, flight]}>
            <Picture uri={uri} size={40} />
        </Animated.View>
    );
}

/** A star that grows once and stays. With Reduce Motion it is simply there. */
export default function Celebration({ kind }: Props): ReactElement {
    const still = useReducedMotion();
    const lively = kind === 'lively';
    const progress = useSharedValue(still ? 1 : 0);
    useEffect(() => {
        const easing = Easing.out(lively ? Easing.back(2) : Easing.cubic);
        if (!still) progress.set(withTiming(1, { duration: lively ? 900 : 1400, easing }));
    }, [lively, progress, still]);
    const growth = useAnimatedStyle(() => ({
        transform: [
            { scale: 0.4 + 0.6 * progress.get() },
            { rotate: `${lively ? (progress.get() - 1) * 180 : 0}deg` },
        ],
    }));
    return (
        <View testID={`celebration-${kind}`} style={styles.stage}>
            {lively &&
                SPARKS.map((uri, index) => (
                    <Spark key={index} uri={uri} turn={index / SPARKS.length} progress={progress} />
                ))}
            <Animated.View style={growth}>
                <Picture uri="symbol:star" size={lively ? 140 : 180} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { alignSelf: 'stretch', height: SIZE, alignItems: 'center', justifyContent: 'center' },
    spark: { position: 'absolute' },
});
