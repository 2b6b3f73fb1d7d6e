name: Forbes Lithograph Manufacturing Company
description: A Boston-area commercial lithographer that printed Allied military currency during the Second World War and several series of Military Payment Certificates.
