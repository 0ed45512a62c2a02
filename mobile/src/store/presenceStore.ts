import type { DriverPresence, OfflineReason } from '@adey/core';
import { create } from 'zustand';

/** Why a driver who is online is not receiving offers, or was not while in the background. */
export type PresenceProblem =
  'location_denied' | 'no_fix' | 'server_unreachable' | 'background_stopped';

interface PresenceState {
  isOnline: boolean;
  offlineReason: OfflineReason | null;
  problem: PresenceProblem | null;
}

export const usePresenceStore = create<PresenceState>(() => ({
  isOnline: false,
  offlineReason: null,
  problem: null,
}));

export function receivePresence({ online, offlineReason }: DriverPresence): void {
  const current = usePresenceStore.getState();
  if (current.isOnline === online && current.offlineReason === offlineReason) return;
  usePresenceStore.setState({ isOnline: online, offlineReason, problem: null });
}

export function setPresenceProblem(problem: PresenceProblem | null): void {
  if (usePresenceStore.getState().problem !== problem) usePresenceStore.setState({ problem });
}

export function dismissBackgroundProblem(): void {
  if (usePresenceStore.getState().problem === 'background_stopped') setPresenceProblem(null);
}
