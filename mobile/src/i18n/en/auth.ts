export const auth = {
  signIn: {
    tagline: 'Taxis across Addis Ababa.\nEvery driver is a woman.',
    contact: 'Phone number or e-mail',
    submit: 'Send me a code',
    hint: 'No password. We send you six digits.',
    emailOnlyHint: 'SMS is not available, so we send your code by e-mail.',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We sent six digits to {{contact}}. They work for 5 minutes.',
    label: 'Six-digit code',
    incomplete: 'The code has six digits.',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent a new code.',
  },
  signUp: {
    title: 'Welcome to Adey',
    role: 'How will you use Adey?',
    roleHint: 'An account keeps its role, so choose with care.',
    roleRequired: 'Choose Passenger or Driver.',
    passenger: 'Book a ride now or for later',
    driver: 'For women with a licence and a car',
    submit: 'Create my account',
  },
  profile: {
    name: 'Full name',
    phone: 'Phone number',
    phoneHint: 'Shared only during a trip, so that you can be called.',
  },
  blocked: {
    title: 'Your account is suspended',
    message:
      'You cannot book or drive with Adey for now. If you think this is a mistake, contact the Adey desk.',
    callDesk: 'Call the desk',
    leave: 'Back to sign-in',
  },
};
