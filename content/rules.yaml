# National rules. The app shows each kind and each topic in this order, so keep what matters most first.
# Where the legal text itself was not read, say that the fact is reported.
# Write the deadline as ${deadline}, so that limits.yaml alone moves it.
# The fields are explained in docs/rules.md.

- id: certificate
  kind: requirement
  field: certificateStatus
  effectiveFrom: ${cut-off}
  topic: certificate
  title: Circulation certificate
  gist: Look for its number on the scooter's metal plate
  body: >-
    A scooter needs a circulation certificate: proof that an authorised laboratory has tested its model, or
    that one unit. Look for the number, a letter and four digits, on the metal plate riveted to the vehicle. A
    unit certified on its own has two letters, the second a U, and four digits.


    Meeting the other requirements does not make a scooter certified, and a faster version can be sold under
    the same name as a certified one. The plate is what counts. Older scooters are reported to have an
    allowance that ends on ${deadline}.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.a
  keywords: >-
    certified, certification, DGT approved, approval, type approval, homologated, homologation, road legal,
    certificate number, DGT list, compliant
  translations:
    es:
      title: Certificado de circulación
      gist: Busca su número en la placa metálica del patinete
      body: >-
        Un patinete necesita certificado de circulación: la prueba de que un laboratorio autorizado ha
        ensayado su modelo o esa unidad. Busca el número, una letra y cuatro cifras, en la placa metálica
        remachada al vehículo. El de una unidad certificada individualmente tiene dos letras, la segunda una
        U, y cuatro cifras.


        Cumplir los demás requisitos no equivale a tener certificado, y puede venderse una versión más rápida
        con el mismo nombre que una certificada. Lo que cuenta es la placa. Según lo publicado, los patinetes
        antiguos tienen una moratoria que acaba el ${deadline}.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.a
      keywords: >-
        homologación, homologado, homologar, certificación, certificar, certificado DGT, número de
        certificado, lista DGT, modelo autorizado, homologat, certificat

- id: top-speed
  kind: requirement
  field: maxSpeedKmh
  operator: lte
  value: 25
  effectiveFrom: 2021-01-02
  topic: performance
  title: Top speed of 25 km/h at most
  gist: One built to go faster is not a VMP
  body: >-
    The vehicle must be built to go no faster than 25 km/h. One designed to go faster is not a personal
    mobility vehicle (VMP), however slowly you ride it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, sections 1 and 2.4
  keywords: speed, max speed, maximum speed, speed limit, how fast, kph, mph, VMP definition, limit, VMP
  translations:
    es:
      title: Velocidad máxima de 25 km/h
      gist: Si está fabricado para correr más, no es un VMP
      body: >-
        El vehículo debe estar fabricado para no pasar de 25 km/h. Si está diseñado para ir más rápido, no es
        un vehículo de movilidad personal (VMP), por despacio que lo lleves.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartados 1 y 2.4
      keywords: >-
        velocidad, límite de velocidad, correr, rápido, kilómetros por hora, definición de VMP, velocitat,
        límite, VMP

- id: power
  kind: requirement
  field: powerW
  operator: lte
  value: 1000
  appliesTo: { categories: [ A ], selfBalancing: false }
  effectiveFrom: 2026-01-30
  topic: performance
  title: Rated power up to 1,000 W
  gist: Rated power counts, not the advertised peak
  body: >-
    A personal scooter that does not balance itself may have up to 1,000 W of rated power, all its motors
    together. Rated power is what it can keep up for 30 minutes, not the higher "peak" or "maximum" figure in
    adverts.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 1.1 and 2.5
  keywords: watts, wattage, motor, dual motor, maximum power, power limit, peak power, kW, powerful, power
  translations:
    es:
      title: Potencia nominal de hasta 1.000 W
      gist: Cuenta la nominal, no la de pico de los anuncios
      body: >-
        Un patinete de transporte personal sin autoequilibrado puede tener hasta 1.000 W de potencia nominal,
        sumando todos sus motores. La potencia nominal es la que mantiene durante 30 minutos, no la potencia
        «pico» o «máxima» de los anuncios.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 1.1 y 2.5
      keywords: >-
        vatios, watios, motor, doble motor, dos motores, potencia máxima, límite de potencia, pico, potente,
        potencia

- id: power-self-balancing
  kind: requirement
  field: powerW
  operator: lte
  value: 2500
  appliesTo: { categories: [ A ], selfBalancing: true }
  effectiveFrom: 2026-01-30
  topic: performance
  title: "Self-balancing: up to 2,500 W"
  gist: At least 60% must go to balancing
  body: >-
    A personal vehicle that balances itself may have up to 2,500 W of rated power. At least 60% of it must go
    to the balancing system.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1
  keywords: hoverboard, unicycle, segway, gyroscopic
  translations:
    es:
      title: "Autoequilibrados: hasta 2.500 W"
      gist: Al menos el 60 % debe ir al equilibrado
      body: >-
        Un vehículo de transporte personal con autoequilibrado puede tener hasta 2.500 W de potencia nominal.
        Al menos el 60 % debe dedicarse al sistema de equilibrado.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1
      keywords: monociclo, monorrueda, giroscópico, autobalanceado

- id: power-cargo
  kind: requirement
  field: powerW
  operator: lte
  value: 1500
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  topic: cargo
  title: "Cargo vehicles: up to 1,500 W"
  gist: Rated power, all motors together
  body: >-
    A vehicle made for carrying goods or for other services may have up to 1,500 W of rated power, all its
    motors together.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.2
  keywords: cargo power, goods, freight
  translations:
    es:
      title: "Vehículos de carga: hasta 1.500 W"
      gist: Potencia nominal, sumando todos los motores
      body: >-
        Un vehículo para transportar mercancías o prestar otros servicios puede tener hasta 1.500 W de
        potencia nominal, sumando todos sus motores.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.2
      keywords: potencia de carga, mercancías

- id: mass
  kind: requirement
  field: massKg
  operator: lt
  value: 50
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  topic: build
  title: Mass under 50 kg
  gist: Without the battery or the rider
  body: >-
    A personal scooter must weigh less than 50 kg, without its battery or rider. Shop weights usually include
    the battery, so they can show that a scooter is under the limit, but not that it is over it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1 and annex XIX, section 1.k
  keywords: weight, maximum weight, weight limit, weigh, how heavy, kilos, kilograms
  translations:
    es:
      title: Masa inferior a 50 kg
      gist: Sin la batería y sin ti
      body: >-
        Un patinete de transporte personal debe pesar menos de 50 kg, sin la batería y sin ti. El peso que dan
        las tiendas suele incluir la batería: sirve para saber que un patinete cumple el límite, pero no que
        lo supera.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1 y anexo XIX,
        apartado 1.k
      keywords: peso, peso máximo, límite de peso, pesar, kilos, kilogramos, masa en orden de marcha, MOM

- id: brakes
  kind: requirement
  field: brakes
  operator: gte
  value: 2
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Two independent brakes
  gist: On a personal scooter they may share one lever
  body: >-
    The vehicle needs two brakes that work independently. On a personal scooter they may share one lever; a
    cargo vehicle needs a control for each axle. A count of brakes does not by itself show that they are
    independent.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.6
  keywords: disc brake, drum brake, electric brake, front brake, rear brake, one brake, brakes
  translations:
    es:
      title: Dos frenos independientes
      gist: En un patinete personal pueden compartir maneta
      body: >-
        El vehículo necesita dos frenos que funcionen de forma independiente. En un patinete de transporte
        personal pueden compartir maneta; uno de carga necesita un mando por eje. El número de frenos no
        demuestra por sí solo que sean independientes.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.6
      keywords: >-
        freno de disco, freno de tambor, freno eléctrico, freno delantero, freno trasero, doble freno, frenos,
        frenar

- id: wheel-size
  kind: requirement
  field: wheelInch
  operator: gte
  value: 8
  effectiveFrom: 2026-01-30
  topic: build
  title: Wheels of 8 inches or more
  gist: Tyre included; no slicks
  body: >-
    Each wheel must measure at least 8 inches (203.2 mm) across, tyre included. Slick tyres are not allowed.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.8
  keywords: tyres, tires, wheel size, diameter, tread, wheels, solid tyres
  translations:
    es:
      title: Ruedas de 8 pulgadas o más
      gist: Con el neumático, que no puede ser liso
      body: >-
        Cada rueda debe tener un diámetro de al menos 8 pulgadas (203,2 mm), neumático incluido. No se admiten
        neumáticos lisos.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.8
      keywords: >-
        neumáticos, cubiertas, llantas, tamaño de rueda, diámetro, dibujo, ruedas, ruedas macizas, gomas

