import type { Incident, IncidentDetail, OperatorIncident } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { RealtimeService } from '../../src/realtime/realtime.service';
import type { TestServer, TestSocket, TestUser } from '../support';
import { acceptOffer, buildTripRequest, createTripSteps } from '../trips/trip-steps';

export const CONTACT_PHONE = '+251922334455';
export const RIDER = { name: 'Almaz Kebede', phone: '+251933445566' };

export function postIncident(user: TestUser, kind: string, values = {}) {
  return user.post('/incidents', { id: randomUUID(), kind, ...values });
}

export async function sendSos(user: TestUser, values = {}): Promise<Incident> {
  return (await postIncident(user, 'sos', values).expect(201)).body;
}

export async function listIncidents(operator: TestUser): Promise<OperatorIncident[]> {
  return (await operator.get('/operator/incidents').expect(200)).body.items;
}

export async function getIncident(
  operator: TestUser,
  { id }: { id: string },
): Promise<IncidentDetail> {
  return (await operator.get(`/operator/incidents/${id}`).expect(200)).body;
}

export function takeIncident(operator: TestUser, { id }: { id: string }) {
  return operator.post(`/operator/incidents/${id}/take`);
}

export function closeIncident(operator: TestUser, { id }: { id: string }) {
  return operator.post(`/operator/incidents/${id}/close`, { outcome: 'everyone_safe' });
}

export function postContact(user: TestUser, values = {}) {
  return user.post('/trusted-contacts', { name: 'Mum', phone: CONTACT_PHONE, ...values });
}

export function postMessage(user: TestUser, trip: { id: string }, values: object) {
  return user.post(`/trips/${trip.id}/messages`, { id: randomUUID(), ...values });
}

/** Returns the path of the follow page. */
export async function shareTrip(user: TestUser, trip: { id: string }) {
  const { body } = await user.post(`/trips/${trip.id}/share`).expect(201);
  return new URL(body.url).pathname;
}

export function createSafetySteps(server: TestServer) {
  /** An assigned trip that an operator booked for RIDER. */
  async function createCallerRide() {
    const driver = await createTripSteps(server).createOnlineDriver();
    const operator = await server.createOperator();
    await operator.post('/operator/trips', buildTripRequest({ rider: RIDER })).expect(201);
    return { driver, trip: await acceptOffer(driver) };
  }

  async function getFollowState(linkPath: string) {
    return (await server.anonymous.get(`${linkPath}/state`).expect(200)).body;
  }

  /** The path of the link in the latest SMS to `phone`. */
  async function readLinkPath(phone: string) {
    const [message] = await server.readMessages(phone);
    return /\/follow\/\S+$/.exec(message!.text)![0];
  }

  /** Returns every event sent to the user so far. Events arrive in order, so a marker ends them. */
  async function flushEvents(user: TestUser, socket: TestSocket) {
    const marker = { id: randomUUID() };
    server.app.get(RealtimeService).emitToUser(user.id, 'offer:closed', marker);
    const payload = await socket.waitForEvent('offer:closed', ({ id }) => id === marker.id);
    socket.events.splice(
      socket.events.findIndex((event) => event.payload === payload),
      1,
    );
    return socket.events;
  }

  return { createCallerRide, flushEvents, getFollowState, readLinkPath };
}
