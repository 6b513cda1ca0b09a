rules_version = '2';

// Everything not allowed below is denied, including all client access to babyDeletions, rateLimits
// and purgeLogs. The limits repeat those in src/domain/; test/rules/ checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Memberships and reminder settings have the id {babyId}_{userId}. Checking the id instead of
    // the data lets a user learn that their own document does not exist.
    function isOwnMembershipId(membershipId) {
      return isUser(membershipId.split('_')[1]);
    }

    function getMembershipPath(babyId) {
      return /databases/$(database)/documents/memberships/$(babyId + '_' + request.auth.uid);
    }

    function isMember(babyId) {
      return request.auth != null && exists(getMembershipPath(babyId));
    }

    function isOwner(babyId) {
      return isMember(babyId) && get(getMembershipPath(babyId)).data.role == 'owner';
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function isActiveUser(userId) {
      return isUser(userId) && !exists(/databases/$(database)/documents/deletionRequests/$(userId));
    }

    function hasExactFields(data, fields) {
      return data.size() == fields.size() && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }

    // A pattern counts code points, as the app does; size() counts an emoji as two.
    function isText(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    // Epoch milliseconds from the year 2000 to the year 2100.
    function isInstant(value) {
      return value is int && value >= 946684800000 && value <= 4102444800000;
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    match /users/{userId} {
      function isValidUser(user) {
        return hasExactFields(user, ['schemaVersion', 'id', 'authSubject', 'displayName', 'createdAt'])
          && user.schemaVersion == 1
          && user.id == userId
          && user.authSubject == userId
          && isText(user.displayName, 30)
          && isInstant(user.createdAt);
      }

      allow get: if isActiveUser(userId);
      allow create: if isActiveUser(userId) && isValidUser(request.resource.data);
      allow update: if isActiveUser(userId)
        && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 30);
    }

    match /babies/{babyId} {
      // The two days of tolerance cover time zones ahead of UTC and a device clock a day fast.
      function isBirthDate(value) {
        let parts = value.split('-');
        return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]))
            <= request.time + duration.value(2, 'd');
      }

      function isValidProfile(baby) {
        return isText(baby.name, 30)
          && isBirthDate(baby.birthDate)
          && baby.sex in [null, 'female', 'male', 'unspecified'];
      }

      allow get: if isMember(babyId);
      allow update: if isOwner(babyId)
        && changesOnly(['name', 'birthDate', 'sex'])
        && isValidProfile(request.resource.data);
    }

    match /babies/{babyId}/careEvents/{eventId} {
      function hasEventFields(event) {
        return hasExactFields(event, [
          'schemaVersion', 'id', 'babyId', 'createdBy', 'updatedBy', 'updatedAt', 'opId',
          'syncedAt', 'deleted', 'type', 'startAt', 'endAt', 'pauses', 'amountMl', 'breastSide',
          'leftMs', 'rightMs', 'lastSide', 'diaperKind', 'medicineName', 'dose', 'note',
          'weightKg', 'lengthCm', 'headCm'
        ]);
      }

      function hasValidMetadata(event) {
        return event.schemaVersion == 1
          && event.id == eventId
          && isId(eventId)
          && event.babyId == babyId
          && event.createdBy == request.auth.uid
          && event.updatedBy == request.auth.uid
          && isInstant(event.updatedAt)
          && timestamp.value(event.updatedAt) <= request.time + duration.value(5, 'm')
          && isId(event.opId)
          && event.syncedAt == request.time
          && event.deleted is bool;
      }

      // Milliseconds, up to seven days.
      function isDuration(value) {
        return value is int && value >= 0 && value <= 604800000;
      }

      function hasValidSpan(event) {
        return isInstant(event.startAt)
          && (event.endAt == null
            ? event.type != 'sleep'
            : isInstant(event.endAt)
              && event.endAt > event.startAt
              && isDuration(event.endAt - event.startAt));
      }

      function isPause(pause) {
        return pause.size() == 2 && isInstant(pause.startAt) && isInstant(pause.endAt);
      }

      // Rules have no loops and evaluate at most 1,000 expressions per write, so they accept up to
      // eight pauses. The app sends a refused write to applyEdit, which checks longer lists.
      function arePausesValid(pauses) {
        let count = pauses.size();
        return pauses is list
          && count <= 8
          && (count < 1 || isPause(pauses[0]))
          && (count < 2 || isPause(pauses[1]))
          && (count < 3 || isPause(pauses[2]))
          && (count < 4 || isPause(pauses[3]))
          && (count < 5 || isPause(pauses[4]))
          && (count < 6 || isPause(pauses[5]))
          && (count < 7 || isPause(pauses[6]))
          && (count < 8 || isPause(pauses[7]));
      }

      function hasValidDetails(event) {
        return event.type in [
            'formula', 'breastMilk', 'pumping', 'sleep', 'diaper', 'weaning', 'snack',
            'medication', 'development', 'play', 'tummyTime', 'bath', 'doctor', 'memo'
          ]
          && event.breastSide in [null, 'left', 'right', 'both']
          && event.lastSide in [null, 'left', 'right']
          && event.diaperKind in [null, 'wet', 'dirty', 'mixed', 'dry']
          && (event.amountMl == null || isInRange(event.amountMl, 1, 500))
          && (event.leftMs == null || isDuration(event.leftMs))
          && (event.rightMs == null || isDuration(event.rightMs))
          && (event.medicineName == null || isText(event.medicineName, 60))
          && (event.dose == null || isText(event.dose, 40))
          && (event.note == null || isText(event.note, 500))
          && (event.weightKg == null || isInRange(event.weightKg, 0.2, 50))
          && (event.lengthCm == null || isInRange(event.lengthCm, 20, 150))
          && (event.headCm == null || isInRange(event.headCm, 15, 65));
      }

      function isValidEvent(event) {
        return hasEventFields(event)
          && hasValidMetadata(event)
          && hasValidSpan(event)
          && (event.pauses == [] || arePausesValid(event.pauses))
          && hasValidDetails(event);
      }

      function isNewerVersion(candidate, current) {
        return candidate.updatedAt == current.updatedAt
          ? candidate.opId > current.opId
          : candidate.updatedAt > current.updatedAt;
      }

      // Only a create that was queued for weeks can be older than a purge, so no other write pays
      // for the lookup.
      function isPurgedReplay(event) {
        let purgeLogPath = /databases/$(database)/documents/purgeLogs/$(babyId);
        return timestamp.value(event.updatedAt) < request.time - duration.value(25, 'd')
          && exists(purgeLogPath)
          && eventId in get(purgeLogPath).data.eventIds;
      }

      allow read: if isMember(babyId);
      allow create: if isMember(babyId)
        && isValidEvent(request.resource.data)
        && !isPurgedReplay(request.resource.data);
      // Only the creator writes an event directly. Other members call applyEdit.
      allow update: if isUser(resource.data.createdBy)
        && isMember(babyId)
        && isNewerVersion(request.resource.data, resource.data)
        && isValidEvent(request.resource.data);
    }

    match /memberships/{membershipId} {
      allow get: if isOwnMembershipId(membershipId) || isMember(membershipId.split('_')[0]);
      allow list: if isUser(resource.data.userId) || isMember(resource.data.babyId);
    }

    // Any wider access would allow guessing codes without the rate limit of joinWithInvite.
    match /invites/{code} {
      allow get: if isUser(resource.data.createdBy);
    }

    match /reminderSettings/{membershipId} {
      // join() converts items to strings, so only a list of strings survives the round trip.
      function areMedicineNames(names) {
        return names is list
          && names.size() <= 50
          && names.join('\n').split('\n') == names
          && names.join('\n').matches('.{1,60}(\n.{1,60})*');
      }

      function areSettingsValid(settings) {
        return hasExactFields(settings, [
            'schemaVersion', 'userId', 'babyId', 'feedOn', 'feedLeadMin', 'feedMethod', 'medOn',
            'mutedMedicines', 'pushToken', 'updatedAt'
          ])
          && settings.schemaVersion == 1
          && membershipId == settings.babyId + '_' + settings.userId
          && settings.feedOn is bool
          && settings.feedLeadMin is int
          && isInRange(settings.feedLeadMin, 0, 30)
          && settings.feedMethod in ['recentFeeds', 'dailyPattern']
          && settings.medOn is bool
          && (settings.mutedMedicines == [] || areMedicineNames(settings.mutedMedicines))
          && (settings.pushToken == null || isText(settings.pushToken, 1000))
          && isInstant(settings.updatedAt);
      }

      allow get: if isOwnMembershipId(membershipId);
      allow create, update: if isUser(request.resource.data.userId)
        && isMember(request.resource.data.babyId)
        && areSettingsValid(request.resource.data);
    }

    match /deletionRequests/{userId} {
      allow get: if isUser(userId);
    }
  }
}
