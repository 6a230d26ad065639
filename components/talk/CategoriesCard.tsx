import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Pill from '@/components/controls/Pill';
import Card from '@/components/layout/Card';
import Row from '@/components/layout/Row';
import { moveCategory, neighborOf } from '@/src/services/talk/categories';
import { perform } from '@/src/state/notice';
import type { Category } from '@/src/types/talk';
import CategoryEditor from './CategoryEditor';
import Swatch from './Swatch';

type Props = { categories: readonly Category[]; open: Category; onOpen: (categoryId: string) => void };

export default function CategoriesCard({ categories, open, onOpen }: Props): ReactElement {
    const [editing, setEditing] = useState<{ category?: Category }>();
    const mover = (step: -1 | 1): { disabled: boolean; onPress: () => void } => ({
        disabled: !neighborOf(categories, open.id, step),
        onPress: () => void perform(moveCategory(open.id, step)),
    });

    return (
        <Card
            title="Categories"
            action={
                <Button
                    kind="secondary"
                    icon="plus"
                    title="Add"
                    label="Add category"
                    onPress={() => setEditing({})}
                />
            }
        >
            <Row wrap role="radiogroup" aria-label="Category to edit">
                {categories.map(({ id, name, color }) => (
                    <Pill
                        key={id}
                        title={name}
                        leading={<Swatch color={color} />}
                        selected={id === open.id}
                        onPress={() => onOpen(id)}
                    />
                ))}
            </Row>
            <Row wrap>
                <IconButton icon="arrow-left" label={`Move ${open.name} earlier`} {...mover(-1)} />
                <IconButton icon="arrow-right" label={`Move ${open.name} later`} {...mover(1)} />
                <Button
                    kind="secondary"
                    icon="pen"
                    title="Edit category"
                    onPress={() => setEditing({ category: open })}
                />
            </Row>
            {editing && (
                <CategoryEditor {...editing} onSaved={onOpen} onClose={() => setEditing(undefined)} />
            )}
        </Card>
    );
}
