name: Chung Hwa Book Company
description: A Shanghai publisher whose works there and in Hong Kong printed many of Nationalist China's notes.
imprints: [CHUNG HWA BOOK CO. LTD., 中華書局有限公司]
