import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { momentOf, toDate } from '@/src/domain/time/dates';
import { formatClock, formatFullDate } from '@/src/domain/time/format';
import { useNow } from '@/hooks/useNow';

import AppText from './AppText';
import { inputBox } from './Field';
import Touchable from './Touchable';

export type Props = {
    mode: 'date' | 'time';
    label: string;
    value?: string;
    onChange: (value: string) => void;
};

/** The platform's own picker: a dialog on Android, and a wheel below the field on iOS. */
export default function MomentInput({ mode, label, value, onChange }: Props): ReactElement {
    const now = useNow();
    const [open, setOpen] = useState(false);
    const shown = value ? (mode === 'date' ? formatFullDate(value) : formatClock(value)) : `Choose a ${mode}`;
    const picker = {
        mode,
        value: mode === 'date' ? toDate(value || now.date) : toDate(now.date, value || now.time),
        onValueChange: (_: unknown, picked: Date): void => onChange(momentOf(picked)[mode]),
    };

    function press(): void {
        if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
        // The wheel reports only movement, so an empty field takes the value that it opens on.
        if (!value) onChange(now[mode]);
        setOpen(!open);
    }

    return (
        <>
            <Touchable label={`${label}, ${shown}`} onPress={press} style={styles.box}>
                <AppText color={value ? 'ink' : 'quietInk'}>{shown}</AppText>
            </Touchable>
            {open && !!value && <DateTimePicker {...picker} display="spinner" themeVariant="light" />}
        </>
    );
}

const styles = StyleSheet.create({ box: { ...inputBox, justifyContent: 'center' } });
