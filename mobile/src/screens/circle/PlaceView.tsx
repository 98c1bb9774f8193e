import { type ReactElement, useState } from 'react';
import { Button, Notice, Stack, Text } from '../../components';
import { openInMaps, type Place } from '../../device/location';
import { t } from '../../i18n';
import { useNow, whenInWords } from '../../utils';

export function PlaceView({ place }: { place: Place }): ReactElement {
  const { lat, lng, accuracyMeters, locatedAt } = place;
  const now = useNow();
  const [hasNoMaps, setHasNoMaps] = useState(false);
  return (
    <>
      <Stack gap="xs">
        <Text>{t('post.place.when', { when: whenInWords(locatedAt, now) })}</Text>
        <Text selectable color="quiet">
          {t('post.place.point', { lat, lng })}
        </Text>
        {accuracyMeters ? (
          <Text color="quiet">{t('post.place.accuracy', { meters: accuracyMeters })}</Text>
        ) : null}
      </Stack>
      <Button
        variant="outline"
        icon="map-pin"
        label={t('post.place.open')}
        onPress={async () => setHasNoMaps(!(await openInMaps(place)))}
      />
      {hasNoMaps && <Notice live tone="amber" message={t('post.place.noMaps')} />}
    </>
  );
}
