import type * as english from '../en/places';

export const places: typeof english.places = {};

export const placesRefusals: typeof english.placesRefusals = {
  outside_service_area: 'ከአገልግሎት ክልል ውጭ',
  favourite_limit_reached: 'ተወዳጅ ቦታዎችዎ ሞልተዋል። ሌላ ለመጨመር አንዱን ያጥፉ።',
};
