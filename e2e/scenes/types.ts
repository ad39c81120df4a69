import type { Page } from '@playwright/test';

import type { ApiClient } from '@/services/apiClient';
import type { seedEvent } from '@tests/support/seed';

import type { createFakeCamera } from '../support/fakeCamera';

/** Shared by the steps of one group. Sign-in and seeding steps fill the optional fields. */
export interface SceneContext extends Partial<Awaited<ReturnType<typeof seedEvent>>> {
  page: Page;
  camera: ReturnType<typeof createFakeCamera>;
  client?: ApiClient;
}

export type Step = (context: SceneContext) => unknown;

/** One state of a screen, sheet or dialog. */
export interface Scene {
  name: string;
  /** Run at phone width, starting from the previous scene of the group. */
  steps: Step[];
  /** Visible once the scene has been reached. */
  text: string | RegExp;
  /** Run at desktop width, for a control that only the desktop layout has. */
  desktopStep?: Step;
}

/** Scenes by group name. A group is one test, and its scenes share a page. */
export type SceneGroups = Record<string, Scene[]>;
