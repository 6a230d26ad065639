import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveStudent } from '@/hooks/useActiveStudent';
import { useNav } from '@/hooks/useNav';
import { target } from '@/src/theme';

import IconButton from '../controls/IconButton';
import Tile from '../controls/Tile';
import Picture from '../pictures/Picture';
import Header from './Header';
import Screen from './Screen';

type Props = { label?: string; title: string; footer?: ReactNode; scroll?: boolean; children?: ReactNode };

/** Back and Talk stand in the same two corners on every student screen. */
export default function StudentScreen({ label, title, ...rest }: Props): ReactElement {
    const nav = useNav();
    const student = useActiveStudent();
    const isTalk = useRoute().name === 'Talk';
    const size = student?.supports.targets === 'extraLarge' ? target.extraLarge : target.student;
    const talk = (
        <Tile
            title="Talk"
            picture={<Picture uri="symbol:talk" size={38} />}
            onPress={() => nav.navigate('Talk')}
            style={[styles.talk, { minWidth: size, minHeight: size }]}
        />
    );
    const back = <IconButton icon="chevron-left" label="Back" size={size} onPress={() => nav.goBack()} />;
    return (
        <Screen
            {...rest}
            header={
                <Header label={label ?? student?.name} title={title} left={back} right={!isTalk && talk} />
            }
        />
    );
}

const styles = StyleSheet.create({ talk: { gap: 0, paddingVertical: 0 } });
