import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

/** A self-signed certificate for 127.0.0.1. `ca` is the option with which a client trusts it. */
export function createCertificate(directory) {
  const certificatePath = join(directory, 'certificate.pem');
  const keyPath = join(directory, 'key.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=gatefold -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', certificatePath, '-keyout', keyPath], {
    stdio: 'pipe',
  });
  return { certificatePath, keyPath, ca: readFileSync(certificatePath) };
}

/** Unlike `fetch`, it takes the `ca` and `localAddress` options. */
export async function sendHttpsRequest(url, { body, ...options }) {
  const [response] = await once(request(url, { agent: false, ...options }).end(body), 'response');
  return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}
