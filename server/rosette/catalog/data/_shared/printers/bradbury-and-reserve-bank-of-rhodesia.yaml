name: Bradbury Wilkinson and the Reserve Bank of Rhodesia
description: Bradbury Wilkinson printed the first notes in England. Those dated from 1966 were made in Salisbury, under sanctions.
