name: Appelhans
description: >-
  A printer and publisher in Brunswick that made the state's emergency notes.
