import { format, parse } from 'date-fns'
import { type ReactNode, useState } from 'react'
import { createPortal } from 'react-dom'

import type { DatePickerProps } from '@/device/Device'

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

const openDialog = (dialog: HTMLDialogElement | null): void => dialog?.showModal()

const DatePicker = ({ mode, value, minimumDate, onConfirm, onCancel }: DatePickerProps): ReactNode => {
  const pattern = PATTERNS[mode]
  const [text, setText] = useState(format(value, pattern))

  return createPortal(
    <dialog ref={openDialog} onClose={onCancel}>
      <form action={() => onConfirm(parse(text, pattern, value))} style={{ display: 'flex', gap: 8 }}>
        <input
          aria-label="Picker value"
          required
          type={mode}
          value={text}
          min={minimumDate && format(minimumDate, pattern)}
          onChange={({ target }) => setText(target.value)}
        />
        <button>OK</button>
      </form>
    </dialog>,
    document.body,
  )
}

export default DatePicker
