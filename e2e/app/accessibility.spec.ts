import axe from 'axe-core';

import { SCENE_GROUPS } from '../scenes/sceneGroups';
import { visitScenes } from '../scenes/visitScenes';
import { test } from '../support/cameraFixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';
import { expect } from '../support/fixtures';
import { waitForStableLayout } from '../support/layout';

const VIEWPORTS = [PHONE_VIEWPORT, DESKTOP_VIEWPORT];
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  selectors: false,
};

function findViolations(page) {
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }, AXE_OPTIONS);
}

/** A toast can leave the page during a run, so a violation is confirmed by a second run. */
async function findPersistentViolations(page) {
  if ((await findViolations(page)).length === 0) return [];
  await waitForStableLayout(page);
  return findViolations(page);
}

for (const [groupName, scenes] of Object.entries(SCENE_GROUPS)) {
  test(`meets WCAG 2.2 AA in the ${groupName} scenes`, async ({ page, camera }) => {
    await page.addInitScript(axe.source);

    await visitScenes({ page, camera }, scenes, VIEWPORTS, async (variant) => {
      expect.soft(await findPersistentViolations(page), JSON.stringify(variant)).toEqual([]);
    });
  });
}
