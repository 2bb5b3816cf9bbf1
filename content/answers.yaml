# The sentence of each situation that a scooter can be in: about 30 words at most, headline included.
# Where the legal text itself was not read, say that the fact is reported.
# The fields and {placeholders} are explained in docs/answers.md.

- id: too-fast
  ruleIds: [ top-speed, too-fast-no-allowance ]
  infractionId: not-a-vmp
  headline: "Not a VMP: it may not be ridden as one"
  text: >-
    It reaches {speed}, and the limit is {speedLimit}. No allowance covers it. The fine is €500, as reported.
  translations:
    es:
      headline: "No es un VMP: no puede circular como tal"
      text: >-
        Alcanza {speed} y el límite es {speedLimit}. Ninguna moratoria lo cubre. Multa de 500 €, según lo
        publicado.

- id: too-fast-as-reported
  ruleIds: [ top-speed, too-fast-no-allowance ]
  infractionId: not-a-vmp
  headline: Not a VMP, as reported
  text: >-
    This model is reported to reach {speed}. If so, it may not be ridden as a VMP on any date: the fine is
    €500.
  translations:
    es:
      headline: No es un VMP, según lo publicado
      text: >-
        A este modelo se le atribuyen {speed}. Si es así, no puede circular como VMP en ninguna fecha: multa
        de 500 €.

- id: seat
  ruleIds: [ seat ]
  infractionId: not-a-vmp
  headline: "Not a VMP: it has a seat"
  text: >-
    Only a self-balancing vehicle may have one. No allowance covers it. The fine for riding it is €500, as
    reported.
  translations:
    es:
      headline: "No es un VMP: lleva sillín"
      text: >-
        Solo puede llevarlo un vehículo autoequilibrado. Ninguna moratoria lo cubre. La multa por circular es
        de 500 €, según lo publicado.

- id: other-category
  ruleIds: [ top-speed, seat ]
  infractionId: not-a-vmp
  headline: Not a VMP, by our catalog
  text: If so, it may not be ridden as one on any date. The fine is €500, as reported.
  translations:
    es:
      headline: No es un VMP, según nuestro catálogo
      text: >-
        Si es así, no puede circular como tal en ninguna fecha. Multa de 500 €, según lo publicado.

- id: refused
  ruleIds: [ certificate ]
  headline: The document says the certificate was refused
  text: >-
    Its result reads NEGATIVO, so it certifies nothing. Ask the maker or DGT before you buy or ride it.
  translations:
    es:
      headline: El documento deniega el certificado
      text: >-
        Su resultado es NEGATIVO, así que no certifica nada. Consulta al fabricante o a la DGT antes de
        comprarlo o circular.

- id: number-of-another
  ruleIds: [ certificate ]
  headline: The number is another model’s
  text: "In our list, {number} belongs to the {model}. Each version has its own number: check the plate."
  translations:
    es:
      headline: El número es de otro modelo
      text: >-
        En nuestra lista, {number} corresponde al {model}. Cada versión tiene su número: revisa la placa.

- id: name-of-another
  ruleIds: [ certificate ]
  headline: The number and the name do not match
  text: "In our list, {number} belongs to the {model}. The label names another: check the plate."
  translations:
    es:
      headline: El número y el nombre no coinciden
      text: >-
        En nuestra lista, {number} corresponde al {model}. La etiqueta nombra otro: revisa la placa.

- id: unlisted-number
  ruleIds: [ certificate ]
  headline: We cannot confirm this number
  text: >-
    {number} is not in our list. It may be newer, or misread. DGT’s list of certified models will settle it.
  translations:
    es:
      headline: No podemos confirmar este número
      text: >-
        {number} no está en nuestra lista. Puede ser más reciente o estar mal leído. Compruébalo en la lista
        de la DGT.

- id: single-unit
  ruleIds: [ certificate ]
  headline: We cannot confirm this number
  text: >-
    {number} has the form of a single unit’s certificate, and our list holds only models. DGT or the
    laboratory can confirm it.
  translations:
    es:
      headline: No podemos confirmar este número
      text: >-
        {number} tiene forma de certificado individual, y nuestra lista solo recoge modelos. Pueden
        confirmarlo la DGT o el laboratorio.

