import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/src/theme';
import type { Student } from '@/src/types/students';

import Icon from '../controls/Icon';
import Picture from '../pictures/Picture';

type Props = { student: Pick<Student, 'avatarUri'>; size?: number };

export default function Avatar({ student: { avatarUri }, size = 44 }: Props): ReactElement {
    const inset = avatarUri?.startsWith('photo:') ? 1 : 0.8;
    return (
        <View style={[styles.round, { width: size, height: size }]}>
            {avatarUri ? (
                <Picture uri={avatarUri} size={size * inset} />
            ) : (
                <Icon name="user" size={size / 2} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    round: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.field,
    },
});
