import { checkKind, checksBefore } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card } from '../../../components';
import { t } from '../../../i18n';
import { useRecord, useRecords } from '../../../store/records';
import { PhotoPair, SubjectPhotoButtons } from '../../photos';

/** A check's photo, with the room's last earlier one to compare. */
export function CheckPhotos({ checkId }: { checkId: string }): ReactElement {
  const photoKey = useRecord(checkKind, checkId)?.photoKey ?? null;
  const earlier = checksBefore(useRecords(checkKind), checkId).find((check) => check.photoKey);
  return (
    <Card>
      <PhotoPair
        startLarge
        photos={[
          { photoKey, caption: t('safety.check.photo.now') },
          { photoKey: earlier?.photoKey, caption: t('safety.check.photo.before') },
        ]}
      />
      <SubjectPhotoButtons
        name={t('safety.check.photo.now')}
        photoKey={photoKey}
        subject={{ type: 'check', id: checkId }}
      />
    </Card>
  );
}
