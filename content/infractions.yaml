# Infractions, in the order that the app shows them. Leave out "severity" where the law gives no class.
# Where a class or an amount comes from practice and not from the statute, say that it is reported.
# The fields are explained in docs/rules.md.

- id: no-certificate
  severity: serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ certificate, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  topic: certificate
  amount: 200
  reducedAmount: 100
  amountReported: true
  dgtCodes: [ VEH 22 B-2 5A ]
  immobilisation: no
  title: Riding without a certificate
  gist: €200, as reported; for older scooters, once their allowance ends
  description: >-
    Riding a scooter that needs a circulation certificate and has none. For scooters marketed before
    ${cut-off}, it is reported to apply once their allowance ends, on ${deadline} or the day after.


    The class and amount are the traffic authority's practice, as police guides report it. They say that the
    fines for no registration and no label are not added on top.
  fineRangeText: €200, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.a
  keywords: uncertified, not certified, not approved
  translations:
    es:
      title: Circular sin certificado
      gist: 200 €, según lo publicado; a los antiguos, al acabar su moratoria
      description: >-
        Circular con un patinete que necesita certificado de circulación y no lo tiene. Según lo publicado, a
        los comercializados antes del ${cut-off} se les aplica al acabar su moratoria, el ${deadline} o al día
        siguiente.


        La calificación y el importe son el criterio de la DGT, según las guías policiales. Indican que no se
        le suman las multas por falta de inscripción y de etiqueta.
      fineRangeText: 200 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.a
      keywords: no homologado, sin homologar, sin homologación, no certificado

- id: not-a-vmp
  severity: very_serious
  effectiveFrom: 2021-01-02
  relatedRuleIds: [ top-speed, seat, too-fast-no-allowance ]
  topic: performance
  amount: 500
  reducedAmount: 250
  dgtCodes: [ VEH 1.1 5B ]
  immobilisation: yes
  title: Riding a machine that is not a VMP
  gist: €500, and it is immobilised
  description: >-
    Driving a vehicle without the permit that it needs. Police guides report that this is the charge for a
    scooter that is not a personal mobility vehicle (VMP), such as one built to exceed 25 km/h.


    The vehicle is immobilised until it has that permit. One built to exceed 25 km/h also needs motor
    insurance, whatever it weighs, and having none is a separate fine of €601–3,005.
  fineRangeText: €500
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), articles 1.1 and 1.2; Traffic and Road Safety Law
    (Royal Legislative Decree 6/2015), articles 77.l and 104.1.a
  keywords: too fast, over 25 km/h, no vehicle permit, unauthorised vehicle, moped, illegal scooter
  translations:
    es:
      title: Circular con un aparato que no es un VMP
      gist: 500 €, y queda inmovilizado
      description: >-
        Circular con un vehículo sin la autorización que necesita. Según las guías policiales, así se denuncia
        un patinete que no es un vehículo de movilidad personal (VMP), como uno fabricado para superar los 25
        km/h.


        El vehículo queda inmovilizado hasta que tenga esa autorización. Uno fabricado para superar los 25
        km/h necesita además un seguro de vehículo a motor, pese lo que pese, y no tenerlo es otra multa, de
        601–3.005 €.
      fineRangeText: 500 €
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículos 1.1 y 1.2; Ley de Tráfico y
        Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.l y 104.1.a
      keywords: más de 25 km/h, sin autorización administrativa, ciclomotor, patinete ilegal, falso VMP

