import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { spacing } from '@/src/theme';

import Icon from '../controls/Icon';
import Touchable from '../controls/Touchable';

export type Item = { id: string; title: string };

export type Props<T extends Item> = {
    items: T[];
    renderItem: (item: T, handle: ReactNode) => ReactElement;
    /** Resolves to whether the item now has the other's place. */
    onMove: (item: T, onto: T) => Promise<boolean>;
    header?: ReactElement;
    footer?: ReactElement;
};

const HOLD_MS = 150;

/** The one place that knows the drag library. It scrolls by itself. */
export default function DragList<T extends Item>({
    items,
    renderItem,
    onMove,
    header,
    footer,
}: Props<T>): ReactElement {
    // The list leaves a dropped row where it fell until its data changes, so a refused move redraws it.
    const [refusals, setRefusals] = useState(0);

    async function drop(from: number, to: number): Promise<void> {
        const [item, onto] = [items[from], items[to]];
        if (item && onto && item !== onto && !(await onMove(item, onto))) setRefusals(refusals + 1);
    }

    return (
        <GestureHandlerRootView style={styles.fill}>
            <DraggableFlatList
                key={refusals}
                data={items}
                keyExtractor={({ id }) => id}
                initialNumToRender={20}
                activationDistance={12}
                containerStyle={styles.fill}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                onDragEnd={({ from, to }) => void drop(from, to)}
                renderItem={({ item, drag }) => (
                    <View style={styles.item}>
                        {renderItem(
                            item,
                            <Touchable
                                label={`Hold to drag ${item.title}`}
                                delayLongPress={HOLD_MS}
                                onLongPress={drag}
                                style={styles.handle}
                            >
                                <Icon name="grip-vertical" color="quietInk" />
                            </Touchable>,
                        )}
                    </View>
                )}
            />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    item: { paddingBottom: spacing.sm },
    handle: { alignItems: 'center', justifyContent: 'center' },
});
