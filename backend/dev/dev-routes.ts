import { normalizeContact, SECOND_MS } from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import { Router } from 'express';
import { parseTimestamp } from '../src/common/fields';
import { Refusal } from '../src/common/refusal';
import { runDueWork } from './due-work';
import type { Inbox } from './inbox';
import type { MovableClock } from './movable-clock';

const MAX_ADVANCE_SECONDS = 1e9;

function moveClock(
  clock: MovableClock,
  { advanceSeconds, setTo }: Record<string, unknown> = {},
): void {
  const time = typeof setTo === 'string' ? parseTimestamp(setTo) : null;
  if (time) return clock.setTime(time);
  if (
    typeof advanceSeconds !== 'number' ||
    advanceSeconds < 0 ||
    advanceSeconds > MAX_ADVANCE_SECONDS
  ) {
    throw new Refusal(
      'invalid_input',
      `Send advanceSeconds from 0 to ${MAX_ADVANCE_SECONDS}, or setTo as an ISO 8601 timestamp`,
    );
  }
  clock.advanceTime(advanceSeconds * SECOND_MS);
}

export function createDevRouter(app: INestApplication, inbox: Inbox, clock: MovableClock): Router {
  const router = Router();
  router.use((_request, response, next) => {
    // Expo serves the app from another port, and it loads the tiles as images.
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });
  router.get('/inbox', (request, response) => {
    // An unescaped + in a query string arrives as a space, which normalisation also accepts.
    const contact = normalizeContact(String(request.query.contact));
    response.json({ items: contact ? inbox.getMessages(contact) : [] });
  });
  router.delete('/inbox', (_request, response) => {
    inbox.clearMessages();
    response.json({});
  });
  router.post('/clock', async (request, response) => {
    moveClock(clock, request.body);
    await runDueWork(app);
    response.json({ now: clock.now().toISOString() });
  });
  return router;
}
