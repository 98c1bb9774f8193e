import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { isDuplicateKey } from '../models/database';
import { idsUnder, Photo, photoFiles } from '../models/Photo';
import { cleanPhoto } from './photoCleaning';
import { Refusal } from './refusal';
import { recordRevocation, revokedAt } from './revocations';

const idOf = (owner: string, key: string): string => `${owner}/${key}`;
const wasRemoved = async (owner: string, key: string): Promise<boolean> =>
  Boolean(await revokedAt(['photo', owner, key]));

/** The first upload of a key stays. A late repeat of one that was removed stores nothing. */
export async function storePhoto(owner: string, key: string, file: string): Promise<void> {
  const isKnown = (await Photo.exists({ owner, _id: idOf(owner, key) })) ?? (await wasRemoved(owner, key));
  if (!isKnown) await addPhoto(owner, key, await cleanPhoto(file));
  // Checked last, so that a removal during the upload wins too.
  if (await wasRemoved(owner, key)) await dropPhoto(owner, key);
}

async function addPhoto(owner: string, key: string, jpeg: Buffer): Promise<void> {
  const _id = idOf(owner, key);
  const fileId = `${_id}/${randomUUID()}`;
  await pipeline([jpeg], photoFiles.write(fileId));
  try {
    await Photo.create({ _id, owner, key, fileId, bytes: jpeg.length });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    await photoFiles.remove(fileId);
  }
}

export async function openPhoto(
  owner: string,
  key: string,
): Promise<{ bytes: number; read(): NodeJS.ReadableStream }> {
  const photo = await Photo.findOne({ owner, _id: idOf(owner, key) }).lean();
  if (!photo) throw new Refusal(404, 'photo_missing', "That photo was removed, or hasn't been sent yet.");
  return { bytes: photo.bytes, read: () => photoFiles.read(photo.fileId) };
}

export async function removePhoto(owner: string, key: string, now: number): Promise<void> {
  await recordRevocation(['photo', owner, key], now);
  await dropPhoto(owner, key);
}

async function dropPhoto(owner: string, key: string): Promise<void> {
  await Photo.deleteOne({ owner, _id: idOf(owner, key) });
  await photoFiles.remove(idsUnder(idOf(owner, key)));
}

export async function erasePhotos(owner: string): Promise<void> {
  await Photo.deleteMany({ owner, _id: idsUnder(owner) });
  await photoFiles.remove(idsUnder(owner));
}

/** After a restore: removes again the photos that were removed since the backup. */
export async function dropRemovedPhotos(): Promise<void> {
  for await (const { owner, key } of Photo.find().lean().cursor())
    if (await wasRemoved(owner, key)) await dropPhoto(owner, key);
}
