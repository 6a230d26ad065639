import { seededRandom } from '../../testing/seeded';
import { setStage } from './actions';
import { overwritingStore, shippedStore, type Store } from './device';
import { cutPowerAtRandom } from './power-cuts';
import { failEachOperation, type Count } from './trials';

const POWER_CUT_RUNS = 2000;

const sum = (counts: Count[]): Count => ({
    runs: counts.reduce((runs, count) => runs + count.runs, 0),
    losses: counts.flatMap((count) => count.losses),
});

function print(title: string, { runs, losses }: Count): void {
    console.log(
        `${title.padEnd(28)}${String(runs).padStart(6)} runs${String(losses.length).padStart(6)} losses`,
    );
}

async function tryActions(store: Store): Promise<Map<string, Count>> {
    const stage = await setStage(store);
    const counts = new Map<string, Count>();
    for (const [title, action] of Object.entries(stage.actions)) {
        counts.set(title, await failEachOperation(stage, action, seededRandom(1)));
    }
    return counts;
}

async function main(): Promise<void> {
    const counts = await tryActions(shippedStore);
    counts.set('Power cuts', await cutPowerAtRandom(POWER_CUT_RUNS));
    const control = sum([...(await tryActions(overwritingStore)).values()]);
    for (const [title, { losses }] of counts) {
        for (const loss of losses.slice(0, 5)) console.error(`${title}: ${loss}`);
    }
    for (const [title, count] of counts) print(title, count);
    const total = sum([...counts.values()]);
    print('Plain overwrite (must lose)', control);
    print('Shipped storage', total);
    process.exitCode = total.losses.length || !control.losses.length ? 1 : 0;
}

void main();
