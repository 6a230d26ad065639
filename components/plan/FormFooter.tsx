import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldErrors } from '@/src/domain/forms/fields';

import AppText from '../controls/AppText';
import Button from '../controls/Button';
import Row from '../layout/Row';

type Props = {
    form: { errors: FieldErrors; dirty: boolean; discard(): void };
    title: string;
    disabled?: boolean;
    onSave: () => void;
    children?: ReactNode;
};

/** Save for a long form, whose wrong field may have scrolled out of view. */
export default function FormFooter({ form, title, disabled, onSave, children }: Props): ReactElement {
    return (
        <>
            {Object.keys(form.errors).length > 0 && (
                <AppText variant="smallStrong" color="danger" center>
                    Not saved. Check the fields marked in red.
                </AppText>
            )}
            <Row wrap>
                {form.dirty && <Button kind="secondary" title="Discard" onPress={form.discard} />}
                {children}
                <Button title={title} disabled={disabled} onPress={onSave} style={styles.save} />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
