import { type ReactElement, useState } from 'react';
import { Button, Pair, Stack, Text, useTheme } from '../../components';
import { t } from '../../i18n';
import { Photo } from './Photo';

interface PhotoPairProps {
  /** One without a key is left out. */
  photos: readonly { photoKey: string | null | undefined; caption: string }[];
  startLarge?: boolean;
}

/** Two photos to compare, side by side or at full width. */
export function PhotoPair({ photos, startLarge = false }: PhotoPairProps): ReactElement | null {
  const { fitsTwoColumns } = useTheme();
  const [isLarge, setLarge] = useState(startLarge);
  const shown = photos.flatMap(({ photoKey, caption }) =>
    photoKey ? (
      <Stack key={caption} gap="xs">
        <Text variant="strong">{caption}</Text>
        <Photo photoKey={photoKey} name={caption} />
      </Stack>
    ) : (
      []
    ),
  );
  if (shown.length === 0) return null;
  const Layout = isLarge ? Stack : Pair;
  return (
    <>
      {shown.length > 1 && fitsTwoColumns && (
        <Button
          variant="tinted"
          icon={isLarge ? 'columns' : 'maximize-2'}
          label={t(isLarge ? 'photos.sideBySide' : 'photos.larger')}
          onPress={() => setLarge(!isLarge)}
        />
      )}
      <Layout>{shown}</Layout>
    </>
  );
}
