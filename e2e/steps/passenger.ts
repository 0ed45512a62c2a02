import type { Page as ItemPage, Trip } from '@adey/core';
import type { Page } from '@playwright/test';
import { expect, getButton, LANGUAGE, t, type ApiClient } from '../support';

export const PIASSA = { en: 'Piassa', am: 'ፒያሳ' }[LANGUAGE];

export function getRequestButton(page: Page) {
  return getButton(page, t('passenger.booking.request'));
}

/** The first search result whose name starts with `name`. */
export function getPlaceResult(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}.* · `) }).first();
}

export async function searchDestination(page: Page, text: string) {
  await expect(page.getByTestId('own-position-marker')).toBeAttached();
  await getButton(page, t('passenger.home.whereTo')).click();
  await page.getByRole('textbox', { name: t('trip.stops.destination') }).fill(text);
}

export async function chooseDestination(page: Page, name = PIASSA) {
  await searchDestination(page, name);
  await getPlaceResult(page, name).click();
}

export async function openDrawerItem(page: Page, name: string) {
  await getButton(page, t('common.menu')).click();
  await getButton(page, name).click();
}

export async function chooseStars(page: Page, count: number) {
  await page.getByRole('radio', { name: t('common.rating.stars', { count }) }).click();
}

export async function getLatestTrip(passenger: ApiClient) {
  const { items } = await passenger.get<ItemPage<Trip>>('/trips');
  return items[0]!;
}
