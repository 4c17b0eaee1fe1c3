import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** A Chromium on PATH. Without one, Playwright uses its own. */
export const chromiumOnPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);
