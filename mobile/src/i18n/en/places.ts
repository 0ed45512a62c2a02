export const places = {};

export const placesRefusals = {
  outside_service_area: 'Outside service area',
  favourite_limit_reached: 'Your favourites are full. Delete one to add another.',
};
