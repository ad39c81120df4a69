import { SCENE_GROUPS } from '../scenes/sceneGroups';
import { visitScenes } from '../scenes/visitScenes';
import { test } from '../support/cameraFixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }, DESKTOP_VIEWPORT];

for (const [groupName, scenes] of Object.entries(SCENE_GROUPS)) {
  test(`renders the ${groupName} scenes`, async ({ page, camera }) => {
    await visitScenes({ page, camera }, scenes, VIEWPORTS, ({ sceneName, width, colorScheme }) =>
      page.screenshot({
        path: `screenshots/${width}-${colorScheme}/${groupName}.${sceneName}.png`,
      }),
    );
  });
}
