name: Security Banknote Company
description: An American security printer based in Philadelphia, later part of the United States Banknote Corporation.
