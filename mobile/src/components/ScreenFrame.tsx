import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { t } from '../i18n';
import { MAX_CONTENT_WIDTH } from '../theme';
import { Icon } from './Icon';
import { RevealContext, useRevealer } from './reveal';
import { Heading, Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';
import { useHardwareBack } from './useHardwareBack';

export interface FrameProps {
  /** Leave it out only when the body has its own `<Heading kind="title">`. */
  title?: string;
  /** A quiet line over the title, such as the date. */
  above?: string;
  /** A quiet line under the title. */
  subtitle?: string;
  /** Across from Back: whose circle this is, or which question. */
  note?: string;
  /** In place of going back a screen. Null hides Back, on the first screen of the stack. */
  onBack?: PressHandler | null;
  /** The main actions. They stay in view unless they would crowd out the body, and then they follow it. */
  footer?: ReactNode;
  /** Always in view: only for Emergency and a question's answers. */
  pinned?: ReactNode;
}

export interface BodyParts {
  top: ReactElement | null;
  bottom: ReactElement | null;
  scrollProps: ScrollViewProps;
}

interface ScreenFrameProps extends FrameProps {
  scrollTo: (y: number) => void;
  renderBody: (parts: BodyParts) => ReactElement;
}

const LARGEST_FOOTER_SHARE = 0.36;
const LARGEST_BACK = 30;

/** What `Screen` and `ListScreen` share: everything around the part that scrolls. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, above, subtitle, note, onBack, footer, pinned, scrollTo, renderBody } = props;
  const navigation = useContext(NavigationContext);
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const viewport = useRef<View>(null);
  const { reveal, onScroll } = useRevealer(viewport, scrollTo);
  const [footerHeight, setFooterHeight] = useState(0);
  useHardwareBack(onBack);

  const hasBack = onBack !== null;
  const isNoteInBar = hasBack && !isLargeText;
  const isFooterPinned = !isLargeText && footerHeight <= height * LARGEST_FOOTER_SHARE;
  const linesAbove = [isNoteInBar ? undefined : note, above].filter(Boolean);

  const top =
    title || subtitle || linesAbove.length > 0 ? (
      <View style={styles.titles}>
        {linesAbove.map((line) => (
          <Text key={line} color="quiet">
            {line}
          </Text>
        ))}
        {title ? <Heading kind="title">{title}</Heading> : null}
        {subtitle ? <Text color="quiet">{subtitle}</Text> : null}
      </View>
    ) : null;

  const actions = footer ? (
    <View
      style={styles.actions}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFooterHeight(layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" role="main" testID="screen" style={styles.canvas}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {hasBack && (
          <View style={[styles.column, styles.bar]}>
            <Touchable
              role="button"
              name={t('common.back')}
              onPress={onBack ?? (() => navigation?.goBack())}
              style={styles.back}
            >
              <Icon name="arrow-left" color="brand" />
              <Text variant="heading" color="brand" maxSize={LARGEST_BACK}>
                {t('common.back')}
              </Text>
            </Touchable>
            {note && isNoteInBar ? (
              <Text color="quiet" align="right" style={styles.fill}>
                {note}
              </Text>
            ) : null}
          </View>
        )}
        <View ref={viewport} collapsable={false} style={styles.fill}>
          <RevealContext value={reveal}>
            {renderBody({
              top,
              bottom: isFooterPinned ? null : actions,
              scrollProps: {
                onScroll,
                scrollEventThrottle: 32,
                testID: 'screen-scroll',
                keyboardShouldPersistTaps: 'handled',
                // A body with no controls must still scroll from a keyboard.
                tabIndex: Platform.OS === 'web' ? 0 : undefined,
                contentContainerStyle: [styles.column, styles.body, !hasBack && styles.firstBody],
              },
            })}
          </RevealContext>
        </View>
        {(pinned || (isFooterPinned && actions)) && (
          <View style={styles.dock}>
            <View style={[styles.column, styles.docked]}>
              {isFooterPinned && actions}
              {pinned}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius, space, gutter }) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: gutter },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: 12, paddingBottom: 8 },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: 20,
    borderRadius: radius.button,
    backgroundColor: colors.tones.brand.tint,
  },
  body: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  firstBody: { paddingTop: space.xl },
  titles: { gap: space.xs },
  actions: { gap: space.md, marginTop: 'auto' },
  dock: { borderTopWidth: 1, borderColor: colors.hairline },
  docked: { gap: space.md, paddingVertical: 12 },
}));
