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
- name: khmer
  weight: 6
  number_share: 0.3
  has_shaping: true
  letters: កខគឃងចឆជឈញដឋឌឍណតថទធនបផពភមយរលវសហឡអឥឧឯាិីឹឺុូួើឿៀេែៃោៅំះៈ៉៊់៌៍័្
  digits: [០១២៣៤៥៦៧៨៩]
  languages: [km]
  vocabulary: >-
    ធនាគារជាតិ នៃ កម្ពុជា ធនាគារកម្ពុជា ព្រះរាជាណាចក្រកម្ពុជា សាធារណរដ្ឋ ប្រជាមានិត ប្រជាធិបតេយ្យ រដ្ឋកម្ពុជា រៀល មួយរយរៀល
    ប្រាំរយរៀល ហាសិបរៀល ដប់រៀល ម្ភៃរៀល មួយពាន់រៀល ប្រាំម៉ឺនរៀល ដប់ម៉ឺនរៀល កាក់ ទេសាភិបាល អគ្គបេឡា អគ្គនាយក អគ្គពិនិត្យ
    អ្នកក្លែងក្រដាសប្រាក់ នឹងត្រូវផ្តន្ទាទោស តាមច្បាប់ ទីប្រឹក្សាមួយនាក់ ភ្នំពេញ អង្គរវត្ត ឆ្នាំ ខែ ថ្ងៃ សេដ្ឋកិច្ច ឯករាជ្យ
  fonts: [KhmerOS*, KhmerOSmuol*, KhmerOSmuol*, Noto*Khmer-*, Mondulkiri-*]
  held_out_fonts: [KhmerOSbattambang*, KhmerOSmuollight*]
- name: lao
  weight: 3.5
  number_share: 0.25
  has_shaping: true
  letters: ກຂຄງຈຊຍດຕຖທນບປຜຝພຟມຢຣລວສຫອຮະັາຳິີຶືຸູົຼຽເແໂໃໄ່້ໍ
  digits: [໐໑໒໓໔໕໖໗໘໙]
  dictionaries: [lo_LA]
  vocabulary: >-
    ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ ທະນາຄານແຫ່ງ ສປປ ລາວ ທະນາຄານແຫ່ງຊາດລາວ ພຣະຣາຊອານາຈັກລາວ ກີບ ສິບກີບ ຊາວກີບ ຫ້າສິບກີບ
    ຮ້ອຍກີບ ຫ້າຮ້ອຍກີບ ຫນຶ່ງພັນກີບ ສອງພັນກີບ ຫ້າພັນກີບ ຫນຶ່ງແສນກີບ
  fonts: [Noto*Lao-*, Phetsarath*]
  held_out_fonts: [NotoSerifLao-Regular*]
- name: burmese
  weight: 4.5
  number_share: 0.4
  has_shaping: true
  letters: ကခဂဃငစဆဇဈညဉဋဌဍဏတထဒဓနပဖဗဘမယရလဝသဟဠအဥါာိီုူေဲံ့း္်ျြွှ
  digits: [၀၁၂၃၄၅၆၇၈၉]
  languages: [my]
  vocabulary: >-
    မြန်မာနိုင်ငံတော်ဗဟိုဘဏ် ပြည်ထောင်စု မြန်မာနိုင်ငံဘဏ် ပြည်သူ့ဘဏ် ကျပ် ပြား တစ်ကျပ် ငါးကျပ် တစ်ဆယ်ကျပ် နှစ်ဆယ်ကျပ်
    ငါးဆယ်ကျပ် တစ်ရာကျပ် နှစ်ရာကျပ် ငါးရာကျပ် တစ်ထောင်ကျပ် တစ်သောင်းကျပ် သမ္မတ အစိုးရ ဥက္ကဋ္ဌ ငွေစက္ကူ လဲလှယ်
  fonts: [Noto*Myanmar-*, Padauk*, Pyidaungsu*, 'Myanmar[CGKNSTWY]*']
  held_out_fonts: [MyanmarTagu*, MyanmarWaso*]
- name: devanagari
  weight: 5
  number_share: 0.4
  has_shaping: true
  letters: अआइईउऊएऐओऔकखगघङचछजझञटठडढणतथदधनपफबभमयरलवशषसहँं़ािीुूृेैोौ्
  digits: [०१२३४५६७८९]
  languages: [hi, ne]
  dictionaries: [hi_IN, ne_NP]
  vocabulary: >-
    नेपाल राष्ट्र बैंक श्री सरकारको जमानत प्राप्त यसको रुपैयाँ भुक्तानी माग्न आएमा बैंकबाट तुरुन्त पाइनेछ गभर्नर भारतीय रिज़र्व
    भारत सरकार केन्द्रीय द्वारा प्रत्याभूत मैं धारक को रुपये रुपया अदा करने का वचन देता हूँ गवर्नर महात्मा गांधी
  fonts: [Noto*Devanagari-*, Lohit-Devanagari*, chandas*, kalimati*, samanata*, FreeSerif.ttf, FreeSerifBold.ttf, FreeSans.ttf, FreeSansBold.ttf]
  held_out_fonts: [samanata*]
- name: bengali
  weight: 5
  number_share: 0.45
  has_shaping: true
  letters: অআইঈউএঐওকখগঘঙচছজঝঞটঠডঢণতথদধনপফবভমযরলশষসহঁং়ািীুূৃেৈোৌ্
  digits: [০১২৩৪৫৬৭৮৯]
  dictionaries: [bn_BD]
  vocabulary: >-
    বাংলাদেশ ব্যাংক গণপ্রজাতন্ত্রী সরকার টাকা এক দুই পাঁচ দশ বিশ পঞ্চাশ একশত দুইশত পাঁচশত হাজার চাহিবামাত্র ইহার বাহককে দিতে
    বাধ্য থাকিবে সরকারের দায়িত্বে প্রবর্তিত গভর্নর অর্থ সচিব
  fonts: [Noto*Bengali-*, Ani.ttf, Jamrul*, Likhan*, MitraMono*, Mukti*, FreeSerif.ttf, FreeSans.ttf]
  held_out_fonts: [Likhan*]
- name: greek
  weight: 2.5
  number_share: 0
  letters: ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩΆΈΉΊΌΎΏ
  digits: ['0123456789']
  languages: [el]
  vocabulary: >-
    τραπεζα της ελλαδος βασιλειον ελληνικη πολιτεια δραχμαι δραχμες πληρωτεαι επι τη εμφανισει εν αθηναις ο διοικητης
    διευθυντης εκατομμυρια χιλιαδες κεντρικη κυπρου λιρες ευρω εκδοσις δευτερα
  fonts: [OldStandard-*, 'cmun[brs]*', LinLibertine_R*, LinBiolinum_R*, FreeSerif*, FreeSans*, DejaVuSerif*, Liberation*,
    NotoSerif-*, NotoSans-*, GFSBodoni*, Play-*.ttf, P052-*]
  held_out_fonts: [P052-*, LinBiolinum_R*]
