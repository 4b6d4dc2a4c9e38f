// Made by `npm run sample`. Users hold data like this, so it is never edited.
import type { Sample } from '../../../dev/sample/Sample';

export default {
  takenAt: 1799376422523,
  userId: '77acfb232f9f30e2cb0f',
  phone: {
    'device/device':
      '{"appearance":"\\"dark\\"","clockOffset":"0","links":"[\\"https://tallyfork.test/j/ABC234\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/signIn':
      '{"awaitedLink":"null","providerName":"null","meansToStay":"true","hasDeletedAccount":"false","isAwaitingToken":"false","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/calendarCopies':
      '{"byPlan":"{\\"weekly\\":{\\"entryIds\\":[\\"entry\\"],\\"plan\\":{\\"title\\":\\"Supper club\\",\\"startsAt\\":1799549217769,\\"timeZone\\":\\"Europe/Athens\\",\\"repeat\\":\\"weekly\\",\\"skippedDays\\":[]}}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/tokenHashes':
      '{"inUse":"\\"sample-hash\\"","toHandBack":"[]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/lastUserId': '77acfb232f9f30e2cb0f',
    'account/77acfb232f9f30e2cb0f/outbox':
      '{"items":"[{\\"id\\":\\"ballot/open\\",\\"parcel\\":{\\"kind\\":\\"ballot\\",\\"groupId\\":\\"crew\\",\\"voteId\\":\\"open\\",\\"choice\\":{\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"]},\\"castAt\\":1799376423050}},{\\"id\\":\\"krKCDNrMqDn1wur5-8tce\\",\\"parcel\\":{\\"kind\\":\\"message\\",\\"groupId\\":\\"crew\\",\\"messageId\\":\\"krKCDNrMqDn1wur5-8tce\\",\\"body\\":\\"In a tunnel\\",\\"writtenAt\\":1799376423053}},{\\"id\\":\\"favourite/sample_3778_-12242_1\\",\\"parcel\\":{\\"kind\\":\\"favourite\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"addedAt\\":null}}]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/searchCenter':
      '{"address":"{\\"label\\":\\"Market Square\\",\\"center\\":{\\"lat\\":37.78,\\"lng\\":-122.42},\\"chosenAt\\":1799376423060}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/chatDrafts':
      '{"byGroup":"{\\"crew\\":\\"Save me a\\"}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/justSent':
      '{"parcels":"[{\\"kind\\":\\"message\\",\\"groupId\\":\\"crew\\",\\"messageId\\":\\"1YpOYAwodZhXARruvCF3Y\\",\\"body\\":\\"Voting now\\",\\"writtenAt\\":1799376423014}]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/readMarks':
      '{"readUpTo":"{\\"crew\\":1799376423054}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/seenMoments':
      '{"names":"[\\"winner/past\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/receipts':
      '{"unanswered":"[\\"sample-receipt\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/castBallots':
      '{"byParcel":"{\\"ballot/open\\":{\\"groupId\\":\\"crew\\",\\"choice\\":{\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"]},\\"castAt\\":1799376423050}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/drafts':
      '{"byVote":"{\\"open\\":{\\"deadline\\":1799378218230,\\"draft\\":{\\"groupId\\":\\"crew\\",\\"swipes\\":{},\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"],\\"updatedAt\\":1799376423053},\\"isSetAside\\":false,\\"copiedAt\\":1799376422961}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/account':
      '{"isReady":"true","emailToConfirm":"null","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/registration':
      '{"signIn":"\\"77acfb232f9f30e2cb0f\\"","at":"1799376423060","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/notifications':
      '{"shownIds":"[\\"winner/past\\"]","scheduled":"{\\"lastCall/open\\":1799380023066}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/keptFeeds':
      '{"copies":"{\\"{\\\\\\"path\\\\\\":\\\\\\"groups/*/votes\\\\\\",\\\\\\"everywhere\\\\\\":true,\\\\\\"where\\\\\\":[[\\\\\\"memberIds\\\\\\",\\\\\\"array-contains\\\\\\",\\\\\\"77acfb232f9f30e2cb0f\\\\\\"],[\\\\\\"status\\\\\\",\\\\\\"==\\\\\\",\\\\\\"open\\\\\\"]],\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"dinnerId\\":\\"open\\",\\"eventId\\":null,\\"starterId\\":\\"595cc358b7365791c180\\",\\"memberIds\\":[\\"77acfb232f9f30e2cb0f\\",\\"595cc358b7365791c180\\"],\\"mode\\":\\"rank\\",\\"filters\\":{\\"cuisines\\":[],\\"priceMin\\":1,\\"priceMax\\":4,\\"minRating\\":0,\\"radiusKm\\":2,\\"openNow\\":false,\\"fastFood\\":\\"include\\"},\\"deadline\\":1799378218230,\\"mealAt\\":1799376418230,\\"status\\":\\"open\\",\\"placeIds\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"],\\"widenedToKm\\":4,\\"failure\\":null,\\"result\\":null,\\"draw\\":null,\\"winnerPlaceId\\":null,\\"passedOver\\":[],\\"createdAt\\":1799376418230,\\"nudge\\":{\\"by\\":\\"595cc358b7365791c180\\",\\"at\\":1799376418603},\\"id\\":\\"open\\"}],\\"at\\":1799376422781},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/events\\\\\\",\\\\\\"where\\\\\\":[[\\\\\\"nextAt\\\\\\",\\\\\\">\\\\\\",0]],\\\\\\"orderBy\\\\\\":[\\\\\\"nextAt\\\\\\",\\\\\\"asc\\\\\\"],\\\\\\"pageSize\\\\\\":10,\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"authorId\\":\\"77acfb232f9f30e2cb0f\\",\\"title\\":\\"Supper club\\",\\"startsAt\\":1799549217769,\\"timeZone\\":\\"Europe/Athens\\",\\"repeat\\":\\"weekly\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"skippedDays\\":[],\\"nextAt\\":1799549217769,\\"isAnnounced\\":true,\\"id\\":\\"weekly\\"}],\\"at\\":1799376422796},\\"{\\\\\\"path\\\\\\":\\\\\\"groups\\\\\\",\\\\\\"where\\\\\\":[[\\\\\\"memberIds\\\\\\",\\\\\\"array-contains\\\\\\",\\\\\\"77acfb232f9f30e2cb0f\\\\\\"]],\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"name\\":\\"Thursday Crew\\",\\"type\\":\\"custom\\",\\"ownerId\\":\\"77acfb232f9f30e2cb0f\\",\\"inviteCode\\":\\"W38YVF\\",\\"inviteExpires\\":1799981214996,\\"groupPremiumUntil\\":null,\\"groupPremiumPayerId\\":null,\\"createdAt\\":1799376414996,\\"memberIds\\":[\\"77acfb232f9f30e2cb0f\\",\\"595cc358b7365791c180\\"],\\"members\\":{\\"595cc358b7365791c180\\":{\\"displayName\\":\\"Jonas\\",\\"photoUrl\\":null,\\"premiumUntil\\":null,\\"joinedAt\\":1799376415338},\\"77acfb232f9f30e2cb0f\\":{\\"displayName\\":\\"Maya\\",\\"photoUrl\\":null,\\"joinedAt\\":1799376414977,\\"premiumUntil\\":1830912415504}},\\"lastFilters\\":{\\"cuisines\\":[],\\"priceMin\\":1,\\"priceMax\\":4,\\"minRating\\":0,\\"radiusKm\\":2,\\"openNow\\":false,\\"fastFood\\":\\"include\\"},\\"recentWinners\\":[{\\"voteId\\":\\"past\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"mealAt\\":1799376236563}],\\"lastMode\\":\\"rank\\",\\"id\\":\\"crew\\"}],\\"at\\":1799376422856},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/messages\\\\\\",\\\\\\"orderBy\\\\\\":[\\\\\\"createdAt\\\\\\",\\\\\\"desc\\\\\\"],\\\\\\"pageSize\\\\\\":50,\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"77acfb232f9f30e2cb0f\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"plan\\",\\"eventId\\":\\"weekly\\"},\\"createdAt\\":1799376419176,\\"id\\":\\"WOOQ2vobaxaJ5C41qOny\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"595cc358b7365791c180\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"voteStarted\\",\\"voteId\\":\\"open\\"},\\"createdAt\\":1799376418476,\\"id\\":\\"eOAnL61X4yikFDjae9Az\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"595cc358b7365791c180\\",\\"kind\\":\\"text\\",\\"body\\":\\"Πεινάω 🍜\\",\\"createdAt\\":1799376417823,\\"id\\":\\"hungry\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"77acfb232f9f30e2cb0f\\",\\"kind\\":\\"poll\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"poll\\",\\"pollId\\":\\"6fc6a62a9989b49c63c5\\"},\\"createdAt\\":1799376417749,\\"id\\":\\"DSBJTupKd1dLMY2ZzrhX\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"77acfb232f9f30e2cb0f\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"bill\\",\\"splitId\\":\\"bill\\"},\\"createdAt\\":1799376417452,\\"id\\":\\"15k5JmdW2a70shrqKbEs\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"77acfb232f9f30e2cb0f\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"winner\\",\\"voteId\\":\\"past\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"how\\":\\"draw\\"},\\"createdAt\\":1799376417173,\\"id\\":\\"tQPbKOieQnZ3yHu28LTI\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"77acfb232f9f30e2cb0f\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"voteStarted\\",\\"voteId\\":\\"past\\"},\\"createdAt\\":1799376416979,\\"id\\":\\"e9X7mpVDuD5TGG5YGK6V\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"595cc358b7365791c180\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"joined\\"},\\"createdAt\\":1799376415412,\\"id\\":\\"74miI2zCOdkzUZTaHmue\\"}],\\"at\\":1799376422858},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/decks\\\\\\",\\\\\\"id\\\\\\":\\\\\\"open\\\\\\",\\\\\\"keep\\\\\\":true}\\":{\\"data\\":{\\"center\\":{\\"lat\\":37.78,\\"lng\\":-122.42},\\"purgeAt\\":1799635618416,\\"cards\\":[{\\"placeId\\":\\"sample_3778_-12242_2\\",\\"name\\":\\"Cucina Due Fichi\\",\\"lat\\":37.791323,\\"lng\\":-122.421247,\\"address\\":\\"106 Juniper Avenue, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":4,\\"rating\\":4.5,\\"ratingCount\\":59,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0102\\",\\"website\\":\\"https://cucina-due-fichi.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301,\\"distanceKm\\":1.265,\\"reason\\":\\"Something different\\",\\"cautions\\":[]},{\\"placeId\\":\\"sample_3778_-12242_0\\",\\"name\\":\\"Trattoria Lucciola\\",\\"lat\\":37.781725,\\"lng\\":-122.392869,\\"address\\":\\"20 Foundry Lane, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4,\\"ratingCount\\":1113,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":0,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0100\\",\\"website\\":\\"https://trattoria-lucciola.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301,\\"distanceKm\\":2.395,\\"reason\\":\\"Something different\\",\\"cautions\\":[]},{\\"placeId\\":\\"sample_3778_-12242_1\\",\\"name\\":\\"Nonna Pia Pasta Bar\\",\\"lat\\":37.771768,\\"lng\\":-122.403424,\\"address\\":\\"337 Alder Street, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4.8,\\"ratingCount\\":18,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0101\\",\\"website\\":\\"https://nonna-pia-pasta-bar.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301,\\"distanceKm\\":1.722,\\"reason\\":\\"Something different\\",\\"cautions\\":[]}],\\"id\\":\\"open\\"},\\"at\\":1799376422930}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/77acfb232f9f30e2cb0f/places':
      '{"byId":"{\\"sample_3778_-12242_2\\":{\\"placeId\\":\\"sample_3778_-12242_2\\",\\"name\\":\\"Cucina Due Fichi\\",\\"lat\\":37.791323,\\"lng\\":-122.421247,\\"address\\":\\"106 Juniper Avenue, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":4,\\"rating\\":4.5,\\"ratingCount\\":59,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0102\\",\\"website\\":\\"https://cucina-due-fichi.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301},\\"sample_3778_-12242_0\\":{\\"placeId\\":\\"sample_3778_-12242_0\\",\\"name\\":\\"Trattoria Lucciola\\",\\"lat\\":37.781725,\\"lng\\":-122.392869,\\"address\\":\\"20 Foundry Lane, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4,\\"ratingCount\\":1113,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":0,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0100\\",\\"website\\":\\"https://trattoria-lucciola.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301},\\"sample_3778_-12242_1\\":{\\"placeId\\":\\"sample_3778_-12242_1\\",\\"name\\":\\"Nonna Pia Pasta Bar\\",\\"lat\\":37.771768,\\"lng\\":-122.403424,\\"address\\":\\"337 Alder Street, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4.8,\\"ratingCount\\":18,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0101\\",\\"website\\":\\"https://nonna-pia-pasta-bar.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799376418301}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
  },
  firestore: {
    rateLimits: {
      'rateLimits/035ba0e8f0b87c2d3290d780fc0eac4e03f1551ba1cc481b8167d86863f9c191':
        { purgeAt: { timestamp: 1799377200000 }, count: 1 },
    },
    signInLinks: {
      'signInLinks/b696f70afc6c49c53b4b5182b91d4107e59e13d3ea6d06367766865c6f5015aa':
        {
          email: '94415a895e8c520b244a@tallyfork.test',
          purgeAt: { timestamp: 1799377321562 },
        },
    },
    users: {
      'users/595cc358b7365791c180': {
        displayName: 'Jonas',
        photoUrl: null,
        authMethods: ['email'],
        premiumUntil: null,
        validAfter: 0,
        createdAt: 1799376414663,
      },
      'users/77acfb232f9f30e2cb0f': {
        displayName: 'Maya',
        photoUrl: null,
        authMethods: ['email'],
        validAfter: 0,
        createdAt: 1799376412897,
        premiumUntil: 1830912415504,
      },
    },
    deletedAccounts: {
      'deletedAccounts/0bcc3e415edd6d0cbc95': { deletedAt: 1799376421742 },
    },
    preferences: {
      'preferences/595cc358b7365791c180': {
        cuisines: [],
        diets: [],
        allergens: [],
        defaultPrice: 2,
        userId: '595cc358b7365791c180',
      },
      'preferences/77acfb232f9f30e2cb0f': {
        cuisines: ['thai'],
        diets: [],
        allergens: ['sesame'],
        defaultPrice: 2,
        userId: '77acfb232f9f30e2cb0f',
      },
    },
    readMarks: {
      'users/77acfb232f9f30e2cb0f/readMarks/crew': { readUpTo: 1799376417838 },
    },
    messages: {
      'groups/crew/messages/15k5JmdW2a70shrqKbEs': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'system',
        body: '',
        news: { type: 'bill', splitId: 'bill' },
        createdAt: { timestamp: 1799376417452 },
      },
      'groups/crew/messages/1YpOYAwodZhXARruvCF3Y': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'text',
        body: 'Voting now',
        createdAt: { timestamp: 1799376423025 },
      },
      'groups/crew/messages/74miI2zCOdkzUZTaHmue': {
        groupId: 'crew',
        senderId: '595cc358b7365791c180',
        kind: 'system',
        body: '',
        news: { type: 'joined' },
        createdAt: { timestamp: 1799376415412 },
      },
      'groups/crew/messages/DSBJTupKd1dLMY2ZzrhX': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'poll',
        body: '',
        news: { type: 'poll', pollId: '6fc6a62a9989b49c63c5' },
        createdAt: { timestamp: 1799376417749 },
      },
      'groups/crew/messages/WOOQ2vobaxaJ5C41qOny': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'system',
        body: '',
        news: { type: 'plan', eventId: 'weekly' },
        createdAt: { timestamp: 1799376419176 },
      },
      'groups/crew/messages/e9X7mpVDuD5TGG5YGK6V': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'system',
        body: '',
        news: { type: 'voteStarted', voteId: 'past' },
        createdAt: { timestamp: 1799376416979 },
      },
      'groups/crew/messages/eOAnL61X4yikFDjae9Az': {
        groupId: 'crew',
        senderId: '595cc358b7365791c180',
        kind: 'system',
        body: '',
        news: { type: 'voteStarted', voteId: 'open' },
        createdAt: { timestamp: 1799376418476 },
      },
      'groups/crew/messages/hungry': {
        groupId: 'crew',
        senderId: '595cc358b7365791c180',
        kind: 'text',
        body: 'Πεινάω 🍜',
        createdAt: { timestamp: 1799376417823 },
      },
      'groups/crew/messages/tQPbKOieQnZ3yHu28LTI': {
        groupId: 'crew',
        senderId: '77acfb232f9f30e2cb0f',
        kind: 'system',
        body: '',
        news: {
          type: 'winner',
          voteId: 'past',
          placeId: 'sample_3778_-12242_1',
          how: 'draw',
        },
        createdAt: { timestamp: 1799376417173 },
      },
    },
    dinners: {
      'groups/crew/dinners/past': {
        groupId: 'crew',
        eventId: null,
        mealAt: 1799376237116,
        voteId: 'past',
        placeId: 'sample_3778_-12242_1',
        onTheWay: {},
        rsvps: {},
        isSkipped: false,
        diners: {
          '77acfb232f9f30e2cb0f': {
            busy: 'packed',
            noise: 2,
            costPerPerson: 2500,
            currency: 'USD',
          },
        },
      },
      'groups/crew/dinners/plan_weekly_2027-01-10': {
        groupId: 'crew',
        eventId: 'weekly',
        mealAt: 1799549217769,
        voteId: null,
        placeId: 'sample_3778_-12242_1',
        onTheWay: {},
        isSkipped: false,
        diners: {},
        rsvps: { '77acfb232f9f30e2cb0f': 'going' },
      },
    },
    groups: {
      'groups/crew': {
        name: 'Thursday Crew',
        type: 'custom',
        ownerId: '77acfb232f9f30e2cb0f',
        inviteCode: 'W38YVF',
        inviteExpires: 1799981214996,
        groupPremiumUntil: null,
        groupPremiumPayerId: null,
        createdAt: 1799376414996,
        memberIds: ['77acfb232f9f30e2cb0f', '595cc358b7365791c180'],
        members: {
          '595cc358b7365791c180': {
            displayName: 'Jonas',
            photoUrl: null,
            premiumUntil: null,
            joinedAt: 1799376415338,
          },
          '77acfb232f9f30e2cb0f': {
            displayName: 'Maya',
            photoUrl: null,
            joinedAt: 1799376414977,
            premiumUntil: 1830912415504,
          },
        },
        lastFilters: {
          cuisines: [],
          priceMin: 1,
          priceMax: 4,
          minRating: 0,
          radiusKm: 2,
          openNow: false,
          fastFood: 'include',
        },
        recentWinners: [
          {
            voteId: 'past',
            placeId: 'sample_3778_-12242_1',
            mealAt: 1799376236563,
          },
        ],
        lastMode: 'rank',
      },
    },
    deletedGroups: { 'deletedGroups/gone': { deletedAt: 1799376421995 } },
    places: {
      'places/sample_3778_-12242_0': {
        placeId: 'sample_3778_-12242_0',
        name: 'Trattoria Lucciola',
        lat: 37.781725,
        lng: -122.392869,
        address: '20 Foundry Lane, Larchmere',
        types: [
          'italian_restaurant',
          'restaurant',
          'food',
          'point_of_interest',
          'establishment',
        ],
        businessStatus: 'OPERATIONAL',
        priceLevel: 3,
        rating: 4,
        ratingCount: 1113,
        timeZone: 'Etc/GMT+8',
        periods: [{ open: { day: 0, hour: 0, minute: 0 } }],
        phone: '+1 415-555-0100',
        website: 'https://trattoria-lucciola.example',
        photoRefs: [],
        photoCredits: [],
        fetchedAt: 1799376418301,
        purgeAt: { timestamp: 1799635618301 },
      },
      'places/sample_3778_-12242_1': {
        placeId: 'sample_3778_-12242_1',
        name: 'Nonna Pia Pasta Bar',
        lat: 37.771768,
        lng: -122.403424,
        address: '337 Alder Street, Larchmere',
        types: [
          'italian_restaurant',
          'restaurant',
          'food',
          'point_of_interest',
          'establishment',
        ],
        businessStatus: 'OPERATIONAL',
        priceLevel: 3,
        rating: 4.8,
        ratingCount: 18,
        timeZone: 'Etc/GMT+8',
        periods: [
          {
            open: { day: 0, hour: 11, minute: 0 },
            close: { day: 0, hour: 22, minute: 0 },
          },
          {
            open: { day: 1, hour: 11, minute: 0 },
            close: { day: 1, hour: 22, minute: 0 },
          },
          {
            open: { day: 2, hour: 11, minute: 0 },
            close: { day: 2, hour: 22, minute: 0 },
          },
          {
            open: { day: 3, hour: 11, minute: 0 },
            close: { day: 3, hour: 22, minute: 0 },
          },
          {
            open: { day: 4, hour: 11, minute: 0 },
            close: { day: 4, hour: 22, minute: 0 },
          },
          {
            open: { day: 5, hour: 11, minute: 0 },
            close: { day: 5, hour: 22, minute: 0 },
          },
          {
            open: { day: 6, hour: 11, minute: 0 },
            close: { day: 6, hour: 22, minute: 0 },
          },
        ],
        phone: '+1 415-555-0101',
        website: 'https://nonna-pia-pasta-bar.example',
        photoRefs: [],
        photoCredits: [],
        fetchedAt: 1799376418301,
        purgeAt: { timestamp: 1799635618301 },
      },
      'places/sample_3778_-12242_2': {
        placeId: 'sample_3778_-12242_2',
        name: 'Cucina Due Fichi',
        lat: 37.791323,
        lng: -122.421247,
        address: '106 Juniper Avenue, Larchmere',
        types: [
          'italian_restaurant',
          'restaurant',
          'food',
          'point_of_interest',
          'establishment',
        ],
        businessStatus: 'OPERATIONAL',
        priceLevel: 4,
        rating: 4.5,
        ratingCount: 59,
        timeZone: 'Etc/GMT+8',
        periods: [
          {
            open: { day: 0, hour: 11, minute: 0 },
            close: { day: 0, hour: 22, minute: 0 },
          },
          {
            open: { day: 1, hour: 11, minute: 0 },
            close: { day: 1, hour: 22, minute: 0 },
          },
          {
            open: { day: 2, hour: 11, minute: 0 },
            close: { day: 2, hour: 22, minute: 0 },
          },
          {
            open: { day: 3, hour: 11, minute: 0 },
            close: { day: 3, hour: 22, minute: 0 },
          },
          {
            open: { day: 4, hour: 11, minute: 0 },
            close: { day: 4, hour: 22, minute: 0 },
          },
          {
            open: { day: 5, hour: 11, minute: 0 },
            close: { day: 5, hour: 22, minute: 0 },
          },
          {
            open: { day: 6, hour: 11, minute: 0 },
            close: { day: 6, hour: 22, minute: 0 },
          },
        ],
        phone: '+1 415-555-0102',
        website: 'https://cucina-due-fichi.example',
        photoRefs: [],
        photoCredits: [],
        fetchedAt: 1799376418301,
        purgeAt: { timestamp: 1799635618301 },
      },
    },
    splits: {
      'groups/crew/splits/bill': {
        groupId: 'crew',
        creatorId: '77acfb232f9f30e2cb0f',
        dinnerId: null,
        placeId: null,
        title: '',
        total: 10000,
        tipPct: 10,
        currency: 'USD',
        items: [],
        shares: [
          { userId: '77acfb232f9f30e2cb0f', amount: 5500, paid: true },
          { userId: '595cc358b7365791c180', amount: 5500, paid: false },
        ],
        debtorIds: ['595cc358b7365791c180'],
        isSettled: false,
        openFor: ['77acfb232f9f30e2cb0f', '595cc358b7365791c180'],
        payTo: {
          venmo: 'tallyfork-sample-maya',
          paypal: 'TallyforkSampleMaya',
        },
        createdAt: 1799376417447,
      },
    },
    payments: {
      'groups/crew/splits/bill/payments/595cc358b7365791c180': {
        userId: '595cc358b7365791c180',
        paid: false,
        markedBy: '595cc358b7365791c180',
      },
    },
    paymentNames: {
      'paymentNames/77acfb232f9f30e2cb0f': {
        venmo: 'tallyfork-sample-maya',
        paypal: 'TallyforkSampleMaya',
      },
    },
    favourites: {
      'users/77acfb232f9f30e2cb0f/favourites/sample_3778_-12242_1': {
        userId: '77acfb232f9f30e2cb0f',
        placeId: 'sample_3778_-12242_1',
        addedAt: 1799376417338,
      },
    },
    devices: {
      'users/77acfb232f9f30e2cb0f/devices/phone': {
        lastSeenAt: 1799376415717,
        signedInAt: 1799376414000,
        glanceTokenHash:
          '23271aab51bdc04fe57c0c107cbec7aa6043b960903d0cdad99179aff7cbb4e8',
        model: 'iPhone 16',
        platform: 'ios',
      },
    },
    deviceTokens: {
      'users/77acfb232f9f30e2cb0f/deviceTokens/phone': {
        userId: '77acfb232f9f30e2cb0f',
        platform: 'ios',
        token: 'sample',
        signedInAt: 1799376415000,
        updatedAt: { timestamp: 1799376416448 },
      },
    },
    notificationSettings: {
      'users/77acfb232f9f30e2cb0f/notificationSettings/77acfb232f9f30e2cb0f': {
        topicsOff: ['bills'],
        mutedGroupIds: [],
      },
    },
    sentNotifications: {
      'users/77acfb232f9f30e2cb0f/sentNotifications/23ca3d447877917b7c98685f548eacb1f4b8e1cc28545a6a722aa903cf5dc2bf':
        { purgeAt: { timestamp: 1800067619032 } },
      'users/77acfb232f9f30e2cb0f/sentNotifications/b0a25ec4596f5ddeb750e1140cb25254d5fee96ca56c5f06d01a6d5ce7d9b7f7':
        { purgeAt: { timestamp: 1800067620249 } },
      'users/77acfb232f9f30e2cb0f/sentNotifications/dd642e58ca80ac8cdab2ff55e5602270d29810f52d24b3525fea55887b41671a':
        { purgeAt: { timestamp: 1800067618757 } },
    },
    lessons: {
      'groups/crew/lessons/past': {
        at: 1799376237116,
        mode: 'swipe',
        voterIds: ['77acfb232f9f30e2cb0f'],
        voters: {
          '77acfb232f9f30e2cb0f': {
            likingByPlace: {
              'sample_3778_-12242_1': 1,
              'sample_3778_-12242_2': 1,
              'sample_3778_-12242_0': -1,
            },
            tallies: {
              italian: { cards: 3, liking: 1, isBacked: true },
              price3: { cards: 2, liking: 0, isBacked: true },
              price4: { cards: 1, liking: 1, isBacked: true },
            },
          },
        },
      },
    },
    cursors: { 'cursors/lessons': { reached: 1799376301191 } },
    shortlists: {
      'users/77acfb232f9f30e2cb0f/shortlists/c6d840ec8f02585eb9f1921dbc67e803435b54334ad46d3887f9f086872c0514':
        {
          center: { lat: 37.78, lng: -122.42 },
          cuisines: ['italian', 'thai'],
          placeIds: [
            'sample_3778_-12242_2',
            'sample_3778_-12242_1',
            'sample_3778_-12242_0',
          ],
          purgeAt: { timestamp: 1799462818117 },
        },
    },
    dismissals: {
      'dismissals/77acfb232f9f30e2cb0f': {
        places: [{ placeId: 'sample_3778_-12242_1', at: 1799376418157 }],
      },
    },
    events: {
      'groups/crew/events/weekly': {
        groupId: 'crew',
        authorId: '77acfb232f9f30e2cb0f',
        title: 'Supper club',
        startsAt: 1799549217769,
        timeZone: 'Europe/Athens',
        repeat: 'weekly',
        placeId: 'sample_3778_-12242_1',
        skippedDays: [],
        nextAt: 1799549217769,
        isAnnounced: true,
      },
    },
    rsvps: {
      'groups/crew/rsvps/weekly_2027-01-10_77acfb232f9f30e2cb0f': {
        eventId: 'weekly',
        day: '2027-01-10',
        userId: '77acfb232f9f30e2cb0f',
        answer: 'going',
      },
    },
    polls: {
      'groups/crew/polls/6fc6a62a9989b49c63c5': {
        question: 'Which night works?',
        options: ['Friday', 'Saturday', 'Sunday'],
        followUp: 'none',
        groupId: 'crew',
        creatorId: '77acfb232f9f30e2cb0f',
        deadline: 1799380017747,
        status: 'open',
        votes: {},
        winner: null,
        createdAt: 1799376417747,
      },
    },
    answers: {
      'groups/crew/polls/6fc6a62a9989b49c63c5/answers/77acfb232f9f30e2cb0f': {
        userId: '77acfb232f9f30e2cb0f',
        option: 1,
      },
    },
    entitlements: {
      'entitlements/2c72291f6e84a92a77cd5a0c8c0fae2f54037218c113bb4bf7ef094d7cf8192e':
        {
          product: 'premium_y',
          groupId: null,
          status: 'active',
          expiresAt: 1830912415504,
          statedAt: 1799376415504,
          userId: '77acfb232f9f30e2cb0f',
        },
    },
    reviews: {
      'reviews/77acfb232f9f30e2cb0f_sample_3778_-12242_1': {
        userId: '77acfb232f9f30e2cb0f',
        placeId: 'sample_3778_-12242_1',
        stars: 5,
        text: 'Lovely',
        authorName: 'Maya',
        createdAt: { timestamp: 1799376417329 },
        updatedAt: { timestamp: 1799376417329 },
      },
    },
    blocks: {
      'users/595cc358b7365791c180/blocks/77acfb232f9f30e2cb0f': {
        blockedId: '77acfb232f9f30e2cb0f',
        name: 'Maya',
        blockedAt: { timestamp: 1799376421371 },
      },
    },
    reports: {
      'reports/645cfab232e8e445778f3c5b945776e9e8e4d06a4774e07d681de76f267df0a2':
        {
          reporterId: '77acfb232f9f30e2cb0f',
          subject: { kind: 'message', groupId: 'crew', messageId: 'hungry' },
          reason: 'spam',
          authorId: '595cc358b7365791c180',
          text: 'Πεινάω 🍜',
          createdAt: 1799376417914,
          purgeAt: { timestamp: 1807152417914 },
        },
    },
    visits: {
      'users/77acfb232f9f30e2cb0f/visits/crew_past': {
        userId: '77acfb232f9f30e2cb0f',
        groupId: 'crew',
        dinnerId: 'past',
        placeId: 'sample_3778_-12242_1',
        date: 1799376237116,
        status: 'went',
        isClaimed: true,
        askAt: null,
        busy: 'packed',
        noise: 2,
        currency: 'USD',
        costPerPerson: 2500,
      },
    },
    placeTotals: {
      'placeTotals/sample_3778_-12242_1': {
        costs: { USD: { count: 1, sum: 2500 } },
        answerCount: 1,
        busy: { packed: 1 },
        noise: { '2': 1 },
      },
    },
    countedAnswers: {
      'countedAnswers/77acfb232f9f30e2cb0f_crew_past': {
        placeId: 'sample_3778_-12242_1',
        busy: 'packed',
        noise: 2,
        costPerPerson: 2500,
        currency: 'USD',
      },
    },
    awaitedDinners: {
      'awaitedDinners/crew_plan_weekly_2027-01-10_1799549217769': {
        groupId: 'crew',
        dinnerId: 'plan_weekly_2027-01-10',
        mealAt: 1799549217769,
      },
    },
    votes: {
      'groups/crew/votes/open': {
        groupId: 'crew',
        dinnerId: 'open',
        eventId: null,
        starterId: '595cc358b7365791c180',
        memberIds: ['77acfb232f9f30e2cb0f', '595cc358b7365791c180'],
        mode: 'rank',
        filters: {
          cuisines: [],
          priceMin: 1,
          priceMax: 4,
          minRating: 0,
          radiusKm: 2,
          openNow: false,
          fastFood: 'include',
        },
        deadline: 1799378218230,
        mealAt: 1799376418230,
        status: 'open',
        placeIds: [
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
          'sample_3778_-12242_1',
        ],
        widenedToKm: 4,
        failure: null,
        result: null,
        draw: null,
        winnerPlaceId: null,
        passedOver: [],
        createdAt: 1799376418230,
        nudge: { by: '595cc358b7365791c180', at: 1799376418603 },
      },
      'groups/crew/votes/past': {
        groupId: 'crew',
        dinnerId: 'past',
        eventId: null,
        starterId: '77acfb232f9f30e2cb0f',
        memberIds: ['77acfb232f9f30e2cb0f', '595cc358b7365791c180'],
        mode: 'swipe',
        filters: {
          cuisines: [],
          priceMin: 1,
          priceMax: 4,
          minRating: 0,
          radiusKm: 2,
          openNow: false,
          fastFood: 'include',
        },
        deadline: 1799378036563,
        mealAt: 1799376236563,
        placeIds: [
          'sample_3778_-12242_1',
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
        ],
        widenedToKm: 4,
        failure: null,
        passedOver: [],
        createdAt: 1799376236563,
        result: {
          standings: [
            { placeId: 'sample_3778_-12242_1', score: 1 },
            { placeId: 'sample_3778_-12242_2', score: 1 },
            { placeId: 'sample_3778_-12242_0', score: 0 },
          ],
          ballotCount: 1,
          tieBreak: 'rating',
          closedBy: 'starter',
          closedAt: 1799376237116,
        },
        winnerPlaceId: 'sample_3778_-12242_1',
        draw: {
          candidates: ['sample_3778_-12242_1', 'sample_3778_-12242_2'],
          placeId: 'sample_3778_-12242_1',
          calledBy: '77acfb232f9f30e2cb0f',
          drawnAt: 1799376237116,
        },
        status: 'settled',
      },
    },
    decks: {
      'groups/crew/decks/open': {
        center: { lat: 37.78, lng: -122.42 },
        purgeAt: { timestamp: 1799635618416 },
        cards: [
          {
            placeId: 'sample_3778_-12242_2',
            name: 'Cucina Due Fichi',
            lat: 37.791323,
            lng: -122.421247,
            address: '106 Juniper Avenue, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 4,
            rating: 4.5,
            ratingCount: 59,
            timeZone: 'Etc/GMT+8',
            periods: [
              {
                open: { day: 0, hour: 11, minute: 0 },
                close: { day: 0, hour: 22, minute: 0 },
              },
              {
                open: { day: 1, hour: 11, minute: 0 },
                close: { day: 1, hour: 22, minute: 0 },
              },
              {
                open: { day: 2, hour: 11, minute: 0 },
                close: { day: 2, hour: 22, minute: 0 },
              },
              {
                open: { day: 3, hour: 11, minute: 0 },
                close: { day: 3, hour: 22, minute: 0 },
              },
              {
                open: { day: 4, hour: 11, minute: 0 },
                close: { day: 4, hour: 22, minute: 0 },
              },
              {
                open: { day: 5, hour: 11, minute: 0 },
                close: { day: 5, hour: 22, minute: 0 },
              },
              {
                open: { day: 6, hour: 11, minute: 0 },
                close: { day: 6, hour: 22, minute: 0 },
              },
            ],
            phone: '+1 415-555-0102',
            website: 'https://cucina-due-fichi.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376418301,
            distanceKm: 1.265,
            reason: 'Something different',
            cautions: [],
          },
          {
            placeId: 'sample_3778_-12242_0',
            name: 'Trattoria Lucciola',
            lat: 37.781725,
            lng: -122.392869,
            address: '20 Foundry Lane, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 3,
            rating: 4,
            ratingCount: 1113,
            timeZone: 'Etc/GMT+8',
            periods: [{ open: { day: 0, hour: 0, minute: 0 } }],
            phone: '+1 415-555-0100',
            website: 'https://trattoria-lucciola.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376418301,
            distanceKm: 2.395,
            reason: 'Something different',
            cautions: [],
          },
          {
            placeId: 'sample_3778_-12242_1',
            name: 'Nonna Pia Pasta Bar',
            lat: 37.771768,
            lng: -122.403424,
            address: '337 Alder Street, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 3,
            rating: 4.8,
            ratingCount: 18,
            timeZone: 'Etc/GMT+8',
            periods: [
              {
                open: { day: 0, hour: 11, minute: 0 },
                close: { day: 0, hour: 22, minute: 0 },
              },
              {
                open: { day: 1, hour: 11, minute: 0 },
                close: { day: 1, hour: 22, minute: 0 },
              },
              {
                open: { day: 2, hour: 11, minute: 0 },
                close: { day: 2, hour: 22, minute: 0 },
              },
              {
                open: { day: 3, hour: 11, minute: 0 },
                close: { day: 3, hour: 22, minute: 0 },
              },
              {
                open: { day: 4, hour: 11, minute: 0 },
                close: { day: 4, hour: 22, minute: 0 },
              },
              {
                open: { day: 5, hour: 11, minute: 0 },
                close: { day: 5, hour: 22, minute: 0 },
              },
              {
                open: { day: 6, hour: 11, minute: 0 },
                close: { day: 6, hour: 22, minute: 0 },
              },
            ],
            phone: '+1 415-555-0101',
            website: 'https://nonna-pia-pasta-bar.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376418301,
            distanceKm: 1.722,
            reason: 'Something different',
            cautions: [],
          },
        ],
      },
      'groups/crew/decks/past': {
        center: { lat: 37.78, lng: -122.42 },
        purgeAt: { timestamp: 1799635436883 },
        cards: [
          {
            placeId: 'sample_3778_-12242_1',
            name: 'Nonna Pia Pasta Bar',
            lat: 37.771768,
            lng: -122.403424,
            address: '337 Alder Street, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 3,
            rating: 4.8,
            ratingCount: 18,
            timeZone: 'Etc/GMT+8',
            periods: [
              {
                open: { day: 0, hour: 11, minute: 0 },
                close: { day: 0, hour: 22, minute: 0 },
              },
              {
                open: { day: 1, hour: 11, minute: 0 },
                close: { day: 1, hour: 22, minute: 0 },
              },
              {
                open: { day: 2, hour: 11, minute: 0 },
                close: { day: 2, hour: 22, minute: 0 },
              },
              {
                open: { day: 3, hour: 11, minute: 0 },
                close: { day: 3, hour: 22, minute: 0 },
              },
              {
                open: { day: 4, hour: 11, minute: 0 },
                close: { day: 4, hour: 22, minute: 0 },
              },
              {
                open: { day: 5, hour: 11, minute: 0 },
                close: { day: 5, hour: 22, minute: 0 },
              },
              {
                open: { day: 6, hour: 11, minute: 0 },
                close: { day: 6, hour: 22, minute: 0 },
              },
            ],
            phone: '+1 415-555-0101',
            website: 'https://nonna-pia-pasta-bar.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376236614,
            distanceKm: 1.722,
            reason: 'Something different',
            cautions: [],
          },
          {
            placeId: 'sample_3778_-12242_2',
            name: 'Cucina Due Fichi',
            lat: 37.791323,
            lng: -122.421247,
            address: '106 Juniper Avenue, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 4,
            rating: 4.5,
            ratingCount: 59,
            timeZone: 'Etc/GMT+8',
            periods: [
              {
                open: { day: 0, hour: 11, minute: 0 },
                close: { day: 0, hour: 22, minute: 0 },
              },
              {
                open: { day: 1, hour: 11, minute: 0 },
                close: { day: 1, hour: 22, minute: 0 },
              },
              {
                open: { day: 2, hour: 11, minute: 0 },
                close: { day: 2, hour: 22, minute: 0 },
              },
              {
                open: { day: 3, hour: 11, minute: 0 },
                close: { day: 3, hour: 22, minute: 0 },
              },
              {
                open: { day: 4, hour: 11, minute: 0 },
                close: { day: 4, hour: 22, minute: 0 },
              },
              {
                open: { day: 5, hour: 11, minute: 0 },
                close: { day: 5, hour: 22, minute: 0 },
              },
              {
                open: { day: 6, hour: 11, minute: 0 },
                close: { day: 6, hour: 22, minute: 0 },
              },
            ],
            phone: '+1 415-555-0102',
            website: 'https://cucina-due-fichi.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376236614,
            distanceKm: 1.265,
            reason: 'Something different',
            cautions: [],
          },
          {
            placeId: 'sample_3778_-12242_0',
            name: 'Trattoria Lucciola',
            lat: 37.781725,
            lng: -122.392869,
            address: '20 Foundry Lane, Larchmere',
            types: [
              'italian_restaurant',
              'restaurant',
              'food',
              'point_of_interest',
              'establishment',
            ],
            businessStatus: 'OPERATIONAL',
            priceLevel: 3,
            rating: 4,
            ratingCount: 1113,
            timeZone: 'Etc/GMT+8',
            periods: [{ open: { day: 0, hour: 0, minute: 0 } }],
            phone: '+1 415-555-0100',
            website: 'https://trattoria-lucciola.example',
            photoRefs: [],
            photoCredits: [],
            fetchedAt: 1799376236614,
            distanceKm: 2.395,
            reason: 'Something different',
            cautions: [],
          },
        ],
      },
    },
    ballots: {
      'groups/crew/votes/open/ballots/595cc358b7365791c180': {
        ranking: [
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
          'sample_3778_-12242_1',
        ],
        voteId: 'open',
        userId: '595cc358b7365791c180',
        castAt: 1799376418526,
        submittedAt: { timestamp: 1799376418533 },
      },
      'groups/crew/votes/past/ballots/77acfb232f9f30e2cb0f': {
        swipes: {
          'sample_3778_-12242_1': true,
          'sample_3778_-12242_2': true,
          'sample_3778_-12242_0': false,
        },
        voteId: 'past',
        userId: '77acfb232f9f30e2cb0f',
        castAt: 1799376417029,
        submittedAt: { timestamp: 1799376417037 },
      },
    },
    drafts: {
      'users/77acfb232f9f30e2cb0f/drafts/open': {
        groupId: 'crew',
        swipes: {},
        ranking: [
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
          'sample_3778_-12242_1',
        ],
        updatedAt: 1799376422961,
        purgeAt: { timestamp: 1799378218230 },
      },
    },
  },
} satisfies Sample;
