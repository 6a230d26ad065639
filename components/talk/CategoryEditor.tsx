import type { ReactElement } from 'react';

import Field from '@/components/controls/Field';
import Pill from '@/components/controls/Pill';
import TextField from '@/components/controls/TextField';
import EditorDialog from '@/components/forms/EditorDialog';
import Row from '@/components/layout/Row';
import { useForm } from '@/hooks/useForm';
import { categorySchema } from '@/src/domain/talk/schema';
import { deleteCategory, saveCategory } from '@/src/services/talk/categories';
import { categoryColors } from '@/src/theme/category-colors';
import type { Category } from '@/src/types/talk';
import Swatch from './Swatch';

type Props = { category?: Category; onSaved: (categoryId: string) => void; onClose: () => void };

export default function CategoryEditor({ category, onSaved, onClose }: Props): ReactElement {
    const { name, color } = category ?? { name: '', color: categoryColors.Blue };
    const form = useForm(`category ${category?.id ?? 'new'}`, { name, color }, categorySchema);

    return (
        <EditorDialog
            title={category ? 'Edit category' : 'New category'}
            form={form}
            save={async (values) => {
                const saved = await saveCategory(values, category?.id);
                onSaved(saved.value.id);
                return saved;
            }}
            done="Category saved"
            remove={
                category?.builtIn === false ? { name, run: () => deleteCategory(category.id) } : undefined
            }
            onClose={onClose}
        >
            <TextField label="Name" {...form.field('name')} />
            <Field label="Color" error={form.errors.color}>
                <Row wrap role="radiogroup" aria-label="Color">
                    {Object.entries(categoryColors).map(([title, value]) => (
                        <Pill
                            key={title}
                            title={title}
                            leading={<Swatch color={value} />}
                            selected={value === form.values.color}
                            onPress={() => form.set({ color: value })}
                        />
                    ))}
                </Row>
            </Field>
        </EditorDialog>
    );
}
