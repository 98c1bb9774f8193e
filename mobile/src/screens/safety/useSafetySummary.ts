import { type SafetySummary, safetySummary, startOf } from '@home-safety/domain';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSafetyRecords, useAllChecks } from '../../store/safety';
import { useToday } from '../../utils';
import { useRoomNamer } from './roomWords';

/** What a safety post would show now. Undefined until the checks have been read. */
export function useSafetySummary(): SafetySummary | undefined {
  const isRead = useAllChecks() !== undefined;
  const records = useAppSelector(selectSafetyRecords);
  const nameOf = useRoomNamer();
  const today = useToday();
  return useMemo(
    () => (isRead ? safetySummary(records, nameOf, startOf(today)) : undefined),
    [isRead, records, nameOf, today],
  );
}
