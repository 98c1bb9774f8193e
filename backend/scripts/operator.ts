import dotenv from 'dotenv';
import { connectDatabase, disconnectDatabase } from '../models/database';
import { runOperatorCommand, USAGE } from './operatorCommands';

dotenv.config({ quiet: true });

const { MONGODB_URI, PUBLIC_URL } = process.env;
const words = process.argv.slice(2);

try {
  if (words.length === 0 || words.includes('--help')) console.log(USAGE);
  else {
    if (!MONGODB_URI) throw new Error("Set MONGODB_URI to the address of the server's database.");
    await connectDatabase(MONGODB_URI);
    console.log(await runOperatorCommand(words, { publicUrl: PUBLIC_URL, now: Date.now() }));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await disconnectDatabase();
}
