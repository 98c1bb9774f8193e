import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { t } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Heading, Text } from './Text';
import type { PressHandler } from './Touchable';

interface MessageProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Stands where a list will be, and says what to do next. Its children are the buttons that do it. */
export function NothingYet({
  icon,
  title,
  message,
  children,
}: MessageProps & { children?: ReactNode }): ReactElement {
  const align = useTheme().isLargeText ? 'left' : 'center';
  return (
    <Card>
      <IconBadge icon={icon} />
      <Heading align={align}>{title}</Heading>
      {message ? (
        <Text color="quiet" align={align}>
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

export interface PermissionCardProps extends MessageProps {
  allowLabel: string;
  onAllow: PressHandler;
  skipLabel?: string;
  onSkip?: PressHandler;
}

/** Says why, before the system asks. */
export function PermissionCard({
  allowLabel,
  onAllow,
  skipLabel,
  onSkip,
  ...message
}: PermissionCardProps): ReactElement {
  return (
    <NothingYet {...message}>
      <Button label={allowLabel} onPress={onAllow} />
      {onSkip && <Button variant="tinted" label={skipLabel ?? t('common.notNow')} onPress={onSkip} />}
    </NothingYet>
  );
}

export function Loading({ label = t('common.loading') }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Inline role="status">
      <ActivityIndicator aria-hidden color={colors.brand} />
      <Stack grow>
        <Text color="quiet">{label}</Text>
      </Stack>
    </Inline>
  );
}
