# The catalog. "npm run content -- import FILE" keeps the certified models in step with DGT's list.
# Leave out whatever no source states. Comments are for editors and are never published.
# The fields are explained in docs/editing-content.md.

- id: a1158
  brand: ACER
  model: AES025
  version: ACER SERIES 5 ADVANCE
  certificateNo: A1158
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: a1173
  brand: ACER
  model: AES023
  version: ACER SERIES 3 ADVANCE
  certificateNo: A1173
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: b1067
  brand: Adasmart
  model: ADASMART X
  certificateNo: B1067
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1077
  brand: Adasmart
  model: ADASMART XE
  certificateNo: B1077
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 2
  battery: 48 V, 23.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1087
  brand: Adasmart
  model: ADASMART Tank
  certificateNo: B1087
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 38
  wheelInch: 10
  brakes: 2
  battery: 48 V, 23.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1152
  brand: Adasmart
  model: ADASMART V
  version: ADASMART V
  certificateNo: B1152
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1153
  brand: Adasmart
  model: ADASMART V
  version: ADASMART VE
  certificateNo: B1153
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 32
  wheelInch: 10
  brakes: 2
  battery: 48 V, 22.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1155
  brand: AUSOM
  model: K20
  certificateNo: B1155
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 25.5
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1156
  brand: AUSOM
  model: K30
  certificateNo: B1156
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 27.5
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1009
  brand: BIRD
  model: ES-400D
  certificateNo: A1009
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1103
  brand: BIRD
  model: SMART PLUS
  version: VA00005
  certificateNo: A1103
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1139
  brand: BIRD
  model: BS+V2
  version: ES410V
  certificateNo: A1139
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1104
  brand: BMOV
  model: "5.0"
  certificateNo: A1104
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1106
  brand: BMOV
  model: "4.0"
  certificateNo: A1106
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1112
  brand: BMOV
  model: "6.0"
  version: "1.0"
  certificateNo: A1112
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1138
  brand: BMOV
  model: XM25
  version: V01
  certificateNo: B1138
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1012
  brand: BOLT
  model: ES600
  certificateNo: A1012
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1044
  brand: BOLT
  model: BOLT 4+
  version: COBRA 1 (C1)
  certificateNo: A1044
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1161
  brand: BOLT
  model: D1
  version: "1.1"
  certificateNo: A1161
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1000
  brand: Cecotec
  model: "7303"
  certificateNo: A1000
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1001
  brand: Cecotec
  model: "7302"
  certificateNo: A1001
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Alias from https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
- id: a1002
  brand: Cecotec
  model: "7304"
  certificateNo: A1002
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo Serie S+ Max Infinity, confirmed: true }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16
  wheelInch: 10
  brakes: 2
  battery: 36 V, 7800 mAh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
  figuresTrust: manufacturer

- id: a1003
  brand: Cecotec
  model: "7305"
  certificateNo: A1003
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1014
  brand: Cecotec
  model: "7104"
  certificateNo: A1014
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo Serie D20, confirmed: false }

# Alias from https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
- id: a1015
  brand: Cecotec
  model: "7311"
  version: "7324"
  certificateNo: A1015
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo D30 Dream, confirmed: true }
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 8.5
  brakes: 2
  battery: 36 V, 7.5 Ah, 270 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
  figuresTrust: manufacturer

- id: a1016
  brand: Cecotec
  model: "7106"
  certificateNo: A1016
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo Serie M30 Connected, confirmed: false }

# Alias "Bongo Serie M20" from https://www.almacenesalvarez.com/patinete-cecotec-bongo-serie-m20-07105
- id: a1017
  brand: Cecotec
  model: "7105"
  certificateNo: A1017
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Bongo Serie M20, confirmed: true }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.9
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: a1018
  brand: Cecotec
  model: "7109"
  certificateNo: A1018
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo X65 Connected, confirmed: false }

- id: a1019
  brand: Cecotec
  model: "7107"
  certificateNo: A1019
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo X45 Connected, confirmed: false }

- id: a1023
  brand: Cecotec
  model: Z
  version: City y Mountain
  certificateNo: A1023
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# Alias "Bongo M40 XL" from https://icecat.nl/p/cecotec/07318/electric+kick+scooters-8435484073189-bongo+m40+xl-123023123.html
- id: a1048
  brand: Cecotec
  model: "7318"
  certificateNo: A1048
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Bongo M40 XL, confirmed: true }
    - { name: Bongo Serie M40 XL Connected, confirmed: false }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 14.5
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: a1049
  brand: Cecotec
  model: "7108"
  certificateNo: A1049
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo Serie X45 Sport Connected, confirmed: false }

- id: a1050
  brand: Cecotec
  model: Z POWER
  certificateNo: A1050
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
      trust: comparator

- id: a1054
  brand: Cecotec
  model: "7325"
  certificateNo: A1054
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo Serie D30 XL, confirmed: false }

- id: a1055
  brand: Cecotec
  model: Y45
  certificateNo: A1055
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1056
  brand: Cecotec
  model: Y65
  certificateNo: A1056
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1062
  brand: Cecotec
  model: "7112"
  certificateNo: A1062
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1063
  brand: Cecotec
  model: "7113"
  certificateNo: A1063
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1064
  brand: Cecotec
  model: "7114"
  certificateNo: A1064
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1052
  brand: Cecotec
  model: DOBLE Z 75
  certificateNo: A1052
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: a1053
  brand: Cecotec
  model: DOBLE Z 85
  certificateNo: A1053
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  wheelInch: 10.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: a1099
  brand: Cecotec
  model: 7356 / Bongo D20 XL Connected
  certificateNo: A1099
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

- id: a1100
  brand: Cecotec
  model: Bongo D30 XL Connected
  certificateNo: A1100
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 19.9
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: a1101
  brand: Cecotec
  model: Bongo D40 XL Connected
  certificateNo: A1101
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# Alias from https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
- id: a1102
  brand: Cecotec
  model: D40 XL Suspension Connected
  certificateNo: A1102
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Bongo D40 XL Suspension Connected, confirmed: true }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 22
  wheelInch: 10
  brakes: 2
  battery: 36 V, 10 Ah, 360 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW, massKg, wheelInch, brakes, battery ]
      sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
      trust: manufacturer

- id: a1127
  brand: Cecotec
  model: Bongo V70 Connected
  certificateNo: A1127
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: a1128
  brand: Cecotec
  model: Bongo V55 2X2 Connected
  certificateNo: A1128
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 31.4
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: a1129
  brand: Cecotec
  model: Bongo Y45 Connected
  certificateNo: A1129
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: a1130
  brand: Cecotec
  model: Bongo Y65 Connected
  certificateNo: A1130
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: a1131
  brand: Cecotec
  model: Y85 2X2 XXL Connected
  certificateNo: A1131
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 35
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: a1137
  brand: Cecotec
  model: Bongo G40XXL Ultrawide Connected
  certificateNo: A1137
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: a1138
  brand: Cecotec
  model: GS50 XXL Ultrawide Suspension Connected
  certificateNo: A1138
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 27
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# 12.5 kg is the mass in running order; the same page also advertises 12.2 kg.
# Alias from https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
- id: a1169
  brand: Cecotec
  model: D20E Connected
  certificateNo: A1169
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Bongo D20E Connected, confirmed: true }
  maxSpeedKmh: 20
  powerW: 250
  massKg: 12.5
  wheelInch: 8.5
  brakes: 2
  battery: 36 V, 5200 mAh, 187.2 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
  figuresTrust: manufacturer

- id: a1181
  brand: Cecotec
  model: GS65 2x2 XXL Connected
  certificateNo: A1181
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 750
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: a1232
  brand: CITY WHEEL
  model: T8
  version: "2026"
  certificateNo: A1232
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1068
  brand: Coyote
  model: ES400A
  certificateNo: B1068
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1116
  brand: D-FLY
  model: DF
  version: "1"
  certificateNo: B1116
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# powerW, massKg, battery withheld: the certificate covers several battery versions.
- id: b1037
  brand: DUALTRON
  model: POPULAR
  version: 52v14ah, 52v20ah, 52v25ah
  certificateNo: B1037
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the certificate covers several battery versions.
- id: b1038
  brand: DUALTRON
  model: POPULAR DUAL
  version: 52v14ah, 52v20ah, 52v25ah
  certificateNo: B1038
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the certificate covers several battery versions.
- id: b1039
  brand: DUALTRON
  model: TOGO PLUS
  version: 36v12ah, 48v12ah, 48v15ah
  certificateNo: B1039
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1057
  brand: DUALTRON
  model: FOREVER
  version: 60V
  certificateNo: B1057
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Another comparison site's figures are withheld: it gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1058
  brand: DUALTRON
  model: VICTOR
  version: 60V
  certificateNo: B1058
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1059
  brand: DUALTRON
  model: VICTOR
  version: LIMITED
  certificateNo: B1059
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1060
  brand: DUALTRON
  model: VICTOR
  version: LUXURY PLUS
  certificateNo: B1060
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# wheelInch withheld: the source gives 9 and 10 for two battery versions of one model.
- id: b1061
  brand: DUALTRON
  model: TOGO LIMITED
  version: 60v12ah
  certificateNo: B1061
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 24.5
  battery: 60 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# wheelInch withheld: the source gives 9 and 10 for two battery versions of one model.
- id: b1062
  brand: DUALTRON
  model: TOGO LIMITED
  version: 60v15ah
  certificateNo: B1062
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 25
  battery: 60 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2400 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1066
  brand: DUALTRON
  model: VICTOR
  version: LUXURY
  certificateNo: B1066
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1094
  brand: DUALTRON
  model: AMINIA SPECIAL
  version: 52V
  certificateNo: B1094
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 25.5
  wheelInch: 9
  brakes: 3
  battery: 52 V, 21 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
      trust: comparator

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1095
  brand: DUALTRON
  model: AMINIA SPECIAL LONG BODY
  version: 52V
  certificateNo: B1095
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 5000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1101
  brand: DUALTRON
  model: THUNDER III
  version: 72V
  certificateNo: B1101
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1107
  brand: DUALTRON
  model: FOREVER LIMITED
  version: 24ah
  certificateNo: B1107
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 5000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1136
  brand: DUALTRON
  model: SONIC ALIEN
  version: 40 Ah
  certificateNo: B1136
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1210
  brand: E-TWOW
  model: GTS
  version: GTS
  certificateNo: A1210
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1106
  brand: E-TWOW
  model: TK5
  certificateNo: B1106
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1168
  brand: E-TWOW
  model: TK3
  certificateNo: B1168
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1085
  brand: Ecoxtrem
  model: Bison
  certificateNo: A1085
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  massKg: 26
  wheelInch: 10
  brakes: 2
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1143
  brand: Ecoxtrem
  model: M41 TANK
  certificateNo: A1143
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 32
  wheelInch: 10
  brakes: 2
  battery: 48 V, 16 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1144
  brand: Ecoxtrem
  model: BOOP
  version: "1.0"
  certificateNo: A1144
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 23
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1157
  brand: Ecoxtrem
  model: LINEAR
  certificateNo: A1157
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18.1
  wheelInch: 10
  battery: 36 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1182
  brand: Ecoxtrem
  model: M41 Tank Dual
  version: 52V 16Ah
  certificateNo: A1182
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 52 V, 16 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1183
  brand: Ecoxtrem
  model: M41 Tank Dual
  version: 52V 20Ah
  certificateNo: A1183
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 52 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1221
  brand: Ecoxtrem
  model: XANZER
  certificateNo: A1221
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 45
  wheelInch: 10
  brakes: 2
  battery: 52 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1224
  brand: Ecoxtrem
  model: M41 ARMORED
  certificateNo: A1224
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 36
  wheelInch: 11
  battery: 60 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1228
  brand: Ecoxtrem
  model: DEIMOS DUAL
  certificateNo: A1228
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 11
  brakes: 2
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1229
  brand: Ecoxtrem
  model: DEIMOS
  certificateNo: A1229
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1010
  brand: EmTransit B.V
  model: SO-03
  certificateNo: A1010
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1037
  brand: EmTransit B.V
  model: SO-03-2
  certificateNo: A1037
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1151
  brand: ENGWE
  model: Y1000
  certificateNo: B1151
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1109
  brand: ETRiC
  model: VORTEX
  certificateNo: A1109
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1055
  brand: EVERCROSS, RCB
  model: EV10K PRO
  certificateNo: B1055
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1056
  brand: EVERCROSS, RCB
  model: EV85F
  certificateNo: B1056
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  massKg: 15
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
  figuresTrust: comparator
  figureSources:
    - fields: [ massKg, wheelInch, brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
      trust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1114
  brand: EVERCROSS
  model: EV10K PRO
  certificateNo: B1114
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1115
  brand: EVERCROSS
  model: EV85F
  certificateNo: B1115
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  massKg: 15
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
  figuresTrust: comparator
  figureSources:
    - fields: [ massKg, wheelInch, brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
      trust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1012
  brand: EVERCROSS
  model: EV10S MAX
  certificateNo: C1012
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1112
  brand: HIKERBOY
  model: CURTIS
  certificateNo: B1112
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1015
  brand: HIKERBOY
  model: CURTIS DUAL
  certificateNo: C1015
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1016
  brand: HIKERBOY
  model: CURTIS DUAL PRO
  certificateNo: C1016
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1017
  brand: HIKERBOY
  model: CURTIS PLUS
  certificateNo: C1017
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  massKg: 19
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/4d7a9dbc0fb5c76a6a198e0e10103b43b94065f8/config/imports/hikerboy-full6-ajout.json
  figuresTrust: comparator

- id: b1142
  brand: HILEY
  model: TIGER EVO
  certificateNo: B1142
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 26
  wheelInch: 10
  brakes: 3
  battery: 52 V, 18.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1072
  brand: HITWAY
  model: Electric Scooter H9
  certificateNo: B1072
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1113
  brand: HITWAY
  model: Electric Scooter H9
  certificateNo: B1113
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1186
  brand: HOPP
  model: ES400A
  certificateNo: A1186
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1171
  brand: HOPPY
  model: S90L
  version: P8S2
  certificateNo: A1171
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1013
  brand: ICe
  model: M5
  version: "1.0"
  certificateNo: A1013
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 22
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1065
  brand: ICe
  model: Q3 EVOLUTION
  version: "1.0"
  certificateNo: A1065
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1066
  brand: ICe
  model: Q3 EVOLUTION ONE
  version: "1.0"
  certificateNo: A1066
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  battery: 52 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1067
  brand: ICe
  model: Q5 EVOLUTION
  version: "1.0"
  certificateNo: A1067
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 35
  wheelInch: 10
  brakes: 2
  battery: 52 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1203
  brand: ICe
  model: Q5 EVOLUTION
  version: MAX
  certificateNo: A1203
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 32
  wheelInch: 10
  brakes: 2
  battery: 60 V, 26 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1140
  brand: INFINITON
  model: BIGCITY PRO
  certificateNo: A1140
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1108
  brand: INMOTION
  model: CLIMBER
  certificateNo: A1108
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 900
  massKg: 20.8
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: b1086
  brand: iScooter
  model: i9MAX
  certificateNo: B1086
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 16.3
  wheelInch: 10
  brakes: 2
  battery: 36 V, 10 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
- id: c1018
  brand: iScooter
  model: i9M
  certificateNo: C1018
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  massKg: 13.1
  wheelInch: 10
  brakes: 2
  battery: 42 V, 7.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1019
  brand: iScooter
  model: iX7 Pro
  certificateNo: C1019
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 30
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1020
  brand: iScooter
  model: i8M
  certificateNo: C1020
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 13
  wheelInch: 8.5
  brakes: 2
  battery: 36 V, 5.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1096
  brand: iSinwheel
  model: GT2
  certificateNo: B1096
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1089
  brand: JOYOR
  model: LiteGo
  certificateNo: A1089
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18
  wheelInch: 10
  brakes: 2
  battery: 36 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
      trust: comparator

- id: a1113
  brand: JOYOR
  model: S-PRO
  certificateNo: A1113
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 27.7
  wheelInch: 10
  brakes: 2
  battery: 48 V, 26 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1114
  brand: JOYOR
  model: Y10
  certificateNo: A1114
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 26
  wheelInch: 10
  brakes: 2
  battery: 48 V, 26 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1153
  brand: JOYOR
  model: C10
  certificateNo: A1153
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  massKg: 19
  wheelInch: 10
  brakes: 2
  battery: 48 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
      trust: comparator

- id: a1219
  brand: JOYOR
  model: T-Pro
  certificateNo: A1219
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 29.6
  wheelInch: 10
  brakes: 2
  battery: 48 V, 26 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1227
  brand: JOYOR
  model: T6D
  certificateNo: A1227
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 25.6
  wheelInch: 10
  battery: 48 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Another comparison site's figures are withheld: it gives 2200 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1098
  brand: KAABO
  model: Mantis King
  version: GT
  certificateNo: A1098
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 33
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
- id: a1202
  brand: KAMIKAZE
  model: Kl
  version: "1"
  certificateNo: A1202
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: K1, confirmed: false }
  maxSpeedKmh: 25
  massKg: 26
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1206
  brand: KAMIKAZE
  model: Kl LITE
  version: "1"
  certificateNo: A1206
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: K1 Lite, confirmed: false }
  maxSpeedKmh: 25
  powerW: 800
  massKg: 26.8
  wheelInch: 10
  brakes: 2
  battery: 48 V, 13.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1207
  brand: KAMIKAZE
  model: Kl MAX
  version: "1"
  certificateNo: A1207
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: K1 Max, confirmed: false }

