import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { t } from '../i18n';
import { useConfirm } from './Confirm';

/**
 * Asks before Back, the phone's back button or a swipe loses what was entered.
 * Returns a function to call after a save, just before leaving, so that nothing is asked.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  usePreventRemove(dirty, ({ data: { action } }) => {
    if (mayLeave.current) return navigation.dispatch(action);
    void confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.leave.cancel'),
      danger: true,
    }).then((agreed) => agreed && navigation.dispatch(action));
  });

  return useCallback(() => {
    mayLeave.current = true;
  }, []);
}