- id: lights
  kind: requirement
  field: hasLights
  operator: "true"
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Front, rear and brake lights
  gist: White in front, red behind, all fixed
  body: >-
    The vehicle needs a white front light, a red rear light and a brake light, all fixed to it, and a setting
    that turns the lights on automatically.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.9
  keywords: headlight, tail light, rear light, front light, lamp, lighting
  translations:
    es:
      title: Luces delantera, trasera y de freno
      gist: Blanca delante y roja detrás, todas fijas
      body: >-
        El vehículo necesita una luz blanca delante, una roja detrás y una luz de freno, todas fijas, y una
        opción de encendido automático.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.9
      keywords: luz, luz de freno, luz trasera, luz delantera, faro, foco, piloto, iluminación, llums

- id: reflectors
  kind: requirement
  field: hasReflectors
  operator: "true"
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Reflectors on every side
  gist: White in front, white or amber at the sides, red behind
  body: >-
    The vehicle needs fixed reflectors: white at the front, white or amber on both sides, and red at the rear.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.9
  keywords: side reflectors, retroreflector
  translations:
    es:
      title: Catadióptricos en todos los lados
      gist: Blanco delante, blanco o ámbar a los lados y rojo detrás
      body: >-
        El vehículo necesita catadióptricos (reflectantes) fijos: blanco delante, blancos o ámbar en ambos
        laterales y rojo detrás.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.9
      keywords: reflectores, reflectantes laterales, captafaros

- id: bell
  kind: requirement
  field: hasBell
  operator: "true"
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Bell or horn
  gist: Built in, and sounded from the handlebar
  body: >-
    The vehicle needs a built-in bell or horn that you can sound from the handlebar.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.11
  keywords: buzzer, hooter, audible warning
  translations:
    es:
      title: Timbre o bocina
      gist: Integrado y accionable desde el manillar
      body: >-
        El vehículo necesita un timbre o una bocina integrados que puedas accionar desde el manillar.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.11
      keywords: claxon, pito, avisador acústico, campana

- id: minimum-top-speed
  kind: requirement
  field: maxSpeedKmh
  operator: gte
  value: 6
  effectiveFrom: 2021-01-02
  topic: performance
  title: Able to reach 6 km/h
  gist: Anything slower counts as a toy
  body: >-
    A personal mobility vehicle is built for a top speed between 6 and 25 km/h. Anything slower counts as a
    toy. The regulations put a top speed of exactly 6 km/h in both groups, so a pass at that figure does not
    settle it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, section 1
  keywords: minimum speed, toy, slow
  translations:
    es:
      title: Capaz de alcanzar 6 km/h
      gist: Si es más lento, es un juguete
      body: >-
        Un vehículo de movilidad personal está diseñado para una velocidad máxima de entre 6 y 25 km/h. Si es
        más lento, se considera un juguete. El reglamento incluye los 6 km/h exactos en ambos grupos, así que
        cumplir con esa cifra justa no lo resuelve.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartado 1
      keywords: velocidad mínima, juguete, infantil, lento

- id: marking-plate
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: certificate
  title: Marking plate and label holder
  gist: Riveted on, with the certificate and serial numbers
  body: >-
    The maker rivets a black aluminium plate to the vehicle. It shows the top speed, serial number,
    certificate number, year of manufacture, brand and model. There must also be a holder at the rear for the
    registration label.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.23 and 2.24
  keywords: nameplate, maker's plate, metal plate, serial number, frame number, VIN
  translations:
    es:
      title: Placa de marcaje y portaetiqueta
      gist: Remachada, con los números de certificado y de serie
      body: >-
        El fabricante remacha al vehículo una placa negra de aluminio. Indica la velocidad máxima, el número
        de serie, el número de certificado, el año de construcción, la marca y el modelo. Detrás debe haber
        además un soporte para la etiqueta identificativa.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.23 y 2.24
      keywords: >-
        chapa, placa del fabricante, placa de características, placa identificativa, número de serie,
        bastidor, portaidentificador, portamatrículas, remaches

- id: tamper-proof
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: performance
  title: No way to unlock speed or power
  gist: No menu may change either
  body: >-
    The vehicle must not offer you any menu that changes its top speed or power.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.17
  keywords: anti-tampering, app, settings, hidden menu
  translations:
    es:
      title: Sin opción de deslimitarlo
      gist: Ningún menú puede cambiar su velocidad o su potencia
      body: >-
        El vehículo no puede ofrecerte ningún menú que altere su velocidad máxima o su potencia.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.17
      keywords: antimanipulación, aplicación, ajustes, menú oculto

- id: seat
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: build
  title: No seat, unless self-balancing
  gist: An ordinary scooter with a seat is not a VMP
  body: >-
    Only a vehicle that balances itself may have a seat. An ordinary scooter with a seat is not a personal
    mobility vehicle.


    At its lowest setting, the top of the seat must be more than 50 cm from the ground. That is the prescribed
    check for the legal height of 54 cm, which is that of a technical reference point.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 1 and 2.2
  keywords: saddle, seated, sit, sitting
  translations:
    es:
      title: Sin sillín, salvo autoequilibrados
      gist: Un patinete normal con sillín no es un VMP
      body: >-
        Solo un vehículo con autoequilibrado puede llevar sillín. Un patinete normal con sillín no es un
        vehículo de movilidad personal.


        En su posición más baja, la parte superior del sillín debe quedar a más de 50 cm del suelo. Así se
        comprueba la altura legal de 54 cm, que corresponde a un punto técnico de referencia.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 1 y 2.2
      keywords: asiento, silla, sentado, sentarse

- id: handlebar
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: build
  title: Handlebar at least 70 cm high
  gist: Compulsory; 50 cm if seated and self-balancing
  body: >-
    A handlebar is compulsory, at a height of at least 70 cm. On a self-balancing vehicle with a seat, 50 cm
    is enough.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.3
  keywords: handlebar height, steering, no handlebar, hoverboard, unicycle
  translations:
    es:
      title: Manillar a 70 cm o más
      gist: Obligatorio; 50 cm en autoequilibrados con sillín
      body: >-
        El manillar es obligatorio y debe estar a una altura mínima de 70 cm. En un vehículo autoequilibrado
        con sillín bastan 50 cm.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.3
      keywords: altura del manillar, manubrio, mástil, sin manillar, monociclo, monorrueda

- id: dimensions
  kind: requirement
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  topic: build
  title: Maximum size
  gist: 2 m long, 75 cm wide and 1.4 m high
  body: >-
    A personal scooter may be up to 2 m long, 75 cm wide and 1.4 m high.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.1
  keywords: dimensions, length, width, height, measurements, how big
  translations:
    es:
      title: Dimensiones máximas
      gist: 2 m de largo, 75 cm de ancho y 1,4 m de alto
      body: >-
        Un patinete de transporte personal puede medir hasta 2 m de largo, 75 cm de ancho y 1,4 m de alto.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.1
      keywords: medidas, tamaño, longitud, anchura, altura, largo, ancho, alto, medir

- id: braking-power
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Enough braking power
  gist: At least 3.5 m/s² of deceleration
  body: >-
    The brakes must slow the vehicle by at least 3.5 m/s², and by 1.54 m/s² if one of them fails. A vehicle
    with more than two wheels also needs a parking brake.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.6
  keywords: stopping distance, deceleration, parking brake
  translations:
    es:
      title: Frenada suficiente
      gist: Una deceleración de al menos 3,5 m/s²
      body: >-
        Los frenos deben lograr una deceleración de al menos 3,5 m/s², y de 1,54 m/s² si falla uno. Un
        vehículo de más de dos ruedas necesita además freno de estacionamiento.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.6
      keywords: distancia de frenado, deceleración, desaceleración, freno de mano

- id: display
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Speed and battery display
  gist: It must show speed and charge
  body: >-
    The vehicle needs a display that shows its speed and battery charge. Shared rental vehicles have a fixed
    phone holder instead.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.15
  keywords: speedometer, screen, dashboard
  translations:
    es:
      title: Pantalla de velocidad y batería
      gist: Debe mostrar la velocidad y la carga
      body: >-
        El vehículo necesita una pantalla que muestre la velocidad y la carga de la batería. Los de uso
        compartido llevan en su lugar un soporte fijo para el móvil.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.15
      keywords: velocímetro, visualizador, cuentakilómetros, marcador

