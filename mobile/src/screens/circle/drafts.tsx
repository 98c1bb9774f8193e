import type { Readings } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Button, Card, Loading, NothingYet, Notice, PermissionCard } from '../../components';
import { locateOnce, type Place } from '../../device/location';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { removePhoto } from '../../store/photos';
import { useCheckIn } from '../../store/wellness';
import { useToday } from '../../utils';
import { PhotoField } from '../photos';
import { useSafetySummary } from '../safety/useSafetySummary';
import { ReadingLines } from '../wellness/ReadingLines';
import { Composer, type DraftProps } from './Composer';
import { PlaceView } from './PlaceView';
import { SummaryView } from './SummaryView';

function readingsOf({ mood, steps, sleepMinutes, weightKg, pressure, note }: Readings): Readings {
  return { mood, steps, sleepMinutes, weightKg, pressure, note };
}

export function CheckInDraft(props: DraftProps): ReactElement {
  const navigation = useNavigation();
  const day = useToday();
  const { ready, checkIn } = useCheckIn(day);
  return (
    <Composer {...props} content={checkIn && { type: 'checkin', day, readings: readingsOf(checkIn) }}>
      {!ready && <Loading />}
      {checkIn && (
        <Card>
          <ReadingLines readings={checkIn} />
        </Card>
      )}
      {ready && !checkIn && (
        <NothingYet icon="smile" title={t('share.noCheckIn.title')} message={t('share.noCheckIn.message')}>
          <Button label={t('share.noCheckIn.go')} onPress={() => navigation.navigate('CheckIn')} />
        </NothingYet>
      )}
    </Composer>
  );
}

export function PhotoDraft(props: DraftProps): ReactElement {
  const dispatch = useAppDispatch();
  const [photoKey, setPhotoKey] = useState<string | null>(null);
  const unsentKey = useRef<string | null>(null);
  useEffect(
    () => () => {
      if (unsentKey.current) void dispatch(removePhoto(unsentKey.current));
    },
    [dispatch],
  );

  const change = async (key: string | null): Promise<void> => {
    unsentKey.current = key;
    setPhotoKey(key);
    if (photoKey) await dispatch(removePhoto(photoKey));
  };

  return (
    <Composer
      {...props}
      content={photoKey ? { type: 'photo', photoKey } : undefined}
      onSent={() => (unsentKey.current = null)}
    >
      <PhotoField photoKey={photoKey} name={t('post.photo')} onChange={change} />
    </Composer>
  );
}

export function SummaryDraft(props: DraftProps): ReactElement {
  const navigation = useNavigation();
  const summary = useSafetySummary();
  const hasNews = summary && summary.rooms.length + summary.openCount + summary.doneCount > 0;
  return (
    <Composer {...props} content={hasNews ? summary : undefined}>
      {!summary && <Loading />}
      {hasNews && <SummaryView brief summary={summary} />}
      {hasNews === false && (
        <NothingYet icon="shield" title={t('share.noSummary.title')} message={t('share.noSummary.message')}>
          <Button label={t('share.noSummary.go')} onPress={() => navigation.navigate('Rooms')} />
        </NothingYet>
      )}
    </Composer>
  );
}

export function LocationDraft(props: DraftProps): ReactElement {
  const [found, setFound] = useState<Place | 'unasked' | 'looking' | 'refused' | 'unavailable'>('unasked');
  const place = typeof found === 'object' ? found : undefined;

  const locate = async (): Promise<void> => {
    setFound('looking');
    setFound(await locateOnce());
  };

  return (
    <Composer {...props} content={place}>
      {found === 'unavailable' && <Notice live tone="amber" message={t('share.locate.unavailable')} />}
      {(found === 'unasked' || found === 'unavailable') && (
        <PermissionCard
          icon="map-pin"
          title={t('share.locate.title')}
          message={t('share.locate.message')}
          allowLabel={t('share.locate.go')}
          onAllow={locate}
        />
      )}
      {found === 'looking' && <Loading label={t('share.locate.busy')} />}
      {found === 'refused' && <Notice live tone="amber" message={t('share.locate.refused')} />}
      {place && (
        <Card>
          <PlaceView place={place} />
        </Card>
      )}
    </Composer>
  );
}
