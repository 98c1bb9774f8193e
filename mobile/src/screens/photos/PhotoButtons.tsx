import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Button, Loading, Notice, useConfirm } from '../../components';
import {
  MAX_PICKED_MEGABYTES,
  type PhotoSource,
  pickPhoto,
  type PickProblem,
  systemWillAskForCamera,
} from '../../device/camera';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { keepPhoto, type PhotoSubject, whileAwaitingPhoto } from '../../store/photos';

export interface PhotoButtonsProps {
  photoKey: string | null;
  /** What it shows. Another photo may be on the same screen. */
  name: string;
  /** The new photo is already stored. */
  onChange: (photoKey: string | null) => Promise<unknown>;
  /** Where the photo goes if the app is ended before it arrives. */
  subject?: PhotoSubject;
}

/** Take, choose or remove. */
export function PhotoButtons({ photoKey, name, onChange, subject }: PhotoButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PickProblem | 'notSaved'>();

  const mayPick = async (source: PhotoSource): Promise<boolean> => {
    const replace = {
      title: t('photos.replace.title'),
      message: t('photos.replace.message'),
      confirmLabel: t('photos.replace.confirm'),
    };
    if (photoKey && !(await confirm(replace))) return false;
    if (source === 'library' || !(await systemWillAskForCamera())) return true;
    return confirm({
      title: t('photos.camera.title'),
      message: t('photos.camera.why'),
      confirmLabel: t('photos.camera.allow'),
      cancelLabel: t('common.notNow'),
    });
  };

  const add = async (source: PhotoSource): Promise<void> => {
    setProblem(undefined);
    if (!(await mayPick(source))) return;
    setBusy(true);
    const picked = await dispatch(whileAwaitingPhoto(subject ?? null, () => pickPhoto(source)));
    if (picked && 'uri' in picked) {
      const key = await dispatch(keepPhoto(picked.uri));
      if (key) await onChange(key);
      else setProblem('notSaved');
    } else setProblem(picked?.problem);
    setBusy(false);
  };

  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('photos.remove.title'),
      message: t('photos.remove.message', { name }),
      confirmLabel: t('photos.remove'),
      cancelLabel: t('photos.remove.cancel'),
      danger: true,
    });
    if (isSure) await onChange(null);
  };

  const settings = { label: t('photos.camera.settings'), onPress: openSettings };
  return (
    <>
      {isBusy && <Loading label={t('photos.saving')} />}
      {problem && (
        <Notice
          live
          tone={problem === 'refused' ? 'amber' : 'red'}
          message={
            problem === 'tooLarge'
              ? t('photos.problem.tooLarge', { megabytes: MAX_PICKED_MEGABYTES })
              : t(`photos.problem.${problem}`)
          }
          actions={problem === 'refused' ? [settings] : undefined}
        />
      )}
      <Button
        variant="outline"
        icon="camera"
        label={t(photoKey ? 'photos.retake' : 'photos.take')}
        disabled={isBusy}
        onPress={() => add('camera')}
      />
      <Button
        variant="outline"
        icon="image"
        label={t('photos.choose')}
        disabled={isBusy}
        onPress={() => add('library')}
      />
      {photoKey && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('photos.remove')}
          disabled={isBusy}
          onPress={remove}
        />
      )}
    </>
  );
}