- id: stand
  kind: requirement
  appliesTo: { categories: [ A ] }
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Stand for parking
  gist: Needed with fewer than three wheels
  body: >-
    A vehicle with fewer than three wheels needs a kickstand, or something like it, to stay upright when
    parked.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 2.7
  keywords: kickstand, side stand
  translations:
    es:
      title: Pata de cabra o caballete
      gist: Obligatoria con menos de tres ruedas
      body: >-
        Un vehículo de menos de tres ruedas necesita pata de cabra, caballete o algo equivalente para
        mantenerse en pie aparcado.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 2.7
      keywords: patilla, pie de apoyo

- id: voltage
  kind: requirement
  effectiveFrom: 2021-01-02
  topic: performance
  title: Battery of up to 100 V
  gist: Electric motors only
  body: >-
    The vehicle must run on electric motors alone, with a battery of up to 100 V DC. A built-in charger may
    take up to 240 V AC.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A and annex XXI, section 1
  keywords: voltage, volts, charger, petrol engine, battery
  translations:
    es:
      title: Batería de hasta 100 V
      gist: Solo con motores eléctricos
      body: >-
        El vehículo debe moverse solo con motores eléctricos y una batería de hasta 100 V de corriente
        continua. Un cargador integrado puede admitir hasta 240 V de corriente alterna.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A y anexo XXI, apartado 1
      keywords: voltaje, voltios, tensión, cargador, gasolina, combustión, batería

- id: battery-and-folding-safety
  kind: requirement
  effectiveFrom: 2026-01-30
  topic: equipment
  title: Safe battery and folding lock
  gist: Heat cut-off, and a double lock if it folds
  body: >-
    The battery must cut out if it overheats. A vehicle that folds needs a double lock, so that it cannot fold
    while you ride.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.18 and 2.19
  keywords: fire, overheating, foldable, latch
  translations:
    es:
      title: Batería y plegado seguros
      gist: Corte por temperatura y doble cierre si se pliega
      body: >-
        La batería debe desconectarse si se sobrecalienta. Un vehículo plegable necesita un doble cierre de
        seguridad para que no se pliegue en marcha.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.18 y 2.19
      keywords: incendio, fuego, sobrecalentamiento, plegable, plegar, pestillo

- id: cargo-size
  kind: requirement
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  topic: cargo
  title: "Cargo vehicles: size, mass and wheels"
  gist: Three wheels or more, and under 400 kg loaded
  body: >-
    A cargo vehicle may be up to 2 m long, 1 m wide and 1.8 m high, and must weigh less than 400 kg fully
    loaded. It needs at least three wheels, two of them on the axle nearest the load.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, section 1.2
  keywords: goods, freight, three wheels, trike, laden mass
  translations:
    es:
      title: "Vehículos de carga: medidas, masa y ruedas"
      gist: Tres ruedas o más, y menos de 400 kg cargado
      body: >-
        Un vehículo de carga puede medir hasta 2 m de largo, 1 m de ancho y 1,8 m de alto, y debe pesar menos
        de 400 kg a plena carga. Necesita al menos tres ruedas, dos de ellas en el eje más cercano a la carga.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartado 1.2
      keywords: mercancías, tres ruedas, triciclo, MMTA, MMA

- id: cargo-equipment
  kind: requirement
  appliesTo: { categories: [ B ] }
  effectiveFrom: 2026-01-30
  topic: cargo
  title: "Cargo vehicles: extra equipment"
  gist: Indicators, mirrors, reverse and an anchored load space
  body: >-
    A cargo vehicle also needs front and rear indicators, two mirrors, a reverse mode with a warning sound,
    reflectors for the load, and a load box, compartment or platform anchored to it.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex XXI, sections 2.9–2.11 and 2.25–2.27
  keywords: mirrors, reverse, load box
  translations:
    es:
      title: "Vehículos de carga: equipo adicional"
      gist: Intermitentes, retrovisores, marcha atrás y zona de carga anclada
      body: >-
        Un vehículo de carga necesita además intermitentes delante y detrás, dos retrovisores, marcha atrás
        con aviso sonoro, reflectantes para la carga y un cajón, compartimento o plataforma de carga con
        anclaje al vehículo.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.9–2.11 y 2.25–2.27
      keywords: retrovisores, espejos, marcha atrás, cajón

- id: urban-streets
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: places
  title: Streets that your town allows
  gist: The by-law decides, cycle lanes included
  body: >-
    You may ride on the urban streets and areas that the town council allows. National law gives you no
    general right or duty to use cycle lanes in town, so look at the local by-law and the signs. A sign for
    cycles can bind scooters too, without showing one, if the by-law says so.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), articles 155.1 and 155.2, and catalogue of upright
    signs, section 2.10
  keywords: where, cycle lane, bike lane, bicycle lane, bus lane, roadway, city, urban, street, cycle
  translations:
    es:
      title: Las calles que permita tu municipio
      gist: Lo decide la ordenanza, también en los carriles bici
      body: >-
        Puedes circular por las calles y zonas urbanas que permita el ayuntamiento. La norma estatal no te da
        un derecho general a usar los carriles bici urbanos ni te obliga a ello, así que consulta la ordenanza
        y fíjate en las señales. Una señal para ciclos puede obligar también a los patinetes, aunque no los
        muestre, si así lo dice la ordenanza.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.1 y 155.2, y catálogo de
        señales verticales, apartado 2.10
      keywords: >-
        dónde, carril bici, carril bus, calzada, ciudad, vía urbana, bidegorri, ciclocarril, calle, por dónde,
        acera bici

- id: cycle-ways-outside-town
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: places
  title: Cycle ways outside town
  gist: Allowed unless a sign forbids it
  body: >-
    Outside towns, and in urban tunnels, you may ride only on cycle lanes, tracks and paths, and on roads
    closed to motor vehicles, unless a sign forbids it.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 38.4.c
  keywords: cycle path, bike path, greenway, trail, countryside, rural track
  translations:
    es:
      title: Vías ciclistas fuera de poblado
      gist: Permitidas salvo que una señal lo prohíba
      body: >-
        Fuera de poblado y en los túneles urbanos solo puedes circular por vías ciclistas, como carriles bici,
        pistas bici y sendas ciclables, y por vías cerradas a los vehículos de motor, salvo que una señal lo
        prohíba.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 38.4.c
      keywords: vía verde, senda ciclable, pista bici, carril bici interurbano, camino, campo, rural

- id: no-licence
  kind: permitted
  effectiveFrom: 2021-01-02
  topic: rider
  title: Riding without a driving licence
  gist: Police guides conclude that you need none
  body: >-
    A personal mobility vehicle is not classed as a motor vehicle, and police guides conclude that you need no
    driving licence for one. Nor does it need the vehicle permit that a car or moped does. Registration, the
    label and insurance are separate duties.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.1 and annex II.A
  keywords: licence, license, driver's license, permit, driving test, learner
  translations:
    es:
      title: Circular sin carné de conducir
      gist: Las guías policiales concluyen que no hace falta
      body: >-
        Un vehículo de movilidad personal no se considera vehículo de motor, y las guías policiales concluyen
        que no necesitas carné para llevarlo. Tampoco necesita el permiso de circulación de un coche o un
        ciclomotor. La inscripción, la etiqueta y el seguro son obligaciones aparte.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.1 y anexo II.A
      keywords: >-
        carnet, carné, permiso de conducir, licencia, permiso AM, examen, autoescuela, sacarse el carnet,
        autorización para conducir

- id: overtaking-and-filtering
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: traffic
  title: Overtaking and filtering in town
  gist: On either side, and past stopped traffic
  body: >-
    On urban streets where you may ride, you can overtake on either side. At traffic lights and in queues you
    can move past stopped traffic to reach an advanced stop box.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.5
  keywords: overtake, pass cars, lane splitting, traffic jam, queue, between cars
  translations:
    es:
      title: Adelantar y avanzar en ciudad
      gist: Por ambos lados, y entre vehículos parados
      body: >-
        En las calles por las que puedes circular, puedes adelantar por la derecha o por la izquierda. En
        semáforos y retenciones puedes rebasar a los vehículos parados para llegar a la zona de espera
        adelantada.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.5
      keywords: adelantamiento, rebasar, atasco, retención, entre coches, filtrar

- id: pedestrian-zones
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: places
  title: Pedestrian zones, if a by-law allows
  gist: Pedestrians keep priority
  body: >-
    You may ride in a pedestrian zone only where the local by-law allows it, and pedestrians keep priority.
    This never includes pavements.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 152.1
  keywords: pedestrian street, pedestrian area, pedestrianised, square, promenade, seafront, parks
  translations:
    es:
      title: Zonas peatonales, si lo permite la ordenanza
      gist: Los peatones mantienen la prioridad
      body: >-
        Solo puedes circular por una zona peatonal si la ordenanza municipal lo permite, y los peatones
        mantienen la prioridad. Esto nunca incluye las aceras.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 152.1
      keywords: calle peatonal, plaza, parque, paseo marítimo, bulevar, jardines

