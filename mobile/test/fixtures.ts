import {
  DEFAULT_FARE_RATES,
  estimateTrip,
  OFFER_TIMEOUT_MS,
  SEARCH_TIMEOUT_MS,
  type DriverProfile,
  type LocalizedStop,
  type Offer,
  type Trip,
  type TripDriver,
  type TripStatus,
  type User,
} from '@adey/core';

export const BOLE: LocalizedStop = {
  address: 'Bole Medhanealem',
  addressEn: 'Bole Medhanealem',
  addressAm: 'ቦሌ መድኃኔዓለም',
  lat: 8.9961,
  lng: 38.7899,
};

export const PIASSA: LocalizedStop = {
  address: 'Piassa',
  addressEn: 'Piassa',
  addressAm: 'ፒያሳ',
  lat: 9.0337,
  lng: 38.7525,
};

export const TEST_DRIVER: TripDriver = {
  name: 'Selam Tesfaye',
  photoUrl: '/photos/portrait-1',
  rating: 4.9,
  carMake: 'Toyota',
  carModel: 'Vitz',
  carColour: 'White',
  plate: '3-AA-B12345',
  phone: '+251922334455',
};

const PASSENGER_PHONE = '+251911234567';
const ESTIMATE = estimateTrip(DEFAULT_FARE_RATES, BOLE, PIASSA);
const STATUSES_WITH_DRIVER: TripStatus[] = [
  'assigned',
  'arriving',
  'arrived',
  'in_progress',
  'completed',
];

function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** The default id is `<role>-1`, which matches the parties of `buildTrip`. */
export function buildUser({ role = 'passenger', ...overrides }: Partial<User> = {}): User {
  const phone = role === 'driver' ? TEST_DRIVER.phone! : PASSENGER_PHONE;
  return {
    id: `${role}-1`,
    authSubject: phone,
    role,
    name: role === 'driver' ? TEST_DRIVER.name : 'Hana Bekele',
    phone,
    photoUrl: null,
    language: 'en',
    ratingAvg: null,
    ratingCount: 0,
    status: 'active',
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildDriverProfile(overrides: Partial<DriverProfile> = {}): DriverProfile {
  const { name, plate, carMake, carModel, carColour, photoUrl } = TEST_DRIVER;
  return {
    userId: 'driver-1',
    name,
    genderDeclared: 'female',
    licenceNo: 'AA123456',
    licenceExpiry: '2099-12-31',
    licencePhotoUrl: '/photos/licence-1',
    portraitUrl: photoUrl,
    plate,
    carMake,
    carModel,
    carColour,
    approval: 'approved',
    rejectReason: null,
    reviewedBy: 'operator-1',
    submittedAt: getTimestamp(),
    ...overrides,
  };
}

/** Fills in the driver, times and fare that a trip has at the given `status`. */
export function buildTrip({ status = 'searching', ...overrides }: Partial<Trip> = {}): Trip {
  const hasReached = (step: TripStatus) =>
    STATUSES_WITH_DRIVER.indexOf(status) >= STATUSES_WITH_DRIVER.indexOf(step);
  const getStepTime = (step: TripStatus) => (hasReached(step) ? getTimestamp() : null);
  return {
    id: 'trip-1',
    status,
    version: 1,
    passengerId: 'passenger-1',
    driverId: hasReached('assigned') ? 'driver-1' : null,
    pickup: BOLE,
    destination: PIASSA,
    ...ESTIMATE,
    note: null,
    scheduledFor: null,
    claimed: false,
    statusCause: null,
    fareRates: DEFAULT_FARE_RATES,
    ...(hasReached('completed')
      ? { actualKm: 6, actualMin: 14, finalFare: 168 }
      : { actualKm: null, actualMin: null, finalFare: null }),
    fareCorrected: false,
    cancelledBy: null,
    lateCancel: false,
    createdAt: getTimestamp(),
    searchExpiresAt: status === 'searching' ? getTimestamp(SEARCH_TIMEOUT_MS) : null,
    assignedAt: getStepTime('assigned'),
    arrivedAt: getStepTime('arrived'),
    noShowAllowedAt: null,
    startedAt: getStepTime('in_progress'),
    endedAt: getStepTime('completed'),
    withPin: false,
    givenStars: null,
    passenger: { firstName: 'Hana', rating: 4.8, phone: PASSENGER_PHONE },
    driver: hasReached('assigned') ? TEST_DRIVER : undefined,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    tripId: 'trip-1',
    expiresAt: getTimestamp(OFFER_TIMEOUT_MS),
    pickup: BOLE,
    destination: PIASSA,
    pickupKm: 1.2,
    estFare: ESTIMATE.estFare,
    passenger: { firstName: 'Hana', rating: 4.8 },
    ...overrides,
  };
}
