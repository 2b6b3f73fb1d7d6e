name: Bank of Algeria printing works
description: The Algerian central bank has printed its own notes in Algiers since 1964.