- id: signed-contraflow
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: places
  title: Contraflow, only where signed
  gist: On single-lane streets of 30 km/h or less
  body: >-
    You may ride against the traffic on a single-lane street limited to 30 km/h or less, but only where the
    council allows it and has put up signs.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.6
  keywords: one-way street, opposite direction, direction
  translations:
    es:
      title: A contramano, solo si está señalizado
      gist: En calles de un carril limitadas a 30 km/h o menos
      body: >-
        Puedes circular en sentido contrario por una calle de un solo carril limitada a 30 km/h o menos, pero
        solo si el ayuntamiento lo permite y lo ha señalizado.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.6
      keywords: contrasentido, sentido único, doble sentido, sentido, dirección

- id: hands-free-calls
  kind: permitted
  effectiveFrom: 2022-03-21
  topic: rider
  title: Hands-free calls, without earphones
  gist: Only if you use neither hands nor earphones
  body: >-
    You may take a call while riding only if it needs neither your hands nor earphones or a headset.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 13.3; General Traffic Regulations
    (Royal Decree 1428/2003), article 18.2
  keywords: handsfree, speaker, speakerphone, talk
  translations:
    es:
      title: Llamadas en manos libres, sin auriculares
      gist: Solo si no usas las manos ni auriculares
      body: >-
        Solo puedes hablar por teléfono en marcha si no usas las manos ni llevas auriculares o cascos de audio.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 13.3; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 18.2
      keywords: altavoz, llamar, hablar

- id: reduced-mobility
  kind: permitted
  effectiveFrom: 2026-10-01
  topic: rider
  title: "Reduced mobility: riding at walking pace"
  gist: You count as a pedestrian
  body: >-
    If you have reduced mobility and ride at walking pace, you count as a pedestrian.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 155.6
  keywords: disability, disabled, wheelchair, mobility aid
  translations:
    es:
      title: "Movilidad reducida: a paso de persona"
      gist: Se te considera peatón
      body: >-
        Si tienes movilidad reducida y circulas a paso de persona, se te considera peatón.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.6
      keywords: discapacidad, discapacitado, minusvalía, minusválido, PMR, silla de ruedas

- id: pavements
  kind: prohibited
  effectiveFrom: 2022-03-21
  topic: places
  title: Riding on the pavement
  gist: Banned everywhere in Spain
  body: >-
    You may not ride on pavements. Other pedestrian areas are off limits too, unless the local by-law opens
    them to scooters.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 25.5; General Traffic Regulations
    (Royal Decree 1428/2003), article 152.1
  keywords: sidewalk, footpath, footway, kerb, curb
  translations:
    es:
      title: Circular por la acera
      gist: Prohibido en toda España
      body: >-
        No puedes circular por las aceras. Tampoco por otras zonas peatonales, salvo que la ordenanza
        municipal las abra a los patinetes.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 25.5; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 152.1
      keywords: aceras, vereda, bordillo, acerado, vorera, beirarrúa, espaloia, banqueta

- id: passengers
  kind: prohibited
  effectiveFrom: 2021-01-02
  topic: rider
  title: Carrying a passenger
  gist: One person only, not even a child
  body: >-
    A scooter is for one person. You may not carry anyone else, not even a child.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), annex II.A; General Traffic Regulations (Royal
    Decree 1428/2003), article 9.1
  keywords: >-
    two people, two riders, two persons, two up, second person, pillion, tandem, friend, someone else, my
    child, my kid, my daughter, baby, 2 people, girlfriend, boyfriend, partner, wife, husband, give a lift,
    double, toddler
  translations:
    es:
      title: Llevar pasajero
      gist: Una sola persona, ni siquiera con un niño
      body: >-
        Un patinete es para una sola persona. No puedes llevar a nadie más, ni siquiera a un niño.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), anexo II.A; Reglamento General de
        Circulación (Real Decreto 1428/2003), artículo 9.1
      keywords: >-
        dos personas, ir dos, otra persona, acompañante, ocupantes, paquete, copiloto, alguien, amigo, pareja,
        hijo, niño, bebé, plazas, 2 personas, novia, novio, mujer, marido, hermano, nieto, juntos, doble
        ocupación

- id: minimum-age
  kind: prohibited
  effectiveFrom: 2026-10-01
  topic: rider
  title: Riding under the age of 15
  gist: Many by-laws are reported to say 16
  body: >-
    Nobody under 15 may ride a personal mobility vehicle, anywhere in Spain.


    **If you are 15, ask your council first.** Many by-laws are reported to say 16. A by-law may not
    contradict the national regulations, but whether a higher local age still stands is unresolved.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.3 and 151.3
  keywords: >-
    minimum age, age limit, how old, years old, minors, children, kids, teenager, 12 years, 13 years, 14
    years, 16 years, teen, young, 10 years, 11 years, age, legal age
  translations:
    es:
      title: Conducir con menos de 15 años
      gist: Según lo publicado, muchas ordenanzas exigen 16
      body: >-
        Con menos de 15 años no se puede conducir un vehículo de movilidad personal en ningún lugar de España.


        **Si tienes 15 años, pregunta antes en tu ayuntamiento.** Según lo publicado, muchas ordenanzas exigen
        16. Una ordenanza no puede contradecir el reglamento estatal, pero no está resuelto si sigue valiendo
        una edad local más alta.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.3 y 151.3
      keywords: >-
        edad, edad mínima, cuántos años, menores, niños, adolescente, 12 años, 13 años, 14 años, 16 años,
        joven, chaval, 10 años, 11 años, edat, edad legal

- id: phone
  kind: prohibited
  effectiveFrom: 2022-03-21
  topic: rider
  title: Using a phone by hand
  gist: Stop somewhere safe first
  body: >-
    You may not hold or handle a phone or navigator while you ride. Stop somewhere safe first.
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 13.3 and 76.g
  keywords: >-
    mobile, cellphone, cell, smartphone, telephone, texting, GPS, satnav, maps, phone, iPhone, messages
  translations:
    es:
      title: Usar el móvil con la mano
      gist: Para antes en un lugar seguro
      body: >-
        No puedes sujetar ni manejar el móvil o el navegador mientras conduces. Para antes en un lugar seguro.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 13.3 y 76.g
      keywords: >-
        teléfono, celular, WhatsApp, mensajes, chatear, navegador, mapas, móvil, telefonía, wasap, mòbil

- id: earphones
  kind: prohibited
  effectiveFrom: 2016-01-31
  topic: rider
  title: Wearing earphones
  gist: Neither earphones nor headphones
  body: >-
    You may not ride with earphones or headphones. The exception for helmet intercoms covers only motorcycles
    and mopeds.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), article 13.3; General Traffic Regulations
    (Royal Decree 1428/2003), article 18.2
  keywords: >-
    headphones, earbuds, AirPods, headset, listen to music, bluetooth, intercom, one earbud, podcast, radio
  translations:
    es:
      title: Llevar auriculares
      gist: Ni auriculares ni cascos de audio
      body: >-
        No puedes conducir con auriculares ni cascos de audio. La excepción de los intercomunicadores de casco
        es solo para motos y ciclomotores.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 13.3; Reglamento General
        de Circulación (Real Decreto 1428/2003), artículo 18.2
      keywords: >-
        cascos, cascos de música, escuchar música, pinganillo, audífonos, intercomunicador, un solo auricular,
        oído, oreja

- id: alcohol
  kind: prohibited
  effectiveFrom: 2016-01-31
  topic: rider
  title: Riding over the alcohol limit
  gist: 0.25 mg/l in breath; zero if you are under 18
  body: >-
    The general limit is 0.25 mg/l in breath, or 0.5 g/l in blood, as for car drivers. **If you are under 18,
    it is zero**, and has been since 21 March 2022. We could not confirm whether the lower limit for new
    drivers also applies on a scooter.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 20; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 14.1
  keywords: >-
    drunk, drink, drinking, beer, wine, breathalyser, breath test, blood alcohol, DUI, alcohol, tipsy, booze
  translations:
    es:
      title: Superar la tasa de alcohol
      gist: 0,25 mg/l en aire; cero si tienes menos de 18 años
      body: >-
        El límite general es de 0,25 mg/l en aire espirado o 0,5 g/l en sangre, igual que en coche. **Si
        tienes menos de 18 años, es cero** desde el 21 de marzo de 2022. No hemos podido confirmar si la tasa
        reducida de los conductores noveles se aplica también en patinete.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 20; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 14.1
      keywords: >-
        alcoholemia, borracho, ebrio, embriaguez, bebido, beber, cerveza, vino, copas, etilómetro, soplar,
        alcohol, bebida, cubata, embriagado, control de alcoholemia

