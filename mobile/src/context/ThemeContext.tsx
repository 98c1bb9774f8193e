import { remembered } from '@home-safety/domain';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { buildTheme, type Theme } from '../theme';
import { IconFont } from './IconFont';
import { useSystemTextScale } from './useSystemTextScale';

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ boost, children }: { boost: boolean; children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const systemScale = useSystemTextScale();
  const { width } = useWindowDimensions();
  const theme = useMemo(
    () => buildTheme({ isDark, systemScale, boost, width }),
    [isDark, systemScale, boost, width],
  );
  return (
    <ThemeContext value={theme}>
      <IconFont>{children}</IconFont>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it.');
  return theme;
}

/** Makes a hook for a style sheet that is built once for each theme, however many components use it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheetFor = remembered((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
