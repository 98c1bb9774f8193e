import { startServer } from '../../backend/start';

const [mongoUri = '', port, demoPassword] = process.argv.slice(2);
await startServer({
  mongoUri,
  port: Number(port),
  demoPassword,
  secret: 'a secret that only the fault drill uses',
  bcryptCost: 4,
  rateLimitScale: 10_000,
  logLevel: 'silent',
});
process.send?.('ready');
process.on('disconnect', () => process.exit());
