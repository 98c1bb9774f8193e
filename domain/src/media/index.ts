import { z } from 'zod';
import { instantSchema } from '../calendar';
import { recordIdSchema } from '../records';

export const MAX_PHOTO_BYTES = 10_000_000;

/** Above the largest that the app sends, `PHOTO_EDGE` squared. It bounds the memory that decoding takes. */
export const MAX_PHOTO_PIXELS = 3_000_000;

/** The longest side of a stored photo. */
export const PHOTO_EDGE = 1600;

/** The multipart field that holds the file. */
export const PHOTO_FIELD = 'photo';

/** The query of `POST /media`, and its reply. The phone makes the key, so sending twice stores once. */
export const photoRefSchema = z.strictObject({ key: recordIdSchema });

/** `GET /media/:key/link`. `url` is a path on the same server, and is never stored. */
export const photoLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type PhotoLink = z.infer<typeof photoLinkSchema>;
