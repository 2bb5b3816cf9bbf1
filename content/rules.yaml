# National rules. The app shows each kind in this order, so keep what matters most first.
# Where the legal text itself was not read, say that the fact is reported.
# The fields are explained in docs/editing-content.md.

- id: certificate
  kind: requirement
  field: certificateStatus
  effectiveFrom: 2024-01-22
  title: Circulation certificate
  body: >-
    A scooter needs a circulation certificate: proof that an authorised laboratory has tested its model. Look
    for the number, a letter and four digits, on the metal plate riveted to the vehicle.


    Meeting the other requirements does not make a scooter certified, and a faster version can be sold under
    the same name as a certified one. The plate is what counts. Older scooters are reported to have an
    allowance that ends on 22 January 2027.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.a
  translations:
    es:
      title: Certificado de circulación
      body: >-
        Un patinete necesita certificado de circulación: la prueba de que un laboratorio autorizado ha
        ensayado su modelo. Busca el número, una letra y cuatro cifras, en la placa metálica remachada al
        vehículo.


        Cumplir los demás requisitos no equivale a tener certificado, y puede venderse una versión más rápida
        con el mismo nombre que una certificada. Lo que cuenta es la placa. Según lo publicado, los patinetes
        antiguos tienen una moratoria que acaba el 22 de enero de 2027.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.a

- id: top-speed
  kind: requirement
  field: maxSpeedKmh
  operator: lte
  value: 25
  effectiveFrom: 2021-01-02
  title: Top speed of 25 km/h at most
  body: >-
    The vehicle must be built to go no faster than 25 km/h. One designed to go faster is not a personal
    mobility vehicle (VMP), however slowly you ride it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, sections 1 and 2.4
  translations:
    es:
      title: Velocidad máxima de 25 km/h
      body: >-
        El vehículo debe estar fabricado para no pasar de 25 km/h. Si está diseñado para ir más rápido, no es
        un vehículo de movilidad personal (VMP), por despacio que lo lleves.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartados 1 y 2.4

- id: power
  kind: requirement
  field: powerW
  operator: lte
  value: 1000
  appliesTo: { categories: [ A ], selfBalancing: false }
  effectiveFrom: 2026-01-30
  title: Rated power up to 1,000 W
  body: >-
    A personal scooter that does not balance itself may have up to 1,000 W of rated power, all its motors
    together. Rated power is what it can keep up for 30 minutes, not the higher "peak" or "maximum" figure in
    adverts.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1
  translations:
    es:
      title: Potencia nominal de hasta 1.000 W
      body: >-
        Un patinete de transporte personal sin autoequilibrado puede tener hasta 1.000 W de potencia nominal,
        sumando todos sus motores. La potencia nominal es la que mantiene durante 30 minutos, no la potencia
        «pico» o «máxima» de los anuncios.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1

- id: power-self-balancing
  kind: requirement
  field: powerW
  operator: lte
  value: 2500
  appliesTo: { categories: [ A ], selfBalancing: true }
  effectiveFrom: 2026-01-30
  title: "Self-balancing: up to 2,500 W"
  body: >-
    A personal vehicle that balances itself may have up to 2,500 W of rated power. At least 60% of it must go
    to the balancing system.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1
  translations:
    es:
      title: "Autoequilibrados: hasta 2.500 W"
      body: >-
        Un vehículo de transporte personal con autoequilibrado puede tener hasta 2.500 W de potencia nominal.
        Al menos el 60 % debe dedicarse al sistema de equilibrado.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1

- id: power-cargo
  kind: requirement
  field: powerW
  operator: lte
  value: 1500
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  title: "Cargo vehicles: up to 1,500 W"
  body: >-
    A vehicle made for carrying goods or for other services may have up to 1,500 W of rated power, all its
    motors together.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.2
  translations:
    es:
      title: "Vehículos de carga: hasta 1.500 W"
      body: >-
        Un vehículo para transportar mercancías o prestar otros servicios puede tener hasta 1.500 W de
        potencia nominal, sumando todos sus motores.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.2

- id: mass
  kind: requirement
  field: massKg
  operator: lt
  value: 50
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  title: Mass under 50 kg
  body: >-
    A personal scooter must weigh less than 50 kg, without its battery or rider. Shop weights usually include
    the battery, so they can show that a scooter is under the limit, but not that it is over it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1 and annex XIX, section 1.k
  translations:
    es:
      title: Masa inferior a 50 kg
      body: >-
        Un patinete de transporte personal debe pesar menos de 50 kg, sin la batería y sin ti. El peso que dan
        las tiendas suele incluir la batería: sirve para saber que un patinete cumple el límite, pero no que
        lo supera.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1 y anexo XIX,
        apartado 1.k

- id: brakes
  kind: requirement
  field: brakes
  operator: gte
  value: 2
  effectiveFrom: 2026-01-30
  title: Two independent brakes
  body: >-
    The vehicle needs two brakes that work independently. On a personal scooter they may share one lever; a
    cargo vehicle needs a control for each axle. A count of brakes does not by itself show that they are
    independent.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.6
  translations:
    es:
      title: Dos frenos independientes
      body: >-
        El vehículo necesita dos frenos que funcionen de forma independiente. En un patinete de transporte
        personal pueden compartir maneta; uno de carga necesita un mando por eje. El número de frenos no
        demuestra por sí solo que sean independientes.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.6

