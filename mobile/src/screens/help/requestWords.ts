import { type Day, dayOf, daysBetween, type HelpNote, type HelpRequest } from '@home-safety/domain';
import type { IconName } from '../../components';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { dayInWords, longDay, monthDay, timeAgo } from '../../utils';

/** A bare weekday could be last week's or next week's, so only the coming six days go without their date. */
function plainDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  return ahead >= -1 && ahead < 7 ? dayInWords(day, today, { midSentence: true }) : longDay(day);
}

export function statusTag(
  request: HelpRequest,
  userId: string,
): { label: string; tone: Tone; icon: IconName } {
  const { status, claim } = request;
  if (status === 'done') return { label: t('help.tag.done'), tone: 'brand', icon: 'check' };
  if (status === 'withdrawn') return { label: t('help.tag.withdrawn'), tone: 'neutral', icon: 'x' };
  if (!claim) return { label: t('help.tag.open'), tone: 'amber', icon: 'circle' };
  const label = claim.userId === userId ? t('help.tag.mine') : t('help.tag.claimed', { name: claim.name });
  return { label, tone: 'green', icon: 'user-check' };
}

export function noteQuote({ authorName, body }: HelpNote): string {
  return t('help.line.quote', { name: authorName, body });
}

export function neededByLine(neededBy: Day, today: Day): string {
  return t(neededBy < today ? 'help.line.wasNeededBy' : 'help.line.neededBy', {
    day: plainDay(neededBy, today),
  });
}

/** Where a request stands, in one short line. */
export function progressLine(request: HelpRequest, userId: string, now: number): string {
  const { claim, closedAt } = request;
  const today = dayOf(now);
  const isMine = claim?.userId === userId;
  if (closedAt !== null) {
    const day = monthDay(dayOf(closedAt), today);
    if (request.status === 'withdrawn') return t('help.line.withdrawn', { day });
    if (!claim) return t('help.line.done', { day });
    return isMine ? t('help.line.youHelped', { day }) : t('help.line.helped', { name: claim.name, day });
  }
  if (!claim) {
    const askedAt = request.events.find(({ kind }) => kind === 'reopened')?.at ?? request.createdAt;
    return t('help.line.asked', { when: timeAgo(askedAt, now) });
  }
  if (claim.finished)
    return isMine ? t('help.line.youFinished') : t('help.line.finished', { name: claim.name });
  if (claim.day === null) return t('help.line.noDay');
  const day = plainDay(claim.day, today);
  if (claim.day < today) return t(isMine ? 'help.line.youWereComing' : 'help.line.wasComing', { day });
  return t(isMine ? 'help.line.youAreComing' : 'help.line.coming', { day });
}
