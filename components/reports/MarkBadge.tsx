import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme';
import type { TaskMark } from '@/src/types/reports';

import Icon from '../controls/Icon';

type Props = { mark: TaskMark };

const icons = {
    done: 'check',
    helped: 'hand',
    notDone: undefined,
    excused: 'minus',
    open: 'ellipsis',
} as const;

/** Each mark has its own shape, so that the grid reads without colour. */
export default function MarkBadge({ mark }: Props): ReactElement {
    const icon = icons[mark];
    return (
        <View style={[styles.badge, styles[mark]]}>
            {icon && <Icon name={icon} size={13} color={mark === 'done' ? 'onDeep' : 'ink'} />}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { width: 26, height: 26, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
    done: { backgroundColor: colors.ink },
    helped: { backgroundColor: colors.accent },
    notDone: { borderWidth: 1.5, borderColor: colors.ink },
    excused: {},
    open: {},
});
