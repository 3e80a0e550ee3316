rules_version = '2';

// Whatever is not allowed here is denied. Numbers that end in a `limits.` comment are held to the domain's by a test.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone can make an unverified account for any address.
    function verified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function owns(uid) {
      return verified() && request.auth.uid == uid;
    }

    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function member() {
      return verified() && me().status != 'deleted';
    }

    function inGoodStanding(user) {
      return user.status in ['active', 'warned'];
    }

    // A claim can be an hour old, so the user document has to agree.
    function moderates(campusId) {
      return verified() && request.auth.token.get('role', '') == 'moderator'
        && me().role == 'moderator' && inGoodStanding(me()) && me().campusId == campusId;
    }

    function now() {
      return request.time.toMillis();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Accounts

    match /campuses/{campusId} {
      allow read: if true;
    }

    match /users/{uid} {
      function validPreferences(user) {
        return user.avatarId in ['fox', 'bear', 'sprout', 'rabbit', 'owl', 'cat', 'frog', 'panda', 'penguin', 'koala', 'whale', 'bee', 'mushroom', 'cloud', 'cactus', 'moon']
          && user.gender in ['woman', 'man', 'nonbinary', 'undisclosed']
          && user.prefSameGender is bool && user.prefSameLanguage is bool
          && user.languages is list && user.languages.size() > 0
          && user.languages.size() <= 10 // limits.languages
          && user.languages.hasOnly(['en', 'es', 'zh', 'yue', 'hi', 'ar', 'bn', 'fr', 'de', 'id', 'it', 'ja', 'ko', 'ne', 'fa', 'pl', 'pt', 'pa', 'ru', 'sw', 'tl', 'ta', 'te', 'tr', 'uk', 'ur', 'vi'])
          && user.topics is list && user.topics.size() > 0
          && user.topics.size() <= 30 // limits.topics
          // Rules have no loop: only a list of short ids comes back unchanged from being joined and split.
          && user.topics.join('/').matches('[^/]{1,200}(/[^/]{1,200})*')
          && user.topics.join('/').split('/') == user.topics;
      }

      allow get: if owns(uid);
      allow update: if owns(uid) && inGoodStanding(resource.data)
        && changesOnly(['avatarId', 'gender', 'languages', 'topics', 'prefSameGender', 'prefSameLanguage'])
        && validPreferences(request.resource.data);

      match /history/{chatId} {
        allow read: if owns(uid);
      }
    }

    match /activity/{uid} {
      allow get: if owns(uid);
    }

    // Content

    match /topics/{topicId} {
      // Profile setup lists them before there is a user document.
      allow read: if verified();
    }

    match /keywords/{keywordId} {
      allow read: if member();
    }

    match /prompts/{promptId} {
      allow read: if member();
    }

    match /articles/{articleId} {
      allow read: if member() && resource.data.publishedAt <= request.time;
    }

    match /resources/{resourceId} {
      allow read: if member() && (resource.data.campusId == null || resource.data.campusId == me().campusId);
    }

    match /users/{uid} {
      function validSaved(ids) {
        return ids is list && ids.size() <= 200 // limits.savedArticles
          && (ids == [] || (ids.join('/').matches('[^/]{1,200}(/[^/]{1,200})*') && ids.join('/').split('/') == ids));
      }

      allow update: if owns(uid) && inGoodStanding(resource.data)
        && changesOnly(['savedArticles']) && validSaved(request.resource.data.savedArticles);
    }

    // Chats. The chat document names both students, so no device reads it.

    match /chats/{chatId} {
      function getChat() {
        return get(/databases/$(database)/documents/chats/$(chatId)).data;
      }

      function isParticipant(chat) {
        return verified() && request.auth.uid in [chat.seekerId, chat.helperId] && inGoodStanding(me());
      }

      function getOwnSeat(chat) {
        return request.auth.uid == chat.seekerId ? chat.seats.seeker.id : chat.seats.helper.id;
      }

      function getPeerSeat(chat) {
        return request.auth.uid == chat.seekerId ? chat.seats.helper.id : chat.seats.seeker.id;
      }

      function mayWrite(chat) {
        return isParticipant(chat) && chat.endedAt == null && now() < chat.endsAt;
      }

      function mayRead(chat) {
        let end = chat.endedAt == null ? chat.endsAt : chat.endedAt;
        return isParticipant(chat) && now() < end + 600000; // limits.transcriptMs
      }

      function inChat(collection, id) {
        return /databases/$(database)/documents/chats/$(chatId)/$(collection)/$(id);
      }

      match /messages/{messageId} {
        // Only the peer can say that the check is down, so no sender can go round it alone.
        function peerSeesOutage(chat) {
          return now() < get(inChat('marks', getPeerSeat(chat))).data.checkDownAt.toMillis() + 30000; // limits.outageMarkMs
        }

        function releases(chat, held) {
          return held.ownerId == request.auth.uid && request.resource.data == {
            'senderId': getOwnSeat(chat),
            'kind': 'text',
            'body': held.body,
            'audience': [getOwnSeat(chat), getPeerSeat(chat)],
            'delivery': 'unchecked',
            'flagLevel': 'none',
            'createdAt': request.time
          };
        }

        function mayReadMessage(chat) {
          return mayRead(chat) && getOwnSeat(chat) in resource.data.audience;
        }

        function mayReleaseMessage(chat) {
          return mayWrite(chat) && peerSeesOutage(chat) && releases(chat, get(inChat('held', messageId)).data);
        }

        allow read: if mayReadMessage(getChat());
        allow create: if mayReleaseMessage(getChat());
      }

      match /held/{messageId} {
        function paidFor() {
          let sender = inChat('senders', request.auth.uid);
          return getAfter(sender).data.spentOn == messageId && getAfter(sender).data.budgetAt > get(sender).data.budgetAt;
        }

        function wellFormed(held) {
          return messageId.matches('[A-Za-z0-9-]{8,64}')
            && held.keys().hasOnly(['ownerId', 'body', 'createdAt'])
            && held.ownerId == request.auth.uid && held.createdAt == request.time
            && held.body.trim() != ''
            && held.body.matches('(?s).{1,1000}'); // limits.messageLength
        }

        allow get: if isParticipant(getChat()) && resource.data.ownerId == request.auth.uid;
        allow create: if mayWrite(getChat()) && wellFormed(request.resource.data) && paidFor();
      }

      match /senders/{uid} {
        function spendsOne(budgetAt) {
          let interval = 1000; // limits.messageIntervalMs
          let burst = 20; // limits.messageBurst
          return budgetAt is int && budgetAt >= resource.data.budgetAt + interval
            && budgetAt >= now() && budgetAt <= now() + (burst - 1) * interval;
        }

        allow get: if owns(uid) && isParticipant(getChat());
        allow update: if owns(uid) && mayWrite(getChat()) && changesOnly(['budgetAt', 'spentOn'])
          && spendsOne(request.resource.data.budgetAt)
          && existsAfter(inChat('held', request.resource.data.spentOn));
      }

      match /marks/{seat} {
        function nowOrKept(field) {
          let value = request.resource.data.get(field, null);
          return value == null || value == request.time || (resource != null && value == resource.data.get(field, null));
        }

        allow get: if mayRead(getChat());
        allow create, update: if mayWrite(getChat()) && seat == getOwnSeat(getChat())
          && request.resource.data.keys().hasOnly(['seenAt', 'typingAt', 'checkDownAt'])
          && nowOrKept('seenAt') && nowOrKept('typingAt') && nowOrKept('checkDownAt');
      }
    }

    // Moderation

    match /cases/{caseId} {
      allow read: if moderates(resource.data.campusId);
    }

    match /flags/{flagId} {
      allow read: if moderates(resource.data.campusId);
    }

    match /reports/{reportId} {
      allow read: if moderates(resource.data.campusId);
    }

    match /auditLog/{entryId} {
      allow read: if moderates(resource.data.campusId);
    }
  }
}
