name: Reichsdruckerei and private contractors
description: During the inflation the state printing office in Berlin could not keep up, and more than a hundred
  commercial printers made notes to its designs.
