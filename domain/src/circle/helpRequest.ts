import { z } from 'zod';
import { daySchema, instantSchema } from '../calendar';
import { recordIdSchema } from '../records';
import { phoneMadeIdSchema, remarkSchema, requiredLine, requiredText, typedText } from './shared';

export const MAX_LIVE_REQUESTS = 30;
export const CLOSED_REQUESTS_KEPT = 20;
export const MAX_REQUEST_NOTES = 40;
const MAX_REQUEST_TITLE = 160;
const MAX_NOTE_LENGTH = 280;

/** What a request is about, copied when it is sent: a fix, or a "Not sure" answer to take a look at. */
export const helpSubjectSchema = z.strictObject({
  kind: z.enum(['fix', 'look']),
  id: recordIdSchema,
  room: typedText(100),
  steps: z.array(typedText(400)).max(5),
  /** A fire or shock hazard. */
  urgent: z.boolean(),
});
export type HelpSubject = z.infer<typeof helpSubjectSchema>;

/** What the member types, and can edit later. */
export const helpWordingSchema = z.strictObject({
  title: requiredLine(MAX_REQUEST_TITLE, 'Say what you need help with.'),
  details: typedText(MAX_NOTE_LENGTH),
  neededBy: daySchema.nullable(),
});
export type HelpWording = z.infer<typeof helpWordingSchema>;

/** `POST /help-requests` */
export const newHelpRequestSchema = helpWordingSchema.extend({
  id: phoneMadeIdSchema,
  subject: helpSubjectSchema.nullable(),
  photoKey: recordIdSchema.nullable(),
});
export type NewHelpRequest = z.infer<typeof newHelpRequestSchema>;

export const helpNoteBodySchema = requiredText(MAX_NOTE_LENGTH, 'Type your note first.');

/** `POST /help-requests/:id/actions`. Each says what should be true afterwards, so a repeat changes nothing. */
export const helpActionSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('claim') }),
  z.strictObject({ type: z.literal('plan'), day: daySchema.nullable() }),
  z.strictObject({ type: z.literal('finish'), finished: z.boolean() }),
  z.strictObject({ type: z.literal('release') }),
  z.strictObject({ type: z.literal('edit'), wording: helpWordingSchema, keepPhoto: z.boolean() }),
  z.strictObject({ type: z.literal('done') }),
  z.strictObject({ type: z.literal('withdraw') }),
  z.strictObject({ type: z.literal('reopen'), keepHelper: z.boolean() }),
  z.strictObject({ type: z.literal('thank') }),
  z.strictObject({ type: z.literal('note'), id: phoneMadeIdSchema, body: helpNoteBodySchema }),
  z.strictObject({ type: z.literal('removeNote'), id: phoneMadeIdSchema }),
]);
export type HelpAction = z.infer<typeof helpActionSchema>;

export const helpEventSchema = z.object({
  kind: z.enum([
    'asked',
    'edited',
    'claimed',
    'planned',
    'finished',
    'released',
    'done',
    'withdrawn',
    'reopened',
    'thanked',
    'noted',
  ]),
  byId: z.string(),
  byName: z.string(),
  /** Rises with every change to a circle, whatever the servers' clocks say. */
  at: instantSchema,
});
export type HelpEvent = z.infer<typeof helpEventSchema>;

export const helpRequestSchema = z.object({
  ...newHelpRequestSchema.shape,
  status: z.enum(['open', 'claimed', 'done', 'withdrawn']),
  /** Stays on a closed request, to say who helped. */
  claim: z
    .object({
      userId: z.string(),
      name: z.string(),
      day: daySchema.nullable(),
      finished: z.boolean(),
      thanked: z.boolean(),
    })
    .nullable(),
  notes: z.array(remarkSchema),
  /** The latest event of each kind, oldest first. */
  events: z.array(helpEventSchema),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;
export type HelpNote = HelpRequest['notes'][number];

/** `GET /help-requests`, and the reply to every change of the board. */
export const helpBoardReplySchema = z.object({ requests: z.array(helpRequestSchema) });
export type HelpBoardReply = z.infer<typeof helpBoardReplySchema>;

export function isLiveRequest(request: Pick<HelpRequest, 'status'>): boolean {
  return request.status === 'open' || request.status === 'claimed';
}
