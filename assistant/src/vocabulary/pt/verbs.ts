import type { Verbs, Words } from '../tags';

export const PT_VERBS: Verbs = {
  send: 'mandar enviar transferir/transfir passar repassar remeter pixar emprestar devolver reembolsar adiantar doar ressarcir encaminhar restituir pixear',
  pay: 'pagar quitar acertar',
  give: `soltar descolar liberar largar desenrolar agilizar despachar lançar mover entregar arrumar fortalecer presentear chutar desembolsar destinar disparar arremessar`,
  put: 'colocar botar depositar adicionar jogar meter tacar inserir creditar acrescentar injetar enfiar socar',
  load: 'recarregar carregar abastecer',
  buy: 'comprar adquirir encomendar',
  get: 'pedir/peç pegar arranjar providenciar trazer/trag',
  sell: 'vender liquidar zerar desovar resgatar desinvestir/desinvist',
  withdraw: 'tirar sacar retirar descontar debitar roubar',
  invest: 'investir/invist aplicar aportar apostar',
  make: 'realizar efetuar gerar criar montar preparar emitir',
  write:
    'escrever responder avisar redigir/redij perguntar informar comunicar agradecer rascunhar confirmar',
  scan: 'escanear/escanei scanear/scanei bipar',
  collect: 'cobrar receber',
  translate: 'traduzir',
  search:
    'procurar buscar pesquisar achar encontrar planejar recomendar indicar sugerir/sugir descobrir/descubr cotar organizar googlar caçar',
  book: 'reservar agendar marcar',
  cancel:
    'cancelar anular descartar apagar estornar desfazer abortar recusar suspender bloquear barrar',
  show: 'mostrar exibir consultar conferir/confir checar listar puxar abrir compartilhar verificar',
};

/** Forms that the regular endings do not give. */
export const PT_IRREGULAR_VERBS: Words = {
  send: {
    open: `mandá, mnd, mnda, transf, pixa, manda ver, mandae, mandaí, {faz|faça|fazer} chegar, trasfere, tranfere,
    {faz|fazer} cair, {tem que|precisa} cair, chama no pix, brota, {desce|descer}, pinga, pingar`,
  },
  give: { open: 'dar, dá', past: 'dei' },
  put: {
    open: 'põe, poe, ponha, subir, sobe, {quero|qro|queria|preciso|vou|bora|pode|vamos|gostaria de|desejo} pôr',
    past: 'pus, pôs',
  },
  make: {
    open: 'faz, faça, fazer, faze, fz, faiz, fas, fzr, fazê, fais, abre uma, abrir uma',
    past: 'fiz, fez, fizeram, feito',
    unreal: 'fizer, fizesse, faria, farei, fazendo',
  },
  write: {
    open: '{fala|fale|falar|diz|diga|dizer} {pro|pra|para|ao|à|com|p}, {dá|dar} um toque {|no|na|pro|pra}, {retorna|retornar|retorne} {pro|pra|para}',
  },
  scan: { open: 'lê, ler, leia' },
  buy: { open: '{faz|faça|fazer} {o|um} pedido de, {faz|faça|fazer} a compra de' },
  sell: {
    open: `{faz|faça|fazer} {a|uma} venda, {me livra|me livrar|se livra|livra|me desfazer|desfaz|sair|sai|me tira} {de|da|das|do|dos}, torra, torrar, passa pra frente,
    {encerra|encerrar|fecha|fechar} {|a} minha posição {|em|na|no|da|do}, {realiza|realizar} {|o} lucro {|da|do|na|no}, {pula|pular|cai|cair} fora {da|do|de},
    se {desfaz|desfaça|livre} {de|da|das|do|dos}, me {desfaz|livre} {de|da|das|do|dos}`,
  },
  invest: {
    open: '{entrar|entra} {na|no|em|com}, {aumenta|aumentar|reforça|reforçar} {|a} minha posição {em|na|no}',
  },
  load: {
    open: '{colocar|coloca|botar|bota|pôr|põe|adicionar|adiciona|aumentar|aumenta} {saldo|crédito}, {fazer|faz|faça} {|uma} recarga, recarga',
  },
  translate: {
    open: `traduz, tradução, tradutor, como {|que|é que} {se diz|diz|fala|se fala|falo|eu falo|digo|eu digo|escreve|se escreve|escrevo|peço|eu peço}, {o que|oq|que} {significa|quer dizer}`,
  },
  show: { open: 'ver, vê, veja, olha, saber, me {diz|fala|dá}, cadê, kd' },
};
