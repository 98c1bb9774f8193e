import type { ReactElement, ReactNode } from 'react';
import {
  Text as NativeText,
  View,
  type StyleProp,
  type TextProps as NativeProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { sizeToFit, type TypeRole } from '../theme';
import { type Ink, useInks } from './inks';

export type TextVariant = TypeRole | 'strong';

export interface TextProps extends Pick<
  NativeProps,
  'selectable' | 'testID' | 'nativeID' | 'role' | 'aria-label' | 'aria-hidden'
> {
  variant?: TextVariant;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Stops growth at this size, for words that stay pinned on the screen or sit in a drawing. */
  maxSize?: number;
  /** Width that neighbors on the same line take, so that a long word is fitted to what is left. */
  beside?: number;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** A name or label shrinks to keep a long word whole. A paragraph keeps its size for the sake of the rest. */
const LONGEST_FITTED_TEXT = 80;

const lineHeightOf = (size: number): number => Math.round(size * (size > 24 ? 1.22 : 1.35));

/** Keeps "8:00" and "AM" on one line. */
const withWholeTimes = (text: string): string => text.replace(/(\d) ([AP]M)\b/g, '$1\u00a0$2');

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', align, maxSize = Infinity, beside = 0, style, ...rest } = props;
  const { type, contentWidth, inset } = useTheme();
  const inks = useInks();
  const styles = useStyles();
  const words = typeof props.children === 'string' ? withWholeTimes(props.children) : props.children;
  const fullSize = type[variant === 'strong' ? 'body' : variant];
  const capped = Math.min(fullSize, maxSize);
  const isFitted = typeof words === 'string' && (variant !== 'body' || words.length <= LONGEST_FITTED_TEXT);
  const size = isFitted ? sizeToFit(words, capped, contentWidth - 2 * inset - beside) : capped;

  return (
    <NativeText
      // The theme has already applied the system's scale.
      allowFontScaling={false}
      {...rest}
      style={[
        styles[variant],
        inks[color],
        size !== fullSize && { fontSize: size, lineHeight: lineHeightOf(size) },
        align && styles[align],
        style,
      ]}
    >
      {words}
    </NativeText>
  );
}

const HEADING_LOOKS = {
  title: { variant: 'title', 'aria-level': 1 },
  section: { variant: 'strong', color: 'quiet', 'aria-level': 2 },
  card: { variant: 'heading', 'aria-level': 2 },
} as const;

export interface HeadingProps extends Omit<TextProps, 'role'> {
  /** The screen's one `title`, the quiet label of a `section`, or the first line of a `card`. */
  kind?: keyof typeof HEADING_LOOKS;
}

export function Heading({ kind = 'card', style, ...rest }: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      {...HEADING_LOOKS[kind]}
      {...rest}
      style={[kind === 'section' && styles.section, style]}
    />
  );
}

/** Someone else's words, behind a bar. */
export function Quote({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="quote" style={styles.quote}>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </View>
  );
}

const useStyles = makeStyles(({ type, colors, space, isLargeText }) => {
  const face = (fontSize: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
    fontSize,
    fontWeight,
    lineHeight: lineHeightOf(fontSize),
    maxWidth: '100%',
  });
  return {
    body: face(type.body, '400'),
    strong: face(type.body, '700'),
    heading: face(type.heading, '700'),
    subtitle: face(type.subtitle, '700'),
    title: { ...face(type.title, '800'), letterSpacing: -0.4 },
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
    section: { marginTop: space.sm },
    quote: { borderLeftWidth: 4, borderColor: colors.edge, paddingLeft: isLargeText ? 8 : 12, gap: space.sm },
  };
});
