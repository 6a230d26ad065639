import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDate, isTime } from '@/src/domain/time/dates';

import Row from '../layout/Row';
import Field, { type FieldText } from './Field';
import IconButton from './IconButton';
import MomentInput from './MomentInput';

export type MomentFieldProps = FieldText & {
    value?: string;
    /** Called only with a whole, real date or time. */
    onChange: (value: string) => void;
    /** Makes the field optional, with a button that empties it. */
    onClear?: () => void;
};

type Props = MomentFieldProps & { mode: 'date' | 'time' };

export default function MomentField({ mode, value, onChange, onClear, ...field }: Props): ReactElement {
    // A browser reports a date while it is still being typed, as "" or with the year 0002.
    const [partial, setPartial] = useState<{ text: string; over?: string }>();

    function change(text: string): void {
        const whole = mode === 'date' ? isDate(text) && text >= '2000' : isTime(text);
        setPartial(whole ? undefined : { text, over: value });
        if (whole) onChange(text);
        else if (!text) onClear?.();
    }

    const shown = partial && partial.over === value ? partial.text : value;
    return (
        <Field {...field}>
            <Row>
                <View style={styles.input} onBlur={() => setPartial(undefined)}>
                    <MomentInput mode={mode} label={field.label} value={shown} onChange={change} />
                </View>
                {onClear && !!value && (
                    <IconButton icon="xmark" label={`Clear ${field.label}`} onPress={onClear} />
                )}
            </Row>
        </Field>
    );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, flexShrink: 1, minWidth: 130 } });
