rules_version = '2';

// A phone writes only documents that its user owns, and every field is checked here.
// Whatever has no rule is the server's alone. docs/security.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(path) {
      return get(/databases/$(database)/documents/$(path)).data;
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasOnly(fields) && incoming().keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, max) {
      return value is string && value.size() <= max && value.trim().size() > 0;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,512}');
    }

    // Being a number is not enough: NaN and Infinity are numbers.
    function isTime(value) {
      return value is number && value >= 0 && value < 10000000000000;
    }

    function isSetOf(value, allowed) {
      return value is list && value.hasOnly(allowed) && value.size() == value.toSet().size();
    }

    // The account must exist, and the sign-in must not be older than its cut-off.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.auth_time >= stored(/users/$(request.auth.uid)).validAfter;
    }

    function isSelf(userId) {
      return request.auth.uid == userId && isSignedIn();
    }

    function isMember(groupId) {
      return isSignedIn() && request.auth.uid in stored(/groups/$(groupId)).memberIds;
    }

    match /users/{userId} {
      // Someone new may see that their account is still to be opened.
      allow get: if request.auth.uid == userId
        && (resource == null || request.auth.token.auth_time >= resource.data.validAfter);
      allow update: if isSelf(userId) && changesOnly(['displayName']) && isText(incoming().displayName, 40);

      match /devices/{deviceId} {
        allow read: if isSelf(userId);
      }

      match /deviceTokens/{deviceId} {
        allow read, delete: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && hasExactly(['userId', 'token', 'platform', 'signedInAt', 'updatedAt'])
          && incoming().userId == userId
          && isText(incoming().token, 1024)
          && incoming().platform in ['ios', 'android']
          && incoming().signedInAt == request.auth.token.auth_time * 1000
          && incoming().updatedAt == request.time;
      }

      match /notificationSettings/{settingsId} {
        allow read: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && settingsId == userId
          && hasExactly(['topicsOff', 'mutedGroupIds'])
          && isSetOf(incoming().topicsOff, ['votes', 'reminders', 'winners', 'onMyWay', 'afterDinner', 'chat', 'plans', 'bills'])
          && incoming().mutedGroupIds is list
          && incoming().mutedGroupIds.size() <= 500
          && incoming().mutedGroupIds.join('').size() <= 20000;
      }

      match /drafts/{voteId} {
        function isDraftOf(vote) {
          return request.auth.uid in vote.memberIds
            && incoming().purgeAt < request.time + duration.value(3, 'd')
            && incoming().swipes is map
            && incoming().swipes.keys().hasOnly(vote.placeIds)
            && incoming().swipes.values().hasOnly([true, false])
            && isSetOf(incoming().ranking, vote.placeIds);
        }

        allow read, delete: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && hasExactly(['groupId', 'swipes', 'ranking', 'updatedAt', 'purgeAt'])
          && isId(incoming().groupId)
          && isTime(incoming().updatedAt)
          && incoming().purgeAt is timestamp
          && (resource == null || incoming().updatedAt >= resource.data.updatedAt)
          && isDraftOf(stored(/groups/$(incoming().groupId)/votes/$(voteId)));
      }

      match /readMarks/{groupId} {
        allow read: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && hasExactly(['readUpTo'])
          && isId(groupId)
          && isTime(incoming().readUpTo)
          && (resource == null || incoming().readUpTo >= resource.data.readUpTo);
      }

      match /blocks/{blockedId} {
        allow read, delete: if isSelf(userId);
        allow create: if isSelf(userId)
          && hasExactly(['blockedId', 'name', 'blockedAt'])
          && incoming().blockedId == blockedId
          && isId(blockedId)
          && blockedId != userId
          && isText(incoming().name, 40)
          && incoming().blockedAt == request.time;
      }

      match /favourites/{placeId} {
        allow read, delete: if isSelf(userId);
        allow create, update: if isSelf(userId)
          && hasExactly(['userId', 'placeId', 'addedAt'])
          && incoming().userId == userId
          && incoming().placeId == placeId
          && isId(placeId)
          && isTime(incoming().addedAt);
      }

      // The server makes a visit. Its owner answers it, removes it and puts it back.
      match /visits/{visitId} {
        function hasSoundCost(visit) {
          return (visit.costPerPerson == null && visit.currency == null)
            || (visit.costPerPerson is int && visit.costPerPerson > 0 && visit.costPerPerson <= 1000000000000
              && visit.currency.matches('[A-Z]{3}'));
        }

        allow read: if isSelf(userId);
        allow update: if isSelf(userId)
          && changesOnly(['status', 'askAt', 'busy', 'noise', 'costPerPerson', 'currency'])
          && resource.data.status != 'calledOff'
          && incoming().status in ['went', 'removed']
          && incoming().askAt == null
          && incoming().busy in [null, 'quiet', 'moderate', 'packed']
          && incoming().noise in [null, 1, 2, 3]
          && hasSoundCost(incoming());
      }
    }

    match /preferences/{userId} {
      allow get: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && hasExactly(['userId', 'cuisines', 'diets', 'allergens', 'defaultPrice'])
        && incoming().userId == userId
        && isSetOf(incoming().cuisines, [
          'italian', 'japanese', 'mexican', 'chinese', 'indian', 'thai', 'pizza', 'burgers',
          'american', 'korean', 'vietnamese', 'mediterranean', 'greek', 'middle eastern', 'french', 'spanish',
          'seafood', 'steak', 'barbecue', 'latin american', 'african', 'vegetarian', 'breakfast', 'sandwiches'])
        && isSetOf(incoming().diets, ['vegetarian', 'vegan', 'halal', 'kosher', 'gluten-free'])
        && isSetOf(incoming().allergens, [
          'peanut', 'tree nut', 'dairy', 'egg', 'shellfish', 'fish', 'soy', 'wheat', 'sesame'])
        && incoming().defaultPrice in [1, 2, 3, 4];
    }

    match /entitlements/{entitlementId} {
      allow read: if isSelf(resource.data.userId);
    }

    match /paymentNames/{userId} {
      allow get: if isSelf(userId);
    }

    match /groups/{groupId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /votes/{voteId} {
        allow read: if isMember(groupId);

        match /ballots/{userId} {
          function isBallotWith(choice) {
            return hasExactly(['voteId', 'userId', 'castAt', 'submittedAt', choice]);
          }

          // The server changes an open vote's members in the same transaction as the group's,
          // so the vote proves membership and the group need not be read.
          function fits(vote) {
            let ballot = incoming();
            return vote.status == 'open'
              && request.time.toMillis() < vote.deadline
              && userId in vote.memberIds
              && (
                (isBallotWith('swipes') && vote.mode == 'swipe'
                  && ballot.swipes is map
                  && ballot.swipes.keys().toSet() == vote.placeIds.toSet()
                  && ballot.swipes.values().hasOnly([true, false]))
                || (isBallotWith('ranking') && vote.mode == 'rank'
                  && isSetOf(ballot.ranking, vote.placeIds)
                  && ballot.ranking.size() == vote.placeIds.size())
                || (isBallotWith('satOut') && ballot.satOut == true)
              );
          }

          allow read: if isMember(groupId);
          allow create, update: if isSelf(userId)
            && incoming().userId == userId
            && incoming().voteId == voteId
            && incoming().submittedAt == request.time
            && isTime(incoming().castAt)
            && (resource == null || incoming().castAt > resource.data.castAt)
            && fits(stored(/groups/$(groupId)/votes/$(voteId)));
        }
      }

      match /decks/{voteId} {
        allow get: if isMember(groupId);
      }

      match /messages/{messageId} {
        function isMyText(message) {
          return message.senderId == request.auth.uid && message.kind == 'text';
        }

        allow read: if isMember(groupId);
        allow create: if isMember(groupId)
          && hasExactly(['groupId', 'senderId', 'kind', 'body', 'createdAt'])
          && isId(messageId)
          && isMyText(incoming())
          && incoming().groupId == groupId
          && isText(incoming().body, 2000)
          && incoming().createdAt == request.time;
        allow delete: if isMember(groupId) && isMyText(resource.data);
      }

      match /polls/{pollId} {
        allow get: if isMember(groupId);

        match /answers/{userId} {
          function isAnswerTo(poll) {
            return poll.status == 'open'
              && request.time.toMillis() < poll.deadline
              && incoming().option is int
              && incoming().option >= 0
              && incoming().option < poll.options.size();
          }

          allow read: if isMember(groupId);
          allow create, update: if request.auth.uid == userId && isMember(groupId)
            && hasExactly(['userId', 'option'])
            && incoming().userId == userId
            && isAnswerTo(stored(/groups/$(groupId)/polls/$(pollId)));
        }
      }

      match /events/{eventId} {
        function isSoundPlan() {
          let plan = incoming();
          return isText(plan.title, 60)
            && plan.startsAt is int
            && plan.startsAt > 0
            && plan.startsAt < (request.time + duration.value(733, 'd')).toMillis()
            && plan.nextAt is int
            && isTime(plan.nextAt)
            && plan.nextAt >= plan.startsAt
            && plan.repeat in ['none', 'weekly', 'biweekly', 'monthly']
            && (plan.placeId == null || isId(plan.placeId))
            && plan.skippedDays is list
            && plan.skippedDays.size() <= 104
            && plan.skippedDays.join('').size() == 10 * plan.skippedDays.size()
            && plan.skippedDays.join(',').matches('(\\d{4}-\\d\\d-\\d\\d(,\\d{4}-\\d\\d-\\d\\d)*)?');
        }

        allow read: if isMember(groupId);
        allow create: if isMember(groupId)
          && eventId.matches('[\\w-]{1,128}')
          && hasExactly(['groupId', 'authorId', 'title', 'startsAt', 'timeZone', 'repeat', 'placeId',
            'skippedDays', 'nextAt', 'isAnnounced'])
          && incoming().groupId == groupId
          && incoming().authorId == request.auth.uid
          && incoming().timeZone.matches('[A-Za-z][A-Za-z0-9_+/-]{1,63}')
          && incoming().isAnnounced == false
          && isSoundPlan()
          && incoming().startsAt > (request.time - duration.value(5, 'm')).toMillis();
        allow update: if isMember(groupId)
          && resource.data.authorId == request.auth.uid
          && changesOnly(['title', 'startsAt', 'repeat', 'placeId', 'skippedDays', 'nextAt'])
          && isSoundPlan();
      }

      match /rsvps/{rsvpId} {
        function isOwnAnswer() {
          return isMember(groupId)
            && incoming().userId == request.auth.uid
            && incoming().answer in ['going', 'maybe', 'notGoing'];
        }

        allow read: if isMember(groupId);
        allow create: if isOwnAnswer()
          && hasExactly(['userId', 'eventId', 'day', 'answer'])
          && incoming().day.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
          && rsvpId == incoming().eventId + '_' + incoming().day + '_' + request.auth.uid
          && stored(/groups/$(groupId)/events/$(incoming().eventId)).groupId == groupId;
        allow update: if isOwnAnswer() && changesOnly(['answer']);
      }

      match /dinners/{dinnerId} {
        allow read: if isMember(groupId);
      }

      match /splits/{splitId} {
        allow read: if isMember(groupId);

        match /payments/{userId} {
          allow read: if isMember(groupId);
          allow create, update: if request.auth.uid == userId && isMember(groupId)
            && hasExactly(['userId', 'paid', 'markedBy'])
            && incoming().userId == userId
            && incoming().markedBy == userId
            && incoming().paid is bool
            && userId in stored(/groups/$(groupId)/splits/$(splitId)).debtorIds;
        }
      }
    }

    // Home finds a person's open votes in all their groups with one query.
    match /{parent=**}/votes/{voteId} {
      allow list: if isSignedIn()
        && resource.data.status == 'open'
        && request.auth.uid in resource.data.memberIds;
    }

    // Home finds a person's unsettled bills with one query. A leaver goes from `openFor` as they go from the group.
    match /{parent=**}/splits/{splitId} {
      allow list: if isSignedIn() && request.auth.uid in resource.data.openFor;
    }

    match /reviews/{reviewId} {
      function isFreshVerdict() {
        return incoming().stars in [1, 2, 3, 4, 5]
          && (incoming().text == '' || isText(incoming().text, 1000))
          && incoming().updatedAt == request.time;
      }

      allow read: if isSignedIn();
      allow create: if isSelf(incoming().userId)
        && hasExactly(['userId', 'placeId', 'authorName', 'stars', 'text', 'createdAt', 'updatedAt'])
        && isId(incoming().placeId)
        && reviewId == incoming().userId + '_' + incoming().placeId
        && incoming().authorName == stored(/users/$(request.auth.uid)).displayName
        && incoming().createdAt == request.time
        && isFreshVerdict();
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['stars', 'text', 'updatedAt'])
        && isFreshVerdict();
      allow delete: if isSelf(resource.data.userId);
    }

    match /placeTotals/{placeId} {
      allow get: if isSignedIn();
    }
  }
}
