import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { type ReactNode, use } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { radius, size, spacing } from '@/theme/layout'
import { fontFamilies, MAX_FONT_SCALE } from '@/theme/typography'

import Icon from './Icon'
import IconButton from './IconButton'
import { IsInSheetContext } from './Sheet'

const MAX_SEARCH_LENGTH = 100

interface SearchFieldProps {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
}

const SearchField = ({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode => {
  const colors = useColors()
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="magnify" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" color="textMuted" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

export default SearchField
