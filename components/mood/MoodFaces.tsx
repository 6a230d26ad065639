import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/controls/Icon';
import Tile from '@/components/controls/Tile';
import Grid from '@/components/layout/Grid';
import { useLayout } from '@/hooks/useLayout';
import { moods } from '@/src/data/moods';
import { colors, radius, spacing } from '@/src/theme';
import type { Mood, MoodFace } from '@/src/types/mood';

type Props = { chosen?: Mood; onChoose: (face: MoodFace) => void };

/** Every face has the same color, so that none looks like the right answer. */
export default function MoodFaces({ chosen, onChoose }: Props): ReactElement {
    const { wide } = useLayout();
    const size = wide ? 104 : 60;
    return (
        <Grid columns={wide ? 5 : 3} gap="sm">
            {moods.map((face) => (
                <Tile
                    key={face.mood}
                    large
                    title={face.mood}
                    picture={
                        <View style={styles.face}>
                            <View style={styles.features} />
                            <Icon name={face.icon} size={size} color="accent" />
                        </View>
                    }
                    onPress={() => onChoose(face)}
                    style={[styles.tile, face.mood === chosen && styles.chosen]}
                />
            ))}
        </Grid>
    );
}

const styles = StyleSheet.create({
    tile: { borderWidth: 3 },
    chosen: { borderColor: colors.ink, backgroundColor: colors.infoGround },
    face: { marginTop: spacing.xs },
    // The icon's eyes and mouth are holes, and this shows through them.
    features: { position: 'absolute', inset: '8%', borderRadius: radius.pill, backgroundColor: colors.ink },
});
