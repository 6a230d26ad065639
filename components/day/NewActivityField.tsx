import { useState, type ReactElement } from 'react';

import Button from '@/components/controls/Button';
import TextField from '@/components/controls/TextField';
import PictureField from '@/components/pictures/PictureField';
import { newActivity } from '@/src/data/activities';
import { tidyText } from '@/src/domain/text/words';
import type { Activity } from '@/src/types/plan';

type Props = { onPick: (activity: Activity) => void };

/** Something that the library lacks. It joins the library when the change is applied. */
export default function NewActivityField({ onPick }: Props): ReactElement {
    const [typed, setTyped] = useState('');
    const [imageUri, setImageUri] = useState(newActivity.imageUri);
    const title = tidyText(typed);
    return (
        <>
            <TextField label="Or name a new activity" maxLength={60} value={typed} onChange={setTyped} />
            {!!title && (
                <>
                    <PictureField label="Picture" value={imageUri} onChange={setImageUri} />
                    <Button
                        kind="secondary"
                        title={`Use ${title}`}
                        onPress={() => onPick({ ...newActivity, id: 'new', title, imageUri })}
                    />
                </>
            )}
        </>
    );
}
