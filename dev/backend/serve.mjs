import { runWithLocalBackend } from './localBackend.mjs';
import { runScript } from './prerequisites.mjs';

await runScript(() =>
  runWithLocalBackend(({ exitPromise }) => {
    console.log('The emulators are ready. Run `npx jest PATTERN` beside them; Ctrl-C stops them.');
    return exitPromise;
  }),
);
