import { getLocales } from 'expo-localization'
import { I18n, type TranslateOptions } from 'i18n-js'

import { en } from './en'

/** The dotted path of every text. An object with `other` is one text with plural forms. */
type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`
}[keyof Node & string]

export type TranslationKey = KeyPath<typeof en>

export const i18n = new I18n({ en }, { locale: getLocales()[0].languageTag, enableFallback: true })

export const t = (key: TranslationKey, options?: TranslateOptions): string => i18n.t(key, options)
