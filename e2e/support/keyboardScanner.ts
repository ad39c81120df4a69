/**
 * Types `payload` and Enter as a USB scanner does. `keyboard.type` waits for the page after each
 * key, so on a busy machine its timestamps would be as far apart as a person's.
 */
export async function typeScan(page, payload) {
  const devTools = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (const key of [...payload, 'Enter']) {
    const text = key === 'Enter' ? '\r' : key;
    await devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', key, text, timestamp });
    await devTools.send('Input.dispatchKeyEvent', { type: 'keyUp', key, timestamp });
  }
}
