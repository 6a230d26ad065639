import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { colors, radius, spacing } from '@/src/theme';
import type { Pickable } from '@/src/types/pictures';

import AppText from '../controls/AppText';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Grid from '../layout/Grid';
import Picture from './Picture';

type Props = { pictures: readonly Pickable[]; value?: string; onPick: (uri: string) => void };

const rowsAtOnce = 12;
const tileWidth = 120;

export default function PictureChoices({ pictures, value, onPick }: Props): ReactElement {
    const [rows, setRows] = useState(rowsAtOnce);
    const columns = Math.min(7, Math.max(2, Math.floor(useLayout().width / tileWidth)));
    const shown = pictures.slice(0, rows * columns);
    return (
        <>
            <Grid columns={columns} gap="sm">
                {shown.map(({ imageUri, label }) => (
                    <Touchable
                        key={imageUri}
                        label={label}
                        onPress={() => onPick(imageUri)}
                        style={[styles.tile, imageUri === value && styles.chosen]}
                    >
                        <Picture uri={imageUri} size={60} />
                        <AppText variant="small" center numberOfLines={2} style={styles.label}>
                            {label}
                        </AppText>
                    </Touchable>
                ))}
            </Grid>
            {shown.length < pictures.length && (
                <Button
                    kind="secondary"
                    title={`Show more (${pictures.length - shown.length} left)`}
                    onPress={() => setRows(rows + rowsAtOnce)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        paddingVertical: spacing.sm,
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: colors.cardBorder,
        backgroundColor: colors.field,
    },
    chosen: { borderColor: colors.deepGround },
    label: { maxWidth: '100%', fontSize: 13 },
});