- id: drugs
  kind: prohibited
  effectiveFrom: 2016-01-31
  topic: rider
  title: Riding on drugs, or refusing a test
  gist: You must take a test when the police ask
  body: >-
    You may not ride with drugs in your body. Prescribed medicine is an exception if you are fit to ride. You
    must take an alcohol or drug test when the police ask.
  legalRef: Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 14.1 and 14.2
  keywords: >-
    cannabis, weed, marijuana, cocaine, stoned, saliva test, medicine, medication, drugs, THC, joint, pills
  translations:
    es:
      title: Conducir con drogas o negarte a la prueba
      gist: Debes hacer la prueba si la policía te la pide
      body: >-
        No puedes conducir con drogas en el organismo. Se exceptúa la medicación recetada, si estás en
        condiciones de conducir. Debes someterte a las pruebas de alcohol o drogas cuando te lo pida la
        policía.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 14.1 y 14.2
      keywords: >-
        porros, marihuana, hachís, cocaína, estupefacientes, drogado, fumado, drogotest, saliva, medicamentos,
        drogas, sustancias, pastillas

- id: motorways
  kind: prohibited
  effectiveFrom: 2021-01-02
  topic: places
  title: Motorways and main roads through towns
  gist: Never, with no exception
  body: >-
    You may never ride on a motorway (*autopista* or *autovía*), or on a *travesía*: the stretch of a main
    road that runs through a town.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), articles 38.4.a and 38.4.b; Traffic and Road Safety
    Law (Royal Legislative Decree 6/2015), article 20.1
  keywords: highway, freeway, dual carriageway, expressway
  translations:
    es:
      title: Autopistas, autovías y travesías
      gist: Nunca, sin excepciones
      body: >-
        No puedes circular nunca por autopistas, autovías ni travesías, que son los tramos de carretera que
        atraviesan un poblado.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 38.4.a y 38.4.b; Ley de Tráfico
        y Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 20.1
      keywords: vía rápida

- id: interurban-roads-and-tunnels
  kind: prohibited
  effectiveFrom: 2021-01-02
  topic: places
  title: Roads between towns, and urban tunnels
  gist: Only on cycle ways and roads closed to motor traffic
  body: >-
    You may not ride on roads between towns or in urban tunnels. Since 1 October 2026, cycle ways and roads
    closed to motor vehicles are an exception, unless a sign says otherwise.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 38.4.c
  keywords: road, tunnel, open road, country road, interurban, outside town, hard shoulder
  translations:
    es:
      title: Vías interurbanas y túneles urbanos
      gist: Solo por vías ciclistas o cerradas al tráfico a motor
      body: >-
        No puedes circular por vías interurbanas ni por túneles urbanos. Desde el 1 de octubre de 2026 se
        exceptúan las vías ciclistas y las cerradas a los vehículos de motor, salvo que una señal diga lo
        contrario.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 38.4.c
      keywords: >-
        carretera, túnel, arcén, carretera nacional, comarcal, secundaria, convencional, entre pueblos, fuera
        de la ciudad

- id: tampering
  kind: prohibited
  effectiveFrom: 2026-01-30
  topic: performance
  title: Tampering with speed or power
  gist: Such as removing the speed limit
  body: >-
    You may not ride a scooter that has been altered so that it breaks the technical requirements, for example
    by removing its speed limit. Makers must design the controller and the drive against tampering, and warn
    against it in the manual.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 76.o and 77.ll; General Vehicle
    Regulations (Royal Decree 2822/1998), annex XXI, sections 2.17 and 2.23.3.d
  keywords: >-
    derestrict, unlock, remove limiter, remove speed limit, hack, tune, modify, firmware, chip, make it
    faster, delimit, flash
  translations:
    es:
      title: Trucar la velocidad o la potencia
      gist: Por ejemplo, quitarle el límite de velocidad
      body: >-
        No puedes circular con un patinete modificado de forma que incumpla los requisitos técnicos, por
        ejemplo sin su límite de velocidad. El fabricante debe proteger la controladora y el sistema de
        tracción frente a la manipulación, y advertir de ello en el manual.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 76.o y 77.ll; Reglamento
        General de Vehículos (Real Decreto 2822/1998), anexo XXI, apartados 2.17 y 2.23.3.d
      keywords: >-
        trucado, trucaje, deslimitar, quitar el limitador, quitar el límite, desbloquear, liberar, modificar,
        manipular, tunear, hackear, centralita, que corra más, aumentar la velocidad, subir la velocidad,
        deslimitación, reprogramar

- id: high-occupancy-lanes
  kind: prohibited
  effectiveFrom: 2026-10-01
  topic: places
  title: High-occupancy (VAO) lanes
  gist: Closed to scooters
  body: >-
    You may not ride in lanes reserved for high-occupancy vehicles, signed as VAO.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 35.2.a
  keywords: HOV, carpool lane
  translations:
    es:
      title: Carriles VAO
      gist: Cerrados a los patinetes
      body: >-
        No puedes circular por los carriles reservados a vehículos de alta ocupación.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 35.2.a
      keywords: bus VAO, alta ocupación

- id: helmet
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: protection
  title: Wear a helmet
  gist: At any age and in every town, fastened
  body: >-
    Whatever your age, and in every town, you must wear an approved or certified helmet, properly fastened.
    The national duty to wear gloves and closed shoes is for motorcycles, mopeds and the like, and does not
    name scooters.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), articles 118.3 and 118.1; Traffic and Road Safety
    Law (Royal Legislative Decree 6/2015), article 47
  keywords: helmet, approved helmet, bike helmet, head protection, gloves, footwear, flip-flops
  translations:
    es:
      title: Lleva casco
      gist: A cualquier edad y en todos los municipios, abrochado
      body: >-
        Tengas la edad que tengas, y en cualquier municipio, debes llevar un casco homologado o certificado y
        bien abrochado. La obligación estatal de llevar guantes y calzado cerrado es para motos, ciclomotores
        y similares, y no menciona los patinetes.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 118.3 y 118.1; Ley de Tráfico y
        Seguridad Vial (Real Decreto Legislativo 6/2015), artículo 47
      keywords: >-
        casco, casco homologado, casco de bici, casco integral, protección, cabeza, guantes, calzado,
        chanclas, casc, casco de bicicleta

- id: no-certificate-allowance
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  effectiveUntil: ${deadline-1}
  topic: certificate
  title: "No certificate: allowance ends on ${deadline}"
  gist: "Reported: older, registered and labelled scooters may ride up to ${deadline-1}"
  body: >-
    A scooter without a certificate may reportedly still be ridden up to ${deadline-1}, but only if it was
    marketed before ${cut-off} and is registered and labelled. One marketed later, or built to exceed 25 km/h,
    has no allowance.


    DGT is quoted as giving ${deadline} as the end date, and sources differ on whether that day is included.
    They agree that from ${deadline+1} it may not be ridden on public roads.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  keywords: >-
    deadline, until when, grace period, transition, extension, old scooter, uncertified, not approved, bought
    before 2024, old model, old but legal, 2027, allowance, cut-off date, older, date
  translations:
    es:
      title: "Sin certificado: la moratoria acaba el ${deadline}"
      gist: Según lo publicado, los antiguos, inscritos y con etiqueta, pueden circular hasta el ${deadline-1}
      body: >-
        Según lo publicado, un patinete sin certificado aún puede circular hasta el ${deadline-1}, pero solo
        si se comercializó antes del ${cut-off}, está inscrito y lleva su etiqueta. Si se comercializó desde
        esa fecha, o está fabricado para superar los 25 km/h, no tiene moratoria.


        La fecha de fin que se atribuye a la DGT es el ${deadline}, y las fuentes discrepan sobre si incluye
        ese día. Coinciden en que desde el ${deadline+1} no puede circular por la vía pública.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2
      keywords: >-
        fecha límite, hasta cuándo, plazo, prórroga, periodo transitorio, antiguo, viejo, no homologado, sin
        homologar, comprado antes de 2024, modelo antiguo, 2027, moratoria, fecha