# powerW withheld: the source gives the same number for nominal and peak.
- id: a1208
  brand: KAMIKAZE
  model: Kl PLUS
  version: "1"
  certificateNo: A1208
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: K1 Plus, confirmed: false }
  maxSpeedKmh: 25
  massKg: 28
  wheelInch: 10
  brakes: 2
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1023
  brand: KUICKWHEEL
  model: S1-C Pro
  version: 13AH, 16AH
  certificateNo: B1023
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1024
  brand: KUICKWHEEL
  model: M16 Pro
  version: 10,4AH
  certificateNo: B1024
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1035
  brand: KUICKWHEEL
  model: S9
  version: 15,6AH
  certificateNo: B1035
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  massKg: 23
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/4d7a9dbc0fb5c76a6a198e0e10103b43b94065f8/config/imports/kuickwheel-full6-ajout.json
  figuresTrust: comparator

- id: a1156
  brand: KUKIRIN
  model: G2 Pro
  certificateNo: A1156
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 25
  wheelInch: 9
  brakes: 3
  battery: 48 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1011
  brand: KUKIRIN
  model: G2
  certificateNo: C1011
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  massKg: 26
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1008
  brand: LIME
  model: Gen 4.0
  certificateNo: A1008
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1160
  brand: LIME
  model: S4.1
  certificateNo: A1160
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1086
  brand: MASSCITY
  model: BLADE M10 PRO
  certificateNo: A1086
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 3000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1087
  brand: MASSCITY
  model: BLADE GT II+
  certificateNo: A1087
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Teverun Blade GT II+, confirmed: false }

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1088
  brand: MASSCITY
  model: BLADE M10
  certificateNo: A1088
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1132
  brand: MINIMOTORS
  model: DT TOGO 12
  version: 12AH
  certificateNo: A1132
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 420
  massKg: 23.5
  wheelInch: 9
  brakes: 2
  battery: 36 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: two comparison sites disagree.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: a1133
  brand: MINIMOTORS
  model: DT TOGO PLUS 12
  version: 12AH
  certificateNo: A1133
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  massKg: 24.3
  wheelInch: 9
  brakes: 2
  battery: 48 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: two comparison sites disagree.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: a1134
  brand: MINIMOTORS
  model: DT TOGO PLUS 15
  version: 15AH
  certificateNo: A1134
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  massKg: 24.4
  wheelInch: 9
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1145
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 13AH
  certificateNo: A1145
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1146
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 17.5AH
  certificateNo: A1146
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 17.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1147
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 21AH
  certificateNo: A1147
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 21 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1148
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 12AH
  certificateNo: A1148
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1149
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 15.6AH
  certificateNo: A1149
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1150
  brand: MINIMOTORS
  model: MINI SPECIAL
  version: 21AH
  certificateNo: A1150
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  battery: 52 V, 21 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1191
  brand: MINIMOTORS
  model: Dualtron Forever
  version: 27AH
  certificateNo: A1191
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1192
  brand: MINIMOTORS
  model: Dualtron Forever
  version: 18.2AH
  certificateNo: A1192
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1193
  brand: MINIMOTORS
  model: Dualtron Victor
  version: 27AH
  certificateNo: A1193
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1194
  brand: MINIMOTORS
  model: Dualtron Victor
  version: 30AH
  certificateNo: A1194
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1195
  brand: MINIMOTORS
  model: Dualtron Victor Limited
  version: 31.5AH
  certificateNo: A1195
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1196
  brand: MINIMOTORS
  model: Dualtron Victor Limited
  version: 35AH
  certificateNo: A1196
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1197
  brand: MINIMOTORS
  model: Dualtron Victor Luxury Plus
  version: 31.5AH
  certificateNo: A1197
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: a1198
  brand: MINIMOTORS
  model: Dualtron Victor Luxury Plus
  version: 35AH
  certificateNo: A1198
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1172
  brand: MTR BIKES
  model: XIAO
  version: "1"
  certificateNo: A1172
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1018
  brand: NAVEE
  model: NKT2214-E25
  version: 01, 02
  certificateNo: B1018
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# battery withheld: the source repeats one set of figures across different models or versions.
# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1021
  brand: NAVEE
  model: V25-E
  version: 01, 02, 03, 04
  certificateNo: B1021
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 300
  massKg: 17.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW, massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
      trust: comparator

# battery withheld: the source repeats one set of figures across different models or versions.
# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1044
  brand: NAVEE
  model: V25-E
  version: 01, 02, 03, 04
  certificateNo: B1044
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 300
  massKg: 17.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW, massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
      trust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1019
  brand: NAVEE
  model: VDF
  version: 01 (V40i-E), 02 (V40i-E), 03 (V50i-E), 04 (V50i-E)
  certificateNo: B1019
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
      trust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1047
  brand: NAVEE
  model: VDF
  version: 01 (V40i-E), 02 (V40i-E), 03 (V50i-E), 04 (V50i-E)
  certificateNo: B1047
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
      trust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1020
  brand: NAVEE
  model: NDF
  version: N65i-E
  certificateNo: B1020
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 450
  massKg: 22.8
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1048
  brand: NAVEE
  model: NDF
  version: N65i-E
  certificateNo: B1048
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 450
  massKg: 22.8
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1045
  brand: NAVEE
  model: S40-E
  certificateNo: B1045
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 22.2
  wheelInch: 10
  brakes: 2
  battery: 36 V, 7.65 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1046
  brand: NAVEE
  model: S60-E
  certificateNo: B1046
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 24.6
  wheelInch: 10
  brakes: 3
  battery: 48 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1049
  brand: NAVEE
  model: V60i Pro-E
  certificateNo: B1049
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# battery withheld: the source repeats one set of figures across different models or versions.
- id: b1070
  brand: NAVEE
  model: V40i-E
  version: 01, 02
  certificateNo: B1070
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.7
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW, massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
      trust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: b1071
  brand: NAVEE
  model: V25i-E
  version: 01, 02
  certificateNo: B1071
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1122
  brand: NAVEE
  model: ST5 Max EU
  certificateNo: B1122
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 25.4
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1123
  brand: NAVEE
  model: ST5 Pro EU
  certificateNo: B1123
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 24.8
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1124
  brand: NAVEE
  model: G5 EU
  certificateNo: B1124
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 20.9
  wheelInch: 10
  brakes: 2
  battery: 36 V, 7.65 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1125
  brand: NAVEE
  model: G5 Pro EU
  certificateNo: B1125
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 21.2
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 7.65 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1126
  brand: NAVEE
  model: G5 Max EU
  certificateNo: B1126
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 22.6
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1127
  brand: NAVEE
  model: N65i II EU
  certificateNo: B1127
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 23.6
  wheelInch: 10.5
  brakes: 3
  battery: 46.8 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1139
  brand: NAVEE
  model: UT5 Max EU
  certificateNo: B1139
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 34
  wheelInch: 12
  brakes: 3
  battery: 46.8 V, 15.3 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1140
  brand: NAVEE
  model: GT5 Pro EU
  certificateNo: B1140
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 24.9
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1141
  brand: NAVEE
  model: GT5 Max EU
  certificateNo: B1141
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 24.8
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1147
  brand: NAVEE
  model: V45i EU
  certificateNo: B1147
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 17
  wheelInch: 10
  brakes: 2
  battery: 36 V, 7.65 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1161
  brand: NAVEE
  model: V1
  certificateNo: B1161
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1001
  brand: NAVEE
  model: GT3-E
  certificateNo: C1001
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 21.2
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 7.65 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1002
  brand: NAVEE
  model: GT3 Pro-E
  certificateNo: C1002
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 22
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1003
  brand: NAVEE
  model: GT3 Max-E
  certificateNo: C1003
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 23
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1004
  brand: NAVEE
  model: ST3-E
  certificateNo: C1004
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 24.8
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 10.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: sources give 25.3 and 25 kg, and the insurance changes at 25 kg.
- id: c1005
  brand: NAVEE
  model: ST3 Pro-E
  certificateNo: C1005
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 600
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: c1006
  brand: NAVEE
  model: V25-P
  certificateNo: C1006
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site repeats those of the V25.
- id: c1007
  brand: NAVEE
  model: V50i Pro II-E
  certificateNo: C1007
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1008
  brand: NAVEE
  model: XT5 Max EU
  certificateNo: C1008
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 35.6
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1009
  brand: NAVEE
  model: XT5 Pro EU
  certificateNo: C1009
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 34.8
  wheelInch: 10
  brakes: 3
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1010
  brand: NAVEE
  model: XT5 Ultra EU
  certificateNo: C1010
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 38.6
  wheelInch: 12
  brakes: 3
  battery: 46.8 V, 19.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: c1021
  brand: NAVEE
  model: NT5 Max EU
  certificateNo: C1021
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 700
  massKg: 33.5
  wheelInch: 10.5
  brakes: 3
  battery: 46.8 V, 12 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1025
  brand: NAVEE
  model: UT3 Pro EU
  certificateNo: C1025
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  massKg: 24
  wheelInch: 10
  brakes: 2
  battery: 46.8 V, 12.75 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures rest on an unconfirmed link between this code and the retail name.
# The comparison site labels this row Max G2E, but its own identifier, link and figures are those of the F2.
- id: b1002
  brand: Ninebot
  model: 051201E
  certificateNo: B1002
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot F2 E, confirmed: false }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.5
  wheelInch: 10
  brakes: 2
  battery: 367 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/f2-series/f2_e.json
  figuresTrust: comparator

# Alias from github.com/sirchamallow/wiki: mobilite.md
- id: b1003
  brand: Ninebot
  model: 051202E
  certificateNo: B1003
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot KickScooter F2 Plus E, confirmed: true }
  maxSpeedKmh: 25
  powerW: 400
  massKg: 17.7
  wheelInch: 10
  brakes: 2
  battery: 460 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/f2-series/f2_plus_e.json
  figuresTrust: comparator

# Figures rest on an unconfirmed link between this code and the retail name.
- id: b1004
  brand: Ninebot
  model: 051203E
  certificateNo: B1004
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot F2 Pro E, confirmed: false }
  maxSpeedKmh: 25
  powerW: 450
  massKg: 18.5
  wheelInch: 10
  brakes: 2
  battery: 460 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/f2-series/f2_pro_e.json
  figuresTrust: comparator

# Figures rest on an unconfirmed link between this code and the retail name.
- id: b1005
  brand: Ninebot
  model: 051401E
  certificateNo: B1005
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot E2 E, confirmed: false }
  maxSpeedKmh: 20
  powerW: 250
  massKg: 15
  wheelInch: 8.1
  brakes: 2
  battery: 220 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/e2-series/e2_e.json
  figuresTrust: comparator

- id: b1006
  brand: Ninebot
  model: 051402E
  certificateNo: B1006
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot KickScooter E2 Plus, confirmed: false }

# Figures rest on an unconfirmed link between this code and the retail name.
- id: b1016
  brand: Ninebot
  model: 051405E
  certificateNo: B1016
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot E2 Pro E, confirmed: false }
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18.8
  wheelInch: 10
  brakes: 2
  battery: 275 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/e2-series/e2_pro_e.json
  figuresTrust: comparator

# Alias "Ninebot MAX G2 E" from https://github.com/rikobn10-cyber/voltride/blob/926c83df12051215957eb3228e8e32cf17c85f4f/model_data_v2.json
- id: b1007
  brand: Ninebot
  model: 051501E
  certificateNo: B1007
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Ninebot MAX G2 E, confirmed: true }
  maxSpeedKmh: 25
  powerW: 450
  massKg: 24.25
  wheelInch: 10
  brakes: 2
  battery: 551 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/max-series/max_g2_e.json
  figuresTrust: comparator

- id: b1052
  brand: Ninebot
  model: 051402EE
  certificateNo: B1052
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot E2 Plus, confirmed: false }

- id: b1099
  brand: Ninebot
  model: 051401EE
  certificateNo: B1099
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Ninebot E2, confirmed: false }

