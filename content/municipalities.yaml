# Every municipality comes from the es-atlas package. A row here changes one, or adds one that it lacks.
# Local rules are published only with "verified: true", a date and an official source; any others stay drafts.

# Barcelona. Its minimum age of 16 is left out: whether it survives the national age of 15 is unresolved.
- ineCode: "08019"
  verified: true
  verifiedAt: 2025-01-02
  sourceRef: https://ajuntament.barcelona.cat/ecologiaurbana/en/noticia/information-campaign-to-raise-awareness-of-the-requirement-to-wear-a-helmet-when-driving-a-pmv-and-the-new-pedestrian-and-vehicle-traffic-regulation_1467694
  localRules: |-
    A partial summary of the city council's own pages. The by-law has more rules, and they may have changed since.

    From the [council's notice of 2 January 2025](https://ajuntament.barcelona.cat/ecologiaurbana/en/noticia/information-campaign-to-raise-awareness-of-the-requirement-to-wear-a-helmet-when-driving-a-pmv-and-the-new-pedestrian-and-vehicle-traffic-regulation_1467694), on the by-law in force from 1 February 2025:

    - You must wear a **helmet**.
    - You may not ride on **pavements**.

    From the [council's notice of 13 January 2021](https://www.barcelona.cat/infobarcelona/en/new-regulations-on-the-circulation-of-personal-mobility-vehicles_1027137.html), which is older than that change:

    - Up to **10 km/h** in cycle lanes on the pavement.
    - Up to **25 km/h** in cycle lanes on the roadway and in streets limited to 30 km/h.
  translations:
    es:
      localRules: |-
        Resumen parcial de las páginas del propio Ayuntamiento. La ordenanza tiene más normas, y pueden haber cambiado desde entonces.

        Según el [aviso municipal del 2 de enero de 2025](https://ajuntament.barcelona.cat/ecologiaurbana/en/noticia/information-campaign-to-raise-awareness-of-the-requirement-to-wear-a-helmet-when-driving-a-pmv-and-the-new-pedestrian-and-vehicle-traffic-regulation_1467694), sobre la ordenanza vigente desde el 1 de febrero de 2025:

        - Tienes que llevar **casco**.
        - No puedes circular por la **acera**.

        Según el [aviso municipal del 13 de enero de 2021](https://www.barcelona.cat/infobarcelona/en/new-regulations-on-the-circulation-of-personal-mobility-vehicles_1027137.html), anterior a ese cambio:

        - Hasta **10 km/h** en los carriles bici sobre la acera.
        - Hasta **25 km/h** en los carriles bici de la calzada y en las calles limitadas a 30 km/h.

# Split from Galdakao, and not in es-atlas.
- ineCode: "48916"
  name: Usansolo
  province: Bizkaia

# Names as in INE's list of 1 January 2026, where es-atlas has an older one.
- ineCode: "10016"
  name: Aldehuela del Jerte

- ineCode: "12108"
  name: Suera/Sueras

- ineCode: "17048"
  name: Castell d'Aro, Platja d'Aro i s'Agaró

- ineCode: "31040"
  name: Atetz

- ineCode: "31071"
  name: Castillonuevo/Gazteluberri

- ineCode: "31088"
  name: Valle de Elorz/Elortzibar

- ineCode: "31118"
  name: Val de Goñi/Goñerri
