import type { ChangeKind, Translated } from '@ama/contract';
import type { Db } from '../../platform/db';
import type { Phrase } from '../../platform/phrase';
import type { Platform } from '../../platform/platform';

const DEVICES_LINK = {
  label: { en: 'See devices', es: 'Ver dispositivos', pt: 'Ver aparelhos' },
  href: '/devices',
};

/** Says it in the chat, which every device shows now or when it next connects. */
export async function notify(
  { events, realtime }: Platform,
  db: Db,
  userId: string,
  phrase: Phrase,
): Promise<void> {
  await events.emit(db, 'announce', { userId, phrase, link: DEVICES_LINK });
  realtime.changed(db, userId, 'devices', 'me');
}

// A device names itself, so no notice quotes its name: a thief could put words in our mouth.
export const APPLIED: Record<ChangeKind, Translated> = {
  addDevice: {
    en: 'A new device can now approve payments. If that was not you, remove it and freeze your account.',
    es: 'Un dispositivo nuevo ya puede aprobar pagos. Si no fuiste tú, quítalo y congela tu cuenta.',
    pt: 'Um novo aparelho já pode aprovar pagamentos. Se não foi você, remova-o e congele sua conta.',
  },
  addKey: {
    en: 'One of your devices has a new way to approve. If that was not you, remove the device.',
    es: 'Uno de tus dispositivos tiene una nueva forma de aprobar. Si no fuiste tú, quítalo.',
    pt: 'Um dos seus aparelhos tem uma nova forma de aprovar. Se não foi você, remova o aparelho.',
  },
  revokeDevice: {
    en: 'A device was removed. It can no longer see your account or approve anything.',
    es: 'Se quitó un dispositivo. Ya no puede ver tu cuenta ni aprobar nada.',
    pt: 'Um aparelho foi removido. Ele não pode mais ver sua conta nem aprovar nada.',
  },
  recovery: {
    en: 'Your account is recovered. Only this device can approve now.',
    es: 'Recuperaste tu cuenta. Ahora solo este dispositivo puede aprobar.',
    pt: 'Sua conta foi recuperada. Agora só este aparelho pode aprovar.',
  },
};

const WAITING: Record<ChangeKind, (time: string) => Translated> = {
  addDevice: (time) => ({
    en: `A new device will be added on ${time}. If that was not you, cancel it now.`,
    es: `Se agregará un dispositivo nuevo el ${time}. Si no fuiste tú, cancélalo ahora.`,
    pt: `Um novo aparelho será adicionado em ${time}. Se não foi você, cancele agora.`,
  }),
  addKey: (time) => ({
    en: `A new way to approve starts working on ${time}. If that was not you, cancel it now.`,
    es: `Una nueva forma de aprobar se activará el ${time}. Si no fuiste tú, cancélala ahora.`,
    pt: `Uma nova forma de aprovar será ativada em ${time}. Se não foi você, cancele agora.`,
  }),
  revokeDevice: (time) => ({
    en: `A device will be removed on ${time}. If that was not you, cancel it now.`,
    es: `Se quitará un dispositivo el ${time}. Si no fuiste tú, cancélalo ahora.`,
    pt: `Um aparelho será removido em ${time}. Se não foi você, cancele agora.`,
  }),
  recovery: (time) => ({
    en: `Your account moves to a new device on ${time}, and this one will stop working. If that was not you, cancel it now.`,
    es: `Tu cuenta pasará a un dispositivo nuevo el ${time} y este dejará de funcionar. Si no fuiste tú, cancélalo ahora.`,
    pt: `Sua conta passará para um novo aparelho em ${time}, e este deixará de funcionar. Se não foi você, cancele agora.`,
  }),
};

export const waitingNotice =
  (kind: ChangeKind, effectiveAt: Date): Phrase =>
  (voice) =>
    WAITING[kind](voice.time(effectiveAt));

export const RECOVERY_STARTED: Translated = {
  en: 'Someone with your SMS code asked to recover your account. If that was not you, cancel it now.',
  es: 'Alguien con tu código SMS pidió recuperar tu cuenta. Si no fuiste tú, cancélalo ahora.',
  pt: 'Alguém com seu código SMS pediu para recuperar sua conta. Se não foi você, cancele agora.',
};

export const PASSCODE_REVOKED: Translated = {
  en: 'A browser’s passcode was typed wrong 5 times, so it no longer works.',
  es: 'La clave de un navegador se escribió mal 5 veces, así que dejó de funcionar.',
  pt: 'A senha de um navegador foi digitada errado 5 vezes e deixou de funcionar.',
};

export const FROZEN: Translated = {
  en: 'Your account is frozen. No money can leave it, and money sent to you still arrives.',
  es: 'Tu cuenta está congelada. No puede salir dinero, y el que te envíen seguirá llegando.',
  pt: 'Sua conta está congelada. Nenhum dinheiro sai, e o que enviarem a você continua chegando.',
};

export const UNFROZEN: Translated = {
  en: 'Your account is no longer frozen.',
  es: 'Tu cuenta ya no está congelada.',
  pt: 'Sua conta não está mais congelada.',
};
