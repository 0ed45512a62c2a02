export type DeskTopic = 'trips' | 'people' | 'fares' | 'audit';

export interface OperatorEvents {
  /** The data to fetch again. Each server sends this at most once a second. */
  'desk:changed': { topics: DeskTopic[] };
}