- id: no-insurance
  effectiveFrom: 2026-01-02
  relatedRuleIds: [ insurance ]
  topic: paperwork
  amount: 300
  reducedAmount: 150
  amountReported: true
  dgtCodes: [ SDA 5A ]
  immobilisation: yes
  title: No insurance
  gist: Usually €300, as reported, and the scooter is impounded
  description: >-
    Not having the compulsory insurance for a light vehicle: under 25 kg and no faster than 25 km/h, or
    heavier but no faster than 14 km/h. One built to exceed 25 km/h gets the higher fine for motor vehicles,
    whatever it weighs.


    The law sets the range. Police guides report a usual fine of €300 if you are riding it, and differ on the
    amount if you are not (code SDA 5B). They also report that a light scooter which lacks its certificate,
    registration or label does not get this fine.


    The vehicle is also barred from the road, and impounded or sealed at the owner's cost: for one month, or
    three on a repeat. It is released only on proof of insurance.


    Registration opened on 30 January 2026, and DGT is reported to have said that the duty could not be
    enforced before then.
  fineRangeText: €200.33–1,001.67
  legalRef: >-
    Law 5/2025, on vehicle insurance, first additional provision, sections 6 and 6.a; Motor Liability and
    Insurance Law (Royal Legislative Decree 8/2004), articles 3.1.a, 3.1.b and 3.1.c
  keywords: uninsured, expired insurance, impounded, sealed, SDA 5B
  translations:
    es:
      title: No tener seguro
      gist: Suele ser de 300 €, según lo publicado, y el patinete queda en depósito
      description: >-
        No tener el seguro obligatorio de un vehículo ligero: de menos de 25 kg y hasta 25 km/h, o más pesado
        si no pasa de 14 km/h. A uno fabricado para superar los 25 km/h le corresponde la multa de los
        vehículos a motor, más alta, pese lo que pese.


        La ley fija la horquilla. Según las guías policiales, la multa habitual es de 300 € si vas circulando;
        discrepan sobre el importe si no circulas (código SDA 5B). También indican que esta multa no se impone
        a un patinete ligero al que le falte el certificado, la inscripción o la etiqueta.


        Además, el vehículo no puede circular y queda en depósito o precintado a cargo de su propietario: un
        mes, o tres si reincide. Solo se recupera acreditando el seguro.


        El registro abrió el 30 de enero de 2026 y, según lo publicado, la DGT indicó que el seguro no era
        exigible antes.
      fineRangeText: 200,33–1.001,67 €
      legalRef: >-
        Ley 5/2025, sobre el seguro de vehículos, disposición adicional primera, apartados 6 y 6.a; Ley sobre
        responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto Legislativo
        8/2004), artículos 3.1.a, 3.1.b y 3.1.c
      keywords: sin asegurar, seguro caducado, no SOA, depósito, precinto

- id: no-insurance-heavy
  relatedRuleIds: [ insurance-heavy ]
  topic: paperwork
  amount: 800
  reducedAmount: 400
  amountReported: true
  dgtCodes: [ SDA 5N ]
  immobilisation: yes
  title: No insurance, over 25 kg or over 25 km/h
  gist: Usually €800, as reported, and the scooter is impounded
  description: >-
    Not having motor insurance for a scooter that weighs over 25 kg and can exceed 14 km/h, or for one built
    to exceed 25 km/h, whatever it weighs. It has applied since late January 2026.


    The law sets the range. Police guides report usual fines of €800 if you are riding it and €610 if not
    (code SDA 5O, or €305 reduced).


    The vehicle is also barred from the road, and impounded or sealed at the owner's cost: for one month, or
    three on a repeat. It is released only on proof of insurance.
  fineRangeText: €601–3,005
  legalRef: >-
    Motor Liability and Insurance Law (Royal Legislative Decree 8/2004), articles 1 bis, 3.1.a, 3.1.b and 3.1.c
  keywords: uninsured heavy scooter, SDA 5O
  translations:
    es:
      title: No tener seguro, con más de 25 kg o de 25 km/h
      gist: Suele ser de 800 €, según lo publicado, y el patinete queda en depósito
      description: >-
        No tener el seguro de vehículo a motor de un patinete que pesa más de 25 kg y puede superar los 14
        km/h, o de uno fabricado para superar los 25 km/h, pese lo que pese. Se aplica desde finales de enero
        de 2026.


        La ley fija la horquilla. Según las guías policiales, la multa habitual es de 800 € si vas circulando
        y de 610 € si no (código SDA 5O; 305 € con reducción).


        Además, el vehículo no puede circular y queda en depósito o precintado a cargo de su propietario: un
        mes, o tres si reincide. Solo se recupera acreditando el seguro.
      fineRangeText: 601–3.005 €
      legalRef: >-
        Ley sobre responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto
        Legislativo 8/2004), artículos 1 bis, 3.1.a, 3.1.b y 3.1.c
      keywords: pesado sin seguro, depósito, precinto

