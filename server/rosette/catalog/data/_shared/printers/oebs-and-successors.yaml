name: OeBS and later contractors
description: >-
  The Austrian central bank's printer designed and first printed these notes. Later orders went to other European
  firms.
