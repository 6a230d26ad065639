import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, target } from '@/src/theme';

import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; size?: number; disabled?: boolean };

export default function IconButton({ icon, size = target.staff, ...rest }: Props): ReactElement {
    return (
        <Touchable {...rest} style={[styles.round, { width: size, height: size }]}>
            <Icon name={icon} size={Math.round(size * 0.38)} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    round: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.card,
    },
});