- id: not-registered
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ registration ]
  topic: paperwork
  amount: 100
  reducedAmount: 50
  amountReported: true
  dgtCodes: [ VEH 22 B-2 5B ]
  immobilisation: no
  title: Riding an unregistered scooter
  description: >-
    Riding a scooter that is not in the traffic authority's register. The class and amount are its practice,
    as police guides report it. They say that the fine for no label is not added on top.
  fineRangeText: €100, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.b
  keywords: not registered, no registration
  translations:
    es:
      title: Circular sin inscribir el patinete
      description: >-
        Circular con un patinete que no está inscrito en el registro de la DGT. La calificación y el importe
        son su criterio, según las guías policiales. Indican que no se le suma la multa por falta de etiqueta.
      fineRangeText: 100 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.b
      keywords: no inscrito, sin inscripción, sin registrar, sin registro, sin matricular, sin matrícula

- id: no-label
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ label, marking-plate ]
  topic: paperwork
  amount: 80
  reducedAmount: 40
  amountReported: true
  dgtCodes: [ VEH 22 B-2 5C ]
  immobilisation: no
  title: Label or plate missing
  description: >-
    Riding without the registration label or the maker's plate, or with either out of view. The class and
    amount are the traffic authority's practice, as police guides report it.


    An older scooter without a certificate has no maker's plate. Police guides ask for the plate only on
    certified scooters, and for the label on all.
  fineRangeText: €80, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.c
  keywords: no label, no sticker, no plate, hidden, unreadable
  translations:
    es:
      title: Ir sin etiqueta o sin placa
      description: >-
        Circular sin la etiqueta identificativa o la placa de marcaje, o sin llevarlas a la vista. La
        calificación y el importe son el criterio de la DGT, según las guías policiales.


        Un patinete antiguo sin certificado no tiene placa de marcaje. Las guías policiales exigen la placa
        solo a los certificados, y la etiqueta a todos.
      fineRangeText: 80 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.c
      keywords: sin pegatina, sin distintivo, sin chapa, tapada, ilegible

- id: no-helmet
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ helmet ]
  topic: protection
  amount: 200
  reducedAmount: 100
  dgtCodes: [ CIR 118.3 5D ]
  immobilisation: possible
  title: No helmet
  description: >-
    Riding without a helmet, or with one that is not properly worn. The police may also immobilise the scooter.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.h; General Traffic Regulations
    (Royal Decree 1428/2003), article 118.3
  keywords: unfastened helmet
  translations:
    es:
      title: Ir sin casco
      description: >-
        Circular sin casco o llevarlo mal puesto. La policía puede además inmovilizar el patinete.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.h; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 118.3
      keywords: casco desabrochado, casco sin abrochar

- id: riding-on-pavement
  severity: minor
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ pavements, pedestrian-zones ]
  topic: places
  amount: 100
  reducedAmount: 50
  amountReported: true
  dgtCodes: [ CIR 152.1 5A ]
  immobilisation: no
  title: Riding on the pavement
  description: >-
    Riding on a pavement. It is reported to be a minor offence in DGT's list, but in town the council sets the
    fine, so **the amount depends on where you are**. Reported amounts include €500 in Barcelona and €90 in
    Palma (both in 2025), and €80 in Torrevieja (October 2026).
  fineRangeText: €100 in DGT's list, as reported; by-laws vary, up to €500
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 25.5; General Traffic Regulations
    (Royal Decree 1428/2003), article 152.1
  translations:
    es:
      title: Circular por la acera
      description: >-
        Circular por una acera. Según lo publicado, es leve en la relación de infracciones de la DGT, pero en
        ciudad multa el ayuntamiento, así que **el importe depende de dónde estés**. Se han publicado importes
        de 500 € en Barcelona y 90 € en Palma (ambos en 2025), y de 80 € en Torrevieja (octubre de 2026).
      fineRangeText: 100 € para la DGT, según lo publicado; las ordenanzas varían, hasta 500 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 25.5; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 152.1

- id: carrying-passenger
  severity: minor
  effectiveFrom: 2021-01-02
  relatedRuleIds: [ passengers ]
  topic: rider
  amount: 80
  maxAmount: 100
  reducedAmount: 40
  maxReducedAmount: 50
  amountReported: true
  immobilisation: no
  title: Carrying a passenger
  description: >-
    Riding with someone else on the scooter. It is reported to be a minor offence as a rule, and a serious one
    in some by-laws.
  fineRangeText: Usually up to €100; €200 in some municipalities
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 9.1
  translations:
    es:
      title: Llevar pasajero
      description: >-
        Circular con otra persona en el patinete. Según lo publicado, suele ser una infracción leve, y en
        algunas ordenanzas es grave.
      fineRangeText: Normalmente hasta 100 €; 200 € en algunos municipios
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 9.1

