id: ph-japanese-government
name: Japanese occupation of the Philippines
country: Philippines
country_code: PH
region: Asia
years: [1942, 1945]
defunct: true
military: true
printed_names: [THE JAPANESE GOVERNMENT, 大日本帝國政府]
languages: [en]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVO, CENTAVOS]}
history: >-
  Japan's army issued pesos in the Philippines from January 1942 and outlawed the money of the guerrillas. The notes, whose block letters
  begin with P, lost all value by the liberation in 1945.
series:
  - id: ph-japanese-1942
    name: Japanese occupation, first issue
    years: [1942, 1942]
    calendar: none
    tender: withdrawn
    military: true
    printer: japan-printing-bureau
    material: paper
    rarity: common
    front: {text: [THE JAPANESE GOVERNMENT, 大日本帝國政府]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Japanese troops landed with these notes already printed, in English and in a style meant to resemble the American-era pesos. They
      have no date, signature or serial number, only block letters beginning with P for the Philippines. The United States forged several
      values for guerrillas to spend. They were never redeemed, and so many survive that they cost very little.
    types:
      - id: ph-japanese-1942-0.01
        value: 0.01
        numeral: '1'
        label: 1 Centavo
        words: [ONE CENTAVO]
        pick: '102'
        size: [95, 45]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [green, black]}
        back: {subject: An ornamental pattern}
        history: Tiny notes took the place of coins, which vanished into hoards or were shipped away as scrap. Collectors seek the
          different block letters, some printed as a fraction.
      - id: ph-japanese-1942-0.05
        value: 0.05
        numeral: '5'
        label: 5 Centavos
        words: [FIVE CENTAVOS]
        pick: '103'
        size: [100, 48]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [blue, black]}
        back: {subject: An ornamental pattern}
        history: The same plain frame served for small change in Malaya and Burma, with only the unit and letters altered. Rising
          prices made this note useless within about a year.
      - id: ph-japanese-1942-0.1
        value: 0.1
        numeral: '10'
        label: 10 Centavos
        words: [TEN CENTAVOS]
        pick: '104'
        size: [106, 51]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [brown, black]}
        back: {subject: An ornamental pattern}
        history: Ten centavos would buy a simple meal when the occupation began. American soldiers picked these up by the handful
          in 1945 and mailed them home in letters.
      - id: ph-japanese-1942-0.5
        value: 0.5
        numeral: '50'
        label: 50 Centavos
        words: [FIFTY CENTAVOS]
        pick: '105'
        size: [120, 58]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A plantation, colors: [purple], text: [PI]}
        back: {subject: An ornamental pattern}
        history: >-
          The grove of broad-leaved plants is usually identified as abaca, the source of Manila hemp. Wartime American forgeries of
          this value exist and are worth more than the real thing.
      - id: ph-japanese-1942-1
        value: 1
        words: [ONE PESO]
        pick: '106'
        size: [160, 68]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A plantation, colors: [green, black, pink], text: [PH]}
        back: {subject: An ornamental pattern}
        history: The occupation peso was declared equal to the prewar one, and refusing it was punished. Notes with block letters
          PH include copies made in Australia for Allied agents.
      - id: ph-japanese-1942-5
        value: 5
        words: [FIVE PESOS]
        pick: '107'
        size: [160, 68]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A plantation, colors: [blue, black, orange], text: [PD]}
        back: {subject: An ornamental pattern}
        history: >-
          Many examples bear the oval stamp of an association that collected them in the 1950s, hoping to win compensation from Japan.
          The claim failed, but the stamps are now collected.
      - id: ph-japanese-1942-10
        value: 10
        words: [TEN PESOS]
        pick: '108'
        size: [160, 68]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A plantation, colors: [blue, black], text: [PD]}
        back: {subject: An ornamental pattern}
        history: This was the highest value of the invasion issue, and was printed in enormous numbers. It is among the commonest
          of all souvenirs of the Pacific War.
  - id: ph-japanese-1943
    name: Japanese occupation, Rizal Monument issue
    years: [1943, 1945]
    calendar: none
    tender: withdrawn
    military: true
    material: paper
    rarity: common
    front: {text: [THE JAPANESE GOVERNMENT, 大日本帝國政府]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The second occupation issue shows the monument to José Rizal in Manila, an appeal to Filipino patriotism as Japan set up a client
      republic in 1943. Printing soon ran out of control, and Filipinos called the notes Mickey Mouse money and took them to market
      in sacks. After the liberation they were burned in heaps or left lying in the streets.
    types:
      - id: ph-japanese-1943-1
        value: 1
        words: [ONE PESO]
        pick: '109'
        years: [1943, 1943]
        printer: japan-printing-bureau
        size: [142, 70]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: The Rizal Monument, colors: [green, pink, black]}
        back: {subject: An ornamental pattern}
        serial: {masks: ['#######'], copies: 2}
        history: >-
          Rizal is buried beneath the obelisk, near the spot where Spain had him shot. American forces overprinted captured notes with
          a jibe at the Co-Prosperity Sphere, and most such overprints are later copies.
      - id: ph-japanese-1943-5
        value: 5
        words: [FIVE PESOS]
        pick: '110'
        years: [1943, 1943]
        printer: japan-printing-bureau
        size: [160, 68]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: The Rizal Monument, colors: [green, yellow, black]}
        back: {subject: An ornamental pattern}
        history: Five pesos was a good day's pay in 1943 and would not buy an egg by the end of 1944. The note carries block
          letters and no serial number.
      - id: ph-japanese-1943-10
        value: 10
        words: [TEN PESOS]
        pick: '111'
        years: [1943, 1943]
        printer: japan-printing-bureau
        size: [160, 68]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: The Rizal Monument, colors: [green, blue, black]}
        back: {subject: An ornamental pattern}
        serial: {masks: ['#######'], copies: 2}
        history: The ten was the everyday note of the middle of the occupation. Unlike the first issue it is numbered, and it is
          often found stamped by postwar claimants' associations.
      - id: ph-japanese-1943-100
        value: 100
        words: [ONE HUNDRED PESOS]
        pick: '112'
        years: [1944, 1944]
        printer: japan-printing-bureau
        size: [160, 68]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: The Rizal Monument, colors: [purple, blue, black]}
        back: {subject: An ornamental pattern}
        serial: {masks: ['#######'], copies: 2}
        history: This value was added in 1944 as food ran short in Manila and prices doubled month by month. Whole bundles were
          abandoned unused, so it is common in high grade.
      - id: ph-japanese-1943-500
        value: 500
        words: [FIVE HUNDRED PESOS]
        pick: '114'
        years: [1944, 1945]
        size: [160, 68]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The Rizal Monument, colors: [purple, black]}
        back: {subject: An ornamental pattern}
        history: The 500 appeared around the time of MacArthur's landing on Leyte, when a box of matches could cost a hundred
          pesos. Printings differ in paper and watermark.
      - id: ph-japanese-1943-1000
        value: 1000
        words: [ONE THOUSAND PESOS]
        pick: '115'
        years: [1945, 1945]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The Rizal Monument, colors: [purple, blue, olive]}
        back: {subject: An ornamental pattern}
        history: The last note was run off in the islands on a small sheet as the army retreated to the mountains. Its ink often
          bleeds through the paper, which is normal.
