import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { newEpoch } from '../services/cursors';

export const firstFormat = {
  name: '001-first-format',
  async up(): Promise<void> {
    await DatabaseInfo.updateOne(
      { _id: DATABASE_INFO_ID },
      { $setOnInsert: { format: 1, epoch: newEpoch() } },
      { upsert: true },
    );
  },
};
