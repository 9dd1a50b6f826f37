import { t } from '@/lang/i18n'
import type { ArmDetail, DispenserDetail } from '@/services/generated'

const ARM_LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ')

export interface Labelled {
  label: string
}

export interface LocationArm extends ArmDetail {
  /** `Dispenser 1, Arm A` */
  fullLabel: string
}

export const listArms = (dispensers: DispenserDetail[]): LocationArm[] =>
  dispensers.flatMap(({ label, arms }) => arms.map((arm) => ({ ...arm, fullLabel: `${label}, ${arm.label}` })))

/** The form in which the server compares labels. */
const normalizeLabel = (label: string): string => label.normalize().replace(/\s+/g, ' ').toLowerCase()

export const isLabelUsed = (label: string, siblings: Labelled[]): boolean =>
  siblings.some((sibling) => normalizeLabel(sibling.label) === normalizeLabel(label))

const findUnusedLabel = (candidates: string[], siblings: Labelled[]): string =>
  candidates.find((candidate) => !isLabelUsed(candidate, siblings)) ?? ''

export const suggestDispenserLabel = (dispensers: Labelled[]): string => {
  const candidates = Array.from({ length: dispensers.length + 1 }, (_, index) =>
    t('locations.dispenser.defaultLabel', { number: index + 1 }),
  )
  return findUnusedLabel(candidates, dispensers)
}

export const suggestArmLabel = (arms: Labelled[]): string => {
  const candidates = ARM_LETTERS.map((letter) => t('locations.arm.defaultLabel', { letter }))
  return findUnusedLabel(candidates, arms)
}
