# Legal dates. Search shows the first that has not passed. The fields are explained in docs/answers.md.

- id: deadline
  day: ${deadline}
  ruleId: certificate
  text: The allowance for scooters without a certificate ends, as reported.
  translations:
    es:
      text: Acaba la moratoria de los patinetes sin certificado, según lo publicado.

- id: daytime-lights
  day: 2027-10-01
  ruleId: daytime-lights
  text: Lights must be on by day too, as reported.
  translations:
    es:
      text: Luces obligatorias también de día, según lo publicado.
