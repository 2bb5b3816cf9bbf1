// What shops and people write around a scooter's name, folded. None of it makes another model of it.
import { isFiller } from '../names/index.js';

const wordSet = (words) => new Set(words.trim().split(/\s+/));

const COLOURS = wordSet(`
  negro negra blanco blanca gris azul rojo roja verde amarillo naranja rosa morado lila dorado plata plateado
  platino bronce antracita grafito mercurio metalico mate claro oscuro color
  black white grey gray blue red green yellow orange pink purple gold silver bronze dark`);

const IN_PASSING = wordSet(`
  patinetes patin patines patineta monopatin patinet trottinette trotinete scooters kick kickscooters electricos electrica
  vmp vpl vehiculo homologado homologada homologados homologacion hom certificado certificada certificacion
  certified aprobado dgt legal normativa espana oficial original adulto adultos adult adults unisex plegable
  foldable folding urbano todoterreno ligero potente portatil inteligente nuevo nueva novedad usado seminuevo
  reacondicionado refurbished comprar compra vendo venta oferta ofertas liquidacion outlet precio barato pack
  cupon envio gratis regalo ficha tecnica opiniones analisis review marca modelo version ref referencia
  el la los las un una del en con para por como muy poco tengo esta powered the my with for and html`);

const FEATURES = wordSet(`
  potencia pot motor motores bateria autonomia alcance velocidad vel carga peso rueda ruedas neumatico neumaticos
  freno frenos suspension amortiguacion intermitentes pantalla luces app bluetooth nfc hasta maxima maximo
  nominal garantia fibra aluminio battery range speed power load tires tyres wheels brakes`);

export const isColour = (word) => COLOURS.has(word);

/** "Homologado", "negro": the name may go on after it. */
export const isSaidInPassing = (word) => IN_PASSING.has(word) || COLOURS.has(word);

/** "Potencia", "batería": what follows describes the scooter, and no longer names it. */
export const isFeature = (word) => FEATURES.has(word);

export const isShopWord = (word) => isFiller(word) || isSaidInPassing(word) || isFeature(word);

const SPACED_WORDS = ['', ...IN_PASSING, ...COLOURS, ...FEATURES].join(' ');

export const startsShopWord = (letters) => SPACED_WORDS.includes(` ${letters}`);
