import mongoose, { model, Schema } from 'mongoose';
import { database, idsStarting } from './database';

/** Says which GridFS file is the photo, so that of two uploads at once exactly one counts. */
export interface PhotoDoc {
  /** `owner/key` */
  _id: string;
  owner: string;
  key: string;
  /** `owner/key/attempt`, so that an owner's chunks can be found even where an upload was cut short. */
  fileId: string;
  bytes: number;
}

const schema = new Schema<PhotoDoc>(
  { _id: String, owner: String, key: String, fileId: String, bytes: Number },
  { versionKey: false },
);

export const Photo = model('Photo', schema, 'photos');

const BUCKET = 'photoData';

// GridFS takes an id of any type, though the driver's types name only ObjectId.
const asFileId = (id: string): mongoose.mongo.ObjectId => id as unknown as mongoose.mongo.ObjectId;

const bucket = (): mongoose.mongo.GridFSBucket =>
  new mongoose.mongo.GridFSBucket(database(), { bucketName: BUCKET });

const files = (): mongoose.mongo.Collection<{ _id: string }> => database().collection(`${BUCKET}.files`);
const chunks = (): mongoose.mongo.Collection => database().collection(`${BUCKET}.chunks`);

export const idsUnder = (prefix: string): ReturnType<typeof idsStarting> => idsStarting(`${prefix}/`);

export const photoFiles = {
  /** The driver makes these only for an empty bucket, which a restored one is not. */
  async createIndexes(): Promise<void> {
    await files().createIndexes([{ key: { filename: 1, uploadDate: 1 } }]);
    await chunks().createIndexes([{ key: { files_id: 1, n: 1 }, unique: true }]);
  },
  write: (fileId: string): NodeJS.WritableStream =>
    bucket().openUploadStream('photo.jpg', { id: asFileId(fileId) }),
  read: (fileId: string): NodeJS.ReadableStream => bucket().openDownloadStream(asFileId(fileId)),
  async remove(fileId: string | ReturnType<typeof idsUnder>): Promise<void> {
    await files().deleteMany({ _id: fileId });
    await chunks().deleteMany({ files_id: fileId });
  },
};
