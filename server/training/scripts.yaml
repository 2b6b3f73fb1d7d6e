- name: cyrillic
  weight: 30
  number_share: 0.2
  letters: АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯІѢѲЄЇҐЎЂЈЉЊЋЏЃЌЅӘҒҚҢӨҰҮҺҲҶӢӮ
  serial_letters: АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЬЭЮЯЄ
  digits: ['0123456789']
  languages: [ru, uk, be, bg, sr, mk, kk, ky]
  dictionaries: [ru_RU, uk_UA, sr_RS, kk_KZ]
  vocabulary: >-
    билет банка банк россии государственный государственного казначейский кредитный билетъ рублей рубля рубль
    рублёў ссср копѣекъ копеек размѣниваетъ монету денежный знак знакъ подделка преследуется по закону обеспечены
    золотом управляющій кассиръ україна національний україни гривень гривні карбованців купон народна банка
    југославије србије динара гувернер београд българска лева нацыянальнага рэспублікі беларусь қазақстан ұлттық
    банкі теңге кыргыз сом ўзбекистон сўм бонки миллии тоҷикистон сомонӣ монгол улс төгрөг македонија денари ѳедоръ
  fonts: [OldStandard-*, OldStandard-*, 'PT[CFMNSZ]*', 'cmun[bcrstu]*', 'LinLibertine_[RD]*', LinBiolinum_R*,
    EBGaramond12-*, FreeSerif*, FreeSans*, FreeMonoBold*, DejaVuSerif*, DejaVuSans-*, DejaVuSansMono-*, Liberation*,
    NotoSerif-*, NotoSerifDisplay-*, NotoSans-*, Vollkorn-*, Play-*.ttf, lobster.otf, C059-*, P052-*, URWBookman-*,
    URWGothic-*, NimbusSansNarrow-*, Z003-*]
  held_out_fonts: [P052-*, LinBiolinum_R*]
- name: latin
  weight: 18
  number_share: 0.75
  letters: ABCDEFGHIJKLMNOPQRSTUVWXYZ
  serial_letters: ABCDEFGHIJKLMNOPQRSTUVWXYZ
  digits: ['0123456789']
  languages: [en, es, fr, de, pt, id]
  vocabulary: one two five ten twenty fifty hundred dollar dollars pesos pounds francs mark rupees euro bank series
  fonts: [OldStandard-*, 'PT[CFMNSZ]*', 'cmun[brst]*', LinLibertine_R*, LinBiolinum_R*, FreeSerif*, DejaVuSerif*,
    Liberation*, NotoSerif-*, NotoSerifDisplay-*, Vollkorn-*Bold*, Vollkorn-Black*, Play-*.ttf, lobster.otf, C059-*,
    P052-*, URWBookman-*, URWGothic-*, NimbusSansNarrow-*, LeagueSpartan-*, OCRB.otf, Goudy*, GFSBodoni*, Z003-*]
  held_out_fonts: [P052-*, LinBiolinum_R*]
- name: arabic
  weight: 24
  number_share: 0.42
  is_right_to_left: true
  has_shaping: true
  letters: ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىيپچژکگیٹڈڑںھہے
  digits: [٠١٢٣٤٥٦٧٨٩, ٠١٢٣٤٥٦٧٨٩, ۰۱۲۳۴۵۶۷۸۹]
  languages: [ar, fa]
  dictionaries: [ar, fa_IR]
  vocabulary: >-
    البنك المركزي المصري العراقي الأردني اليمني التونسي مصرف لبنان سورية ليبيا قطر الكويت البحرين الإمارات العربية
    المتحدة مؤسسة النقد العربي السعودي بنك المغرب الجزائر السودان عمان دينار دنانير ريال ريالات جنيه جنيها جنيهات
    درهم دراهم ليرة ليرات قرشا فلس ربع نصف واحد خمسة عشرة عشرون خمسون مائة ألف المحافظ بانک مرکزی ملی ایران جمهوری
    اسلامی یکصد پنجاه هزار افغانستان افغانی دولت پاکستان بینک روپیہ روپے ایک پانچ دس پچاس سو حامل ہذا کو مطالبہ پر
    ادا کرے گا ضمانت سے جاری ہوا اسٹیٹ ڈاکٹر کروڑ میں لاکھ
  fonts: [Amiri-*, Amiri-*, Scheherazade-*, Scheherazade-*, NotoNaskhArabic-*, NotoKufiArabic-*, NotoSansArabic-*,
    NotoNastaliqUrdu-*, NotoNastaliqUrdu-*, Nafees*, homa.ttf, nazli*, titr.ttf, 'Kacst[ABDFLNOPQ]*', KacstTitle.ttf, DejaVuSans.ttf,
    DejaVuSans-Bold.ttf, FreeSerif.ttf, FreeSerifBold.ttf, ae_Tholoth*, ae_Tholoth*, ae_Al*, ae_Arab*, ae_Cortoba*,
    ae_Furat*, ae_Granada*, ae_Ha*, ae_K*, ae_Mashq*, ae_Na*, ae_Petra*, ae_R*, ae_Salem*, ae_Sindbad*]
  held_out_fonts: [nazli*, KacstBook*, ae_Furat*]
