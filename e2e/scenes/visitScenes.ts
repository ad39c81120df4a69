import { expect, test, type ViewportSize } from '@playwright/test';

import { waitForText } from './steps';
import type { Scene, SceneContext, Step } from './types';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';
import { waitForStableLayout } from '../support/layout';

interface SceneVariant {
  sceneName: string;
  width: number;
  colorScheme: 'light' | 'dark';
}

async function reachScene(context: SceneContext, steps: Step[], text: Scene['text']) {
  for (const runStep of steps) {
    await waitForStableLayout(context.page);
    await runStep(context);
  }
  await waitForText(text)(context);
  // Leaves no control in its hover state.
  await context.page.mouse.move(0, 0);
  // `text` can be visible before a dialog has opened or closed.
  await waitForStableLayout(context.page);
}

/** Reaches each scene once, then calls `inspectVariant` at each viewport in both colour schemes. */
export async function visitScenes(
  context: SceneContext,
  scenes: Scene[],
  viewports: ViewportSize[],
  inspectVariant: (variant: SceneVariant) => Promise<unknown>,
) {
  test.slow();
  const { page } = context;
  const colorSchemes: SceneVariant['colorScheme'][] = ['light', 'dark'];
  // Accepts the browser's prompt when a step leaves a page that has unsaved edits.
  page.on('dialog', (dialog) => dialog.accept());

  for (const scene of scenes) {
    await test.step(scene.name, async () => {
      await page.setViewportSize(PHONE_VIEWPORT);
      await reachScene(context, scene.steps, scene.text);
      const dialogCount = await page.getByRole('dialog').count();
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        if (viewport === DESKTOP_VIEWPORT && scene.desktopStep) {
          await reachScene(context, [scene.desktopStep], scene.text);
        }
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(page);
          await inspectVariant({ sceneName: scene.name, width: viewport.width, colorScheme });
        }
        await expect(page.getByRole('dialog'), 'the resize must keep the sheet').toHaveCount(
          dialogCount,
        );
        // The next viewport starts in the current scheme, which halves the theme changes.
        colorSchemes.reverse();
      }
    });
  }
}
