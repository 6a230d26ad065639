import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { install, root, run } from './run.mjs';

const dist = join(root, 'dist');

/** Gives the service worker the list of files to keep, and a version that changes when any of them does. */
function writeServiceWorker() {
    const files = readdirSync(dist, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));
    const hash = createHash('sha256');
    for (const file of files) hash.update(readFileSync(file));
    const paths = files.map((file) =>
        `/${relative(dist, file).replaceAll('\\', '/')}`.replace('/index.html', '/'),
    );
    const release = JSON.stringify({ version: hash.digest('hex').slice(0, 16), paths });
    const worker = readFileSync(join(root, 'scripts/web/service-worker.js'), 'utf8');
    writeFileSync(join(dist, 'service-worker.js'), `const release = ${release};\n${worker}`);
}

install();
run('npx expo export -p web --output-dir dist');
writeServiceWorker();
