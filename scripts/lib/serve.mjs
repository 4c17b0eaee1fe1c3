import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join, sep } from 'node:path';

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
};

/** Serves the folder's files on loopback. Any other path is one of the app's own routes. */
export function serve(folder, port) {
  const server = createServer((request, response) => {
    const [path] = request.url.split('?');
    const names = readdirSync(folder, { recursive: true });
    const name =
      names.find((file) => `/${file.replaceAll(sep, '/')}` === path && statSync(join(folder, file)).isFile()) ??
      'index.html';
    response.writeHead(200, {
      'content-type': TYPES[extname(name)] ?? 'application/octet-stream',
      'cache-control': /[\da-f]{32}/.test(name) ? 'max-age=31536000, immutable' : 'no-cache',
    });
    response.end(readFileSync(join(folder, name)));
  });
  return new Promise((resolve, reject) =>
    server.once('error', reject).listen(port, '127.0.0.1', () => resolve(server)),
  );
}
