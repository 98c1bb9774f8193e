import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { createContext, type ReactElement, type ReactNode } from 'react';

export const IconFontLoaded = createContext(false);

/** Nothing waits for the font: every icon has words beside it. */
export function IconFont({ children }: { children: ReactNode }): ReactElement {
  const [isLoaded] = useFonts(Feather.font);
  return <IconFontLoaded value={isLoaded}>{children}</IconFontLoaded>;
}
