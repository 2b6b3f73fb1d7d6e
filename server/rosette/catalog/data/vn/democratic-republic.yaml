id: vn-democratic-republic
name: Government of the Democratic Republic of Vietnam
country: Vietnam
country_code: VN
region: Asia
years: [1946, 1951]
defunct: true
printed_names: [VIỆT NAM DÂN CHỦ CỘNG HÒA, GIẤY BẠC VIỆT NAM, 和共主民南越]
languages: [vi]
currencies:
  dong: {unit: Dong, plural: Dong, printed: [ĐỒNG]}
history: >-
  Ho Chi Minh's government began to print its own money in 1946, to displace the French piastre. The finance ministry and
  regional committees issued it until a national bank was founded in 1951.
series:
  - id: vn-1946
    name: Treasury notes of the resistance
    years: [1946, 1951]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    features: [{id: letterpress-serial}]
    history: >-
      The first notes of independent Vietnam were made during the war against France, often in hidden workshops and on
      coarse local paper. They carry Ho Chi Minh's portrait and give their value in Chinese, Khmer and Lao as well as
      Vietnamese. Ink and paper vary widely from one printing to the next.
    types:
      - id: vn-1946-1
        value: 1
        words: [MỘT ĐỒNG]
        years: [1947, 1947]
        estimates: {F: 3, XF: 10}
        front:
          subject: Ho Chi Minh
          text: [VIỆT NAM DÂN CHỦ CỘNG HÒA, 和共主民南越, GIẤY MỘT ĐỒNG, BỘ TRƯỞNG BỘ TÀI CHÍNH, GIÁM ĐỐC NGÂN KHỐ TRUNG ƯƠNG]
          colors: [blue, brown]
          numerals: [[0.15, 0.39, 0.08, 0.25], [0.74, 0.39, 0.08, 0.25]]
          name_at: [[0.27, 0.06, 0.46, 0.12]]
          words_at: [[0.34, 0.87, 0.33, 0.09]]
        back:
          subject: Work in a rice field
          text: [GIẤY MỘT ĐỒNG, KẺ NÀO LÀM GIẢ HOẶC CÓ HÀNH ĐỘNG PHÁ HOẠI TỜ GIẤY BẠC CỦA CHÍNH PHỦ,
            SẼ BỊ TRỪNG TRỊ THEO QUÂN PHÁP]
          numerals: [[0.72, 0.4, 0.07, 0.22], [0.04, 0.06, 0.04, 0.11], [0.92, 0.07, 0.04, 0.11],
            [0.04, 0.83, 0.04, 0.11], [0.92, 0.84, 0.04, 0.11]]
          words_at: [[0.33, 0.75, 0.33, 0.09]]
        history: >-
          This small note is printed in a single dark blue on brownish paper, with the dollar-like sign of the piastre
          beside its value. The back warns that counterfeiters will be punished under military law.
      - id: vn-1946-5
        value: 5
        words: [NĂM ĐỒNG]
        years: [1946, 1946]
        estimates: {F: 4, XF: 15}
        front:
          subject: Ho Chi Minh
          text: [GIẤY BẠC VIỆT NAM, 和共主民南越, 五元, KẺ NÀO LÀM GIẢ HOẶC CÓ HÀNH ĐỘNG PHÁ HOẠI TỜ GIẤY BẠC CỦA CHÍNH PHỦ,
            SẼ BỊ TRỪNG TRỊ THEO QUÂN PHÁP]
          colors: [brown, olive]
          numerals: [[0.07, 0.28, 0.15, 0.37], [0.86, 0.07, 0.08, 0.14], [0.86, 0.7, 0.08, 0.15]]
          name_at: [[0.22, 0.13, 0.25, 0.07], [0.32, 0.77, 0.47, 0.11]]
          words_at: [[0.63, 0.13, 0.26, 0.25]]
        back:
          subject: A worker before a factory
          text: [VIỆT NAM DÂN CHỦ CỘNG HÒA, GIẤY BẠC VIỆT NAM, BỘ TRƯỞNG BỘ TÀI CHÍNH, GIÁM ĐỐC NGÂN KHỐ TRUNG ƯƠNG]
          numerals: [[0.77, 0.28, 0.16, 0.37], [0.08, 0.07, 0.08, 0.15], [0.07, 0.7, 0.08, 0.16]]
          name_at: [[0.49, 0.05, 0.43, 0.1], [0.52, 0.13, 0.25, 0.07]]
          words_at: [[0.24, 0.74, 0.41, 0.15]]
        history: >-
          A worker stands before a factory on one of the republic's earliest notes, signed by the finance minister and
          the director of the central treasury. Collectors sort it by paper, watermark and the style of its serial.
      - id: vn-1946-5-1947
        value: 5
        words: [NĂM ĐỒNG]
        years: [1947, 1947]
        estimates: {F: 3, XF: 12}
        front:
          subject: Ho Chi Minh
          text: [VIỆT NAM DÂN CHỦ CỘNG HÒA, 和共主民南越, GIẤY NĂM ĐỒNG]
          colors: [red, brown]
          is_vertical: true
          numerals: [[0.09, 0.05, 0.15, 0.1], [0.78, 0.05, 0.15, 0.1], [0.38, 0.71, 0.25, 0.13]]
          name_at: [[0.23, 0.05, 0.57, 0.05], [0.2, 0.1, 0.62, 0.12]]
          words_at: [[0.2, 0.51, 0.62, 0.05]]
        back:
          subject: A worker
          text: [BỘ TRƯỞNG BỘ TÀI CHÍNH, GIÁM ĐỐC NGÂN KHỐ TRUNG ƯƠNG,
            KẺ NÀO LÀM GIẢ HOẶC CÓ HÀNH ĐỘNG PHÁ HOẠI TỜ GIẤY BẠC CỦA CHÍNH PHỦ, SẼ BỊ TRỪNG TRỊ THEO QUÂN PHÁP]
          is_vertical: true
          numerals: [[0.07, 0.04, 0.15, 0.11], [0.76, 0.04, 0.17, 0.11], [0.35, 0.35, 0.24, 0.12]]
          words_at: [[0.25, 0.88, 0.46, 0.04]]
        history: >-
          Both sides of this note stand upright, which is unusual for its time and makes it easy to recognize. It is
          printed in one reddish brown, and sharp impressions on sound paper are preferred by collectors.
      - id: vn-1946-5-1948
        value: 5
        words: [NĂM ĐỒNG]
        years: [1948, 1948]
        estimates: {F: 5, XF: 18}
        front:
          subject: Ho Chi Minh and a fighter
          text: [VIỆT NAM DÂN CHỦ CỘNG HÒA, GIẤY BẠC VIỆT NAM, SẼ BỊ TRỪNG TRỊ THEO QUÂN PHÁP]
          colors: [green, gray, brown]
          numerals: [[0.07, 0.73, 0.07, 0.16], [0.87, 0.72, 0.07, 0.16]]
          name_at: [[0.23, 0.07, 0.54, 0.1], [0.33, 0.78, 0.5, 0.12]]
        back:
          subject: The value and two signatures
          text: [和共主民南越, GIẤY BẠC VIỆT NAM, ĐẠI DIỆN BỘ TRƯỞNG BỘ TÀI CHÁNH, GIÁM ĐỐC NGÂN KHỐ NAM BỘ]
          colors: [gray, brown]
          name_at: [[0.31, 0.1, 0.39, 0.1], [0.32, 0.73, 0.37, 0.18]]
          words_at: [[0.38, 0.35, 0.23, 0.32]]
        history: >-
          The south was cut off from the government's presses and printed notes of its own. This one is signed by the
          chairman of the southern resistance committee, on behalf of the finance minister, and by the regional
          treasurer.