# Alias "Ninebot F2 II" from https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
- id: b1103
  brand: Ninebot
  model: 051201EE
  certificateNo: B1103
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Ninebot F2 II, confirmed: false }
    - { name: Ninebot F2, confirmed: false }

# Alias "Ninebot F2 Pro II" from https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
- id: b1104
  brand: Ninebot
  model: 051203EE
  certificateNo: B1104
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Ninebot F2 Pro II, confirmed: false }
    - { name: Ninebot F2 Pro, confirmed: false }

- id: b1034
  brand: NIU
  model: KQi1 Pro
  certificateNo: B1034
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 250
  massKg: 15.4
  wheelInch: 9
  brakes: 2
  battery: 48 V, 5.1 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1041
  brand: NIU
  model: KQi2 Pro
  certificateNo: B1041
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  massKg: 18.4
  wheelInch: 10
  brakes: 2
  battery: 48 V, 7.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1042
  brand: NIU
  model: KQi Air
  certificateNo: B1042
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 11.9
  wheelInch: 9.5
  brakes: 2
  battery: 48 V, 9.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1043
  brand: NIU
  model: KQi Air X
  certificateNo: B1043
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 11.7
  wheelInch: 9.5
  brakes: 2
  battery: 48 V, 9.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1053
  brand: NIU
  model: KQi 300P
  certificateNo: B1053
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 450
  massKg: 20.85
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1054
  brand: NIU
  model: KQi 300X
  certificateNo: B1054
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 22.1
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# battery withheld: the source repeats one set of figures across different models or versions.
- id: b1082
  brand: NIU
  model: KQi 100
  version: KQi 100P
  certificateNo: B1082
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 300
  massKg: 17.3
  wheelInch: 9.5
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW, massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p1.ts
      trust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: b1083
  brand: NIU
  model: KQi 100
  version: KQi 100F
  certificateNo: B1083
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 9.5
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1110
  brand: NIU
  model: KQi 200
  version: KQi 200P
  certificateNo: B1110
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 19.7
  wheelInch: 10
  brakes: 2
  battery: 48 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1111
  brand: NIU
  model: KQi 200
  version: KQi 200F
  certificateNo: B1111
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 20
  wheelInch: 10
  brakes: 2
  battery: 48 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1128
  brand: NIU
  model: KQi 300X
  certificateNo: B1128
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 22.1
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1129
  brand: NIU
  model: KQi 300P
  certificateNo: B1129
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 450
  massKg: 20.85
  wheelInch: 10.5
  brakes: 3
  battery: 48 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1168
  brand: NUWA AVATAR EXCELLENCE
  model: AVATAR EXCELLENCE
  certificateNo: A1168
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1083
  brand: NUXCO
  model: EMANBA
  certificateNo: A1083
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1122
  brand: NUXCO
  model: EMANBA DUAL
  certificateNo: A1122
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1144
  brand: ODYSSR
  model: RODEO
  version: 52V
  certificateNo: B1144
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 30
  wheelInch: 10
  battery: 52 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1145
  brand: ODYSSR
  model: DRIFT
  version: 60V
  certificateNo: B1145
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1027
  brand: OKAI
  model: ES600P
  certificateNo: C1027
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1047
  brand: OLSSON
  model: FRESH
  version: RED, NEON, PULSE, AZUR, NATURE
  certificateNo: A1047
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  massKg: 12
  wheelInch: 8.5
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/9da3a69f5ff31c777a67f2b4ad9f4fa646b743f7/olsson.sources.md
  figuresTrust: comparator

- id: a1069
  brand: OLSSON
  model: ADVANCED
  version: BN2, AM3, V3, G5, AN5, A4, NG4, A6, N6, GN7, GA7, M8, R8
  certificateNo: A1069
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1071
  brand: OLSSON
  model: MAMBA LITE
  version: VN1, VN2, VN3, AL1, BN1, AL2, GL1, GVF1, AL3
  certificateNo: A1071
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1117
  brand: OLSSON
  model: FRESH SLIM
  certificateNo: A1117
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 250
  massKg: 12
  wheelInch: 8.5
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/9da3a69f5ff31c777a67f2b4ad9f4fa646b743f7/olsson.sources.md
  figuresTrust: comparator

- id: a1180
  brand: OLSSON
  model: MAMBA X-TREM DUAL
  version: NV01, GV02, AV03, AN04, GA05, NN06, BR07, VA08, NB09
  certificateNo: A1180
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1184
  brand: OLSSON
  model: QUANTUM
  version: AN01, GL02, NN03, GA04, NA05, NR06, BR07, GN08, VA09
  certificateNo: A1184
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1154
  brand: OXELO
  model: SD500E
  version: "1.0"
  certificateNo: A1154
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/2f165efdada763d2e59519b6acdc4659a2358b25/oxelo.sources.md
  figuresTrust: comparator

- id: a1155
  brand: OXELO
  model: MD500E
  version: "1.0"
  certificateNo: A1155
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/2f165efdada763d2e59519b6acdc4659a2358b25/oxelo.sources.md
  figuresTrust: comparator

- id: a1185
  brand: OXELO
  model: XLD900e
  version: "1.0"
  certificateNo: A1185
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1187
  brand: OXELO
  model: LD900e
  version: "1.0"
  certificateNo: A1187
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1014
  brand: PLATUM
  model: Ducati
  version: PRO-ll EVO Advanced Safety, PRO-ll EVO Advanced Safety m-bell
  certificateNo: B1014
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.7
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1027
  brand: PLATUM
  model: DUCATI
  version: PRO-ll PLUS Advanced Safety
  certificateNo: B1027
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1050
  brand: PLATUM
  model: DUCATI
  version: PRO-ll PLUS Advanced Safety
  certificateNo: B1050
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1028
  brand: PLATUM
  model: JEEP
  version: JAD Advanced Safety
  certificateNo: B1028
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18.4
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1051
  brand: PLATUM
  model: JEEP
  version: JAD Advanced Safety
  certificateNo: B1051
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18.4
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1074
  brand: PLATUM
  model: JEEP
  version: JAD Advanced Safety
  certificateNo: B1074
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 18.4
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: b1040
  brand: PLATUM
  model: DUCATI
  version: PRO-l Evo Advanced Safety
  certificateNo: B1040
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1073
  brand: PLATUM
  model: DUCATI
  version: PRO-lI Evo Advanced Safety, PRO-lI Evo Advanced Safety m-bell
  certificateNo: B1073
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.7
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1091
  brand: PLATUM
  model: DUCATI
  version: PRO-lI Evo Advanced Safety, PRO-lI Evo Advanced Safety m-bell
  certificateNo: B1091
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.7
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: b1075
  brand: PLATUM
  model: AUTOMOBILI LAMBORGHINI
  version: ALext Bronze, ALext Green
  certificateNo: B1075
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1076
  brand: PLATUM
  model: DUCATI
  version: PRO-l
  certificateNo: B1076
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1121
  brand: PLATUM
  model: DUCATI
  version: PRO-l
  certificateNo: B1121
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1102
  brand: PLATUM
  model: DUCATI
  version: PRO-l Max
  certificateNo: B1102
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1120
  brand: PLATUM
  model: DUCATI
  version: PRO-l Max
  certificateNo: B1120
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1105
  brand: PLATUM
  model: JEEP
  version: JAD
  certificateNo: B1105
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1188
  brand: PRIXTON
  model: SCO850M
  version: Patinete Eco Move Scooter 8,5"
  certificateNo: A1188
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Eco Move 8.5", confirmed: true }

- id: a1073
  brand: Pure Electric
  model: Air 3
  version: Negro
  certificateNo: A1073
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1074
  brand: Pure Electric
  model: Air 3 Pro
  version: Negro / Gris Claro
  certificateNo: A1074
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1075
  brand: Pure Electric
  model: Air 3 Pro +
  version: Gris Mercurio Metálico / Plata Platino Metálico
  certificateNo: A1075
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1076
  brand: Pure Electric
  model: Advance
  version: Negro / Gris claro
  certificateNo: A1076
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: a1077
  brand: Pure Electric
  model: Advance Flex
  version: Gris Mercurio Metálico / Plata Platino Metálico
  certificateNo: A1077
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: a1078
  brand: Pure Electric
  model: Advance +
  version: Gris Mercurio Metálico / Plata Platino Metálico
  certificateNo: A1078
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: b1119
  brand: RCB
  model: R17
  certificateNo: B1119
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1013
  brand: RCB
  model: R16
  certificateNo: C1013
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1022
  brand: RCB
  model: D5
  certificateNo: C1022
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1023
  brand: RCB
  model: D7
  certificateNo: C1023
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1024
  brand: RED BULL RACING
  model: RB-RTEEN85-75-ES
  version: Race Teen 8.5
  certificateNo: A1024
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1035
  brand: RED BULL RACING
  model: RB-RTENTAKEUP10-10-ES
  version: Race Take Up 10”
  certificateNo: A1035
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1036
  brand: RED BULL RACING
  model: RB-RTEEN10-75-ES
  version: Race Teen 10”
  certificateNo: A1036
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1041
  brand: RED BULL RACING
  model: RB-2RTEEN10-78-ES
  version: Race Teen.2
  certificateNo: A1041
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1042
  brand: RED BULL RACING
  model: RB-RTENTURBO10-75-ES
  version: Race Ten Turbo 75 y Race Ten Turbo 75 Special
  certificateNo: A1042
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1043
  brand: RED BULL RACING
  model: RB-RTENTURBO10-12-ES
  version: Race Ten Turbo 12 y Race Ten Turbo 12 Special
  certificateNo: A1043
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1216
  brand: RED BULL RACING
  model: RB-2RTENOR10-78-ES
  certificateNo: A1216
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1217
  brand: RED BULL RACING
  model: RB-2RTENOR10-10-ES
  certificateNo: A1217
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1218
  brand: RED BULL RACING
  model: RB-RSTREETOR85-6-ES
  certificateNo: A1218
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1110
  brand: REEBOK
  model: URBAN
  certificateNo: A1110
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1111
  brand: REEBOK
  model: DELTA URBAN
  certificateNo: A1111
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1015
  brand: Ridemovi
  model: ES410
  certificateNo: B1015
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1137
  brand: ROVORON
  model: R7
  version: 60V
  certificateNo: B1137
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 5000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1146
  brand: ROVORON
  model: S7
  version: 84V
  certificateNo: B1146
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 1800 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1148
  brand: ROVORON
  model: R7 PRO
  version: 60V
  certificateNo: B1148
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1158
  brand: ROVORON
  model: R5
  version: 60V
  certificateNo: B1158
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 35
  wheelInch: 10
  brakes: 2
  battery: 60 V, 20.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1159
  brand: ROVORON
  model: R5 PRO
  version: 60V
  certificateNo: B1159
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 39
  wheelInch: 10
  battery: 60 V, 37 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1123
  brand: SABWAY
  model: MI SABWAY PRO
  certificateNo: A1123
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1124
  brand: SABWAY
  model: DYNAMIC PRO
  certificateNo: A1124
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Alias "Segway ZT3 Pro E" from https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
- id: b1078
  brand: SEGWAY
  model: 051801E
  certificateNo: B1078
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Segway ZT3 Pro E, confirmed: false }

- id: b1085
  brand: SEGWAY
  model: 060202E
  certificateNo: B1085
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1093
  brand: SEGWAY
  model: 051601E
  certificateNo: B1093
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1097
  brand: SEGWAY
  model: 051701E
  certificateNo: B1097
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1098
  brand: SEGWAY
  model: 051702E
  certificateNo: B1098
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1108
  brand: SEGWAY
  model: 051901E
  certificateNo: B1108
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1109
  brand: SEGWAY
  model: 051902E
  certificateNo: B1109
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1143
  brand: SEGWAY
  model: S100
  certificateNo: B1143
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1162
  brand: SEGWAY
  model: 052001E
  certificateNo: B1162
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1164
  brand: SEGWAY
  model: 051903E
  certificateNo: B1164
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1165
  brand: SEGWAY
  model: 051904E
  certificateNo: B1165
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1166
  brand: SEGWAY
  model: 051802E
  certificateNo: B1166
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Alias "Segway ZT3 Pro E" from https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
- id: b1169
  brand: SEGWAY
  model: 051801E
  certificateNo: B1169
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Segway ZT3 Pro E, confirmed: false }

- id: a1081
  brand: SkateFlash
  model: Model US
  certificateNo: A1081
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1088
  brand: SkateFlash
  model: Spirex
  certificateNo: B1088
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1092
  brand: SkateFlash
  model: Urban
  certificateNo: A1092
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1093
  brand: SkateFlash
  model: Urban Pro
  certificateNo: A1093
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1094
  brand: SkateFlash
  model: Urban Dual Pro
  certificateNo: A1094
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1022
  brand: SMARTGYRO
  model: SG27297-X
  certificateNo: A1022
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: K2, confirmed: false }
  maxSpeedKmh: 25
  powerW: 500
  massKg: 21.2
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1032
  brand: SMARTGYRO
  model: SG27245-13
  certificateNo: A1032
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Raptor, confirmed: false }
  maxSpeedKmh: 25
  wheelInch: 10
  battery: 52 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1033
  brand: SMARTGYRO
  model: SG27245-18
  certificateNo: A1033
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Raptor, confirmed: false }
  maxSpeedKmh: 25
  wheelInch: 10
  battery: 52 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1034
  brand: SMARTGYRO
  model: SG27245-23
  certificateNo: A1034
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Raptor, confirmed: false }
  maxSpeedKmh: 25
  wheelInch: 10
  battery: 52 V, 23 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1045
  brand: SMARTGYRO
  model: Z-ONE
  certificateNo: A1045
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 12.6
  wheelInch: 10
  brakes: 2
  battery: 36 V, 8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
      trust: comparator

