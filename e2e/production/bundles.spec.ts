import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Strings of the demo login, the fake Apple sign-in and the fake store. */
const DEV_MARKERS = ['demo@kitroll.example', 'kitroll-demo', '/dev/apple', 'billing-override'];

const BUNDLE_DIRECTORIES = {
  iOS: 'dist/phone/_expo/static/js/ios',
  Android: 'dist/phone/_expo/static/js/android',
  web: 'dist/web/_expo/static/js/web',
};

function findMarkers(directory, markers) {
  const files = readdirSync(directory).map((name) => readFileSync(path.join(directory, name)));
  return markers.filter((marker) => files.some((content) => content.includes(marker)));
}

test('the development bundle contains every marker', () => {
  expect(findMarkers('dev/dist/_expo/static/js/web', DEV_MARKERS)).toEqual(DEV_MARKERS);
});

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  test(`the ${platform} bundle contains the app, and no fake or test login`, () => {
    const appMarker = 'Not a gear label';

    expect(findMarkers(directory, [appMarker, ...DEV_MARKERS])).toEqual([appMarker]);
  });
}
