import type { Translated } from '@ama/contract';

export const VERIFIED: Translated = {
  en: 'Your identity is verified. You can now top up, send and pay.',
  es: 'Tu identidad está verificada. Ya puedes recargar, enviar y pagar.',
  pt: 'Sua identidade foi verificada. Você já pode recarregar, enviar e pagar.',
};

export const rejectedNotice = (reason: string): Translated => ({
  en: `We could not verify your identity: ${reason}`,
  es: `No pudimos verificar tu identidad: ${reason}`,
  pt: `Não conseguimos verificar sua identidade: ${reason}`,
});

export const TRY_AGAIN_LINK = {
  label: { en: 'Try again', es: 'Intentar de nuevo', pt: 'Tentar de novo' },
  href: '/identity',
};

export const SANDBOX_REASON: Translated = {
  en: 'The photo of your ID is too blurry to read.',
  es: 'La foto de tu documento está muy borrosa y no se puede leer.',
  pt: 'A foto do seu documento está borrada demais para ler.',
};
