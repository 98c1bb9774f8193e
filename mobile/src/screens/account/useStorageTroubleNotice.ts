import { useEffect } from 'react';
import { useConfirm } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { troubleDismissed } from '../../store/troubleSlice';

/** A failed save must not pass for a saved one, so it interrupts whatever screen is open. */
export function useStorageTroubleNotice(): void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const trouble = useAppSelector((state) => state.trouble);
  useEffect(() => {
    if (!trouble) return;
    void confirm({
      title: t(`trouble.${trouble}.title`),
      message: t(`trouble.${trouble}.message`),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    }).then(() => dispatch(troubleDismissed()));
  }, [confirm, dispatch, trouble]);
}
