import { useTestServer } from './support';

const server = useTestServer({ keepData: true });

it.each([
  ['/privacy?lang=en', 'Privacy policy'],
  ['/privacy?lang=am', 'የግላዊነት ፖሊሲ'],
  ['/delete-account?lang=en', 'Delete your account'],
  ['/delete-account?lang=am', 'መለያዎን ያጥፉ'],
])('serves %s without a session', async (path, title) => {
  const response = await server.anonymous
    .get(path)
    .expect('Content-Type', 'text/html; charset=utf-8')
    .expect(200);
  expect(response.text).toContain(`<h1>${title}</h1>`);
});

it.each([
  ['am-ET,en;q=0.5', 'am'],
  ['en-GB,am;q=0.5', 'en'],
  ['fr', 'en'],
])('answers Accept-Language %s in %s', async (header, language) => {
  const response = await server.anonymous.get('/privacy').set('Accept-Language', header);
  expect(response.text).toContain(`<html lang="${language}">`);
});

it('states how long trip points are kept', async () => {
  const response = await server.anonymous.get('/privacy');
  expect(response.text).toContain('is deleted after 90 days');
});

it('serves the Ethiopic fonts that the page refers to', async () => {
  const { text } = await server.anonymous.get('/privacy?lang=am');
  const fontPaths = text.match(/[\w/-]+\.woff2/g);
  expect(fontPaths).toHaveLength(2);
  for (const fontPath of fontPaths!) await server.anonymous.get(fontPath).expect(200);
});

it('refuses an unknown language', async () => {
  const response = await server.anonymous.get('/privacy?lang=fr').expect(400);
  expect(response.body.code).toBe('invalid_input');
});
