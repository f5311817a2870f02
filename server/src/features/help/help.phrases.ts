import type { Translated } from '@ama/contract';
import type { Platform } from '../../platform/platform';

/** What is said in place of an answer that only a language model could give. */
export const needsModel = ({ config }: Platform): Translated =>
  config.APP_MODE === 'sandbox'
    ? {
        en: 'That needs a language model, and none is answering: start one with “npm run model”, or “npx ai-money-assistant model” if you installed the package.',
        es: 'Eso necesita un modelo de lenguaje y ninguno responde: inicia uno con «npm run model», o con «npx ai-money-assistant model» si instalaste el paquete.',
        pt: 'Isso precisa de um modelo de linguagem e nenhum está respondendo: inicie um com “npm run model”, ou com “npx ai-money-assistant model” se você instalou o pacote.',
      }
    : {
        en: 'That needs my language model, which is not available right now.',
        es: 'Eso necesita mi modelo de lenguaje, que ahora no está disponible.',
        pt: 'Isso precisa do meu modelo de linguagem, que não está disponível agora.',
      };
