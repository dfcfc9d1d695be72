rules_version = '2';

// Everything is denied unless a rule below allows it. The app writes only documents that the user owns and that
// have no plan limit and no second party. Every other write goes through a callable function.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token stays valid for up to an hour after its account is deleted or suspended, so the rules check both.
    function isMember() {
      return request.auth != null && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function isOwner(uid) {
      return isMember() && request.auth.uid == uid;
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActiveOwner(uid) {
      return isOwner(uid) && getUser().status == 'active';
    }

    function isAdmin() {
      return isMember() && getUser().role == 'admin' && getUser().status == 'active';
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isCurrency(value) {
      return value in ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];
    }

    match /users/{uid} {
      allow get: if isOwner(uid);

      match /settings/preferences {
        function isPreferences(data) {
          return hasExactKeys(data, ['currency', 'notifications'])
            && isCurrency(data.currency)
            && hasExactKeys(data.notifications, ['messages', 'priceAlerts', 'wishMatches', 'community', 'eventReminders'])
            && data.notifications.values().hasOnly([true, false]);
        }

        allow get: if isOwner(uid);
        allow update: if isActiveOwner(uid) && isPreferences(request.resource.data);
      }

      match /savedEvents/{eventId} {
        function isSavedEvent(data) {
          return hasExactKeys(data, ['eventId', 'createdAt'])
            && data.eventId == eventId
            && data.createdAt is int
            && exists(/databases/$(database)/documents/events/$(eventId));
        }

        allow read: if isOwner(uid);
        allow create, update: if isActiveOwner(uid) && isSavedEvent(request.resource.data);
        allow delete: if isActiveOwner(uid);
      }

      // Private data that the server writes. Admins cannot read it.
      match /{collectionId}/{documentId} {
        allow read: if isOwner(uid) && collectionId in [
          'holdings', 'sales', 'imports', 'priceAlerts', 'aiRequests', 'notifications', 'savedReplies',
          'eventReminders', 'listingSources'
        ];
      }
    }

    match /profiles/{uid} {
      function isOwnAvatar(url) {
        let photo = get(/databases/$(database)/documents/photos/$(url.split('=')[1])).data;
        return url == '/getPhoto?id=' + photo.id && photo.ownerUid == uid && photo.visibility != 'private';
      }

      function isProfile(data) {
        return hasExactKeys(data, ['displayName', 'avatarUrl'])
          && isText(data.displayName, 2, 40)
          && (data.avatarUrl in [null, resource.data.avatarUrl] || isOwnAvatar(data.avatarUrl));
      }

      allow get: if isMember();
      allow update: if isActiveOwner(uid) && isProfile(request.resource.data);
    }

    match /reputations/{uid} {
      allow get: if isMember();
    }

    match /users/{uid}/blockedUsers/{blockedUid} {
      allow read: if isOwner(uid);
      allow create, update: if isActiveOwner(uid)
        && hasExactKeys(request.resource.data, ['id', 'createdAt'])
        && request.resource.data.id == blockedUid
        && isText(blockedUid, 1, 128)
        && blockedUid != uid
        && request.resource.data.createdAt is int;
      allow delete: if isActiveOwner(uid);
    }

    function isParticipant(data) {
      return isMember() && request.auth.uid in data.participantIds;
    }

    match /conversations/{conversationId} {
      allow read: if isParticipant(resource.data);
      // unreadUids is a subset of participantIds. A query can filter on only one of the two arrays.
      allow list: if isMember() && request.auth.uid in resource.data.unreadUids;

      match /messages/{messageId} {
        allow read: if isParticipant(get(/databases/$(database)/documents/conversations/$(conversationId)).data);
      }
    }

    match /quoteRequests/{quoteId} {
      allow read: if isOwner(resource.data.requesterId) || isOwner(resource.data.dealerId);
    }

    match /dealers/{uid} {
      allow read: if isMember();
    }

    match /dealerApplications/{uid} {
      allow get: if isOwner(uid);
      allow read: if isAdmin();
    }

    match /posts/{postId} {
      function canReadPost(post) {
        return isMember() && (post.status == 'active' || post.authorId == request.auth.uid || isAdmin());
      }

      allow read: if canReadPost(resource.data);

      match /comments/{commentId} {
        allow read: if canReadPost(get(/databases/$(database)/documents/posts/$(postId)).data);
      }

      match /likes/{uid} {
        allow get: if isOwner(uid);
      }
    }

    match /reports/{reportId} {
      allow read: if isAdmin() || isOwner(resource.data.reporterId);
    }

    match /{collectionId}/{documentId} {
      allow read: if collectionId in ['reportCases', 'moderationActions', 'suspensions'] && isAdmin();
    }

    match /listings/{listingId} {
      allow read: if isMember()
        && (resource.data.status in ['active', 'sold'] || resource.data.sellerId == request.auth.uid || isAdmin());
    }

    match /users/{uid}/favorites/{favoriteId} {
      function isListingFavorite(data) {
        let listing = get(/databases/$(database)/documents/listings/$(data.targetId)).data;
        return listing.sellerId != uid
          && hasExactKeys(data.listing, ['title', 'metal', 'form'])
          && isText(data.listing.title, 3, 80)
          && data.listing.metal in ['gold', 'silver', 'platinum', 'palladium']
          && data.listing.form in ['coin', 'bar', 'round', 'other'];
      }

      function isFavorite(data) {
        return hasExactKeys(data, ['id', 'targetType', 'targetId', 'listing', 'createdAt'])
          && isText(data.targetId, 1, 128)
          && data.id == favoriteId
          && favoriteId == data.targetType + '_' + data.targetId
          && data.createdAt is int
          && (data.targetType == 'listing'
            ? isListingFavorite(data)
            : data.targetType in ['dealer', 'holding'] && data.listing == null);
      }

      allow read: if isOwner(uid);
      allow create, update: if isActiveOwner(uid) && isFavorite(request.resource.data);
      allow delete: if isActiveOwner(uid);
    }

    // The server saves wish items, because their number is limited.
    match /profiles/{uid}/wishItems/{wishId} {
      allow read: if isMember();
      allow delete: if isActiveOwner(uid);
    }

    // Reference data that the server writes.
    match /{collectionId}/{documentId} {
      allow read: if isMember() && collectionId in ['spotPrices', 'fxRates', 'priceSeries', 'newsItems', 'events'];
    }
  }
}
