import { z } from 'zod';
import type { Day } from '../calendar';
import { type Stamp, stampSchema } from './stamp';

/** Each key is one group of fields that changes together, under one stamp. */
export type Groups = Record<string, unknown>;

/** `removed` is the tombstone that every kind has. */
export type WithTombstone<V> = V & { removed?: boolean };

export interface SyncedRecord<V extends Groups = Groups> {
  id: string;
  values: WithTombstone<V>;
  stamps: Record<string, Stamp>;
}

/** A record as rules and screens read it. */
export type Entry<V extends Groups> = V & { id: string };

interface KindOptions<V extends Groups> {
  /** Also its route: `checks` is served at `/checks`. */
  name: string;
  /** The stored value on the phone that holds this record. A shelf must stay under 1 MB for ever. */
  shelfOf(id: string): string;
  /** The shelves read before Home shows: all, none, or those from a name onward. The rest wait for a screen. */
  atLaunch: boolean | ((today: Day) => string);
  /** Groups that are joined, not replaced. Each must be commutative, associative and idempotent. */
  combine?: { [G in keyof V]?: (a: V[G], b: V[G]) => V[G] };
  /** Records that only the server writes. */
  serverOnly?(id: string): boolean;
}

export interface RecordKind<V extends Groups = Groups> extends KindOptions<V> {
  schema: z.ZodType<SyncedRecord<V>>;
}

/** A kind whose values are not known, as the sync mechanism handles it. */
export type AnyKind = Omit<RecordKind, 'combine'> & { combine?: Groups };

export type ValuesOf<K> = K extends RecordKind<infer V> ? V : never;
export type EntryOf<K> = Entry<ValuesOf<K>>;

export const recordIdSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,159}$/);

/** A group added after a release must be optional: older phones do not send it. */
export function defineKind<Shape extends z.ZodRawShape>(
  options: KindOptions<z.output<z.ZodObject<Shape>>> & { groups: Shape; id?: z.ZodType<string> },
): RecordKind<z.output<z.ZodObject<Shape>>> {
  const { groups, id, ...rest } = options;
  const values = z.strictObject({ ...groups, removed: z.boolean().optional() });
  const schema = z
    .strictObject({
      id: id ? recordIdSchema.pipe(id as z.ZodType<string, string>) : recordIdSchema,
      values,
      stamps: z.partialRecord(z.enum(Object.keys(values.shape)), stampSchema),
    })
    .refine((record) => sameKeys(record.values, record.stamps), 'Each value needs exactly one stamp.');
  return { ...rest, schema: schema as unknown as RecordKind<z.output<z.ZodObject<Shape>>>['schema'] };
}

function sameKeys(a: object, b: object): boolean {
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => key in b);
}

export function toEntry<V extends Groups>(record: SyncedRecord<V>): Entry<V> {
  return { ...record.values, id: record.id };
}
