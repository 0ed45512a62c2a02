import type { ServerEventName, ServerEventPayloads } from '@adey/core';
import { useEffect, useRef } from 'react';

import { subscribeToServerEvent } from '../api/socket';

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayloads[Name]) => void,
): void {
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(() => subscribeToServerEvent(name, (payload) => handlerRef.current(payload)), [name]);
}
