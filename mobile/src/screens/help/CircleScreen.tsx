import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, NothingYet, Screen, type ScreenProps } from '../../components';
import { t } from '../../i18n';
import { type CircleView, useCircle, useViewedCircle } from '../../store/circle';

export function PausedCircle({ circle }: { circle: CircleView }): ReactElement {
  const name = circle.ownerName;
  return (
    <NothingYet
      icon="pause"
      title={t('help.paused.title', { name })}
      message={t('help.paused.message', { name })}
    />
  );
}

/** Across from Back, on every screen of someone else's circle. */
export function circleNote(circle: CircleView | undefined): string | undefined {
  return circle && !circle.isMine ? t('help.circleOf', { name: circle.ownerName }) : undefined;
}

interface CircleScreenProps extends ScreenProps {
  /** The viewed circle, unless given. */
  circleId?: string;
  /** For the screen from which a paused circle can be left. */
  showsWhilePaused?: boolean;
}

/** A screen about one circle. It names another person's circle, and says so if that circle shuts us out. */
export function CircleScreen({ circleId, showsWhilePaused, ...screen }: CircleScreenProps): ReactElement {
  const navigation = useNavigation();
  // Held, so that the screen never turns to another person's circle by itself.
  const [openedOn] = useState(useViewedCircle()?.id);
  const circle = useCircle(circleId ?? openedOn);
  if (!circle) {
    return (
      <Screen title={screen.title}>
        <NothingYet icon="users" title={t('help.gone.title')} message={t('help.gone.message')}>
          <Button
            label={t('help.gone.home')}
            onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
          />
        </NothingYet>
      </Screen>
    );
  }
  if (circle.paused && !showsWhilePaused) {
    return (
      <Screen title={screen.title} note={circleNote(circle)}>
        <PausedCircle circle={circle} />
      </Screen>
    );
  }
  return <Screen note={circleNote(circle)} {...screen} />;
}
