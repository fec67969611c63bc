// Runs nginx with the configuration in the manual, changed only in its ports and certificate.
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import http2 from 'node:http2';
import { buffer } from 'node:stream/consumers';
import which from 'which';
import WebSocket from 'ws';
import { limits } from '../../common/limits.js';
import { useInstallations } from './support/installation.js';
import { eventually } from './support/live.js';
import { setUpOrganisation } from './support/organisation.js';
import { freePort } from './support/ports.js';
import { uploadForm } from './support/upload.js';

const nginx = which.sync('nginx', { path: `${process.env.PATH}:/usr/sbin`, nothrow: true });
const { newFolder, start } = useInstallations();

(nginx && process.platform === 'linux' ? describe : describe.skip)('behind nginx', () => {
  let org;
  let worker;
  let caseId;
  let proxy;
  let port;
  let plainSocket;
  let tls;

  // Over HTTP/2, as browsers and phones call it.
  const call = async (method, path, { body, headers, localAddress } = {}) => {
    const session = http2.connect(`https://127.0.0.1:${port}`, { ...tls, localAddress }).on('error', () => {});
    try {
      const stream = session.request({ ':method': method, ':path': `/api${path}`, authorization: `Bearer ${worker.token}`, ...headers });
      const [answer] = await once(stream.end(body), 'response');
      return { status: answer[':status'], bytes: await buffer(stream) };
    } finally {
      session.destroy();
    }
  };

  beforeAll(async () => {
    org = await setUpOrganisation(await start({ TRUST_PROXY: 'loopback', LOG_REQUESTS: 'true' }));
    worker = await org.addWorker();
    caseId = (await org.addCase([worker])).id;

    const folder = newFolder();
    const certificate = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'ignore' });
    tls = { ca: fs.readFileSync(`${folder}/fullchain.pem`) };
    port = await freePort();
    plainSocket = `${folder}/http`;

    const site = fs
      .readFileSync('docs/running-a-server.md', 'utf8')
      .match(/```nginx\n([^`]+)```/)[1]
      .replace('listen 80', `listen unix:${plainSocket}`)
      .replace('listen 443', `listen 127.0.0.1:${port}`)
      .replace('http://127.0.0.1:3000', org.server.url)
      .replaceAll('/etc/letsencrypt/live/files.example.org', folder);
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${folder};`).join('\n');
    fs.writeFileSync(
      `${folder}/nginx.conf`,
      `daemon off; master_process off; pid ${folder}/pid; events {} http { access_log off; ${scratch} ${site} }`
    );
    proxy = spawn(nginx, ['-e', 'stderr', '-c', `${folder}/nginx.conf`], { stdio: 'inherit' });
    await eventually(() => call('GET', '/health').catch(() => null), 'nginx');
  });
  afterAll(() => proxy.kill('SIGKILL'));

  test('plain HTTP leads to HTTPS', async () => {
    const [response] = await once(http.get({ socketPath: plainSocket, path: '/cases', agent: false }), 'response');
    expect([response.resume().statusCode, response.headers.location]).toEqual([301, 'https://files.example.org/cases']);
  });

  test('live events arrive over TLS', async () => {
    const socket = new WebSocket(`wss://127.0.0.1:${port}/api/live`, ['bearer', worker.token], tls);
    const events = [];
    socket.on('message', (text) => events.push(JSON.parse(text)));
    await once(socket, 'open');
    const { id } = await worker.post('/entries', { caseId, type: 'daily', text: 'Home visit.', state: 'final' });
    expect(await eventually(() => events.find(({ event }) => event === 'entry.changed'))).toMatchObject({ id });
    socket.terminate();
  });

  test('a file of 25 MB goes up and comes back intact', async () => {
    const content = randomBytes(limits.fileBytes);
    const form = new Response(uploadForm({ caseId }, { content }));
    const headers = { 'content-type': form.headers.get('content-type') };
    const upload = await call('POST', '/files', { body: Buffer.from(await form.arrayBuffer()), headers });
    expect(upload.status).toBe(200);
    expect((await call('GET', `/files/${JSON.parse(upload.bytes).data.id}/content`)).bytes.equals(content)).toBe(true);
  });

  test("the server learns the caller's real address, whatever the caller claims", async () => {
    await call('GET', '/me', { localAddress: '127.0.0.77', headers: { 'x-forwarded-for': '192.0.2.1' } });
    expect(await eventually(() => org.server.output().match(/\S+ GET \/me 200/)?.[0])).toBe('127.0.0.77 GET /me 200');
  });
});
