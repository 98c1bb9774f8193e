import { mapValues } from '@home-safety/domain';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import type { Space } from '../theme';

interface GroupProps extends ViewProps {
  gap?: Space;
}

/** A column. With `grow`, it takes the rest of an `Inline`. */
export function Stack({ gap = 'md', grow, style, ...rest }: GroupProps & { grow?: boolean }): ReactElement {
  const gaps = useGaps();
  const styles = useStyles();
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Things side by side. With `wrap`, those that do not fit go to the next line. */
export function Inline({ gap = 'md', wrap, style, ...rest }: GroupProps & { wrap?: boolean }): ReactElement {
  const gaps = useGaps();
  const styles = useStyles();
  return <View {...rest} style={[styles.inline, gaps[gap], wrap && styles.wrap, style]} />;
}

/** Equal columns, or one column when the text needs the width. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.half}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useGaps = makeStyles(({ space }) => mapValues(space, (gap) => ({ gap })));

const useStyles = makeStyles(({ space, fitsTwoColumns }) => ({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  pair: { flexDirection: fitsTwoColumns ? 'row' : 'column', gap: space.md },
  half: fitsTwoColumns ? { flex: 1, minWidth: 0 } : {},
}));
