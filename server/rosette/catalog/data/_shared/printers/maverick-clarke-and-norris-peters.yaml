name: Maverick-Clarke and Norris Peters
description: Two American lithographers, of San Antonio and Washington, that printed notes for Pancho Villa's government
  in Chihuahua.
