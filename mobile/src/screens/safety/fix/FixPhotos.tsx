import { type Fix, fixKind, roomPhotoFor } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Text } from '../../../components';
import { t } from '../../../i18n';
import { useRecord } from '../../../store/records';
import { useAllChecks } from '../../../store/safety';
import { PhotoPair, SubjectPhotoButtons } from '../../photos';

export function FixPhotos({ fix: { id, photoKey } }: { fix: Fix }): ReactElement {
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
      <SubjectPhotoButtons
        name={t('safety.fix.fixPhoto')}
        photoKey={photoKey}
        subject={{ type: 'fix', id }}
      />
    </Card>
  );
}
