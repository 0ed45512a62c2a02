import type { AccountEvents } from './account';
import type { Position } from './geo';
import type { OperatorEvents } from './operator';
import type { SafetyEvents } from './safety';
import type { TripEvents } from './trips';

/** The payload of each server-to-client event. */
export interface ServerEventPayloads
  extends AccountEvents, TripEvents, SafetyEvents, OperatorEvents {}
export type ServerEventName = keyof ServerEventPayloads;

export type ServerEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};

/** Called once the position is stored. `nowMs` keeps the phone on the server's clock. */
export type PositionAcknowledgement = (online: boolean, nowMs: number) => void;

export interface ClientEvents {
  position: (position: Position, acknowledge?: PositionAcknowledgement) => void;
}
