import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PictureGroup } from '@/src/data/picture-groups';
import { spacing } from '@/src/theme';

import AppText from '../controls/AppText';
import Field, { inputBox, type FieldText } from '../controls/Field';
import Icon from '../controls/Icon';
import Touchable from '../controls/Touchable';
import Picture from './Picture';
import PicturePicker from './PicturePicker';

type Props = FieldText & {
    value?: string;
    onChange: (uri: string) => void;
    /** The group that the picker opens on. */
    group?: PictureGroup;
};

export default function PictureField({ value, onChange, group, ...field }: Props): ReactElement {
    const [open, setOpen] = useState(false);
    const action = `${value ? 'Change' : 'Choose'} ${field.label.toLowerCase()}`;
    return (
        <Field {...field}>
            <Touchable label={action} onPress={() => setOpen(true)} style={styles.box}>
                {value ? <Picture uri={value} size={56} /> : <Icon name="image" size={32} color="quietInk" />}
                <AppText variant="strong" style={styles.action}>
                    {action}
                </AppText>
                <Icon name="chevron-right" size={14} color="quietInk" />
            </Touchable>
            {open && (
                <PicturePicker
                    value={value}
                    firstGroup={group}
                    onClose={() => setOpen(false)}
                    onPick={(uri) => {
                        setOpen(false);
                        onChange(uri);
                    }}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    box: { ...inputBox, minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    action: { flex: 1 },
});
