import type { VerifyResponse } from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import { Router } from 'express';
import { SessionService } from '../../src/auth/session.service';
import { toUserView } from '../../src/auth/user.view';
import { Refusal } from '../../src/common/refusal';
import { ApiSession } from '../api-session';
import { DEV_OPERATOR_CONTACT } from '../seed';
import { DEMO_DRIVER, DEMO_PASSENGER } from './people';

const CONTACTS_BY_ROLE = new Map([
  ['passenger', DEMO_PASSENGER.contact],
  ['driver', DEMO_DRIVER.contact],
  ['operator', DEV_OPERATOR_CONTACT],
]);

/** Signs a contact in without a code, so that restarts do not run into the code limits. */
export async function openDemoSession(app: INestApplication, contact: string): Promise<ApiSession> {
  return new ApiSession(await app.getUrl(), await app.get(SessionService).createSession(contact));
}

export function createDemoRouter(app: INestApplication): Router {
  const router = Router();
  router.get('/demo-login', (_request, response) => {
    response.json({ roles: [...CONTACTS_BY_ROLE.keys()] });
  });
  router.post('/demo-login', async (request, response) => {
    const contact = CONTACTS_BY_ROLE.get(request.body?.role);
    if (!contact) throw new Refusal('invalid_input', 'role must be passenger, driver or operator');
    const sessions = app.get(SessionService);
    const token = await sessions.createSession(contact);
    const { user } = await sessions.authenticateToken(token);
    response.json({ token, user: user && toUserView(user) } satisfies VerifyResponse);
  });
  return router;
}
