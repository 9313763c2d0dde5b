rules_version = '2';

// Whatever is not matched here is denied: login codes, rate limits, media and reports belong to the
// server. The numbers repeat functions/shared/limits.js, and test/rules/limits.test.js checks each
// one at its boundary.
service cloud.firestore {
  match /databases/{database}/documents {

    // Paths

    function getPath(collectionId, documentId) {
      return /databases/$(database)/documents/$(collectionId)/$(documentId);
    }

    function joinIds(firstId, secondId) {
      return firstId + '_' + secondId;
    }

    function getFollowPath(followeeId) {
      return getPath('follows', joinIds(request.auth.uid, followeeId));
    }

    // The caller and their relations

    function isCaller(userId) {
      return userId == request.auth.uid;
    }

    function isAccountDeleted(userId) {
      return exists(getPath('deletionMarkers', userId));
    }

    // An ID token outlives its account by up to an hour. This is the only access call for the
    // caller's own rows, and a repeated path counts once, so a transaction can hold 100 items.
    function isSignedIn() {
      return request.auth != null && !isAccountDeleted(request.auth.uid);
    }

    function hasProfile(userId) {
      return exists(getPath('users', userId)) && !isAccountDeleted(userId);
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(getPath('blocks', joinIds(blockerId, blockedId)));
    }

    function canContact(userId) {
      return hasProfile(userId)
        && !hasBlocked(userId, request.auth.uid)
        && !hasBlocked(request.auth.uid, userId);
    }

    function isFollowerOf(userId) {
      return exists(getFollowPath(userId)) && !hasBlocked(userId, request.auth.uid);
    }

    function hasReceivedNote(note) {
      let followPath = getFollowPath(note.authorId);
      return exists(followPath) && get(followPath).data.serverCreatedAt <= note.serverCreatedAt;
    }

    // Values

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    // Rules have no loops. The round trip through split() fails for any element that is not a
    // string or that contains the separator.
    function isIdList(values) {
      let joinedIds = values.join(',');
      return values == []
        || (joinedIds.matches('[A-Za-z0-9-]{1,64}(,[A-Za-z0-9-]{1,64})*')
          && joinedIds.split(',') == values);
    }

    // size() counts UTF-16 code units, as JavaScript's length does.
    function isText(value, maxLength) {
      return value is string && value != '' && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isOptionalWebUrl(value) {
      return value == null || (isText(value, 2048) && value.matches('(?i)https?://.+'));
    }

    // Milliseconds of the phone's clock, which may be wrong, within the range of a JavaScript Date.
    function isClientTime(value) {
      return value is int && math.abs(value) <= 8640000000000000;
    }

    // Documents

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function hasUnchangedFields(fieldNames) {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(fieldNames);
    }

    function isCreatedNow(data) {
      return data.serverCreatedAt == request.time;
    }

    function isImmutableRow(data, fieldNames) {
      return hasExactFields(data, fieldNames.concat(['createdAt', 'serverCreatedAt']))
        && isClientTime(data.createdAt)
        && isCreatedNow(data);
    }

    function isEditableRow(data, fieldNames) {
      let timeFields = ['createdAt', 'updatedAt', 'editedAt', 'serverCreatedAt', 'serverUpdatedAt'];
      return hasExactFields(data, fieldNames.concat(timeFields))
        && isClientTime(data.createdAt)
        && isClientTime(data.updatedAt)
        && data.editedAt is map
        && data.editedAt.keys().hasOnly(fieldNames)
        && data.serverUpdatedAt == request.time;
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        return isEditableRow(profile, ['handle', 'displayName', 'avatarUrl'])
          && profile.handle.matches('[a-z0-9_]{3,20}')
          && isText(profile.displayName, 50)
          && isOptionalWebUrl(profile.avatarUrl)
          && getAfter(getPath('handles', profile.handle)).data.userId == userId;
      }

      function hasSingleHandle() {
        return hasUnchangedFields(['handle'])
          || !existsAfter(getPath('handles', resource.data.handle));
      }

      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 30;
      allow create: if isSignedIn()
        && isCaller(userId)
        && isCreatedNow(request.resource.data)
        && isValidProfile(request.resource.data);
      allow update: if isSignedIn()
        && isCaller(userId)
        && hasUnchangedFields(['serverCreatedAt'])
        && isValidProfile(request.resource.data)
        && hasSingleHandle();
    }

    match /handles/{handle} {
      function isProfileHandle() {
        return getAfter(getPath('users', request.auth.uid)).data.handle == handle;
      }

      function isValidClaim(claim) {
        return hasExactFields(claim, ['userId']) && isCaller(claim.userId) && isProfileHandle();
      }

      allow get: if isSignedIn();
      allow create: if isSignedIn() && isValidClaim(request.resource.data);
      allow update: if isSignedIn()
        && isCaller(resource.data.userId)
        && isValidClaim(request.resource.data);
      allow delete: if isSignedIn() && isCaller(resource.data.userId) && !isProfileHandle();
    }

    match /items/{itemId} {
      function hasValidCoordinates(item) {
        return (item.lat == null && item.lng == null)
          || (item.lat >= -90 && item.lat <= 90 && item.lng >= -180 && item.lng <= 180);
      }

      function hasItemContent(item) {
        return isText(item.title, 200)
          && isOptionalWebUrl(item.url)
          && isOptionalText(item.comment, 500)
          && isOptionalWebUrl(item.imageUrl)
          && hasValidCoordinates(item)
          && isOptionalText(item.address, 300)
          && isOptionalText(item.placeProviderId, 300);
      }

      function isItemTombstone(item) {
        let content = [
          item.title, item.url, item.comment, item.imageUrl,
          item.lat, item.lng, item.address, item.placeProviderId
        ];
        return isClientTime(item.deletedAt) && content.hasOnly([null]);
      }

      function isValidItem(item) {
        let fieldNames = [
          'ownerId', 'kind', 'title', 'url', 'comment', 'imageUrl',
          'lat', 'lng', 'address', 'placeProviderId',
          'isPrivate', 'isImported', 'isTitleCustom', 'isKindCustom', 'isInspected',
          'originItemId', 'originUserId', 'originCreatedAt', 'doneAt', 'deletedAt'
        ];
        return isEditableRow(item, fieldNames)
          && isCaller(item.ownerId)
          && item.kind in ['film', 'book', 'song', 'link', 'photo', 'place', 'restaurant']
          && item.isPrivate is bool
          && item.isImported is bool
          && item.isTitleCustom is bool
          && item.isKindCustom is bool
          && item.isInspected is bool
          && (item.doneAt == null || isClientTime(item.doneAt))
          && (item.deletedAt == null ? hasItemContent(item) : isItemTombstone(item));
      }

      function isFirstSave(item) {
        return item.originItemId == null
          && item.originUserId == item.ownerId
          && item.originCreatedAt == null;
      }

      // The credit is a claim, which the item trigger checks against the source. Checking it here
      // would cost an access call for each item of a transaction.
      function isResave(item) {
        return isId(item.originItemId)
          && (item.originUserId == null || isId(item.originUserId))
          && (item.originCreatedAt == null || isClientTime(item.originCreatedAt));
      }

      function canReadItem(item) {
        return isCaller(item.ownerId)
          || (item.isPrivate == false && item.deletedAt == null && isFollowerOf(item.ownerId));
      }

      // A transaction reads a row before creating it. Ids are random, so "missing" reveals nothing.
      allow get: if isSignedIn() && (resource == null || canReadItem(resource.data));
      allow list: if isSignedIn() && canReadItem(resource.data);
      allow create: if isSignedIn()
        && isId(itemId)
        && isCreatedNow(request.resource.data)
        && (isFirstSave(request.resource.data) || isResave(request.resource.data))
        && isValidItem(request.resource.data);
      allow update: if isSignedIn()
        && isCaller(resource.data.ownerId)
        && resource.data.deletedAt == null
        && hasUnchangedFields(['originItemId', 'originUserId', 'originCreatedAt', 'serverCreatedAt'])
        && isValidItem(request.resource.data);
    }

    match /collections/{collectionId} {
      function hasCollectionContent(collection) {
        return isText(collection.title, 200)
          && isOptionalText(collection.description, 500)
          && collection.itemIds is list
          && collection.itemIds.size() <= 500
          && isIdList(collection.itemIds)
          && (collection.lastAddedItemId == null || isId(collection.lastAddedItemId));
      }

      function isCollectionTombstone(collection) {
        return isClientTime(collection.deletedAt)
          && collection.itemIds == []
          && [collection.title, collection.description, collection.lastAddedItemId].hasOnly([null]);
      }

      function isValidCollection(collection) {
        let fieldNames = [
          'ownerId', 'title', 'description', 'visibility',
          'itemIds', 'lastAddedItemId', 'isImported', 'deletedAt'
        ];
        return isEditableRow(collection, fieldNames)
          && isCaller(collection.ownerId)
          && collection.visibility in ['private', 'followers']
          && collection.isImported is bool
          && (collection.deletedAt == null
            ? hasCollectionContent(collection)
            : isCollectionTombstone(collection));
      }

      function canReadCollection(collection) {
        return isCaller(collection.ownerId)
          || (collection.visibility == 'followers'
            && collection.deletedAt == null
            && isFollowerOf(collection.ownerId));
      }

      allow get: if isSignedIn() && (resource == null || canReadCollection(resource.data));
      allow list: if isSignedIn() && canReadCollection(resource.data);
      allow create: if isSignedIn()
        && isId(collectionId)
        && isCreatedNow(request.resource.data)
        && isValidCollection(request.resource.data);
      allow update: if isSignedIn()
        && isCaller(resource.data.ownerId)
        && resource.data.deletedAt == null
        && hasUnchangedFields(['serverCreatedAt'])
        && isValidCollection(request.resource.data);
    }

    // When the user last changed an item or a collection that followers can see.
    match /changeMarkers/{userId} {
      allow get: if isSignedIn() && isFollowerOf(userId);
      allow create, update: if isSignedIn()
        && isCaller(userId)
        && request.resource.data == { 'serverUpdatedAt': request.time };
    }

    match /notes/{noteId} {
      function hasNoteContent(note) {
        return isText(note.body, 1000) && (note.itemId == null || isId(note.itemId));
      }

      function isNoteTombstone(note) {
        return isClientTime(note.deletedAt) && note.body == null && note.itemId == null;
      }

      function isValidNote(note) {
        return isEditableRow(note, ['authorId', 'body', 'itemId', 'deletedAt'])
          && isCaller(note.authorId)
          && (note.deletedAt == null ? hasNoteContent(note) : isNoteTombstone(note));
      }

      function hasReplied() {
        return exists(getPath('conversations', joinIds(noteId, request.auth.uid)));
      }

      function canReadNote(note) {
        return isCaller(note.authorId)
          || (note.deletedAt == null
            && !hasBlocked(note.authorId, request.auth.uid)
            && (hasReceivedNote(note) || hasReplied()));
      }

      allow get: if isSignedIn() && (resource == null || canReadNote(resource.data));
      allow list: if isSignedIn() && isCaller(resource.data.authorId);
      allow create: if isSignedIn()
        && isId(noteId)
        && isCreatedNow(request.resource.data)
        && isValidNote(request.resource.data);
      allow update: if isSignedIn()
        && isCaller(resource.data.authorId)
        && resource.data.deletedAt == null
        && hasUnchangedFields(['serverCreatedAt'])
        && isNoteTombstone(request.resource.data)
        && isValidNote(request.resource.data);
    }

    // Follows, blocks and conversations have ids that anyone can work out. A get is authorized by
    // the id, or "missing" versus "denied" would reveal who follows, blocks or replied to whom.

    match /follows/{followId} {
      function isValidFollow(follow) {
        return isImmutableRow(follow, ['followerId', 'followeeId'])
          && followId == joinIds(follow.followerId, follow.followeeId)
          && isCaller(follow.followerId)
          && !isCaller(follow.followeeId)
          && hasProfile(follow.followerId)
          && canContact(follow.followeeId);
      }

      allow get: if isSignedIn() && request.auth.uid in followId.split('_');
      allow list: if isSignedIn()
        && (isCaller(resource.data.followerId) || isCaller(resource.data.followeeId));
      allow create: if isSignedIn() && isValidFollow(request.resource.data);
      allow delete: if isSignedIn() && isCaller(followId.split('_')[0]);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return isImmutableRow(block, ['blockerId', 'blockedId'])
          && blockId == joinIds(block.blockerId, block.blockedId)
          && isCaller(block.blockerId)
          && !isCaller(block.blockedId)
          && hasProfile(block.blockedId);
      }

      allow get, delete: if isSignedIn() && isCaller(blockId.split('_')[0]);
      allow list: if isSignedIn() && isCaller(resource.data.blockerId);
      allow create: if isSignedIn() && isValidBlock(request.resource.data);
    }

    match /conversations/{conversationId} {
      function isReplier() {
        return isCaller(conversationId.split('_')[1]);
      }

      function isValidConversation(conversation) {
        let fieldNames = [
          'noteId', 'noteAuthorId', 'replierId', 'memberIds', 'lastMessage', 'serverUpdatedAt'
        ];
        return isImmutableRow(conversation, fieldNames)
          && conversationId == joinIds(conversation.noteId, conversation.replierId)
          && isCaller(conversation.replierId)
          && conversation.memberIds == [conversation.noteAuthorId, conversation.replierId]
          && conversation.lastMessage == null
          && conversation.serverUpdatedAt == request.time;
      }

      function canReplyToNote(conversation) {
        let note = get(getPath('notes', conversation.noteId)).data;
        return note.authorId == conversation.noteAuthorId
          && note.deletedAt == null
          && hasReceivedNote(note)
          && canContact(note.authorId);
      }

      allow get: if isSignedIn() && (isReplier() || isCaller(resource.data.noteAuthorId));
      allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow create: if isSignedIn()
        && isValidConversation(request.resource.data)
        && canReplyToNote(request.resource.data);

      match /messages/{messageId} {
        function isNoteAuthor() {
          return isCaller(get(getPath('conversations', conversationId)).data.noteAuthorId);
        }

        function isValidMessage(message) {
          return isImmutableRow(message, ['senderId', 'body'])
            && isCaller(message.senderId)
            && isText(message.body, 1000);
        }

        // getAfter, because the first message is written together with its conversation.
        function canSendMessage() {
          let conversation = getAfter(getPath('conversations', conversationId)).data;
          return (isCaller(conversation.replierId) && canContact(conversation.noteAuthorId))
            || (isCaller(conversation.noteAuthorId) && canContact(conversation.replierId));
        }

        allow read: if isSignedIn() && (isReplier() || isNoteAuthor());
        allow create: if isSignedIn()
          && isId(messageId)
          && isValidMessage(request.resource.data)
          && canSendMessage();
      }
    }

    match /feed/{userId}/rows/{rowId} {
      allow read: if isSignedIn() && isCaller(userId);
    }

    // The marker tells the account's other phones to erase their copies.
    match /deletionMarkers/{userId} {
      allow get: if request.auth != null && isCaller(userId);
    }
  }
}
