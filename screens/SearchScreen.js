import { useState } from 'react'

import Button from '../components/Button'
import Page from '../components/Page'
import Screen from '../components/Screen'
import PlaceGroup from '../components/search/PlaceGroup'
import SearchField from '../components/search/SearchField'
import SearchStatus from '../components/search/SearchStatus'
import useChoosePlace from '../hooks/useChoosePlace'
import useFormat from '../hooks/useFormat'
import useFoundPlaces from '../hooks/useFoundPlaces'
import useOpenToday from '../hooks/useOpenToday'
import { clearRecents } from '../stores/recents'
import { readQuery } from '../utils/places/query'

/**
 * The chosen place becomes the active one, and the screen goes back or, with `opensToday`, on to
 * Today. With `returnsTo`, the place is only handed to the screen of that name.
 */
export default function SearchScreen({ navigation, route }) {
  const { t, language } = useFormat()
  const choosePlace = useChoosePlace()
  const openToday = useOpenToday()
  const { opensToday, returnsTo } = route.params ?? {}
  const [text, setText] = useState('')
  const query = readQuery(text, language)
  const { spots, recents, results, status, retry } = useFoundPlaces(query)
  const known = [...spots, ...recents]
  const [first] = [...known, ...results]

  async function choose(place) {
    if (!returnsTo) await choosePlace(place)
    // A second quick tap must not close the screen underneath too.
    if (!navigation.isFocused()) return

    if (returnsTo) navigation.popTo(returnsTo, { place }, { merge: true })
    else if (opensToday) openToday()
    else navigation.goBack()
  }

  function chooseFirst() {
    if (first && text.trim() !== '' && status !== 'loading') choose(first)
  }

  return (
    <Screen title={t('search.title')} exit='back'>
      <SearchField
        text={text}
        isBusy={status === 'loading'}
        onChange={setText}
        onSubmit={chooseFirst}
      />
      <Page keyboardDismissMode='on-drag'>
        <PlaceGroup title={t('tabs.spots')} places={spots} onChoose={choose} />
        <PlaceGroup title={t('search.recent')} places={recents} onChoose={choose} />
        {text === '' && recents.length > 0 && (
          <Button kind='quiet' label={t('search.clearRecent')} onPress={clearRecents} />
        )}
        <PlaceGroup
          title={known.length > 0 && t('search.results')}
          places={results}
          onChoose={choose}
        />
        <SearchStatus problem={query.problem} status={status} isEmpty={!first} onRetry={retry} />
      </Page>
    </Screen>
  )
}