- id: a1046
  brand: SMARTGYRO
  model: Z-PRO
  certificateNo: A1046
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 450
  massKg: 14.85
  wheelInch: 10
  battery: 36 V, 10 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1057
  brand: SMARTGYRO
  model: CROSSOVER
  certificateNo: A1057
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Crossover Dual Max, confirmed: false }
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1058
  brand: SMARTGYRO
  model: CROSSOVER-LR
  certificateNo: A1058
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Crossover Dual Max LR, confirmed: false }
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  battery: 48 V, 17.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1059
  brand: SMARTGYRO
  model: SW-RW
  certificateNo: A1059
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Speedway, confirmed: false }
  maxSpeedKmh: 25
  powerW: 500
  massKg: 23.35
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1060
  brand: SMARTGYRO
  model: SW-RW PRO
  certificateNo: A1060
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Speedway Pro, confirmed: false }
  maxSpeedKmh: 25
  powerW: 800
  massKg: 23.55
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1061
  brand: SMARTGYRO
  model: K2-PRO
  certificateNo: A1061
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 900
  massKg: 22.15
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1090
  brand: SMARTGYRO
  model: K2-PRO XL
  certificateNo: A1090
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 900
  massKg: 21.6
  wheelInch: 12
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1105
  brand: SMARTGYRO
  model: RYDER
  certificateNo: A1105
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  battery: 48 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: the source gives the same number for nominal and peak.
# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1118
  brand: SMARTGYRO
  model: RYDER 17.5
  certificateNo: A1118
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  battery: 48 V, 17.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1151
  brand: SMARTGYRO
  model: SX300
  certificateNo: A1151
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# massKg withheld: two comparison sites disagree.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: a1162
  brand: SMARTGYRO
  model: ROCKWAY PRO EVO
  certificateNo: A1162
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW withheld: two comparison sites disagree.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: a1163
  brand: SMARTGYRO
  model: SW-RW EVO
  certificateNo: A1163
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Rockway Evo, confirmed: false }
  maxSpeedKmh: 25
  massKg: 22
  wheelInch: 10
  brakes: 3
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1164
  brand: SMARTGYRO
  model: RAPTOR EVO LR
  certificateNo: A1164
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
      trust: comparator

# massKg withheld: sources give 27.5 and 22 kg, and the insurance changes at 25 kg.
- id: a1165
  brand: SMARTGYRO
  model: RAPTOR EVO
  certificateNo: A1165
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  battery: 48 V, 16 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1166
  brand: SMARTGYRO
  model: RAPTOR EVO D20
  certificateNo: A1166
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Raptor Dual Evo, confirmed: false }
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 32
  wheelInch: 10
  brakes: 3
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1167
  brand: SMARTGYRO
  model: RAPTOR EVO D15
  certificateNo: A1167
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  aliases:
    - { name: Raptor Dual Evo, confirmed: false }
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1175
  brand: SMARTGYRO
  model: CROSSOVER DUAL MAX 2 LR
  certificateNo: A1175
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  battery: 48 V, 17.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1176
  brand: SMARTGYRO
  model: CROSSOVER DUAL MAX 2
  certificateNo: A1176
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 31.4
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: a1189
  brand: SMARTGYRO
  model: ROCKWAY GTS
  certificateNo: A1189
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
      trust: comparator

- id: a1190
  brand: SMARTGYRO
  model: ROCKWAY GT
  certificateNo: A1190
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  massKg: 29.5
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1205
  brand: SMARTGYRO
  model: CROSSOVER DUAL XT
  certificateNo: A1205
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 28
  wheelInch: 10
  brakes: 3
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1209
  brand: SMARTGYRO
  model: K1
  certificateNo: A1209
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 20
  wheelInch: 10
  brakes: 3
  battery: 36 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1213
  brand: SMARTGYRO
  model: K5 PRO
  certificateNo: A1213
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 24
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1214
  brand: SMARTGYRO
  model: K5 PRO LR
  certificateNo: A1214
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 25
  wheelInch: 10
  brakes: 3
  battery: 48 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1215
  brand: SMARTGYRO
  model: ROCKWAY GT DUAL
  certificateNo: A1215
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 31
  wheelInch: 10
  brakes: 3
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1012
  brand: SUPERPEDESTRIAN
  model: S2.1
  certificateNo: B1012
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1084
  brand: SUPERPEDESTRIAN
  model: S2.1
  version: S2.1 sb
  certificateNo: B1084
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1029
  brand: TEVERUN
  model: FIGHTER MINI
  version: Mini Eco 52v15,6ah / Mini 52v21ah / Mini Pro 60v25ah
  certificateNo: B1029
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1100
  brand: TEVERUN
  model: FIGHTER MINI
  version: Q
  certificateNo: B1100
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  massKg: 30
  wheelInch: 10
  battery: 52 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2000 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1118
  brand: TEVERUN
  model: BLADE MINI
  version: Ultra
  certificateNo: B1118
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Figures withheld: the comparison site gives 1600 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1130
  brand: TEVERUN
  model: SPACE
  certificateNo: B1130
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# wheelInch, brakes withheld: two comparison sites disagree.
# See also https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
- id: b1149
  brand: THETATAU
  model: Kaabo Urban
  version: "4810"
  certificateNo: B1149
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 20
  battery: 48 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Figures withheld: the comparison site gives 2200 W nominal, above the VMP limit, so they cannot be those of the certified version.
- id: b1150
  brand: THETATAU
  model: Kaabo Wolf Warrior X
  version: "6027"
  certificateNo: B1150
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1163
  brand: THETATAU
  model: Kaabo Mantis X
  version: "4818"
  certificateNo: B1163
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 29
  wheelInch: 10
  brakes: 2
  battery: 48 V, 18.2 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1007
  brand: TIER
  model: TIER 6
  certificateNo: A1007
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1025
  brand: TIER
  model: TIER 6 Pro
  certificateNo: A1025
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1116
  brand: URBAN GLIDE
  model: ECROSS PRO
  version: ECROSS PRO y ECROSS PRO BLUE
  certificateNo: A1116
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 23
  wheelInch: 10
  brakes: 2
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1135
  brand: URBAN GLIDE
  model: 100 MAX
  version: MAX-77834
  certificateNo: A1135
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 14.5
  wheelInch: 10
  battery: 36 V, 7.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1136
  brand: URBAN GLIDE
  model: 100 PRO II
  version: PRO II
  certificateNo: A1136
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17
  wheelInch: 10
  brakes: 2
  battery: 36 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1222
  brand: URBAN GLIDE
  model: 85 EVO
  certificateNo: A1222
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 250
  massKg: 15
  wheelInch: 8.5
  brakes: 2
  battery: 21.6 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ brakes ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
      trust: comparator

- id: a1223
  brand: URBAN GLIDE
  model: 100 EVO
  certificateNo: A1223
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.3
  wheelInch: 10
  battery: 21.6 V, 10.4 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1091
  brand: VANKUS
  model: TEVERUN BLADE MINI PRO
  certificateNo: A1091
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  brakes: 2
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1097
  brand: VANKUS
  model: TEVERUN BLADE MINI
  certificateNo: A1097
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 9
  brakes: 2
  battery: 48 V, 15.6 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1095
  brand: VANKUS
  model: TEVERUN FIGHTER MINI
  certificateNo: A1095
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 52 V, 20.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1096
  brand: VANKUS
  model: TEVERUN FIGHTER MINI +
  certificateNo: A1096
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 52 V, 30 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1141
  brand: VANKUS
  model: TEVERUN FIGHTER MINI 27Ah
  certificateNo: A1141
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 2
  battery: 52 V, 27 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg withheld: the source gives one mass for siblings with different batteries.
- id: a1152
  brand: VANKUS
  model: TEVERUN BLADE MINI PRO 27Ah
  certificateNo: A1152
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 9
  brakes: 2
  battery: 48 V, 27 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# Alias "Dualtron Achilleus Limited" from https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
- id: a1174
  brand: VANKUS
  model: DUALTRON ACHILLEUS
  certificateNo: A1174
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  aliases:
    - { name: Dualtron Achilleus Limited, confirmed: false }
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 40.2
  wheelInch: 11
  battery: 60 V, 35 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1177
  brand: VMAX
  model: VX4 ST
  version: ST
  certificateNo: A1177
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 29.9
  wheelInch: 10
  brakes: 3
  battery: 48 V, 18 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1178
  brand: VMAX
  model: VX2 PRO ST
  version: ST-B
  certificateNo: A1178
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 20.4
  wheelInch: 10
  brakes: 2
  battery: 48 V, 13 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1179
  brand: VMAX
  model: VX5 PRO ST
  version: ST
  certificateNo: A1179
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 17.2
  wheelInch: 10
  brakes: 2
  battery: 36 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1011
  brand: VOI
  model: SNSC 2.3.3 VOI
  version: V5
  certificateNo: A1011
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1107
  brand: VOI
  model: V7
  certificateNo: A1107
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1211
  brand: VOLTROCK
  model: F-Wasp 350
  certificateNo: A1211
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1212
  brand: VOLTROCK
  model: R-Viper 800
  certificateNo: A1212
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1115
  brand: WISPEED
  model: C8-20
  version: "00"
  certificateNo: A1115
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1142
  brand: WISPEED
  model: SUVPILOT 150
  version: "00"
  certificateNo: A1142
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1008
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Go EU
  certificateNo: B1008
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 20
  powerW: 250
  massKg: 13.7
  wheelInch: 8.1
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1009
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Lite EU
  certificateNo: B1009
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1032
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Lite EU
  certificateNo: B1032
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# massKg withheld: the maker says 15 kg and Xataka 17.3 kg.
# Found in only one of the two copies of the list compared for 2026-09-22.
# See also https://www.xataka.com/movilidad/xiaomi-electric-scooter-4-analisis-review-caracteristicas-tecnicas-precio-fotos
- id: b1010
  brand: XIAOMI
  model: Xiaomi electric scooter 4 EU
  certificateNo: B1010
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  wheelInch: 10
  brakes: 2
  hasLights: true
  hasReflectors: true
  battery: 7650 mAh, 275.4 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

# massKg withheld: the maker says 15 kg and Xataka 17.3 kg.
# Found in only one of the two copies of the list compared for 2026-09-22.
# See also https://www.xataka.com/movilidad/xiaomi-electric-scooter-4-analisis-review-caracteristicas-tecnicas-precio-fotos
- id: b1031
  brand: XIAOMI
  model: Xiaomi electric scooter 4 EU
  certificateNo: B1031
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  wheelInch: 10
  brakes: 2
  hasLights: true
  hasReflectors: true
  battery: 7650 mAh, 275.4 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1011
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Ultra EU
  certificateNo: B1011
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 24.5
  wheelInch: 10
  brakes: 2
  battery: 12000 mAh, 561.5 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1033
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Ultra EU
  certificateNo: B1033
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 24.5
  wheelInch: 10
  brakes: 2
  battery: 12000 mAh, 561.5 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1013
  brand: XIAOMI
  model: Xiaomi electric scooter 4 Go EU
  version: NEB A, NEB B, NEB C, NEB D
  certificateNo: B1013
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 20
  powerW: 250
  massKg: 13.7
  wheelInch: 8.1
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: b1022
  brand: XIAOMI
  model: Xiaomi electric scooter 4Pro Plus ES
  certificateNo: B1022
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 350
  massKg: 19.5
  wheelInch: 10
  brakes: 2
  hasLights: true
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator
  figureSources:
    - fields: [ maxSpeedKmh, wheelInch, hasLights ]
      sourceRef: https://www.20minutos.es/motor/actualidad/xiaomi-presenta-nuevo-patinete-certificado-dgt-5240539/
      trust: press

- id: b1025
  brand: XIAOMI
  model: Xiaomi electric scooter 4Pro Max EU
  certificateNo: B1025
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 400
  massKg: 21.3
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

# See also https://www.xataka.com/analisis/xiaomi-electric-scooter-4-pro-2nd-gen-analisis-caracteristicas-precio-especificaciones
- id: b1030
  brand: XIAOMI
  model: Xiaomi Electric Scooter 4 Pro (2nd Gen) ES
  certificateNo: B1030
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 19
  wheelInch: 10
  brakes: 2
  hasLights: true
  hasReflectors: true
  battery: 10 Ah, 468 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1036
  brand: XIAOMI
  model: Xiaomi Electric Scooter 4 Lite (2nd Gen) ES
  certificateNo: B1036
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  massKg: 16.2
  wheelInch: 10
  brakes: 2
  battery: 221 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1069
  brand: XIAOMI
  model: DDHBC09LQ
  version: 01, 02
  certificateNo: B1069
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1089
  brand: XIAOMI
  model: DDHBC09LQ
  version: 01, 02
  certificateNo: B1089
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1079
  brand: XIAOMI
  model: Xiaomi Electric Scooter 5 ES
  certificateNo: B1079
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 20.1
  wheelInch: 10
  brakes: 2
  battery: 10.2 Ah, 477 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1080
  brand: XIAOMI
  model: Xiaomi Electric Scooter 5 Max ES
  certificateNo: B1080
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 22.3
  wheelInch: 10
  brakes: 2
  battery: 10.2 Ah, 477 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1081
  brand: XIAOMI
  model: Xiaomi Electric Scooter 5 Pro DE
  certificateNo: B1081
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1092
  brand: XIAOMI
  model: Xiaomi Electric Scooter Elite ES
  certificateNo: B1092
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 20
  wheelInch: 10
  brakes: 2
  battery: 10000 mAh, 360 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1117
  brand: XIAOMI
  model: Xiaomi Electric Scooter 5 Plus ES
  certificateNo: B1117
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 26.6
  wheelInch: 12
  brakes: 2
  battery: 10.2 Ah, 477.36 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1131
  brand: XIAOMI
  model: Xiaomi Electric Scooter 6 Pro
  certificateNo: B1131
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 27.3
  wheelInch: 12
  brakes: 2
  battery: 10 Ah, 468 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1132
  brand: XIAOMI
  model: DDHBC01XB
  certificateNo: B1132
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1133
  brand: XIAOMI
  model: Xiaomi Electric Scooter 6 GL
  certificateNo: B1133
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 26.3
  wheelInch: 12
  brakes: 2
  battery: 10 Ah, 360 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1134
  brand: XIAOMI
  model: Xiaomi Electric Scooter 6 Lite GL
  certificateNo: B1134
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  massKg: 18.1
  wheelInch: 10
  brakes: 2
  battery: 10 Ah, 216 Wh
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
  figuresTrust: manufacturer

- id: b1157
  brand: XIAOMI
  model: DDHBC35LQ
  certificateNo: B1157
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1160
  brand: XIAOMI
  model: DDHBC15XB
  certificateNo: B1160
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: b1170
  brand: XIAOMI
  model: DDHBC22XB
  certificateNo: B1170
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: c1014
  brand: XIAOMI
  model: Xiaomi Electric Scooter 6 Max GL
  certificateNo: C1014
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 450
  massKg: 29.7
  wheelInch: 12
  brakes: 2
  battery: 10 Ah, 468 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p1.ts
  figuresTrust: comparator
  figureSources:
    - fields: [ maxSpeedKmh, powerW, massKg, wheelInch, battery ]
      sourceRef: https://github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper/specs_xiaomi.json
      trust: manufacturer

