import type { Car, LatLng } from '@adey/core';

export interface DemoPerson {
  contact: string;
  name: string;
  phone: string;
}

export interface DemoDriver extends DemoPerson {
  car: Car;
}

/** A driver whom the demo drives, and who waits for offers at `stand`. */
export interface SimulatedDriver extends DemoDriver {
  stand: LatLng;
}

const CAR_MODELS = [
  { carMake: 'Toyota', carModel: 'Vitz', carColour: 'Silver' },
  { carMake: 'Suzuki', carModel: 'Dzire', carColour: 'White' },
  { carMake: 'Toyota', carModel: 'Corolla', carColour: 'Blue' },
] as const;

function definePerson(serialNumber: number, name: string, mailbox: string): DemoPerson {
  return { name, contact: `${mailbox}@adey.test`, phone: `+2519110001${serialNumber}` };
}

function defineDriver(
  serialNumber: number,
  name: string,
  mailbox = `driver${serialNumber}`,
): DemoDriver {
  const model = CAR_MODELS[serialNumber % CAR_MODELS.length] ?? CAR_MODELS[0];
  return {
    ...definePerson(serialNumber, name, mailbox),
    car: { ...model, plate: `3-AA-B${serialNumber * 1237}` },
  };
}

export const DEMO_PASSENGER = definePerson(10, 'Hana Bekele', 'passenger');
export const DEMO_DRIVER = defineDriver(21, 'Selam Tadesse', 'driver');

/** Requests trips from the demo driver while that driver is online. */
export const SIMULATED_PASSENGER = definePerson(11, 'Liya Haile', 'liya');

export const PASSENGERS = [
  DEMO_PASSENGER,
  SIMULATED_PASSENGER,
  definePerson(12, 'ሳራ ሙሉጌታ', 'sara'),
  definePerson(13, 'Dawit Kebede', 'dawit'),
  definePerson(14, 'Ruth Assefa', 'ruth'),
];

export const APPLICANTS = [defineDriver(22, 'Eden Worku'), defineDriver(23, 'ፍሬሕይወት ታምሩ')];

export const SIMULATED_DRIVERS: SimulatedDriver[] = [
  { ...defineDriver(30, 'Tigist Alemu'), stand: { lat: 8.9915, lng: 38.7921 } },
  { ...defineDriver(31, 'Marta Yohannes'), stand: { lat: 9.0046, lng: 38.7915 } },
  { ...defineDriver(32, 'Rahel Girma'), stand: { lat: 8.9902, lng: 38.7822 } },
  { ...defineDriver(33, 'ሕይወት ተስፋዬ'), stand: { lat: 9.0195, lng: 38.8012 } },
  { ...defineDriver(34, 'Bethlehem Abebe'), stand: { lat: 9.0112, lng: 38.7625 } },
  { ...defineDriver(35, 'Fatuma Ahmed'), stand: { lat: 9.0305, lng: 38.7405 } },
  { ...defineDriver(36, 'Almaz Negash'), stand: { lat: 9.0335, lng: 38.7625 } },
  { ...defineDriver(37, 'መቅደስ ኃይሉ'), stand: { lat: 8.9955, lng: 38.7375 } },
  { ...defineDriver(38, 'Chaltu Gemechu'), stand: { lat: 8.9555, lng: 38.7635 } },
  { ...defineDriver(39, 'Yordanos Berhe'), stand: { lat: 9.0205, lng: 38.8475 } },
  { ...defineDriver(40, 'Kalkidan Mekonnen'), stand: { lat: 8.9605, lng: 38.7125 } },
  { ...defineDriver(41, 'Senait Desta'), stand: { lat: 8.9005, lng: 38.7715 } },
];