- id: wheel-size
  kind: requirement
  field: wheelInch
  operator: gte
  value: 8
  effectiveFrom: 2026-01-30
  title: Wheels of 8 inches or more
  body: >-
    Each wheel must measure at least 8 inches (203.2 mm) across, tyre included. Slick tyres are not allowed.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.8
  translations:
    es:
      title: Ruedas de 8 pulgadas o más
      body: >-
        Cada rueda debe tener un diámetro de al menos 8 pulgadas (203,2 mm), neumático incluido. No se admiten
        neumáticos lisos.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.8

- id: lights
  kind: requirement
  field: hasLights
  operator: "true"
  effectiveFrom: 2026-01-30
  title: Front, rear and brake lights
  body: >-
    The vehicle needs a white front light, a red rear light and a brake light, all fixed to it, and a setting
    that turns the lights on automatically.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.9
  translations:
    es:
      title: Luces delantera, trasera y de freno
      body: >-
        El vehículo necesita una luz blanca delante, una roja detrás y una luz de freno, todas fijas, y una
        opción de encendido automático.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.9

- id: reflectors
  kind: requirement
  field: hasReflectors
  operator: "true"
  effectiveFrom: 2026-01-30
  title: Reflectors on every side
  body: >-
    The vehicle needs fixed reflectors: white at the front, white or amber on both sides, and red at the rear.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.9
  translations:
    es:
      title: Catadióptricos en todos los lados
      body: >-
        El vehículo necesita catadióptricos (reflectantes) fijos: blanco delante, blancos o ámbar en ambos
        laterales y rojo detrás.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.9

- id: bell
  kind: requirement
  field: hasBell
  operator: "true"
  effectiveFrom: 2026-01-30
  title: Bell or horn
  body: >-
    The vehicle needs a built-in bell or horn that you can sound from the handlebar.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.11
  translations:
    es:
      title: Timbre o bocina
      body: >-
        El vehículo necesita un timbre o una bocina integrados que puedas accionar desde el manillar.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.11

- id: minimum-top-speed
  kind: requirement
  field: maxSpeedKmh
  operator: gte
  value: 6
  effectiveFrom: 2021-01-02
  title: Able to reach 6 km/h
  body: >-
    A personal mobility vehicle is built for a top speed between 6 and 25 km/h. Anything slower counts as a
    toy.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, section 1
  translations:
    es:
      title: Capaz de alcanzar 6 km/h
      body: >-
        Un vehículo de movilidad personal está diseñado para una velocidad máxima de entre 6 y 25 km/h. Si es
        más lento, se considera un juguete.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartado 1

- id: marking-plate
  kind: requirement
  effectiveFrom: 2026-01-30
  title: Marking plate and label holder
  body: >-
    The maker rivets a black aluminium plate to the vehicle. It shows the top speed, serial number,
    certificate number, year of manufacture, brand and model. There must also be a holder at the rear for the
    registration label.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.23 and 2.24
  translations:
    es:
      title: Placa de marcaje y portaetiqueta
      body: >-
        El fabricante remacha al vehículo una placa negra de aluminio. Indica la velocidad máxima, el número
        de serie, el número de certificado, el año de construcción, la marca y el modelo. Detrás debe haber
        además un soporte para la etiqueta identificativa.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.23 y 2.24

- id: tamper-proof
  kind: requirement
  effectiveFrom: 2026-01-30
  title: No way to unlock speed or power
  body: >-
    The vehicle must not offer you any menu that changes its top speed or power.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.17
  translations:
    es:
      title: Sin opción de deslimitarlo
      body: >-
        El vehículo no puede ofrecerte ningún menú que altere su velocidad máxima o su potencia.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.17

- id: seat
  kind: requirement
  effectiveFrom: 2026-01-30
  title: No seat, unless self-balancing
  body: >-
    Only a vehicle that balances itself may have a seat, at a height of at least 54 cm. An ordinary scooter
    with a seat is not a personal mobility vehicle.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 1 and 2.2
  translations:
    es:
      title: Sin sillín, salvo autoequilibrados
      body: >-
        Solo un vehículo con autoequilibrado puede llevar sillín, a una altura mínima de 54 cm. Un patinete
        normal con sillín no es un vehículo de movilidad personal.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 1 y 2.2

- id: handlebar
  kind: requirement
  effectiveFrom: 2026-01-30
  title: Handlebar at least 70 cm high
  body: >-
    A handlebar is compulsory, at a height of at least 70 cm. On a self-balancing vehicle with a seat, 50 cm
    is enough.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.3
  translations:
    es:
      title: Manillar a 70 cm o más
      body: >-
        El manillar es obligatorio y debe estar a una altura mínima de 70 cm. En un vehículo autoequilibrado
        con sillín bastan 50 cm.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.3

