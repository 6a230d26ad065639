import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/controls/AppText';
import Button from '@/components/controls/Button';
import Icon from '@/components/controls/Icon';
import Tile from '@/components/controls/Tile';
import Row from '@/components/layout/Row';
import Picture from '@/components/pictures/Picture';
import { useLayout } from '@/hooks/useLayout';
import { clearStrip, removeLastCard } from '@/src/state/strip';
import { colors, radius, spacing, target } from '@/src/theme';
import type { Card } from '@/src/types/talk';

type Props = { cards: readonly Card[]; onSpeak: () => void };

export default function SentenceStrip({ cards, onSpeak }: Props): ReactElement {
    const { wide } = useLayout();
    const scroller = useRef<ScrollView>(null);
    return (
        <View style={[styles.bar, wide && styles.across]}>
            <View role="group" aria-label="Sentence" style={[styles.strip, wide && styles.grow]}>
                <ScrollView
                    ref={scroller}
                    horizontal
                    contentContainerStyle={styles.words}
                    onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
                >
                    {cards.map((card, place) => (
                        <View key={place} style={styles.word}>
                            <Picture uri={card.imageUri} size={44} />
                            <AppText variant="smallStrong">{card.label}</AppText>
                        </View>
                    ))}
                    {!cards.length && <AppText color="quietInk">Tap cards to build a sentence.</AppText>}
                </ScrollView>
            </View>
            <Row>
                <Button
                    large
                    title="Speak"
                    icon="volume-high"
                    onPress={onSpeak}
                    style={!wide && styles.grow}
                />
                <Tile
                    title="Backspace"
                    picture={<Icon name="delete-left" size={24} />}
                    onPress={removeLastCard}
                    style={styles.key}
                />
                <Tile
                    title="Clear"
                    picture={<Icon name="broom" size={24} />}
                    onPress={clearStrip}
                    style={styles.key}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.sm },
    across: { flexDirection: 'row' },
    grow: { flex: 1 },
    strip: {
        overflow: 'hidden',
        borderWidth: 2,
        borderRadius: radius.tile,
        borderColor: colors.ink,
        backgroundColor: colors.field,
    },
    words: { minHeight: 72, alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md },
    word: { alignItems: 'center' },
    key: { flexGrow: 0, minWidth: 72, minHeight: target.student, gap: 2, paddingVertical: 0 },
});
