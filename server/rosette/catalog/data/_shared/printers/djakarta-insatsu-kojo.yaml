name: Djakarta printing works
description: >-
  The Batavia plant of the Dutch printer G. Kolff & Co., run by the Japanese army during the occupation of Java.
