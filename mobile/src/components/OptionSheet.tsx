import type { ReactNode } from 'react'

import type { IconName } from './Icon'
import OptionRow from './OptionRow'
import Sheet from './Sheet'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  icon?: IconName
  disabled?: boolean
}

interface OptionSheetProps<Value> {
  title: string
  options: Option<Value>[]
  selectedValue: Value | undefined
  onSelect: (value: Value) => void
  onClose: () => void
}

/** A short list of choices. Selecting one closes the sheet. */
const OptionSheet = <Value extends string | undefined>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    {options.map(({ value, ...option }) => (
      <OptionRow
        key={value ?? ''}
        {...option}
        isSelected={value === selectedValue}
        onPress={() => {
          onClose()
          onSelect(value)
        }}
      />
    ))}
  </Sheet>
)

export default OptionSheet
