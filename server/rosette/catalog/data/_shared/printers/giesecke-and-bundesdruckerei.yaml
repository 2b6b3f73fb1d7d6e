name: Giesecke+Devrient and Bundesdruckerei
description: The private Munich firm and the federal printing works in Berlin shared the production of West Germany's
  notes.
