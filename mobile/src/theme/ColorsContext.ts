import { createContext, use } from 'react'

import { type Colors, lightColors } from './colors'

/** Provide `lightColors` around content that is shared as an image, which is always light. */
export const ColorsContext = createContext<Colors>(lightColors)

export const useColors = (): Colors => use(ColorsContext)