- id: dimensions
  kind: requirement
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  title: Maximum size
  body: >-
    A personal scooter may be up to 2 m long, 75 cm wide and 1.4 m high.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1
  translations:
    es:
      title: Dimensiones máximas
      body: >-
        Un patinete de transporte personal puede medir hasta 2 m de largo, 75 cm de ancho y 1,4 m de alto.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1

- id: braking-power
  kind: requirement
  effectiveFrom: 2026-01-30
  title: Enough braking power
  body: >-
    The brakes must slow the vehicle by at least 3.5 m/s², and by 1.54 m/s² if one of them fails. A vehicle
    with more than two wheels also needs a parking brake.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.6
  translations:
    es:
      title: Frenada suficiente
      body: >-
        Los frenos deben lograr una deceleración de al menos 3,5 m/s², y de 1,54 m/s² si falla uno. Un
        vehículo de más de dos ruedas necesita además freno de estacionamiento.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.6

- id: display
  kind: requirement
  effectiveFrom: 2026-01-30
  title: Speed and battery display
  body: >-
    The vehicle needs a display that shows its speed and battery charge. Shared rental vehicles have a fixed
    phone holder instead.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.15
  translations:
    es:
      title: Pantalla de velocidad y batería
      body: >-
        El vehículo necesita una pantalla que muestre la velocidad y la carga de la batería. Los de uso
        compartido llevan en su lugar un soporte fijo para el móvil.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.15

- id: stand
  kind: requirement
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  title: Stand for parking
  body: >-
    A vehicle with fewer than three wheels needs a kickstand, or something like it, to stay upright when
    parked.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.7
  translations:
    es:
      title: Pata de cabra o caballete
      body: >-
        Un vehículo de menos de tres ruedas necesita pata de cabra, caballete o algo equivalente para
        mantenerse en pie aparcado.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.7

- id: voltage
  kind: requirement
  effectiveFrom: 2021-01-02
  title: Battery of up to 100 V
  body: >-
    The vehicle must run on electric motors alone, with a battery of up to 100 V DC. A built-in charger may
    take up to 240 V AC.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, section 1
  translations:
    es:
      title: Batería de hasta 100 V
      body: >-
        El vehículo debe moverse solo con motores eléctricos y una batería de hasta 100 V de corriente
        continua. Un cargador integrado puede admitir hasta 240 V de corriente alterna.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartado 1

- id: battery-and-folding-safety
  kind: requirement
  effectiveFrom: 2026-01-30
  title: Safe battery and folding lock
  body: >-
    The battery must cut out if it overheats. A vehicle that folds needs a double lock, so that it cannot fold
    while you ride.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.18 and 2.19
  translations:
    es:
      title: Batería y plegado seguros
      body: >-
        La batería debe desconectarse si se sobrecalienta. Un vehículo plegable necesita un doble cierre de
        seguridad para que no se pliegue en marcha.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.18 y 2.19

- id: cargo-size
  kind: requirement
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  title: "Cargo vehicles: size, mass and wheels"
  body: >-
    A cargo vehicle may be up to 2 m long, 1 m wide and 1.8 m high, and must weigh less than 400 kg fully
    loaded. It needs at least three wheels, two of them on the axle nearest the load.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.2
  translations:
    es:
      title: "Vehículos de carga: medidas, masa y ruedas"
      body: >-
        Un vehículo de carga puede medir hasta 2 m de largo, 1 m de ancho y 1,8 m de alto, y debe pesar menos
        de 400 kg a plena carga. Necesita al menos tres ruedas, dos de ellas en el eje más cercano a la carga.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.2

- id: cargo-equipment
  kind: requirement
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  title: "Cargo vehicles: extra equipment"
  body: >-
    A cargo vehicle also needs front and rear indicators, two mirrors, a reverse mode with a warning sound,
    reflectors for the load, and a load box anchored to it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.9–2.11 and 2.25–2.27
  translations:
    es:
      title: "Vehículos de carga: equipo adicional"
      body: >-
        Un vehículo de carga necesita además intermitentes delante y detrás, dos retrovisores, marcha atrás
        con aviso sonoro, reflectantes para la carga y un cajón anclado al vehículo.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.9–2.11 y 2.25–2.27

- id: urban-streets
  kind: permitted
  effectiveFrom: 2026-10-01
  title: Streets that your town allows
  body: >-
    You may ride on the urban streets and areas that the town council allows. National law gives you no
    general right or duty to use cycle lanes in town, so look at the local by-law and the signs.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.1 and 155.2
  translations:
    es:
      title: Las calles que permita tu municipio
      body: >-
        Puedes circular por las calles y zonas urbanas que permita el ayuntamiento. La norma estatal no te da
        un derecho general a usar los carriles bici urbanos ni te obliga a ello, así que consulta la ordenanza
        y fíjate en las señales.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.1 y 155.2

