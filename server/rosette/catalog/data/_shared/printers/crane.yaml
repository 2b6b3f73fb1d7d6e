name: Crane Currency
description: An American banknote paper maker that also prints notes, first at Tumba in Sweden and now in Malta.
