import { createReadStream, createWriteStream } from 'node:fs';
import { link, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import mongoose from 'mongoose';
import { z } from 'zod';

const { EJSON } = mongoose.mongo.BSON;

/** A backup is gzipped lines: this header, a `collection<TAB>extended JSON` line a document, and `end`. */
const headerSchema = z.object({
  homeSafetyBackup: z.literal(1),
  takenAt: z.number(),
  /** The database's stored format. */
  format: z.number(),
  revocationsOnly: z.boolean(),
});
export type BackupHeader = z.infer<typeof headerSchema>;

const LAST_LINE = 'end';

export interface BackupRow {
  collection: string;
  doc: mongoose.mongo.Document;
}

/** The file appears only once it is whole, and never replaces another. Returns the number of documents. */
export async function writeBackup(
  file: string,
  header: BackupHeader,
  rows: AsyncIterable<BackupRow>,
): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for await (const { collection, doc } of rows) {
      count += 1;
      yield `${collection}\t${EJSON.stringify(doc, { relaxed: false })}\n`;
    }
    yield `${LAST_LINE}\n`;
  }
  const draft = `${file}.${process.pid}.partial`;
  try {
    await pipeline(lines, createGzip({ level: 1 }), createWriteStream(draft, { mode: 0o600, flush: true }));
    await link(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return count;
}

/** Reads the whole file, so that damage is found before a restore changes anything. */
export async function checkBackup(file: string): Promise<BackupHeader> {
  try {
    let header: BackupHeader | undefined;
    let last = '';
    for await (last of linesOf(file)) header ??= headerSchema.parse(JSON.parse(last));
    if (header && last === LAST_LINE) return header;
    throw new Error('It ends too soon.');
  } catch (cause) {
    const missing = cause instanceof Error && 'code' in cause && cause.code === 'ENOENT';
    throw new Error(`${file} ${missing ? 'does not exist' : 'is not a whole backup'}. Nothing was changed.`, {
      cause,
    });
  }
}

/** Rows in batches of one collection, of a size that is safe to hold and to insert at once. */
export async function* readBackup(
  file: string,
  only?: string,
): AsyncGenerator<{ collection: string; docs: BackupRow['doc'][] }> {
  const BATCH_CHARACTERS = 4_000_000;
  let batch = { collection: '', docs: [] as BackupRow['doc'][] };
  let characters = 0;
  for await (const line of linesOf(file)) {
    const [collection = '', json] = line.split('\t');
    if (json === undefined || (only && collection !== only)) continue;
    if (collection !== batch.collection || characters > BATCH_CHARACTERS) {
      if (batch.docs.length > 0) yield batch;
      batch = { collection, docs: [] };
      characters = 0;
    }
    batch.docs.push(EJSON.parse(json, { relaxed: false }) as BackupRow['doc']);
    characters += json.length;
  }
  if (batch.docs.length > 0) yield batch;
}

function linesOf(file: string): AsyncIterable<string> {
  const input = createGunzip();
  createReadStream(file)
    .on('error', (error) => input.destroy(error))
    .pipe(input);
  return createInterface({ input });
}
