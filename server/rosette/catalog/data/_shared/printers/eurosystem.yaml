name: Eurosystem printing works
description: Euro notes are shared out among accredited state and private printing works across Europe. A letter in the plate code, and on Europa notes in the serial, names the one that made each note.
