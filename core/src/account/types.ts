import type { IsoDay, IsoTimestamp } from '../api';

export const ROLES = ['passenger', 'driver', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['am', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'am';

export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const APPROVALS = ['pending', 'approved', 'rejected'] as const;
export type Approval = (typeof APPROVALS)[number];

export interface User {
  id: string;
  /** The verified phone number or e-mail address that signs this user in. */
  authSubject: string | null;
  role: Role;
  name: string;
  phone: string;
  /** A path on the API that needs the bearer token. */
  photoUrl: string | null;
  language: Language;
  ratingAvg: number | null;
  ratingCount: number;
  status: UserStatus;
  createdAt: IsoTimestamp;
}

export interface SignUpRequest {
  role: Exclude<Role, 'operator'>;
  name: string;
  phone: string;
  language?: Language;
}

export interface VerifyResponse {
  token: string;
  user: User | null;
}

export interface Car {
  plate: string;
  carMake: string;
  carModel: string;
  carColour: string;
}

export interface DriverProfile extends Car {
  userId: string;
  name: string;
  genderDeclared: 'female';
  licenceNo: string;
  licenceExpiry: IsoDay;
  licencePhotoUrl: string;
  portraitUrl: string | null;
  approval: Approval;
  rejectReason: string | null;
  reviewedBy: string | null;
  submittedAt: IsoTimestamp;
}

export interface Health {
  now: IsoTimestamp;
}

/** `GET /config`: the server settings that the app needs. No session is required. */
export interface PublicConfig {
  smsEnabled: boolean;
  emergencyNumbers: { police: string; ambulance: string; desk: string | null };
}

export interface AccountEvents {
  /** The user's own record changed. */
  account: User;
  /** The driver's application was reviewed, or her licence expired. */
  application: DriverProfile;
  /** The server may have missed events for this socket. Refetch, as after a reconnect. */
  resync: Record<string, never>;
  /** Sent just before the server closes the socket of an ended or blocked session. */
  'session:closed': { code: 'unauthenticated' | 'suspended' };
}
