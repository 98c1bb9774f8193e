import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';

export function useUserId(): string {
  return useAppSelector((state) => selectUser(state)?.id ?? '');
}
