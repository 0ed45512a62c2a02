import type { Approval, DriverProfile, User } from '../account';
import type { IsoDay, IsoTimestamp } from '../api';

export interface PersonReference {
  id: string;
  /** Empty once the account is deleted. */
  name: string;
}

export const PEOPLE_QUEUES = ['low_rating', 'licence_expiring', 'suspended'] as const;
export type PeopleQueue = (typeof PEOPLE_QUEUES)[number];

export interface PeopleFilter {
  /** A name in either script, or part of a phone number or plate. */
  q?: string;
  queue?: PeopleQueue;
}

/** A user as operators see her. The driver fields are null without an application. */
export interface Person extends User {
  approval: Approval | null;
  plate: string | null;
  licenceExpiry: IsoDay | null;
  /** True for a driver whose average is below `LOW_RATING_THRESHOLD`. */
  flagged: boolean;
}

export interface Application extends DriverProfile {
  /** Equal to `userId`. */
  id: string;
  phone: string;
  /** The other accounts that have the same licence number. */
  licenceSharedWith: PersonReference[];
}

export interface PersonDetail extends Person {
  application: Application | null;
}

export interface RatingRecord {
  id: string;
  tripId: string;
  author: PersonReference;
  stars: number;
  comment: string | null;
  createdAt: IsoTimestamp;
}

export interface ReasonRequest {
  reason: string;
}

export interface ReviewRequest {
  /** The `submittedAt` that the operator saw. The review is refused if it has changed. */
  submittedAt?: IsoTimestamp;
}

export interface GrantOperatorRequest {
  contact: string;
  name: string;
  phone: string;
}
