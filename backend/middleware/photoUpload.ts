import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, PHOTO_FIELD } from '@home-safety/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { notAPhoto, photoTooLarge } from '../services/photoCleaning';
import { run } from './run';

// No text fields: multer takes minutes over one named `a[4294967294]`, and nothing else runs meanwhile.
const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 };

/** The upload waits in a private temporary folder, not in memory, and is removed whatever happens. */
export async function withUploadedPhoto(
  req: Request,
  res: Response,
  use: (path: string) => Promise<void>,
): Promise<void> {
  const dest = await mkdtemp(join(tmpdir(), 'home-safety-upload-'));
  try {
    await run(multer({ dest, limits }).single(PHOTO_FIELD), req, res).catch((error: unknown) => {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw photoTooLarge();
      // A full disk is our fault, and the phone must try again.
      throw error instanceof Error && 'syscall' in error ? error : notAPhoto();
    });
    if (!req.file) throw notAPhoto();
    await use(req.file.path);
  } finally {
    await rm(dest, { recursive: true, force: true });
  }
}
