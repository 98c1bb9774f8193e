import { checkKind, roomIdOfCheck } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Screen } from '../../../components';
import { t } from '../../../i18n';
import { useRecord } from '../../../store/records';
import { useRoomNamer } from '../roomWords';
import { AddOwnFixButton } from './AddOwnFixButton';
import { CheckPhotos } from './CheckPhotos';

interface PhotoStepProps {
  checkId: string;
  onBack: () => void;
  onDone: () => void;
}

export function PhotoStep({ checkId, onBack, onDone }: PhotoStepProps): ReactElement {
  const hasPhoto = Boolean(useRecord(checkKind, checkId)?.photoKey);
  return (
    <Screen
      note={t('safety.check.lastStep')}
      above={useRoomNamer()(roomIdOfCheck(checkId))}
      title={t('safety.check.photo.title')}
      subtitle={t(hasPhoto ? 'safety.check.photo.look' : 'safety.check.photo.why')}
      onBack={onBack}
      scrollKey={String(hasPhoto)}
      footer={
        <Button
          label={t(hasPhoto ? 'safety.check.photo.next' : 'safety.check.photo.skip')}
          onPress={onDone}
        />
      }
    >
      <CheckPhotos checkId={checkId} />
      {hasPhoto && <AddOwnFixButton roomId={roomIdOfCheck(checkId)} />}
    </Screen>
  );
}
