rules_version = '2';

// Everything is denied unless a rule below allows it. The app writes only documents that the user owns and that
// have no plan limit and no second party. Every other write goes through a callable function.
//
// No client can access deletedUsers, photos, subscriptionReceipts, or a user's dealPartners, holdingMutations and
// rateLimits, so they have no rule.
service cloud.firestore {
  match /databases/{database}/documents {
    // Callers. A token stays valid for up to an hour after its account is deleted or suspended, so both are checked.

    function isMember() {
      return request.auth != null && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isOwner(uid) {
      return isMember() && request.auth.uid == uid;
    }

    function isActiveOwner(uid) {
      return isOwner(uid) && getUser().status == 'active';
    }

    function isAdmin() {
      return isMember() && getUser().role == 'admin' && getUser().status == 'active';
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // A user's private data. Admins cannot read it.

    match /users/{uid} {
      allow get: if isOwner(uid);

      match /aiRequests/{requestId} { allow read: if isOwner(uid); }
      match /eventReminders/{eventId} { allow read: if isOwner(uid); }
      match /holdings/{holdingId} { allow read: if isOwner(uid); }
      match /imports/{importId} { allow read: if isOwner(uid); }
      match /listingSources/{listingId} { allow read: if isOwner(uid); }
      match /notifications/{notificationId} { allow read: if isOwner(uid); }
      match /priceAlerts/{alertId} { allow read: if isOwner(uid); }
      match /sales/{saleId} { allow read: if isOwner(uid); }
      match /savedReplies/{replyId} { allow read: if isOwner(uid); }

      match /blockedUsers/{blockedUid} {
        function isBlockedUser(data) {
          return hasExactKeys(data, ['id', 'createdAt'])
            && data.id == blockedUid
            && isText(blockedUid, 1, 128)
            && blockedUid != uid
            && data.createdAt is int;
        }

        allow read: if isOwner(uid);
        allow create, update: if isActiveOwner(uid) && isBlockedUser(request.resource.data);
        allow delete: if isActiveOwner(uid);
      }

      match /favorites/{favoriteId} {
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

      match /settings/preferences {
        function isPreferences(data) {
          return hasExactKeys(data, ['currency', 'notifications'])
            && data.currency in ['USD', 'EUR', 'GBP', 'CAD', 'AUD']
            && hasExactKeys(data.notifications, ['messages', 'priceAlerts', 'wishMatches', 'community', 'eventReminders'])
            && data.notifications.values().hasOnly([true, false]);
        }

        allow get: if isOwner(uid);
        allow update: if isActiveOwner(uid) && isPreferences(request.resource.data);
      }
    }

    // A user's public data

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

      // The server saves wish items, because their number is limited.
      match /wishItems/{wishId} {
        allow read: if isMember();
        allow delete: if isActiveOwner(uid);
      }
    }

    match /reputations/{uid} { allow get: if isMember(); }

    // Reference data

    match /events/{eventId} { allow read: if isMember(); }
    match /fxRates/{currency} { allow read: if isMember(); }
    match /newsItems/{itemId} { allow read: if isMember(); }
    match /priceSeries/{range} { allow read: if isMember(); }
    match /spotPrices/{metal} { allow read: if isMember(); }

    // Trading

    match /listings/{listingId} {
      allow read: if isMember()
        && (resource.data.status in ['active', 'sold'] || resource.data.sellerId == request.auth.uid || isAdmin());
    }

    match /conversations/{conversationId} {
      function isParticipant(conversation) {
        return isMember() && request.auth.uid in conversation.participantIds;
      }

      allow read: if isParticipant(resource.data);
      // unreadUids is a subset of participantIds. A query can filter on only one of the two arrays.
      allow list: if isMember() && request.auth.uid in resource.data.unreadUids;

      match /messages/{messageId} {
        allow read: if isParticipant(get(/databases/$(database)/documents/conversations/$(conversationId)).data);
      }
    }

    match /dealers/{uid} { allow read: if isMember(); }

    match /dealerApplications/{uid} {
      allow get: if isOwner(uid);
      allow read: if isAdmin();
    }

    match /quoteRequests/{quoteId} {
      allow read: if isOwner(resource.data.requesterId) || isOwner(resource.data.dealerId);
    }

    // Community

    match /posts/{postId} {
      function canReadPost(post) {
        return isMember() && (post.status == 'active' || post.authorId == request.auth.uid || isAdmin());
      }

      allow read: if canReadPost(resource.data);

      match /comments/{commentId} {
        allow read: if canReadPost(get(/databases/$(database)/documents/posts/$(postId)).data);
      }

      match /likes/{uid} { allow get: if isOwner(uid); }
    }

    // Moderation

    match /reports/{reportId} { allow read: if isAdmin() || isOwner(resource.data.reporterId); }
    match /reportCases/{caseId} { allow read: if isAdmin(); }
    match /moderationActions/{actionId} { allow read: if isAdmin(); }
    match /suspensions/{uid} { allow read: if isAdmin(); }
  }
}
