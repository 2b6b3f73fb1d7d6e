name: Institute for Manufacturing Banknotes and Coins, Belgrade
description: The national bank's printing works at Topčider in Belgrade, known as ZIN, which has made Yugoslav and
  Serbian notes since 1930.
imprints: [ZAVOD ZA IZRADU NOVČANICA, ЗАВОД ЗА ИЗРАДУ НОВЧАНИЦА]
