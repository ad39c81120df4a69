import { ACCOUNT_SCENES } from './accountScenes';
import { EVENT_SCENES } from './eventScenes';
import { FILE_SCENES } from './fileScenes';
import { LONG_NAME_SCENES } from './longNameScenes';
import { RECORD_SCENES } from './recordScenes';
import { SCANNER_SCENES } from './scannerScenes';
import { SYNC_SCENES } from './syncScenes';
import type { SceneGroups } from './types';

/** Every screen, sheet and dialog. The screenshot gallery and the accessibility test share it. */
export const SCENE_GROUPS: SceneGroups = {
  ...EVENT_SCENES,
  ...SYNC_SCENES,
  ...LONG_NAME_SCENES,
  ...RECORD_SCENES,
  ...SCANNER_SCENES,
  ...FILE_SCENES,
  ...ACCOUNT_SCENES,
};
