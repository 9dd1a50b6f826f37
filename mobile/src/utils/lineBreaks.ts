const WORD_JOINER = '\u2060'

/** Keeps a registration or receipt number on one line inside a sentence. For display only. */
export const preventHyphenBreaks = (text: string): string => text.replaceAll('-', `-${WORD_JOINER}`)
