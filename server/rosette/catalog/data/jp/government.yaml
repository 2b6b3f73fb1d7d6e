id: jp-government
name: Government of Japan
country: Japan
country_code: JP
region: Asia
years: [1868, 1953]
pauses: [[1946, 1947], [1949, 1953]]
printed_names: [大日本帝國政府紙幣, 日本帝國政府紙幣, 日本政府紙幣]
languages: [ja]
currencies:
  yen: {unit: Yen, plural: Yen, printed: [錢, 銭, 圓, SEN]}
history: >-
  The Meiji government printed Japan's first national paper money in 1868. After the Bank of Japan took over, the state issued only
  small notes, in place of silver coins during and after the two world wars.
series:
  - id: jp-government
    name: Government fifty sen notes
    years: [1938, 1948]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    features:
      - {id: guilloche}
      - {id: seal}
    history: >-
      When the war in China made silver too precious for coins, the government replaced the fifty sen piece with paper in 1938. Three
      designs followed one another in ten years, and together they trace the country's path from imperial confidence through total war
      to democracy. All lost their value at the end of 1953. Occupation troops took home great numbers of them.
    types:
      - id: jp-government-fuji
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [五拾錢]
        pick: '58'
        years: [1938, 1938]
        printer: japan-printing-bureau
        size: [105, 65]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'Mount Fuji, the sun and cherry blossom', text: [大日本帝國政府紙幣], colors: [green, yellow, black]}
        back: {subject: An ornamental pattern}
        history: Fuji, the rising sun and cherry blossom gather three national symbols on one small note. It is dated both by the
          emperor's reign and as year 2598 of the mythical empire.
      - id: jp-government-yasukuni
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [五拾錢]
        pick: '59'
        years: [1942, 1945]
        printer: japan-printing-bureau-and-contractors
        size: [105, 65]
        estimates: {F: 0.5, XF: 1, UNC: 4}
        front: {subject: The gate of Yasukuni Shrine, text: [大日本帝國政府紙幣], colors: [green, brown, black]}
        back: {subject: Mount Takachiho}
        history: >-
          Yasukuni enshrines Japan's war dead, and the mountain is where the sun goddess's grandson came to earth in myth. The occupation
          authorities banned such subjects and had the note replaced.
      - id: jp-government-itagaki
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [五拾銭]
        pick: '61'
        years: [1948, 1948]
        printer: japan-printing-bureau-and-contractors
        size: [108, 60]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Itagaki Taisuke, text: [日本政府紙幣], colors: [black, brown]}
        back: {subject: The Diet Building, colors: [green]}
        history: >-
          A champion of parliament replaced the war shrine, and the word imperial disappeared from the title. This was the last paper
          money issued by the Japanese government itself.
