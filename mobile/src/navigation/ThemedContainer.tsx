import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { useTheme } from '../components';
import { t } from '../i18n';

interface ThemedContainerProps {
  container?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>;
  onReady?: () => void;
  children: ReactNode;
}

const DOCUMENT_TITLE = { formatter: () => t('app.name') };

/** Gives the navigator our canvas, so that no white flashes between dark screens. */
export function ThemedContainer({ container, onReady, children }: ThemedContainerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.canvas } };
  }, [colors, isDark]);
  return (
    <NavigationContainer ref={container} theme={theme} onReady={onReady} documentTitle={DOCUMENT_TITLE}>
      <StatusBar style="auto" />
      {children}
    </NavigationContainer>
  );
}
