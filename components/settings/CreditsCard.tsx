import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '../controls/AppText';
import Card from '../layout/Card';

const credits = {
    Pictures:
        'OpenMoji (openmoji.org), CC BY-SA 4.0, some pictures modified or combined. The symbols drawn for this app are under the same licence. They are model-drawn and model-labelled, and no speech therapist has reviewed them.',
    'Core words':
        'The Universal Core word list is from the Center for Literacy and Disability Studies, UNC Chapel Hill.',
    'Type and icons': 'Lexend and the Font Awesome Free icon font, both under the SIL Open Font License 1.1.',
    'This app': 'Free software under the MIT licence. It has no account, no advertising and no tracking.',
};

export default function CreditsCard(): ReactElement {
    return (
        <Card title="Credits">
            {Object.entries(credits).map(([title, credit]) => (
                <View key={title}>
                    <AppText variant="smallStrong">{title}</AppText>
                    <AppText variant="small" color="quietInk">
                        {credit}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}