- id: under-age
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ minimum-age ]
  topic: rider
  amount: 200
  reducedAmount: 100
  amountReported: true
  dgtCodes: [ CIR 155.3 5A ]
  immobilisation: no
  title: Riding under the minimum age
  description: >-
    Riding before the age of 15. The class and amount are the traffic authority's practice, as police guides
    report it. Parents or guardians are jointly liable for the fine.
  fineRangeText: €200, as reported
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 155.3
  keywords: underage, minor
  translations:
    es:
      title: Conducir sin tener la edad mínima
      description: >-
        Conducir antes de cumplir los 15 años. La calificación y el importe son el criterio de la DGT, según
        las guías policiales. Los padres o tutores responden solidariamente de la multa.
      fineRangeText: 200 €, según lo publicado
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.3
      keywords: menor de edad, menor de 15

- id: phone-in-hand
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ phone ]
  topic: rider
  amount: 200
  reducedAmount: 100
  title: Phone in hand
  description: >-
    Holding or handling a phone or navigator while you ride.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.g
  translations:
    es:
      title: Llevar el móvil en la mano
      description: >-
        Sujetar o manejar el móvil o el navegador mientras conduces.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.g

- id: wearing-earphones
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ earphones ]
  topic: rider
  amount: 200
  reducedAmount: 100
  dgtCodes: [ CIR 18.2 5C ]
  immobilisation: no
  title: Wearing earphones
  description: >-
    Riding with earphones or headphones.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.f
  translations:
    es:
      title: Llevar auriculares
      description: >-
        Conducir con auriculares o cascos de audio.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.f

- id: over-alcohol-limit
  severity: very_serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ alcohol ]
  topic: rider
  amount: 500
  maxAmount: 1000
  reducedAmount: 250
  maxReducedAmount: 500
  immobilisation: yes
  title: Over the alcohol limit
  description: >-
    Riding with more alcohol than the limit allows. The fine is €500, or €1,000 if you are over double the
    limit or were fined for it in the past year.
  fineRangeText: €500 or €1,000
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.c and 80.2.a
  keywords: positive breath test
  translations:
    es:
      title: Superar la tasa de alcohol
      description: >-
        Conducir con más alcohol del permitido. La multa es de 500 €, o de 1.000 € si superas el doble de la
        tasa o ya te sancionaron por lo mismo en el último año.
      fineRangeText: 500 o 1.000 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.c y 80.2.a
      keywords: positivo en alcoholemia

- id: drugs-or-refused-test
  severity: very_serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ drugs ]
  topic: rider
  amount: 1000
  reducedAmount: 500
  dgtCodes: [ LSV 14.1 5A, LSV 14.2 5A ]
  immobilisation: yes
  title: Drugs, or refusing a test
  description: >-
    Riding with drugs in your body, or refusing an alcohol or drug test.
  fineRangeText: €1,000
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.c, 77.d and 80.2.a
  keywords: refusal, positive drug test
  translations:
    es:
      title: Drogas o negarte a la prueba
      description: >-
        Conducir con drogas en el organismo o negarte a una prueba de alcohol o drogas.
      fineRangeText: 1.000 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.c, 77.d y 80.2.a
      keywords: negativa, negarse a soplar, positivo en drogas

- id: dangerous-defect
  severity: very_serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ tampering, top-speed, tamper-proof ]
  topic: performance
  amount: 500
  reducedAmount: 250
  dgtCodes: [ VEH 22 B-2 5D ]
  immobilisation: possible
  title: Tampering or a dangerous defect
  description: >-
    Riding a vehicle with a defect that gravely affects road safety. Police guides give a defeated speed
    limiter and changes to the structure as examples.
  fineRangeText: €500
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 77.ll
  keywords: derestricted, modified, structural change
  translations:
    es:
      title: Patinete trucado o con un defecto peligroso
      description: >-
        Circular con un vehículo cuyo defecto afecta gravemente a la seguridad vial. Las guías policiales
        ponen como ejemplos anular el limitador de velocidad y modificar la estructura.
      fineRangeText: 500 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 77.ll
      keywords: deslimitado, manipulado, modificado, reforma

