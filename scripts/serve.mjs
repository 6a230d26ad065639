#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import handler from 'serve-handler';

// A browser keeps records by address, so the port must be the same every time.
const port = Number(process.argv[2] ?? 4173);
const options = { public: fileURLToPath(new URL('../dist', import.meta.url)), directoryListing: false };

createServer((request, response) => handler(request, response, options)).listen(port, '127.0.0.1', () =>
    console.log(`Visual Schedule AAC is at http://127.0.0.1:${port}`),
);
