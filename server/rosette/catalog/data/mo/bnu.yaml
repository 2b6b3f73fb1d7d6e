id: mo-bnu
name: Banco Nacional Ultramarino
country: Macau
country_code: MO
region: Asia
years: [1906, null]
pauses: [[2018, 2019]]
printed_names: [BANCO NACIONAL ULTRAMARINO, 大西洋銀行]
languages: [pt_PT, zh_Hant]
currencies:
  mop: {code: MOP, unit: Pataca, plural: Patacas, printed: [PATACAS, AVOS, 圓]}
history: Portugal's overseas bank has issued Macau's pataca since 1906, and kept the right after the territory returned to China in
  1999. Its notes are in Portuguese and Chinese.
series:
  - id: mo-bnu-2020
    name: BNU 2020 series
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, MACAU]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: color-shift-ink}
    history: >-
      Dated 18 May 2020 but released from 2024, this series follows the growth of Macau through maps, from a narrow peninsula in
      the seventeenth century to a territory several times enlarged by reclamation. Each map is paired with a vessel of its day.
      De La Rue designed the notes, which keep the familiar colors and share their security features with the Bank of China's.
    types:
      - id: mo-bnu-2020-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        size: [138, 69]
        estimates: {UNC: 3}
        front: {subject: The old and new façades of the bank's headquarters, colors: [pink, red, orange]}
        back: {subject: A historical map of Macau and a ship}
        history: >-
          The ten was one of the first two values to appear, in time for the lunar new year of 2024. It follows twelve years in
          which most new tens were zodiac notes.
      - id: mo-bnu-2020-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The old and new façades of the bank's headquarters, colors: [purple]}
        back: {subject: A historical map of Macau and a ship}
        history: >-
          The twenty has the largest authorized printing of the series, at 120 million notes. A lotus, the emblem of Macau,
          changes color on the front when the note is tilted.
      - id: mo-bnu-2020-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The old and new façades of the bank's headquarters, colors: [brown, yellow]}
        back: {subject: A historical map of Macau and a ship}
        history: >-
          The fifty followed the first two values in January 2025, with the same printed date. Each bank was allowed fifty
          million, fewer than of the values on either side.
      - id: mo-bnu-2020-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: The old and new façades of the bank's headquarters, colors: [blue]}
        back: {subject: A historical map of Macau and a ship}
        history: >-
          The blue hundred reached the public in January 2025, shortly before the new year holiday. Its front joins the bank's
          pink colonial building with the tower that now rises behind it.
  - id: mo-bnu-2005
    name: BNU 2005 series
    years: [2005, 2017]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, MACAU, 澳門], numerals: [top-left, bottom-right]}
    back: {text: [大西洋銀行, MACAU], numerals: [top-left]}
    serial: {masks: ['@@######'], copies: 2, side: back}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      This was the Portuguese bank's first new series after Macau's return to China, issued as foreign casinos were turning the city
      into the world's largest gambling center. The fronts show its newer landmarks and the backs the bank's pink colonial headquarters.
      The pataca is tied to the Hong Kong dollar and hard to exchange elsewhere, so visitors often end up keeping it.
    types:
      - id: mo-bnu-2005-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '80'
        size: [138, 69]
        estimates: {UNC: 3}
        front: {subject: The statue of the goddess A-Ma, colors: [pink, orange, red], numerals: [[0.02, 0.01, 0.07, 0.19],
            [0.81, 0.69, 0.16, 0.18]], name_at: [[0.42, 0.03, 0.55, 0.09]]}
        back: {subject: The bank's headquarters, numerals: [[0.02, 0.01, 0.07, 0.19]], name_at: [[0.59, 0.04, 0.37, 0.16]]}
        serial: {masks: ['@@######'], side: back, copies: 2, regions: [[0.69, 0.23, 0.2, 0.09], [0.1, 0.36, 0.05, 0.55]]}
        history: >-
          Macau takes its name from A-Ma, protector of seafarers, whose white statue stands on the highest hill of Coloane. Zodiac notes
          of the same value later circulated beside this one.
      - id: mo-bnu-2005-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '81'
        size: [143, 72]
        estimates: {UNC: 5}
        front:
          subject: Macau International Airport
          numerals: [[0.79, 0.69, 0.17, 0.18], [0.03, 0.05, 0.06, 0.19]]
          name_at: [[0.42, 0.05, 0.54, 0.08]]
          words_at: [[0.64, 0.69, 0.05, 0.26], [0.8, 0.87, 0.16, 0.07]]
          colors: [purple]
        back:
          subject: The bank's headquarters
          numerals: [[0.03, 0.05, 0.05, 0.19]]
          name_at: [[0.59, 0.05, 0.36, 0.15]]
          words_at: [[0.71, 0.78, 0.24, 0.16]]
        serial: {masks: ['@@######'], copies: 2, side: back, regions: [[0.7, 0.21, 0.19, 0.09], [0.1, 0.4, 0.04, 0.53]]}
        history: The airport opened in 1995, with its runway on a strip of land raised from the sea. This is the note most often received
          in change by day trippers.
      - id: mo-bnu-2005-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '82'
        size: [153, 77]
        estimates: {UNC: 19}
        front:
          subject: Senado Square
          numerals: [[0.72, 0.67, 0.24, 0.2], [0.03, 0.05, 0.07, 0.26]]
          name_at: [[0.42, 0.05, 0.54, 0.08]]
          words_at: [[0.64, 0.68, 0.05, 0.26], [0.77, 0.87, 0.19, 0.07]]
          colors: [blue]
        back:
          subject: The bank's headquarters
          numerals: [[0.03, 0.05, 0.06, 0.27]]
          name_at: [[0.6, 0.05, 0.36, 0.16]]
          words_at: [[0.71, 0.78, 0.25, 0.17]]
        serial: {masks: ['@@######'], copies: 2, side: back, regions: [[0.71, 0.22, 0.18, 0.09], [0.1, 0.45, 0.04, 0.46]]}
        history: The square, paved in Portuguese waves of black and white stone, has been the heart of the city for four centuries.
          It belongs to Macau's World Heritage district.
      - id: mo-bnu-2005-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        pick: 81A
        years: [2009, 2017]
        size: [148, 74]
        estimates: {UNC: 11}
        front:
          subject: The Sai Van Bridge
          text: [PONTE DE SAI VAN]
          numerals: [[0.81, 0.65, 0.15, 0.21], [0.03, 0.06, 0.06, 0.17]]
          name_at: [[0.42, 0.05, 0.54, 0.07]]
          words_at: [[0.64, 0.68, 0.05, 0.27], [0.8, 0.88, 0.16, 0.07]]
          colors: [brown, yellow]
        back:
          subject: The bank's headquarters
          numerals: [[0.03, 0.05, 0.06, 0.18]]
          name_at: [[0.6, 0.05, 0.35, 0.15]]
          words_at: [[0.7, 0.77, 0.25, 0.16]]
        serial: {masks: ['@@######'], copies: 2, side: back, regions: [[0.7, 0.21, 0.18, 0.09], [0.1, 0.39, 0.04, 0.5]]}
        history: >-
          The cable-stayed bridge opened in 2004 as the third link between the peninsula and Taipa, with an enclosed lower deck
          for typhoon days. The fifty joined the series four years late.
      - id: mo-bnu-2005-500
        value: 500
        words: [QUINHENTAS PATACAS, 伍佰圓]
        pick: '83'
        size: [158, 79]
        estimates: {UNC: 80}
        front:
          subject: The Macau Tower
          numerals: [[0.72, 0.67, 0.24, 0.2], [0.03, 0.05, 0.07, 0.26]]
          name_at: [[0.42, 0.05, 0.54, 0.08]]
          words_at: [[0.64, 0.68, 0.05, 0.26], [0.77, 0.87, 0.19, 0.07]]
          colors: [green]
        back:
          subject: The bank's headquarters
          numerals: [[0.03, 0.05, 0.06, 0.27]]
          name_at: [[0.6, 0.05, 0.36, 0.16]]
          words_at: [[0.71, 0.78, 0.25, 0.17]]
        serial: {masks: ['@@######'], copies: 2, side: back, regions: [[0.71, 0.22, 0.18, 0.09], [0.1, 0.45, 0.04, 0.46]]}
        history: >-
          The 338-meter tower was finished in 2001 and is known for the bungee jump from its rim. Casinos deal mostly in Hong Kong
          dollars, so large pataca notes stay with residents.
      - id: mo-bnu-2005-1000
        value: 1000
        words: [MIL PATACAS, 壹仟圓]
        pick: '84'
        size: [163, 82]
        estimates: {UNC: 155}
        front:
          subject: The Macau Cultural Center
          numerals: [[0.69, 0.7, 0.28, 0.17], [0.04, 0.06, 0.05, 0.29]]
          name_at: [[0.43, 0.05, 0.54, 0.08]]
          words_at: [[0.65, 0.68, 0.04, 0.27], [0.8, 0.87, 0.17, 0.07]]
          colors: [orange]
        back:
          subject: The bank's headquarters
          numerals: [[0.03, 0.05, 0.06, 0.3]]
          name_at: [[0.6, 0.05, 0.35, 0.16]]
          words_at: [[0.7, 0.79, 0.25, 0.16]]
        serial: {masks: ['@@######'], copies: 2, side: back, regions: [[0.72, 0.23, 0.17, 0.09], [0.09, 0.45, 0.04, 0.46]]}
        history: >-
          The theater complex on reclaimed land opened in 1999, the year of the handover. This is the territory's highest value,
          and collectors seek it mainly with lucky serial numbers.
  - id: mo-bnu-zodiac
    name: BNU zodiac notes
    years: [2012, 2023]
    calendar: gregorian
    tender: current
    commemorative: true
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, MACAU, 澳門幣拾圓], numerals: [[0.65, 0.34, 0.16, 0.26], [0.03, 0.03, 0.11, 0.17]],
        name_at: [[0.29, 0.04, 0.54, 0.08]]}
    back: {text: [大西洋銀行, MACAU, 澳門幣拾圓], numerals: [[0.03, 0.04, 0.13, 0.19], [0.84, 0.69, 0.13, 0.2]],
        name_at: [[0.55, 0.06, 0.3, 0.14]]}
    serial: {masks: ['########'], copies: 2, regions: [[0.41, 0.84, 0.18, 0.09], [0.91, 0.43, 0.05, 0.5]]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      From 2012 to 2023 both of Macau's issuing banks greeted each lunar new year with a ten pataca note for the animal of the
      zodiac. Residents registered to buy them at face value, and many sold their allotment straight on to dealers from the
      mainland. They are legal tender, but are meant for red envelopes and albums and are seldom spent.
    types:
      - id: mo-bnu-zodiac-10
        value: 10
        words: [DEZ PATACAS, 澳門幣拾圓]
        printer: hong-kong-note-printing
        size: [138, 69]
        estimates: {UNC: 4}
        front: {subject: A paper-cut animal and the zodiac wheel, colors: [pink, red, orange]}
        back: {subject: The bank's headquarters and the A-Ma Temple}
        varieties:
          - {name: Year of the dragon, year: 2012, pick: '85'}
          - {name: Year of the snake, year: 2013, pick: '86'}
          - {name: Year of the horse, year: 2014, pick: '87'}
          - {name: Year of the goat, year: 2015, pick: '88'}
          - {name: Year of the monkey, year: 2016, pick: 88A}
          - {name: Year of the rooster, year: 2017, pick: 88B}
          - {name: Year of the dog, year: 2018, pick: 88C}
          - {name: Year of the pig, year: 2019, pick: 88D}
          - {name: Year of the rat, year: 2020}
          - {name: Year of the ox, year: 2021}
          - {name: Year of the tiger, year: 2022}
          - {name: Year of the rabbit, year: 2023, pick: 88H}
        history: >-
          Each year's animal is drawn as a Chinese paper cutting beside the wheel of the twelve signs. The dragon of 2012 opened
          the run and sells for several times as much as the rest.
  - id: mo-bnu-1990
    name: BNU issues of 1990 to 2003
    years: [1990, 2003]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, 大西洋銀行, MACAU]}
    back: {text: [BANCO NACIONAL ULTRAMARINO]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The last series of the Portuguese era gave up portraits of colonial worthies for Chinese subjects, in preparation for the
      handover. Every back shows the bridge to Taipa with the city behind it. The designs were reissued with the date 20 December
      1999, the day on which Macau returned to China, and again in the first years afterward.
    types:
      - id: mo-bnu-1990-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '65'
        years: [1991, 2003]
        printer: de-la-rue
        size: [138, 69]
        estimates: {VF: 2, UNC: 6}
        front: {subject: The Sun Yat-sen Memorial House, colors: [brown, red]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          Sun Yat-sen practiced medicine in Macau before turning to revolution, and his family later lived in this Moorish-style
          house. The note changed from brown to red in 2001.
      - id: mo-bnu-1990-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '66'
        years: [1996, 1999]
        size: [143, 72]
        estimates: {VF: 4, UNC: 10}
        front: {subject: The bank's old headquarters, colors: [purple], numerals: [top-right, bottom-left]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          The twenty was added to the series in 1996 and shows the bank's building of 1926 on the main avenue. The handover date
          of 1999 is the one most often saved.
      - id: mo-bnu-1990-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        pick: '67'
        years: [1992, 1999]
        size: [148, 74]
        estimates: {VF: 9, UNC: 22}
        front: {subject: A lion dance, colors: [olive, brown]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          Lion dancers visit shops at the new year to bring luck and collect a reward. The fifty was little used, and it is harder
          to find than the hundred.
      - id: mo-bnu-1990-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '68'
        years: [1992, 2003]
        printer: enschede
        size: [153, 77]
        estimates: {VF: 15, UNC: 35}
        front: {subject: A junk under sail, colors: [blue]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          Junks were still built in the yards of Coloane when this note appeared, though few remained under sail. It was the
          everyday large note in the years around the handover.
      - id: mo-bnu-1990-500
        value: 500
        words: [QUINHENTAS PATACAS, 伍佰圓]
        pick: '69'
        years: [1990, 2003]
        size: [158, 79]
        estimates: {VF: 70, UNC: 130}
        front: {subject: The A-Ma Temple, colors: [green, olive]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          The temple of the sea goddess is older than the Portuguese settlement and gave it its name. This value opened the series
          in 1990, and few were kept unused.
      - id: mo-bnu-1990-1000
        value: 1000
        words: [MIL PATACAS, 壹仟圓]
        pick: '70'
        years: [1991, 2003]
        size: [163, 82]
        estimates: {VF: 140, UNC: 240}
        front: {subject: A dragon, colors: [orange, red]}
        back: {subject: The Macau-Taipa bridge and the city}
        history: >-
          A dragon coils across the highest value, as it had on Macau's first thousand of 1988. Its face value and its lucky
          subject both keep the price high.
  - id: mo-bnu-1981
    name: BNU 1981 series
    years: [1981, 1988]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, 大西洋銀行, MACAU]}
    back: {text: [BANCO NACIONAL ULTRAMARINO]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These notes date from the quiet years after Portugal's revolution, when Macau lived on textiles, toys and a single casino
      company. The fronts show landmarks and Portuguese writers who lived in the East. Every back reproduces an old view of the
      Praia Grande, the curving bay that has since been enclosed as lakes. Mainland demand has raised their prices.
    types:
      - id: mo-bnu-1981-5
        value: 5
        words: [CINCO PATACAS, 伍圓]
        pick: '58'
        years: [1981, 1981]
        printer: bradbury-wilkinson
        size: [125, 65]
        estimates: {VF: 4, UNC: 14}
        front: {subject: The A-Ma Temple, colors: [green]}
        back: {subject: The Praia Grande bay in the nineteenth century}
        history: >-
          This was Macau's last five pataca note, and a coin replaced it within a few years. The temple at Barra point faces the
          inner harbor where the Portuguese first landed.
      - id: mo-bnu-1981-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '59'
        years: [1981, 1984]
        printer: bradbury-wilkinson
        size: [134, 69]
        estimates: {VF: 4, UNC: 16}
        front: {subject: The Guia lighthouse, colors: [brown]}
        back: {subject: The Praia Grande bay in the nineteenth century}
        history: >-
          The lighthouse has stood on the peninsula's highest hill since 1865. A printing overprinted for the thirty-fifth Macau
          Grand Prix in 1988 is popular with collectors of motor sport.
      - id: mo-bnu-1981-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        pick: '60'
        years: [1981, 1981]
        printer: bradbury-wilkinson
        estimates: {VF: 25, UNC: 90}
        front: {subject: Luís de Camões, colors: [purple]}
        back: {subject: The Praia Grande bay in the nineteenth century}
        history: >-
          Portugal's national poet is said to have written part of The Lusiads in a grotto in Macau. The fifty had a single date
          and is the hardest low value to find.
      - id: mo-bnu-1981-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '61'
        years: [1981, 1984]
        printer: bradbury-wilkinson
        estimates: {VF: 35, UNC: 120}
        front: {subject: Camilo Pessanha, colors: [blue]}
        back: {subject: The Praia Grande bay in the nineteenth century}
        history: >-
          Pessanha, a Symbolist poet, taught and practiced law in Macau for three decades and died there in 1926. Few of his notes
          were saved when the next series arrived.
  - id: mo-bnu-1963
    name: BNU issues of 1963 to 1979
    years: [1963, 1979]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, 大西洋, MACAU], name_at: [top]}
    back: {text: [BANCO NACIONAL ULTRAMARINO]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      These notes were authorized in Lisbon when Macau was still styled an overseas province of Portugal, and they carry its arms.
      They circulated through the riots of 1966, after which the colonial government ruled only with China's consent. The Hong
      Kong dollar was preferred for most business, so printings were small, and all are now sought by Chinese collectors.
    types:
      - id: mo-bnu-1963-5
        value: 5
        words: [CINCO PATACAS, 伍圓]
        pick: '54'
        years: [1968, 1976]
        size: [140, 65]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: Bishop Belchior Carneiro, colors: [brown], numerals: [top-right, bottom-left]}
        back: {subject: A woman and sailing ships}
        history: >-
          Carneiro, the first bishop to reside in Macau, founded its Holy House of Mercy and a hospital in 1569. The five is dated
          1968 or 1976, and the later date is commoner.
      - id: mo-bnu-1963-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '55'
        years: [1963, 1977]
        printer: bradbury-wilkinson
        size: [145, 70]
        estimates: {F: 10, XF: 30, UNC: 90}
        front: {subject: Bishop Belchior Carneiro, colors: [blue], numerals: [top-right, bottom-left]}
        back: {subject: A woman and sailing ships}
        history: >-
          The blue ten was first dated 8 April 1963 and returned with a new date in 1977. The bishop's portrait is repeated in the
          watermark at the other end.
      - id: mo-bnu-1963-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '51'
        years: [1966, 1966]
        printer: de-la-rue
        size: [170, 80]
        rarity: scarce
        estimates: {F: 60, XF: 200, UNC: 500}
        front: {subject: Miguel de Arriaga, colors: [brown], numerals: [top-right, bottom-left]}
        history: >-
          Arriaga was the chief magistrate of Macau in the early 1800s and organized the defeat of a great pirate fleet. His large
          brown note is scarce in every grade.
      - id: mo-bnu-1963-100-1973
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '53'
        years: [1973, 1979]
        size: [155, 75]
        rarity: scarce
        estimates: {F: 50, XF: 150, UNC: 400}
        front: {subject: The ruins of Saint Paul's, colors: [blue, gray], numerals: [top-left, bottom-right]}
        back: {subject: A junk}
        history: >-
          The façade of the burned Jesuit church replaced a portrait on this smaller hundred. Its first date, in December 1973,
          came only months before the revolution in Lisbon.