# Found in only one of the two copies of the list compared for 2026-09-22.
- id: c1026
  brand: XIAOMI
  model: Xiaomi Electric Scooter 6 Plus
  certificateNo: C1026
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1125
  brand: XTREME MOTORSPORT
  model: T4
  version: XTR-T4-1
  certificateNo: A1125
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1204
  brand: XTREME MOTORSPORT
  model: F1
  version: XTR-F1-1
  certificateNo: A1204
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: b1026
  brand: YADEA
  model: YDX1
  certificateNo: B1026
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1079
  brand: YOUIN
  model: XL MAX LITE
  version: V 2.0
  certificateNo: A1079
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  massKg: 24.3
  wheelInch: 10
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1080
  brand: YOUIN
  model: XL MAX
  version: V 2.0
  certificateNo: A1080
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 800
  massKg: 28.5
  wheelInch: 10
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1082
  brand: YOUIN
  model: XL3
  certificateNo: A1082
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 500
  massKg: 22.5
  wheelInch: 10
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1020
  brand: ZWHEEL
  model: ZRINO-00
  certificateNo: A1020
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1021
  brand: ZWHEEL
  model: ZRINO DUO-00
  certificateNo: A1021
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
      trust: manufacturer

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1026
  brand: ZWHEEL
  model: ZFOX-00
  certificateNo: A1026
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 8.5
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1027
  brand: ZWHEEL
  model: ZFOX-01
  certificateNo: A1027
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 8.5
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1028
  brand: ZWHEEL
  model: ZLION X-00
  certificateNo: A1028
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  massKg: 13.2
  wheelInch: 8.5
  brakes: 2
  battery: 36 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1029
  brand: ZWHEEL
  model: ZRINO DUO-01
  certificateNo: A1029
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 1000
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
      trust: manufacturer

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1030
  brand: ZWHEEL
  model: ZRINO-02
  certificateNo: A1030
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1031
  brand: ZWHEEL
  model: ZRINO-01
  certificateNo: A1031
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1038
  brand: ZWHEEL
  model: ZCOUGAR-00
  certificateNo: A1038
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
      trust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1039
  brand: ZWHEEL
  model: ZCOUGAR-01
  certificateNo: A1039
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 800
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
      trust: comparator

- id: a1040
  brand: ZWHEEL
  model: ZCOUGAR DUO-00
  certificateNo: A1040
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 22.82
  wheelInch: 10
  brakes: 2
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1051
  brand: ZWHEEL
  model: ZLIONX MAX-00
  certificateNo: A1051
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 800
  massKg: 16.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
      trust: comparator

# battery withheld: the source repeats one set of figures across different models or versions.
- id: a1068
  brand: ZWHEEL
  model: ZFOX MAX-00
  certificateNo: A1068
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 400
  massKg: 16.5
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ massKg ]
      sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
      trust: comparator
    - fields: [ powerW ]
      sourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
      trust: manufacturer

- id: a1070
  brand: ZWHEEL
  model: ZRINO-03
  certificateNo: A1070
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 20.9
  wheelInch: 10
  brakes: 2
  battery: 48 V, 15 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1072
  brand: ZWHEEL
  model: ZFOX MAX-01
  certificateNo: A1072
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  updatedAt: 2027-01-08
  maxSpeedKmh: 25
  powerW: 400
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator
  figureSources:
    - fields: [ powerW ]
      sourceRef: https://github.com/crherrera2011-star/patinetes/blob/dd3acc223961ad715fe982fc73d2b5d60d337902/datos/productos.json
      trust: manufacturer

- id: a1084
  brand: ZWHEEL
  model: ZLION PRO-00
  certificateNo: A1084
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 19.5
  wheelInch: 10
  brakes: 3
  battery: 48 V, 12.5 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1119
  brand: ZWHEEL
  model: S1-00
  certificateNo: A1119
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 8.5
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1120
  brand: ZWHEEL
  model: S2-00
  certificateNo: A1120
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 400
  massKg: 16.5
  wheelInch: 10
  battery: 36 V, 10 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1121
  brand: ZWHEEL
  model: S4-00
  certificateNo: A1121
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 600
  massKg: 20.9
  wheelInch: 10
  battery: 48 V, 7.8 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1199
  brand: ZWHEEL
  model: ZWOLF-01
  certificateNo: A1199
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, massKg, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1200
  brand: ZWHEEL
  model: ZWOLF-00
  certificateNo: A1200
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: a1201
  brand: ZWHEEL
  model: ZWOLF DUO-00
  certificateNo: A1201
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 1000
  massKg: 31.5
  wheelInch: 10
  brakes: 2
  battery: 48 V, 20 Ah
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1225
  brand: ZWHEEL
  model: ZLION NITRO-00
  certificateNo: A1225
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
- id: a1226
  brand: ZWHEEL
  model: ZLION NITRO-01
  certificateNo: A1226
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

# powerW, battery withheld: the source repeats one set of figures across different models or versions.
# Found in only one of the two copies of the list compared for 2026-09-22.
- id: a1231
  brand: ZWHEEL
  model: ZRINO ULTRA-00
  certificateNo: A1231
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  figuresTrust: comparator

- id: b1090
  brand: 5THWHEEL
  model: ES09
  certificateNo: B1090
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22

- id: a1159
  brand: MOOEVO
  model: URBAN
  certificateNo: A1159
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  use: cargo

- id: a1170
  brand: TROMBER
  model: TROMBER PICKING
  version: "01"
  certificateNo: A1170
  certificateStatus: valid
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/data.js
  verifiedAt: 2026-09-22
  use: cargo

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# Xataka gives 12.5 kg.
# See also https://chrisgriffith.com/2020/03/10/electric-scooters-are-on-a-roll
# See also https://www.xataka.com/analisis/xiaomi-mi-scooter-pro-analisis-pequenas-mejoras-que-marcan-diferencia
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
- id: xiaomi-mi-scooter-m365
  brand: Xiaomi
  model: Mi Scooter M365
  certificateStatus: none
  sourceRef: https://saiddcruz.com/xiaomi-mi-electric-scooter-pro-analisis-y-opinion-motor/
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 250
  massKg: 12.7
  wheelInch: 8.5
  hasBell: true
  battery: 7800 mAh, 280 Wh
  figuresSourceRef: https://saiddcruz.com/xiaomi-mi-electric-scooter-pro-analisis-y-opinion-motor/
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# See also https://saiddcruz.com/xiaomi-mi-electric-scooter-pro-analisis-y-opinion-motor/
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
# Owners and repair guides put M365 before Pro and Pro 2. The maker does not.
- id: xiaomi-mi-electric-scooter-pro
  brand: Xiaomi
  model: Mi Electric Scooter Pro
  certificateStatus: none
  sourceRef: https://www.xataka.com/analisis/xiaomi-mi-scooter-pro-analisis-pequenas-mejoras-que-marcan-diferencia
  verifiedAt: 2019-07-01
  updatedAt: 2026-09-22
  aliases:
    - { name: M365 Pro, confirmed: false }
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14.2
  wheelInch: 8.5
  brakes: 2
  hasBell: true
  battery: 12800 mAh, 474 Wh
  figuresSourceRef: https://www.xataka.com/analisis/xiaomi-mi-scooter-pro-analisis-pequenas-mejoras-que-marcan-diferencia
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# See also https://www.xataka.com/analisis/xiaomi-mi-electric-scooter-pro-2-analisis-caracteristicas-precio-especificaciones
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
# Factory code from https://www.passeidireto.com/arquivo/137722801/manual-do-utilizador-mi-electric-scooter
- id: xiaomi-mi-electric-scooter-pro-2
  brand: Xiaomi
  model: Mi Electric Scooter Pro 2
  certificateStatus: none
  sourceRef: https://es.gizmodo.com/xiaomi-mi-electric-scooter-pro-2-si-el-rey-de-los-pati-1845227944
  verifiedAt: 2020-11-01
  updatedAt: 2027-01-08
  factoryCodes: [ DDHBC11NEB ]
  aliases:
    - { name: M365 Pro 2, confirmed: false }
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14.2
  brakes: 2
  hasLights: true
  hasBell: true
  hasReflectors: true
  battery: 12800 mAh, 474 Wh
  figuresSourceRef: https://es.gizmodo.com/xiaomi-mi-electric-scooter-pro-2-si-el-rey-de-los-pati-1845227944
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
# Factory code from https://www.passeidireto.com/arquivo/137722801/manual-do-utilizador-mi-electric-scooter
- id: xiaomi-mi-electric-scooter-1s
  brand: Xiaomi
  model: Mi Electric Scooter 1S
  certificateStatus: none
  sourceRef: https://www.mobiflip.de/shortnews/xiaomi-mi-electric-scooter-1s/
  verifiedAt: 2020-04-01
  updatedAt: 2027-01-08
  factoryCodes: [ DDHBC05NEB ]
  maxSpeedKmh: 25
  massKg: 12.5
  hasLights: true
  figuresSourceRef: https://www.mobiflip.de/shortnews/xiaomi-mi-electric-scooter-1s/
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# See also https://www.20minutos.es/tecnologia/analisis-del-mi-electric-scooter-3-xiaomi-se-redime-con-su-tercera-generacion-de-patinetes-electricos-4932805/
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
- id: xiaomi-mi-electric-scooter-3
  brand: Xiaomi
  model: Mi Electric Scooter 3
  certificateStatus: none
  sourceRef: https://revistas.eleconomista.es/digital/2022/febrero/a-dos-ruedas-sin-esfuerzo-y-mas-seguros-AH10425647
  verifiedAt: 2022-02-01
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  hasLights: true
  hasReflectors: true
  figuresSourceRef: https://revistas.eleconomista.es/digital/2022/febrero/a-dos-ruedas-sin-esfuerzo-y-mas-seguros-AH10425647
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Xataka Móvil (2026) says the Xiaomi Mi Scooter family is outside the certified list.
# See also https://www.xatakamovil.com/movil-y-sociedad/puedes-registrar-tu-patinete-electrico-dgt-no-unica-gestion-que-debes-realizar
# Factory code from https://www.passeidireto.com/arquivo/137722801/manual-do-utilizador-mi-electric-scooter
# A comparison site gives it DDHBC05NEB, which the manual pairs with the 1S.
- id: xiaomi-mi-scooter-essential
  brand: Xiaomi
  model: Mi Scooter Essential
  certificateStatus: none
  sourceRef: https://www.modacellulare.com/2020/10/01/recensione-xiaomi-mi-scooter-essential-piccolo-economico-e-meno-stradale/
  verifiedAt: 2020-10-01
  updatedAt: 2027-01-08
  factoryCodes: [ DDHBC08NEB ]

# Not found by this name on the list of 2026-09-22.
# Factory code from https://github.com/rikobn10-cyber/voltride/blob/926c83df12051215957eb3228e8e32cf17c85f4f/model_data_v2.json
- id: xiaomi-electric-scooter-3-lite
  brand: Xiaomi
  model: Electric Scooter 3 Lite
  certificateStatus: unknown
  sourceRef: https://www.accesoriospatineteelectrico.com/analisis-opiniones-ofertas/xiaomi-electric-scooter-3-lite/
  updatedAt: 2027-01-08
  factoryCodes: [ MJDDHBC03ZM ]
  maxSpeedKmh: 25
  powerW: 250
  massKg: 13
  brakes: 2
  hasLights: true
  hasReflectors: true
  battery: 5200 mAh, 187 Wh
  figuresSourceRef: https://www.accesoriospatineteelectrico.com/analisis-opiniones-ofertas/xiaomi-electric-scooter-3-lite/
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# First generation; the 2nd Gen is B1030. Xataka calls 700 W nominal; La Stampa gives 350 W with a 700 W peak.
# See also https://lastampa.it/tecnologia/2023/04/17/news/xiaomi_electric_scooter_4_pro_la_prova_come_va_pregi_e_difetti-393363416
# Factory code from https://github.com/rikobn10-cyber/voltride/blob/926c83df12051215957eb3228e8e32cf17c85f4f/model_data_v2.json
- id: xiaomi-electric-scooter-4-pro
  brand: Xiaomi
  model: Electric Scooter 4 Pro
  certificateStatus: unknown
  sourceRef: https://www.xataka.com/analisis/xiaomi-electric-scooter-4-pro-analisis-caracteristicas-precio-especificaciones
  updatedAt: 2027-01-08
  factoryCodes: [ DDHBC20NEB ]
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.5
  wheelInch: 10
  brakes: 2
  battery: 12400 mAh
  figuresSourceRef: https://www.xataka.com/analisis/xiaomi-electric-scooter-4-pro-analisis-caracteristicas-precio-especificaciones
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# massKg withheld: press figures range from 18 to over 19 kg.
# See also https://chrisgriffith.com/2020/03/10/electric-scooters-are-on-a-roll
- id: ninebot-max-g30
  brand: Ninebot
  model: Max G30
  certificateStatus: unknown
  sourceRef: https://www.ilsole24ore.com/art/bonus-e-monopattini-elettrici-ecco-5-modelli-cui-scegliere-ADqjDaR
  verifiedAt: 2020-05-01
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 350
  hasBell: true
  figuresSourceRef: https://www.ilsole24ore.com/art/bonus-e-monopattini-elettrici-ecco-5-modelli-cui-scegliere-ADqjDaR
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# See also https://auto.everyeye.it/articoli/recensione-ninebot-segway-es2-500-km-batteria-extra-48526.html
- id: ninebot-kickscooter-es2
  brand: Ninebot
  model: KickScooter ES2
  certificateStatus: unknown
  sourceRef: https://01net.com/tests/test-ninebot-by-segway-kickscooter-es2-une-trottinette-robuste-qui-manque-de-souffle-6151.html
  verifiedAt: 2019-03-01
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  massKg: 12.5
  figuresSourceRef: https://01net.com/tests/test-ninebot-by-segway-kickscooter-es2-une-trottinette-robuste-qui-manque-de-souffle-6151.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
- id: ninebot-kickscooter-d18e
  brand: Ninebot
  model: KickScooter D18E
  certificateStatus: unknown
  sourceRef: https://www.frandroid.com/test/1372943_test-de-la-trottinette-electrique-ninebot-kickscooter-d18e-petit-prix-mais-minuscule-autonomie
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 250
  figuresSourceRef: https://www.frandroid.com/test/1372943_test-de-la-trottinette-electrique-ninebot-kickscooter-d18e-petit-prix-mais-minuscule-autonomie
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
- id: ninebot-f30
  brand: Ninebot
  model: F30
  certificateStatus: unknown
  sourceRef: https://www.todomecanica.com/blog/1322-mejores-patinetes-electricos-que-podras-comprar-en-2022.html
  updatedAt: 2026-09-22
  massKg: 15
  wheelInch: 10
  brakes: 2
  hasLights: true
  hasBell: true
  figuresSourceRef: https://www.todomecanica.com/blog/1322-mejores-patinetes-electricos-que-podras-comprar-en-2022.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: segway-gt1
  brand: Segway
  model: GT1
  certificateStatus: none
  sourceRef: https://auto.everyeye.it/notizie/nuovi-segway-gt-monopattini-testa-toccano-70-km-h-588457.html
  updatedAt: 2026-09-22
  maxSpeedKmh: 60
  powerW: 1400
  brakes: 2
  battery: 1 kWh
  figuresSourceRef: https://auto.everyeye.it/notizie/nuovi-segway-gt-monopattini-testa-toccano-70-km-h-588457.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