- id: cycle-ways-outside-town
  kind: permitted
  effectiveFrom: 2026-10-01
  title: Cycle ways outside town
  body: >-
    Outside towns, and in urban tunnels, you may ride only on cycle lanes, tracks and paths, and on roads
    closed to motor vehicles, unless a sign forbids it.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 38.4.c
  translations:
    es:
      title: Vías ciclistas fuera de poblado
      body: >-
        Fuera de poblado y en los túneles urbanos solo puedes circular por vías ciclistas, como carriles bici,
        pistas bici y sendas ciclables, y por vías cerradas a los vehículos de motor, salvo que una señal lo
        prohíba.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 38.4.c

- id: no-licence
  kind: permitted
  effectiveFrom: 2021-01-02
  title: Riding without a driving licence
  body: >-
    A personal mobility vehicle is not classed as a motor vehicle, and police guides conclude that you need no
    driving licence for one. Nor does it need the vehicle permit that a car or moped does. Registration, the
    label and insurance are separate duties.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.1 and annex II.A
  translations:
    es:
      title: Circular sin carné de conducir
      body: >-
        Un vehículo de movilidad personal no se considera vehículo de motor, y las guías policiales concluyen
        que no necesitas carné para llevarlo. Tampoco necesita el permiso de circulación de un coche o un
        ciclomotor. La inscripción, la etiqueta y el seguro son obligaciones aparte.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.1 y anexo II.A

- id: overtaking-and-filtering
  kind: permitted
  effectiveFrom: 2026-10-01
  title: Overtaking and filtering in town
  body: >-
    On urban streets where you may ride, you can overtake on either side. At traffic lights and in queues you
    can move past stopped traffic to reach an advanced stop box.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.5
  translations:
    es:
      title: Adelantar y avanzar en ciudad
      body: >-
        En las calles por las que puedes circular, puedes adelantar por la derecha o por la izquierda. En
        semáforos y retenciones puedes rebasar a los vehículos parados para llegar a la zona de espera
        adelantada.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.5

- id: pedestrian-zones
  kind: permitted
  effectiveFrom: 2026-10-01
  title: Pedestrian zones, if a by-law allows
  body: >-
    You may ride in a pedestrian zone only where the local by-law allows it, and pedestrians keep priority.
    This never includes pavements.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 152.1
  translations:
    es:
      title: Zonas peatonales, si lo permite la ordenanza
      body: >-
        Solo puedes circular por una zona peatonal si la ordenanza municipal lo permite, y los peatones
        mantienen la prioridad. Esto nunca incluye las aceras.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 152.1

- id: signed-contraflow
  kind: permitted
  effectiveFrom: 2026-10-01
  title: Contraflow, only where signed
  body: >-
    You may ride against the traffic on a single-lane street limited to 30 km/h or less, but only where the
    council allows it and has put up signs.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.6
  translations:
    es:
      title: A contramano, solo si está señalizado
      body: >-
        Puedes circular en sentido contrario por una calle de un solo carril limitada a 30 km/h o menos, pero
        solo si el ayuntamiento lo permite y lo ha señalizado.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.6

- id: hands-free-calls
  kind: permitted
  effectiveFrom: 2022-03-21
  title: Hands-free calls, without earphones
  body: >-
    You may take a call while riding only if it needs neither your hands nor earphones or a headset.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 13.3; General Traffic Regulations
    (Royal Decree 1428/2003), article 18.2
  translations:
    es:
      title: Llamadas en manos libres, sin auriculares
      body: >-
        Solo puedes hablar por teléfono en marcha si no usas las manos ni llevas auriculares o cascos de audio.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 13.3; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 18.2

- id: reduced-mobility
  kind: permitted
  effectiveFrom: 2026-10-01
  title: "Reduced mobility: riding at walking pace"
  body: >-
    If you have reduced mobility and ride at walking pace, you count as a pedestrian.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 155.6
  translations:
    es:
      title: "Movilidad reducida: a paso de persona"
      body: >-
        Si tienes movilidad reducida y circulas a paso de persona, se te considera peatón.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.6

- id: pavements
  kind: prohibited
  effectiveFrom: 2022-03-21
  title: Riding on the pavement
  body: >-
    You may not ride on pavements. Other pedestrian areas are off limits too, unless the local by-law opens
    them to scooters.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 25.5; General Traffic Regulations
    (Royal Decree 1428/2003), article 152.1
  translations:
    es:
      title: Circular por la acera
      body: >-
        No puedes circular por las aceras. Tampoco por otras zonas peatonales, salvo que la ordenanza
        municipal las abra a los patinetes.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 25.5; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 152.1

- id: passengers
  kind: prohibited
  effectiveFrom: 2021-01-02
  title: Carrying a passenger
  body: >-
    A scooter is for one person. You may not carry anyone else, not even a child.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A; General Traffic Regulations (Royal
    Decree 1428/2003), article 9.1
  translations:
    es:
      title: Llevar pasajero
      body: >-
        Un patinete es para una sola persona. No puedes llevar a nadie más, ni siquiera a un niño.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A; Reglamento General de
        Circulación (Real Decreto 1428/2003), artículo 9.1

- id: minimum-age
  kind: prohibited
  effectiveFrom: 2026-10-01
  title: Riding under the age of 15
  body: >-
    Nobody under 15 may ride a personal mobility vehicle, anywhere in Spain.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 155.3
  translations:
    es:
      title: Conducir con menos de 15 años
      body: >-
        Con menos de 15 años no se puede conducir un vehículo de movilidad personal en ningún lugar de España.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.3

