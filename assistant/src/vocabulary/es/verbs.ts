import type { Verbs, Words } from '../tags';

export const ES_VERBS: Verbs = {
  send: `mandar enviar transferir/transfier trasferir/trasfier pasar girar remitir/remit remesar
    yapear nequiar nequear zellear speiar transar despachar prestar devolver/devuelv regresar
    reembolsar reintegrar adelantar donar
    sendear transferear pagomovilear daviplatear restituir/restituy`,
  pay: 'pagar abonar liquidar saldar garpar',
  give: `tirar aventar/avient soltar/suelt rolar mochar regalar lanzar zumbar largar alcanzar
    habilitar facilitar disparar chutar rotar acercar bajar caer/caig entregar mover/muev aflojar
    gatillar apoquinar colaborar cuadrar resolver/resuelv arrimar botar obsequiar alivianar
    rolear pichar aportar cooperar endosar destinar asignar`,
  put: `meter depositar consignar echar agregar añadir sumar ingresar colocar acreditar inyectar
    clavar zampar enchufar`,
  load: 'recargar cargar fondear rellenar reponer/repong',
  buy: 'comprar adquirir/adquier ordenar encargar mercar',
  get: 'pedir/pid conseguir/consigu/consig agarrar traer/traig jalar pillar coger apartar surtir',
  sell: `vender rematar`,
  withdraw: 'sacar retirar quitar extraer robar',
  invest: `invertir/inviert apostar/apuest`,
  make: 'realizar efectuar armar generar crear preparar iniciar tramitar',
  write: `escribir responder contestar avisar redactar textear mensajear preguntar
    whatsappear wasapear guasapear comentar informar notificar confirmar agradecer felicitar`,
  scan: 'escanear scanear leer',
  collect: 'cobrar recibir reclamar exigir descontar/descuent debitar',
  translate: 'traducir/traduzc',
  search: `buscar investigar averiguar googlear guglear encontrar/encuentr planear planificar
    recomendar/recomiend organizar cotizar sugerir/sugier`,
  book: 'reservar agendar',
  cancel:
    'cancelar anular descartar borrar frenar revertir/reviert rechazar abortar suspender detener/deteng bloquear deshacer',
  show: 'mostrar/muestr enseñar checar chequear revisar consultar listar compartir verificar',
};

/** Forms that the regular endings do not give. */
export const ES_IRREGULAR_VERBS: Words = {
  send: {
    command: `{hazle|hacele|hágale|házmele} llegar, {cáele|caéle|cáigale} con, {móchate|mochate} con,
      {bájate|bajate|ponte|cáete} con, mandle, mndale, mdale, repónle, reponele, trasnfiere, transfierale`,
    open: `{hacer|hacerle|haz|haces|hagas} llegar, transf, transfe, {hacerles|hágame|hazme|haga|hacé|hace} llegar, que le {lleguen|llegue|caigan},
    {q|k} le {caigan|lleguen}, le {caigan|lleguen}, hacerle caer, {completar|completarle|complétale|acomplétale}, le van`,
    past: 'transfirió, transfirieron',
    unreal: 'transfiriendo, transfiriéndole, transfiriera',
  },
  // In Venezuela, Colombia and Bolivia, "cancelar" also means to pay.
  pay: { command: 'cancélale, cancélele' },
  give: {
    command: 'dale, dele, dales, dáselo, dáselos, denle, dáselas, déselo, déselos, déle',
    open: '{cuadre|cuadra|cuadrá|cuadrar|arregla|arreglá|arreglar} con, dar, darle, darles, {le|les} {das|des}',
    past: 'di, dio, diste, dieron, dado',
  },
  put: {
    command:
      'ponle, ponele, ponme, poneme, póngale, póngame, ponlo, ponlos, {súbele|subile|súbeme}',
    open: 'pon, poné, poner, ponerle, ponerme, pones, pongas, ponga, subir, subirle, sube, {éntrale|entrarle}',
    past: 'puse, puso, pusiste, pusieron',
  },
  make: {
    command: 'hazle, hacele, hazme, haceme, hágale, hágame, házmele, hágamele',
    open: 'haz, has, hacé, hacer, hacerle, hacerme, haces, hagas, haga, hagamos',
    past: 'hice, hizo, hiciste, hicieron, hecho',
  },
  write: {
    command: `{mándale|mandale} a decir, cuéntale, contale, dile, decile, dígale, diles, deciles, recuérdale, recordale, {pídele|pedile|pídale} perdón,
      {hazle|hacele} saber`,
    open: 'decirle, decirles, le {dices|digas|decís}, recordarle',
  },
  buy: {
    open: '{haz|hazme|hacer|hacé|haga} {el|un} pedido de, {haz|hacer|hacé|haga} la compra de',
  },
  sell: {
    open: `{haz|hacer|hacé} {la|una} venta, {deshazte|deshacete|deshacerme|desházte|salir|salirme|salte|salite|sácame|sacame} de,
      {saca|sacar|sacá|retira|retirar} {mi plata|mi dinero|mi lana|todo} de,
    {soltar|suelta|soltá|largar|largá|botar|bota} mis, {cierra|cerrar|cerrá|cierre} mi posición {|en|de}, {deshágase|deshacerse|sálgase|bájame|bajarme} de, {toma|tomar|tomá} ganancias {|de|en|con},
    {rajá|rajar|rajemos|huye|huir} de`,
  },
  invest: { open: '{aumenta|aumentar|aumentá|refuerza} mi posición en', past: 'invirtió' },
  load: {
    open: `{meter|mete|meterle|métele|poner|ponle|ponerle|echar|échale|echarle|agregar|agrega|aumentar|aumenta|subir|sube} saldo,
    {ponerle|meterle|echarle|métele|ponle|échale} {fondos|crédito}, recarguita`,
  },
  get: { past: 'pidió, pidieron' },
  translate: {
    open: `cómo {se dice|se diría|digo|diría|se escribe|se pronuncia|decir|le digo|se le dice|dices|se pide|pido|pregunto},
      qué {significa|quiere decir}, traducción, traductor`,
  },
  show: {
    open: '{confirma|confírmame|confirmame} si, ver, dame, deme, dime, decime, dígame, saber, abre, abrí, abrir, ábreme, abrime, fíjate, sácame',
  },
};
