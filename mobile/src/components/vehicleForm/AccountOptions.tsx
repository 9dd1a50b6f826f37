import type { ReactNode } from 'react'

import OptionRow from '@/components/OptionRow'
import PagedOptions from '@/components/PagedOptions'
import SearchField from '@/components/SearchField'
import { useAccountList } from '@/hooks/useAccounts'
import { useSearchText } from '@/hooks/useSearchText'
import { t } from '@/lang/i18n'
import type { AccountOption } from '@/services/generated'

interface AccountOptionsProps {
  selectedId: string | undefined
  onSelect: (account: AccountOption | null) => void
}

const AccountOptions = ({ selectedId, onSelect }: AccountOptionsProps): ReactNode => {
  const search = useSearchText()
  const query = useAccountList({ q: search.q })

  return (
    <PagedOptions
      query={query}
      emptyText={t(search.q ? 'registration.account.noMatch' : 'registration.account.empty')}
      errorText={t('registration.account.loadError')}
      header={
        <>
          <SearchField
            placeholder={t('registration.account.search')}
            value={search.text}
            onChangeText={search.setText}
          />
          {!search.q && (
            <OptionRow
              label={t('registration.account.none')}
              description={t('registration.account.noneDescription')}
              isSelected={selectedId === undefined}
              onPress={() => onSelect(null)}
            />
          )}
        </>
      }
      renderOption={({ id, name, kind }) => (
        <OptionRow
          label={name}
          description={t(`common.paymentTypes.${kind}`)}
          isSelected={id === selectedId}
          onPress={() => onSelect({ id, name, kind })}
        />
      )}
    />
  )
}

export default AccountOptions
