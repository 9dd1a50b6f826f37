import { type ReactNode, useState } from 'react'

import PickerField from '@/components/PickerField'
import Sheet from '@/components/Sheet'
import { t } from '@/lang/i18n'
import type { AccountOption } from '@/services/generated'
import { joinDetails } from '@/utils/text'

import AccountOptions from './AccountOptions'

interface AccountFieldProps {
  value: AccountOption | null
  errorText: string | undefined
  onChange: (account: AccountOption | null) => void
}

const AccountField = ({ value, errorText, onChange }: AccountFieldProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)
  const label = t('registration.fields.account')

  return (
    <>
      <PickerField
        label={t('registration.optionalField', { label })}
        valueText={value ? joinDetails(value.name, t(`common.paymentTypes.${value.kind}`)) : undefined}
        errorText={errorText}
        helperText={value ? undefined : t('registration.account.hint')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <AccountOptions
            selectedId={value?.id}
            onSelect={(account) => {
              setIsOpen(false)
              onChange(account)
            }}
          />
        </Sheet>
      )}
    </>
  )
}

export default AccountField
