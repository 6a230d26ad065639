import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { newActivity } from '@/src/data/activities';
import type { FieldErrors } from '@/src/domain/forms/fields';
import { MAX_CHOICES, MAX_STEPS } from '@/src/domain/plan/forms';
import type { Pictured } from '@/src/types/plan';

import AppText from '../controls/AppText';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import TextField from '../controls/TextField';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import PictureField from '../pictures/PictureField';

type Props = {
    name: 'steps' | 'choices';
    value?: Pictured[];
    errors: FieldErrors;
    onChange: (parts: Pictured[]) => void;
};

const kinds = {
    steps: {
        title: 'Steps',
        noun: 'Step',
        max: MAX_STEPS,
        hint: 'Break the task into pictures, such as water, soap, rinse, dry.',
    },
    choices: {
        title: 'Choices',
        noun: 'Choice',
        max: MAX_CHOICES,
        hint: 'Let the student pick one of two to four pictures.',
    },
};

/** The steps inside a task, or the pictures to choose between. */
export default function PartsField({ name, value = [], errors, onChange }: Props): ReactElement {
    const { title, noun, max, hint } = kinds[name];
    const change = (at: number, changes: Partial<Pictured>): void =>
        onChange(value.map((part, index) => (index === at ? { ...part, ...changes } : part)));
    return (
        <Card title={title}>
            <AppText
                variant="small"
                color={errors[name] ? 'danger' : 'quietInk'}
                role={errors[name] ? 'alert' : undefined}
            >
                {errors[name] ?? hint}
            </AppText>
            {value.map((part, index) => {
                const label = `${noun} ${index + 1}`;
                return (
                    <Stack key={index} gap="sm">
                        <Row style={styles.row}>
                            <View style={styles.title}>
                                <TextField
                                    label={label}
                                    value={part.title}
                                    error={errors[`${name}[${index}].title`]}
                                    onChange={(text) => change(index, { title: text })}
                                />
                            </View>
                            <IconButton
                                icon="trash"
                                label={`Remove ${label}`}
                                onPress={() => onChange(value.filter((_, at) => at !== index))}
                            />
                        </Row>
                        <PictureField
                            label={`${label} picture`}
                            value={part.imageUri}
                            onChange={(imageUri) => change(index, { imageUri })}
                        />
                    </Stack>
                );
            })}
            {value.length < max && (
                <Button
                    kind="secondary"
                    icon="plus"
                    title={`Add ${noun.toLowerCase()}`}
                    onPress={() => onChange([...value, { title: '', imageUri: newActivity.imageUri }])}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, title: { flex: 1 } });