# Two 1500 W motors. The certified GT2 (B1096) is by iSinwheel.
- id: segway-gt2
  brand: Segway
  model: GT2
  certificateStatus: none
  sourceRef: https://auto.everyeye.it/notizie/nuovi-segway-gt-monopattini-testa-toccano-70-km-h-588457.html
  updatedAt: 2026-09-22
  maxSpeedKmh: 70
  powerW: 3000
  brakes: 2
  figuresSourceRef: https://auto.everyeye.it/notizie/nuovi-segway-gt-monopattini-testa-toccano-70-km-h-588457.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: segway-gt3-pro
  brand: Segway
  model: GT3 Pro
  certificateStatus: none
  sourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/gt3-series/segway_gt3_pro.json
  verifiedAt: 2025-11-19
  updatedAt: 2026-09-22
  maxSpeedKmh: 80
  massKg: 53.1
  wheelInch: 11
  brakes: 2
  battery: 2160 Wh
  figuresSourceRef: https://github.com/snoiclub/scooters.json/blob/7e3af8a1d6aee0cfaccd6e4e4ec031800f0efb99/data/gt3-series/segway_gt3_pro.json
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# See also https://diariomotor.com/noticia/patinete-seat-prueba/prueba-seat-patinete-electrico-mdm-4
- id: seat-exs-kickscooter
  brand: SEAT
  model: eXS KickScooter
  certificateStatus: unknown
  sourceRef: https://xataka.com/automovil/seat-exs-primeras-impresiones-probamos-primer-patinete-electrico-que-seat-ha-disenado-a-segway/amp
  updatedAt: 2026-09-22
  maxSpeedKmh: 25
  powerW: 300
  massKg: 12.5
  hasLights: true
  battery: 187 Wh
  figuresSourceRef: https://xataka.com/automovil/seat-exs-primeras-impresiones-probamos-primer-patinete-electrico-que-seat-ha-disenado-a-segway/amp
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
- id: seat-mo-ekickscooter-65
  brand: SEAT
  model: Mò eKickScooter 65
  certificateStatus: unknown
  sourceRef: https://auto.everyeye.it/articoli/provato-alla-guida-nuovo-monopattino-seat-mo-ekickscooter-65-liberta-totale-50029.html
  updatedAt: 2026-09-22
  powerW: 350
  brakes: 2
  figuresSourceRef: https://auto.everyeye.it/articoli/provato-alla-guida-nuovo-monopattino-seat-mo-ekickscooter-65-liberta-totale-50029.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Maker reference 07026, which is not on the list either.
- id: cecotec-bongo-serie-a-connected
  brand: Cecotec
  model: Bongo Serie A Connected
  certificateStatus: unknown
  sourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 8.5
  brakes: 3
  figuresSourceRef: https://github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper/specs_cecotec.json
  figuresTrust: manufacturer

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
# The source says 800 W without saying nominal or peak. A later Speedway appears to be certified as SW-RW (A1059).
- id: smartgyro-xtreme-speedway
  brand: SmartGyro
  model: Xtreme SpeedWay
  certificateStatus: none
  sourceRef: https://hibridosyelectricos.com/patinetes/smartgyro-xtreme-speedway-patinete-electrico-mas-vendido-amazon_46369_102.html
  updatedAt: 2026-09-22
  maxSpeedKmh: 45
  figuresSourceRef: https://hibridosyelectricos.com/patinetes/smartgyro-xtreme-speedway-patinete-electrico-mas-vendido-amazon_46369_102.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: minimotors-speedway-mini-4-pro
  brand: Minimotors
  model: Speedway Mini 4 Pro
  certificateStatus: none
  sourceRef: https://clubic.com/test-produit/article-863454-1-test-speedway-mini-4-pro-rapide-endurante-neglige-securite.html
  updatedAt: 2026-09-22
  maxSpeedKmh: 45
  powerW: 500
  massKg: 17
  wheelInch: 8
  brakes: 1
  battery: 48 V, 16 Ah
  figuresSourceRef: https://clubic.com/test-produit/article-863454-1-test-speedway-mini-4-pro-rapide-endurante-neglige-securite.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
# Two 1500 W motors. The first source names the seller, Voro Motors; the second names the brand.
# See also https://freshlycharged.com/kaabo-wolf-e-scooter-accidents-should-i-be-concerned
- id: kaabo-wolf-king
  brand: Kaabo
  model: Wolf King
  certificateStatus: none
  sourceRef: https://auto.everyeye.it/notizie/monopattino-raggiunge-80-km-h-4-8-secondi-6-720-w-potenza-499662.html
  verifiedAt: 2021-02-01
  updatedAt: 2026-09-22
  maxSpeedKmh: 96
  powerW: 3000
  massKg: 46.5
  wheelInch: 11
  battery: 72 V, 28 Ah
  figuresSourceRef: https://auto.everyeye.it/notizie/monopattino-raggiunge-80-km-h-4-8-secondi-6-720-w-potenza-499662.html
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: weped-sonic-s-dual
  brand: Weped
  model: Sonic S Dual
  certificateStatus: none
  sourceRef: https://www.motor16.com/noticias/300-km-autonomia-160-kmh-patinete
  updatedAt: 2026-09-22
  maxSpeedKmh: 160
  battery: 100.8 V, 10080 Wh
  figuresSourceRef: https://www.motor16.com/noticias/300-km-autonomia-160-kmh-patinete
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
- id: kugoo-g-max
  brand: Kugoo
  model: G-Max
  certificateStatus: unknown
  sourceRef: https://www.trottnscoot.com/test-kugoo-g-max-une-trottinette-electrique-tout-terrain-mais-pas-toute-legere/
  verifiedAt: 2020-09-04
  updatedAt: 2026-09-22
  powerW: 500
  wheelInch: 10
  hasLights: true
  hasBell: true
  figuresSourceRef: https://www.trottnscoot.com/test-kugoo-g-max-une-trottinette-electrique-tout-terrain-mais-pas-toute-legere/
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-g4-max
  brand: KuKirin
  model: G4 Max
  certificateStatus: none
  sourceRef: https://archyde.com/kukirins-fast-e-scooters-affordable-prices-and-rising-popularity-among-youth-in-europe
  updatedAt: 2026-09-22
  maxSpeedKmh: 86
  figuresSourceRef: https://archyde.com/kukirins-fast-e-scooters-affordable-prices-and-rising-popularity-among-youth-in-europe
  figuresTrust: press

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: dualtron-spider-2
  brand: Dualtron
  model: Spider 2
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 80
  massKg: 26.2
  wheelInch: 10
  brakes: 2
  battery: 60 V, 30 Ah
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kaabo-wolf-king-gtr
  brand: Kaabo
  model: Wolf King GTR
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 110
  massKg: 63
  wheelInch: 12
  battery: 2419 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kaabo-mantis-8-eco-800
  brand: Kaabo
  model: Mantis 8 Eco 800
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 23
  wheelInch: 8
  brakes: 3
  battery: 48 V, 18.2 Ah, 874 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
- id: kaabo-skywalker-8s
  brand: Kaabo
  model: Skywalker 8S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 800
  massKg: 22
  wheelInch: 8
  brakes: 2
  battery: 672 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-g2-max
  brand: KuKirin
  model: G2 Max
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 1000
  massKg: 31
  battery: 48 V, 20 Ah, 960 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-g4
  brand: KuKirin
  model: G4
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 70
  powerW: 2000
  massKg: 34.5
  battery: 60 V, 20 Ah, 1200 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-m4-max
  brand: KuKirin
  model: M4 Max
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 24
  wheelInch: 10
  brakes: 2
  battery: 48 V, 18.2 Ah, 874 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-a1
  brand: KuKirin
  model: A1
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 25.5
  battery: 48 V, 13 Ah, 624 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
- id: kukirin-s1-max
  brand: KuKirin
  model: S1 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16
  wheelInch: 8
  brakes: 2
  battery: 36 V, 10.4 Ah, 374 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: kukirin-g2-ultra
  brand: KuKirin
  model: G2 Ultra
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 1600
  wheelInch: 10
  brakes: 3
  battery: 48 V, 18 Ah, 864 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: nami-klima
  brand: Nami
  model: Klima
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 65
  powerW: 2000
  battery: 60 V, 25 Ah, 1500 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# Not found by this name on the list of 2026-09-22.
# Its published top speed exceeds 25 km/h.
- id: teverun-fighter-11
  brand: Teverun
  model: Fighter 11
  certificateStatus: none
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  updatedAt: 2026-10-01
  maxSpeedKmh: 85
  powerW: 2400
  massKg: 35
  wheelInch: 11
  brakes: 2
  battery: 60 V, 25 Ah, 1500 Wh
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/010f748341b0f7b19e116e00ffdc5b0bf22c12bc/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# None of the models from here on was found by its name on the list of 2026-09-22.
- id: aovopro-365-go
  brand: AOVOPRO
  model: 365 Go
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 350
  massKg: 12.5
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: aovopro-ap07
  brand: AOVOPRO
  model: AP07
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 12
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: aovopro-es60
  brand: AOVOPRO
  model: ES60
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 350
  massKg: 12
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: aovopro-es80
  brand: AOVOPRO
  model: ES80
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 12
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: aovopro-esmax
  brand: AOVOPRO
  model: ESMAX
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: aovopro-ew6
  brand: AOVOPRO
  model: EW6
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 350
  massKg: 20
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: aprilia-esr1
  brand: Aprilia
  model: eSR1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 15.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: aprilia-esr2
  brand: Aprilia
  model: eSR2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: aprilia-esr2-evo
  brand: Aprilia
  model: eSR2 EVO
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 18.5
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: aprilia-esrz
  brand: Aprilia
  model: eSRz
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: bmw-x2city
  brand: BMW
  model: X2City
  certificateStatus: unknown
  sourceRef: https://hipertextual.com/2019/04/x2city-bmw
  verifiedAt: 2019-04-01
  maxSpeedKmh: 25
  brakes: 2
  figuresSourceRef: https://hipertextual.com/2019/04/x2city-bmw
  figuresTrust: press

- id: bogist-c1-pro
  brand: Bogist
  model: C1 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 550
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m1-elite
  brand: Bogist
  model: M1 Elite
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 250
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m3-pro
  brand: Bogist
  model: M3 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 350
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m5-pro
  brand: Bogist
  model: M5 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 500
  massKg: 25
  wheelInch: 12
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m5-pro-s
  brand: Bogist
  model: M5 Pro S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 24.2
  wheelInch: 12.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m5-pro-plus
  brand: Bogist
  model: M5 Pro+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 500
  wheelInch: 12
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: bogist-m6
  brand: Bogist
  model: M6
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 25
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: brigmton-bmi-365
  brand: Brigmton
  model: BMI-365
  certificateStatus: unknown
  sourceRef: http://revistascooter.blogspot.com/2019/06/scooter-electrico-brigmton-bmi-365.html
  verifiedAt: 2019-06-01

- id: brigmton-bsk-651
  brand: Brigmton
  model: BSK-651
  certificateStatus: unknown
  sourceRef: http://revistascooter.blogspot.com/2019/06/scooter-electrico-brigmton-bmi-365.html
  verifiedAt: 2019-06-01

- id: cecotec-bongo-serie-a
  brand: Cecotec
  model: Bongo Serie A
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 25
  powerW: 350
  massKg: 13.5
  wheelInch: 8.5
  brakes: 3
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: cecotec-bongo-serie-a-advance-connected
  brand: Cecotec
  model: Bongo Serie A Advance Connected
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  factoryCodes: [ '07028' ]
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

- id: cecotec-outsider-demigod-makalu
  brand: Cecotec
  model: Outsider DemiGod Makalu
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 60
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source says between 25 and 30 km/h.
- id: cecotec-outsider-e-volution-8-5-phoenix
  brand: Cecotec
  model: Outsider E-Volution 8,5 Phoenix
  certificateStatus: unknown
  sourceRef: https://m.xataka.com/analisis/cecotec-outsider-e-volution-8-5-phoenix-analisis-patinete-grande-pesado-muy-capaz
  verifiedAt: 2019-01-01
  powerW: 350
  massKg: 13
  wheelInch: 8.5
  figuresSourceRef: https://m.xataka.com/analisis/cecotec-outsider-e-volution-8-5-phoenix-analisis-patinete-grande-pesado-muy-capaz
  figuresTrust: press

- id: cityboard-aldo-s500
  brand: Cityboard
  model: Aldo S500
  certificateStatus: unknown
  sourceRef: https://elpais.com/elpais/2020/12/23/escaparate/1608730392_060189.html
  verifiedAt: 2020-12-23

- id: currus-nf
  brand: Currus
  model: NF
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 70
  massKg: 37
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: currus-nf11-panther
  brand: Currus
  model: NF11 Panther
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  powerW: 2400
  massKg: 48
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: decathlon-revolt-r
  brand: Decathlon
  model: Revolt R
  certificateStatus: unknown
  sourceRef: https://mylifeplanet.com/motor/patinetes-o-mas
  updatedAt: 2027-01-08

- id: denver-sel-10800f
  brand: Denver
  model: SEL-10800F
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 450
  massKg: 16.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: denver-sel-10810fdb
  brand: Denver
  model: SEL-10810FDB
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 450
  massKg: 16.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-city
  brand: DUALTRON
  model: City
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2400
  massKg: 41.9
  wheelInch: 15
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-compact
  brand: DUALTRON
  model: Compact
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2000
  massKg: 32
  wheelInch: 8
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-eagle-pro-ltd
  brand: DUALTRON
  model: Eagle Pro / Eagle LTD
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2200
  massKg: 30
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-new-storm-ltd
  brand: DUALTRON
  model: New Storm LTD
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 5000
  massKg: 55.6
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-raptor-2
  brand: DUALTRON
  model: Raptor 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 1800
  massKg: 22.6
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-spider-max
  brand: DUALTRON
  model: Spider Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2400
  massKg: 31.5
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: dualtron-storm
  brand: DUALTRON
  model: Storm
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 100
  massKg: 43
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: dualtron-thunder
  brand: DUALTRON
  model: Thunder
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 80
  powerW: 5400
  massKg: 43
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-ultra-2-upgrade
  brand: DUALTRON
  model: Ultra 2 Upgrade
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 4000
  massKg: 45.8
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: dualtron-x2-up
  brand: DUALTRON
  model: X2 UP
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 5000
  massKg: 66
  wheelInch: 13
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: ducati-city-cross-e-x-off-road-edition
  brand: Ducati
  model: City Cross-E X Off-Road Edition
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 19
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: ducati-pro-iii
  brand: Ducati
  model: Pro-III
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.5
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: e-twow-booster-plus-s
  brand: E-TWOW
  model: Booster Plus S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 500
  massKg: 11.5
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: e-twow-booster-s
  brand: E-TWOW
  model: Booster S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 10.8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: e-twow-booster-sport
  brand: E-TWOW
  model: Booster Sport
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 500
  massKg: 10.9
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: e-twow-booster-v
  brand: E-TWOW
  model: Booster V
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 10.8
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: e-twow-s2-booster-plus
  brand: E-TWOW
  model: S2 Booster Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 500
  massKg: 10.9
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ecogyro-gscooter-s6
  brand: Ecogyro
  model: GScooter S6
  certificateStatus: unknown
  sourceRef: https://mylifeplanet.com/motor/patinetes-o-mas
  updatedAt: 2027-01-08
  maxSpeedKmh: 20
  figuresSourceRef: https://mylifeplanet.com/motor/patinetes-o-mas
  figuresTrust: press

