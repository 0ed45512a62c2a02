import { CITY_CENTRE, isInsideServiceArea } from './service-area';

describe('isInsideServiceArea', () => {
  it.each([
    ['Meskel Square', CITY_CENTRE],
    ['Bole airport', { lat: 8.9833, lng: 38.7961 }],
    ['Ayat', { lat: 9.0215, lng: 38.875 }],
    ['Akaki', { lat: 8.8689, lng: 38.7909 }],
    ['Kality', { lat: 8.8948, lng: 38.7728 }],
    ['Jemo', { lat: 8.96, lng: 38.7115 }],
    ['Asko', { lat: 9.0659, lng: 38.6935 }],
    ['Entoto Mariam Church', { lat: 9.0897, lng: 38.7636 }],
    ['Tulu Dimtu', { lat: 8.8738, lng: 38.8198 }],
    ['Koye Feche', { lat: 8.9046, lng: 38.827 }],
    ['Legetafo Mosque, 140 m inside', { lat: 9.0637, lng: 38.8826 }],
  ])('includes %s', (_name, point) => {
    expect(isInsideServiceArea(point)).toBe(true);
  });

  it.each([
    ['Bishoftu', { lat: 8.75, lng: 38.9817 }],
    ['Sululta', { lat: 9.1813, lng: 38.7594 }],
    ['Sebeta', { lat: 8.9123, lng: 38.624 }],
    ['Burayu, 1.3 km outside', { lat: 9.036, lng: 38.6608 }],
    ['Legetafo, 460 m outside', { lat: 9.0665, lng: 38.8882 }],
    ['the centre with lat and lng swapped', { lat: CITY_CENTRE.lng, lng: CITY_CENTRE.lat }],
  ])('excludes %s', (_name, point) => {
    expect(isInsideServiceArea(point)).toBe(false);
  });
});
