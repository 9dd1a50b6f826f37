import { useState } from 'react'
import { useDebounce } from 'use-debounce'

const DEBOUNCE_MS = 300

interface SearchText {
  text: string
  setText: (text: string) => void
  /** The trimmed text once typing pauses; undefined when empty. Pass it as the API's `q`. */
  q: string | undefined
}

export const useSearchText = (): SearchText => {
  const [text, setText] = useState('')
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS)
  return { text, setText, q: debouncedText || undefined }
}