- id: expired
  ruleIds: [ certificate ]
  headline: We cannot confirm its certificate
  text: >-
    Our list shows it as no longer valid. Ask DGT or the maker whether that affects units already sold.
  translations:
    es:
      headline: No podemos confirmar su certificado
      text: >-
        En nuestra lista ya no figura como válido. Pregunta a la DGT o al fabricante si afecta a las unidades
        ya vendidas.

- id: certified
  ruleIds: [ certificate, marking-plate ]
  headline: Certified scooter
  text: >-
    {number} is the {model}. The {deadline} deadline does not affect you. Ride it registered, labelled and
    insured.
  translations:
    es:
      headline: Patinete certificado
      text: >-
        {number} es el {model}. El {deadline} no te afecta. Circula con inscripción, etiqueta y seguro.

- id: certified-if-plate
  ruleIds: [ certificate, marking-plate ]
  headline: Certified model
  text: The {deadline} deadline does not affect you if your plate says {number}.
  translations:
    es:
      headline: Modelo certificado
      text: El {deadline} no te afecta si tu placa dice {number}.

- id: certified-if-read-well
  ruleIds: [ certificate, marking-plate ]
  headline: Check the number on the plate
  text: >-
    This does not yet prove that yours is the certified model. It is only if its plate says {number}.
  translations:
    es:
      headline: Revisa el número de la placa
      text: >-
        Aún no hay prueba de que el tuyo sea este modelo certificado. Solo lo es si su placa dice {number}.

- id: certified-if-same-model
  ruleIds: [ certificate, marking-plate ]
  headline: Check the name on the plate
  text: >-
    {number} certifies only the {model}. It does not cover a scooter of another brand or model.
  translations:
    es:
      headline: Revisa el nombre de la placa
      text: "{number} solo certifica el {model}. No vale para un patinete de otra marca o modelo."

- id: certified-but-fails
  ruleIds: [ certificate, tampering ]
  headline: A figure is outside the limits
  text: >-
    {number} certifies the model only as it was tested. Compare its figures with your data sheet before riding.
  translations:
    es:
      headline: Un dato está fuera de los límites
      text: >-
        {number} solo certifica el modelo tal como se ensayó. Compara sus cifras con tu ficha técnica antes de
        circular.

- id: sold-too-late
  ruleIds: [ certificate, no-certificate-allowance ]
  infractionId: no-certificate
  headline: It may not be ridden on public roads
  text: >-
    It has no certificate or allowance: it was not on sale before {cutOff}. The fine is €200, as reported.
  translations:
    es:
      headline: No puede circular por la vía pública
      text: >-
        No tiene certificado ni moratoria: no se vendía antes del {cutOff}. Multa de 200 €, según lo publicado.

- id: sold-too-late-if-no-number
  ruleIds: [ certificate, no-certificate-allowance ]
  infractionId: no-certificate
  headline: If it has no certificate, it may not be ridden
  text: It was not on sale before {cutOff}, so it has no allowance. The fine is €200, as reported.
  translations:
    es:
      headline: Si no tiene certificado, no puede circular
      text: >-
        No se vendía antes del {cutOff}, así que no tiene moratoria. Multa de 200 €, según lo publicado.

- id: ban
  ruleIds: [ no-certificate-ban, certificate ]
  infractionId: no-certificate
  headline: It may not be ridden on public roads
  text: >-
    It has no certificate, and the allowance ended on {deadline}. The fine is €200, as reported.
  translations:
    es:
      headline: No puede circular por la vía pública
      text: >-
        No tiene certificado y la moratoria acabó el {deadline}. Multa de 200 €, según lo publicado.

- id: ban-if-no-number
  ruleIds: [ no-certificate-ban, certificate ]
  infractionId: no-certificate
  headline: If it has no certificate, it may not be ridden
  text: The allowance for public roads ended on {deadline}. The fine is €200, as reported.
  translations:
    es:
      headline: Si no tiene certificado, no puede circular
      text: La moratoria para la vía pública acabó el {deadline}. Multa de 200 €, según lo publicado.

