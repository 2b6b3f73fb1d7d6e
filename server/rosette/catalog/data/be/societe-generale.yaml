id: be-societe-generale
name: Société Générale de Belgique
country: Belgium
country_code: BE
region: Europe
years: [1915, 1918]
defunct: true
printed_names: [SOCIÉTÉ GÉNÉRALE DE BELGIQUE]
languages: [fr_BE, nl]
currencies:
  bef: {code: BEF, unit: Franc, plural: Francs, printed: [FRANCS, FRANC, FRANK]}
history: The German occupiers suspended the National Bank's right of issue in December 1914 and gave it to the Société Générale,
  the country's largest private bank. The National Bank took over its notes after the armistice.
series:
  - id: be-1915
    name: Occupation issue
    years: [1915, 1918]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    history: Belgium's National Bank had sent its gold and printing plates to London in 1914, and the German authorities barred it
      from issuing notes. The Société Générale supplied the occupied country instead. Its notes show Queen Louise-Marie or the
      painter Rubens, and each promises an exchange for a National Bank note within three months of the peace.
    types:
      - id: be-1915-1
        value: 1
        words: [UN FRANC]
        pick: '86'
        estimates: {F: 5, XF: 20}
        front:
          subject: Queen Louise-Marie
          text:
            - Société anonyme
            - Le Directeur-Trésorier
            - Le Gouverneur
            - LE PRÉSENT BILLET SERA ÉCHANGÉ
            - APRÈS LA CONCLUSION DE LA PAIX
            - LA LOI PUNIT LE CONTREFACTEUR DES TRAVAUX FORCÉS
          colors: [purple, pink]
          numerals: [[0.62, 0.28, 0.13, 0.36]]
          name_at: [[0.45, 0.1, 0.47, 0.24]]
          words_at: [[0.52, 0.4, 0.33, 0.12]]
        serial: {masks: ['@# ######', '@ ######'], copies: 1, regions: [[0.54, 0.6, 0.3, 0.11]]}
        history: Louise-Marie of Orléans was the first Queen of the Belgians. This small note stood in for the silver francs that
          vanished into hoards during the war. Each printing carries its own day, month and year in green.
