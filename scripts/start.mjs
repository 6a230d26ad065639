import { install, run } from './run.mjs';

install();
run(['npx expo start --go --web', ...process.argv.slice(2)].join(' '));
