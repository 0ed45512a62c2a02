export const background = {
  channels: { offers: 'Ride requests', trips: 'Trip updates' },
  service: {
    title: 'Adey is running',
    driver: 'Your position is shared while you are online or on a trip.',
    passenger: 'Updates reach you while the screen is off.',
  },
  offer: 'New ride request',
  arrived: { title: 'Your driver has arrived', body: 'Check the plate: {{plate}}' },
  noDriver: { title: 'No driver available', body: 'Open Adey to try again.' },
  cancelled: { title: 'The trip was cancelled', body: 'Open Adey for details.' },
  released: { title: 'This trip is no longer yours', body: 'Do not go to the pickup.' },
  reminder: {
    setOff: 'Your pre-order is coming up',
    lastCall: 'Confirm now to keep your pre-order',
    body: 'Pickup: {{time}}. Tap “On my way” when you set off.',
  },
};
