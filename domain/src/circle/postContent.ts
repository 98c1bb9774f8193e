import { z } from 'zod';
import { daySchema, instantSchema } from '../calendar';
import { recordIdSchema } from '../records';
import { readingsSchema } from '../wellness';
import { typedText } from './shared';

const count = z.int().min(0).max(100_000);

/** A post is a snapshot of exactly its preview: nothing here points back at the member's records. */
export const postContentSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('checkin'), day: daySchema, readings: readingsSchema }),
  z.strictObject({ type: z.literal('photo'), photoKey: recordIdSchema }),
  z.strictObject({
    type: z.literal('safety_summary'),
    day: daySchema,
    openCount: count,
    doneCount: count,
    rooms: z.array(z.strictObject({ name: typedText(100), checkedOn: daySchema, openCount: count })).max(50),
    /** The first of the open fixes, in the member's order. */
    openFixes: z.array(z.strictObject({ title: typedText(160), room: typedText(100) })).max(50),
  }),
  z.strictObject({
    type: z.literal('location'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyMeters: z.number().min(0).nullable(),
    locatedAt: instantSchema,
  }),
]);
export type PostContent = z.infer<typeof postContentSchema>;
export type PostType = PostContent['type'];
