import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { useTestServer } from '../support';

const webAppDirectory = mkdtempSync(join(tmpdir(), 'adey-web-'));
const BUNDLE = 'start();'.repeat(1000);
const BROTLI_BUNDLE = brotliCompressSync(BUNDLE);

// The server lists the precompressed files when it starts.
beforeAll(() => {
  mkdirSync(join(webAppDirectory, '_expo'));
  writeFileSync(join(webAppDirectory, 'index.html'), '<title>Adey</title>');
  writeFileSync(join(webAppDirectory, '_expo/bundle.js'), BUNDLE);
  writeFileSync(join(webAppDirectory, '_expo/bundle.js.br'), BROTLI_BUNDLE);
});
const server = useTestServer({
  settings: { webAppDirectory, trustedProxyCount: 1, authRequestsPerIpPerMinute: 2 },
});
afterAll(() => rmSync(webAppDirectory, { recursive: true }));

describe('the web app', () => {
  it('is where the root redirects', async () => {
    await server.anonymous.get('/').expect('Location', '/app/');
  });

  it.each(['/app/', '/app/operator/trips'])('is served at %s', async (path) => {
    await server.anonymous.get(path).expect(200, '<title>Adey</title>');
  });

  it('has a compressed bundle that browsers may keep', async () => {
    await server.anonymous
      .get('/app/_expo/bundle.js')
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', /immutable/);
  });

  it('sends the precompressed bundle to a browser that accepts Brotli', async () => {
    await server.anonymous
      .get('/app/_expo/bundle.js')
      .set('Accept-Encoding', 'gzip, deflate, br, zstd')
      .expect('Content-Encoding', 'br')
      .expect('Content-Length', String(BROTLI_BUNDLE.length))
      .expect('Content-Type', /javascript/)
      .expect('Cache-Control', /immutable/);
  });

  it('gives 404, not the page, for a bundle of an earlier release', async () => {
    await server.anonymous.get('/app/_expo/old-bundle.js').expect(404);
  });

  it("may run only its own scripts, and may load Mapbox's tiles", async () => {
    const policy = (await server.anonymous.get('/app/')).headers['content-security-policy'];
    expect(policy).toContain("script-src 'self';");
    expect(policy).toMatch(/img-src [^;]*https:\/\/api\.mapbox\.com/);
  });
});

describe('the API', () => {
  it('sends security headers and forbids caching', async () => {
    const { headers } = await (await server.createPassenger()).get('/account');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'",
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  it("reports the server's time", async () => {
    await server.anonymous.get('/health').expect(200, { now: server.clock.now().toISOString() });
  });

  it('serves its reference', async () => {
    await server.anonymous.get('/docs').expect(200, /Adey API/);
  });

  it('has no dev routes', async () => {
    expect((await server.anonymous.get('/dev/inbox').expect(404)).body.code).toBe('not_found');
  });

  it('limits code requests by the address that the trusted proxy reports', async () => {
    const addressChains = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    const statuses = [];
    for (const [index, addressChain] of addressChains.entries()) {
      const request = server.anonymous.post('/auth/request-code', {
        contact: `user${index}@example.com`,
      });
      statuses.push((await request.set('X-Forwarded-For', addressChain)).status);
    }
    expect(statuses).toEqual([200, 200, 429, 200]);
  });
});