- id: phone
  kind: prohibited
  effectiveFrom: 2022-03-21
  title: Using a phone by hand
  body: >-
    You may not hold or handle a phone or navigator while you ride. Stop somewhere safe first.
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 13.3 and 76.g
  translations:
    es:
      title: Usar el móvil con la mano
      body: >-
        No puedes sujetar ni manejar el móvil o el navegador mientras conduces. Para antes en un lugar seguro.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 13.3 y 76.g

- id: earphones
  kind: prohibited
  effectiveFrom: 2022-03-21
  title: Wearing earphones
  body: >-
    You may not ride with earphones or headphones. The exception for helmet intercoms covers only motorcycles
    and mopeds.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 13.3; General Traffic Regulations
    (Royal Decree 1428/2003), article 18.2
  translations:
    es:
      title: Llevar auriculares
      body: >-
        No puedes conducir con auriculares ni cascos de audio. La excepción de los intercomunicadores de casco
        es solo para motos y ciclomotores.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 13.3; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 18.2

- id: alcohol
  kind: prohibited
  effectiveFrom: 2022-03-21
  title: Riding over the alcohol limit
  body: >-
    The general limit is 0.25 mg/l in breath, or 0.5 g/l in blood, as for car drivers. **If you are under 18,
    it is zero.** We could not confirm whether the lower limit for new drivers also applies on a scooter.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 20; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 14.1
  translations:
    es:
      title: Superar la tasa de alcohol
      body: >-
        El límite general es de 0,25 mg/l en aire espirado o 0,5 g/l en sangre, igual que en coche. **Si
        tienes menos de 18 años, es cero.** No hemos podido confirmar si la tasa reducida de los conductores
        noveles se aplica también en patinete.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 20; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 14.1

- id: drugs
  kind: prohibited
  effectiveFrom: 2016-01-31
  title: Riding on drugs, or refusing a test
  body: >-
    You may not ride with drugs in your body. Prescribed medicine is an exception if you are fit to ride. You
    must take an alcohol or drug test when the police ask.
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 14.1 and 14.2
  translations:
    es:
      title: Conducir con drogas o negarte a la prueba
      body: >-
        No puedes conducir con drogas en el organismo. Se exceptúa la medicación recetada, si estás en
        condiciones de conducir. Debes someterte a las pruebas de alcohol o drogas cuando te lo pida la
        policía.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 14.1 y 14.2

- id: motorways
  kind: prohibited
  effectiveFrom: 2021-01-02
  title: Motorways and main roads through towns
  body: >-
    You may never ride on a motorway (*autopista* or *autovía*), or on a *travesía*: the stretch of a main
    road that runs through a town.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), articles 38.4.a and 38.4.b; Traffic and Road Safety
    Law (Royal Legislative Decree 6/2015), article 20.1
  translations:
    es:
      title: Autopistas, autovías y travesías
      body: >-
        No puedes circular nunca por autopistas, autovías ni travesías, que son los tramos de carretera que
        atraviesan un poblado.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 38.4.a y 38.4.b; Ley de Tráfico
        y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 20.1

- id: interurban-roads-and-tunnels
  kind: prohibited
  effectiveFrom: 2021-01-02
  title: Roads between towns, and urban tunnels
  body: >-
    You may not ride on roads between towns or in urban tunnels. Since 1 October 2026, cycle ways and roads
    closed to motor vehicles are an exception, unless a sign says otherwise.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 38.4.c
  translations:
    es:
      title: Vías interurbanas y túneles urbanos
      body: >-
        No puedes circular por vías interurbanas ni por túneles urbanos. Desde el 1 de octubre de 2026 se
        exceptúan las vías ciclistas y las cerradas a los vehículos de motor, salvo que una señal diga lo
        contrario.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 38.4.c

- id: tampering
  kind: prohibited
  effectiveFrom: 2026-01-30
  title: Tampering with speed or power
  body: >-
    You may not alter the controller or the drive, for example to remove the speed limit.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.17 and 2.23.3.d
  translations:
    es:
      title: Trucar la velocidad o la potencia
      body: >-
        No puedes manipular la controladora ni el sistema de tracción, por ejemplo para quitar el límite de
        velocidad.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.17 y 2.23.3.d

- id: high-occupancy-lanes
  kind: prohibited
  effectiveFrom: 2026-10-01
  title: High-occupancy (VAO) lanes
  body: >-
    You may not ride in lanes reserved for high-occupancy vehicles, signed as VAO.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 35.2.a
  translations:
    es:
      title: Carriles VAO
      body: >-
        No puedes circular por los carriles reservados a vehículos de alta ocupación.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 35.2.a

- id: helmet
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Wear a helmet
  body: >-
    Whatever your age, and in every town, you must wear an approved or certified helmet, properly fastened.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 118.3; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 47
  translations:
    es:
      title: Lleva casco
      body: >-
        Tengas la edad que tengas, y en cualquier municipio, debes llevar un casco homologado o certificado y
        bien abrochado.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 118.3; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 47

