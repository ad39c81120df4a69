import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import type { ColorName, Colors } from './tokens/colors';

// The web app converts an inline style on every render, and a created one only once.

type ColorStyles<Property extends string> = Record<ColorName, Record<Property, string>>;

function createColorStyles<Property extends 'color' | 'backgroundColor'>(
  colors: Colors,
  property: Property,
): ColorStyles<Property> {
  const entries = Object.entries(colors).map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export function createTextColorStyles({ colors }: Theme): ColorStyles<'color'> {
  return createColorStyles(colors, 'color');
}

export function createBackgroundStyles({ colors }: Theme): ColorStyles<'backgroundColor'> {
  return createColorStyles(colors, 'backgroundColor');
}
