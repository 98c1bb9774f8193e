import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { ConfirmProvider } from '../../src/components';
import { ThemeProvider } from '../../src/context/ThemeContext';

/** Renders under the providers that the kit needs, on a phone of the given width and text scale. */
export function renderInKit(ui: ReactElement, { boost = false, fontScale = 1, width = 390 } = {}) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  return render(ui, {
    wrapper: ({ children }) => (
      <ThemeProvider boost={boost}>
        <ConfirmProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ConfirmProvider>
      </ThemeProvider>
    ),
  });
}
