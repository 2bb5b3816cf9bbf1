# Infractions, in the order that the app shows them. Leave out "severity" where the law gives no class.
# Where a class or an amount comes from practice and not from the statute, say that it is reported.

- id: no-certificate
  severity: serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ certificate, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  title: Riding without a certificate
  description: >-
    Riding a scooter that needs a circulation certificate and has none. For scooters marketed before 22
    January 2024, it is reported to apply once their allowance ends, on 22 or 23 January 2027.


    The class and amount are the traffic authority's practice, as police guides report it. They say that the
    fines for no registration and no label are not added on top.
  fineRangeText: €200, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.a
  translations:
    es:
      title: Circular sin certificado
      description: >-
        Circular con un patinete que necesita certificado de circulación y no lo tiene. Según lo publicado, a
        los comercializados antes del 22 de enero de 2024 se les aplica al acabar su moratoria, el 22 o el 23
        de enero de 2027.


        La calificación y el importe son el criterio de la DGT, según las guías policiales. Indican que no se
        le suman las multas por falta de inscripción y de etiqueta.
      fineRangeText: 200 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.a

- id: not-a-vmp
  severity: very_serious
  effectiveFrom: 2021-01-02
  relatedRuleIds: [ top-speed, seat, too-fast-no-allowance ]
  title: Riding a machine that is not a VMP
  description: >-
    Driving a vehicle without the permit that it needs. Police guides report that this is the charge for a
    scooter that is not a personal mobility vehicle (VMP), such as one built to exceed 25 km/h.
  fineRangeText: €500
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), article 1.1; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 77.l
  translations:
    es:
      title: Circular con un aparato que no es un VMP
      description: >-
        Circular con un vehículo sin la autorización que necesita. Según las guías policiales, así se denuncia
        un patinete que no es un vehículo de movilidad personal (VMP), como uno fabricado para superar los 25
        km/h.
      fineRangeText: 500 €
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 1.1; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 77.l

- id: no-insurance
  effectiveFrom: 2026-01-02
  relatedRuleIds: [ insurance ]
  title: No insurance
  description: >-
    Not having the compulsory insurance for a light vehicle: under 25 kg, or heavier but no faster than 14
    km/h. The law sets the range. Police guides report a usual fine of €300 if you are riding it.
  fineRangeText: €200.33–1,001.67
  legalRef: >-
    Law 5/2025, on vehicle insurance, first additional provision, section 6.a; Motor Liability and Insurance
    Law (Royal Legislative Decree 8/2004), article 3.1.c
  translations:
    es:
      title: No tener seguro
      description: >-
        No tener el seguro obligatorio de un vehículo ligero: de menos de 25 kg, o más pesado si no pasa de 14
        km/h. La ley fija la horquilla. Según las guías policiales, la multa habitual es de 300 € si vas
        circulando.
      fineRangeText: 200,33–1.001,67 €
      legalRef: >-
        Ley 5/2025, sobre el seguro de vehículos, disposición adicional primera, apartado 6.a; Ley sobre
        responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto Legislativo
        8/2004), artículo 3.1.c

- id: no-insurance-heavy
  relatedRuleIds: [ insurance-heavy ]
  title: No insurance, over 25 kg
  description: >-
    Not having motor insurance for a scooter that weighs over 25 kg and can exceed 14 km/h. It has applied
    since late January 2026. The law sets the range. Police guides report usual fines of €800 if you are
    riding it and €610 if not.
  fineRangeText: €601–3,005
  legalRef: Motor Liability and Insurance Law (Royal Legislative Decree 8/2004), article 3.1.c
  translations:
    es:
      title: No tener seguro, con más de 25 kg
      description: >-
        No tener el seguro de vehículo a motor de un patinete que pesa más de 25 kg y puede superar los 14
        km/h. Se aplica desde finales de enero de 2026. La ley fija la horquilla. Según las guías policiales,
        la multa habitual es de 800 € si vas circulando y de 610 € si no.
      fineRangeText: 601–3.005 €
      legalRef: >-
        Ley sobre responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto
        Legislativo 8/2004), artículo 3.1.c

- id: not-registered
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ registration ]
  title: Riding an unregistered scooter
  description: >-
    Riding a scooter that is not in the traffic authority's register. The class and amount are its practice,
    as police guides report it. They say that the fine for no label is not added on top.
  fineRangeText: €100, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.b
  translations:
    es:
      title: Circular sin inscribir el patinete
      description: >-
        Circular con un patinete que no está inscrito en el registro de la DGT. La calificación y el importe
        son su criterio, según las guías policiales. Indican que no se le suma la multa por falta de etiqueta.
      fineRangeText: 100 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.b