- id: no-certificate-allowance
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  effectiveUntil: 2027-01-21
  title: "No certificate: allowance until 21 January 2027"
  body: >-
    A scooter without a certificate may reportedly still be ridden up to 21 January 2027, but only if it was
    marketed before 22 January 2024 and is registered and labelled. One marketed later, or built to exceed 25
    km/h, has no allowance.


    Sources differ on 22 January. They agree that from the 23rd it may not be ridden on public roads.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  translations:
    es:
      title: "Sin certificado: moratoria hasta el 21 de enero de 2027"
      body: >-
        Según lo publicado, un patinete sin certificado aún puede circular hasta el 21 de enero de 2027, pero
        solo si se comercializó antes del 22 de enero de 2024, está inscrito y lleva su etiqueta. Si se
        comercializó desde esa fecha, o está fabricado para superar los 25 km/h, no tiene moratoria.


        Las fuentes discrepan sobre el 22 de enero. Coinciden en que desde el 23 no puede circular por la vía
        pública.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2

- id: no-certificate-last-day
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2027-01-22
  effectiveUntil: 2027-01-22
  title: "No certificate: allowance ends on 22 January 2027"
  body: >-
    On 22 January 2027, sources differ on whether today is the last day for a scooter without a certificate,
    or the first day of the ban. The safe choice is not to ride one.


    The reported allowance covers only scooters marketed before 22 January 2024 that are registered and
    labelled. Sources agree that it is over from 23 January.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  translations:
    es:
      title: "Sin certificado: la moratoria acaba el 22 de enero de 2027"
      body: >-
        El 22 de enero de 2027, las fuentes discrepan sobre si hoy es el último día para un patinete sin
        certificado o el primero de la prohibición. Lo prudente es no circular con él.


        Según lo publicado, la moratoria solo cubre los patinetes comercializados antes del 22 de enero de
        2024 que estén inscritos y lleven su etiqueta. Las fuentes coinciden en que el 23 de enero ya ha
        terminado.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2

- id: no-certificate-ban
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2027-01-23
  title: "No certificate: no riding from 23 January 2027"
  body: >-
    From 23 January 2027, a scooter without a certificate may reportedly no longer be ridden on public roads,
    however old it is and even if it is registered. Our sources, which run to November 2026, agree on this.


    Its owner can ask an authorised laboratory to test and certify that one unit.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  translations:
    es:
      title: "Sin certificado: no puede circular desde el 23 de enero de 2027"
      body: >-
        Según lo publicado, desde el 23 de enero de 2027 un patinete sin certificado ya no puede circular por
        la vía pública, por antiguo que sea y aunque esté inscrito. Nuestras fuentes, que llegan hasta
        noviembre de 2026, coinciden en ello.


        Su titular puede pedir a un laboratorio autorizado que ensaye y certifique esa unidad.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2

- id: too-fast-no-allowance
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ other ] }
  effectiveFrom: 2021-01-02
  title: "Over 25 km/h: no allowance on any date"
  body: >-
    A machine built to exceed 25 km/h is not a personal mobility vehicle, so it may not be ridden as one on
    public roads, even slowly. The allowance for older scooters without a certificate has never covered it.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 1.1 and annex II.A
  translations:
    es:
      title: "Más de 25 km/h: sin moratoria en ninguna fecha"
      body: >-
        Un aparato fabricado para superar los 25 km/h no es un vehículo de movilidad personal, así que no
        puede circular como tal por la vía pública, ni siquiera despacio. La moratoria de los patinetes
        antiguos sin certificado nunca lo ha cubierto.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 1.1 y anexo II.A

- id: registration
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  title: Register your scooter
  body: >-
    Every personal mobility vehicle must be entered in the register of light personal vehicles kept by DGT,
    Spain's traffic authority. The fee reported for 2026 was €8.67.


    For an older scooter without a certificate, registration is reported to be temporary, and to need an
    invoice, a data sheet or a photo.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.b and annex XX
  translations:
    es:
      title: Inscribe tu patinete
      body: >-
        Todo vehículo de movilidad personal debe inscribirse en el Registro de Vehículos Personales Ligeros de
        la DGT. Según la prensa, la tasa de 2026 era de 8,67 €.


        Según lo publicado, la inscripción de un patinete antiguo sin certificado es temporal y se pide con la
        factura, la ficha técnica o una foto.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.b y anexo XX

- id: label
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  title: Show the label and the plate
  body: >-
    Ride with the registration label and the maker's plate in view. The label is a reflective sticker at the
    rear. Its large number (an M, four digits and three letters) is not the certificate number.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.c and annex XX, sections 4 and 5
  translations:
    es:
      title: Lleva a la vista la etiqueta y la placa
      body: >-
        Circula con la etiqueta identificativa y la placa de marcaje a la vista. La etiqueta es un adhesivo
        reflectante que va detrás. Su número grande (una M, cuatro cifras y tres letras) no es el número de
        certificado.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.c y anexo XX, apartados 4
        y 5

