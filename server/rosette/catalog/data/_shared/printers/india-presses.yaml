name: SPMCIL and BRBNMPL
description: 'India''s notes come from four presses: the government''s at Nashik and Dewas, and the Reserve Bank''s at Mysuru
  and Salboni.'
