import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { describeBar, describeSeries, layChart, type Series } from '@/src/domain/reports/chart';
import { colors, fonts, text } from '@/src/theme';

import Touchable from '../controls/Touchable';

type Props = { series: Series; plotHeight?: number; onPressBar?: (key: string) => void };

/** In ems. With narrower columns the numbers collide, so the chart scrolls sideways instead. */
const NARROWEST_COLUMN = 4.6;

export default function BarChart({ series, plotHeight = 110, onPressBar }: Props): ReactElement {
    const [room, setRoom] = useState(0);
    const fontSize = text.label.fontSize * Math.max(1, useWindowDimensions().fontScale);
    const width = Math.max(room, series.bars.length * NARROWEST_COLUMN * fontSize);
    const { height, baseline, targetY, rects, texts } = layChart(series, { width, plotHeight, fontSize });

    return (
        <ScrollView
            horizontal
            tabIndex={width > room && !onPressBar ? 0 : undefined}
            style={styles.scroller}
            onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.width))}
        >
            <View>
                <View accessible role="img" aria-label={describeSeries(series)}>
                    <Svg width={width} height={height}>
                        {rects.map(({ key, hollow, ...box }) => (
                            <Rect
                                key={key}
                                {...box}
                                rx={4}
                                fill={hollow ? colors.card : colors.ink}
                                stroke={colors.ink}
                                strokeDasharray={hollow ? '5 3' : undefined}
                                strokeWidth={1.5}
                            />
                        ))}
                        <Line x2={width} y1={baseline} y2={baseline} stroke={colors.fieldBorder} />
                        {targetY !== undefined && (
                            <Line
                                x2={width}
                                y1={targetY}
                                y2={targetY}
                                stroke={colors.controlBorder}
                                strokeWidth={2}
                                strokeDasharray="8 4"
                            />
                        )}
                        {texts.map(({ x, y, text: words, strong }) => (
                            <Text
                                key={`${x} ${y}`}
                                x={x}
                                y={y}
                                textAnchor="middle"
                                fontSize={fontSize}
                                fontFamily={strong ? fonts.bold : fonts.regular}
                                fill={strong ? colors.ink : colors.quietInk}
                            >
                                {words}
                            </Text>
                        ))}
                    </Svg>
                </View>
                {onPressBar && (
                    <View style={[StyleSheet.absoluteFill, styles.targets]}>
                        {series.bars.map((bar) => (
                            <Touchable
                                key={bar.key}
                                label={`Open ${describeBar(bar)}`}
                                onPress={() => onPressBar(bar.key)}
                                style={styles.target}
                            />
                        ))}
                    </View>
                )}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0 },
    targets: { flexDirection: 'row' },
    target: { flex: 1 },
});
