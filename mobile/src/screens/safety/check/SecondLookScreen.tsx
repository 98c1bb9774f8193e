import type { RoomOverview } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { NothingYet, Screen } from '../../../components';
import { t } from '../../../i18n';
import { useRoomOverviews } from '../../../store/safety';
import { Reading } from '../Reading';
import { SecondLookCard } from './SecondLookCard';

export function SecondLookScreen(): ReactElement {
  const overviews = useRoomOverviews();
  return overviews ? <SecondLooks overviews={overviews} /> : <Reading title={t('safety.look.title')} />;
}

function SecondLooks({ overviews }: { overviews: readonly RoomOverview[] }): ReactElement {
  // An answered question keeps its place until the member leaves, to show what came of it.
  const [listed] = useState(() => new Map(overviews.map(({ room, unsure }) => [room.id, unsure])));
  const cards = overviews.flatMap((overview) =>
    (listed.get(overview.room.id) ?? []).map((question) => (
      <SecondLookCard key={`${overview.room.id} ${question.id}`} overview={overview} question={question} />
    )),
  );
  return (
    <Screen title={t('safety.look.title')} subtitle={cards.length > 0 ? t('safety.look.intro') : undefined}>
      {cards.length > 0 ? (
        cards
      ) : (
        <NothingYet icon="eye" title={t('safety.look.none')} message={t('safety.look.noneHint')} />
      )}
    </Screen>
  );
}
