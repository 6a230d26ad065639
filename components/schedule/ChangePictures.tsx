import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ShownChange } from '@/src/domain/schedule/changes';
import { colors } from '@/src/theme';

import Icon from '../controls/Icon';
import Row from '../layout/Row';
import Picture from '../pictures/Picture';

type Props = { change: Pick<ShownChange, 'gone' | 'coming'>; size: number };

/** The old picture, crossed out, beside the new one. */
export default function ChangePictures({ change: { gone, coming }, size }: Props): ReactElement {
    const goneSize = coming ? Math.round(size * 0.75) : size;
    return (
        <Row gap="xs" aria-hidden>
            {gone && (
                <View testID="crossed-out">
                    <Picture uri={gone.imageUri} size={goneSize} />
                    <Svg width={goneSize} height={goneSize} viewBox="0 0 100 100" style={styles.cross}>
                        <Line x1={8} y1={8} x2={92} y2={92} stroke={colors.card} strokeWidth={13} />
                        <Line
                            x1={8}
                            y1={8}
                            x2={92}
                            y2={92}
                            stroke={colors.ink}
                            strokeWidth={7}
                            strokeLinecap="round"
                        />
                    </Svg>
                </View>
            )}
            {gone && coming && <Icon name="arrow-right" size={Math.round(size / 4)} />}
            {coming && <Picture uri={coming.imageUri} size={size} />}
        </Row>
    );
}

const styles = StyleSheet.create({ cross: { position: 'absolute' } });
