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

export interface ClientEvents {
  /** `acknowledge` is called once the position is stored, with whether the driver is online. */
  position: (position: Position, acknowledge?: (online: boolean) => void) => void;
}
