name: North Korean state printing works
description: The central bank's closely guarded plant at Pyongsong, north of Pyongyang.
