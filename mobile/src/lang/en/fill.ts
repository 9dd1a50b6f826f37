export const fill = {}
