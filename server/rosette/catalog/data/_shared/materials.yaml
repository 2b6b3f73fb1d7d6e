paper:
  name: Paper
  description: Banknote paper. It is firmer than writing paper and, unlike it, usually stays dull under ultraviolet light.
cotton:
  name: Cotton paper
  description: Paper made from cotton fiber instead of wood pulp. It is crisp, crackles when flexed and stays dull under ultraviolet light.
cotton-linen:
  name: 75% cotton, 25% linen
  description: The rag blend of United States currency. Linen adds stiffness, so the paper survives thousands of folds and feels slightly rough.
cotton-abaca:
  name: Cotton and abaca paper
  description: Cotton mixed with abaca, a long, tough fiber from a relative of the banana plant. The blend resists tearing in humid climates.
mitsumata:
  name: Mitsumata and abaca paper
  description: Japanese paper made from the bark of the mitsumata shrub and abaca pulp. It has a warm tone and takes unusually fine watermarks.
polymer:
  name: Polymer
  description: A thin polypropylene film, coated white except at its clear windows. It feels smooth, shrugs off water and lasts far longer than paper.
hybrid:
  name: Paper and polymer composite
  description: Layers of cotton paper and polymer film bonded together. It handles like paper but can carry clear windows and resists tearing.
plain-paper:
  name: Commercial paper
  description: Ordinary printing paper, used where speed or cost mattered more than security. It softens and browns faster than banknote paper.
