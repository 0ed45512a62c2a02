import { SESSION_IDLE_DAYS, TRACK_RETENTION_DAYS, type LegalTexts } from './legal-texts';

export const ENGLISH_TEXTS: LegalTexts = {
  appName: 'Adey',
  languageName: 'English',
  openApp: 'Open Adey',
  callDesk: 'Questions about your data? Call the Adey desk:',
  pages: {
    privacy: {
      title: 'Privacy policy',
      summary:
        'Adey keeps what it needs to find you a driver, charge the right fare and keep both of you safe. It shows no adverts and has no advertising trackers.',
      sections: [
        {
          heading: 'What we keep',
          items: [
            'Your account: the phone number or e-mail address you sign in with, your name, a number to call, your language and any profile photo.',
            'Your trips: pickup, destination, times, route, fare, notes, messages and ratings. If you book for someone else, or call the desk to book, also the rider’s name and phone number.',
            'Your favourite places, your trusted contacts and the people you block.',
            'Any SOS, ride check or report, with its position and what an operator did about it.',
            'For drivers: your gender declaration, licence number, expiry and photo, your portrait, your car, and the requests you were offered.',
          ],
        },
        {
          heading: 'Your location',
          items: [
            'A passenger’s position is used while the app is open, to name her pickup and show cars nearby. During a trip or an SOS the app also reads it in the background, to keep running, and there sends it only for an SOS. It is kept only as a pickup, destination or favourite, or with an SOS or report. You can refuse it and type your pickup.',
            'A driver’s position is sent while she is online or on a trip, also with the app in the background. Between trips only her latest position is kept.',
            'The location stored inside a photo is removed when you upload it.',
          ],
        },
        {
          heading: 'Who sees it',
          items: [
            'A driver who is offered your ride sees your first name, rating, pickup and destination. Until she claims a pre-order, she sees only its neighbourhoods.',
            'A passenger sees her driver’s name, portrait, rating, car and plate. Cars nearby are shown at rough positions, with no names.',
            'Passenger and driver see each other’s phone number, and the car’s position, only while the trip is live.',
            'Anyone with a link that you share sees your first name, the driver’s first name, the car, its plate and its position until the trip ends. The link sent with an SOS follows you until the incident is closed.',
            'Adey’s operators see accounts, licences, online drivers, trips, single ratings and incidents. Their decisions and exports are logged.',
            'The services that deliver our SMS and e-mail handle those messages. Mapbox supplies the map, so it sees your IP address and the area you look at. Crash reports, where they are turned on, go to Sentry without phone numbers, codes or positions.',
          ],
        },
        {
          heading: 'How long we keep it',
          items: [
            `The recorded route of a trip is deleted after ${TRACK_RETENTION_DAYS} days.`,
            `You are signed out after ${SESSION_IDLE_DAYS} days without use. Signing out clears your trips and favourites from the phone.`,
            'The rest stays until you delete your account, which you can do yourself in Settings. You can correct your name, number and photo there too.',
          ],
        },
      ],
    },
    'delete-account': {
      title: 'Delete your account',
      summary:
        'You can delete your Adey account yourself, in the app or in any browser. It takes effect at once and cannot be undone.',
      sections: [
        {
          heading: 'How',
          ordered: true,
          items: [
            'Open Adey and sign in with your phone number or e-mail address.',
            'Finish or cancel any trip that is under way.',
            'Open the menu, choose Settings, then Delete account.',
          ],
        },
        {
          heading: 'What is deleted',
          items: [
            'Your name, phone number, e-mail address, photos, favourites, trusted contacts and messages.',
            'For a passenger: the addresses, notes, routes and exact positions of your trips. Your pre-orders are cancelled.',
            'For a driver: your licence, car and last position. Pre-orders that you claimed go back to other drivers.',
          ],
        },
        {
          heading: 'What stays',
          items: [
            'The time, rough area, distance, fare and stars of each trip, without your name, so that the other person’s history and rating stay right.',
            'The evidence of an open safety incident, until an operator closes it.',
            'Copies in backups made before the deletion, until those backups are replaced.',
          ],
        },
      ],
    },
  },
};