- id: insurance
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-02
  title: Have liability insurance
  body: >-
    As the owner, you must insure your scooter for harm to others, with cover of at least €6,450,000 for
    injuries and €1,300,000 for property per accident. This is the rule for light vehicles: under 25 kg, or
    heavier but no faster than 14 km/h.


    The law ties this duty to vehicles with a certificate, registration and label. Sources differ on whether
    it reaches an older light scooter without a certificate.
  legalRef: Law 5/2025, on vehicle insurance, first additional provision
  translations:
    es:
      title: Ten un seguro de responsabilidad civil
      body: >-
        Si el patinete es tuyo, debes asegurar los daños a terceros, con una cobertura mínima por siniestro de
        6.450.000 € para daños personales y 1.300.000 € para daños materiales. Es la norma de los vehículos
        ligeros: los de menos de 25 kg, o más pesados si no pasan de 14 km/h.


        La ley liga esta obligación a los vehículos con certificado, inscripción y etiqueta. Las fuentes
        discrepan sobre si alcanza a un patinete ligero antiguo sin certificado.
      legalRef: Ley 5/2025, sobre el seguro de vehículos, disposición adicional primera

- id: insurance-heavy
  kind: restriction
  effectiveFrom: 2025-07-26
  title: "Over 25 kg: have motor insurance"
  body: >-
    A scooter that weighs over 25 kg and can exceed 14 km/h counts as a motor vehicle for insurance. It needs
    ordinary motor insurance, with or without a certificate. The six months' grace ended in late January 2026.


    Police guides report that the weight used is the mass in running order, which leaves out the battery. You
    will find it on the data sheet.
  legalRef: >-
    Motor Liability and Insurance Law (Royal Legislative Decree 8/2004), articles 1 bis and 2.1
  translations:
    es:
      title: "Más de 25 kg: ten un seguro de vehículo a motor"
      body: >-
        Un patinete que pesa más de 25 kg y puede superar los 14 km/h cuenta como vehículo a motor a efectos
        del seguro. Necesita el seguro obligatorio ordinario, tenga o no certificado. Los seis meses de
        adaptación acabaron a finales de enero de 2026.


        Según las guías policiales, el peso que cuenta es la masa en orden de marcha, que no incluye la
        batería. La encontrarás en la ficha técnica.
      legalRef: >-
        Ley sobre responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto
        Legislativo 8/2004), artículos 1 bis y 2.1

- id: lights-at-night
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Lights on at night and in tunnels
  body: >-
    Keep your lights on from sunset to sunrise, and at any hour in tunnels and underpasses.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 98.1 and 155.5
  translations:
    es:
      title: Luces encendidas de noche y en túneles
      body: >-
        Lleva las luces encendidas desde la puesta hasta la salida del sol, y a cualquier hora en túneles y
        pasos inferiores.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 98.1 y 155.5

- id: reflective-item
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Wear something reflective at night
  body: >-
    From sunset to sunrise, and whenever visibility is poor, wear at least one luminous or reflective item
    that can be seen from 150 m and meets the rules for protective equipment. It need not be a vest.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 118.3
  translations:
    es:
      title: Lleva algo reflectante de noche
      body: >-
        Desde la puesta hasta la salida del sol, y siempre que haya poca visibilidad, lleva al menos un
        elemento luminoso o reflectante que se vea a 150 m y cumpla la normativa de equipos de protección. No
        tiene por qué ser un chaleco.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 118.3

- id: work-vest
  kind: restriction
  effectiveFrom: 2026-10-01
  title: "Riding for work: wear a vest"
  body: >-
    If you ride for work, making deliveries for example, wear a high-visibility vest by day and by night.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 118.4
  translations:
    es:
      title: Si conduces por trabajo, lleva chaleco
      body: >-
        Si conduces por trabajo, por ejemplo haciendo repartos, lleva un chaleco reflectante de alta
        visibilidad de día y de noche.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 118.4

- id: daytime-lights
  kind: restriction
  effectiveFrom: 2027-10-01
  title: Lights on by day too
  body: >-
    The regulations say that your lights must always be on while you ride. Several sources report that the
    daytime part applies from 1 October 2027.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 155.5; Royal Decree 518/2026, on vulnerable
    road users, third transitional provision (as reported)
  translations:
    es:
      title: Luces encendidas también de día
      body: >-
        El reglamento dice que debes circular siempre con las luces encendidas. Según varias fuentes, de día
        es obligatorio a partir del 1 de octubre de 2027.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.5; Real Decreto 518/2026,
        sobre usuarios vulnerables de la vía, disposición transitoria tercera (según fuentes secundarias)

- id: street-speed-limits
  kind: restriction
  effectiveFrom: 2021-05-11
  title: Keep to the street's speed limit
  body: >-
    Some streets have a limit below your scooter's top speed: 20 km/h where the roadway and pavement are on
    one level, or less where signs say so.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 50.1 and 50.2
  translations:
    es:
      title: Respeta el límite de cada calle
      body: >-
        Algunas calles tienen un límite inferior a la velocidad máxima de tu patinete: 20 km/h en las de
        plataforma única, con calzada y acera al mismo nivel, o menos si lo indican las señales.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 50.1 y 50.2

