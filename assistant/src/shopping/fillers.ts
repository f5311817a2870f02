import type { Language } from '@ama/contract';
import { lookUp } from '../text/lexicon';
import type { Tag } from '../vocabulary/tags';

/** Words that say nothing about which product is wanted. */
export const FILLERS = new Set(
  `a an the some any i im id me my we us you your it its is are be to of for in on at by and or but
  with that this these those one ones them please pls thanks hi hey hello ok okay so just need needs
  want wanna would like looking look find get buy order purchase show search give can could do does
  have got new good nice something pair pairs pack packs box unit units piece pieces colour color
  size instead actually make change take ill lets let go what about how there also add rather prefer
  shop shopping store online cart too then
  el la los las un una unos unas uno lo le de del al en con por para pa y o que mi mis tu se es son
  este esta ese esa eso esos esas quiero quisiera necesito ocupo busco buscando busca buscame ando
  estoy comprar compra comprame pide pideme pedir ordena ordenar consigue consigueme encuentra dame
  muestrame ver hay tienes tienen tiene favor porfa gracias hola oye nuevo nueva nuevos nuevas bueno
  buena buenos algo algun alguna par pares paquete paquetes caja cajas pieza piezas unidad unidades
  talla mejor prefiero sean sea cambia cambialo cambiala ponme llevo gustaria hace falta urge tienda
  linea compras hacer puedes si tambien pero
  os as um uma uns umas do da dos das no na nos nas em com pra pro e ou eu meu minha meus minhas mim
  esse essa isso esses essas quero queria preciso precisando procuro procurando procura to tou estou
  acha ache achar encontra pede compre mostra tem ter voce vc vcs pfv obrigado obrigada oi ola ai
  novo nova novos novas bom boa algum alguma pacote pacotes caixa caixas unidade tamanho cor melhor
  prefiro muda troca pode ser vou levar querer gostaria loja fazer so tambem
  bar roll tube set kit barra saco rolo rollo tubo lata frasco pote jogo juego bulto po`.split(
    /\s+/,
  ),
);

const hasSense = (word: string, language: Language, tags: readonly Tag[]): boolean =>
  tags.some((tag) => lookUp(word, language)?.has(tag));

/** "Arruma", "consígame": any way of asking that the reader of requests knows. */
export const isAsking = (word: string, language: Language): boolean =>
  FILLERS.has(word) ||
  (!hasSense(word, language, ['product']) &&
    (hasSense(word, language, ['want', 'hello']) ||
      (['buy', 'get', 'give', 'search'] as const).some((tag) =>
        ['open', 'command'].includes(lookUp(word, language)?.get(tag) ?? ''),
      )));

/** "Pásale" is a verb, however like "pañales" it looks. */
export function meansSomethingElse(word: string, language: Language): boolean {
  const senses = lookUp(word, language);
  return !!senses && !senses.has('product') && !(senses.size === 1 && senses.has('word'));
}
