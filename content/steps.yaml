# What to do, in the order shown. From the General Vehicle Regulations, annexes XIX and XX; what comes from
# the press or police guides is worded as reported. The fields are explained in docs/answers.md.

- id: register
  answers: [ certified ]
  url: https://sede.dgt.gob.es/es/vehiculos/matriculaciones-de-vehiculos/inscripcion-vmp/index.html
  ruleIds: [ registration ]
  infractionIds: [ not-registered ]
  title: Register it with DGT
  summary: Online, or at a traffic office
  where: >-
    DGT’s online office, reportedly with Cl@ve, an electronic ID card or a digital certificate; or a
    provincial traffic office, by appointment. Help on 060.
  papers: >-
    Your DNI or NIE and the maker’s data sheet. The form is reported to ask for the certificate and serial
    numbers and a photo of the plate.
  cost: €8.67 by card (fee 4.1), as reported for 2026. We have not found the amount for 2027.
  note: >-
    You get a digital certificate with its identification number. A minor can reportedly be the owner, if a
    guardian applies. If you buy it already registered, apply for the change of owner within 30 days.
  translations:
    es:
      title: Inscríbelo en la DGT
      summary: Por internet o en una jefatura de tráfico
      where: >-
        En la sede electrónica de la DGT, según lo publicado con Cl@ve, DNI electrónico o certificado digital;
        o en una jefatura de tráfico, con cita previa. Ayuda en el 060.
      papers: >-
        Tu DNI o NIE y la ficha técnica del fabricante. Según lo publicado, el formulario pide los números de
        certificado y de serie y una foto de la placa.
      cost: >-
        8,67 € con tarjeta (tasa 4.1), según lo publicado para 2026. No hemos encontrado el importe de 2027.
      note: >-
        Recibes un certificado digital con su número de identificación. Según lo publicado, un menor puede ser
        el titular si lo solicita su tutor. Si lo compras ya inscrito, pide el cambio de titular en un plazo de
        30 días.

- id: register-uncertified
  answers: [ allowance ]
  url: https://sede.dgt.gob.es/es/vehiculos/matriculaciones-de-vehiculos/inscripcion-vmp/index.html
  ruleIds: [ registration ]
  infractionIds: [ not-registered ]
  title: Register it with DGT
  summary: Without a certificate it is temporary, as reported
  where: >-
    DGT’s online office, reportedly with Cl@ve, an electronic ID card or a digital certificate; or a
    provincial traffic office, by appointment. Help on 060.
  papers: >-
    Your DNI or NIE and, as reported, its make, model and serial number, with an invoice, a data sheet or a
    photo.
  cost: €8.67 by card (fee 4.1), as reported for 2026. We have not found the amount for 2027.
  note: This registration is reported to lapse on ${deadline}.
  translations:
    es:
      title: Inscríbelo en la DGT
      summary: Sin certificado es temporal, según lo publicado
      where: >-
        En la sede electrónica de la DGT, según lo publicado con Cl@ve, DNI electrónico o certificado digital;
        o en una jefatura de tráfico, con cita previa. Ayuda en el 060.
      papers: >-
        Tu DNI o NIE y, según lo publicado, la marca, el modelo y el número de serie, con la factura, la ficha
        técnica o una foto.
      cost: >-
        8,67 € con tarjeta (tasa 4.1), según lo publicado para 2026. No hemos encontrado el importe de 2027.
      note: Según lo publicado, esta inscripción caduca el ${deadline}.

- id: label
  answers: [ certified, allowance ]
  url: https://www.dgt.es/nuestros-servicios/tu-vehiculo/matricular-un-vehiculo/inscripcion-vmp/
  ruleIds: [ label ]
  infractionIds: [ no-label ]
  title: Get the label
  summary: After registering, from a number-plate shop
  where: >-
    A licensed number-plate shop. You stick it on yourself, in the holder under the rear light.
  papers: The identification number, which is on your registration certificate.
  cost: The price is not fixed. One report gives €20–40.
  translations:
    es:
      title: Ponle la etiqueta
      summary: Tras inscribirlo, en una tienda de matrículas
      where: >-
        En un establecimiento de matrículas autorizado. La pegas tú, en el soporte que hay bajo la luz trasera.
      papers: El número de identificación, que figura en tu certificado de inscripción.
      cost: No tiene precio fijo. Una noticia habla de 20–40 €.

