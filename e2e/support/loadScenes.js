import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/**
 * Returns every screen and state of the app. Each file in e2e/scenes exports `SCENES`, a list of
 * `{name, scenario?, show?(app)}` where `app` comes from createAppDriver.
 */
export function loadScenes() {
  return readdirSync(SCENES_DIRECTORY).flatMap(
    (fileName) => require(path.join(SCENES_DIRECTORY, fileName)).SCENES,
  );
}
