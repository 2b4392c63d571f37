rules_version = '2';

// Whatever is not allowed here is denied. The server's own writes do not pass through these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /workspaces/{workspaceId} {
      function membership() {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)).data;
      }

      function isMember() {
        return request.auth != null && membership().status == 'active';
      }

      function isWorkspaceOwner() {
        return isMember() && membership().role == 'owner';
      }

      function owns(data) {
        return isMember() && isUser(data.ownerId);
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if isMember() && collection in [
          'activities',
          'calls',
          'contacts',
          'conversations',
          'enrollments',
          'events',
          'formLinks',
          'liveEvents',
          'liveSequences',
          'members',
          'messages',
          'pageDays',
          'pageSources',
          'pageStats',
          'pageVersions',
          'pages',
          'paymentLinks',
          'publishedPages',
          'registrations',
          'reviewRequests',
          'salesCalls',
          'sequenceStats',
          'sequences',
          'socialAccounts',
          'socialPosts',
          'submissions',
          'tags',
          'tasks',
          'templates'
        ];
        allow read: if isWorkspaceOwner() && collection in ['invites', 'paymentAccounts'];
      }

      match /forwardingPhones/{uid} {
        allow read: if isWorkspaceOwner() || (isMember() && isUser(uid));
      }

      // Below are the only writes that an app may make: a person's own documents.

      match /{drafts}/{id} {
        function isDraft() {
          return drafts in ['pages', 'sequences', 'events'];
        }

        function isSoundSave() {
          let content = incoming().content;
          return content is map
            && content.size() <= 30
            && isText(content.title, 120)
            && isList(content.get('blocks', []), 100)
            && isList(content.get('steps', []), 50)
            && isText(incoming().saveId, 64)
            && incoming().updatedAt is int;
        }

        allow create: if isDraft()
          && owns(incoming())
          && hasExactly(['id', 'ownerId', 'content', 'revision', 'saveId', 'live', 'createdAt', 'updatedAt'])
          && incoming().id == id
          && incoming().revision == 1
          && incoming().live == null
          && incoming().createdAt is int
          && isSoundSave();

        allow update: if isDraft()
          && owns(resource.data)
          && changesOnly(['content', 'revision', 'saveId', 'updatedAt'])
          && incoming().revision == resource.data.revision + 1
          && isSoundSave();
      }

      match /members/{uid} {
        allow update: if isMember()
          && isUser(uid)
          && changesOnly(['displayName', 'replyAlerts'])
          && isText(incoming().displayName, 80)
          && incoming().displayName.size() > 0
          && incoming().replyAlerts is bool;
      }

      match /tasks/{id} {
        allow update: if owns(resource.data) && changesOnly(['done']) && incoming().done is bool;
      }

      match /templates/{id} {
        function isSoundTemplate() {
          return hasExactly(['id', 'ownerId', 'kind', 'name', 'subject', 'body', 'updatedAt'])
            && incoming().id == id
            && incoming().kind in ['email', 'sms', 'page']
            && isText(incoming().name, 120)
            && isText(incoming().subject, 200)
            && isText(incoming().body, 20000)
            && incoming().updatedAt is int;
        }

        allow create: if owns(incoming()) && isSoundTemplate();
        allow update: if owns(resource.data) && owns(incoming()) && isSoundTemplate();
        allow delete: if owns(resource.data);
      }

      // Never changed, since the site serves them with immutable cache headers.
      match /images/{id} {
        function holdsImageIn(field) {
          return hasExactly(['id', 'ownerId', field, 'width', 'height', 'createdAt'])
            && incoming()[field] is bytes
            && incoming()[field].size() < 700000;
        }

        allow read: if isMember();
        allow create: if owns(incoming())
          && (holdsImageIn('jpeg') || holdsImageIn('png'))
          && incoming().id == id
          && incoming().width is int
          && incoming().height is int
          && incoming().createdAt is int;
      }
    }
  }
}
