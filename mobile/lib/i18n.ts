import { LANGUAGES, languageSchema, type Language } from '@ama/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next, { changeLanguage, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { STRINGS } from '@/locales';

const CHOICE_KEY = 'language';

const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
    .find(Boolean) ?? 'en';

void addPlugin(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: STRINGS[language] }]),
  ),
  // React draws every value as text, so escaping would show as entities.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => languageSchema.parse(i18next.language);

/** The member's own choice, which outranks the device's language from now on. */
export async function setLanguage(language: Language): Promise<void> {
  await Promise.all([changeLanguage(language), AsyncStorage.setItem(CHOICE_KEY, language)]);
}

export async function restoreLanguage(): Promise<void> {
  const chosen = languageSchema.safeParse(await AsyncStorage.getItem(CHOICE_KEY)).data;
  if (chosen) await changeLanguage(chosen);
}
