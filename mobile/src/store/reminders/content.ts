import { type Dose, type Reminder, reminderSchema } from '@home-safety/domain';
import { z } from 'zod';
import type { HeldNotice, NoticeContent } from '../../device/notifierTypes';
import { t } from '../../i18n';
import { clockTime } from '../../utils';
import type { HelpNotice } from '../help';

/** Every notice names its account, so that a press is never applied to someone else's records. */
const payloadSchema = z.object({
  accountId: z.string(),
  reminder: reminderSchema.optional(),
  /** What a help notice opens. */
  screen: z.object({ name: z.string(), params: z.looseObject({}) }).optional(),
});
type Payload = z.infer<typeof payloadSchema>;

export function payloadOf({ content }: HeldNotice): Payload | undefined {
  return payloadSchema.safeParse(content.payload).data;
}

interface Audience {
  accountId: string;
  sound: boolean;
}

function plainContent({ accountId, sound }: Audience, title: string, preview: string): NoticeContent {
  return {
    topic: 'medicine',
    title,
    preview,
    details: [],
    sound,
    offersTaken: false,
    payload: { accountId },
  };
}

/** A reminder asks and never orders: another device may have marked the dose since this was scheduled. */
export function reminderContent(reminder: Reminder, doses: Dose[], audience: Audience): NoticeContent {
  const question = t('reminders.question', { count: doses.length, time: clockTime(reminder.dueAt) });
  const preview = reminder.type === 'lastNotice' ? t('reminders.lastNotice.message') : question;
  return {
    ...plainContent(audience, t(`reminders.${reminder.type}.title`), preview),
    details: doses.map(({ name, doseText }) => t('medicines.nameAndDose', { name, dose: doseText })),
    offersTaken: doses.length === 1,
    payload: { accountId: audience.accountId, reminder },
  };
}

export function testContent(audience: Audience): NoticeContent {
  return plainContent(audience, t('reminders.test.title'), t('reminders.test.message'));
}

export function helpContent(accountId: string, { title, body, screen }: HelpNotice): NoticeContent {
  return {
    ...plainContent({ accountId, sound: true }, title, body),
    topic: 'help',
    payload: { accountId, screen },
  };
}