- id: insure-light
  answers: [ certified ]
  insurance: light
  url: https://www.boe.es/buscar/act.php?id=BOE-A-2025-15424
  ruleIds: [ insurance ]
  infractionIds: [ no-insurance ]
  title: Insure it
  summary: Liability insurance for light personal vehicles
  where: An insurer that covers light personal vehicles.
  papers: The registration, as reported, so take it out last.
  cost: Each insurer sets its price.
  nearLimitNote: >-
    It is near the 25 kg limit. What counts is reported to be the data sheet’s mass, without the battery.
  translations:
    es:
      title: Asegúralo
      summary: Responsabilidad civil de vehículo personal ligero
      where: En una aseguradora que cubra vehículos personales ligeros.
      papers: La inscripción, según lo publicado, así que contrátalo al final.
      cost: Cada aseguradora fija su precio.
      nearLimitNote: >-
        Está cerca del límite de 25 kg. Según lo publicado, cuenta la masa de la ficha técnica, sin la batería.

- id: insure-light-uncertified
  answers: [ allowance ]
  insurance: light
  url: https://www.boe.es/buscar/act.php?id=BOE-A-2025-15424
  ruleIds: [ insurance ]
  infractionIds: [ no-insurance ]
  title: Insure it
  summary: Liability insurance for light personal vehicles
  where: An insurer that covers light personal vehicles.
  papers: The registration, as reported, so take it out last.
  cost: Each insurer sets its price.
  note: >-
    Sources differ on light scooters without a certificate: the Ministry is reported to require it, and police
    guides say that it is not fined.
  nearLimitNote: >-
    It is near the 25 kg limit. What counts is reported to be the data sheet’s mass, without the battery.
  translations:
    es:
      title: Asegúralo
      summary: Responsabilidad civil de vehículo personal ligero
      where: En una aseguradora que cubra vehículos personales ligeros.
      papers: La inscripción, según lo publicado, así que contrátalo al final.
      cost: Cada aseguradora fija su precio.
      note: >-
        Las fuentes discrepan sobre los patinetes ligeros sin certificado: según lo publicado, el Ministerio
        lo exige y las guías policiales dicen que no se multa.
      nearLimitNote: >-
        Está cerca del límite de 25 kg. Según lo publicado, cuenta la masa de la ficha técnica, sin la batería.

- id: insure-motor
  answers: [ certified, allowance ]
  insurance: motor
  url: https://www.boe.es/buscar/act.php?id=BOE-A-2004-18911
  ruleIds: [ insurance-heavy ]
  infractionIds: [ no-insurance-heavy ]
  title: Insure it
  summary: Motor insurance, as it weighs over 25 kg
  where: An insurer that offers compulsory motor insurance for scooters.
  papers: The registration, as reported, so take it out last.
  cost: Each insurer sets its price.
  note: Light insurance is enough only if it cannot pass 14 km/h.
  nearLimitNote: >-
    It is near the 25 kg limit. What counts is reported to be the data sheet’s mass, without the battery.
  translations:
    es:
      title: Asegúralo
      summary: "Seguro de vehículo a motor: pesa más de 25 kg"
      where: En una aseguradora que ofrezca el seguro obligatorio de vehículos a motor para patinetes.
      papers: La inscripción, según lo publicado, así que contrátalo al final.
      cost: Cada aseguradora fija su precio.
      note: El seguro de vehículo ligero solo basta si no puede pasar de 14 km/h.
      nearLimitNote: >-
        Está cerca del límite de 25 kg. Según lo publicado, cuenta la masa de la ficha técnica, sin la batería.

- id: insure
  answers: [ certified ]
  insurance: either
  url: https://www.boe.es/buscar/act.php?id=BOE-A-2025-15424
  ruleIds: [ insurance, insurance-heavy ]
  infractionIds: [ no-insurance, no-insurance-heavy ]
  title: Insure it
  summary: The kind of insurance depends on its weight
  where: An insurer that covers scooters. Tell them the mass on the data sheet.
  papers: The registration, as reported, so take it out last.
  cost: Each insurer sets its price.
  note: >-
    Light insurance is for those under 25 kg. Over that it is motor insurance, unless it cannot pass 14 km/h.
  nearLimitNote: >-
    It is near the 25 kg limit. What counts is reported to be the data sheet’s mass, without the battery.
  translations:
    es:
      title: Asegúralo
      summary: El tipo de seguro depende de su peso
      where: En una aseguradora que cubra patinetes. Indícale la masa de la ficha técnica.
      papers: La inscripción, según lo publicado, así que contrátalo al final.
      cost: Cada aseguradora fija su precio.
      note: >-
        Con menos de 25 kg basta el seguro de vehículo ligero. Con más, el de vehículo a motor, salvo que no
        pueda pasar de 14 km/h.
      nearLimitNote: >-
        Está cerca del límite de 25 kg. Según lo publicado, cuenta la masa de la ficha técnica, sin la batería.