- id: ignoring-priority
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ pedestrian-priority ]
  topic: traffic
  amount: 200
  reducedAmount: 100
  title: Jumping a red light or not giving way
  description: >-
    Ignoring a red light, a stop or give-way sign, or a pedestrian's priority.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.c, 76.k and 76.l
  keywords: traffic light, run a red light, stop sign, yield, junction
  translations:
    es:
      title: Saltarte un semáforo o no ceder el paso
      description: >-
        No respetar un semáforo en rojo, un stop, un ceda el paso o la prioridad de un peatón.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.c, 76.k y 76.l
      keywords: semáforo en rojo, saltarse, stop, ceda el paso, cruce, intersección

- id: lights-off
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ lights-at-night, daytime-lights ]
  topic: protection
  amount: 200
  reducedAmount: 100
  dgtCodes: [ CIR 155.5 5A ]
  immobilisation: no
  title: Riding with the lights off
  description: >-
    Riding without lights when they are required: at night, in tunnels and underpasses, and by day in poor
    visibility, such as fog or heavy rain. They are reported to be required at all hours from 1 October 2027.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.e
  keywords: no lights, unlit
  translations:
    es:
      title: Circular con las luces apagadas
      description: >-
        Circular sin luces cuando son obligatorias: de noche, en túneles y pasos inferiores, y de día con poca
        visibilidad, como con niebla o lluvia intensa. Según lo publicado, desde el 1 de octubre de 2027 son
        obligatorias a todas horas.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.e
      keywords: sin luces, sin luz, sin alumbrado

- id: no-reflective-item
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ reflective-item, work-vest ]
  topic: protection
  amount: 200
  reducedAmount: 100
  dgtCodes: [ CIR 118.3 5E, CIR 118.4 5C ]
  immobilisation: no
  title: No reflective item or work vest
  description: >-
    Riding at night or in poor visibility with nothing luminous or reflective on you, or riding for work
    without a high-visibility vest. The first code is for the item, and the second for the vest.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.h; General Traffic Regulations
    (Royal Decree 1428/2003), articles 118.3 and 118.4
  keywords: no vest, no hi-vis
  translations:
    es:
      title: Ir sin reflectante o sin chaleco de trabajo
      description: >-
        Circular de noche o con poca visibilidad sin llevar nada luminoso o reflectante, o conducir por
        trabajo sin chaleco de alta visibilidad. El primer código es el del reflectante, y el segundo, el del
        chaleco.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.h; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículos 118.3 y 118.4
      keywords: sin chaleco, sin prenda reflectante

- id: banned-road
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ motorways, interurban-roads-and-tunnels ]
  topic: places
  amount: 200
  reducedAmount: 100
  dgtCodes: [ CIR 38.4 5B ]
  immobilisation: no
  title: Riding on a banned road
  description: >-
    Riding on a motorway or a main road through a town, or on a road between towns or in an urban tunnel where
    scooters are not allowed.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.x
  translations:
    es:
      title: Circular por una vía prohibida
      description: >-
        Circular por una autopista, autovía o travesía, o por una vía interurbana o un túnel urbano donde no
        se admiten patinetes.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.x

- id: speeding
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ street-speed-limits ]
  topic: traffic
  amount: 100
  maxAmount: 600
  reducedAmount: 50
  maxReducedAmount: 300
  title: Breaking the street's speed limit
  description: >-
    The fine grows with your speed: it is €100 for 21 to 40 km/h in a street limited to 20. In the top band
    the offence is very serious.
  fineRangeText: €100–600
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.a and 77.a and annex IV
  keywords: speeding, speed camera, radar, too fast
  translations:
    es:
      title: Superar el límite de la calle
      description: >-
        La multa crece con la velocidad: son 100 € por ir entre 21 y 40 km/h en una calle limitada a 20. En el
        tramo más alto, la infracción es muy grave.
      fineRangeText: 100–600 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.a y 77.a y anexo IV
      keywords: exceso de velocidad, radar, correr demasiado

- id: reckless-riding
  severity: very_serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ signed-contraflow ]
  topic: traffic
  amount: 500
  reducedAmount: 250
  title: Reckless or wrong-way riding
  description: >-
    Riding recklessly, or against the traffic where signs do not allow it.
  fineRangeText: €500
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.e and 77.f
  keywords: dangerous riding, against traffic
  translations:
    es:
      title: Conducción temeraria o en sentido contrario
      description: >-
        Conducir de forma temeraria, o en sentido contrario donde las señales no lo permiten.
      fineRangeText: 500 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.e y 77.f
      keywords: temeridad, conducción peligrosa, dirección prohibida, dirección contraria, contradirección

