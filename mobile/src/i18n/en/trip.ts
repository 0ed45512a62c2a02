export const trip = {
  stops: { pickup: 'Pickup', destination: 'Destination' },
  route: '{{from}} → {{to}}',
  addressRemoved: 'Address removed',
  status: {
    searching: 'Searching',
    scheduled: 'Scheduled',
    assigned: 'Assigned',
    arriving: 'Arriving',
    arrived: 'Arrived',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    no_driver: 'No driver',
  },
  fare: {
    base: 'Base fare',
    minimum: 'Up to the minimum fare',
    correction: 'Corrected by an operator',
    total: 'Total',
  },
  rating: {
    question: 'How was {{name}}?',
    questionWithoutName: 'How was the trip?',
    privacy: 'She sees only her average.',
    comment: 'Comment (optional)',
    skip: 'Continue without rating',
  },
};
