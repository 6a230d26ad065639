import type { ReactElement } from 'react';

import TextField from '@/components/controls/TextField';
import EditorDialog from '@/components/forms/EditorDialog';
import NumberField from '@/components/forms/NumberField';
import OwnerField from '@/components/forms/OwnerField';
import PictureField from '@/components/pictures/PictureField';
import { useForm } from '@/hooks/useForm';
import { rewardSchema } from '@/src/domain/rewards/schema';
import { deleteReward, saveReward, type RewardForm } from '@/src/services/rewards/edit';
import type { Reward } from '@/src/types/points';

type Props = { reward?: Reward; onClose: () => void };

const blank: RewardForm = { name: '', imageUri: 'symbol:prize-box', cost: 5 };

export default function RewardEditor({ reward, onClose }: Props): ReactElement {
    const form = useForm<RewardForm>(`reward ${reward?.id ?? 'new'}`, reward ?? blank, rewardSchema);
    return (
        <EditorDialog
            title={reward ? 'Edit reward' : 'New reward'}
            form={form}
            save={(values) => saveReward(values, reward?.id)}
            done="Reward saved"
            remove={reward && { name: reward.name, run: () => deleteReward(reward.id) }}
            onClose={onClose}
        >
            <TextField label="Name" {...form.field('name')} />
            <NumberField label="Cost" hint="From 1 to 999 points." {...form.field('cost')} />
            <PictureField label="Picture" group="Play and rewards" {...form.field('imageUri')} />
            <OwnerField label="Who can ask for it" {...form.field('studentId')} />
        </EditorDialog>
    );
}
