import { legalPages, whatDeletionDoes, whatIsStored } from '../../domain';
import { documentPage, mailLink, sectionsOf } from './documentPage';

// Google's terms demand that ours take these in.
const googleTerms = {
  label: 'Google Maps’ terms',
  url: 'https://maps.google.com/help/terms_maps/',
};
const googlePrivacy = {
  label: 'Google’s privacy policy',
  url: 'https://policies.google.com/privacy',
};

const terms = documentPage(legalPages.terms, operator => ({
  opening: `${operator.name} runs Tallyfork. By using it, you agree to these terms.`,
  sections: {
    'Allergies and diets': [
      'Tallyfork avoids obvious clashes, but knows nothing of a kitchen’s ingredients. It cannot tell you that a place is safe. Always ask the restaurant.',
    ],
    'What you post': [
      'Your messages and reviews stay yours. You let us store them, and show them to the people they are meant for.',
      'Abuse, harassment, spam and anything unlawful are not tolerated. You can report a message or a review, and block its author. We may remove what breaks these terms, and close the account behind it.',
    ],
    Bills: [
      'Tallyfork works out the shares, and never holds or moves money. A payment is between you, your friend and Venmo or PayPal. “Paid” means only that one of you marked it so.',
    ],
    Premium: [
      'Your app store charges for a subscription by the month or the year, and renews it until you cancel there. When it ends, your groups, polls and bills stay.',
    ],
    Places: [
      'Restaurants’ details and photos come from Google Maps, and may be out of date. Using them is also subject to:',
      googleTerms,
      googlePrivacy,
    ],
    Questions: [mailLink(operator)],
  },
}));

const privacy = documentPage(legalPages.privacy, operator => ({
  opening: `${operator.name} runs Tallyfork, and keeps what it needs to get your group to a table. The app shows no adverts, and does not track you across other apps.`,
  sections: {
    ...sectionsOf(whatIsStored),
    'Your phone': [
      'Location, the camera, the calendar and notifications are all optional. The camera only reads invite codes, and the calendar only takes your plans: nothing from either leaves your phone.',
    ],
    'Who else handles it': [
      [
        'Google.',
        'Firebase holds your account and runs our server, which sees your network address and uses it to limit abuse.',
      ],
      [
        'Mapbox.',
        'It collects figures on how its map is used, which can include your location. The “i” on the map switches that off.',
      ],
      [
        'Whoever signs you in.',
        'That is Apple, Google, or the mail service that sends your link.',
      ],
      googlePrivacy,
    ],
    'How long it is kept': [
      'Until you remove it or delete your account, unless a time is given above. A copy of a reported message or review is kept for 90 days.',
    ],
    'Your choices': [
      'Change your name and tastes in Profile, or delete your account there. For a copy of your data, or with any question, write to:',
      mailLink(operator),
      { label: 'What deleting does', url: legalPages.deletion.path },
    ],
  },
}));

const deletion = documentPage(legalPages.deletion, operator => ({
  opening: `${operator.name} runs Tallyfork. You can delete your account at any time, and it can’t be undone.`,
  sections: {
    'In the app': [
      'Open Profile, then Sign-in & Security, then Delete account. It takes effect at once.',
    ],
    'Without the app': [
      'Write to us from the address that you sign in with, and we’ll do it for you:',
      mailLink(operator),
    ],
    ...sectionsOf(whatDeletionDoes),
    'Paying for Premium?': [
      'Cancel it in your app store too. Deleting your account doesn’t.',
    ],
  },
}));

export const legalDocuments = [terms, privacy, deletion];
