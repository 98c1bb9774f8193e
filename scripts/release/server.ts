import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

// The packed server brings the website and the app's web build with it.
dotenv.config({ quiet: true });
process.env.WEBSITE_DIR ||= fileURLToPath(new URL('website', import.meta.url));
process.env.APP_DIR ||= fileURLToPath(new URL('app', import.meta.url));
await import('../../backend/server');
