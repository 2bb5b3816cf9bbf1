# News, newest first. An item carries the date of its event. A reminder carries the date of its source,
# never a future one, and is worded so that it stays true after the day that it announces.

- id: certificate-deadline
  publishedAt: 2026-11-17
  title: "22 January 2027: the deadline for scooters without a certificate"
  body: >-
    The allowance for scooters marketed before 22 January 2024 without a certificate has a reported end date:
    **22 January 2027**.


    Sources agree that it covers registered, labelled scooters up to the 21st, and none from the 23rd. They
    differ on the 22nd itself.


    To see where you stand, look for a certificate number, a letter and four digits, on your scooter's metal
    plate. If there is none, you can ask an authorised laboratory to test and certify your unit. Its number
    then has two letters, the second a U, and four digits.


    Sources: the press, police guides, and the website of DGT, the traffic authority, as quoted in November
    2026. Check with DGT for any later change.
  translations:
    es:
      title: "22 de enero de 2027: fecha límite para los patinetes sin certificado"
      body: >-
        Según lo publicado, la moratoria de los patinetes sin certificado comercializados antes del 22 de
        enero de 2024 tiene fecha de fin: el **22 de enero de 2027**.


        Las fuentes coinciden en que cubre hasta el día 21 a los patinetes inscritos y con etiqueta, y a
        ninguno desde el 23. Discrepan sobre el propio día 22.


        Para saber si te afecta, busca el número de certificado, una letra y cuatro cifras, en la placa
        metálica de tu patinete. Si no lo tiene, puedes pedir a un laboratorio autorizado que ensaye y
        certifique tu unidad. En ese caso, el número lleva dos letras, la segunda una U, y cuatro cifras.


        Fuentes: prensa, guías policiales y la web de la DGT, según citas de noviembre de 2026. Consulta a la
        DGT por si hay cambios posteriores.

- id: daytime-lights-date
  publishedAt: 2026-10-17
  title: "1 October 2027: the date for daytime lights"
  body: >-
    The traffic regulations say that a scooter's lights must always be on while you ride. Police guides report
    that the daytime part applies from **1 October 2027**.


    At night, in tunnels and underpasses, and by day in poor visibility, such as fog or heavy rain, you need
    your lights on whatever the date.


    Sources: police guides of 2026 on Royal Decree 518/2026.
  translations:
    es:
      title: "1 de octubre de 2027: la fecha de las luces de día"
      body: >-
        El Reglamento General de Circulación dice que un patinete debe circular siempre con las luces
        encendidas. Según las guías policiales, de día es obligatorio a partir del **1 de octubre de 2027**.


        De noche, en túneles y pasos inferiores, y de día con poca visibilidad, como con niebla o lluvia
        intensa, debes llevarlas encendidas sea cual sea la fecha.


        Fuentes: guías policiales de 2026 sobre el Real Decreto 518/2026.

- id: helmet-and-age-in-force
  publishedAt: 2026-10-01
  title: Helmet and a minimum age of 15 across Spain
  body: >-
    Since 1 October 2026 you must be at least 15 to ride a scooter, and wear a fastened helmet, in every town.


    At night or in poor visibility you also need a luminous or reflective item. If you ride for work, you need
    a high-visibility vest at all hours. Going without the helmet, the item or the vest costs €200.


    Source: [Royal Decree 518/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-13889).
  translations:
    es:
      title: Casco y edad mínima de 15 años en toda España
      body: >-
        Desde el 1 de octubre de 2026 debes tener al menos 15 años para conducir un patinete y llevar el casco
        abrochado, en cualquier municipio.


        De noche o con poca visibilidad necesitas además un elemento luminoso o reflectante. Si conduces por
        trabajo, un chaleco de alta visibilidad a todas horas. Ir sin el casco, el reflectante o el chaleco
        cuesta 200 €.


        Fuente: [Real Decreto 518/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-13889).

- id: riding-rules-published
  publishedAt: 2026-06-26
  title: New national riding rules are published
  body: >-
    A decree of 24 June 2026 on vulnerable road users rewrote the traffic regulations for scooters. It covers
    age, helmets, visibility and how to ride in town, with 1 October 2026 as its start date.


    Source: [Royal Decree 518/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-13889).
  translations:
    es:
      title: Se publican nuevas normas estatales de circulación
      body: >-
        Un real decreto del 24 de junio de 2026 sobre usuarios vulnerables de la vía reformó las normas de
        circulación de los patinetes. Regula la edad, el casco, la visibilidad y cómo circular en ciudad, con
        entrada en vigor el 1 de octubre de 2026.


        Fuente: [Real Decreto 518/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-13889).

