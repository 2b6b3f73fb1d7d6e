name: Pakistan Security Printing Corporation
description: The Karachi works founded in 1949 with De La Rue's help, and now owned by the State Bank of Pakistan.
