import { serve } from '../../scripts/lib/serve.mjs';

export default async function start() {
  const server = await serve('dist', 0);
  process.env.APP_URL = `http://localhost:${server.address().port}`;
  return () => server.close();
}