- id: pedestrian-priority
  kind: restriction
  effectiveFrom: 2022-03-21
  title: Give way to pedestrians
  body: >-
    Give way to pedestrians on crossings, in pedestrian zones, and when you turn into a street that they are
    crossing.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 65; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 25.1
  translations:
    es:
      title: Cede el paso a los peatones
      body: >-
        Cede el paso a los peatones en los pasos de peatones, en las zonas peatonales y al girar hacia una
        calle que estén cruzando.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 65; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 25.1

- id: arm-signals
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Signal with your arm
  body: >-
    Always signal with your arm before you turn or make any other manoeuvre.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.4 and 109
  translations:
    es:
      title: Señaliza con el brazo
      body: >-
        Señaliza siempre con el brazo antes de girar o de hacer cualquier otra maniobra.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.4 y 109

- id: lane-position
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Ride in the middle of the lane
  body: >-
    In town, ride in the middle of your lane where you can. If there are several lanes, keep to the right-hand
    one, except to turn or to stay safe.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.3
  translations:
    es:
      title: Circula por el centro del carril
      body: >-
        En ciudad, circula preferentemente por el centro del carril. Si hay varios, ve por el de la derecha,
        salvo para girar o por seguridad.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.3

- id: room-from-other-drivers
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Other drivers must leave you room
  body: >-
    Drivers who overtake you must leave at least 1.5 m. In town, motor vehicles must stay at least 5 m behind
    you.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 85.4, 153.4 and 155.2
  translations:
    es:
      title: Los demás conductores deben dejarte espacio
      body: >-
        Quien te adelante debe dejar al menos 1,5 m. En ciudad, los vehículos a motor deben ir al menos 5 m
        por detrás de ti.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 85.4, 153.4 y 155.2

- id: local-by-laws
  kind: restriction
  effectiveFrom: 2026-10-01
  title: Follow your town's by-law
  body: >-
    Each town council decides where you may ride, on what conditions, and where you may park. Its by-law may
    not contradict the national traffic regulations.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 151, 155.1 and 156
  translations:
    es:
      title: Cumple la ordenanza de tu municipio
      body: >-
        Cada ayuntamiento decide por dónde puedes circular, en qué condiciones y dónde puedes aparcar. Su
        ordenanza no puede contradecir el Reglamento General de Circulación.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 151, 155.1 y 156

- id: loads
  kind: restriction
  effectiveFrom: 2004-01-23
  title: Secure what you carry
  body: >-
    Anything you carry must be secure, and must not upset your balance or hide the lights or labels.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 14.1
  translations:
    es:
      title: Sujeta bien la carga
      body: >-
        Lo que lleves debe ir bien sujeto, sin desequilibrarte ni tapar las luces o las etiquetas.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 14.1

- id: selling-and-scrapping
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  title: Report a change of owner in 30 days
  body: >-
    When a registered, certified scooter changes hands, the change of owner must be applied for within 30
    days. It keeps its registration number. To scrap one, take it to an authorised centre.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XX, sections 2 and 3
  translations:
    es:
      title: Cambia la titularidad en 30 días
      body: >-
        Cuando un patinete certificado e inscrito cambia de manos, hay que pedir el cambio de titularidad en
        30 días. Conserva su número de identificación. Para desguazarlo, llévalo a un centro autorizado.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XX, apartados 2 y 3

- id: how-fines-work
  kind: restriction
  effectiveFrom: 2022-03-21
  title: If you are fined
  body: |-
    - Minor offences cost up to €100, serious ones €200 and very serious ones €500. Some have their own amounts, and aggravating factors can add 30%.
    - As a rule, paying within 20 calendar days halves a traffic fine, but you give up your objections.
    - You lose no licence points on a true personal mobility vehicle.
    - Parents or guardians are jointly liable for a minor's fine.
    - The police may immobilise the vehicle for no helmet, no insurance, no permit where one is needed, a failed or refused test, or an especially dangerous defect.
    - Councils fine riding offences in town, and their amounts are reported to vary.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 65.3, 80, 81, 82.b, 84.4, 94 and
    104.1
  translations:
    es:
      title: Si te multan
      body: |-
        - Las infracciones leves cuestan hasta 100 €; las graves, 200 €, y las muy graves, 500 €. Algunas tienen importe propio, y las agravantes pueden sumar un 30 %.
        - Por lo general, si pagas en 20 días naturales la multa de tráfico se reduce a la mitad, pero renuncias a presentar alegaciones.
        - Con un verdadero vehículo de movilidad personal no pierdes puntos del carné.
        - Los padres o tutores responden solidariamente de la multa de un menor.
        - La policía puede inmovilizar el vehículo por ir sin casco, sin seguro o sin permiso cuando haga falta, por dar positivo o negarte a una prueba, o por un defecto especialmente peligroso.
        - En ciudad, las infracciones de circulación las sanciona el ayuntamiento y, según lo publicado, los importes varían.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 65.3, 80, 81, 82.b, 84.4,
        94 y 104.1
