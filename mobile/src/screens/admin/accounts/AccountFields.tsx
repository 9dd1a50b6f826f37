import type { ReactNode } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'

import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import type { IconName } from '@/components/Icon'
import OptionRow from '@/components/OptionRow'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'
import type { AccountKind } from '@/services/generated'
import { zAccountKind } from '@/services/generated/zod.gen'

import type { AccountFormInput, AccountFormValues } from './accountFormRules'

const KIND_ICONS: Record<AccountKind, IconName> = { credit: 'credit-card-outline', advance: 'wallet-outline' }

interface AccountFieldsProps {
  form: UseFormReturn<AccountFormInput, unknown, AccountFormValues>
  /** The kind and the opening balance can be set only on a new account. */
  isNew: boolean
  isLocked: boolean
}

const AccountFields = ({ form: { control, setValue }, isNew, isLocked }: AccountFieldsProps): ReactNode => {
  const [selectedKind, openingBalanceText, note] = useWatch({
    control,
    name: ['kind', 'openingBalanceMinor', 'openingBalanceNote'],
  })
  const fieldProps = { control, editable: !isLocked, returnKeyType: 'done' } as const

  return (
    <>
      <FormTextField {...fieldProps} name="name" label={t('accounts.form.name')} autoCapitalize="words" />
      {isNew && <SectionTitle title={t('accounts.form.kindTitle')} />}
      {isNew &&
        zAccountKind.options.map((kind) => (
          <OptionRow
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(`common.paymentTypes.${kind}`)}
            description={t(`accounts.form.kindHelp.${kind}`)}
            isSelected={kind === selectedKind}
            disabled={isLocked && kind !== selectedKind}
            onPress={() => setValue('kind', kind, { shouldDirty: true })}
          />
        ))}
      {selectedKind === 'credit' && (
        <FormAmountField
          {...fieldProps}
          name="creditLimitMinor"
          label={t('accounts.form.creditLimit')}
          helperText={t('accounts.form.creditLimitHelp')}
        />
      )}
      {isNew && (
        <FormAmountField
          {...fieldProps}
          name="openingBalanceMinor"
          label={t('accounts.form.openingBalance')}
          helperText={t(`accounts.form.openingBalanceHelp.${selectedKind}`)}
        />
      )}
      {(openingBalanceText !== '' || note !== '') && (
        <FormTextField
          {...fieldProps}
          name="openingBalanceNote"
          label={t('accounts.note')}
          helperText={t('accounts.form.noteHelp')}
        />
      )}
    </>
  )
}

export default AccountFields