- id: register-and-label
  publishedAt: 2026-01-30
  title: Scooters must be registered and labelled
  body: >-
    A decree published on 30 January 2026 requires every personal mobility vehicle to be registered with DGT,
    the traffic authority, and to carry a label at the rear.


    It also put the technical requirements into the vehicle regulations, and lets you have a single unit
    certified by an authorised laboratory.


    Source: [Royal Decree 52/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-2140).
  translations:
    es:
      title: Los patinetes deben inscribirse y llevar etiqueta
      body: >-
        Un real decreto publicado el 30 de enero de 2026 obliga a inscribir en la DGT todos los vehículos de
        movilidad personal y a llevar detrás una etiqueta identificativa.


        También incorporó los requisitos técnicos al Reglamento General de Vehículos y te permite certificar
        una sola unidad en un laboratorio autorizado.


        Fuente: [Real Decreto 52/2026](https://www.boe.es/buscar/doc.php?id=BOE-A-2026-2140).

- id: register-approved
  publishedAt: 2026-01-27
  title: The government approves a scooter register
  body: >-
    The press reported on 27 January 2026 that the Cabinet had approved a national register of personal
    mobility vehicles. According to those reports, the Interior Ministry put their number at over four
    million, and confirmed 22 January 2027 as the deadline for those without a certificate.


    Sources: Faro de Vigo and Salamanca24horas, on the Ministry's note.
  translations:
    es:
      title: El Gobierno aprueba el registro de patinetes
      body: >-
        La prensa informó el 27 de enero de 2026 de que el Consejo de Ministros había aprobado un registro
        estatal de vehículos de movilidad personal. Según esas noticias, el Ministerio del Interior calculó
        que hay más de cuatro millones y confirmó el 22 de enero de 2027 como fecha límite para los que no
        tienen certificado.


        Fuentes: Faro de Vigo y Salamanca24horas, sobre la nota del Ministerio.

- id: insurance-law
  publishedAt: 2025-07-25
  title: A law makes scooter insurance compulsory
  body: >-
    A law published on 25 July 2025 created compulsory liability insurance for light personal vehicles, from 2
    January 2026. Scooters over 25 kg that can exceed 14 km/h, and any built to exceed 25 km/h, need ordinary
    motor insurance instead.


    The duty for light vehicles depends on their being registered. Registration opened on 30 January 2026, and
    DGT is reported to have said that the duty could not be enforced before then.


    Source: [Law 5/2025](https://www.boe.es/buscar/doc.php?id=BOE-A-2025-15424).
  translations:
    es:
      title: Una ley hace obligatorio el seguro del patinete
      body: >-
        Una ley publicada el 25 de julio de 2025 creó el seguro obligatorio de responsabilidad civil de los
        vehículos personales ligeros, a partir del 2 de enero de 2026. Los patinetes de más de 25 kg que
        pueden superar los 14 km/h, y todos los fabricados para superar los 25 km/h, necesitan en cambio el
        seguro ordinario de vehículo a motor.


        La obligación de los vehículos ligeros depende de su inscripción. El registro abrió el 30 de enero de
        2026 y, según lo publicado, la DGT indicó que el seguro no era exigible antes.


        Fuente: [Ley 5/2025](https://www.boe.es/buscar/doc.php?id=BOE-A-2025-15424).

- id: only-certified-on-sale
  publishedAt: 2024-01-22
  title: Only certified models may be sold
  body: >-
    As the press reported, only certified models may be sold in Spain from 22 January 2024. Units marketed
    before that day were given until January 2027 to stay in use without a certificate.


    Before you buy, look for the certificate number on the scooter's plate.


    Sources: El Ideal Gallego and other reports on the traffic authority's manual of vehicle characteristics.
  translations:
    es:
      title: Solo pueden venderse modelos certificados
      body: >-
        Según informó la prensa, desde el 22 de enero de 2024 solo pueden venderse en España modelos
        certificados. A las unidades comercializadas antes de ese día se les dio hasta enero de 2027 para
        seguir circulando sin certificado.


        Antes de comprar, busca el número de certificado en la placa del patinete.


        Fuentes: El Ideal Gallego y otras noticias sobre el manual de características de la DGT.

- id: traffic-law-reform
  publishedAt: 2022-03-21
  title: No pavements, and no alcohol for minors
  body: >-
    A reform of the traffic law took effect on 21 March 2022. It wrote the ban on riding scooters on pavements
    into the law, and set a zero alcohol limit for riders under 18.


    Source: [Law 18/2021](https://www.boe.es/buscar/doc.php?id=BOE-A-2021-21006).
  translations:
    es:
      title: Aceras prohibidas y tasa cero para menores
      body: >-
        El 21 de marzo de 2022 entró en vigor una reforma de la Ley de Tráfico. Incorporó a la ley la
        prohibición de circular en patinete por las aceras y fijó una tasa cero de alcohol para los menores de
        18 años.


        Fuente: [Ley 18/2021](https://www.boe.es/buscar/doc.php?id=BOE-A-2021-21006).

- id: legal-definition
  publishedAt: 2021-01-02
  title: E-scooters get a legal definition
  body: >-
    On 2 January 2021 the law defined the personal mobility vehicle (VMP): electric, for one person, and built
    for a top speed between 6 and 25 km/h. It also barred them from roads between towns, main roads through
    towns, and urban tunnels.


    Source: [Royal Decree 970/2020](https://www.boe.es/buscar/doc.php?id=BOE-A-2020-13969).
  translations:
    es:
      title: Los patinetes eléctricos ya tienen definición legal
      body: >-
        El 2 de enero de 2021 la normativa definió el vehículo de movilidad personal (VMP): eléctrico, de una
        sola plaza y diseñado para una velocidad máxima de entre 6 y 25 km/h. También le prohibió las vías
        interurbanas, las travesías y los túneles urbanos.


        Fuente: [Real Decreto 970/2020](https://www.boe.es/buscar/doc.php?id=BOE-A-2020-13969).