- id: no-certificate-last-day
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: ${deadline}
  effectiveUntil: ${deadline}
  topic: certificate
  title: "No certificate: sources differ on ${deadline}"
  gist: The safe choice is not to ride that day
  body: >-
    On ${deadline}, sources differ on whether today is the last day for a scooter without a certificate, or
    the first day of the ban. The safe choice is not to ride one.


    The reported allowance covers only scooters marketed before ${cut-off} that are registered and labelled.
    Sources agree that it is over from ${deadline+1}.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  keywords: last day
  translations:
    es:
      title: "Sin certificado: las fuentes discrepan sobre el ${deadline}"
      gist: Lo prudente es no circular ese día
      body: >-
        El ${deadline}, las fuentes discrepan sobre si hoy es el último día para un patinete sin certificado o
        el primero de la prohibición. Lo prudente es no circular con él.


        Según lo publicado, la moratoria solo cubre los patinetes comercializados antes del ${cut-off} que
        estén inscritos y lleven su etiqueta. Las fuentes coinciden en que el ${deadline+1} ya ha terminado.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2
      keywords: último día

- id: no-certificate-ban
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: ${deadline+1}
  topic: certificate
  title: "No certificate: no riding from ${deadline+1}"
  gist: As reported, even if it is registered
  body: >-
    From ${deadline+1}, a scooter without a certificate may reportedly no longer be ridden on public roads,
    however old it is and even if it is registered. Our sources, which run to December 2026, agree on this.


    Its owner can ask an authorised laboratory to test and certify that one unit. The result can be negative.
  legalRef: >-
    Royal Decree 52/2026, on the register of light personal vehicles, first transitional provision (as
    reported); General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2
  keywords: >-
    after the deadline, laboratory, single unit, individual certification, certify an old scooter, banned,
    retrofit
  translations:
    es:
      title: "Sin certificado: no puede circular desde el ${deadline+1}"
      gist: Según lo publicado, aunque esté inscrito
      body: >-
        Según lo publicado, desde el ${deadline+1} un patinete sin certificado ya no puede circular por la vía
        pública, por antiguo que sea y aunque esté inscrito. Nuestras fuentes, que llegan hasta diciembre de
        2026, coinciden en ello.


        Su titular puede pedir a un laboratorio autorizado que ensaye y certifique esa unidad. El resultado
        puede ser negativo.
      legalRef: >-
        Real Decreto 52/2026, sobre el registro de vehículos personales ligeros, disposición transitoria
        primera (según fuentes secundarias); Reglamento General de Vehículos (Real Decreto 2822/1998),
        artículo 22 bis.2
      keywords: >-
        después de la moratoria, laboratorio, certificación individual, certificación extraordinaria,
        homologación individual, homologar uno antiguo, legalizar, prohibición, regularizar

- id: too-fast-no-allowance
  kind: restriction
  field: certificateStatus
  appliesTo: { categories: [ other ] }
  effectiveFrom: 2021-01-02
  topic: performance
  title: "Over 25 km/h: no allowance on any date"
  gist: It is not a VMP, however slowly you ride
  body: >-
    A machine built to exceed 25 km/h is not a personal mobility vehicle, so it may not be ridden as one on
    public roads, even slowly. The allowance for older scooters without a certificate has never covered it.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 1.1 and annex II.A
  keywords: faster than 25, 30 km/h, 35 km/h, 40 km/h, 45 km/h, 50 km/h, 60 km/h, off-road, racing
  translations:
    es:
      title: "Más de 25 km/h: sin moratoria en ninguna fecha"
      gist: No es un VMP, por despacio que vayas
      body: >-
        Un aparato fabricado para superar los 25 km/h no es un vehículo de movilidad personal, así que no
        puede circular como tal por la vía pública, ni siquiera despacio. La moratoria de los patinetes
        antiguos sin certificado nunca lo ha cubierto.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 1.1 y anexo II.A
      keywords: corre más de 25, todoterreno, competición

- id: registration
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  topic: paperwork
  title: Register your scooter
  gist: With DGT; the label is bought afterwards
  body: >-
    Every personal mobility vehicle must be entered in the register of light personal vehicles kept by DGT,
    Spain's traffic authority. The application needs your DNI or NIE number, the fee and, for a certified
    scooter, the maker's data sheet. The fee reported for 2026 was €8.67. You buy the label separately
    afterwards, from a licensed number-plate shop.


    For an older scooter without a certificate, registration is reported to be temporary, and to need an
    invoice, a data sheet or a photo.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.b and annex XX
  keywords: >-
    registration, registry, DGT, fee, paperwork, papers, documents, data sheet, invoice, register, sign up,
    online, registration cost, NIE
  translations:
    es:
      title: Inscribe tu patinete
      gist: En la DGT; la etiqueta se compra después
      body: >-
        Todo vehículo de movilidad personal debe inscribirse en el Registro de Vehículos Personales Ligeros de
        la DGT. Para inscribirlo necesitas tu DNI o NIE, la tasa y, si el patinete está certificado, la ficha
        técnica del fabricante. Según la prensa, la tasa de 2026 era de 8,67 €. La etiqueta se compra después,
        aparte, en un establecimiento autorizado de placas de matrícula.


        Según lo publicado, la inscripción de un patinete antiguo sin certificado es temporal y se pide con la
        factura, la ficha técnica o una foto.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.b y anexo XX
      keywords: >-
        matrícula, matricular, matriculación, registro, registrar, inscripción, inscribir, inscrito, dar de
        alta, tasa DGT, papeles, documentación, documentos, trámites, ficha técnica, factura, sede
        electrónica, miDGT, precio del registro, tráfico, DNI, alta

- id: label
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  topic: paperwork
  title: Show the label and the plate
  gist: The label is a reflective sticker at the rear
  body: >-
    Ride with the registration label and the maker's plate in view. The label is a reflective sticker at the
    rear. Its large number (an M, four digits and three letters) is not the certificate number.


    An older scooter without a certificate has no maker's plate. Police guides ask for the plate only on
    certified scooters, and for the label on all.
  legalRef: >-
    General Vehicle Regulations (Royal Decree 2822/1998), article 22 bis.2.c and annex XX, sections 4 and 5
  keywords: sticker, number plate, licence plate, license plate, tag, identification number, label, decal
  translations:
    es:
      title: Lleva a la vista la etiqueta y la placa
      gist: La etiqueta es un adhesivo reflectante que va detrás
      body: >-
        Circula con la etiqueta identificativa y la placa de marcaje a la vista. La etiqueta es un adhesivo
        reflectante que va detrás. Su número grande (una M, cuatro cifras y tres letras) no es el número de
        certificado.


        Un patinete antiguo sin certificado no tiene placa de marcaje. Las guías policiales exigen la placa
        solo a los certificados, y la etiqueta a todos.
      legalRef: >-
        Reglamento General de Vehículos (Real Decreto 2822/1998), artículo 22 bis.2.c y anexo XX, apartados 4
        y 5
      keywords: >-
        pegatina, adhesivo, distintivo, matrícula, placa de matrícula, etiqueta identificativa, número de
        identificación, etiqueta

- id: insurance
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-02
  topic: paperwork
  title: Have liability insurance
  gist: The owner must cover harm to others
  body: >-
    As the owner, you must insure your scooter for harm to others, with cover of at least €6,450,000 for
    injuries and €1,300,000 for property per accident. This is the rule for light vehicles: under 25 kg and no
    faster than 25 km/h, or heavier but no faster than 14 km/h. One built to exceed 25 km/h needs motor
    insurance, whatever it weighs.


    The law ties this duty to vehicles with a certificate, registration and label. Registration opened on 30
    January 2026, and DGT is reported to have said that the duty could not be enforced before then. Sources
    differ on whether the duty reaches an older light scooter without a certificate.
  legalRef: Law 5/2025, on vehicle insurance, first additional provision
  keywords: >-
    insurance, insure, insurer, third party, policy, cover, accident, crash, damage, insurance cost,
    collision, injury
  translations:
    es:
      title: Ten un seguro de responsabilidad civil
      gist: Su titular debe cubrir los daños a terceros
      body: >-
        Si el patinete es tuyo, debes asegurar los daños a terceros, con una cobertura mínima por siniestro de
        6.450.000 € para daños personales y 1.300.000 € para daños materiales. Es la norma de los vehículos
        ligeros: los de menos de 25 kg que no pasan de 25 km/h, o más pesados si no pasan de 14 km/h. Uno
        fabricado para superar los 25 km/h necesita un seguro de vehículo a motor, pese lo que pese.


        La ley liga esta obligación a los vehículos con certificado, inscripción y etiqueta. El registro abrió
        el 30 de enero de 2026 y, según lo publicado, la DGT indicó que el seguro no era exigible antes. Las
        fuentes discrepan sobre si la obligación alcanza a un patinete ligero antiguo sin certificado.
      legalRef: Ley 5/2025, sobre el seguro de vehículos, disposición adicional primera
      keywords: >-
        seguro, asegurar, aseguradora, póliza, terceros, RC, SOA, cobertura, accidente, atropello, siniestro,
        precio del seguro, assegurança, choque, golpe, daños, lesiones