- id: no-label
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ label, marking-plate ]
  title: Label or plate missing
  description: >-
    Riding without the registration label or the maker's plate, or with either out of view. The class and
    amount are the traffic authority's practice, as police guides report it.
  fineRangeText: €80, as reported
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.c
  translations:
    es:
      title: Ir sin etiqueta o sin placa
      description: >-
        Circular sin la etiqueta identificativa o la placa de marcaje, o sin llevarlas a la vista. La
        calificación y el importe son el criterio de la DGT, según las guías policiales.
      fineRangeText: 80 €, según lo publicado
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.c

- id: no-helmet
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ helmet ]
  title: No helmet
  description: >-
    Riding without a helmet, or with one that is not properly worn. The police may also immobilise the scooter.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.h; General Traffic Regulations
    (Royal Decree 1428/2003), article 118.3
  translations:
    es:
      title: Ir sin casco
      description: >-
        Circular sin casco o llevarlo mal puesto. La policía puede además inmovilizar el patinete.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.h; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 118.3

- id: riding-on-pavement
  severity: minor
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ pavements, pedestrian-zones ]
  title: Riding on the pavement
  description: >-
    Riding on a pavement. It is reported to be a minor offence in the traffic authority's list and a serious
    one in some by-laws, so the amount depends on where you are.
  fineRangeText: €100–200, depending on the municipality
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 25.5; General Traffic Regulations
    (Royal Decree 1428/2003), article 152.1
  translations:
    es:
      title: Circular por la acera
      description: >-
        Circular por una acera. Según lo publicado, es leve en la relación de infracciones de la DGT y grave
        en algunas ordenanzas, así que el importe depende de dónde estés.
      fineRangeText: 100–200 €, según el municipio
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 25.5; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 152.1

- id: carrying-passenger
  severity: minor
  effectiveFrom: 2021-01-02
  relatedRuleIds: [ passengers ]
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
  title: Riding under the minimum age
  description: >-
    Riding before the age of 15. The class and amount are the traffic authority's practice, as police guides
    report it. Parents or guardians are jointly liable for the fine.
  fineRangeText: €200, as reported
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 155.3
  translations:
    es:
      title: Conducir sin tener la edad mínima
      description: >-
        Conducir antes de cumplir los 15 años. La calificación y el importe son el criterio de la DGT, según
        las guías policiales. Los padres o tutores responden solidariamente de la multa.
      fineRangeText: 200 €, según lo publicado
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.3

- id: phone-in-hand
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ phone ]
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
  title: Over the alcohol limit
  description: >-
    Riding with more alcohol than the limit allows. The fine is €500, or €1,000 if you are over double the
    limit or were fined for it in the past year.
  fineRangeText: €500 or €1,000
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.c and 80.2.a
  translations:
    es:
      title: Superar la tasa de alcohol
      description: >-
        Conducir con más alcohol del permitido. La multa es de 500 €, o de 1.000 € si superas el doble de la
        tasa o ya te sancionaron por lo mismo en el último año.
      fineRangeText: 500 o 1.000 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.c y 80.2.a

- id: drugs-or-refused-test
  severity: very_serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ drugs ]
  title: Drugs, or refusing a test
  description: >-
    Riding with drugs in your body, or refusing an alcohol or drug test.
  fineRangeText: €1,000
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.c, 77.d and 80.2.a
  translations:
    es:
      title: Drogas o negarte a la prueba
      description: >-
        Conducir con drogas en el organismo o negarte a una prueba de alcohol o drogas.
      fineRangeText: 1.000 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.c, 77.d y 80.2.a

- id: dangerous-defect
  severity: very_serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ tampering, top-speed, tamper-proof ]
  title: Tampering or a dangerous defect
  description: >-
    Riding a vehicle with a defect that gravely affects road safety. Police guides give a defeated speed
    limiter and changes to the structure as examples.
  fineRangeText: €500
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 77.ll
  translations:
    es:
      title: Patinete trucado o con un defecto peligroso
      description: >-
        Circular con un vehículo cuyo defecto afecta gravemente a la seguridad vial. Las guías policiales
        ponen como ejemplos anular el limitador de velocidad y modificar la estructura.
      fineRangeText: 500 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 77.ll

- id: ignoring-priority
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ pedestrian-priority ]
  title: Jumping a red light or not giving way
  description: >-
    Ignoring a red light, a stop or give-way sign, or a pedestrian's priority.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.c, 76.k and 76.l
  translations:
    es:
      title: Saltarte un semáforo o no ceder el paso
      description: >-
        No respetar un semáforo en rojo, un stop, un ceda el paso o la prioridad de un peatón.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.c, 76.k y 76.l

