import { useState, type DragEvent, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { spacing, target } from '@/src/theme';

import Icon from '../controls/Icon';
import type { Item, Props } from './DragList';

/** The browser's own drag and drop, because the phone's drag list takes no touch on the web. */
export default function DragList<T extends Item>({
    items,
    renderItem,
    onMove,
    header,
    footer,
}: Props<T>): ReactElement {
    const [dragged, setDragged] = useState<T>();

    function start(event: DragEvent<HTMLElement>, item: T): void {
        const row = event.currentTarget.closest('[data-row]');
        event.dataTransfer.setData('text/plain', item.title);
        if (row) event.dataTransfer.setDragImage(row, target.staff / 2, target.staff / 2);
        setDragged(item);
    }

    function drop(event: DragEvent, onto: T): void {
        event.preventDefault();
        if (dragged && dragged.id !== onto.id) void onMove(dragged, onto);
    }

    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            {header}
            {items.map((item) => (
                <div
                    key={item.id}
                    data-row
                    onDragOver={(event) => event.preventDefault()}
                    onDrop={(event) => drop(event, item)}
                    style={{ paddingBottom: spacing.sm, opacity: dragged?.id === item.id ? 0.5 : 1 }}
                >
                    {renderItem(
                        item,
                        <div
                            draggable
                            title={`Drag ${item.title}`}
                            onDragStart={(event) => start(event, item)}
                            onDragEnd={() => setDragged(undefined)}
                            style={handle}
                        >
                            <Icon name="grip-vertical" color="quietInk" />
                        </div>,
                    )}
                </div>
            ))}
            {footer}
        </ScrollView>
    );
}

const handle = {
    display: 'grid',
    placeItems: 'center',
    flex: 'none',
    width: target.staff,
    height: target.staff,
    cursor: 'grab',
} as const;
