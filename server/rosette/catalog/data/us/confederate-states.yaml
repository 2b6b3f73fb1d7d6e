id: us-confederate-states
name: Confederate States of America
country: United States
country_code: US
region: Americas
years: [1861, 1864]
printed_names: [CONFEDERATE STATES OF AMERICA, CONFEDERATE STATES]
languages: [en]
currencies:
  csd: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
defunct: true
all_denominations: [0.5, 1, 2, 5, 10, 20, 50, 100, 500, 1000]
history: >-
  The eleven seceding states financed the Civil War largely with paper, issuing about seventy types between 1861 and
  1864. Inflation destroyed their value well before defeat made them void. Souvenir reproductions are more common than
  originals.
series:
  - id: us-confederate-1864
    name: Issue of 17 February 1864
    years: [1864, 1864]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - THE CONFEDERATE STATES OF AMERICA
        - TWO YEARS AFTER THE RATIFICATION OF A TREATY OF PEACE
        - BETWEEN THE CONFEDERATE STATES AND THE UNITED STATES
        - RICHMOND
        - February 17th 1864
      colors: [gray, pink]
    back: {colors: [blue]}
    serial: {masks: ['#####', '######', '####']}
    features:
      - id: hand-signature
        check: >-
          Look at the two signatures. They were written in pen and have usually turned brown; on a souvenir copy they
          are printed in black.
      - id: engraving
        check: >-
          Magnify the vignette. Its lines are distinct, and the paper is thin and white or pink, not crinkled brown
          parchment.
    history: >-
      The seventh and last Confederate issue was by far the largest, printed as prices in Richmond soared and the armies
      fell back. Each note promised payment two years after a peace treaty that never came. Bundles survived the
      surrender as worthless paper, and souvenir copies on artificially aged parchment have been sold since the 1950s.
    types:
      - id: us-confederate-1864-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        printer: archer-daly
        pick: '64'
        estimates: {F: 25, XF: 45, UNC: 85}
        front: {subject: A bust of Jefferson Davis, text: [FIFTY CENTS], colors: [pink, gray]}
        back: {colors: [gray]}
        features:
          - id: hand-signature
            name: Signatures
            check: The signatures on this value are printed. Only the serial number was added separately.
        history: >-
          Jefferson Davis appears in profile on pink paper, with a blank back. The half dollar was the one value with
          printed signatures, so black ink is no warning sign here. It bought almost nothing when issued.
      - id: us-confederate-1864-1
        value: 1
        words: [ONE DOLLAR]
        printer: keatinge-ball
        pick: '65'
        estimates: {F: 60, XF: 110, UNC: 200}
        front: {subject: Clement C. Clay, colors: [gray, pink]}
        back: {colors: [gray]}
        history: >-
          Clement Clay, a senator from Alabama, was sent to Canada as a Confederate agent in the year of this note. The
          back is blank. Small values were printed sparingly, so the dollar costs more today than the ten.
      - id: us-confederate-1864-2
        value: 2
        words: [TWO DOLLARS]
        printer: keatinge-ball
        pick: '66'
        estimates: {F: 55, XF: 100, UNC: 190}
        front: {subject: Judah P. Benjamin, colors: [gray, pink]}
        back: {colors: [gray]}
        history: >-
          Judah Benjamin served in turn as attorney general, secretary of war and secretary of state, then escaped to
          become a leading London barrister. His two has a blank back and is sought by collectors of Jewish history.
      - id: us-confederate-1864-5
        value: 5
        words: [FIVE DOLLARS]
        printer: keatinge-ball
        size: [180, 80]
        pick: '67'
        estimates: {F: 30, XF: 55, UNC: 95}
        front:
          subject: The Virginia State Capitol and Christopher Memminger
          numerals: [[0.79, 0.08, 0.18, 0.32], bottom]
          name_at: [[0.18, 0.42, 0.64, 0.26]]
        back:
          subject: The value in blue ornament
          text: [FIVE]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        history: >-
          The Virginia State Capitol, where the Confederate Congress met, fills the center, with Treasury Secretary
          Christopher Memminger at the lower right. It is an inexpensive type, and collectors pay more for a deep red
          tint.
      - id: us-confederate-1864-10
        value: 10
        words: [TEN DOLLARS]
        printer: keatinge-ball
        size: [178, 76]
        pick: '68'
        estimates: {F: 28, XF: 48, UNC: 85}
        front:
          subject: Horse artillery and Robert M. T. Hunter
          numerals: [[0.79, 0.08, 0.18, 0.32], bottom]
          name_at: [[0.18, 0.42, 0.64, 0.26]]
        back:
          subject: The value in blue ornament
          text: [TEN]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        history: >-
          A team of horses hauls a cannon at the gallop, beside a portrait of Senator Robert Hunter of Virginia. About
          nine million were issued, making it the most common Confederate note and the usual first purchase.
      - id: us-confederate-1864-20
        value: 20
        words: [TWENTY DOLLARS]
        printer: keatinge-ball
        pick: '69'
        estimates: {F: 32, XF: 55, UNC: 95}
        front:
          subject: The Tennessee State Capitol and Alexander Stephens
          numerals: [[0.79, 0.08, 0.18, 0.32], bottom]
          name_at: [[0.18, 0.42, 0.64, 0.26]]
        back:
          subject: The value in blue ornament
          text: [TWENTY]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        history: >-
          The Tennessee State Capitol appears here although Nashville had been in Union hands for two years. Vice
          President Alexander Stephens is at the lower right. The note is plentiful, but hand cutting left few with full
          margins.
      - id: us-confederate-1864-50
        value: 50
        words: [FIFTY DOLLARS]
        printer: keatinge-ball
        pick: '70'
        estimates: {F: 55, XF: 90, UNC: 150}
        front: {subject: Jefferson Davis}
        back: {subject: The value in blue ornament, text: [FIFTY]}
        history: >-
          President Jefferson Davis, a former United States senator and secretary of war, looks out from the center of
          the fifty. His portrait keeps it in steady demand, and the reddish tint varies widely from note to note.
      - id: us-confederate-1864-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        printer: keatinge-ball
        pick: '71'
        estimates: {F: 70, XF: 115, UNC: 190}
        front: {subject: 'Lucy Pickens, two soldiers and George Randolph'}
        back: {subject: The value in blue ornament, text: [HUNDRED]}
        history: >-
          Lucy Holcombe Pickens, wife of South Carolina's wartime governor, is at the center, with former war secretary
          George Randolph at the right. A slightly smaller contemporary forgery, known as the Havana counterfeit, is
          collected too.
      - id: us-confederate-1864-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        printer: keatinge-ball
        pick: '73'
        rarity: scarce
        estimates: {F: 400, XF: 650, UNC: 1000}
        front: {subject: 'Stonewall Jackson, the Confederate seal and flag'}
        back: {colors: [gray]}
        history: >-
          General Stonewall Jackson, who died after Chancellorsville in 1863, shares the highest note of the issue with
          the Confederate flag and seal. The back is blank. It is the most wanted 1864 type and among the most copied.
  - id: us-confederate-1863
    name: Issue of 6 April 1863
    years: [1863, 1863]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - THE CONFEDERATE STATES OF AMERICA
        - TWO YEARS AFTER THE RATIFICATION OF A TREATY OF PEACE
        - BETWEEN THE CONFEDERATE STATES AND THE UNITED STATES
        - RICHMOND
        - April 6th 1863
      colors: [gray]
    back: {colors: [blue]}
    serial: {masks: ['#####', '######', '####']}
    features:
      - id: hand-signature
        check: >-
          Look at the two signatures. They were written in pen and have usually turned brown; on a souvenir copy they
          are printed in black.
      - id: engraving
        check: >-
          Magnify the vignette. Its lines are distinct, and the paper is thin and white or pink, not crinkled brown
          parchment.
    history: >-
      By the spring of 1863 the Confederacy was paying most of its bills with the printing press, and bread riots had
      broken out in Richmond. This sixth issue reused the designs of December 1862. The higher values were stamped in
      red with their month of issue, and many were later cut-canceled when exchanged for bonds.
    types:
      - id: us-confederate-1863-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        printer: archer-daly
        pick: '56'
        estimates: {F: 28, XF: 50, UNC: 95}
        front: {subject: A bust of Jefferson Davis, text: [FIFTY CENTS], colors: [pink, gray]}
        back: {colors: [pink]}
        features:
          - id: hand-signature
            name: Signatures
            check: The signatures on this value are printed. Only the serial number was added separately.
        history: >-
          With coins long gone from circulation, this pink half dollar was the Confederacy's first attempt at small
          change. It shows Jefferson Davis in profile, and its signatures were printed because signing so many by hand
          was impractical.
      - id: us-confederate-1863-1
        value: 1
        words: [ONE DOLLAR]
        printer: keatinge-ball
        pick: '57'
        estimates: {F: 65, XF: 130, UNC: 260}
        front: {subject: Clement C. Clay, colors: [pink, gray]}
        back: {colors: [pink]}
        history: >-
          Senator Clement Clay of Alabama appears on a dollar printed on one side of pink paper. Low values did the
          daily work of the markets and wore out fast, so sound examples are harder to find than larger notes.
      - id: us-confederate-1863-2
        value: 2
        words: [TWO DOLLARS]
        printer: keatinge-ball
        pick: '58'
        estimates: {F: 75, XF: 170, UNC: 350}
        front: {subject: Judah P. Benjamin, colors: [pink, gray]}
        back: {colors: [pink]}
        history: >-
          Secretary of State Judah Benjamin, often called the brains of the Confederacy, is at the right of this
          one-sided pink note. It had a small printing and is distinctly scarcer than the similar two of 1864.
      - id: us-confederate-1863-5
        value: 5
        words: [FIVE DOLLARS]
        printer: keatinge-ball
        pick: '59'
        estimates: {F: 40, XF: 75, UNC: 140}
        front: {subject: The Virginia State Capitol and Christopher Memminger}
        back: {subject: The value in blue ornament}
        history: >-
          The Capitol at Richmond and Treasury Secretary Christopher Memminger appear in plain black, without the red
          tint of the next year. Several contractors printed it, and their imprints create many varieties for
          specialists.
      - id: us-confederate-1863-10
        value: 10
        words: [TEN DOLLARS]
        printer: keatinge-ball
        pick: '60'
        estimates: {F: 45, XF: 80, UNC: 150}
        front: {subject: The South Carolina State House and Robert M. T. Hunter}
        back: {subject: The value in blue ornament}
        history: >-
          The State House at Columbia is shown as its architect intended, though it stood unfinished throughout the war.
          Robert Hunter, briefly secretary of state, is at the right. Uncanceled notes are worth more than cut ones.
      - id: us-confederate-1863-20
        value: 20
        words: [TWENTY DOLLARS]
        printer: keatinge-ball
        pick: '61'
        estimates: {F: 45, XF: 90, UNC: 170}
        front: {subject: The Tennessee State Capitol and Alexander Stephens}
        back: {subject: The value in blue ornament}
        history: >-
          Nashville's Capitol and Vice President Alexander Stephens, a persistent critic of his own president, appear in
          black above a blue back. Collectors assemble the note by the month stamped on it in red.
      - id: us-confederate-1863-50
        value: 50
        words: [FIFTY DOLLARS]
        printer: keatinge-ball
        pick: '62'
        estimates: {F: 90, XF: 160, UNC: 290}
        front: {subject: Jefferson Davis, colors: [gray, green]}
        back: {subject: The value in green ornament, colors: [green]}
        history: >-
          Jefferson Davis is set against a green tint, with an ornate green back to match. Finely engraved by Southern
          standards, it is a handsomer and scarcer note than the pink fifty that replaced it.
      - id: us-confederate-1863-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        printer: keatinge-ball
        pick: '63'
        estimates: {F: 120, XF: 210, UNC: 380}
        front: {subject: 'Lucy Pickens, two soldiers and George Randolph', colors: [gray, green]}
        back: {subject: The value in green ornament, colors: [green]}
        history: >-
          Lucy Pickens, celebrated as the queen of the Confederacy, is flanked by two soldiers and George Randolph, a
          grandson of Thomas Jefferson. The green tint and back set it apart from the commoner 1864 note.
  - id: us-confederate-1862
    name: Interest-bearing notes of 1862
    years: [1862, 1863]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - THE CONFEDERATE STATES OF AMERICA
        - SIX MONTHS AFTER THE RATIFICATION OF A TREATY OF PEACE
        - WITH INTEREST AT TWO CENTS PER DAY
        - RICHMOND
      colors: [gray]
    back: {text: [INTEREST PAID], colors: [gray]}
    serial: {masks: ['#####', '######', '####']}
    features:
      - id: hand-signature
        check: >-
          Look at the two signatures. They were written in pen and have usually turned brown; on a souvenir copy they
          are printed in black.
      - id: engraving
        check: >-
          Magnify the vignette. Its lines are distinct, and the paper is thin and white or pink, not crinkled brown
          parchment.
    history: >-
      To coax people into holding its paper instead of spending it, the Confederate Treasury issued hundred-dollar notes
      that earned two cents a day. They were dated by hand, and the backs were stamped each time that interest was paid.
      Those stamps, and endorsements by army officers, let collectors trace where a note traveled.
    types:
      - id: us-confederate-1862-100-train
        value: 100
        words: [ONE HUNDRED DOLLARS]
        printer: hoyer-ludwig-and-paterson
        estimates: {F: 65, XF: 100, UNC: 170}
        front:
          subject: A steam train and a milkmaid
          text: [RECEIVABLE IN PAYMENT OF ALL DUES EXCEPT EXPORT DUTIES]
          numerals: [[0.83, 0.13, 0.14, 0.17], [0.88, 0.44, 0.09, 0.09], [0.08, 0.07, 0.09, 0.09]]
          words_at: [[0.39, 0.64, 0.32, 0.08]]
          name_at: [[0.23, 0.53, 0.61, 0.12]]
        back: {subject: 'Blank, usually with interest stamps'}
        serial:
          masks: ['#####', '######', '####']
          regions: [[0.16, 0.29, 0.1, 0.09], [0.79, 0.37, 0.1, 0.09]]
          copies: 2
        varieties:
          - {name: Straight steam, pick: '43'}
          - {name: Diffused steam, pick: '44'}
        history: >-
          A passenger train steams along the shore, with a milkmaid at the left. Collectors distinguish two types by
          whether the steam from the boiler is straight or diffused. Many were held as investments and survive in good
          condition.
      - id: us-confederate-1862-100-calhoun
        value: 100
        words: [ONE HUNDRED DOLLARS]
        printer: keatinge-ball
        pick: '45'
        estimates: {F: 70, XF: 110, UNC: 190}
        front:
          subject: 'Enslaved people hoeing cotton, John C. Calhoun and Columbia'
          text: [HUNDRED, WILL PAY TO THE BEARER ON DEMAND, RECEIVABLE IN PAYMENT OF ALL DUES EXCEPT EXPORT DUTIES]
          numerals: [[0.03, 0.19, 0.14, 0.18], [0.82, 0.1, 0.14, 0.16]]
          words_at: [[0.26, 0.73, 0.47, 0.11]]
          name_at: [[0.21, 0.51, 0.58, 0.15]]
          colors: [gray, orange]
        back: {subject: 'Blank, usually with interest stamps'}
        serial:
          masks: ['#####', '######', '####']
          regions: [[0.19, 0.3, 0.11, 0.09], [0.69, 0.3, 0.11, 0.09]]
          copies: 2
        history: >-
          Enslaved laborers hoe cotton at the center, beside John C. Calhoun, slavery's foremost political defender. The
          note is direct evidence of what the Confederate economy rested on, and is collected by watermark and by
          endorsement.
  - id: us-confederate-1861
    name: Issue of 2 September 1861
    years: [1861, 1861]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - CONFEDERATE STATES OF AMERICA
        - SIX MONTHS AFTER THE RATIFICATION OF A TREATY OF PEACE
        - RICHMOND
        - September 2nd 1861
        - FUNDABLE IN EIGHT PER CENT STOCK OR BONDS
      colors: [gray]
    back: {colors: [gray]}
    serial: {masks: ['#####', '######', '####']}
    features:
      - id: hand-signature
        check: >-
          Look at the two signatures. They were written in pen and have usually turned brown; on a souvenir copy they
          are printed in black.
    history: >-
      Cut off from the bank note companies of New York, the Confederacy turned to Southern lithographers, who borrowed
      pictures from old bank notes and worked on whatever paper came through the blockade. The issue of September 1861
      therefore has a bewildering range of designs. Their crude printing made them easy prey for Northern
      counterfeiters.
    types:
      - id: us-confederate-1861-20-ship
        value: 20
        words: [TWENTY DOLLARS]
        printer: hoyer-ludwig-and-paterson
        estimates: {F: 45, XF: 85, UNC: 160}
        front: {subject: A sailing ship and a sailor at a capstan}
        history: >-
          A three-masted ship under full sail and a sailor leaning on a capstan decorate the most common note of 1861.
          It was printed in black on one side only, and exists in dozens of minor varieties.
      - id: us-confederate-1861-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        printer: hoyer-ludwig
        pick: '38'
        estimates: {F: 65, XF: 120, UNC: 220}
        front: {subject: 'Enslaved workers loading cotton, and a sailor'}
        history: >-
          Enslaved workers load cotton bales onto a wagon while a sailor stands at the left. Hoyer and Ludwig of
          Richmond lithographed it in plain black. It is the most affordable hundred from the first year of the war.
