import { screen } from '@testing-library/react-native/pure';

function findStrayText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(findStrayText);
}

// A string outside a Text is an error on a phone, which the test renderer does not report.
afterEach(() => {
  if (!screen.isDetached) expect(findStrayText(screen.toJSON())).toEqual([]);
});
