export const settings = {
  title: 'Settings',
  language: 'Language',
  profile: {
    title: 'Profile',
    signedInAs: 'You sign in with {{contact}}',
    saved: 'Your profile is saved.',
    photo: 'Profile photo',
    photoHint: 'A clear photo of your face',
    savingPhoto: 'Saving your photo…',
  },
  review: {
    title: 'This needs a new approval',
    message:
      'Passengers rely on your name and photo. After this change you cannot go online until an operator has checked it.',
    confirm: 'Send for approval',
  },
  about: {
    title: 'About Adey',
    privacy: 'Privacy policy',
    version: 'Version {{version}}',
  },
  credits: {
    title: 'Data credits',
    openStreetMap: 'Places, roads and the city outline, under the Open Database Licence (ODbL)',
    mapbox: 'Map tiles',
    fonts: 'Typefaces, under the SIL Open Font Licence',
  },
  account: 'Account',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Adey?',
    message: 'You will need a new code to sign in again.',
    tripMessage: 'You have a trip open. Signing out does not cancel it.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your name, phone number, photos and favourites are erased, and your pre-orders are cancelled. This cannot be undone.',
    confirm: 'Delete for good',
  },
};
