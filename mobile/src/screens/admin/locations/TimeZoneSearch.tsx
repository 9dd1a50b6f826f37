import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import OptionRow from '@/components/OptionRow'
import SearchField from '@/components/SearchField'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { spacing } from '@/theme/layout'
import { joinDetails } from '@/utils/text'

import { findTimeZone, searchTimeZones } from './timeZones'

const MAX_RESULT_COUNT = 30

interface TimeZoneSearchProps {
  selectedName: string
  onSelect: (name: string) => void
}

/** Lists the selected zone until the user types. */
const TimeZoneSearch = ({ selectedName, onSelect }: TimeZoneSearchProps): ReactNode => {
  const [searchText, setSearchText] = useState('')
  const isSearching = searchText.trim() !== ''
  const selectedZone = findTimeZone(selectedName)
  const initialZones = selectedZone ? [selectedZone] : []
  const zones = isSearching ? searchTimeZones(searchText).slice(0, MAX_RESULT_COUNT) : initialZones

  return (
    <View style={styles.container}>
      <SearchField placeholder={t('locations.timeZone.search')} value={searchText} onChangeText={setSearchText} />
      {zones.map((zone) => (
        <OptionRow
          key={zone.name}
          label={joinDetails(zone.countryName, zone.name)}
          description={zone.mainCities.join(', ')}
          isSelected={zone === selectedZone}
          onPress={() => onSelect(zone.name)}
        />
      ))}
      <Text variant="secondary" color="textMuted" align="center">
        {t(isSearching && zones.length === 0 ? 'locations.timeZone.noMatch' : 'locations.timeZone.hint')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  // Keeps the sheet from resizing between short result lists.
  container: { minHeight: 280, gap: spacing.md },
})

export default TimeZoneSearch
