rules_version = '2';

// A path without a match below, users/{uid} included, is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // Epoch milliseconds, within the range of a JavaScript Date.
    function isTime(value) {
      return value is int && value >= 0 && value <= 8640000000000000;
    }

    function isSafeInteger(value) {
      return value is int && value >= -9007199254740991 && value <= 9007199254740991;
    }

    function isText(value, maxLength) {
      return value is string && value.size() >= 1 && value.size() <= maxLength;
    }

    // The title's limit is a pattern because patterns count code points.
    function isLivePage(data) {
      return data.deleted == false
        && isText(data.url, 8192)
        && data.url.matches('https?://[^/@\\s]+(/.*)?')
        && data.title is string
        && data.title.matches('(?s).{1,120}')
        && (data.faviconKey == null || isText(data.faviconKey, 8192));
    }

    function isTombstone(data) {
      return data.deleted == true
        && data.url == ''
        && data.title == ''
        && data.faviconKey == null;
    }

    function isPageRecord(data, id) {
      return data.id == id && isText(id, 64) && (isLivePage(data) || isTombstone(data));
    }

    function isBookmark(data, id) {
      return hasExactFields(data, [
          'id', 'url', 'title', 'faviconKey', 'isFavorite', 'sortOrder',
          'createdAt', 'deleted', 'updatedAt', 'serverUpdatedAt'
        ])
        && isPageRecord(data, id)
        && data.isFavorite is bool
        && isSafeInteger(data.sortOrder)
        && isTime(data.createdAt);
    }

    function isHistoryEntry(data, id) {
      return hasExactFields(data, [
          'id', 'url', 'title', 'faviconKey', 'visitedAt', 'deleted',
          'updatedAt', 'serverUpdatedAt'
        ])
        && isPageRecord(data, id)
        && isTime(data.visitedAt);
    }

    function isSettings(data) {
      return hasExactFields(data, [
          'searchProviderId', 'keyboard', 'complicationTarget', 'historyEnabled',
          'textScale', 'imagesEnabled', 'updatedAt', 'serverUpdatedAt'
        ])
        && isText(data.searchProviderId, 64)
        && data.keyboard in ['system', 'custom']
        && data.complicationTarget in ['app', 'topFavorite']
        && data.historyEnabled is bool
        && data.textScale in [0.85, 1, 1.2, 1.4]
        && data.imagesEnabled is bool;
    }

    function isHistoryClear(data) {
      return hasExactFields(data, ['clearedAt', 'updatedAt', 'serverUpdatedAt'])
        && isTime(data.clearedAt);
    }

    function isDeletionMarker(data) {
      return hasExactFields(data, ['deleted', 'serverUpdatedAt'])
        && data.deleted == true
        && data.serverUpdatedAt == request.time;
    }

    // The SDK replays writes made offline, which must not replace newer ones.
    function isNewerVersion(data) {
      return isTime(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.updatedAt)
        && data.serverUpdatedAt == request.time;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function canWriteRecord() {
        return isOwner()
          && isNewerVersion(request.resource.data)
          && !exists(/databases/$(database)/documents/users/$(uid)/settings/accountDeletion);
      }

      match /bookmarks/{id} {
        allow read, delete: if isOwner();
        allow create, update: if canWriteRecord() && isBookmark(request.resource.data, id);
      }

      match /history/{id} {
        allow read, delete: if isOwner();
        allow create, update: if canWriteRecord() && isHistoryEntry(request.resource.data, id);
      }

      match /settings/{id} {
        allow list: if isOwner();
      }

      match /settings/main {
        allow get, delete: if isOwner();
        allow create, update: if canWriteRecord() && isSettings(request.resource.data);
      }

      match /settings/historyClear {
        allow get, delete: if isOwner();
        allow create, update: if canWriteRecord() && isHistoryClear(request.resource.data);
      }

      // The marker must outlast the ID tokens of the account's other devices,
      // so only the scheduled purge deletes it.
      match /settings/accountDeletion {
        allow get: if isOwner();
        allow create, update: if isOwner() && isDeletionMarker(request.resource.data);
      }
    }
  }
}
