// Serves the output of `npm run build:preview`. Usage: serve-preview.mjs <port> <apiPort>
import express from 'express';
import { readFile } from 'node:fs/promises';

const [port, apiPort] = process.argv.slice(2);

const page = (await readFile('dev/public/index.html', 'utf8'))
  .replace(/data-api-port="\d+"/, `data-api-port="${apiPort}"`)
  .replace(
    /<script .*/,
    '<link rel="stylesheet" href="/index.css" /><script src="/index.js" defer></script>',
  );

express()
  .use(express.static('dist/preview'))
  .use((_request, response) => response.send(page))
  .listen(Number(port), '127.0.0.1');
