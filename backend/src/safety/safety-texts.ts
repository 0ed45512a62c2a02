import type { Car, Language } from '@adey/core';

interface DriverDetails {
  driverName: string;
  car: Car;
  /** The formatted pickup time of a pre-order. */
  pickupTime: string | null;
}

interface SafetyTexts {
  escalationSubject: string;
  noDriver: string;
  tripCancelled: string;
  driverRemoved: string;
  formatEscalation(sender: { name: string; phone: string }, url: string): string;
  formatSos(sender: { name: string; phone: string }): string;
  formatNightTrip(name: string): string;
  formatDriverAssigned(details: DriverDetails): string;
  formatDriverArrived(car: Car): string;
  formatPlate(plate: string): string;
  formatPin(pin: string): string;
  formatLink(url: string): string;
}

export function formatCar({ carColour, carMake, carModel }: Car): string {
  return `${carColour} ${carMake} ${carModel}`;
}

export function joinSentences(...sentences: (string | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** The sentences of the SMS and mail that go to trusted contacts, riders and operators. */
export const SAFETY_TEXTS: Record<Language, SafetyTexts> = {
  en: {
    escalationSubject: 'Adey: an SOS has not been taken',
    noDriver: 'Adey: no driver was available for your trip. Please book again.',
    tripCancelled: 'Adey: your trip was cancelled. No car is coming.',
    driverRemoved: 'Adey: your driver cannot come. We are finding you another.',
    formatEscalation: ({ name, phone }, url) =>
      `Adey SOS: ${name} (${phone}) needs help and no operator has taken it. ${url}`,
    formatSos: ({ name, phone }) => `Adey SOS: ${name} (${phone}) needs help.`,
    formatNightTrip: (name) => `Adey: ${name} has started a night trip.`,
    formatDriverAssigned: ({ driverName, car, pickupTime }) =>
      `Adey: ${driverName} will pick you up${pickupTime ? ` on ${pickupTime}` : ''}. ${formatCar(car)}.`,
    formatDriverArrived: (car) => `Adey: your car is here. ${formatCar(car)}.`,
    formatPlate: (plate) => `Plate ${plate}.`,
    formatPin: (pin) => `Your PIN is ${pin}.`,
    formatLink: (url) => `Follow live: ${url}`,
  },
  am: {
    escalationSubject: 'አደይ፦ ያልተያዘ SOS አለ',
    noDriver: 'አደይ፦ ለጉዞዎ ሹፌር አልተገኘም። እባክዎ እንደገና ይዘዙ።',
    tripCancelled: 'አደይ፦ ጉዞዎ ተሰርዟል። መኪና አይመጣም።',
    driverRemoved: 'አደይ፦ ሹፌርዎ መምጣት አልቻሉም። ሌላ ሹፌር እየፈለግን ነው።',
    formatEscalation: ({ name, phone }, url) =>
      `አደይ SOS፦ ${name} (${phone}) እርዳታ ይፈልጋሉ፤ እስካሁን የያዘው ኦፕሬተር የለም። ${url}`,
    formatSos: ({ name, phone }) => `አደይ SOS፦ ${name} (${phone}) እርዳታ ይፈልጋሉ።`,
    formatNightTrip: (name) => `አደይ፦ ${name} የምሽት ጉዞ ጀምረዋል።`,
    formatDriverAssigned: ({ driverName, car, pickupTime }) =>
      `አደይ፦ ${driverName} ${pickupTime ? `${pickupTime} ` : ''}ሊወስዱዎት ይመጣሉ። ${formatCar(car)}።`,
    formatDriverArrived: (car) => `አደይ፦ መኪናዎ ደርሷል። ${formatCar(car)}።`,
    formatPlate: (plate) => `ሰሌዳ ${plate}።`,
    formatPin: (pin) => `የእርስዎ ፒን ${pin} ነው።`,
    formatLink: (url) => `በቀጥታ ይከታተሉ፦ ${url}`,
  },
};
