id: fantasy-prop-money
name: Prop money makers
country: Prop money
country_code: null
region: None
years: [2000, null]
printed_names: [FOR MOTION PICTURE USE ONLY, MOTION PICTURE PURPOSES, COPY MONEY, PROP MONEY, MOVIE MONEY, PROP COPY]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  euro: {unit: Euro, plural: Euros, printed: [EURO]}
history: >-
  Prop money is printed for films, music videos and pranks, and is sold cheaply online. It imitates real notes at a
  glance but carries disclaimers in place of the official wording. It has no value, and spending it is a crime.
series:
  - id: fantasy-prop-dollar
    name: Motion picture dollars
    years: [2000, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    size: [156, 66]
    rarity: common
    replica: true
    history: >-
      Film crews need cash that looks right on camera without breaking counterfeiting law, so prop makers copy the
      layout of American notes and change the words. Bundles are now sold online to anyone, and single notes regularly
      slip into tills. They are printed on ordinary paper, usually all with the same serial number, and are not money.
    front:
      text: [FOR MOTION PICTURE USE ONLY, THIS NOTE IS NOT LEGAL TENDER, MOTION PICTURE]
    back:
      text: [FOR MOTION PICTURE USE ONLY, COPY MONEY]
    types:
      - id: fantasy-prop-dollar-1
        value: 1
        words: [ONE DOLLAR]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the George Washington portrait
          colors: [gray, green]
        back:
          subject: An imitation of the genuine back
        history: >-
          Prop ones fill tip jars and pad out bundles on screen. A genuine dollar has red and blue fibers in its paper
          and ink that feels rough; this copy is smooth.
      - id: fantasy-prop-dollar-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the Abraham Lincoln portrait
          colors: [gray, purple]
        back:
          subject: An imitation of the genuine back
        history: >-
          This copy borrows Lincoln and the purple tint of the current five. Held to a light, it shows neither the
          numeral watermarks nor the embedded thread of the real note.
      - id: fantasy-prop-dollar-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the Alexander Hamilton portrait
          colors: [orange, yellow]
        back:
          subject: An imitation of the genuine back
        history: >-
          The prop ten imitates the orange Hamilton design. Its corner numeral stays one color when tilted, where the
          genuine note turns from copper to green, and it has no watermark.
      - id: fantasy-prop-dollar-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the Andrew Jackson portrait
          colors: [green, gray]
        back:
          subject: An imitation of the genuine back
        history: >-
          The twenty is among the props most often passed by mistake, because cashiers seldom inspect that value. Read
          the lines around Jackson's portrait, where a disclaimer replaces the country's name.
      - id: fantasy-prop-dollar-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the Ulysses S. Grant portrait
          colors: [pink, gray]
        back:
          subject: An imitation of the genuine back
        history: >-
          This imitation of Grant's fifty reproduces the flag background in flat ink. It lacks the watermark portrait
          and the thread that glows yellow under ultraviolet light on a real one.
      - id: fantasy-prop-dollar-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the Benjamin Franklin portrait
          colors: [blue, gray]
        back:
          subject: An imitation of the genuine back
        history: >-
          The hundred is the briefcase filler of countless films, often with a subtly altered Franklin. Its blue ribbon
          is merely printed, so nothing moves within it when the note is tilted.
  - id: fantasy-prop-euro
    name: Movie money euros
    years: [2015, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    currency: euro
    history: >-
      Imitation euro notes marked as movie money or prop copies spread through online marketplaces in the late 2010s,
      and European police have seized them in great numbers. They follow the real colors and architecture closely, with
      only a small disclaimer to give them away. They have no working security features and are not money.
    front:
      text: [MOVIE MONEY, PROP COPY]
    back:
      text: [This is not legal. It is to be used for motion props]
    types:
      - id: fantasy-prop-euro-5
        value: 5
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [gray, green]
        back:
          subject: An imitation of the euro bridge
        history: >-
          This copy of the gray five relies on nobody checking so small a note. The real one has raised lines along both
          short edges, which this smooth paper lacks.
      - id: fantasy-prop-euro-10
        value: 10
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [red, pink]
        back:
          subject: An imitation of the euro bridge
        history: >-
          The red ten is a common prop in circulation. Tilt it and the corner number stays flat, while on a genuine note
          a band of light rolls through it.
      - id: fantasy-prop-euro-20
        value: 20
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [blue]
        back:
          subject: An imitation of the euro bridge
        history: >-
          This imitation of the blue twenty has only a printed patch where the real note has a transparent window.
          Holding it to a light settles the question at once.
      - id: fantasy-prop-euro-50
        value: 50
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [orange]
        back:
          subject: An imitation of the euro bridge
        history: >-
          The fifty is a favorite for passing off in busy bars and private sales. Its silver stripe is dull ink instead
          of a hologram, and no watermark of Europa appears.
      - id: fantasy-prop-euro-100
        value: 100
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [green]
        back:
          subject: An imitation of the euro bridge
        history: >-
          Green hundreds like this are sold by the bundle for videos and parties. A genuine one has tiny euro signs that
          circle the value in its hologram; here nothing moves.
      - id: fantasy-prop-euro-500
        value: 500
        estimates: {UNC: 0.1}
        front:
          subject: An imitation of the euro window or gateway
          colors: [purple]
        back:
          subject: An imitation of the euro bridge
        history: >-
          Few people have handled a real five hundred, which makes this purple copy convincing in a stack. The genuine
          note has a hologram patch and a numeral that changes color.
