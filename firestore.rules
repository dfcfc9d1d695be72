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

      // Private data that the server writes. Admins cannot read it.
      match /{collectionId}/{documentId} {
        allow read: if isOwner(uid) && collectionId in [
          'holdings', 'sales', 'imports', 'priceAlerts', 'aiRequests', 'notifications', 'savedReplies',
          'eventReminders', 'listingSources'
        ];
      }
    }

    match /profiles/{uid} {
      function isProfile(data) {
        return hasExactKeys(data, ['displayName', 'avatarUrl'])
          && isText(data.displayName, 2, 40)
          && data.avatarUrl == resource.data.avatarUrl;
      }

      allow get: if isMember();
      allow update: if isActiveOwner(uid) && isProfile(request.resource.data);
    }

    match /reputations/{uid} {
      allow get: if isMember();
    }

    // Reference data that the server writes.
    match /{collectionId}/{documentId} {
      allow read: if isMember() && collectionId in ['spotPrices', 'fxRates', 'priceSeries', 'newsItems', 'events'];
    }
  }
}
