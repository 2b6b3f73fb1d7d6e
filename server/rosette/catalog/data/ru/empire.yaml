id: ru-empire
name: State Bank of the Russian Empire
country: Russian Empire
country_code: RU
region: Europe
years: [1860, 1917]
defunct: true
printed_names: [ГОСУДАРСТВЕННЫЙ КРЕДИТНЫЙ БИЛЕТЪ, ГОСУДАРСТВЕННЫЙ БАНКЪ]
languages: [ru]
currencies:
  ruble: {unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЯ, РУБЛЬ]}
history: The imperial State Bank issued credit notes that were exchangeable for gold from 1897 until the First World War.
  The Provisional Government and the Bolsheviks went on printing them with the old dates, so they survive in great numbers.
series:
  - id: ru-imperial
    name: State credit notes
    years: [1898, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front:
      text:
        - ГОСУДАРСТВЕННЫЙ КРЕДИТНЫЙ БИЛЕТЪ
        - Государственный Банкъ размѣниваетъ кредитные билеты на золотую монету безъ ограниченія суммы
        - Управляющій
        - Кассиръ
    serial: {masks: ['[А-Я][А-Я] ######'], copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: 'The notes of Nicholas II were backed by one of the world''s largest gold reserves until 1914, and are masterpieces
      of multicolor printing. Their dates are those of the design, not of manufacture: most were printed during the war or
      after the revolution. Collectors date them by the bank governor''s signature. Shipov''s is by far the commonest, while
      Konshin, Timashev and Pleske bring more.'
    types:
      - id: ru-imperial-1
        value: 1
        words: [ОДИНЪ РУБЛЬ]
        pick: '15'
        size: [150, 88]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: The imperial arms and monogram between columns
          text: ['1898']
          colors: [brown, blue]
        back: {subject: The double-headed eagle}
        serial: {masks: ['[А-Я][А-Я] ######', '[А-Я][А-Я] ###']}
        varieties:
          - {name: Full serial number, pick: '1', estimates: {F: 4, XF: 15, UNC: 45}}
          - {name: Series number only, pick: '15'}
        history: The one ruble keeps a design from the 1880s, with the tsar's monogram at the right. From 1915 it carried
          only a short series number in place of a full serial, and those notes are the common ones.
      - id: ru-imperial-3
        value: 3
        words: [ТРИ РУБЛЯ]
        pick: '9'
        years: [1905, 1922]
        size: [154, 99]
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front: {subject: The imperial eagle and the value, text: ['1905'], colors: [green, pink]}
        back: {subject: The imperial arms}
        history: Dated in the year of the first Russian revolution, this green note shows off the Orlov process, a Russian
          invention that printed several colors in one pass with no break in the lines.
      - id: ru-imperial-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '10'
        years: [1909, 1922]
        size: [99, 158]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: The imperial eagle above the value
          text: ['1909']
          colors: [blue, pink]
          is_vertical: true
        back: {subject: The imperial arms, is_vertical: true}
        serial: {masks: ['[А-Я][А-Я] ######', '[А-Я][А-Я] ###']}
        varieties:
          - {name: Full serial number, pick: '10'}
          - {name: Series number only, pick: '35'}
        history: The upright blue five is one of the most familiar tsarist notes. Examples with a short series number beginning
          with У instead of a full serial were made after the tsar had fallen.
      - id: ru-imperial-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '11'
        years: [1909, 1922]
        size: [105, 175]
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front:
          subject: The imperial eagle, with garlands of fruit
          text: ['1909']
          colors: [red, green]
          is_vertical: true
        back: {subject: The value in ornaments, is_vertical: true}
        history: This tall red note could once be changed for a gold coin of the same value. Peasants trusted it above any
          revolutionary money and hid it by the jarful, which explains how common it is today.
      - id: ru-imperial-25
        value: 25
        words: [ДВАДЦАТЬ ПЯТЬ РУБЛЕЙ]
        pick: '12'
        years: [1909, 1922]
        size: [178, 108]
        estimates: {F: 2, XF: 6, UNC: 20}
        front: {subject: The imperial arms, text: ['1909'], colors: [pink, gray]}
        back: {subject: Alexander III, text: [АЛЕКСАНДРЪ III]}
        history: Alexander III, the father of the last tsar, appears in a finely engraved portrait and again in the watermark.
          Twenty-five rubles was about a month's wage for a factory worker before the war.
      - id: ru-imperial-50
        value: 50
        words: [ПЯТЬДЕСЯТЪ РУБЛЕЙ]
        pick: '8'
        years: [1899, 1922]
        size: [188, 116]
        estimates: {F: 4, XF: 14, UNC: 45}
        front: {subject: Nicholas I, text: ['1899'], colors: [gray, green]}
        back: {subject: The value and the imperial eagle}
        history: Nicholas I, the stern emperor under whom credit notes were introduced in 1843, is shown in uniform. The design
          was never modernized, and it is the least common of the late imperial values.
      - id: ru-imperial-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '13'
        years: [1910, 1922]
        size: [258, 122]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: The value in an ornate frame, text: ['1910'], colors: [yellow, gray]}
        back: {subject: Catherine the Great, text: [ЕКАТЕРИНА II]}
        history: Known fondly as the katenka, this huge note shows Catherine the Great, who introduced paper money to Russia
          in 1769. Her portrait recurs as a superb watermark in the wide margin. It is a classic of world collecting.
      - id: ru-imperial-500
        value: 500
        words: [ПЯТЬСОТЪ РУБЛЕЙ]
        pick: '14'
        years: [1912, 1922]
        size: [273, 127]
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: The value and the imperial arms, text: ['1912'], colors: [gray, green]}
        back: {subject: Peter the Great and a seated figure of Russia, text: [ПЕТРЪ I]}
        history: Peter the Great, in armor, faces an allegory of Russia on the empire's highest note. Few ordinary people
          ever saw one before the war. Its size and engraving make it among the most impressive notes that can be bought cheaply.
  - id: ru-1917
    name: Provisional Government notes
    years: [1917, 1921]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    features:
      - {id: guilloche}
      - {id: underprint}
    history: After the tsar abdicated in March 1917, the Provisional Government kept fighting the war and paid for it with
      new notes. They show the double-headed eagle stripped of its crowns, or no emblem of monarchy at all. The Bolsheviks,
      who seized power that November, found it convenient to go on printing them for several years, until inflation made them
      worthless.
    types:
      - id: ru-1917-20
        value: 20
        words: [20 РУБЛЕЙ]
        pick: '38'
        size: [60, 48]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The uncrowned eagle
          text: [КАЗНАЧЕЙСКІЙ ЗНАКЪ, ОБЯЗАТЕЛЕНЪ КЪ ОБРАЩЕНІЮ НАРАВНѢ СЪ КРЕДИТНЫМИ БИЛЕТАМИ]
          colors: [brown, red]
        back: {subject: The value in ornaments}
        calendar: none
        history: Nicknamed kerenki after the government's leader, Alexander Kerensky, these stamp-like notes had no number,
          date or signature. They were paid out in uncut sheets, from which people snipped what they needed.
      - id: ru-1917-40
        value: 40
        words: [40 РУБЛЕЙ]
        pick: '39'
        size: [60, 48]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The uncrowned eagle
          text: [КАЗНАЧЕЙСКІЙ ЗНАКЪ, ОБЯЗАТЕЛЕНЪ КЪ ОБРАЩЕНІЮ НАРАВНѢ СЪ КРЕДИТНЫМИ БИЛЕТАМИ]
          colors: [red, green]
        back: {subject: The value in ornaments}
        calendar: none
        history: The odd value of forty rubles was adapted from the design of a consular fee stamp. So easy to forge that
          it became a byword for worthless money, it is often still found in blocks and sheets.
      - id: ru-1917-250
        value: 250
        words: [ДВѢСТИ ПЯТЬДЕСЯТЪ РУБЛЕЙ]
        pick: '36'
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front:
          subject: The value in ornaments
          text: [ГОСУДАРСТВЕННЫЙ КРЕДИТНЫЙ БИЛЕТЪ, '1917']
          colors: [green, purple]
        back: {subject: The uncrowned eagle}
        serial: {masks: ['[А-Я][А-Я] ###']}
        history: The crownless eagle was drawn by the illustrator Ivan Bilibin. Behind it lies a swastika, then simply a fashionable
          sign of good luck, which surprises many people who find this note today.
      - id: ru-1917-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '37'
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: The value in ornaments
          text: [ГОСУДАРСТВЕННЫЙ КРЕДИТНЫЙ БИЛЕТЪ, '1917']
          colors: [green, brown]
        back: {subject: The Tauride Palace in Petrograd, text: [ГОСУДАРСТВЕННАЯ ДУМА]}
        serial: {masks: ['[А-Я][А-Я] ######']}
        history: The back shows the palace where the Duma met, and the note was nicknamed the dumka. It put a parliament where
          a tsar would have been, and was twice the value of any imperial note.
