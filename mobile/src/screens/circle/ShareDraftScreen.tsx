import { activePeople, possibleRecipients } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, NothingYet, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnCircle, useWaiting } from '../../store/circle';
import { Composer } from './Composer';
import { CheckInDraft, LocationDraft, PhotoDraft, SummaryDraft } from './drafts';

const DRAFTS = {
  checkin: CheckInDraft,
  photo: PhotoDraft,
  safety_summary: SummaryDraft,
  location: LocationDraft,
};

export function ShareDraftScreen({ navigation, route: { params } }: ScreenProps<'ShareDraft'>): ReactElement {
  const { type, refusedId } = params;
  const circle = useOwnCircle();
  const waiting = useWaiting('post');
  const [refused] = useState(waiting.find(({ id }) => id === refusedId)?.payload);
  const title = t(`share.draft.${type}`);

  if (!circle || activePeople(circle.people).length === 0) {
    return (
      <Screen title={title}>
        <NothingYet icon="users" title={t('people.empty.title')} message={t('share.nobody.message')}>
          <Button
            icon="user-plus"
            label={t('common.invite')}
            onPress={() => navigation.navigate('CircleInvite')}
          />
        </NothingYet>
      </Screen>
    );
  }

  const people = possibleRecipients(circle.people, type);
  if (people.length === 0) {
    return (
      <Screen title={title}>
        <NothingYet
          icon="map-pin"
          title={t('share.noLocationPeople.title')}
          message={t('share.noLocationPeople.message')}
        >
          <Button icon="users" label={t('people.see')} onPress={() => navigation.navigate('Circle')} />
        </NothingYet>
      </Screen>
    );
  }

  const draft = { title, circleId: circle.id, people };
  const Draft = DRAFTS[type];
  return refused ? <Composer {...draft} content={refused.content} refused={refused} /> : <Draft {...draft} />;
}
