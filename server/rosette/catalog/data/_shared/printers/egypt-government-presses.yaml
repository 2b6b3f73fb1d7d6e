name: Survey Authority and Postal Printing House
description: Egypt's small currency notes came from two government presses, first that of the Survey Authority and later that of the post office.