- id: last-day
  ruleIds: [ no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: Safest not to ride it today
  text: >-
    It has no certificate, and sources differ on whether today is the last day. From tomorrow, a €200 fine, as
    reported.
  translations:
    es:
      headline: Hoy, lo prudente es no circular
      text: >-
        No tiene certificado y las fuentes discrepan sobre si hoy es el último día. Desde mañana, multa de 200
        €, según lo publicado.

- id: last-day-if-no-number
  ruleIds: [ no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: If it has no certificate, best not ride today
  text: Sources differ on whether today is the last day. From tomorrow, a €200 fine, as reported.
  translations:
    es:
      headline: Si no tiene certificado, mejor no circules hoy
      text: >-
        Las fuentes discrepan sobre si hoy es el último día. Desde mañana, multa de 200 €, según lo publicado.

- id: allowance
  ruleIds: [ no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: It may be ridden until {lastDay}
  text: >-
    Only if it is registered and labelled. After that, a €200 fine for having no certificate, as reported.
  translations:
    es:
      headline: Puede circular hasta el {lastDay}
      text: >-
        Solo si está inscrito y lleva la etiqueta. Después, multa de 200 € por no tener certificado, según lo
        publicado.

- id: allowance-if-no-number
  ruleIds: [ no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: If it has no certificate, until {lastDay}
  text: >-
    It may be ridden until then if it is registered and labelled. After that, a €200 fine, as reported.
  translations:
    es:
      headline: Si no tiene certificado, hasta el {lastDay}
      text: >-
        Hasta entonces puede circular si está inscrito y lleva la etiqueta. Después, multa de 200 €, según lo
        publicado.

- id: allowance-if-old
  ruleIds: [ no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: It may be ridden until {lastDay}
  text: >-
    If it was on sale before {cutOff} and is registered and labelled. After that, a €200 fine, as reported.
  translations:
    es:
      headline: Puede circular hasta el {lastDay}
      text: >-
        Si se vendía antes del {cutOff}, está inscrito y lleva la etiqueta. Después, multa de 200 €, según lo
        publicado.

- id: allowance-if-old-if-no-number
  ruleIds: [ no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: If it has no certificate, until {lastDay}
  text: >-
    It may be ridden if on sale before {cutOff}, registered and labelled. After that, a €200 fine, as reported.
  translations:
    es:
      headline: Si no tiene certificado, hasta el {lastDay}
      text: >-
        Puede circular, inscrito y etiquetado, si es anterior al {cutOff}. Después, multa de 200 €, según lo
        publicado.

- id: allowance-if-slow
  ruleIds: [ top-speed, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: It may be ridden until {lastDay}
  text: >-
    If on sale before {cutOff}, registered and unable to pass {speedLimit}. Then a €200 fine, as reported.
  translations:
    es:
      headline: Puede circular hasta el {lastDay}
      text: >-
        Si es anterior al {cutOff}, está inscrito y no supera {speedLimit}. Después, multa de 200 €, según lo
        publicado.

- id: allowance-if-slow-if-no-number
  ruleIds: [ top-speed, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: If it has no certificate, until {lastDay}
  text: >-
    It may be ridden if it is old, registered and cannot pass {speedLimit}. Then a €200 fine, as reported.
  translations:
    es:
      headline: Si no tiene certificado, hasta el {lastDay}
      text: >-
        Puede circular si es antiguo, está inscrito y no pasa de {speedLimit}. Después, multa de 200 €, según
        lo publicado.

- id: allowance-if-slow-version
  ruleIds: [ too-fast-no-allowance, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: If it is a slower version, until {lastDay}
  text: >-
    The model reportedly reaches {modelSpeed}. Yours must be old, registered and built not to pass
    {speedLimit}.
  translations:
    es:
      headline: Si es una versión lenta, hasta el {lastDay}
      text: >-
        Al modelo se le atribuyen {modelSpeed}. Solo circula si es antiguo, está inscrito y no puede superar
        {speedLimit}.

- id: may-be-too-fast
  ruleIds: [ power, top-speed, no-certificate-allowance, no-certificate-last-day, no-certificate-ban ]
  infractionId: no-certificate
  headline: It might not be a VMP
  text: >-
    Its power is over a scooter’s limit. If it can pass {speedLimit}, it has no allowance, not even until
    {lastDay}.
  translations:
    es:
      headline: Puede que no sea un VMP
      text: >-
        Su potencia supera el límite de un patinete. Si pasa de {speedLimit}, no tiene moratoria, ni siquiera
        hasta el {lastDay}.
