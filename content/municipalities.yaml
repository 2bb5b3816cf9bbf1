# Every municipality comes from the es-atlas package. A row here changes one, or adds one that it lacks.
# Local rules are published only with "verified: true", the town's name, a date and an official source.
# The fields are explained in docs/towns.md.

- ineCode: "08019"
  name: Barcelona
  otherNames: [ Barna, BCN ]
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

    From the [council's notice of 7 December 2018](https://www.barcelona.cat/infobarcelona/ca/un-patinet-electric-no-es-una-joguina-i-ha-de-respectar-les-normes-de-circulacio-2_745293.html) (in Catalan), also older:

    - You must be **16** or over. Whether a local age of 16 still stands beside the national age of 15 is unresolved.
  translations:
    es:
      localRules: |-
        Resumen parcial de las páginas del propio Ayuntamiento. La ordenanza tiene más normas, y pueden haber cambiado desde entonces.

        Según el [aviso municipal del 2 de enero de 2025](https://ajuntament.barcelona.cat/ecologiaurbana/en/noticia/information-campaign-to-raise-awareness-of-the-requirement-to-wear-a-helmet-when-driving-a-pmv-and-the-new-pedestrian-and-vehicle-traffic-regulation_1467694) (en inglés), sobre la ordenanza vigente desde el 1 de febrero de 2025:

        - Tienes que llevar **casco**.
        - No puedes circular por la **acera**.

        Según el [aviso municipal del 13 de enero de 2021](https://www.barcelona.cat/infobarcelona/en/new-regulations-on-the-circulation-of-personal-mobility-vehicles_1027137.html) (en inglés), anterior a ese cambio:

        - Hasta **10 km/h** en los carriles bici sobre la acera.
        - Hasta **25 km/h** en los carriles bici de la calzada y en las calles limitadas a 30 km/h.

        Según el [aviso municipal del 7 de diciembre de 2018](https://www.barcelona.cat/infobarcelona/ca/un-patinet-electric-no-es-una-joguina-i-ha-de-respectar-les-normes-de-circulacio-2_745293.html) (en catalán), también anterior:

        - Tienes que haber cumplido **16** años. No está resuelto si una edad local de 16 sigue valiendo junto a la estatal de 15.

# The notice's only date is the day on which the by-law took effect.
- ineCode: "45176"
  name: Ugena
  verified: true
  verifiedAt: 2024-10-24
  sourceRef: https://www.ugena.es/2817-2
  localRules: |-
    A partial summary of the [local police's notice](https://www.ugena.es/2817-2) on the by-law in force from 24 October 2024. The by-law may have more rules, and they may have changed since.

    - You must be **16** or over. Whether a local age of 16 still stands beside the national age of 15 is unresolved.
    - You must wear a **helmet**, and use **lights** at night.
    - You may not ride on **pavements**, in pedestrian zones or on interurban roads.
    - No **passengers**, **phones** or **earphones**.
  translations:
    es:
      localRules: |-
        Resumen parcial del [aviso de la Policía Local](https://www.ugena.es/2817-2) sobre la ordenanza vigente desde el 24 de octubre de 2024. La ordenanza puede tener más normas, y pueden haber cambiado desde entonces.

        - Tienes que haber cumplido **16** años. No está resuelto si una edad local de 16 sigue valiendo junto a la estatal de 15.
        - Tienes que llevar **casco**, y **luces** de noche.
        - No puedes circular por **aceras**, zonas peatonales ni vías interurbanas.
        - Sin **pasajeros**, **móvil** ni **auriculares**.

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
  otherNames: [ Platja d'Aro, Playa de Aro ]

- ineCode: "31040"
  name: Atetz

- ineCode: "31071"
  name: Castillonuevo/Gazteluberri

- ineCode: "31088"
  name: Valle de Elorz/Elortzibar

- ineCode: "31118"
  name: Val de Goñi/Goñerri

# Unverified towns whose council page or by-law has been located. Only the link is published.
- ineCode: "03014"
  name: Alacant/Alicante
  councilUrl: https://www.alicante.es/va/noticias/aprovacio-definitiva-ordenanca-municipal-vehicles-mobilitat-personal-vmp

- ineCode: "07003"
  name: Alcúdia
  councilUrl: https://intranet.caib.es/eboibfront/es/2026/12231/711761/aprobacion-definitiva-de-la-ordenanza-municipal-re

- ineCode: "07040"
  name: Palma
  otherNames: [ Palma de Mallorca, Ciutat de Mallorca, Palma de Majorca ]
  councilUrl: https://www.mobipalma.mobi/mobilitat/a-peu-bicicleta/vehicles_mobilitat_personal/

- ineCode: "08096"
  name: Granollers
  councilUrl: https://www.granollers.cat/patinets

- ineCode: "08217"
  name: Sant Joan Despí
  otherNames: [ San Juan Despí ]
  councilUrl: https://sjdespi.cat/es/la-ciudad-por-temas/movilidad/vehiculos-de-movilidad-personal

- ineCode: "15030"
  name: A Coruña
  otherNames: [ La Coruña, Corunna ]
  councilUrl: https://www.coruna.gal/descarga/1453902501202/Ordenanza-de-Movilidad-Sostenible-del-Concello-da-Coruna_castellano.pdf

- ineCode: "17079"
  name: Girona
  otherNames: [ Gerona ]
  councilUrl: https://web.girona.cat/mobilitat/vmp/tipusaparells/mobilitatpersonal

- ineCode: "26036"
  name: Calahorra
  councilUrl: https://web.larioja.org/bor-portada/boranuncio?n=38029905-2-HTML-573908-X

- ineCode: "28005"
  name: Alcalá de Henares
  councilUrl: https://bocm.es/bocm-20230329-53

- ineCode: "28045"
  name: Colmenar Viejo
  councilUrl: https://bocm.es/bocm-20200523-2

- ineCode: "28079"
  name: Madrid
  councilUrl: https://www.bocm.es/boletin/CM_Orden_BOCM/2026/04/06/BOCM-20260406-32.PDF

- ineCode: "29051"
  name: Estepona
  councilUrl: https://www.estepona.es/noticias/el-ayuntamiento-informa-que-entra-en-vigor-la-ordenanza-reguladora-del-uso-de-patinetes-electricos

- ineCode: "31201"
  name: Pamplona/Iruña
  otherNames: [ Iruñea, Pampeluna ]
  councilUrl: https://sedeelectronica.pamplona.es/FichaTramite.aspx?id=234806VA

- ineCode: "38006"
  name: Arona
  councilUrl: https://www.arona.org/Portals/0/documentos/0_37129_1.pdf
  otherNames: [ Los Cristianos ]

- ineCode: "38038"
  name: Santa Cruz de Tenerife
  councilUrl: https://sede.santacruzdetenerife.es/sede/normativa/n647

- ineCode: "43131"
  name: Roda de Berà
  councilUrl: https://web.rodadebera.cat/seguretat/patinets

- ineCode: "50297"
  name: Zaragoza
  otherNames: [ Saragossa ]
  councilUrl: https://zaragoza.es/sede/servicio/normativa/13296

# Other names that people type: Castilian, co-official, former and English. An AI model compiled them.
- ineCode: "01059"
  name: Vitoria-Gasteiz
  otherNames: [ Vitoria, Gasteiz ]

- ineCode: "03011"
  name: l'Alfàs del Pi
  otherNames: [ Alfaz del Pi ]

- ineCode: "03019"
  name: Aspe
  otherNames: [ Asp ]

- ineCode: "03021"
  name: Banyeres de Mariola
  otherNames: [ Bañeres ]

- ineCode: "03041"
  name: Benissa
  otherNames: [ Benisa ]

- ineCode: "03047"
  name: Calp
  otherNames: [ Calpe ]

- ineCode: "03059"
  name: Crevillent
  otherNames: [ Crevillente ]

- ineCode: "03090"
  name: Mutxamel
  otherNames: [ Muchamiel ]

- ineCode: "03099"
  name: Orihuela
  otherNames: [ Oriola, Orihuela Costa ]

- ineCode: "03104"
  name: Petrer
  otherNames: [ Petrel ]

- ineCode: "03113"
  name: Rojales
  otherNames: [ Rojals ]

- ineCode: "03119"
  name: Sant Joan d'Alacant
  otherNames: [ Sant Joan, San Juan de Alicante ]

- ineCode: "03123"
  name: Sax
  otherNames: [ Saix ]

- ineCode: "03128"
  name: Teulada
  otherNames: [ Teulada-Moraira ]

- ineCode: "03133"
  name: Torrevieja
  otherNames: [ Torrevella ]

- ineCode: "03138"
  name: el Verger
  otherNames: [ Vergel ]

- ineCode: "03902"
  name: Pilar de la Horadada
  otherNames: [ El Pilar de la Foradada ]

- ineCode: "07002"
  name: Alaior
  otherNames: [ Alayor ]

- ineCode: "07005"
  name: Andratx
  otherNames: [ Andrach ]

- ineCode: "07015"
  name: Ciutadella de Menorca
  otherNames: [ Ciutadella, Ciudadela, Ciudadela de Menorca ]

- ineCode: "07022"
  name: Felanitx
  otherNames: [ Felanich ]

- ineCode: "07026"
  name: Eivissa
  otherNames: [ Ibiza, Ibiza Town ]

- ineCode: "07031"
  name: Llucmajor
  otherNames: [ Lluchmayor ]

- ineCode: "07032"
  name: Maó
  otherNames: [ Mahón, Maó-Mahón, Port Mahon ]

- ineCode: "07036"
  name: Marratxí
  otherNames: [ Marrachí ]

- ineCode: "07042"
  name: Pollença
  otherNames: [ Pollensa ]

- ineCode: "07044"
  name: Sa Pobla
  otherNames: [ La Puebla ]

- ineCode: "07046"
  name: Sant Antoni de Portmany
  otherNames: [ San Antonio Abad, San Antonio de Portmany ]

- ineCode: "07048"
  name: Sant Josep de sa Talaia
  otherNames: [ San José, San José de la Atalaya ]

- ineCode: "07050"
  name: Sant Joan de Labritja
  otherNames: [ San Juan Bautista ]

- ineCode: "07054"
  name: Santa Eulària des Riu
  otherNames: [ Santa Eulalia del Río ]

- ineCode: "07055"
  name: Santa Margalida
  otherNames: [ Santa Margarita ]

- ineCode: "07057"
  name: Santanyí
  otherNames: [ Santañí ]

- ineCode: "08033"
  name: Caldes de Montbui
  otherNames: [ Caldas de Montbui ]

- ineCode: "08041"
  name: Canovelles
  otherNames: [ Canovellas ]

- ineCode: "08074"
  name: Cubelles
  otherNames: [ Cubellas ]

- ineCode: "08076"
  name: Esparreguera
  otherNames: [ Esparraguera ]

- ineCode: "08077"
  name: Esplugues de Llobregat
  otherNames: [ Esplugas de Llobregat ]

- ineCode: "08086"
  name: Les Franqueses del Vallès
  otherNames: [ Las Franquesas del Vallés ]

- ineCode: "08107"
  name: Lliçà d'Amunt
  otherNames: [ Llissá de Munt ]

- ineCode: "08123"
  name: Molins de Rei
  otherNames: [ Molins de Rey ]

- ineCode: "08125"
  name: Montcada i Reixac
  otherNames: [ Moncada y Reixach ]

- ineCode: "08194"
  name: Sant Adrià de Besòs
  otherNames: [ San Adrián de Besós ]

- ineCode: "08196"
  name: Sant Andreu de la Barca
  otherNames: [ San Andrés de la Barca ]

- ineCode: "08200"
  name: Sant Boi de Llobregat
  otherNames: [ San Baudilio de Llobregat ]

- ineCode: "08202"
  name: Sant Celoni
  otherNames: [ San Celoni ]

- ineCode: "08205"
  name: Sant Cugat del Vallès
  otherNames: [ San Cugat del Vallés, San Cucufato del Vallés ]

- ineCode: "08211"
  name: Sant Feliu de Llobregat
  otherNames: [ San Felíu de Llobregat ]

- ineCode: "08219"
  name: Vilassar de Mar
  otherNames: [ Vilasar de Mar, San Juan de Vilasar ]

- ineCode: "08221"
  name: Sant Just Desvern
  otherNames: [ San Justo Desvern ]

- ineCode: "08231"
  name: Sant Pere de Ribes
  otherNames: [ San Pedro de Ribas ]

- ineCode: "08238"
  name: Sant Quirze del Vallès
  otherNames: [ San Quirico de Tarrasa, San Quirico del Vallés ]

- ineCode: "08240"
  name: Sant Sadurní d'Anoia
  otherNames: [ San Sadurní de Noya ]

- ineCode: "08245"
  name: Santa Coloma de Gramenet
  otherNames: [ Santa Coloma, Santa Coloma de Gramanet ]

- ineCode: "08252"
  name: Barberà del Vallès
  otherNames: [ Barbará del Vallés, Santa María de Barbará ]

- ineCode: "08260"
  name: Santa Perpètua de Mogoda
  otherNames: [ Santa Perpetua de Moguda ]

- ineCode: "08263"
  name: Sant Vicenç dels Horts
  otherNames: [ San Vicente dels Horts, San Vicente de los Huertos ]

- ineCode: "08266"
  name: Cerdanyola del Vallès
  otherNames: [ Sardañola del Vallés ]

- ineCode: "08279"
  name: Terrassa
  otherNames: [ Tarrasa ]

- ineCode: "08298"
  name: Vic
  otherNames: [ Vich ]

- ineCode: "08305"
  name: Vilafranca del Penedès
  otherNames: [ Vilafranca, Villafranca del Panadés, Villafranca del Penedés ]

- ineCode: "08307"
  name: Vilanova i la Geltrú
  otherNames: [ Villanueva y Geltrú ]

- ineCode: "10131"
  name: Navalmoral de la Mata
  otherNames: [ Navalmoral ]

- ineCode: "11006"
  name: Arcos de la Frontera
  otherNames: [ Arcos ]

- ineCode: "11020"
  name: Jerez de la Frontera
  otherNames: [ Jerez, Xerez ]

- ineCode: "12009"
  name: Almassora
  otherNames: [ Almazora ]

- ineCode: "12040"
  name: Castelló de la Plana
  otherNames: [ Castellón, Castellón de la Plana, Castelló ]

- ineCode: "12126"
  name: la Vall d'Uixó
  otherNames: [ Vall de Uxó ]

- ineCode: "12135"
  name: Vila-real
  otherNames: [ Villarreal, Villarreal de los Infantes ]

- ineCode: "12138"
  name: Vinaròs
  otherNames: [ Vinaroz ]

- ineCode: "14055"
  name: Priego de Córdoba
  otherNames: [ Priego ]

- ineCode: "15005"
  name: Arteixo
  otherNames: [ Arteijo ]

- ineCode: "15036"
  name: Ferrol
  otherNames: [ El Ferrol, El Ferrol del Caudillo ]

- ineCode: "15037"
  name: Fisterra
  otherNames: [ Finisterre ]

- ineCode: "15046"
  name: Melide
  otherNames: [ Mellid ]

- ineCode: "15052"
  name: Muxía
  otherNames: [ Mugía ]

- ineCode: "15057"
  name: Noia
  otherNames: [ Noya ]

- ineCode: "15059"
  name: Ordes
  otherNames: [ Órdenes ]

- ineCode: "15067"
  name: A Pobra do Caramiñal
  otherNames: [ Puebla del Caramiñal ]

- ineCode: "15069"
  name: Pontedeume
  otherNames: [ Puentedeume ]

- ineCode: "15070"
  name: As Pontes de García Rodríguez
  otherNames: [ Puentes de García Rodríguez ]

- ineCode: "15071"
  name: Porto do Son
  otherNames: [ Puerto del Son ]

- ineCode: "15072"
  name: Rianxo
  otherNames: [ Rianjo ]

- ineCode: "15073"
  name: Ribeira
  otherNames: [ Riveira, Santa Uxía de Ribeira, Santa Eugenia de Riveira ]

- ineCode: "17015"
  name: Banyoles
  otherNames: [ Bañolas ]

- ineCode: "17022"
  name: La Bisbal d'Empordà
  otherNames: [ La Bisbal del Ampurdán ]

- ineCode: "17047"
  name: Castelló d'Empúries
  otherNames: [ Castellón de Ampurias ]

- ineCode: "17066"
  name: Figueres
  otherNames: [ Figueras ]

- ineCode: "17152"
  name: Roses
  otherNames: [ Rosas ]

- ineCode: "17160"
  name: Sant Feliu de Guíxols
  otherNames: [ San Felíu de Guixols ]

- ineCode: "17180"
  name: Santa Coloma de Farners
  otherNames: [ Santa Coloma de Farnés ]

- ineCode: "20017"
  name: Azkoitia
  otherNames: [ Azcoitia ]

- ineCode: "20036"
  name: Hondarribia
  otherNames: [ Fuenterrabía ]

- ineCode: "20039"
  name: Getaria
  otherNames: [ Guetaria ]

- ineCode: "20051"
  name: Legazpi
  otherNames: [ Legazpia ]

- ineCode: "20059"
  name: Oñati
  otherNames: [ Oñate ]

- ineCode: "20063"
  name: Oiartzun
  otherNames: [ Oyarzun ]

- ineCode: "20064"
  name: Pasaia
  otherNames: [ Pasajes ]

- ineCode: "20067"
  name: Errenteria
  otherNames: [ Rentería, Orereta ]

- ineCode: "20069"
  name: Donostia/San Sebastián
  otherNames: [ Donosti ]

- ineCode: "20074"
  name: Bergara
  otherNames: [ Vergara ]

- ineCode: "20076"
  name: Ordizia
  otherNames: [ Villafranca de Ordicia ]

- ineCode: "20079"
  name: Zarautz
  otherNames: [ Zarauz ]

- ineCode: "20081"
  name: Zumaia
  otherNames: [ Zumaya ]

- ineCode: "22125"
  name: Huesca
  otherNames: [ Uesca, Osca ]

- ineCode: "24089"
  name: León
  otherNames: [ Llión ]

- ineCode: "25120"
  name: Lleida
  otherNames: [ Lérida ]

- ineCode: "25137"
  name: Mollerussa
  otherNames: [ Mollerusa ]

- ineCode: "25203"
  name: La Seu d'Urgell
  otherNames: [ Seo de Urgel ]

- ineCode: "25243"
  name: Vielha e Mijaran
  otherNames: [ Viella ]

- ineCode: "27065"
  name: Vilalba
  otherNames: [ Villalba ]

- ineCode: "27066"
  name: Viveiro
  otherNames: [ Vivero ]

- ineCode: "28047"
  name: Collado Villalba
  otherNames: [ Villalba ]

- ineCode: "28073"
  name: Humanes de Madrid
  otherNames: [ Humanes ]

- ineCode: "28084"
  name: Mejorada del Campo
  otherNames: [ Mejorada ]

- ineCode: "28115"
  name: Pozuelo de Alarcón
  otherNames: [ Pozuelo ]

- ineCode: "31097"
  name: Estella-Lizarra
  otherNames: [ Estella, Lizarra ]

- ineCode: "31232"
  name: Tudela
  otherNames: [ Tutera ]

- ineCode: "32009"
  name: O Barco de Valdeorras
  otherNames: [ El Barco de Valdeorras ]

- ineCode: "32019"
  name: O Carballiño
  otherNames: [ Carballino ]

- ineCode: "32032"
  name: Xinzo de Limia
  otherNames: [ Ginzo de Limia ]

- ineCode: "32054"
  name: Ourense
  otherNames: [ Orense ]

- ineCode: "33024"
  name: Gijón
  otherNames: [ Xixón ]

- ineCode: "33026"
  name: Grado
  otherNames: [ Grau ]

- ineCode: "33031"
  name: Langreo
  otherNames: [ Llangréu, La Felguera ]

- ineCode: "33033"
  name: Lena
  otherNames: [ Ḷḷena ]

- ineCode: "33034"
  name: Valdés
  otherNames: [ Luarca ]

- ineCode: "33037"
  name: Mieres
  otherNames: [ Mieres del Camín, Mieres del Camino ]

- ineCode: "33044"
  name: Oviedo
  otherNames: [ Uviéu ]

- ineCode: "33066"
  name: Siero
  otherNames: [ Pola de Siero ]

- ineCode: "35016"
  name: Las Palmas de Gran Canaria
  otherNames: [ Las Palmas, Las Palmas de GC ]

- ineCode: "35017"
  name: Puerto del Rosario
  otherNames: [ Puerto de Cabras ]

- ineCode: "36003"
  name: Baiona
  otherNames: [ Bayona ]

- ineCode: "36005"
  name: Caldas de Reis
  otherNames: [ Caldas de Reyes ]

- ineCode: "36008"
  name: Cangas
  otherNames: [ Cangas do Morrazo, Cangas de Morrazo ]

- ineCode: "36017"
  name: A Estrada
  otherNames: [ La Estrada ]

- ineCode: "36022"
  name: O Grove
  otherNames: [ El Grove ]

- ineCode: "36042"
  name: Ponteareas
  otherNames: [ Puenteareas ]

- ineCode: "36050"
  name: Salvaterra de Miño
  otherNames: [ Salvatierra de Miño ]

- ineCode: "36051"
  name: Sanxenxo
  otherNames: [ Sangenjo ]

- ineCode: "36055"
  name: Tui
  otherNames: [ Tuy ]

- ineCode: "36060"
  name: Vilagarcía de Arousa
  otherNames: [ Villagarcía de Arosa ]

- ineCode: "36061"
  name: Vilanova de Arousa
  otherNames: [ Villanueva de Arosa ]

- ineCode: "38023"
  name: San Cristóbal de La Laguna
  otherNames: [ La Laguna ]

- ineCode: "41091"
  name: Sevilla
  otherNames: [ Seville ]

- ineCode: "43136"
  name: La Ràpita
  otherNames: [ Sant Carles de la Ràpita, San Carlos de la Rápita ]

- ineCode: "43171"
  name: Vila-seca
  otherNames: [ Vilaseca, Vilaseca de Solcina ]

- ineCode: "44216"
  name: Teruel
  otherNames: [ Terol ]

- ineCode: "45165"
  name: Talavera de la Reina
  otherNames: [ Talavera ]

- ineCode: "46005"
  name: Alaquàs
  otherNames: [ Alacuás ]

- ineCode: "46011"
  name: Alberic
  otherNames: [ Alberique ]

- ineCode: "46017"
  name: Alzira
  otherNames: [ Alcira ]

- ineCode: "46021"
  name: Aldaia
  otherNames: [ Aldaya ]

- ineCode: "46051"
  name: Benaguasil
  otherNames: [ Benaguacil ]

- ineCode: "46054"
  name: Benetússer
  otherNames: [ Benetúser ]

- ineCode: "46077"
  name: Buñol
  otherNames: [ Bunyol ]

- ineCode: "46078"
  name: Burjassot
  otherNames: [ Burjasot ]

- ineCode: "46083"
  name: Carcaixent
  otherNames: [ Carcagente ]

- ineCode: "46102"
  name: Quart de Poblet
  otherNames: [ Cuart de Poblet ]

- ineCode: "46110"
  name: Xirivella
  otherNames: [ Chirivella ]

- ineCode: "46111"
  name: Chiva
  otherNames: [ Xiva ]

- ineCode: "46116"
  name: l'Eliana
  otherNames: [ La Eliana ]

- ineCode: "46145"
  name: Xàtiva
  otherNames: [ Játiva ]

- ineCode: "46147"
  name: Llíria
  otherNames: [ Liria ]

- ineCode: "46164"
  name: Massamagrell
  otherNames: [ Masamagrell ]

- ineCode: "46165"
  name: Massanassa
  otherNames: [ Masanasa ]

- ineCode: "46171"
  name: Moncada
  otherNames: [ Montcada ]

- ineCode: "46184"
  name: Ontinyent
  otherNames: [ Onteniente ]

- ineCode: "46193"
  name: Picanya
  otherNames: [ Picaña ]

- ineCode: "46194"
  name: Picassent
  otherNames: [ Picasent ]

- ineCode: "46202"
  name: la Pobla de Vallbona
  otherNames: [ Puebla de Vallbona ]

- ineCode: "46205"
  name: Puçol
  otherNames: [ Puzol ]

- ineCode: "46207"
  name: Rafelbunyol
  otherNames: [ Rafelbuñol ]

- ineCode: "46214"
  name: Riba-roja de Túria
  otherNames: [ Ribarroja del Turia ]

- ineCode: "46220"
  name: Sagunt/Sagunto
  otherNames: [ Murviedro ]

- ineCode: "46237"
  name: Tavernes Blanques
  otherNames: [ Tabernes Blanques ]

- ineCode: "46238"
  name: Tavernes de la Valldigna
  otherNames: [ Tabernes de Valldigna ]

- ineCode: "46244"
  name: Torrent
  otherNames: [ Torrente ]

- ineCode: "48003"
  name: Amorebieta-Etxano
  otherNames: [ Amorebieta-Echano, Zornotza ]

- ineCode: "48013"
  name: Barakaldo
  otherNames: [ Baracaldo ]

- ineCode: "48020"
  name: Bilbao
  otherNames: [ Bilbo ]

- ineCode: "48029"
  name: Etxebarri
  otherNames: [ Echévarri ]

- ineCode: "48036"
  name: Galdakao
  otherNames: [ Galdácano ]

- ineCode: "48044"
  name: Getxo
  otherNames: [ Guecho, Algorta ]

- ineCode: "48046"
  name: Gernika-Lumo
  otherNames: [ Gernika, Guernica, Guernica y Luno ]

- ineCode: "48054"
  name: Leioa
  otherNames: [ Lejona ]

- ineCode: "48057"
  name: Lekeitio
  otherNames: [ Lequeitio ]

- ineCode: "48069"
  name: Mungia
  otherNames: [ Munguía ]

- ineCode: "48082"
  name: Santurtzi
  otherNames: [ Santurce ]

- ineCode: "48085"
  name: Sopela
  otherNames: [ Sopelana ]

- ineCode: "48090"
  name: Balmaseda
  otherNames: [ Valmaseda ]

# Nicknames, and places that are better known than their municipality. Also compiled by an AI model.
- ineCode: "03122"
  name: Sant Vicent del Raspeig/San Vicente del Raspeig
  otherNames: [ San Vicente ]

- ineCode: "07011"
  name: Calvià
  otherNames: [ Magaluf ]

- ineCode: "11033"
  name: San Roque
  otherNames: [ Sotogrande ]

- ineCode: "21005"
  name: Almonte
  otherNames: [ Matalascañas ]

- ineCode: "28134"
  name: San Sebastián de los Reyes
  otherNames: [ Sanse ]

- ineCode: "29070"
  name: Mijas
  otherNames: [ Mijas Costa ]

- ineCode: "31086"
  name: Valle de Egüés/Eguesibar
  otherNames: [ Sarriguren ]

- ineCode: "33016"
  name: Castrillón
  otherNames: [ Piedras Blancas ]

- ineCode: "35014"
  name: La Oliva
  otherNames: [ Corralejo ]

- ineCode: "35019"
  name: San Bartolomé de Tirajana
  otherNames: [ Maspalomas, Playa del Inglés ]

- ineCode: "35022"
  name: Santa Lucía de Tirajana
  otherNames: [ Vecindario ]

- ineCode: "35024"
  name: Teguise
  otherNames: [ Costa Teguise ]

- ineCode: "35034"
  name: Yaiza
  otherNames: [ Playa Blanca ]

- ineCode: "38001"
  name: Adeje
  otherNames: [ Costa Adeje ]

- ineCode: "39016"
  name: Camargo
  otherNames: [ Maliaño ]