- id: egret-ey-1
  brand: Egret
  model: Ey! 1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: egret-ey-2
  brand: Egret
  model: Ey! 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: egret-ey-3
  brand: Egret
  model: Ey! 3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 350
  massKg: 18.6
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: egret-ey-6
  brand: Egret
  model: Ey! 6
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 450
  massKg: 21.6
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: egret-ey-7
  brand: Egret
  model: Ey! 7
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: egret-gt
  brand: Egret
  model: GT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 33
  wheelInch: 13
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: egret-pro
  brand: Egret
  model: Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 23.9
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: egret-ten-v4
  brand: Egret
  model: Ten V4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: evercross-a1
  brand: EVERCROSS
  model: A1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 26.85
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: evercross-c3
  brand: EVERCROSS
  model: C3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  powerW: 800
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: evercross-ev08e
  brand: EVERCROSS
  model: EV08E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  powerW: 350
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: evercross-h5
  brand: EVERCROSS
  model: H5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: evercross-h7
  brand: EVERCROSS
  model: H7
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: evercross-h9
  brand: EVERCROSS
  model: H9
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p4.ts
  figuresTrust: comparator

- id: fiat-500-iride
  brand: Fiat
  model: 500 Iride
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 250
  massKg: 15
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: hiboy-ecom-14
  brand: Hiboy
  model: ECOM 14
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 35
  powerW: 350
  massKg: 26.5
  wheelInch: 14
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: hiboy-ks4
  brand: Hiboy
  model: KS4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 350
  massKg: 14.8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: hiboy-ks4-pro
  brand: Hiboy
  model: KS4 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 500
  massKg: 18.4
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: hiboy-max-pro
  brand: Hiboy
  model: Max Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 35
  powerW: 500
  massKg: 23.4
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: sources give 25 and 30 km/h.
- id: hiboy-max-v2
  brand: Hiboy
  model: MAX V2
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  powerW: 350
  massKg: 16
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: hiboy-max3
  brand: Hiboy
  model: Max3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 350
  massKg: 18.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: hiboy-nex3
  brand: Hiboy
  model: NEX3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 350
  massKg: 13.5
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: hiboy-nex5
  brand: Hiboy
  model: NEX5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 350
  massKg: 18.6
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: hiboy-s2
  brand: Hiboy
  model: S2
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 25
  powerW: 350
  massKg: 13.3
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: hiboy-s2-lite
  brand: Hiboy
  model: S2 Lite
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 21
  powerW: 250
  massKg: 10.5
  wheelInch: 6.5
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: hiboy-s2-max
  brand: Hiboy
  model: S2 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: hiboy-s2-pro
  brand: Hiboy
  model: S2 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: hiboy-s2r
  brand: Hiboy
  model: S2R
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 350
  massKg: 14
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: hiboy-s2r-plus
  brand: Hiboy
  model: S2R Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 350
  massKg: 14.3
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: hiboy-titan
  brand: Hiboy
  model: Titan
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 750
  massKg: 35
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: hiboy-titan-pro
  brand: Hiboy
  model: Titan Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 1500
  massKg: 47
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: hiboy-u2-pro
  brand: Hiboy
  model: U2 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 750
  massKg: 36.6
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: hiboy-ve1-pro
  brand: Hiboy
  model: VE1 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 37
  powerW: 350
  massKg: 22.2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: hiley-maxspeed-x10
  brand: HILEY
  model: MaxSpeed X10
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 600
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: hiley-maxspeed-x8
  brand: HILEY
  model: MaxSpeed X8
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 33
  powerW: 400
  massKg: 14
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: hiley-maxspeed-x9
  brand: HILEY
  model: Maxspeed X9
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 600
  massKg: 23.7
  wheelInch: 8.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: hiley-tiger-10-gtr
  brand: HILEY
  model: Tiger 10 GTR
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  massKg: 34.6
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: hiley-tiger-10-pro
  brand: HILEY
  model: Tiger 10 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: hiley-tiger-10-v5
  brand: HILEY
  model: Tiger 10 V5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 70
  powerW: 2000
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: hiley-tiger-10-v5-performance
  brand: HILEY
  model: Tiger 10 V5 Performance
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 75
  powerW: 2400
  massKg: 30
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: hiley-tiger-8-gt-r-v4
  brand: HILEY
  model: Tiger 8 GT-R V4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 1200
  massKg: 26
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: hiley-tiger-king-rs
  brand: HILEY
  model: Tiger KING RS
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 90
  powerW: 4600
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: hiley-tiger-supra-pro
  brand: HILEY
  model: Tiger Supra Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  massKg: 38
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: ienyrid-es1
  brand: iENYRID
  model: ES1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 60
  powerW: 2400
  massKg: 30
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: ienyrid-es60
  brand: iENYRID
  model: ES60
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 60
  powerW: 2400
  massKg: 39.6
  wheelInch: 11
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: ienyrid-m4-pro-s-plus
  brand: iENYRID
  model: M4 Pro S+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 23.15
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: ienyrid-m4-pro-s-plus-max
  brand: iENYRID
  model: M4 Pro S+ Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 25.38
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: ienyrid-s1
  brand: iENYRID
  model: S1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 700
  massKg: 25.7
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: inmotion-air
  brand: INMOTION
  model: Air
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 15.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inmotion-air-pro
  brand: INMOTION
  model: Air Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 35
  powerW: 400
  massKg: 17.7
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inmotion-l9
  brand: INMOTION
  model: L9
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 23.9
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inmotion-rs
  brand: INMOTION
  model: RS
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 110
  powerW: 4000
  massKg: 56
  wheelInch: 11
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: inmotion-rs-lite
  brand: INMOTION
  model: RS Lite
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  powerW: 3000
  massKg: 52.6
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inmotion-rs-midnight
  brand: INMOTION
  model: RS Midnight
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 96
  powerW: 4000
  massKg: 58
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inmotion-s1
  brand: INMOTION
  model: S1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 19
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: inmotion-s1f
  brand: INMOTION
  model: S1F
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 24
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: inokim-light-2
  brand: Inokim
  model: Light 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  massKg: 13.7
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: inokim-light-2-max
  brand: Inokim
  model: Light 2 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 34
  powerW: 350
  massKg: 14
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: inokim-mini-2
  brand: Inokim
  model: Mini 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 250
  massKg: 10.4
  wheelInch: 6
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: inokim-ox
  brand: Inokim
  model: OX
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 26.6
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: inokim-ox-hero
  brand: Inokim
  model: OX Hero
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 1000
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: inokim-ox-super
  brand: Inokim
  model: Ox Super
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 1000
  massKg: 28
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: inokim-oxo
  brand: Inokim
  model: OXO
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 2000
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: inokim-quick-3
  brand: Inokim
  model: Quick 3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 31
  powerW: 450
  massKg: 16.5
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: inokim-quick-4-hero
  brand: Inokim
  model: Quick 4 Hero
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 600
  massKg: 21.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: inokim-quick-4-super
  brand: Inokim
  model: Quick 4 Super
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 600
  massKg: 21.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: iscooter-dx5
  brand: iScooter
  model: DX5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 1000
  wheelInch: 15
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: iscooter-i10
  brand: iScooter
  model: i10
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 650
  massKg: 20
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: iscooter-i10-max
  brand: iScooter
  model: i10 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 750
  massKg: 21.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: iscooter-i10-plus
  brand: iScooter
  model: i10 Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 800
  massKg: 20
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: iscooter-i10-pro
  brand: iScooter
  model: i10 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 600
  massKg: 24.45
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: iscooter-i12
  brand: iScooter
  model: i12
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 12
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: iscooter-if1
  brand: iScooter
  model: iF1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  massKg: 22.7
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: iscooter-ix3
  brand: iScooter
  model: iX3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 800
  massKg: 23.25
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: iscooter-ix4
  brand: iScooter
  model: iX4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: iscooter-ix5
  brand: iScooter
  model: iX5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 27.3
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: iscooter-ix5s
  brand: iScooter
  model: iX5S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 1000
  massKg: 27
  wheelInch: 11
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: iscooter-ix6
  brand: iScooter
  model: iX6
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 1000
  massKg: 27
  wheelInch: 11
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: iscooter-ix8
  brand: iScooter
  model: iX8
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 60
  powerW: 2400
  massKg: 35
  wheelInch: 12
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: isinwheel-gt1
  brand: iSinwheel
  model: GT1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  powerW: 800
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: isinwheel-m2
  brand: iSinwheel
  model: M2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 800
  massKg: 25.3
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: isinwheel-s10max
  brand: iSinwheel
  model: S10Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  powerW: 1000
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: isinwheel-s10plus
  brand: iSinwheel
  model: S10Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 750
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: isinwheel-s10pro
  brand: iSinwheel
  model: S10Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  powerW: 800
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: isinwheel-s9-max
  brand: iSinwheel
  model: S9 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 15.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: isinwheel-s9pro
  brand: iSinwheel
  model: S9Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: jeep-2xe-urban-camou
  brand: Jeep
  model: 2xe Urban Camou
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: joyor-a5
  brand: JOYOR
  model: A5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: joyor-e6-s
  brand: JOYOR
  model: E6-S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 70
  powerW: 3200
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: joyor-e8-s
  brand: JOYOR
  model: E8-S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 80
  powerW: 3200
  massKg: 50
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: joyor-f5s
  brand: JOYOR
  model: F5S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 23
  powerW: 500
  massKg: 17.3
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: joyor-g3
  brand: JOYOR
  model: G3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 48
  powerW: 500
  massKg: 19.6
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: joyor-g5
  brand: JOYOR
  model: G5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17.8
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: joyor-k4
  brand: JOYOR
  model: K4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 35
  powerW: 500
  massKg: 16.5
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: joyor-lr10
  brand: JOYOR
  model: LR10
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 64
  powerW: 2000
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: joyor-lr8
  brand: JOYOR
  model: LR8
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 500
  wheelInch: 14
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: joyor-luxerider
  brand: JOYOR
  model: LuxeRider
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 2400
  massKg: 39
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: joyor-s8
  brand: JOYOR
  model: S8
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 600
  massKg: 24
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: joyor-s8-s
  brand: JOYOR
  model: S8-S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 1200
  massKg: 28
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: joyor-y5s
  brand: JOYOR
  model: Y5S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 20.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: joyor-y6-s
  brand: JOYOR
  model: Y6-S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: joyor-y8-s
  brand: JOYOR
  model: Y8-S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 25.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kaabo-mantis-10-eco
  brand: KAABO
  model: Mantis 10 Eco
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 21.8
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-mantis-10-lite
  brand: KAABO
  model: Mantis 10 Lite
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  powerW: 800
  massKg: 25.6
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: kaabo-mantis-10-plus-v2
  brand: KAABO
  model: Mantis 10 Plus V2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  massKg: 30
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-mantis-10-pro
  brand: KAABO
  model: Mantis 10 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2000
  massKg: 30
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-mantis-8-lite
  brand: KAABO
  model: Mantis 8 Lite
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 800
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-mantis-8-pro
  brand: KAABO
  model: Mantis 8 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 1600
  massKg: 26.5
  wheelInch: 8
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: kaabo-mantis-gt
  brand: KAABO
  model: Mantis GT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 60
  powerW: 2000
  massKg: 29
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-10
  brand: KAABO
  model: Skywalker 10
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 18.6
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-10c
  brand: KAABO
  model: Skywalker 10C
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  powerW: 800
  massKg: 22.7
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-10h
  brand: KAABO
  model: Skywalker 10H
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 800
  massKg: 21.4
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-10s
  brand: KAABO
  model: Skywalker 10S
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 1200
  massKg: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-8
  brand: KAABO
  model: Skywalker 8
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 350
  massKg: 16
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-skywalker-8h
  brand: KAABO
  model: Skywalker 8H
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 19
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kaabo-wolf-warrior-11
  brand: KAABO
  model: Wolf Warrior 11
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 80
  powerW: 2400
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kaabo-wolf-warrior-11-max
  brand: KAABO
  model: Wolf Warrior 11 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 81
  powerW: 3000
  massKg: 56
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-wolf-warrior-11-plus
  brand: KAABO
  model: Wolf Warrior 11 Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2400
  massKg: 46
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-wolf-warrior-2
  brand: KAABO
  model: Wolf Warrior 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 2400
  massKg: 49
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: kaabo-wolf-warrior-gt-pro
  brand: KAABO
  model: Wolf Warrior GT Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  powerW: 4000
  massKg: 52
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: kingsong-n12-pro
  brand: Kingsong
  model: N12 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 1000
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: kugoo-kirin-m3
  brand: Kugoo
  model: Kirin M3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 500
  massKg: 22
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: kugoo-kirin-m4-pro
  brand: Kugoo
  model: Kirin M4 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 500
  massKg: 22.6
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kugoo-kirin-s1-pro
  brand: Kugoo
  model: Kirin S1 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 30
  powerW: 350
  massKg: 11
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: kugoo-kirin-s4
  brand: Kugoo
  model: Kirin S4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 35
  powerW: 350
  massKg: 13.5
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: kugoo-s1
  brand: Kugoo
  model: S1
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 25
  powerW: 350
  massKg: 12.2
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: kuickwheel-f1
  brand: KUICKWHEEL
  model: F1
  certificateStatus: unknown
  sourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/4d7a9dbc0fb5c76a6a198e0e10103b43b94065f8/config/imports/kuickwheel-full6-ajout.json
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/4d7a9dbc0fb5c76a6a198e0e10103b43b94065f8/config/imports/kuickwheel-full6-ajout.json
  figuresTrust: comparator

