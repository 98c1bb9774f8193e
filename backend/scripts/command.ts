import dotenv from 'dotenv';
import { connectDatabase, disconnectDatabase } from '../models/database';

/** Runs one of the operator's programs on the server's database, and prints what it returns or throws. */
export async function runCommand(usage: string, work: (words: string[]) => Promise<string>): Promise<void> {
  dotenv.config({ quiet: true });
  const { MONGODB_URI } = process.env;
  const words = process.argv.slice(2);
  try {
    if (words.length === 0 || words.includes('--help')) console.log(usage);
    else {
      if (!MONGODB_URI) throw new Error("Set MONGODB_URI to the address of the server's database.");
      await connectDatabase(MONGODB_URI);
      console.log(await work(words));
    }
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await disconnectDatabase();
  }
}
