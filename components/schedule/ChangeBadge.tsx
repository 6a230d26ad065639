import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHANGE_PICTURE, type ShownChange } from '@/src/domain/schedule/changes';
import { colors, radius, spacing } from '@/src/theme';

import AppText from '../controls/AppText';
import Row from '../layout/Row';
import Picture from '../pictures/Picture';
import ChangePictures from './ChangePictures';

type Props = { change: ShownChange };

export default function ChangeBadge({ change: { gone } }: Props): ReactElement {
    return (
        <Row style={styles.badge}>
            {gone ? (
                <ChangePictures change={{ gone }} size={36} />
            ) : (
                <Picture uri={CHANGE_PICTURE} size={36} />
            )}
            <AppText variant="strong">Changed</AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.infoGround,
    },
});
