import { pipeline } from 'node:stream/promises';
import { PHOTO_FIELD, photoLinkSchema, photoRefSchema } from '@home-safety/domain';
import { z } from 'zod';
import { withUploadedPhoto } from '../middleware/photoUpload';
import { ownPlan } from '../services/access';
import { photoAudience, photoLinkFor, photoLinkHolder } from '../services/photoAccess';
import { openPhoto, removePhoto, storePhoto } from '../services/photos';
import { defineRoute } from './route';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Store a photo under a key that the phone made',
    access: ownPlan,
    query: photoRefSchema,
    reply: photoRefSchema,
    limits: [{ name: 'photo uploads', max: 300, minutes: 15, per: 'account' }],
    document: {
      bodyType: 'multipart/form-data',
      body: z.object({ [PHOTO_FIELD]: z.string().meta({ format: 'binary' }) }),
    },
    async handle({ viewer, query, req, res }) {
      await withUploadedPhoto(req, res, (path) => storePhoto(viewer.id, query.key, path));
      return query;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:key/link',
    summary: 'A short-lived link to a photo, for this viewer alone',
    access: photoAudience,
    params: photoRefSchema,
    query: z.strictObject({ owner: z.uuid().optional() }),
    reply: photoLinkSchema,
    async handle({ viewer, grant: owner, params, context, now }) {
      await openPhoto(owner, params.key);
      return photoLinkFor(viewer, owner, params.key, context, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:key',
    summary: 'Read a photo through its link',
    access: photoLinkHolder,
    params: photoRefSchema,
    query: z.strictObject({ pass: z.string().max(1000) }),
    document: { replyType: 'image/jpeg' },
    async handle({ grant: owner, params, res }) {
      const photo = await openPhoto(owner, params.key);
      res.type('jpeg').set({ 'Content-Length': photo.bytes, 'Cross-Origin-Resource-Policy': 'cross-origin' });
      await pipeline(photo.read(), res);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/media/:key',
    summary: 'Remove a photo for good',
    access: ownPlan,
    params: photoRefSchema,
    handle: ({ viewer, params, now }) => removePhoto(viewer.id, params.key, now),
  }),
];
