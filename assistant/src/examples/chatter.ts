import type { Language } from '@ama/contract';

/**
 * What people say around any message, without changing it. The classifier sees these beside every
 * intent, and so learns to look past them. All are model-written.
 */
export const CHATTER: Record<Language, { before: string; after: string }> = {
  en: {
    before: `good {morning|evening}; hi there; {sorry|hate} to bother you; quick {one|thing}; one more thing; before I forget; {I'm|I am} {at work|on the bus|in a hurry|new to this|not good with phones}; {my son|my daughter|a friend} set this up for me; it's been a long {day|week}; is this thing on; {finally|just} got home; {payday|rent time|long story}; we moved here last year; {ok so|so yeah}; my eyes are not what they were; while I have you; it's almost the weekend; {I lost the bet|we had a great night}; testing testing`,
    after: `thank you {very much|so much|dear}; that's all {for now|for today}; {I'm|I am} {in a hurry|at work|driving}; it's {important|kind of urgent}; you're {the best|a lifesaver}; have a {nice|good|blessed} day; {before I forget|while I remember}; I appreciate {it|the help}; {long story|you know how it is}; my {battery|phone} is dying; {she|he} is waiting; take care; that would be {great|lovely}; and that's it; {big day|good times}; I have to run`,
  },
  es: {
    before: `{buenos días|buenas tardes} {señorita|joven|}; {disculpe|perdone} la molestia; una {cosita|consulta|vaina}; antes de que se me olvide; {estoy|ando} {en el trabajo|en la calle|de afán|a las corridas|manejando}; {mi hijo|mi nieta} me instaló esto; no soy muy bueno con el celular; {qué día|qué semana} tan {largo|pesada}; acabo de llegar a la casa; {por fin|al fin} es viernes; mire usted; le cuento; se me estaba pasando; ya que estamos; {perdí la apuesta|estuvo buena la fiesta}; espero que esté bien; aquí molestando otra vez; soy yo de nuevo`,
    after: `muchas gracias {señorita|joven|por todo}; eso es todo {por hoy|por ahora}; que {ando|estoy} {de afán|apurado|con prisa|en la calle}; es {importante|medio urgente}; {eres|sos} {lo máximo|un genio}; que tenga {buen día|bonita tarde}; antes de que se me olvide; {quedo atento|quedo pendiente|quedamos así}; se lo agradezco mucho; {ya sabes cómo es|cosas de la vida}; que me quedo sin batería; {cuídate|cuídese mucho}; y con eso estamos; sería todo; así me quedo {tranquilo|tranquila}; {qué locura|qué vaina|qué barbaridad}`,
  },
  pt: {
    before: `{bom dia|boa tarde} {moça|moço|}; desculpa incomodar; uma {coisinha|parada}; antes que eu esqueça; {tô|estou} {no trabalho|na rua|na correria|dirigindo|no ônibus}; {meu filho|minha neta} instalou isso pra mim; não sou muito bom de celular; que {dia|semana} {puxado|corrida}; acabei de chegar em casa; {sextou|até que enfim}; veja bem; deixa eu te falar; quase ia esquecendo; já que tô aqui; {perdi a aposta|a festa foi boa}; espero que esteja bem; sou eu de novo`,
    after: `muito {obrigado|obrigada} {viu|moça|por tudo}; é só isso {por hoje|por enquanto}; que {tô|estou} {com pressa|na correria|na rua}; é {importante|meio urgente}; {você|tu} é {demais|fera}; tenha um {bom dia|ótimo dia}; antes que eu esqueça; {fico no aguardo|fico aguardando}; agradeço muito; {sabe como é|coisas da vida}; que a bateria tá acabando; se cuida; e é isso; era isso; assim fico {tranquilo|tranquila}; {que loucura|que fase|que correria}`,
  },
};
