import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'privacyPolicy.title', defaultMessage: 'Privacy policy'},
  summary: {
    id: 'privacyPolicy.summary',
    defaultMessage:
      'Your journal is private, and nobody else is shown where you fish. Tailspan has no ads or analytics, and doesn’t sell your data.',
  },
  storedTitle: {
    id: 'privacyPolicy.storedTitle',
    defaultMessage: 'What we keep',
  },
  storedText: {
    id: 'privacyPolicy.storedText',
    defaultMessage:
      'Your emails, and your phone number and display name if you add them. Your markers and units. For each catch: its photo or video, time, exact place, measurements, species, weather and notes. The route of each trip that you record. Your contests, entries, posts, follows, blocks and reports. We keep them on your phone and on our server, only to run Tailspan for you.',
  },
  permissionsTitle: {
    id: 'privacyPolicy.permissionsTitle',
    defaultMessage: 'Camera and location',
  },
  permissionsText: {
    id: 'privacyPolicy.permissionsText',
    defaultMessage:
      'The camera is on only in Capture. Location is used to place a catch, to show the map and to record a trip; it runs in the background only during a trip. You can refuse it and pin catches by hand. Pictures are measured on our own server, and aren’t used to train models. If one can’t be measured, the server discards it and its place.',
  },
  anglersTitle: {
    id: 'privacyPolicy.anglersTitle',
    defaultMessage: 'What other anglers see',
  },
  anglersText: {
    id: 'privacyPolicy.anglersText',
    defaultMessage:
      'Nothing, until you join a contest or publish a post. A contest shows your display name and the catches that you enter to its members, or to any angler if it is public. A post is shown to the followers you accept, and to us if one of them reports it. They get a copy of the picture with its hidden data removed: never a place, note, video, email or phone number. Scenery can still give a spot away.',
  },
  scienceTitle: {id: 'privacyPolicy.scienceTitle', defaultMessage: 'Science'},
  scienceText: {
    id: 'privacyPolicy.scienceText',
    defaultMessage:
      'Sharing is off until you turn it on. While it is on, each new catch gives vetted fisheries organizations one record: species, length, girth, day and a map square of 0.1°, about 11 km from north to south. It has no name, account, picture or exact place. You can stop, and delete what you’ve shared, in Data Sharing.',
  },
  servicesTitle: {
    id: 'privacyPolicy.servicesTitle',
    defaultMessage: 'Services that we use',
  },
  servicesText: {
    id: 'privacyPolicy.servicesText',
    defaultMessage:
      'Our mail and text-message providers get your address or number in order to deliver links and codes. The weather service gets the hour and a place rounded to about 11 km, and nothing about you. Maps come from Google, which receives your IP address, details of your phone and the area that you look at, under Google’s own privacy policy. We don’t send Google your catches or routes.',
  },
  securityTitle: {
    id: 'privacyPolicy.securityTitle',
    defaultMessage: 'Security',
  },
  securityText: {
    id: 'privacyPolicy.securityText',
    defaultMessage:
      'Data is encrypted on its way to and from our server. Our logs hold no places, addresses or codes. To stop abuse, we count requests under a scrambled form of your IP address, email or number, for about a day at most. Signing out leaves your journal in the app’s private storage, so that nothing unsent is lost.',
  },
  controlTitle: {
    id: 'privacyPolicy.controlTitle',
    defaultMessage: 'Your choices',
  },
  controlText: {
    id: 'privacyPolicy.controlText',
    defaultMessage:
      'You can edit or delete any catch, take a copy with Export my data, and erase everything with Delete Account. We keep your data until you do. Deleted data can remain in a backup until that backup expires. If an organizer rejected a picture, the contest keeps a fingerprint of it, linked to nobody, so that it can’t be entered again.',
  },
  contactTitle: {id: 'privacyPolicy.contactTitle', defaultMessage: 'Questions'},
  contactText: {
    id: 'privacyPolicy.contactText',
    defaultMessage:
      'Reply to any email from Tailspan to ask about your data. You can also complain to your local data protection authority.',
  },
});
