#!/usr/bin/env node
// Serves the built preview on loopback.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const USAGE = 'Usage: prayer-routine-tracker [--port <0 to 65535>]';

/** @param {string} message */
function fail(message) {
  console.error(`${message}\n${USAGE}`);
  process.exit(1);
}

// A browser keeps data for each address, so the port never changes by itself.
const options = /** @type {const} */ ({
  port: { type: 'string', default: process.env.PORT ?? '4173' },
});
const files = sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
  dev: true,
});
const server = createServer(files);

server.on('error', error => fail(`Can't serve the preview: ${error.message}`));
try {
  const { port } = parseArgs({ options }).values;
  server.listen(Number(port), HOST, () => {
    const address = /** @type {import('node:net').AddressInfo} */ (
      server.address()
    );
    console.log(`Prayer Routine preview: http://${HOST}:${address.port}/`);
  });
} catch (error) {
  fail(/** @type {Error} */ (error).message);
}