- name: hebrew
  weight: 5
  number_share: 0.05
  is_right_to_left: true
  letters: אבגדהוזחטיךכלםמןנסעףפץצקרשת
  digits: ['0123456789']
  languages: [he]
  dictionaries: [he_IL]
  vocabulary: בנק ישראל שקל שקלים חדשים חדש לירה לירות ישראליות נגיד הבנק המועצה המייעצת עשרים חמישים מאה מאתיים
  fonts: ['*CLM*', KeterYG-*, Shofar*, NotoSansHebrew-*, NotoSerifHebrew-*, DejaVuSans-Bold.ttf, FreeSerif.ttf]
  held_out_fonts: [HadasimCLM*, NachlieliCLM*]
- name: thai
  weight: 10
  number_share: 0.42
  has_shaping: true
  letters: กขคฆงจฉชซญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรฤลวศษสหฬอฮฯะัาำิีึืุูเแโใไๆ็่้๊๋์
  serial_letters: กขคงจฉชฌญฐณดตถทธนบปผพฟภมยรลวศษสหอ
  digits: [๐๑๒๓๔๕๖๗๘๙]
  languages: [th]
  dictionaries: [th_TH]
  vocabulary: >-
    รัฐบาลไทย ธนบัตร เป็นเงิน ที่ชำระหนี้ได้ ตามกฎหมาย บาท ยี่สิบบาท ห้าสิบบาท ร้อยบาท ห้าร้อยบาท หนึ่งพันบาท
    รัฐมนตรีว่าการ กระทรวงการคลัง ผู้ว่าการ ธนาคารแห่งประเทศไทย พระบาทสมเด็จ
  fonts: [Garuda*, Kinnari*, Laksaman*, Loma*, Norasi*, Purisa.ttf, Umpush*, Waree*, Noto*Thai-*, Noto*Thai-*, FreeSerif.ttf]
  held_out_fonts: [Laksaman*]
- name: hangul
  weight: 7
  number_share: 0.05
  digits: ['0123456789']
  languages: [ko]
  dictionaries: [ko_KR]
  vocabulary: >-
    한국은행 한국은행권 총재 천원 오천원 만원 오만원 오백원 백원 십원 환 전 한국조폐공사 제조 세종대왕 퇴계 이황 율곡 이이
    신사임당 조선민주주의인민공화국 조선중앙은행 중앙은행 주체 김일성 오십원 이백원 이천원 일원 외화와 바꾼돈표
  fonts: [Un*, Nanum*]
  held_out_fonts: [NanumMyeongjo*, UnGraphic*]
- name: devanagari
  weight: 2.5
  digits: [०१२३४५६७८९]
  fonts: [Noto*Devanagari-*, Lohit-Devanagari*, chandas*, kalimati*, samanata*, FreeSerif.ttf, FreeSerifBold.ttf, FreeSans.ttf, FreeSansBold.ttf]
  held_out_fonts: [samanata*]
- name: bengali
  weight: 2.5
  digits: [০১২৩৪৫৬৭৮৯]
  fonts: [Noto*Bengali-*, Ani.ttf, Jamrul*, Likhan*, MitraMono*, Mukti*, FreeSerif.ttf, FreeSans.ttf]
  held_out_fonts: [Likhan*]
- name: burmese
  weight: 2
  digits: [၀၁၂၃၄၅၆၇၈၉]
  fonts: [Noto*Myanmar-*, Padauk*]
  held_out_fonts: [NotoSerifMyanmar-Regular*]
