import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Footer from '@/components/Footer'
import PagedList from '@/components/PagedList'
import StateView from '@/components/StateView'
import { useAccountLedger } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { AccountOption } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'

import { getEntryAction } from './entryFormRules'
import EntryRow from './EntryRow'

interface AccountLedgerProps {
  account: AccountOption
  header: ReactNode
  onRefresh: () => Promise<unknown>
}

const AccountLedger = ({ account: { id: accountId, kind }, ...listProps }: AccountLedgerProps): ReactNode => {
  const navigation = useNavigation()
  const query = useAccountLedger(accountId)

  return (
    <>
      <PagedList
        {...listProps}
        query={query}
        errorTitle={t('accounts.ledger.loadError')}
        emptyState={
          <StateView
            icon="swap-vertical"
            title={t('accounts.ledger.emptyTitle')}
            message={t('accounts.ledger.emptyMessage')}
          />
        }
        renderRow={(entry) => (
          <EntryRow entry={entry} accountKind={kind} isVoid={entry.kind === 'fill' && entry.isFillVoid} />
        )}
      />
      <Footer>
        <View style={layout.row}>
          <Button
            variant="outlined"
            label={t('accounts.statement.title')}
            onPress={() => navigation.navigate('AccountStatement', { accountId })}
          />
          <Button
            label={t(`accounts.entry.${getEntryAction('topup', kind)}.title`)}
            onPress={() => navigation.navigate('AccountEntryForm', { accountId, kind: 'topup' })}
            style={styles.primaryButton}
          />
        </View>
      </Footer>
    </>
  )
}

const styles = StyleSheet.create({
  // The default padding wraps the label on a 320-point screen.
  primaryButton: { flex: 1, paddingHorizontal: spacing.xs },
})

export default AccountLedger
