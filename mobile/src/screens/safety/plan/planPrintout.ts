import { type Day, type Fix, safetyQuestion } from '@home-safety/domain';
import { t } from '../../../i18n';
import { monthDay } from '../../../utils';
import type { Printout } from '../../shared/printouts';
import { dangerWords } from '../fix/fixWords';
import type { RoomNamer } from '../roomWords';

interface PlanPage {
  plan: readonly Fix[];
  nameOf: RoomNamer;
  byRoom: boolean;
  owner: string;
  today: Day;
}

function linesOf(fix: Fix): string[] {
  const question = safetyQuestion(fix.questionId);
  if (!question) return [];
  const who = t('safety.print.who', {
    who: t(`safety.print.doer.${question.doer}`),
    size: t(`safety.size.${question.size}`),
  });
  return [dangerWords(fix) ?? [], who, question.steps].flat();
}

export function planPrintout({ plan, nameOf, byRoom, owner, today }: PlanPage): Printout {
  const sections = new Map<string | undefined, Printout['sections'][number]['items']>();
  plan.forEach((fix, index) => {
    const room = nameOf(fix.roomId);
    const heading = byRoom ? room : undefined;
    const item = {
      title: t('safety.fix.step', { number: index + 1, step: fix.title }),
      lines: byRoom ? linesOf(fix) : [t('safety.print.where', { room }), ...linesOf(fix)],
      checkbox: true,
    };
    sections.set(heading, [...(sections.get(heading) ?? []), item]);
  });
  return {
    title: t('safety.print.heading'),
    subtitle: t('safety.print.for', { name: owner, day: monthDay(today) }),
    sections: [...sections].map(([heading, items]) => ({ heading, items })),
    footer: t('safety.print.footer'),
  };
}
