import type { Fix } from '@home-safety/domain';
import { memo, type ReactElement } from 'react';
import { Card, makeStyles } from '../../../components';
import { useRoomNamer } from '../roomWords';
import { AfterFinishing } from './FixActions';
import { FixRow } from './FixRow';

export const FinishedFixCard = memo(function FinishedFixCard({ fix }: { fix: Fix }): ReactElement {
  const styles = useStyles();
  const room = useRoomNamer()(fix.roomId);
  return (
    <Card style={styles.card}>
      <FixRow fix={fix} room={room} />
      {fix.status !== 'open' && <AfterFinishing fix={fix} room={room} />}
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({ card: { gap: space.sm, paddingTop: space.xs } }));
