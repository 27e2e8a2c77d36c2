import { createInstance } from "i18next"
import { useSyncExternalStore } from "react"

export type Language = "en" | "ja"

export const languageNames: Record<Language, string> = { en: "English", ja: "日本語" }

export const i18n = createInstance()

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Strings end up in Text elements, never in markup.
  interpolation: { escapeValue: false },
})

/** English may add `key_one` for a `count` of one; Japanese has no singular. */
type KeyOf<English> = Exclude<keyof English & string, `${string}_one`>

export interface Translations<English> {
  en: English
  ja: Record<KeyOf<NoInfer<English>>, string>
}

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>
) => string

export interface Strings<Key extends string> {
  /** For code outside React. A component uses `useT`, which follows a change of language. */
  t: Translate<Key>
  useT: () => Translate<Key>
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on("languageChanged", listener)
  return () => i18n.off("languageChanged", listener)
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage)
}

export function currentLanguage(): Language {
  return i18n.language === "ja" ? "ja" : "en"
}

/** Registers one feature's strings. `{{name}}` in a string takes a value. */
export function defineStrings<English extends Record<string, string>>(
  ns: string,
  { en, ja }: Translations<English>
): Strings<KeyOf<English>> {
  i18n.addResourceBundle("en", ns, en)
  i18n.addResourceBundle("ja", ns, ja)
  const translator =
    (lng?: Language): Translate<KeyOf<English>> =>
    (key, values) =>
      i18n.t(key as string, {
        ns,
        lng,
        replace: values,
        count: values?.count as number | undefined,
      })
  const translators = { en: translator("en"), ja: translator("ja") }
  function useT(): Translate<KeyOf<English>> {
    "use no memo" // The compiler would hoist this closure out of its factory.
    return translators[useLanguage()]
  }
  return { t: translator(), useT }
}
