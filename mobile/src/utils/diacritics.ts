/** Returns `text` without combining accents: `Yaoundé` becomes `Yaounde`. */
export const removeDiacritics = (text: string): string => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
