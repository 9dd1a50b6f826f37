import { type ReactNode, useState } from 'react'

import Chip from '@/components/Chip'
import Sheet from '@/components/Sheet'
import { t } from '@/lang/i18n'

import UserOptions, { type UserOptionsProps } from './UserOptions'

const UserFilterChip = ({ selectedUser, onSelect }: UserOptionsProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Chip
        label={selectedUser?.name ?? t('audit.user')}
        isSelected={selectedUser !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('audit.userSheetTitle')} onClose={() => setIsOpen(false)}>
          <UserOptions
            selectedUser={selectedUser}
            onSelect={(user) => {
              setIsOpen(false)
              onSelect(user)
            }}
          />
        </Sheet>
      )}
    </>
  )
}

export default UserFilterChip
