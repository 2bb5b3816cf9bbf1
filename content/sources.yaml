# Readable names for web addresses. One that is not here is shown as its site, such as xataka.com.
# The fields are explained in docs/answers.md.

- id: dgt-list-copy
  address: github.com/koko004/patinetesdgt
  name: Patinetes DGT, an unofficial copy of DGT’s list
  translations:
    es:
      name: Patinetes DGT, copia no oficial de la lista de la DGT

- id: xiaomi-pages
  address: github.com/koko004/patinetesdgt/blob/5697b9acc5b846e4fa1ed066b63399c507759dd9/scraper
  name: Xiaomi’s page, as saved by Patinetes DGT
  translations:
    es:
      name: La página de Xiaomi, guardada por Patinetes DGT

- id: cecotec-pages
  address: github.com/koko004/patinetesdgt/blob/2a00d20ac5c7c8f0cbd9c166e1feee1c970a4435/scraper
  name: Cecotec’s page, as saved by Patinetes DGT
  translations:
    es:
      name: La página de Cecotec, guardada por Patinetes DGT

- id: recurre-tu-multa
  address: github.com/danielsanchezverdasco-art/recurretumulta
  name: Recurre tu multa, an unofficial scooter guide
  translations:
    es:
      name: Recurre tu multa, guía no oficial de patinetes

- id: snoiclub
  address: github.com/snoiclub/scooters.json
  name: Snoiclub’s scooter database
  translations:
    es:
      name: Base de datos de patinetes de Snoiclub

- id: pieces-trottinettes
  address: github.com/nolandiliegro-ops/piecestrottinettes.fr
  name: Pièces Trottinettes, a French spare-parts site
  translations:
    es:
      name: Pièces Trottinettes, web francesa de recambios

- id: aom-diputacio
  address: github.com/AOMDiputacio/gatsby-starter-netlify-cms
  name: An unofficial database of reviewed scooters
  translations:
    es:
      name: Base de datos no oficial de patinetes analizados

- id: patinetes
  address: github.com/crherrera2011-star/patinetes
  name: Patinetes, an unofficial scooter site
  translations:
    es:
      name: Patinetes, web no oficial

- id: voltride
  address: github.com/rikobn10-cyber/voltride
  name: Voltride’s model data
  translations:
    es:
      name: Datos de modelos de Voltride

- id: dgt
  address: dgt.es
  name: DGT, Spain’s traffic authority
  translations:
    es:
      name: Dirección General de Tráfico (DGT)

- id: dgt-online-office
  address: sede.dgt.gob.es
  name: DGT’s online office
  translations:
    es:
      name: Sede electrónica de la DGT

- id: boe
  address: boe.es
  name: Official State Gazette (BOE)
  translations:
    es:
      name: Boletín Oficial del Estado (BOE)

- id: barcelona
  address: barcelona.cat
  name: Barcelona City Council
  translations:
    es:
      name: Ayuntamiento de Barcelona

- id: barcelona-council
  address: ajuntament.barcelona.cat
  name: Barcelona City Council
  translations:
    es:
      name: Ayuntamiento de Barcelona
