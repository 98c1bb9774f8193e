import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Loading, makeStyles, Notice, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { findPhoto, type PhotoPlace } from '../../store/photos';
import { selectIsOnline } from '../../store/sync';

export interface PhotoProps {
  photoKey: string;
  /** What it shows, for a screen reader. */
  name: string;
  /** For a photo from someone else's circle. */
  ownerId?: string;
}

const USUAL_SHAPE = 4 / 3;
const TALLEST_SHAPE = 3 / 4;

export function Photo(props: PhotoProps): ReactElement {
  return <OnePhoto key={props.photoKey} {...props} />;
}

function OnePhoto({ photoKey, name, ownerId }: PhotoProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const held = useAppSelector((state) => state.photos.held[photoKey]);
  const [place, setPlace] = useState<PhotoPlace>();
  const [attempt, setAttempt] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);

  // Coming back online tries again, but losing the signal leaves a shown photo alone.
  useEffect(() => {
    let isWanted = true;
    void dispatch(findPhoto(photoKey, ownerId)).then((found) => {
      if (isWanted) setPlace((shown) => (shown && 'uri' in shown ? shown : found));
    });
    return () => {
      isWanted = false;
    };
  }, [dispatch, photoKey, ownerId, isOnline, attempt]);

  if (place && 'problem' in place) {
    const retry = (): void => {
      setPlace(undefined);
      setAttempt(attempt + 1);
    };
    const action = { label: t('common.tryAgain'), onPress: retry };
    return <Notice tone="neutral" message={t(`photos.${place.problem}`)} actions={[action]} />;
  }
  if (!place) {
    return (
      <View style={[styles.frame, styles.waiting]}>
        <Loading label={t('photos.loading')} />
      </View>
    );
  }
  return (
    <Stack gap="sm">
      <Image
        source={place}
        accessible
        accessibilityLabel={name}
        contentFit="contain"
        // Never on disk: a photo must go when the right to see it does.
        cachePolicy="memory"
        style={[styles.frame, { aspectRatio }]}
        onLoad={({ source }) =>
          setAspectRatio(Math.max(source.width / source.height || USUAL_SHAPE, TALLEST_SHAPE))
        }
        onError={() => setPlace({ problem: 'failed' })}
      />
      {held === 'waiting' && !isOnline && <Text color="quiet">{t('photos.waiting')}</Text>}
      {typeof held === 'object' && (
        <Notice tone="amber" message={t('photos.refused', { message: held.refusal })} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, inset, contentWidth }) => ({
  frame: { width: '100%', borderRadius: radius.input, overflow: 'hidden', backgroundColor: colors.canvas },
  waiting: { minHeight: contentWidth / 2, justifyContent: 'center', padding: inset },
}));
