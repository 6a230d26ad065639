import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, spacing, text } from '@/src/theme';
import { noteActivity } from '@/src/state/activity';

import Field, { inputBox, type FieldText } from './Field';

type Props = FieldText &
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
        value: string;
        onChange: (value: string) => void;
    };

export default function TextField({ label, hint, error, onChange, ...input }: Props): ReactElement {
    return (
        <Field label={label} hint={hint} error={error}>
            <TextInput
                autoComplete="off"
                placeholderTextColor={colors.quietInk}
                {...input}
                aria-label={label}
                onChangeText={(value) => {
                    noteActivity();
                    onChange(value);
                }}
                style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong]}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    input: { ...inputBox, fontFamily: text.body.fontFamily, fontSize: text.body.fontSize, color: colors.ink },
    tall: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
    wrong: { borderColor: colors.danger },
});