- id: insurance-heavy
  kind: restriction
  effectiveFrom: 2025-07-26
  topic: paperwork
  title: "Over 25 kg or over 25 km/h: have motor insurance"
  gist: With or without a certificate
  body: >-
    A scooter that weighs over 25 kg and can exceed 14 km/h counts as a motor vehicle for insurance. **So does
    any machine built to exceed 25 km/h, whatever it weighs**, though insuring one does not make it legal to
    ride. Both need ordinary motor insurance, with or without a certificate. The law gave six months' grace,
    which DGT is reported to have counted up to 26 January 2026.


    Police guides report that the weight used is the mass in running order, which leaves out the battery. You
    will find it on the data sheet.
  legalRef: >-
    Motor Liability and Insurance Law (Royal Legislative Decree 8/2004), articles 1 bis and 2.1; Law 5/2025,
    on vehicle insurance, transitional provision
  keywords: heavy scooter, heavy insurance, 25 kilos
  translations:
    es:
      title: "Más de 25 kg o de 25 km/h: ten un seguro de vehículo a motor"
      gist: Tenga o no certificado
      body: >-
        Un patinete que pesa más de 25 kg y puede superar los 14 km/h cuenta como vehículo a motor a efectos
        del seguro. **También cualquier aparato fabricado para superar los 25 km/h, pese lo que pese**, aunque
        asegurarlo no le permite circular. Ambos necesitan el seguro obligatorio ordinario, tengan o no
        certificado. La ley dio seis meses de adaptación, que según lo publicado la DGT contó hasta el 26 de
        enero de 2026.


        Según las guías policiales, el peso que cuenta es la masa en orden de marcha, que no incluye la
        batería. La encontrarás en la ficha técnica.
      legalRef: >-
        Ley sobre responsabilidad civil y seguro en la circulación de vehículos a motor (Real Decreto
        Legislativo 8/2004), artículos 1 bis y 2.1; Ley 5/2025, sobre el seguro de vehículos, disposición
        transitoria
      keywords: pesado, seguro pesado, más de 25 kilos

- id: lights-at-night
  kind: restriction
  effectiveFrom: 2016-01-31
  topic: protection
  title: Lights on at night, in tunnels and in poor visibility
  gist: By day too in fog, heavy rain or snow
  body: >-
    Keep your lights on from sunset to sunrise, and at any hour in tunnels and underpasses. **You also need
    them by day when visibility is poor:** in fog, heavy rain, snow, smoke or dust.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 43.1 and 43.3; General Traffic
    Regulations (Royal Decree 1428/2003), articles 98.1, 106.1 and 155.5
  keywords: lights, night, dark, sunset, dusk, fog, rain, snow, bad weather, evening
  translations:
    es:
      title: Luces de noche, en túneles y con poca visibilidad
      gist: También de día con niebla, lluvia intensa o nieve
      body: >-
        Lleva las luces encendidas desde la puesta hasta la salida del sol, y a cualquier hora en túneles y
        pasos inferiores. **También son obligatorias de día si hay poca visibilidad:** con niebla, lluvia
        intensa, nieve, humo o polvo.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 43.1 y 43.3; Reglamento
        General de Circulación (Real Decreto 1428/2003), artículos 98.1, 106.1 y 155.5
      keywords: >-
        luces, luz, luces encendidas, noche, nocturno, alumbrado, oscuridad, anochecer, niebla, lluvia,
        llueve, llover, nieve, atardecer, madrugada

- id: reflective-item
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: protection
  title: Wear something reflective at night
  gist: Also in poor visibility; it need not be a vest
  body: >-
    From sunset to sunrise, and whenever visibility is poor, wear at least one luminous or reflective item
    that can be seen from 150 m and meets the rules for protective equipment. It need not be a vest.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 118.3
  keywords: vest, reflective vest, hi-vis, high visibility, jacket, clothing
  translations:
    es:
      title: Lleva algo reflectante de noche
      gist: También con poca visibilidad; no tiene que ser un chaleco
      body: >-
        Desde la puesta hasta la salida del sol, y siempre que haya poca visibilidad, lleva al menos un
        elemento luminoso o reflectante que se vea a 150 m y cumpla la normativa de equipos de protección. No
        tiene por qué ser un chaleco.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 118.3
      keywords: chaleco, chaleco reflectante, prenda, ropa, brazalete, alta visibilidad, fluorescente

- id: work-vest
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: protection
  title: "Riding for work: wear a vest"
  gist: High-visibility, by day and by night
  body: >-
    If you ride for work, making deliveries for example, wear a high-visibility vest by day and by night.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 118.4
  keywords: delivery, courier, job, professional, Glovo, Uber Eats
  translations:
    es:
      title: Si conduces por trabajo, lleva chaleco
      gist: De alta visibilidad, de día y de noche
      body: >-
        Si conduces por trabajo, por ejemplo haciendo repartos, lleva un chaleco reflectante de alta
        visibilidad de día y de noche.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 118.4
      keywords: repartidor, reparto, repartir, mensajero, trabajar, profesional, laboral

- id: daytime-lights
  kind: restriction
  effectiveFrom: 2027-10-01
  topic: protection
  title: Lights on by day too
  gist: The start date is as several sources report it
  body: >-
    The regulations say that your lights must always be on while you ride. Several sources report that the
    daytime part applies from 1 October 2027.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 155.5; Royal Decree 518/2026, on vulnerable
    road users, third transitional provision (as reported)
  keywords: daytime lights, daylight, running lights, lights always on
  translations:
    es:
      title: Luces encendidas también de día
      gist: La fecha de inicio es la que dan varias fuentes
      body: >-
        El reglamento dice que debes circular siempre con las luces encendidas. Según varias fuentes, de día
        es obligatorio a partir del 1 de octubre de 2027.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 155.5; Real Decreto 518/2026,
        sobre usuarios vulnerables de la vía, disposición transitoria tercera (según fuentes secundarias)
      keywords: luces de día, luz diurna, alumbrado diurno, siempre encendidas

- id: street-speed-limits
  kind: restriction
  effectiveFrom: 2021-05-11
  topic: traffic
  title: Keep to the street's speed limit
  gist: 20 km/h on single-level streets, or less if signed
  body: >-
    Some streets have a limit below your scooter's top speed: 20 km/h where the roadway and pavement are on
    one level, or less where signs say so. Sign S-28, for a living and play area, is reported to have meant 10
    km/h since 1 July 2025.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 50.1 and 50.2
  keywords: speed in town, city speed, zone 20, zone 30, residential street, shared space
  translations:
    es:
      title: Respeta el límite de cada calle
      gist: 20 km/h en plataforma única, o menos si está señalizado
      body: >-
        Algunas calles tienen un límite inferior a la velocidad máxima de tu patinete: 20 km/h en las de
        plataforma única, con calzada y acera al mismo nivel, o menos si lo indican las señales. Según lo
        publicado, la señal S-28, de zona de estancia y juego, limita a 10 km/h desde el 1 de julio de 2025.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 50.1 y 50.2
      keywords: velocidad en ciudad, velocidad urbana, zona 20, zona 30, calle residencial, plataforma única

- id: pedestrian-priority
  kind: restriction
  effectiveFrom: 2022-03-21
  topic: traffic
  title: Give way to pedestrians
  gist: On crossings, in pedestrian zones, when turning and at bus stops
  body: >-
    Give way to pedestrians on crossings, in pedestrian zones, and when you turn into a street that they are
    crossing. Do the same for people getting on or off a bus at a marked stop, for those walking on a verge
    that you cross, and for lines of schoolchildren, troops and organised processions.
  legalRef: >-
    General Traffic Regulations (Royal Decree 1428/2003), article 65; Traffic and Road Safety Law (Royal
    Legislative Decree 6/2015), article 25.1
  keywords: pedestrians, pedestrian crossing, zebra crossing, crosswalk, priority, right of way
  translations:
    es:
      title: Cede el paso a los peatones
      gist: En sus pasos y zonas, al girar y en las paradas
      body: >-
        Cede el paso a los peatones en los pasos de peatones, en las zonas peatonales y al girar hacia una
        calle que estén cruzando. Cédelo también a quienes suben o bajan del autobús en una parada señalizada,
        a quienes caminan por un arcén que vayas a cruzar, y a filas escolares, tropas y comitivas
        organizadas.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículo 65; Ley de Tráfico y Seguridad
        Vial (Real Decreto Legislativo 6/2015), artículo 25.1
      keywords: peatones, paso de cebra, paso de peatones, prioridad, preferencia, cruzar, viandantes