- id: lights-off
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ lights-at-night, daytime-lights ]
  title: Riding with the lights off
  description: >-
    Riding without lights when they are required: at night, and in tunnels and underpasses. Daytime is
    reported to count too from 1 October 2027.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.e
  translations:
    es:
      title: Circular con las luces apagadas
      description: >-
        Circular sin luces cuando son obligatorias: de noche y en túneles y pasos inferiores. Según lo
        publicado, desde el 1 de octubre de 2027 también de día.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.e

- id: no-reflective-item
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ reflective-item, work-vest ]
  title: No reflective item or work vest
  description: >-
    Riding at night or in poor visibility with nothing luminous or reflective on you, or riding for work
    without a high-visibility vest.
  fineRangeText: €200
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.h; General Traffic Regulations
    (Royal Decree 1428/2003), articles 118.3 and 118.4
  translations:
    es:
      title: Ir sin reflectante o sin chaleco de trabajo
      description: >-
        Circular de noche o con poca visibilidad sin llevar nada luminoso o reflectante, o conducir por
        trabajo sin chaleco de alta visibilidad.
      fineRangeText: 200 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.h; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículos 118.3 y 118.4

- id: banned-road
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ motorways, interurban-roads-and-tunnels ]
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
  title: Breaking the street's speed limit
  description: >-
    The fine grows with your speed: it is €100 for 21 to 40 km/h in a street limited to 20. In the top band
    the offence is very serious.
  fineRangeText: €100–600
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.a and 77.a and annex IV
  translations:
    es:
      title: Superar el límite de la calle
      description: >-
        La multa crece con la velocidad: son 100 € por ir entre 21 y 40 km/h en una calle limitada a 20. En el
        tramo más alto, la infracción es muy grave.
      fineRangeText: 100–600 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.a y 77.a y anexo IV

- id: reckless-riding
  severity: very_serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ signed-contraflow ]
  title: Reckless or wrong-way riding
  description: >-
    Riding recklessly, or against the traffic where signs do not allow it.
  fineRangeText: €500
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 77.e and 77.f
  translations:
    es:
      title: Conducción temeraria o en sentido contrario
      description: >-
        Conducir de forma temeraria, o en sentido contrario donde las señales no lo permiten.
      fineRangeText: 500 €
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 77.e y 77.f

- id: careless-riding
  severity: serious
  effectiveFrom: 2016-01-31
  title: Careless riding
  description: >-
    Riding without the care needed to keep yourself and others safe.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.m
  translations:
    es:
      title: Conducción negligente
      description: >-
        Conducir sin el cuidado necesario para no ponerte en riesgo ni poner en riesgo a los demás.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.m

- id: technical-defect
  severity: serious
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ wheel-size, brakes, lights ]
  title: Technical defect
  description: >-
    Riding a vehicle that does not meet the technical requirements. Police guides give faults in the lights or
    wheels as examples.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.o
  translations:
    es:
      title: Defecto técnico
      description: >-
        Circular con un vehículo que incumple las condiciones técnicas. Las guías policiales ponen como
        ejemplos los fallos en las luces o en las ruedas.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.o

- id: small-defect
  severity: minor
  effectiveFrom: 2026-01-30
  relatedRuleIds: [ bell, stand ]
  title: Small defect
  description: >-
    Riding with a small fault, such as no bell or no stand. Police guides report it as a minor offence, and
    differ on whether the fine is €80 or €100.
  fineRangeText: Up to €100
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI
  translations:
    es:
      title: Defecto leve
      description: >-
        Circular con un fallo menor, como no llevar timbre o pata de cabra. Las guías policiales lo tratan
        como infracción leve y discrepan sobre si la multa es de 80 o de 100 €.
      fineRangeText: Hasta 100 €
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI

- id: obstructive-parking
  severity: serious
  effectiveFrom: 2022-03-21
  relatedRuleIds: [ local-by-laws ]
  title: Dangerous or obstructive parking
  description: >-
    Parking in a bus lane, a cycle lane or a disabled bay, or anywhere that puts others in danger or seriously
    blocks their way.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.d
  translations:
    es:
      title: Aparcar con peligro u obstaculizando
      description: >-
        Aparcar en un carril bus, en una vía ciclista o en una plaza para personas con discapacidad, o donde
        suponga un peligro u obstaculice gravemente el paso.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.d

- id: unsecured-load
  severity: serious
  effectiveFrom: 2016-01-31
  relatedRuleIds: [ loads ]
  title: Badly secured load
  description: >-
    Riding with a load that is badly stowed or could fall.
  fineRangeText: €200
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 76.r
  translations:
    es:
      title: Carga mal sujeta
      description: >-
        Circular con la carga mal acondicionada o con peligro de que se caiga.
      fineRangeText: 200 €
      legalRef: Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 76.r

- id: high-occupancy-lane
  severity: serious
  effectiveFrom: 2026-10-01
  relatedRuleIds: [ high-occupancy-lanes ]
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
