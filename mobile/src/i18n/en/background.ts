export const background = {
  channels: { offers: 'Ride requests', trips: 'Trip updates' },
  service: {
    title: 'Adey is running',
    body: 'Your position is shared while you are online or on a trip.',
  },
  offer: 'New ride request',
  arrived: { title: 'Your driver has arrived', body: 'Check the plate: {{plate}}' },
  noDriver: { title: 'No driver available', body: 'Open Adey to try again.' },
  cancelled: { title: 'The trip was cancelled', body: 'Open Adey for details.' },
  released: { title: 'This trip is no longer yours', body: 'Do not go to the pickup.' },
  reminder: {
    setOff: 'Your pre-order is in one hour',
    lastCall: 'Confirm within 10 minutes to keep your pre-order',
    body: 'Pickup: {{time}}. Tap “On my way” when you set off.',
  },
};
