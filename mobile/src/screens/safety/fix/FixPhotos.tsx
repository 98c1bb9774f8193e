import { type Fix, fixKind, roomPhotoFor } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Text } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { useRecord } from '../../../store/records';
import { saveFix, useAllChecks } from '../../../store/safety';
import { PhotoButtons, PhotoPair } from '../../photos';

export function FixPhotos({ fix: { id, photoKey } }: { fix: Fix }): ReactElement {
  const dispatch = useAppDispatch();
  const checks = useAllChecks();
  const entry = useRecord(fixKind, id);
  return (
    <Card>
      <Heading>{t('safety.fix.photos')}</Heading>
      <PhotoPair
        photos={[
          { photoKey: checks && entry && roomPhotoFor(checks, entry), caption: t('safety.fix.roomPhoto') },
          { photoKey, caption: t('safety.fix.fixPhoto') },
        ]}
      />
      {!photoKey && <Text color="quiet">{t('safety.fix.photoHint')}</Text>}
      <PhotoButtons
        name={t('safety.fix.fixPhoto')}
        photoKey={photoKey}
        onChange={(key) => dispatch(saveFix(id, { photoKey: key }))}
      />
    </Card>
  );
}
