name: Giesecke+Devrient and OeBS
description: The German firm and the Austrian central bank's printing works each made printings of these notes.
