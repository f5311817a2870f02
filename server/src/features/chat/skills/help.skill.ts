import { foldText, type Language } from '@ama/contract';
import type { Deps } from '../../../cards';
import { answerFromSources, translate, webSearchOf } from '../../help/help.service';
import { needsModel } from '../../help/help.phrases';
import { LANGUAGE_NAMES } from '../../help/prompts';
import type { Answer, Skill, Turn } from '../skill';

const USUAL_TARGET: Record<Language, Language> = { en: 'es', es: 'en', pt: 'en' };

/** Someone who asks for these wants what the web says today, and not an itinerary. */
const FARES =
  /\b(?:flights?|tickets?|vuelos?|pasajes?|voos?|passage(?:m|ns)|hote(?:l|ls|les|is))\b/;

const translating: Skill = {
  name: 'translate',
  intents: ['translate'],
  async answer(deps, { reading, language, stream }) {
    if (!reading.query) {
      return {
        asks: 'query',
        phrase: {
          en: 'What should I translate?',
          es: '¿Qué quieres traducir?',
          pt: 'O que você quer traduzir?',
        },
      };
    }
    const own = LANGUAGE_NAMES[language];
    const into =
      reading.targetLanguage ??
      `${own} (or ${LANGUAGE_NAMES[USUAL_TARGET[language]]}, if it is in ${own} already)`;
    const translation = await translate(deps, reading.query, into, stream);
    return { phrase: translation ? () => translation : needsModel(deps) };
  },
};

async function search(deps: Deps, turn: Turn, query: string): Promise<Answer> {
  const { reading, language } = turn;
  const isTrip = reading.topic === 'trip' && !FARES.test(foldText(query));
  const engine = webSearchOf(deps);
  if (engine)
    turn.step({ en: 'Searching the web', es: 'Buscando en la web', pt: 'Pesquisando na web' });
  const links = await engine?.(query, language);
  const attachment = links?.length ? { type: 'sources' as const, links, inboxIds: [] } : undefined;
  // A trip can be planned from what the model knows. A question about the world cannot.
  const written =
    (attachment || isTrip) &&
    (await answerFromSources(
      deps,
      { text: turn.text, language, isTrip },
      links ?? [],
      turn.stream,
    ));

  if (written) return { phrase: () => written, attachment };
  if (isTrip) return { phrase: needsModel(deps), attachment };
  if (attachment)
    return {
      phrase: {
        en: 'Here is what I found.',
        es: 'Esto es lo que encontré.',
        pt: 'Foi isto que encontrei.',
      },
      attachment,
    };
  if (!links) {
    return {
      phrase: {
        en: 'I cannot search the web right now.',
        es: 'Ahora no puedo buscar en la web.',
        pt: 'Não consigo pesquisar na web agora.',
      },
    };
  }
  return {
    phrase: deps.config.SEARCH_URL
      ? {
          en: 'I found nothing for that. Try other words.',
          es: 'No encontré nada. Prueba con otras palabras.',
          pt: 'Não encontrei nada. Tente outras palavras.',
        }
      : {
          en: 'The sandbox searches only a small sample, which has nothing on that. Set SEARCH_URL to search the web.',
          es: 'El sandbox solo busca en una pequeña muestra, y no hay nada sobre eso. Configura SEARCH_URL para buscar en la web.',
          pt: 'O sandbox só pesquisa em uma pequena amostra, que não tem nada sobre isso. Configure SEARCH_URL para pesquisar na web.',
        },
  };
}

const searching: Skill = {
  name: 'search',
  intents: ['search'],
  async answer(deps, turn) {
    const { query } = turn.reading;
    if (query) return search(deps, turn, query);
    return {
      asks: 'query',
      phrase: {
        en: 'What should I look for?',
        es: '¿Qué quieres que busque?',
        pt: 'O que você quer que eu procure?',
      },
    };
  },
};

export const helpSkills: Skill[] = [translating, searching];
