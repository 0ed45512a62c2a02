import type { Role } from '@adey/core';
import {
  captureScreen,
  expect,
  getButton,
  offsetPosition,
  STOPS,
  t,
  type AppWindow,
} from '../support';
import { approveApplication } from '../tests/desk-steps';
import { signIn, signUp, type ReadCode } from './account';
import * as driverSteps from './driver';
import { chooseDestination, chooseStars, getRequestButton, PIASSA } from './passenger';

type RideWindow = Pick<AppWindow, 'page' | 'moveTo'>;

/** Three signed-out windows. The passenger's is at `STOPS.bole`. */
interface RideScenario extends Record<Role, RideWindow> {
  operatorContact: string;
  readCode: ReadCode;
  /** Called between Start and End. */
  drive: () => Promise<void>;
}

export const DRIVER = { role: 'driver', name: 'Selam Tadesse', phone: '0922334455' } as const;
export const PASSENGER = { role: 'passenger', name: 'Hana Bekele', phone: '0911234567' } as const;

function expectText({ page }: RideWindow, text: string) {
  return expect(page.getByText(text, { exact: true })).toBeVisible();
}

async function onboardDriver({ driver, operator, operatorContact, readCode }: RideScenario) {
  await driver.moveTo(offsetPosition(STOPS.bole, { northKm: 1 }));
  await signIn(driver.page, 'selam@adey.test', readCode);
  await signUp(driver.page, DRIVER);
  await driverSteps.submitApplication(driver.page);
  await signIn(operator.page, operatorContact, readCode);
  await approveApplication(operator.page, DRIVER.name);
  await driverSteps.goOnline(driver.page);
}

async function requestRide({ passenger, readCode }: RideScenario) {
  await signIn(passenger.page, 'hana@adey.test', readCode);
  await signUp(passenger.page, PASSENGER);
  await expect(passenger.page.getByTestId('car-marker')).toBeAttached();
  await chooseDestination(passenger.page);
  await expectText(passenger, t('common.birrAmount', { amount: 197 }));
  await getRequestButton(passenger.page).click();
}

async function pickUpPassenger({ driver, passenger }: RideScenario) {
  await driverSteps.acceptOffer(driver.page);
  await expectText(passenger, DRIVER.name);
  await expectText(passenger, driverSteps.APPLICATION.plate);
  await expectText(passenger, t('common.minutes', { value: 4 }));

  await driver.moveTo(STOPS.bole);
  await expectText(passenger, t('common.minutes', { value: 1 }));
  await expectText(passenger, t('passenger.trip.status.arriving', { name: 'Selam' }));

  await driverSteps.markArrived(driver.page);
  await expectText(passenger, t('passenger.trip.checkPlate'));
  await captureScreen(passenger.page, 'passenger-arrived');
  await driverSteps.startTrip(driver.page);
  await expectText(passenger, t('passenger.trip.status.in_progress', { destination: PIASSA }));
}

async function endRide({ driver, passenger }: RideScenario) {
  await driverSteps.endTrip(driver.page);
  await expectText(passenger, t('passenger.trip.completed'));
  const fareText = passenger.page.getByText(new RegExp(`^\\d+ ${t('common.birr')}$`));
  const fare = Number.parseInt(await fareText.innerText());
  await driverSteps.expectFareToCollect(driver.page, fare);
  return fare;
}

async function rateEachOther({ driver, passenger }: RideScenario) {
  await chooseStars(passenger.page, 5);
  await captureScreen(passenger.page, 'passenger-rate');
  await getButton(passenger.page, t('common.done')).click();
  await expectText(passenger, t('passenger.home.whereTo'));
  await driverSteps.ratePassenger(driver.page, 4);
}

/**
 * Plays a ride from sign-up to both ratings, by clicks and geolocation alone. The driver gets 5
 * stars and the passenger 4. Returns the fare that both screens showed.
 */
export async function playWholeRide(scenario: RideScenario) {
  await onboardDriver(scenario);
  await requestRide(scenario);
  await pickUpPassenger(scenario);
  await scenario.drive();
  const fare = await endRide(scenario);
  await rateEachOther(scenario);
  return fare;
}