- id: insure-uncertified
  answers: [ allowance ]
  insurance: either
  url: https://www.boe.es/buscar/act.php?id=BOE-A-2025-15424
  ruleIds: [ insurance, insurance-heavy ]
  infractionIds: [ no-insurance, no-insurance-heavy ]
  title: Insure it
  summary: The kind of insurance depends on its weight
  where: An insurer that covers scooters. Tell them the mass on the data sheet.
  papers: The registration, as reported, so take it out last.
  cost: Each insurer sets its price.
  note: >-
    Over 25 kg it needs motor insurance, unless it cannot pass 14 km/h. Otherwise it is light insurance, and
    sources differ on whether a scooter without a certificate must have it.
  nearLimitNote: >-
    It is near the 25 kg limit. What counts is reported to be the data sheet’s mass, without the battery.
  translations:
    es:
      title: Asegúralo
      summary: El tipo de seguro depende de su peso
      where: En una aseguradora que cubra patinetes. Indícale la masa de la ficha técnica.
      papers: La inscripción, según lo publicado, así que contrátalo al final.
      cost: Cada aseguradora fija su precio.
      note: >-
        Con más de 25 kg necesita el seguro de vehículo a motor, salvo que no pueda pasar de 14 km/h. Si no, el
        de vehículo ligero, y las fuentes discrepan sobre si es obligatorio sin certificado.
      nearLimitNote: >-
        Está cerca del límite de 25 kg. Según lo publicado, cuenta la masa de la ficha técnica, sin la batería.

- id: certify-unit
  answers: [ allowance, lastDay, noRiding ]
  optional: true
  url: https://www.boe.es/buscar/act.php?id=BOE-A-1999-1826
  title: Have a laboratory certify it
  summary: One unit can get a certificate of its own
  where: An authorised laboratory, which tells DGT the result within a week of issuing it.
  papers: The scooter, and any technical papers that you have.
  cost: We have found no price. Ask before you go.
  note: >-
    The tests do not damage it, but the result can be negative (General Vehicle Regulations, annex XIX,
    section 5).
  translations:
    es:
      title: Certifícalo en un laboratorio
      summary: Una unidad puede obtener su propio certificado
      where: En un laboratorio autorizado, que tras emitir el resultado tiene una semana para comunicarlo a la DGT.
      papers: El patinete y la documentación técnica que tengas.
      cost: No hemos encontrado el precio. Pregunta antes de ir.
      note: >-
        Los ensayos no lo dañan, pero el resultado puede ser negativo (Reglamento General de Vehículos, anexo
        XIX, apartado 5).

- id: replace
  answers: [ allowance, lastDay, noRiding ]
  optional: true
  url: https://www.dgt.es/nuestros-servicios/tu-vehiculo/vehiculos-de-movilidad-personal-vmp/
  ruleIds: [ selling-and-scrapping ]
  title: Change to a certified model
  summary: Check the number on its plate before you pay
  note: >-
    A faster version can be sold under a certified model’s name. To scrap a registered scooter, take it to an
    authorised centre.
  translations:
    es:
      title: Cámbialo por un modelo certificado
      summary: Comprueba el número de su placa antes de pagar
      note: >-
        Puede venderse una versión más rápida con el nombre de un modelo certificado. Para dar de baja un
        patinete inscrito, llévalo a un centro autorizado.

- id: ask-dgt
  answers: [ doubtful, unconfirmed ]
  optional: true
  url: https://www.dgt.es/nuestros-servicios/tu-vehiculo/vehiculos-de-movilidad-personal-vmp/
  title: Look it up in DGT’s list
  summary: The official list may be newer than our copy
  where: >-
    DGT’s page on personal mobility vehicles. For a single unit’s certificate, ask DGT or the laboratory that
    issued it.
  papers: The certificate number, brand and model on the plate.
  translations:
    es:
      title: Búscalo en la lista de la DGT
      summary: La lista oficial puede ser más reciente que nuestra copia
      where: >-
        En la página de la DGT sobre vehículos de movilidad personal. Si el certificado es individual,
        pregunta a la DGT o al laboratorio que lo emitió.
      papers: El número de certificado, la marca y el modelo de la placa.
