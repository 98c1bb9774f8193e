import { useEffect, useState } from 'react';
import { useConfirm } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { closeNotice, handleNotice, remindersNeedOpenPage } from '../../store/reminders';

/** In a browser the page shows each reminder itself, one at a time. A phone does this for us. */
export function PageReminders(): null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const newest = useAppSelector((state) =>
    remindersNeedOpenPage() ? state.reminderStatus.shown.at(-1) : undefined,
  );
  const [asking, setAsking] = useState<typeof newest>();
  if (newest && !asking) setAsking(newest);

  useEffect(() => {
    if (!asking) return;
    const { title, preview, details, offersTaken } = asking.content;
    const openLabel = details.length > 0 ? t('reminders.open') : t('common.ok');
    void confirm({
      title,
      message: [preview, ...details].join('\n'),
      confirmLabel: offersTaken ? t('medicines.taken') : openLabel,
      cancelLabel: details.length > 0 ? t('common.notNow') : null,
    }).then(async (agreed) => {
      if (agreed) await dispatch(handleNotice({ ...asking, type: offersTaken ? 'taken' : 'opened' }));
      await dispatch(closeNotice(asking.id));
      setAsking(undefined);
    });
  }, [asking, confirm, dispatch]);

  return null;
}