- id: arm-signals
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: traffic
  title: Signal with your arm
  gist: Before every turn or other manoeuvre
  body: >-
    Always signal with your arm before you turn or make any other manoeuvre.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.4 and 109
  keywords: hand signals, indicate, indicators, turn signals, blinkers, turning
  translations:
    es:
      title: Señaliza con el brazo
      gist: Antes de cada giro o maniobra
      body: >-
        Señaliza siempre con el brazo antes de girar o de hacer cualquier otra maniobra.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.4 y 109
      keywords: intermitentes, señalizar, girar, giro, maniobra, indicar, cambio de dirección, avisar

- id: lane-position
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: traffic
  title: Ride in the middle of the lane
  gist: With several lanes, keep to the right-hand one
  body: >-
    In town, ride in the middle of your lane where you can. If there are several lanes, keep to the right-hand
    one, except to turn or to stay safe.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 155.2 and 153.3
  keywords: lane position, which lane, keep right, side of the road
  translations:
    es:
      title: Circula por el centro del carril
      gist: Si hay varios, ve por el de la derecha
      body: >-
        En ciudad, circula preferentemente por el centro del carril. Si hay varios, ve por el de la derecha,
        salvo para girar o por seguridad.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 155.2 y 153.3
      keywords: qué carril, carril derecho, derecha, posición, lado

- id: room-from-other-drivers
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: traffic
  title: Other drivers must leave you room
  gist: 1.5 m to overtake, or a whole lane if there are several
  body: >-
    Drivers who overtake you must leave at least 1.5 m. Where there is more than one lane in your direction,
    they must change lane completely. In town, a motor vehicle in your lane must stay at least 5 m behind you.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 85.4, 153.4 and 155.2
  keywords: safe distance, passing distance, clearance, close pass, tailgating, gap, distance
  translations:
    es:
      title: Los demás conductores deben dejarte espacio
      gist: 1,5 m al adelantar, o un carril entero si hay varios
      body: >-
        Quien te adelante debe dejar al menos 1,5 m. Si hay más de un carril por sentido, debe cambiar de
        carril por completo. En ciudad, un vehículo a motor que vaya por tu mismo carril debe mantenerse al
        menos 5 m por detrás de ti.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículos 85.4, 153.4 y 155.2
      keywords: distancia de seguridad, distancia lateral, separación, distancia

- id: local-by-laws
  kind: restriction
  effectiveFrom: 2026-10-01
  topic: places
  title: Follow your town's by-law
  gist: It decides where you may ride and park
  body: >-
    Each town council decides where you may ride, on what conditions, and where you may park. Its by-law may
    not contradict the national traffic regulations.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), articles 151, 155.1 and 156
  keywords: >-
    bylaw, ordinance, council, town hall, municipal, local rules, where to park, lock to a lamp post, chain to
    a tree, leave it, my town
  translations:
    es:
      title: Cumple la ordenanza de tu municipio
      gist: Decide por dónde circular y dónde aparcar
      body: >-
        Cada ayuntamiento decide por dónde puedes circular, en qué condiciones y dónde puedes aparcar. Su
        ordenanza no puede contradecir el Reglamento General de Circulación.
      legalRef: >-
        Reglamento General de Circulación (Real Decreto 1428/2003), artículos 151, 155.1 y 156
      keywords: >-
        ordenanza, municipal, ayuntamiento, normativa local, dónde aparcar, dónde estacionar, candar, atar,
        farola, mobiliario urbano, árbol, encadenar, dejarlo en la calle, aparcabicis, mi pueblo, mi ciudad

- id: loads
  kind: restriction
  effectiveFrom: 2004-01-23
  topic: traffic
  title: Secure what you carry
  gist: It must not unbalance you or hide lights or labels
  body: >-
    Anything you carry must be secure, and must not upset your balance or hide the lights or labels.
  legalRef: General Traffic Regulations (Royal Decree 1428/2003), article 14.1
  keywords: load, bags, shopping, luggage, backpack, basket, parcels
  translations:
    es:
      title: Sujeta bien la carga
      gist: Sin desequilibrarte ni tapar luces o etiquetas
      body: >-
        Lo que lleves debe ir bien sujeto, sin desequilibrarte ni tapar las luces o las etiquetas.
      legalRef: Reglamento General de Circulación (Real Decreto 1428/2003), artículo 14.1
      keywords: bolsas, bultos, equipaje, maleta, mochila, cesta, paquetes, objetos, carga

- id: selling-and-scrapping
  kind: restriction
  appliesTo: { categories: [ A, B ] }
  effectiveFrom: 2026-01-30
  topic: ownership
  title: Report a change of owner in 30 days
  gist: A duty of both seller and buyer
  body: >-
    When a registered, certified scooter changes hands, the change of owner must be applied for within 30
    days. The duty lies on the seller as well as the buyer. The scooter keeps its registration number.


    To scrap one, take it to an authorised centre. The centre tells DGT; if it does not, you must.
  legalRef: General Vehicle Regulations (Royal Decree 2822/1998), annex XX, sections 2 and 3
  keywords: >-
    sell, sale, sold, transfer, ownership, second hand, scrap, deregister, dispose, recycle, give away, new
    owner
  translations:
    es:
      title: Cambia la titularidad en 30 días
      gist: Obliga a quien vende y a quien compra
      body: >-
        Cuando un patinete certificado e inscrito cambia de manos, hay que pedir el cambio de titularidad en
        30 días. La obligación es tanto de quien vende como de quien compra. El patinete conserva su número de
        identificación.


        Para desguazarlo, llévalo a un centro autorizado. El centro comunica la baja a la DGT; si no lo hace,
        debes hacerlo tú.
      legalRef: Reglamento General de Vehículos (Real Decreto 2822/1998), anexo XX, apartados 2 y 3
      keywords: >-
        vender, venta, transferencia, transferir, cambio de nombre, cambio de titular, dueño, propietario,
        segunda mano, dar de baja, desguace, reciclar, tirar, regalar, traspaso, chatarra

- id: how-fines-work
  kind: restriction
  effectiveFrom: 2022-03-21
  topic: fines
  title: If you are fined
  gist: Paying within 20 days usually halves it
  body: |-
    - Minor offences cost up to €100, serious ones €200 and very serious ones €500. Aggravating factors can add 30% to these and to speeding fines. Some offences have their own amounts, such as €1,000 for drugs, for which the law lists no such rise.
    - As a rule, paying within 20 calendar days halves a traffic fine, but you give up your objections. The days count from the day after you are notified.
    - You lose no licence points on a true personal mobility vehicle.
    - Parents or guardians are jointly liable for a minor's fine.
    - The police may immobilise the vehicle for no helmet, no insurance, no permit where one is needed, a failed or refused test, or an especially dangerous defect, among other reasons.
    - Councils fine riding offences in town, and their amounts are reported to vary.
  legalRef: >-
    Traffic and Road Safety Law (Royal Legislative Decree 6/2015), articles 65.3, 80, 81, 82.b, 84.4, 94 and
    104.1
  keywords: >-
    fines, pay a fine, discount, early payment, appeal, points, licence points, parents, immobilise,
    confiscate, seize, police, ticket, take it away, contest
  translations:
    es:
      title: Si te multan
      gist: Pagar en 20 días suele reducirla a la mitad
      body: |-
        - Las infracciones leves cuestan hasta 100 €; las graves, 200 €, y las muy graves, 500 €. Las agravantes pueden sumar un 30 % a estos importes y a los de velocidad. Algunas infracciones tienen importe propio, como los 1.000 € por drogas, para el que la ley no prevé esa subida.
        - Por lo general, si pagas en 20 días naturales la multa de tráfico se reduce a la mitad, pero renuncias a presentar alegaciones. El plazo cuenta desde el día siguiente a la notificación.
        - Con un verdadero vehículo de movilidad personal no pierdes puntos del carné.
        - Los padres o tutores responden solidariamente de la multa de un menor.
        - La policía puede inmovilizar el vehículo por ir sin casco, sin seguro o sin permiso cuando haga falta, por dar positivo o negarte a una prueba, o por un defecto especialmente peligroso, entre otros motivos.
        - En ciudad, las infracciones de circulación las sanciona el ayuntamiento y, según lo publicado, los importes varían.
      legalRef: >-
        Ley de Tráfico y Seguridad Vial (Real Decreto Legislativo 6/2015), artículos 65.3, 80, 81, 82.b, 84.4,
        94 y 104.1
      keywords: >-
        multas, sanciones, pagar la multa, pronto pago, descuento, reducción, recurrir, recurso, alegaciones,
        puntos, puntos del carnet, quitar puntos, padres, inmovilización, requisar, confiscar, grúa, policía,
        denuncia, quitar, retirar, incautar, decomisar, reclamar
