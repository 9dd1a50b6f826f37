import { type ReactNode, useState } from 'react'

import { t } from '@/lang/i18n'

import Chip from './Chip'
import OptionSheet, { type Option } from './OptionSheet'

interface FilterChipProps<Value> {
  label: string
  options: Option<Value>[]
  /** Undefined while the filter is off. */
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

const FilterChip = <Value extends string>({ label, options, value, onChange }: FilterChipProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default FilterChip
