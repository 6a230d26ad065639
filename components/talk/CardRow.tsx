import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ListRow from '@/components/controls/ListRow';
import Pill from '@/components/controls/Pill';
import Picture from '@/components/pictures/Picture';
import { setCardHidden } from '@/src/services/talk/cards';
import { perform } from '@/src/state/notice';
import type { Student } from '@/src/types/students';
import type { Card } from '@/src/types/talk';

type Props = { card: Card; student?: Student; onEdit: (card: Card) => void };

export default function CardRow({ card, student, onEdit }: Props): ReactElement {
    const hidden = !!student && card.hiddenFor.includes(student.id);
    const notes = [
        hidden && `Hidden for ${student.name}`,
        card.studentId && `Only ${student?.name}`,
        card.speakText !== card.label && `Says “${card.speakText}”`,
    ];
    const verb = hidden ? 'Show' : 'Hide';

    return (
        <ListRow
            title={card.label}
            detail={notes.filter(Boolean).join(' · ')}
            label={`Edit ${card.label}`}
            onPress={() => onEdit(card)}
            leading={
                <View style={hidden && styles.hidden}>
                    <Picture uri={card.imageUri} size={44} />
                </View>
            }
            trailing={
                student && (
                    <Pill
                        title={verb}
                        label={`${verb} ${card.label} for ${student.name}`}
                        onPress={() => void perform(setCardHidden(card.id, student.id, !hidden))}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({ hidden: { opacity: 0.3 } });
