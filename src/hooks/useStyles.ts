import { useTheme } from '@/contexts/ThemeContext';
import type { Theme } from '@/styles/theme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const lightStyleCache = new WeakMap<StyleFactory<unknown>, unknown>();
const darkStyleCache = new WeakMap<StyleFactory<unknown>, unknown>();

/** Calls `createStyles` once per theme, however many components use it. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  const cache = theme.isDark ? darkStyleCache : lightStyleCache;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