- id: careless-riding
  severity: serious
  effectiveFrom: 2016-01-31
  topic: traffic
  amount: 200
  reducedAmount: 100
  title: Careless riding
  description: >-
    Riding without the care needed to keep yourself and others safe.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.m
  keywords: negligent, negligence, distracted, inattention
  translations:
    es:
      title: Conducción negligente
      description: >-
        Conducir sin el cuidado necesario para no ponerte en riesgo ni poner en riesgo a los demás.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.m
      keywords: negligencia, imprudencia, imprudente, distracción, despiste, descuido

- id: technical-defect
  severity: serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ wheel-size, brakes, lights ]
  topic: equipment
  amount: 200
  reducedAmount: 100
  dgtCodes: [ VEH 22 B-2 5E ]
  immobilisation: no
  title: Technical defect
  description: >-
    Riding a vehicle that does not meet the technical requirements. Police guides give faults in the lights,
    wheels or brakes as examples.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.o
  keywords: faulty, broken light, no brakes, bad brakes, worn tyres, poor condition
  translations:
    es:
      title: Defecto técnico
      description: >-
        Circular con un vehículo que incumple las condiciones técnicas. Las guías policiales ponen como
        ejemplos los fallos en las luces, las ruedas o los frenos.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.o
      keywords: >-
        deficiencia, avería, luz fundida, luz rota, sin frenos, frenos rotos, ruedas gastadas, mal estado

- id: small-defect
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ bell, stand ]
  topic: equipment
  amount: 80
  reducedAmount: 40
  amountReported: true
  dgtCodes: [ VEH 22 B-2 5F ]
  immobilisation: no
  title: Small defect
  description: >-
    Riding with a small fault, such as no bell or no stand. Police guides report it as a minor offence, and
    differ on whether the fine is €80 or €100.
  fineRangeText: Up to €100
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI
  keywords: no bell, no stand, minor fault
  translations:
    es:
      title: Defecto leve
      description: >-
        Circular con un fallo menor, como no llevar timbre o pata de cabra. Las guías policiales lo tratan
        como infracción leve y discrepan sobre si la multa es de 80 o de 100 €.
      fineRangeText: Hasta 100 €
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI
      keywords: sin timbre, sin pata de cabra, sin caballete, deficiencia leve

- id: obstructive-parking
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ local-by-laws ]
  topic: places
  amount: 200
  reducedAmount: 100
  title: Dangerous or obstructive parking
  description: >-
    Parking in a bus lane, a cycle lane or a disabled bay, or anywhere that puts others in danger or seriously
    blocks their way.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.d
  keywords: parking, park, badly parked, parking on the pavement, obstruction, disabled bay
  translations:
    es:
      title: Aparcar con peligro u obstaculizando
      description: >-
        Aparcar en un carril bus, en una vía ciclista o en una plaza para personas con discapacidad, o donde
        suponga un peligro u obstaculice gravemente el paso.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.d
      keywords: >-
        aparcar, estacionar, estacionamiento, aparcamiento, mal aparcado, aparcar en la acera, obstaculizar,
        plaza de minusválidos

- id: unsecured-load
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ loads ]
  topic: traffic
  amount: 200
  reducedAmount: 100
  title: Badly secured load
  description: >-
    Riding with a load that is badly stowed or could fall. If it does fall and puts others in serious danger,
    the offence is very serious and the fine is €500.
  fineRangeText: €200; €500 if it falls and creates serious danger
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.r and 77.b
  translations:
    es:
      title: Carga mal sujeta
      description: >-
        Circular con la carga mal acondicionada o con peligro de que se caiga. Si llega a caer y crea un
        peligro grave para los demás, la infracción es muy grave y la multa, de 500 €.
      fineRangeText: 200 €; 500 € si cae y crea un peligro grave
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.r y 77.b

- id: high-occupancy-lane
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ high-occupancy-lanes ]
  topic: places
  amount: 200
  reducedAmount: 100
  title: Riding in a high-occupancy lane
  description: >-
    Riding in a lane reserved for high-occupancy vehicles, signed as VAO.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.c; General Traffic Regulations
    (Royal Decree 1428/2003), article 35.3
  translations:
    es:
      title: Circular por un carril VAO
      description: >-
        Circular por un carril reservado a vehículos de alta ocupación.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.c; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 35.3