- id: kukirin-c1-pro
  brand: KUKIRIN
  model: C1 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 500
  massKg: 32.5
  wheelInch: 14
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: kukirin-g2-master
  brand: KUKIRIN
  model: G2 Master
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 60
  powerW: 2000
  massKg: 33.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kukirin-g3
  brand: KUKIRIN
  model: G3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 1200
  massKg: 31
  wheelInch: 10.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: kukirin-g3-pro
  brand: KUKIRIN
  model: G3 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 65
  powerW: 2400
  massKg: 39.6
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: kukirin-m5-pro
  brand: KUKIRIN
  model: M5 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 52
  powerW: 1000
  massKg: 36.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: lamborghini-al1
  brand: Lamborghini
  model: AL1
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 13
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: megawheels-s1
  brand: Megawheels
  model: S1
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 23
  powerW: 250
  massKg: 7.8
  wheelInch: 5.5
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: minimotors-speedway-leger
  brand: MINIMOTORS
  model: Speedway Leger
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 20.5
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: minimotors-speedway-leger-pro
  brand: MINIMOTORS
  model: Speedway Leger Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 600
  massKg: 20
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: minimotors-speedway-mini-5
  brand: MINIMOTORS
  model: Speedway Mini 5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 500
  massKg: 20
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: mv-agusta-rapido-serie-oro
  brand: MV Agusta
  model: Rapido Serie Oro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 20
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: nami-blast
  brand: Nami
  model: Blast
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 70
  powerW: 2000
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: nami-blast-max
  brand: Nami
  model: Blast Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 80
  powerW: 3000
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: nami-burn-e-2-max
  brand: Nami
  model: Burn-E 2 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 95
  powerW: 3000
  massKg: 47
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: nami-stellar-2024
  brand: Nami
  model: Stellar (2024)
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 1000
  massKg: 25.5
  wheelInch: 9
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: navee-s65
  brand: NAVEE
  model: S65
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 24.3
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: niu-kqi1-sport
  brand: NIU
  model: KQi1 Sport
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 250
  massKg: 14.6
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
  figuresTrust: comparator

- id: niu-kqi3-max
  brand: NIU
  model: KQi3 Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 450
  massKg: 21
  wheelInch: 9.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: niu-kqi3-sport
  brand: NIU
  model: KQi3 Sport
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 18.4
  wheelInch: 9.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p7.ts
  figuresTrust: comparator

- id: okai-es10
  brand: OKAI
  model: ES10
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 15
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: okai-es30
  brand: OKAI
  model: ES30
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: okai-neon
  brand: OKAI
  model: Neon
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 250
  massKg: 17.6
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: okai-neon-pro
  brand: OKAI
  model: Neon Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 33
  powerW: 350
  massKg: 21
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: olsson-rhino
  brand: OLSSON
  model: Rhino
  certificateStatus: unknown
  sourceRef: https://www.diariodecadiz.es/vivir_en_cadiz/mejores-patinetes-electricos-euros-OCU_0_1790222461.html
  updatedAt: 2027-01-08
  massKg: 15.7
  figuresSourceRef: https://www.diariodecadiz.es/vivir_en_cadiz/mejores-patinetes-electricos-euros-OCU_0_1790222461.html
  figuresTrust: press

- id: pure-electric-air-4
  brand: Pure Electric
  model: Air 4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 16.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-4-pro
  brand: Pure Electric
  model: Air 4 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-5
  brand: Pure Electric
  model: Air 5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p1.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p1.ts
  figuresTrust: comparator

- id: pure-electric-air-6
  brand: Pure Electric
  model: Air 6
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  massKg: 21.4
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-6-pro-plus
  brand: Pure Electric
  model: Air 6 Pro+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  massKg: 23
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-6-ultra
  brand: Pure Electric
  model: Air 6 Ultra
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-6-ultra-max
  brand: Pure Electric
  model: Air 6 Ultra Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-air-go
  brand: Pure Electric
  model: Air Go
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: pure-electric-air-pro-2-gen
  brand: Pure Electric
  model: Air Pro (2.ª gen)
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 16.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: pure-electric-air-pro-lr
  brand: Pure Electric
  model: Air Pro LR
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: pure-electric-escape-pro-plus
  brand: Pure Electric
  model: Escape Pro+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-escape-ultra-max
  brand: Pure Electric
  model: Escape Ultra Max
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

- id: pure-electric-x-mclaren
  brand: Pure Electric
  model: x McLaren
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p8.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: ruptor-r3
  brand: Ruptor
  model: R3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 800
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: ninebot-e25e
  brand: Ninebot
  model: E25E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14.4
  wheelInch: 9
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ninebot-f40e
  brand: Ninebot
  model: F40E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.1
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-d28e
  brand: Ninebot
  model: KickScooter D28E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 15.3
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-d38e
  brand: Ninebot
  model: KickScooter D38E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.3
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-e22e
  brand: Ninebot
  model: KickScooter E22E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 300
  massKg: 13.5
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-e25d
  brand: Ninebot
  model: KickScooter E25D
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14.3
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-e45d
  brand: Ninebot
  model: KickScooter E45D
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 300
  massKg: 16.4
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: ninebot-kickscooter-es1
  brand: Ninebot
  model: KickScooter ES1
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 20
  powerW: 250
  massKg: 11.3
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: ninebot-kickscooter-es4
  brand: Ninebot
  model: KickScooter ES4
  certificateStatus: unknown
  sourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  verifiedAt: 2021-04-28
  maxSpeedKmh: 25
  powerW: 300
  massKg: 14
  wheelInch: 7.5
  brakes: 2
  figuresSourceRef: https://github.com/AOMDiputacio/gatsby-starter-netlify-cms/blob/206ec3518bc94ec57ee7e83fbf82dbfef6ceb154/src/pages/article/base-de-datos-de-todos-patinetes-electricos-analizados.md
  figuresTrust: comparator

- id: ninebot-kickscooter-f65
  brand: Ninebot
  model: KickScooter F65
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 400
  massKg: 21.8
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: segway-kickscooter-gt1e
  brand: SEGWAY
  model: KickScooter GT1E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 47.6
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: segway-kickscooter-p100se
  brand: SEGWAY
  model: KickScooter P100SE
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 650
  massKg: 32.9
  wheelInch: 10.5
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: segway-kickscooter-p65e
  brand: SEGWAY
  model: KickScooter P65E
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 28
  wheelInch: 10.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: smartgyro-xtreme
  brand: SMARTGYRO
  model: Xtreme
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 24
  powerW: 250
  massKg: 10
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: smartgyro-xtreme-pro
  brand: SMARTGYRO
  model: Xtreme Pro
  certificateStatus: unknown
  sourceRef: https://jorgemora.es/analisis-del-xtreme-pro-de-smartgyro-un-patinete-espanol-mas-grande-y-estable/
  updatedAt: 2027-01-08
  massKg: 15
  figuresSourceRef: https://jorgemora.es/analisis-del-xtreme-pro-de-smartgyro-un-patinete-espanol-mas-grande-y-estable/
  figuresTrust: press

- id: smartgyro-xtreme-xd
  brand: SMARTGYRO
  model: Xtreme XD
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/blog-posts-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  factoryCodes: [ SG27-132 ]
  maxSpeedKmh: 24
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/blog-posts-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: soflow-so-one-plus
  brand: SoFlow
  model: SO ONE+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 17
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: soflow-so2-air-gen-3
  brand: SoFlow
  model: SO2 Air Gen 3
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: soflow-so4-pro
  brand: SoFlow
  model: SO4 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 17
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: soflow-so4-pro-gen-2
  brand: SoFlow
  model: SO4 Pro Gen 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: soflow-so4-pro-gt
  brand: SoFlow
  model: SO4 Pro GT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: sxt-beast-pro
  brand: SXT
  model: Beast Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 85
  powerW: 3000
  massKg: 39.9
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: sxt-buddy-pro-ekfv
  brand: SXT
  model: Buddy Pro eKFV
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 21.8
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: sxt-h10-ekfv
  brand: SXT
  model: H10 eKFV
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 340
  massKg: 14.8
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: sxt-h20-ekfv
  brand: SXT
  model: H20 eKFV
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 20.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: sxt-light-gt
  brand: SXT
  model: Light GT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 500
  massKg: 11.9
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: sxt-light-plus-v
  brand: SXT
  model: Light Plus V
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 20
  powerW: 500
  massKg: 11.2
  wheelInch: 8
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: sxt-quick-4
  brand: SXT
  model: Quick 4
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 600
  massKg: 22.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: teverun-blade-gt
  brand: TEVERUN
  model: Blade GT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  verifiedAt: 2026-10-01
  powerW: 5000
  massKg: 32
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-prioridad-20261014.ts
  figuresTrust: comparator

- id: teverun-blade-q
  brand: TEVERUN
  model: Blade Q
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 33
  massKg: 24
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: teverun-blade-q-pro
  brand: TEVERUN
  model: Blade Q Pro
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  powerW: 700
  massKg: 24
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: teverun-fighter-11-plus
  brand: TEVERUN
  model: Fighter 11+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 85
  powerW: 3200
  wheelInch: 11
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p3.ts
  figuresTrust: comparator

- id: teverun-fighter-supreme-7260r
  brand: TEVERUN
  model: Fighter Supreme 7260R
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 120
  powerW: 5000
  massKg: 64
  wheelInch: 13
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: teverun-tetra
  brand: TEVERUN
  model: Tetra
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 6000
  wheelInch: 13
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p10.ts
  figuresTrust: comparator

- id: urban-glide-100-shark
  brand: URBAN GLIDE
  model: 100 Shark
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 700
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-1000gt-2x2
  brand: URBAN GLIDE
  model: 1000GT 2x2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 2000
  massKg: 33.5
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-500ct
  brand: URBAN GLIDE
  model: 500CT
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-all-road-2
  brand: URBAN GLIDE
  model: All Road 2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 22
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: urban-glide-all-road-5
  brand: URBAN GLIDE
  model: All Road 5
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 800
  massKg: 27.6
  wheelInch: 10
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: urban-glide-all-road-6-2x2
  brand: URBAN GLIDE
  model: All Road 6 2x2
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 1600
  massKg: 30
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-e-cross-one
  brand: URBAN GLIDE
  model: E-Cross One
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 600
  massKg: 22
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-ecross-go
  brand: URBAN GLIDE
  model: eCross Go
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  massKg: 22
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: urban-glide-eon-x
  brand: URBAN GLIDE
  model: EON X
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  powerW: 2200
  wheelInch: 12
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-ride-100-city
  brand: URBAN GLIDE
  model: Ride 100 City
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 700
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-urbanride-85-city
  brand: URBAN GLIDE
  model: UrbanRide 85 City
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: urban-glide-urbanride-85-plus
  brand: URBAN GLIDE
  model: UrbanRide 85+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p6.ts
  figuresTrust: comparator

- id: velocifero-mad-2000w
  brand: Velocifero
  model: MAD 2000W
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 50
  powerW: 2000
  massKg: 48
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: velocifero-minimad-plus-500w
  brand: Velocifero
  model: MiniMad+ 500W
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 500
  massKg: 27
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: velocifero-vlf-mad-1000w
  brand: Velocifero
  model: VLF Mad 1000W
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 40
  powerW: 1000
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: vsett-10-plus
  brand: Vsett
  model: 10+
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 70
  powerW: 2800
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: vsett-10-plus-apex
  brand: Vsett
  model: 10+ Apex
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 80
  massKg: 40
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: vsett-11-plus-super
  brand: Vsett
  model: 11+ Super
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 4000
  wheelInch: 11
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: vsett-8
  brand: Vsett
  model: '8'
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 500
  massKg: 19.5
  wheelInch: 8
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: vsett-8-plus
  brand: Vsett
  model: 8 Plus
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  massKg: 20.8
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

- id: vsett-9
  brand: Vsett
  model: '9'
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 650
  massKg: 26
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: vsett-9-apex
  brand: Vsett
  model: 9 Apex
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  verifiedAt: 2026-10-01
  massKg: 29.5
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p2.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: vsett-9-plus-lite
  brand: Vsett
  model: 9+ Lite
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  powerW: 1300
  massKg: 25
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: vsett-9-plus-r
  brand: Vsett
  model: 9+R
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 53
  powerW: 1300
  massKg: 25
  wheelInch: 8.5
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-base.ts
  figuresTrust: comparator

- id: wispeed-c10-40-pro
  brand: WISPEED
  model: C10-40 Pro
  certificateStatus: unknown
  sourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.9
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  figuresTrust: comparator

- id: wispeed-c10-55-max
  brand: WISPEED
  model: C10-55 Max
  certificateStatus: unknown
  sourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 19.2
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  figuresTrust: comparator

- id: wispeed-x1050-max
  brand: WISPEED
  model: X1050 Max
  certificateStatus: unknown
  sourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 17.5
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/nolandiliegro-ops/piecestrottinettes.fr/blob/e485ccbe965cf64f1576d6bd6e85f3340a794033/config/imports/wispeed-full-ajout.json
  figuresTrust: comparator

- id: zeeclo-elektra
  brand: Zeeclo
  model: Elektra
  certificateStatus: unknown
  sourceRef: https://www.electromarket.com/noticia/22213/un-patinete-electrico-estable-que-se-disfruta.html
  verifiedAt: 2020-11-18
  factoryCodes: [ U230 ]
  maxSpeedKmh: 30
  powerW: 350
  massKg: 20
  wheelInch: 10
  figuresSourceRef: https://www.electromarket.com/noticia/22213/un-patinete-electrico-estable-que-se-disfruta.html
  figuresTrust: press

- id: zero-10
  brand: Zero
  model: '10'
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 48
  powerW: 1000
  massKg: 24
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: zero-10x
  brand: Zero
  model: 10X
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 65
  powerW: 2000
  massKg: 35
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

# maxSpeedKmh withheld: the source's 25 km/h is probably a limited speed.
- id: zero-11x
  brand: Zero
  model: 11X
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  verifiedAt: 2026-10-01
  powerW: 3200
  massKg: 52
  wheelInch: 11
  brakes: 3
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p11.ts
  figuresTrust: comparator

- id: zero-8x
  brand: Zero
  model: 8X
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 55
  powerW: 1600
  massKg: 33
  wheelInch: 8
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p12.ts
  figuresTrust: comparator

- id: zero-9
  brand: Zero
  model: '9'
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 45
  powerW: 600
  massKg: 18.5
  wheelInch: 9
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p9.ts
  figuresTrust: comparator

- id: zwheel-e12
  brand: ZWHEEL
  model: E12
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  wheelInch: 10
  brakes: 2
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: zwheel-e9d
  brand: ZWHEEL
  model: E9D
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 11
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator

- id: zwheel-e9t
  brand: ZWHEEL
  model: E9T
  certificateStatus: unknown
  sourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  verifiedAt: 2026-10-01
  maxSpeedKmh: 25
  powerW: 350
  massKg: 16.5
  wheelInch: 8.5
  figuresSourceRef: https://github.com/danielsanchezverdasco-art/recurretumulta/blob/828f05e28af06b1c402a9a7d58ca699db7f4bc12/src/lib/comparador-patinetes-exp-p5.ts
  figuresTrust: comparator
