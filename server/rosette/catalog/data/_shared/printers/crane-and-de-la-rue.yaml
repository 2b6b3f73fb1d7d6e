name: Crane Currency and De La Rue
description: Crane printed these notes in Sweden until 2018, when the Riksbank moved the work to De La Rue in Britain.
