# Brands as people know them, for the scanner and Search. A brand with no row here goes by the catalog's spelling.
# The fields are explained in docs/scan-matching.md.

- id: 5th-wheel
  name: 5th Wheel

- id: acer
  name: Acer

- id: adasmart
  name: Adasmart

- id: aovopro
  name: AOVOPRO
  spellings: [Aovo]

- id: aprilia
  name: Aprilia

- id: ausom
  name: Ausom

- id: bird
  name: Bird

- id: bmov
  name: BMOV

- id: bmw
  name: BMW

- id: bogist
  name: Bogist

- id: bolt
  name: Bolt

- id: brigmton
  name: Brigmton

- id: cecotec
  name: Cecotec
  featured: 4
  optionalWords: [Bongo, Serie]

- id: city-wheel
  name: City Wheel

- id: cityboard
  name: Cityboard

- id: coyote
  name: Coyote

- id: currus
  name: Currus

- id: d-fly
  name: D-Fly

- id: decathlon
  name: Decathlon
  family: decathlon

- id: denver
  name: Denver

- id: dualtron
  name: Dualtron
  featured: 8
  family: minimotors
  lines: [DT, Mini Special]
  optionalWords: [DT]

- id: ducati
  name: Ducati

- id: e-twow
  name: E-TWOW

- id: ecogyro
  name: Ecogyro

- id: ecoxtrem
  name: Ecoxtrem

- id: egret
  name: Egret

- id: emtransit
  name: EmTransit
  spellings: [EmTransit B.V]

- id: engwe
  name: Engwe

- id: etric
  name: ETRiC

- id: evercross
  name: Evercross

- id: fiat
  name: Fiat

- id: hiboy
  name: Hiboy

- id: hikerboy
  name: Hikerboy

- id: hiley
  name: Hiley

- id: hitway
  name: Hitway

- id: hopp
  name: Hopp

- id: hoppy
  name: Hoppy

- id: ice
  name: ICe

- id: ienyrid
  name: iENYRID

- id: infiniton
  name: Infiniton

- id: inmotion
  name: Inmotion

- id: inokim
  name: Inokim

- id: iscooter
  name: iScooter

- id: isinwheel
  name: iSinwheel

- id: jeep
  name: Jeep

- id: joyor
  name: Joyor

- id: kaabo
  name: Kaabo

- id: kamikaze
  name: Kamikaze

- id: kingsong
  name: Kingsong

- id: kugoo
  name: Kugoo
  optionalWords: [Kirin]

- id: kuickwheel
  name: Kuickwheel

- id: kukirin
  name: KuKirin
  spellings: [Kirin]
  featured: 9

- id: lamborghini
  name: Lamborghini
  spellings: [Automobili Lamborghini]

- id: lime
  name: Lime

- id: masscity
  name: Masscity

- id: megawheels
  name: Megawheels

- id: minimotors
  name: Minimotors
  spellings: [Minimotors Speedway]
  family: minimotors
  badges: [dualtron]

- id: mooevo
  name: Mooevo

- id: mtr-bikes
  name: MTR Bikes
  spellings: [MTR]

- id: mv-agusta
  name: MV Agusta

- id: nami
  name: Nami

- id: navee
  name: Navee
  featured: 6
  optionalWords: [E]

- id: ninebot
  name: Ninebot
  featured: 3
  family: segway-ninebot
  optionalWords: [E]

- id: niu
  name: NIU
  featured: 7

- id: nuwa
  name: Nuwa
  spellings: [Nuwa Avatar Excellence]

- id: nuxco
  name: Nuxco

- id: odyssr
  name: Odyssr

- id: okai
  name: Okai

- id: olsson
  name: Olsson
  spellings: [Olsson and Brothers]

- id: oxelo
  name: Oxelo
  family: decathlon

- id: platum
  name: Platum
  badges: [ducati, jeep, lamborghini]

- id: prixton
  name: Prixton

- id: pure-electric
  name: Pure Electric
  spellings: [Pure]

- id: rcb
  name: RCB

- id: red-bull-racing
  name: Red Bull Racing
  spellings: [Red Bull]

- id: reebok
  name: Reebok

- id: ridemovi
  name: Ridemovi

- id: rovoron
  name: Rovoron

- id: ruptor
  name: Ruptor

- id: sabway
  name: Sabway

- id: seat
  name: SEAT

- id: segway
  name: Segway
  featured: 2
  spellings: [Segway-Ninebot]
  family: segway-ninebot

- id: skateflash
  name: SkateFlash

- id: smartgyro
  name: smartGyro
  featured: 5

- id: soflow
  name: SoFlow

- id: superpedestrian
  name: Superpedestrian

- id: sxt
  name: SXT

- id: teverun
  name: Teverun

- id: thetatau
  name: Thetatau
  badges: [kaabo]

- id: tier
  name: Tier

- id: tromber
  name: Tromber

- id: urban-glide
  name: Urban Glide
  optionalWords: [Ride]

- id: vankus
  name: Vankus
  badges: [dualtron, teverun]

- id: velocifero
  name: Velocifero

- id: vmax
  name: VMAX

- id: voi
  name: Voi

- id: voltrock
  name: Voltrock

- id: vsett
  name: Vsett

- id: weped
  name: Weped

- id: wispeed
  name: Wispeed

- id: xiaomi
  name: Xiaomi
  featured: 1
  spellings: [Mijia]

- id: xtreme-motorsport
  name: Xtreme Motorsport
  spellings: [Xtreme]

- id: yadea
  name: Yadea

- id: youin
  name: Youin

- id: zeeclo
  name: Zeeclo

- id: zero
  name: Zero

- id: zwheel
  name: Zwheel
  featured: 10
