import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/controls/AppText';
import Icon from '@/components/controls/Icon';
import Row from '@/components/layout/Row';
import { colors, radius, spacing } from '@/src/theme';

type Props = { text: string; refusal?: boolean };

export default function Caution({ text, refusal }: Props): ReactElement {
    const ink = refusal ? 'danger' : 'info';
    return (
        <Row style={[styles.box, refusal && styles.refusal]}>
            <Icon name={refusal ? 'triangle-exclamation' : 'circle-info'} size={16} color={ink} />
            <AppText variant="small" color={ink} role={refusal ? 'alert' : undefined} style={styles.text}>
                {text}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    box: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.infoGround },
    refusal: { backgroundColor: colors.dangerGround },
    text: { flex: 1 },
});
