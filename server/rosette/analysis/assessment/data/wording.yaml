# Wording that marks a note as a replica or a specimen. Case, accents and spaces are ignored.

# Found anywhere in a line, allowing about one misread character in eight.
replica_phrases:
  - MOTION PICTURE
  - PROP USE ONLY
  - FOR CINEMATIC USE
  - FOR MOVIE USE ONLY
  - MOVIE MONEY
  - PROP MONEY
  - PROP COPY
  - COPY MONEY
  - PLAY MONEY
  - FUNNY MONEY
  - TRAINING NOTE
  - FOR TRAINING USE
  - FOR EDUCATIONAL USE
  - FOR PLAY ONLY
  - NOVELTY NOTE
  - FANTASY NOTE
  - FANTASY ISSUE
  - SOUVENIR NOTE
  - EURO SOUVENIR
  - TOY MONEY
  - NUMISMATIC SERVICES
  - FOR COLLECTORS ONLY
  - HELL BANK NOTE
  - CHILDREN BANK
  - MANORANJAN BANK
  - FULL OF FUN
  - DIDACTICO
  - BILLETE EDUCATIVO
  - BILLETE DE JUGUETE
  - SIN VALOR COMERCIAL
  - SIN VALOR MONETARIO
  - SEM VALOR COMERCIAL
  - DINHEIRO DE BRINQUEDO
  - BILLET FACTICE
  - BILLET TOURISTIQUE
  - SPIELGELD
  - RECHENGELD
  - SPEELGELD
  - UANG MAINAN
  - DÜĞÜN PARASI
  - OYUN PARASI
  - БАНК ПРИКОЛОВ
  - БАНКА ПРИКОЛОВ
  - СУВЕНИРНАЯ ПРОДУКЦИЯ
  - СУВЕНІРНА ПРОДУКЦІЯ
  - 练功券
  - 練功券
  - 练功专用
  - 点钞专用
  - 影视道具
  - 冥通银行
  - 冥通銀行
  - 天地银行
  - 玩具銀行
  - こども銀行
  - 子供銀行
  - 어린이은행

# Found anywhere in a line, letter for letter, because real notes carry the affirmative form.
replica_denials:
  - NOT LEGAL TENDER
  - NOT A LEGAL TENDER
  - NO LEGAL TENDER
  - THIS NOTE IS NOT LEGAL
  - NOT REAL MONEY
  - NO CASH VALUE
  - SIN CURSO LEGAL
  - KEIN ZAHLUNGSMITTEL
  - KEIN GESETZLICHES ZAHLUNGSMITTEL
  - НЕ ЯВЛЯЕТСЯ ПЛАТЕЖНЫМ
  - НЕ Є ПЛАТІЖНИМ

# Count only as a line of their own, because real notes use some of them in legal clauses.
replica_words: [COPY, COPIA, COPIE, KOPIE, KOPIA, КОПИЯ, КОПІЯ, REPLICA, REPLIKA, RÉPLIQUE, REPRINT, REPRODUCTION,
  REPRODUCCIÓN, FACSIMILE, FACSIMIL, FAKSIMILE, SOUVENIR, СУВЕНИР, СУВЕНІР, NOVELTY, TEST NOTE, SIN VALOR, SEM VALOR,
  SANS VALEUR, NO VALUE, 复制品, 複製品, 仿真币]

# The same, for the overprint on an issuer's own sample notes.
specimen_words: [SPECIMEN, ESPÉCIMEN, ESPÉCIME, MUESTRA, MUESTRA SIN VALOR, MODELO, MUSTER, CAMPIONE, WZÓR, MINTA, ÖRNEKTİR,
  ОБРАЗЕЦ, ОБРАЗЕЦЪ, ЗРАЗОК, 票样, 樣本, 見本, 견양]

# Stems of the words in anti-counterfeiting clauses.
clause_stems: [COUNTERFEIT, FORGERY, PUNISH, PROHIBIT, UNLAWFUL, OFFENCE, PENAL, CONTREFA, FALSIFI, PROHIBID, INTERDIT,
  NACHMACHT, VERFÄLSCHT, ПОДДЕЛК, ПРЕСЛЕДУЕТСЯ]
