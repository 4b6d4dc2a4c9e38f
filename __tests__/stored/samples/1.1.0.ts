// Made by `npm run sample`. Users hold data like this, so it is never edited.
import type { Sample } from '../../../dev/sample/Sample';

export default {
  takenAt: 1799385408445,
  userId: '439f1be95dbd6b6ec5e5',
  phone: {
    'device/device':
      '{"appearance":"\\"dark\\"","clockOffset":"0","links":"[\\"https://tallyfork.test/j/ABC234\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/signIn':
      '{"awaitedLink":"null","providerName":"null","meansToStay":"true","hasDeletedAccount":"false","isAwaitingToken":"false","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/tokenHashes':
      '{"inUse":"\\"sample-hash\\"","toHandBack":"[]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/calendarCopies':
      '{"byPlan":"{\\"weekly\\":{\\"entryIds\\":[\\"entry\\"],\\"plan\\":{\\"title\\":\\"Supper club\\",\\"startsAt\\":1799558207475,\\"timeZone\\":\\"Europe/Athens\\",\\"repeat\\":\\"weekly\\",\\"skippedDays\\":[]}}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'device/lastUserId': '439f1be95dbd6b6ec5e5',
    'account/439f1be95dbd6b6ec5e5/outbox':
      '{"items":"[{\\"id\\":\\"ballot/open\\",\\"parcel\\":{\\"kind\\":\\"ballot\\",\\"groupId\\":\\"crew\\",\\"voteId\\":\\"open\\",\\"choice\\":{\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"]},\\"castAt\\":1799385408589}},{\\"id\\":\\"yW-bAoTKFwT21QFR9n1Dm\\",\\"parcel\\":{\\"kind\\":\\"message\\",\\"groupId\\":\\"crew\\",\\"messageId\\":\\"yW-bAoTKFwT21QFR9n1Dm\\",\\"body\\":\\"In a tunnel\\",\\"writtenAt\\":1799385408591}},{\\"id\\":\\"favourite/sample_3778_-12242_1\\",\\"parcel\\":{\\"kind\\":\\"favourite\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"addedAt\\":null}},{\\"id\\":\\"rsvp\\",\\"parcel\\":{\\"kind\\":\\"rsvp\\",\\"groupId\\":\\"crew\\",\\"eventId\\":\\"weekly\\",\\"day\\":\\"2027-01-10\\",\\"answer\\":\\"maybe\\"}},{\\"id\\":\\"pollAnswer\\",\\"parcel\\":{\\"kind\\":\\"pollAnswer\\",\\"groupId\\":\\"crew\\",\\"pollId\\":\\"6550b82ef6fbf0cc5316\\",\\"option\\":2}}]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/searchCenter':
      '{"address":"{\\"label\\":\\"Market Square\\",\\"center\\":{\\"lat\\":37.78,\\"lng\\":-122.42},\\"chosenAt\\":1799385408593}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/chatDrafts':
      '{"byGroup":"{\\"crew\\":\\"Save me a\\"}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/justSent':
      '{"parcels":"[{\\"kind\\":\\"message\\",\\"groupId\\":\\"crew\\",\\"messageId\\":\\"5AhQj-GZwaykotkEtfOcA\\",\\"body\\":\\"Voting now\\",\\"writtenAt\\":1799385408561}]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/readMarks':
      '{"readUpTo":"{\\"crew\\":1799385408592}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/seenMoments':
      '{"names":"[\\"winner/past\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/receipts':
      '{"unanswered":"[\\"sample-receipt\\"]","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/castBallots':
      '{"byParcel":"{\\"ballot/open\\":{\\"groupId\\":\\"crew\\",\\"choice\\":{\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"]},\\"castAt\\":1799385408589}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/drafts':
      '{"byVote":"{\\"open\\":{\\"deadline\\":1799387207613,\\"draft\\":{\\"groupId\\":\\"crew\\",\\"swipes\\":{},\\"ranking\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"],\\"updatedAt\\":1799385408591},\\"isSetAside\\":false,\\"copiedAt\\":1799385408547}}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/account':
      '{"isReady":"true","emailToConfirm":"\\"c1c300c7d39902f3787e@tallyfork.test\\"","_persist":"{\\"version\\":0,\\"rehydrated\\":true}","linkSentAt":"1799385408592"}',
    'account/439f1be95dbd6b6ec5e5/registration':
      '{"signIn":"\\"439f1be95dbd6b6ec5e5\\"","at":"1799385408593","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/notifications':
      '{"shownIds":"[\\"winner/past\\"]","scheduled":"{\\"lastCall/open\\":1799389008594}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/keptFeeds':
      '{"copies":"{\\"{\\\\\\"path\\\\\\":\\\\\\"groups/*/votes\\\\\\",\\\\\\"everywhere\\\\\\":true,\\\\\\"where\\\\\\":[[\\\\\\"memberIds\\\\\\",\\\\\\"array-contains\\\\\\",\\\\\\"439f1be95dbd6b6ec5e5\\\\\\"],[\\\\\\"status\\\\\\",\\\\\\"==\\\\\\",\\\\\\"open\\\\\\"]],\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"dinnerId\\":\\"open\\",\\"eventId\\":null,\\"starterId\\":\\"b5d2c3b7835b24c5e7b5\\",\\"memberIds\\":[\\"439f1be95dbd6b6ec5e5\\",\\"b5d2c3b7835b24c5e7b5\\"],\\"mode\\":\\"rank\\",\\"filters\\":{\\"cuisines\\":[],\\"priceMin\\":1,\\"priceMax\\":4,\\"minRating\\":0,\\"radiusKm\\":2,\\"openNow\\":false,\\"fastFood\\":\\"include\\"},\\"deadline\\":1799387207613,\\"mealAt\\":1799385407613,\\"status\\":\\"open\\",\\"placeIds\\":[\\"sample_3778_-12242_2\\",\\"sample_3778_-12242_0\\",\\"sample_3778_-12242_1\\"],\\"widenedToKm\\":4,\\"failure\\":null,\\"result\\":null,\\"draw\\":null,\\"winnerPlaceId\\":null,\\"passedOver\\":[],\\"createdAt\\":1799385407613,\\"nudge\\":{\\"by\\":\\"b5d2c3b7835b24c5e7b5\\",\\"at\\":1799385407701},\\"id\\":\\"open\\"}],\\"at\\":1799385408502},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/events\\\\\\",\\\\\\"where\\\\\\":[[\\\\\\"nextAt\\\\\\",\\\\\\">\\\\\\",0]],\\\\\\"orderBy\\\\\\":[\\\\\\"nextAt\\\\\\",\\\\\\"asc\\\\\\"],\\\\\\"pageSize\\\\\\":10,\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"authorId\\":\\"439f1be95dbd6b6ec5e5\\",\\"title\\":\\"Supper club\\",\\"startsAt\\":1799558207475,\\"timeZone\\":\\"Europe/Athens\\",\\"repeat\\":\\"weekly\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"skippedDays\\":[],\\"nextAt\\":1799558207475,\\"isAnnounced\\":true,\\"id\\":\\"weekly\\"}],\\"at\\":1799385408506},\\"{\\\\\\"path\\\\\\":\\\\\\"groups\\\\\\",\\\\\\"where\\\\\\":[[\\\\\\"memberIds\\\\\\",\\\\\\"array-contains\\\\\\",\\\\\\"439f1be95dbd6b6ec5e5\\\\\\"]],\\\\\\"keep\\\\\\":true,\\\\\\"gone\\\\\\":{\\\\\\"path\\\\\\":\\\\\\"users\\\\\\",\\\\\\"id\\\\\\":\\\\\\"439f1be95dbd6b6ec5e5\\\\\\",\\\\\\"field\\\\\\":\\\\\\"formerGroupIds\\\\\\"}}\\":{\\"data\\":[{\\"name\\":\\"Thursday Crew\\",\\"type\\":\\"custom\\",\\"ownerId\\":\\"439f1be95dbd6b6ec5e5\\",\\"inviteCode\\":\\"SYN5BB\\",\\"inviteExpires\\":1799990206435,\\"groupPremiumUntil\\":null,\\"groupPremiumPayerId\\":null,\\"createdAt\\":1799385406435,\\"memberIds\\":[\\"439f1be95dbd6b6ec5e5\\",\\"b5d2c3b7835b24c5e7b5\\"],\\"members\\":{\\"439f1be95dbd6b6ec5e5\\":{\\"displayName\\":\\"Maya\\",\\"photoUrl\\":null,\\"premiumUntil\\":1830921406594,\\"joinedAt\\":1799385406428},\\"b5d2c3b7835b24c5e7b5\\":{\\"displayName\\":\\"Jonas\\",\\"photoUrl\\":null,\\"premiumUntil\\":null,\\"joinedAt\\":1799385406539}},\\"lastFilters\\":{\\"cuisines\\":[],\\"priceMin\\":1,\\"priceMax\\":4,\\"minRating\\":0,\\"radiusKm\\":2,\\"openNow\\":false,\\"fastFood\\":\\"include\\"},\\"recentWinners\\":[{\\"voteId\\":\\"past\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"mealAt\\":1799385227015}],\\"lastMode\\":\\"rank\\",\\"updatedAt\\":1799385407666,\\"id\\":\\"crew\\"}],\\"at\\":1799385408510},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/messages\\\\\\",\\\\\\"orderBy\\\\\\":[\\\\\\"createdAt\\\\\\",\\\\\\"desc\\\\\\"],\\\\\\"pageSize\\\\\\":50,\\\\\\"keep\\\\\\":true}\\":{\\"data\\":[{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"439f1be95dbd6b6ec5e5\\",\\"kind\\":\\"plan\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"plan\\",\\"eventId\\":\\"weekly\\"},\\"createdAt\\":1799385407765,\\"id\\":\\"ozXNJL83psFMh273SYxv\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"b5d2c3b7835b24c5e7b5\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"voteStarted\\",\\"voteId\\":\\"open\\"},\\"createdAt\\":1799385407666,\\"id\\":\\"Sv2ePetkl9OD8uQsnVMq\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"b5d2c3b7835b24c5e7b5\\",\\"kind\\":\\"text\\",\\"body\\":\\"Πεινάω 🍜\\",\\"createdAt\\":1799385407503,\\"id\\":\\"hungry\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"439f1be95dbd6b6ec5e5\\",\\"kind\\":\\"poll\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"poll\\",\\"pollId\\":\\"6550b82ef6fbf0cc5316\\"},\\"createdAt\\":1799385407463,\\"id\\":\\"AOCVVTLEDf7hQhzfj5m8\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"439f1be95dbd6b6ec5e5\\",\\"kind\\":\\"bill\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"bill\\",\\"splitId\\":\\"bill\\"},\\"createdAt\\":1799385407378,\\"id\\":\\"9WRdIx7vRz8c17Qw0AK2\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"439f1be95dbd6b6ec5e5\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"winner\\",\\"voteId\\":\\"past\\",\\"placeId\\":\\"sample_3778_-12242_1\\",\\"how\\":\\"draw\\"},\\"createdAt\\":1799385407190,\\"id\\":\\"0JqGxuf1aPgUhprJFAdh\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"439f1be95dbd6b6ec5e5\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"voteStarted\\",\\"voteId\\":\\"past\\"},\\"createdAt\\":1799385407109,\\"id\\":\\"xKaBaJcPowTLXXi4WYRu\\"},{\\"groupId\\":\\"crew\\",\\"senderId\\":\\"b5d2c3b7835b24c5e7b5\\",\\"kind\\":\\"system\\",\\"body\\":\\"\\",\\"news\\":{\\"type\\":\\"joined\\"},\\"createdAt\\":1799385406561,\\"id\\":\\"W6D5tMT9SinyjZyJv6Ph\\"}],\\"at\\":1799385408517},\\"{\\\\\\"path\\\\\\":\\\\\\"groups/crew/decks\\\\\\",\\\\\\"id\\\\\\":\\\\\\"open\\\\\\",\\\\\\"keep\\\\\\":true}\\":{\\"data\\":{\\"center\\":{\\"lat\\":37.78,\\"lng\\":-122.42},\\"purgeAt\\":1799644607652,\\"cards\\":[{\\"placeId\\":\\"sample_3778_-12242_2\\",\\"name\\":\\"Cucina Due Fichi\\",\\"lat\\":37.791323,\\"lng\\":-122.421247,\\"address\\":\\"106 Juniper Avenue, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":4,\\"rating\\":4.5,\\"ratingCount\\":59,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0102\\",\\"website\\":\\"https://cucina-due-fichi.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627,\\"distanceKm\\":1.265,\\"reason\\":\\"Something different\\",\\"cautions\\":[]},{\\"placeId\\":\\"sample_3778_-12242_0\\",\\"name\\":\\"Trattoria Lucciola\\",\\"lat\\":37.781725,\\"lng\\":-122.392869,\\"address\\":\\"20 Foundry Lane, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4,\\"ratingCount\\":1113,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":0,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0100\\",\\"website\\":\\"https://trattoria-lucciola.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627,\\"distanceKm\\":2.395,\\"reason\\":\\"Something different\\",\\"cautions\\":[]},{\\"placeId\\":\\"sample_3778_-12242_1\\",\\"name\\":\\"Nonna Pia Pasta Bar\\",\\"lat\\":37.771768,\\"lng\\":-122.403424,\\"address\\":\\"337 Alder Street, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4.8,\\"ratingCount\\":18,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0101\\",\\"website\\":\\"https://nonna-pia-pasta-bar.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627,\\"distanceKm\\":1.722,\\"reason\\":\\"Something different\\",\\"cautions\\":[]}],\\"id\\":\\"open\\"},\\"at\\":1799385408522}}","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}',
    'account/439f1be95dbd6b6ec5e5/places':
      '{"byId":"{\\"sample_3778_-12242_2\\":{\\"placeId\\":\\"sample_3778_-12242_2\\",\\"name\\":\\"Cucina Due Fichi\\",\\"lat\\":37.791323,\\"lng\\":-122.421247,\\"address\\":\\"106 Juniper Avenue, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":4,\\"rating\\":4.5,\\"ratingCount\\":59,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0102\\",\\"website\\":\\"https://cucina-due-fichi.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627},\\"sample_3778_-12242_0\\":{\\"placeId\\":\\"sample_3778_-12242_0\\",\\"name\\":\\"Trattoria Lucciola\\",\\"lat\\":37.781725,\\"lng\\":-122.392869,\\"address\\":\\"20 Foundry Lane, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4,\\"ratingCount\\":1113,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":0,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0100\\",\\"website\\":\\"https://trattoria-lucciola.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627},\\"sample_3778_-12242_1\\":{\\"placeId\\":\\"sample_3778_-12242_1\\",\\"name\\":\\"Nonna Pia Pasta Bar\\",\\"lat\\":37.771768,\\"lng\\":-122.403424,\\"address\\":\\"337 Alder Street, Larchmere\\",\\"types\\":[\\"italian_restaurant\\",\\"restaurant\\",\\"food\\",\\"point_of_interest\\",\\"establishment\\"],\\"businessStatus\\":\\"OPERATIONAL\\",\\"priceLevel\\":3,\\"rating\\":4.8,\\"ratingCount\\":18,\\"timeZone\\":\\"Etc/GMT+8\\",\\"periods\\":[{\\"open\\":{\\"day\\":0,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":0,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":1,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":1,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":2,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":2,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":3,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":3,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":4,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":4,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":5,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":5,\\"hour\\":22,\\"minute\\":0}},{\\"open\\":{\\"day\\":6,\\"hour\\":11,\\"minute\\":0},\\"close\\":{\\"day\\":6,\\"hour\\":22,\\"minute\\":0}}],\\"phone\\":\\"+1 415-555-0101\\",\\"website\\":\\"https://nonna-pia-pasta-bar.example\\",\\"photoRefs\\":[],\\"photoCredits\\":[],\\"fetchedAt\\":1799385407627}}","hearts":"{\\"sample_3778_-12242_1\\":1799385407319}","_persist":"{\\"version\\":0,\\"rehydrated\\":true}"}',
  },
  firestore: {
    rateLimits: {
      'rateLimits/01ae84e78ef6d2a614f6d097b155f875d4b1f29e893ef2b1a018b8c72ae0b756':
        { purgeAt: { timestamp: 1799386200000 }, count: 0 },
    },
    signInLinks: {
      'signInLinks/3f4d91f15ccce2b50ea53ef167f9861d83da847b6ebd73697944618c9f7da2a1':
        {
          email: 'f30381554783786fda21@tallyfork.test',
          purgeAt: { timestamp: 1799386308228 },
        },
    },
    users: {
      'users/439f1be95dbd6b6ec5e5': {
        displayName: 'Maya',
        photoUrl: null,
        authMethods: ['email'],
        validAfter: 0,
        createdAt: 1799385405862,
        premiumUntil: 1830921406594,
        formerGroupIds: ['gone'],
      },
      'users/b5d2c3b7835b24c5e7b5': {
        displayName: 'Jonas',
        photoUrl: null,
        authMethods: ['email'],
        premiumUntil: null,
        validAfter: 0,
        createdAt: 1799385406292,
      },
    },
    deletedAccounts: {
      'deletedAccounts/632a84a9392dd644585c': { deletedAt: 1799385408328 },
    },
    preferences: {
      'preferences/439f1be95dbd6b6ec5e5': {
        cuisines: ['thai'],
        diets: [],
        allergens: ['sesame'],
        defaultPrice: 2,
        userId: '439f1be95dbd6b6ec5e5',
      },
      'preferences/b5d2c3b7835b24c5e7b5': {
        cuisines: [],
        diets: [],
        allergens: [],
        defaultPrice: 2,
        userId: 'b5d2c3b7835b24c5e7b5',
      },
    },
    readMarks: {
      'users/439f1be95dbd6b6ec5e5/readMarks/crew': { readUpTo: 1799385407510 },
    },
    messages: {
      'groups/crew/messages/0JqGxuf1aPgUhprJFAdh': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'system',
        body: '',
        news: {
          type: 'winner',
          voteId: 'past',
          placeId: 'sample_3778_-12242_1',
          how: 'draw',
        },
        createdAt: { timestamp: 1799385407190 },
      },
      'groups/crew/messages/5AhQj-GZwaykotkEtfOcA': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'text',
        body: 'Voting now',
        createdAt: { timestamp: 1799385408565 },
      },
      'groups/crew/messages/9WRdIx7vRz8c17Qw0AK2': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'bill',
        body: '',
        news: { type: 'bill', splitId: 'bill' },
        createdAt: { timestamp: 1799385407378 },
      },
      'groups/crew/messages/AOCVVTLEDf7hQhzfj5m8': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'poll',
        body: '',
        news: { type: 'poll', pollId: '6550b82ef6fbf0cc5316' },
        createdAt: { timestamp: 1799385407463 },
      },
      'groups/crew/messages/Sv2ePetkl9OD8uQsnVMq': {
        groupId: 'crew',
        senderId: 'b5d2c3b7835b24c5e7b5',
        kind: 'system',
        body: '',
        news: { type: 'voteStarted', voteId: 'open' },
        createdAt: { timestamp: 1799385407666 },
      },
      'groups/crew/messages/W6D5tMT9SinyjZyJv6Ph': {
        groupId: 'crew',
        senderId: 'b5d2c3b7835b24c5e7b5',
        kind: 'system',
        body: '',
        news: { type: 'joined' },
        createdAt: { timestamp: 1799385406561 },
      },
      'groups/crew/messages/hungry': {
        groupId: 'crew',
        senderId: 'b5d2c3b7835b24c5e7b5',
        kind: 'text',
        body: 'Πεινάω 🍜',
        createdAt: { timestamp: 1799385407503 },
      },
      'groups/crew/messages/ozXNJL83psFMh273SYxv': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'plan',
        body: '',
        news: { type: 'plan', eventId: 'weekly' },
        createdAt: { timestamp: 1799385407765 },
      },
      'groups/crew/messages/xKaBaJcPowTLXXi4WYRu': {
        groupId: 'crew',
        senderId: '439f1be95dbd6b6ec5e5',
        kind: 'system',
        body: '',
        news: { type: 'voteStarted', voteId: 'past' },
        createdAt: { timestamp: 1799385407109 },
      },
    },
    dinners: {
      'groups/crew/dinners/past': {
        groupId: 'crew',
        eventId: null,
        mealAt: 1799385227179,
        voteId: 'past',
        placeId: 'sample_3778_-12242_1',
        onTheWay: {},
        rsvps: {},
        isSkipped: false,
        diners: {
          '439f1be95dbd6b6ec5e5': {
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
        mealAt: 1799558207475,
        voteId: null,
        placeId: 'sample_3778_-12242_1',
        onTheWay: {},
        isSkipped: false,
        diners: {},
        rsvps: { '439f1be95dbd6b6ec5e5': 'going' },
      },
    },
    groups: {
      'groups/crew': {
        name: 'Thursday Crew',
        type: 'custom',
        ownerId: '439f1be95dbd6b6ec5e5',
        inviteCode: 'SYN5BB',
        inviteExpires: 1799990206435,
        groupPremiumUntil: null,
        groupPremiumPayerId: null,
        createdAt: 1799385406435,
        memberIds: ['439f1be95dbd6b6ec5e5', 'b5d2c3b7835b24c5e7b5'],
        members: {
          '439f1be95dbd6b6ec5e5': {
            displayName: 'Maya',
            photoUrl: null,
            premiumUntil: 1830921406594,
            joinedAt: 1799385406428,
          },
          b5d2c3b7835b24c5e7b5: {
            displayName: 'Jonas',
            photoUrl: null,
            premiumUntil: null,
            joinedAt: 1799385406539,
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
            mealAt: 1799385227015,
          },
        ],
        lastMode: 'rank',
        updatedAt: { timestamp: 1799385407666 },
      },
    },
    deletedGroups: { 'deletedGroups/gone': { deletedAt: 1799385408363 } },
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
        fetchedAt: 1799385407627,
        purgeAt: { timestamp: 1799644607627 },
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
        fetchedAt: 1799385407627,
        purgeAt: { timestamp: 1799644607627 },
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
        fetchedAt: 1799385407627,
        purgeAt: { timestamp: 1799644607627 },
      },
    },
    splits: {
      'groups/crew/splits/bill': {
        groupId: 'crew',
        creatorId: '439f1be95dbd6b6ec5e5',
        dinnerId: null,
        placeId: null,
        title: '',
        total: 10000,
        tipPct: 10,
        currency: 'USD',
        items: [],
        shares: [
          { userId: '439f1be95dbd6b6ec5e5', amount: 5500, paid: true },
          { userId: 'b5d2c3b7835b24c5e7b5', amount: 5500, paid: false },
        ],
        debtorIds: ['b5d2c3b7835b24c5e7b5'],
        isSettled: false,
        openFor: ['439f1be95dbd6b6ec5e5', 'b5d2c3b7835b24c5e7b5'],
        payTo: {
          venmo: 'tallyfork-sample-maya',
          paypal: 'TallyforkSampleMaya',
        },
        createdAt: 1799385407376,
      },
    },
    payments: {
      'groups/crew/splits/bill/payments/b5d2c3b7835b24c5e7b5': {
        userId: 'b5d2c3b7835b24c5e7b5',
        paid: false,
        markedBy: 'b5d2c3b7835b24c5e7b5',
      },
    },
    paymentNames: {
      'paymentNames/439f1be95dbd6b6ec5e5': {
        venmo: 'tallyfork-sample-maya',
        paypal: 'TallyforkSampleMaya',
      },
    },
    favourites: {
      'users/439f1be95dbd6b6ec5e5/favourites/sample_3778_-12242_1': {
        userId: '439f1be95dbd6b6ec5e5',
        placeId: 'sample_3778_-12242_1',
        addedAt: 1799385407319,
      },
    },
    devices: {
      'users/439f1be95dbd6b6ec5e5/devices/phone': {
        lastSeenAt: 1799385406664,
        signedInAt: 1799385406000,
        glanceTokenHash:
          '5586b5d167e6533b8bb46b32e9839cbfdf806237c05cb450b7388314625d6f01',
        model: 'iPhone 16',
        platform: 'ios',
      },
    },
    deviceTokens: {
      'users/439f1be95dbd6b6ec5e5/deviceTokens/phone': {
        userId: '439f1be95dbd6b6ec5e5',
        platform: 'ios',
        token: 'sample',
        signedInAt: 1799385406000,
        updatedAt: { timestamp: 1799385406809 },
      },
    },
    notificationSettings: {
      'users/439f1be95dbd6b6ec5e5/notificationSettings/439f1be95dbd6b6ec5e5': {
        topicsOff: ['bills'],
        mutedGroupIds: [],
      },
    },
    sentNotifications: {
      'users/439f1be95dbd6b6ec5e5/sentNotifications/23ca3d447877917b7c98685f548eacb1f4b8e1cc28545a6a722aa903cf5dc2bf':
        { purgeAt: { timestamp: 1800076607982 } },
      'users/439f1be95dbd6b6ec5e5/sentNotifications/b0a25ec4596f5ddeb750e1140cb25254d5fee96ca56c5f06d01a6d5ce7d9b7f7':
        { purgeAt: { timestamp: 1800076607952 } },
      'users/439f1be95dbd6b6ec5e5/sentNotifications/dd642e58ca80ac8cdab2ff55e5602270d29810f52d24b3525fea55887b41671a':
        { purgeAt: { timestamp: 1800076607730 } },
    },
    lessons: {
      'groups/crew/lessons/past': {
        at: 1799385227179,
        mode: 'swipe',
        voterIds: ['439f1be95dbd6b6ec5e5'],
        voters: {
          '439f1be95dbd6b6ec5e5': {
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
    cursors: { 'cursors/lessons': { reached: 1799385288178 } },
    shortlists: {
      'users/439f1be95dbd6b6ec5e5/shortlists/c6d840ec8f02585eb9f1921dbc67e803435b54334ad46d3887f9f086872c0514':
        {
          center: { lat: 37.78, lng: -122.42 },
          cuisines: ['italian', 'thai'],
          placeIds: [
            'sample_3778_-12242_2',
            'sample_3778_-12242_1',
            'sample_3778_-12242_0',
          ],
          purgeAt: { timestamp: 1799471807594 },
        },
    },
    dismissals: {
      'dismissals/439f1be95dbd6b6ec5e5': {
        places: [{ placeId: 'sample_3778_-12242_1', at: 1799385407607 }],
      },
    },
    events: {
      'groups/crew/events/weekly': {
        groupId: 'crew',
        authorId: '439f1be95dbd6b6ec5e5',
        title: 'Supper club',
        startsAt: 1799558207475,
        timeZone: 'Europe/Athens',
        repeat: 'weekly',
        placeId: 'sample_3778_-12242_1',
        skippedDays: [],
        nextAt: 1799558207475,
        isAnnounced: true,
      },
    },
    rsvps: {
      'groups/crew/rsvps/weekly_2027-01-10_439f1be95dbd6b6ec5e5': {
        eventId: 'weekly',
        day: '2027-01-10',
        userId: '439f1be95dbd6b6ec5e5',
        answer: 'going',
      },
    },
    polls: {
      'groups/crew/polls/6550b82ef6fbf0cc5316': {
        question: 'Which night works?',
        options: ['Friday', 'Saturday', 'Sunday'],
        followUp: 'none',
        groupId: 'crew',
        creatorId: '439f1be95dbd6b6ec5e5',
        deadline: 1799389007461,
        status: 'open',
        votes: {},
        winner: null,
        createdAt: 1799385407461,
      },
    },
    answers: {
      'groups/crew/polls/6550b82ef6fbf0cc5316/answers/439f1be95dbd6b6ec5e5': {
        userId: '439f1be95dbd6b6ec5e5',
        option: 1,
      },
    },
    entitlements: {
      'entitlements/d02abfa373cc32b4074c1946df4417882fc7da5f91cfdebe12853a8fafeb1ae7':
        {
          product: 'premium_y',
          groupId: null,
          status: 'active',
          expiresAt: 1830921406594,
          statedAt: 1799385406594,
          userId: '439f1be95dbd6b6ec5e5',
        },
    },
    reviews: {
      'reviews/439f1be95dbd6b6ec5e5_sample_3778_-12242_1': {
        userId: '439f1be95dbd6b6ec5e5',
        placeId: 'sample_3778_-12242_1',
        stars: 5,
        text: 'Lovely',
        authorName: 'Maya',
        createdAt: { timestamp: 1799385407307 },
        updatedAt: { timestamp: 1799385407307 },
      },
    },
    blocks: {
      'users/b5d2c3b7835b24c5e7b5/blocks/439f1be95dbd6b6ec5e5': {
        blockedId: '439f1be95dbd6b6ec5e5',
        name: 'Maya',
        blockedAt: { timestamp: 1799385408206 },
      },
    },
    reports: {
      'reports/4871409eb79d5013fa5e4d92b57e2bbd4fa4191425cd16b0b97cbb8e18086259':
        {
          reporterId: '439f1be95dbd6b6ec5e5',
          subject: { kind: 'message', groupId: 'crew', messageId: 'hungry' },
          reason: 'spam',
          authorId: 'b5d2c3b7835b24c5e7b5',
          text: 'Πεινάω 🍜',
          createdAt: 1799385407536,
          purgeAt: { timestamp: 1807161407536 },
        },
    },
    visits: {
      'users/439f1be95dbd6b6ec5e5/visits/crew_past': {
        userId: '439f1be95dbd6b6ec5e5',
        groupId: 'crew',
        dinnerId: 'past',
        placeId: 'sample_3778_-12242_1',
        date: 1799385227179,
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
      'countedAnswers/439f1be95dbd6b6ec5e5_crew_past': {
        placeId: 'sample_3778_-12242_1',
        busy: 'packed',
        noise: 2,
        costPerPerson: 2500,
        currency: 'USD',
      },
    },
    awaitedDinners: {
      'awaitedDinners/crew_plan_weekly_2027-01-10_1799558207475': {
        groupId: 'crew',
        dinnerId: 'plan_weekly_2027-01-10',
        mealAt: 1799558207475,
      },
    },
    votes: {
      'groups/crew/votes/open': {
        groupId: 'crew',
        dinnerId: 'open',
        eventId: null,
        starterId: 'b5d2c3b7835b24c5e7b5',
        memberIds: ['439f1be95dbd6b6ec5e5', 'b5d2c3b7835b24c5e7b5'],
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
        deadline: 1799387207613,
        mealAt: 1799385407613,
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
        createdAt: 1799385407613,
        nudge: { by: 'b5d2c3b7835b24c5e7b5', at: 1799385407701 },
      },
      'groups/crew/votes/past': {
        groupId: 'crew',
        dinnerId: 'past',
        eventId: null,
        starterId: '439f1be95dbd6b6ec5e5',
        memberIds: ['439f1be95dbd6b6ec5e5', 'b5d2c3b7835b24c5e7b5'],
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
        deadline: 1799387027015,
        mealAt: 1799385227015,
        placeIds: [
          'sample_3778_-12242_1',
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
        ],
        widenedToKm: 4,
        failure: null,
        passedOver: [],
        createdAt: 1799385227015,
        result: {
          standings: [
            { placeId: 'sample_3778_-12242_1', score: 1 },
            { placeId: 'sample_3778_-12242_2', score: 1 },
            { placeId: 'sample_3778_-12242_0', score: 0 },
          ],
          ballotCount: 1,
          tieBreak: 'rating',
          closedBy: 'starter',
          closedAt: 1799385227179,
        },
        winnerPlaceId: 'sample_3778_-12242_1',
        draw: {
          candidates: ['sample_3778_-12242_1', 'sample_3778_-12242_2'],
          placeId: 'sample_3778_-12242_1',
          calledBy: '439f1be95dbd6b6ec5e5',
          drawnAt: 1799385227179,
        },
        status: 'settled',
      },
    },
    decks: {
      'groups/crew/decks/open': {
        center: { lat: 37.78, lng: -122.42 },
        purgeAt: { timestamp: 1799644607652 },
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
            fetchedAt: 1799385407627,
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
            fetchedAt: 1799385407627,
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
            fetchedAt: 1799385407627,
            distanceKm: 1.722,
            reason: 'Something different',
            cautions: [],
          },
        ],
      },
      'groups/crew/decks/past': {
        center: { lat: 37.78, lng: -122.42 },
        purgeAt: { timestamp: 1799644427085 },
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
            fetchedAt: 1799385227038,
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
            fetchedAt: 1799385227038,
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
            fetchedAt: 1799385227038,
            distanceKm: 2.395,
            reason: 'Something different',
            cautions: [],
          },
        ],
      },
    },
    ballots: {
      'groups/crew/votes/open/ballots/b5d2c3b7835b24c5e7b5': {
        ranking: [
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
          'sample_3778_-12242_1',
        ],
        voteId: 'open',
        userId: 'b5d2c3b7835b24c5e7b5',
        castAt: 1799385407683,
        submittedAt: { timestamp: 1799385407684 },
      },
      'groups/crew/votes/past/ballots/439f1be95dbd6b6ec5e5': {
        swipes: {
          'sample_3778_-12242_1': true,
          'sample_3778_-12242_2': true,
          'sample_3778_-12242_0': false,
        },
        voteId: 'past',
        userId: '439f1be95dbd6b6ec5e5',
        castAt: 1799385407141,
        submittedAt: { timestamp: 1799385407144 },
      },
    },
    drafts: {
      'users/439f1be95dbd6b6ec5e5/drafts/open': {
        groupId: 'crew',
        swipes: {},
        ranking: [
          'sample_3778_-12242_2',
          'sample_3778_-12242_0',
          'sample_3778_-12242_1',
        ],
        updatedAt: 1799385408547,
        purgeAt: { timestamp: 1799387207613 },
      },
    },
  },
} satisfies Sample;
