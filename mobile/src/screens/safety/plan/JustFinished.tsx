import type { Fix } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, IconBadge, makeStyles, Stack, Text } from '../../../components';
import { t } from '../../../i18n';
import { AfterFinishing } from '../fix/FixActions';

/** As tall as the open card that it replaces, so that nothing moves under the finger. */
export function JustFinished({
  fix,
  room,
  height,
}: {
  fix: Fix;
  room: string;
  height: number | undefined;
}): ReactElement {
  const styles = useStyles();
  const isDone = fix.status === 'done';
  return (
    <Card testID="finished-fix" style={{ minHeight: height }}>
      <Stack gap="sm" style={styles.words}>
        <IconBadge icon={isDone ? 'check' : 'x'} tone={isDone ? 'green' : 'neutral'} />
        <Heading align="center">{fix.title}</Heading>
        <Text color={isDone ? 'green' : 'quiet'} align="center">
          {t(isDone ? 'safety.fix.doneNotice' : 'safety.fix.dismissedNotice')}
        </Text>
      </Stack>
      <AfterFinishing fix={fix} room={room} />
    </Card>
  );
}

const useStyles = makeStyles(() => ({ words: { flexGrow: 1, justifyContent: 'center' } }));
