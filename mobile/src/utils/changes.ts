/** Returns the properties of `values` that differ from at least one of `baselines`. Values compare as JSON. */
export const getChanges = <Values extends object>(values: Values, ...baselines: NoInfer<Values>[]): Partial<Values> => {
  const changes: Partial<Values> = {}
  for (const name in values) {
    if (baselines.some((baseline) => JSON.stringify(baseline[name]) !== JSON.stringify(values[name]))) {
      changes[name] = values[name]
    }
  }
  return changes
}

export const hasChanges = <Values extends object>(values: Values, baseline: NoInfer<Values>): boolean =>
  Object.keys(getChanges(values, baseline)).length > 0
