name: Security Printing Works, Wazi
description: Myanmar's state banknote plant on the Irrawaddy, built with German equipment and opened in 1972.
