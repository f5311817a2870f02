import type { Language } from '@ama/contract';

type SamplePage = { keywords: string } & Record<Language, [title: string, content: string]>;

/** Timeless on purpose: a sample that quoted a price or a forecast could be taken for today's. */
export const SAMPLE_PAGES: SamplePage[] = [
  {
    keywords: 'uyuni salar bolivia paz trip viaje viagem roteiro',
    en: [
      'Three days in Uyuni',
      'Jeep tours cross the salt flat on day one, then go south to Laguna Colorada and the geysers. Nights are below freezing, so take layers and cash.',
    ],
    es: [
      'Tres días en Uyuni',
      'Los tours en 4x4 cruzan el salar el primer día y siguen al sur hasta la Laguna Colorada y los géiseres. De noche hiela: lleva abrigo y efectivo.',
    ],
    pt: [
      'Três dias em Uyuni',
      'Os passeios de 4x4 cruzam o salar no primeiro dia e seguem para a Laguna Colorada e os gêiseres. As noites são geladas: leve agasalho e dinheiro vivo.',
    ],
  },
  {
    keywords: 'medellin colombia guatape weekend finde semana trip viaje viagem',
    en: [
      'A weekend in Medellín',
      'Ride the Metrocable to Parque Arví, see Plaza Botero and walk Comuna 13. Guatapé makes a good second day.',
    ],
    es: [
      'Un fin de semana en Medellín',
      'Sube en Metrocable al Parque Arví, visita la Plaza Botero y recorre la Comuna 13. Guatapé es buen plan para el segundo día.',
    ],
    pt: [
      'Um fim de semana em Medellín',
      'Suba de Metrocable ao Parque Arví, veja a Praça Botero e caminhe pela Comuna 13. Guatapé rende um bom segundo dia.',
    ],
  },
  {
    keywords: 'buenos aires argentina tango trip viaje viagem roteiro',
    en: [
      'Four days in Buenos Aires',
      'Give a day each to San Telmo, Recoleta, Palermo and the Tigre delta. The San Telmo street fair is on Sundays.',
    ],
    es: [
      'Cuatro días en Buenos Aires',
      'Dedica un día a San Telmo, otro a Recoleta, otro a Palermo y otro al delta del Tigre. La feria de San Telmo es los domingos.',
    ],
    pt: [
      'Quatro dias em Buenos Aires',
      'Reserve um dia para San Telmo, um para a Recoleta, um para Palermo e um para o delta do Tigre. A feira de San Telmo é aos domingos.',
    ],
  },
  {
    keywords: 'mexico cdmx oaxaca cancun teotihuacan trip viaje viagem',
    en: [
      'Mexico City for a first visit',
      'Start at the Zócalo and the Templo Mayor, then the Anthropology Museum and Coyoacán. Most museums close on Mondays.',
    ],
    es: [
      'Ciudad de México por primera vez',
      'Empieza por el Zócalo y el Templo Mayor; luego, el Museo de Antropología y Coyoacán. Casi todos los museos cierran los lunes.',
    ],
    pt: [
      'Cidade do México pela primeira vez',
      'Comece pelo Zócalo e pelo Templo Mayor; depois, o Museu de Antropologia e Coyoacán. Quase todos os museus fecham às segundas.',
    ],
  },
  {
    keywords: 'rio janeiro brasil brazil beach playa praia trip viaje viagem roteiro',
    en: [
      'Rio de Janeiro in three days',
      'Go up Corcovado early and Sugarloaf at sunset. The metro reaches Copacabana and Ipanema.',
    ],
    es: [
      'Río de Janeiro en tres días',
      'Sube temprano al Corcovado y al atardecer al Pan de Azúcar. El metro llega a Copacabana e Ipanema.',
    ],
    pt: [
      'Rio de Janeiro em três dias',
      'Suba cedo ao Corcovado e, no pôr do sol, ao Pão de Açúcar. O metrô chega a Copacabana e Ipanema.',
    ],
  },
  {
    keywords:
      'flight flights vuelo vuelos pasaje pasajes voo voos passagem passagens hotel lima cartagena recife',
    en: [
      'Comparing flights',
      'Compare nearby dates and airports, and check whether the fare includes a bag. This sample lists no fares.',
    ],
    es: [
      'Cómo comparar vuelos',
      'Compara fechas y aeropuertos cercanos, y revisa si la tarifa incluye equipaje. Esta muestra no trae precios.',
    ],
    pt: [
      'Como comparar passagens',
      'Compare datas e aeroportos próximos e veja se a tarifa inclui bagagem. Esta amostra não traz preços.',
    ],
  },
  {
    keywords: 'weather rain forecast clima lluvia llover tiempo chuva chover tempo previsao',
    en: [
      'Where to find a forecast',
      'National weather services publish forecasts and warnings: SMN in Mexico, INMET in Brazil, IDEAM in Colombia. This sample has no forecast.',
    ],
    es: [
      'Dónde ver el pronóstico',
      'Los servicios meteorológicos publican pronósticos y avisos: SMN en México, INMET en Brasil, IDEAM en Colombia. Esta muestra no trae el pronóstico.',
    ],
    pt: [
      'Onde ver a previsão',
      'Os serviços de meteorologia publicam previsões e avisos: SMN no México, INMET no Brasil, IDEAM na Colômbia. Esta amostra não traz a previsão.',
    ],
  },
  {
    keywords:
      'dollar dolar blue exchange cambio cotacao cotizacion inflation inflacion inflacao news noticias',
    en: [
      'Why exchange rates differ',
      'Banks, exchange houses and cards each add a margin to the wholesale rate. Compare what arrives, not only the fee.',
    ],
    es: [
      'Por qué varía el tipo de cambio',
      'Bancos, casas de cambio y tarjetas suman su margen a la tasa mayorista. Compara cuánto llega, no solo la comisión.',
    ],
    pt: [
      'Por que as cotações variam',
      'Bancos, casas de câmbio e cartões somam sua margem à taxa de atacado. Compare quanto chega, não só a tarifa.',
    ],
  },
];
