// Draws the app's icons and splash picture from assets/icon/mark.svg: npx tsx scripts/symbols/icons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { colors } from '../../src/theme/colors';
import { findChromium } from '../programs';

const icons = [
    { name: 'icon', size: 1024, share: 0.72, ground: colors.deepGround },
    // Android crops this one to a shape of the launcher's choosing.
    { name: 'adaptive', size: 1024, share: 0.5, ground: 'transparent' },
    { name: 'splash', size: 512, share: 0.7, ground: 'transparent' },
    { name: 'favicon', size: 96, share: 0.84, ground: colors.deepGround },
];

async function drawIcons(): Promise<void> {
    const mark = readFileSync('assets/icon/mark.svg', 'utf8');
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const { name, size, share, ground } of icons) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(
            `<style>body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
            svg { width: ${size * share}px }</style>${mark}`,
        );
        await page.screenshot({ path: `assets/icon/${name}.png`, omitBackground: true });
    }
    await browser.close();
}

void drawIcons();
